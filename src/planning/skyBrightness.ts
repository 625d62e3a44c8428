import type { Night } from "@/astronomy/night";
import type { Dso } from "@/models/dso";

// Brightness is in V magnitudes per square arcsecond: a greater value is darker.

const SKY_BRIGHTNESS_BY_BORTLE = [22.0, 21.95, 21.8, 20.9, 19.9, 19.0, 18.5, 18.0, 17.5];
const NAUTICAL_SKY_BRIGHTNESS = 19.5;
const DEFAULT_SURFACE_BRIGHTNESS = 24;
const DEFAULT_SHARPLESS_SURFACE_BRIGHTNESS = 25.5;

export function getBortleSkyBrightness(bortle: number): number {
  const brightness = SKY_BRIGHTNESS_BY_BORTLE[bortle - 1];
  if (brightness === undefined) {
    throw new RangeError(`bortle must be an integer from 1 to 9, received ${bortle}`);
  }
  return brightness;
}

/** Returns the moonless zenith brightness in the window: light pollution, or twilight if brighter. */
export function getSkyBrightness(night: Night, bortle: number): number {
  const brightness = getBortleSkyBrightness(bortle);
  return night.window?.kind === "nautical"
    ? Math.min(brightness, NAUTICAL_SKY_BRIGHTNESS)
    : brightness;
}

export function getSurfaceBrightness(dso: Dso): number {
  return (
    dso.surfaceBrightnessMagArcsec2 ??
    (dso.catalog === "Sh2" ? DEFAULT_SHARPLESS_SURFACE_BRIGHTNESS : DEFAULT_SURFACE_BRIGHTNESS)
  );
}
