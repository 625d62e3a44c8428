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

/** Uses the brightness class, else the magnitude spread over the outline, else a default. */
export function resolveSurfaceBrightness(entry: CatalogEntry): SurfaceBrightness {
  const { brightnessClass, mag, majArcmin, minArcmin } = entry;
  if (brightnessClass) {
    return { magArcsec2: MAG_ARCSEC2_BY_CLASS[brightnessClass], isEstimated: true };
  }
  if (MEASURABLE_TYPES.includes(entry.type) && mag !== undefined && majArcmin) {
    const areaArcsec2 = (Math.PI / 4) * majArcmin * (minArcmin || majArcmin) * 3600;
    return { magArcsec2: mag + 2.5 * Math.log10(areaArcsec2), isEstimated: false };
  }
  const isSharpless = getDesignationCatalog(entry.designations[0]) === "Sh2";
  return {
    magArcsec2: isSharpless ? SHARPLESS_DEFAULT_MAG_ARCSEC2 : DEFAULT_MAG_ARCSEC2,
    isEstimated: true,
  };
}
