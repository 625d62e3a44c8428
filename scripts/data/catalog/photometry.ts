import { getDesignationCatalog } from "@/catalog/designations";
import type { DsoType } from "@/models/dso";

import type { BrightnessClass, CatalogEntry } from "./catalogEntry";

interface SurfaceBrightness {
  magArcsec2: number;
  isEstimated: boolean;
}

const MAG_ARCSEC2_BY_CLASS: Record<BrightnessClass, number> = {
  bright: 21,
  moderate: 22.5,
  faint: 24,
  veryFaint: 27,
};
const DEFAULT_MAG_ARCSEC2 = 24;
const SHARPLESS_DEFAULT_MAG_ARCSEC2 = 25.5;

/** The magnitude of any other type often describes an embedded star or a single member. */
const MEASURABLE_TYPES: readonly DsoType[] = [
  "galaxy",
  "globular cluster",
  "open cluster",
  "planetary nebula",
];

/** B − V of galaxies. */
const GALAXY_COLOR_INDEX = { minimum: 0.2, typical: 0.8, maximum: 1.3 };
const TYPICAL_GALAXY_MAG_ARCSEC2 = 22;

/** In visible light, no galaxy brighter than `BRIGHT_GALAXY_MAG` has a lower mean value. */
const MIN_GALAXY_MAG_ARCSEC2 = 19.3;
const BRIGHT_GALAXY_MAG = 12;

/** Returns the mean surface brightness of `mag` spread over the elliptical outline of `entry`. */
function computeMeanMagArcsec2(mag: number, { majArcmin = 1, minArcmin }: CatalogEntry): number {
  const areaArcsec2 = (Math.PI / 4) * majArcmin * (minArcmin || majArcmin) * 3600;
  return mag + 2.5 * Math.log10(areaArcsec2);
}

/**
 * Each source holds some magnitudes of a nucleus alone or in the infrared. When the two disagree,
 * the one that gives the more typical surface brightness wins.
 */
function selectGalaxyMagnitude(entry: CatalogEntry, blueMag: number, visualMag?: number): number {
  const { minimum, typical, maximum } = GALAXY_COLOR_INDEX;
  const convertedMag = blueMag - typical;
  if (visualMag === undefined) return convertedMag;
  if (blueMag - visualMag >= minimum && blueMag - visualMag <= maximum) return visualMag;

  const computeDeviation = (mag: number): number =>
    Math.abs(computeMeanMagArcsec2(mag, entry) - TYPICAL_GALAXY_MAG_ARCSEC2);
  return computeDeviation(visualMag) < computeDeviation(convertedMag) ? visualMag : convertedMag;
}

function isInfraredMagnitude(galaxy: CatalogEntry, mag: number): boolean {
  return mag < BRIGHT_GALAXY_MAG && computeMeanMagArcsec2(mag, galaxy) < MIN_GALAXY_MAG_ARCSEC2;
}

/** Reconciles `entry.mag`, which is still in the B band, with a second source's `visualMag`. */
export function selectVisualMagnitude(entry: CatalogEntry, visualMag?: number): number | undefined {
  const blueMag = entry.mag;
  if (entry.type === "galaxy") {
    const mag =
      blueMag === undefined ? visualMag : selectGalaxyMagnitude(entry, blueMag, visualMag);
    return mag !== undefined && isInfraredMagnitude(entry, mag) ? undefined : mag;
  }
  if (blueMag === undefined || visualMag === undefined) return visualMag ?? blueMag;
  // The fainter magnitude of a planetary nebula is often that of its central star.
  return entry.type === "planetary nebula" ? Math.min(visualMag, blueMag) : visualMag;
}

/** Uses the brightness class, else the magnitude spread over the outline, else a default. */
export function resolveSurfaceBrightness(entry: CatalogEntry): SurfaceBrightness {
  const { brightnessClass, mag, majArcmin } = entry;
  if (brightnessClass) {
    return { magArcsec2: MAG_ARCSEC2_BY_CLASS[brightnessClass], isEstimated: true };
  }
  if (MEASURABLE_TYPES.includes(entry.type) && mag !== undefined && majArcmin) {
    return { magArcsec2: computeMeanMagArcsec2(mag, entry), isEstimated: false };
  }
  const isSharpless = getDesignationCatalog(entry.designations[0]) === "Sh2";
  return {
    magArcsec2: isSharpless ? SHARPLESS_DEFAULT_MAG_ARCSEC2 : DEFAULT_MAG_ARCSEC2,
    isEstimated: true,
  };
}
