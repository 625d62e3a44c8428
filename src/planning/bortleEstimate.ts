import type { GeographicPosition } from "@/models/coordinates";
import type { PopulationCenter } from "@/models/place";

import { computeDistanceKm } from "./geography";

/** Population further away than this adds no sky glow. */
export const SKY_GLOW_RANGE_KM = 300;

const NATURAL_SKY_MAG_ARCSEC2 = 22;
const SKY_GLOW_PER_INHABITANT = 0.003;

/** A town is a disc of 10,000 inhabitants per square kilometre, at least 4 km in radius. */
const INHABITANTS_PER_KM2 = 10_000;
const MIN_TOWN_RADIUS_KM = 4;

/** Sky brightness at the boundaries between classes 1 and 2, 2 and 3, and so on. */
const CLASS_BOUNDARIES_MAG_ARCSEC2 = [21.99, 21.89, 21.69, 20.49, 19.5, 18.94, 18.38, 17.8];

/**
 * Returns the zenith glow from `center` as a multiple of the natural sky brightness. It falls with
 * distance to the power 2.5 (Walker's law) and levels off inside the town's radius.
 */
function computeSkyGlowRatio(position: GeographicPosition, center: PopulationCenter): number {
  const distanceKm = computeDistanceKm(position, center);
  if (distanceKm > SKY_GLOW_RANGE_KM) return 0;
  const areaKm2 = center.population / INHABITANTS_PER_KM2;
  const radiusKm = Math.max(MIN_TOWN_RADIUS_KM, Math.sqrt(areaKm2 / Math.PI));
  return SKY_GLOW_PER_INHABITANT * center.population * Math.hypot(distanceKm, radiusKm) ** -2.5;
}

/** Estimates the Bortle class, 1 to 9, at `position` from the population around it. */
export function estimateBortle(
  position: GeographicPosition,
  centers: readonly PopulationCenter[],
): number {
  const glowRatio = centers.reduce((sum, center) => sum + computeSkyGlowRatio(position, center), 0);
  const skyMagArcsec2 = NATURAL_SKY_MAG_ARCSEC2 - 2.5 * Math.log10(1 + glowRatio);
  return 1 + CLASS_BOUNDARIES_MAG_ARCSEC2.filter((boundary) => skyMagArcsec2 < boundary).length;
}
