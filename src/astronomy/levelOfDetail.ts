import type { Dso } from "@/models/dso";
import { clamp } from "@/utils/math";

// What the sky shows at each zoom. The constants keep the density of marks on screen about even.

const NAKED_EYE_FOV_DEG = 70;
const NAKED_EYE_LIMITING_MAG = 6.9;
const MAGS_PER_ZOOM_DECADE = 3.3;
const MAX_LIMITING_MAG = 13;
/** Less than the real loss, so that the constellations stay recognisable for planning by day. */
const DAYLIGHT_LOSS_MAG = 2.6;
const UNKNOWN_DSO_MAG = 12;
const MESSIER_OR_CALDWELL_PATTERN = /^[MC] /;

/** Returns 0 with the Sun at or above -3°, rising to 1 at -16°. */
export function computeDarkness(sunAltDeg: number): number {
  return clamp((-3 - sunAltDeg) / 13, 0, 1);
}

/** Returns the magnitude at which a star has faded out completely. */
export function computeLimitingMag(
  fovDeg: number,
  darkness: number,
  extraDepthMag: number,
): number {
  const zoomGainMag = MAGS_PER_ZOOM_DECADE * Math.log10(NAKED_EYE_FOV_DEG / fovDeg);
  const darkSkyMag = Math.min(
    NAKED_EYE_LIMITING_MAG + zoomGainMag + extraDepthMag,
    MAX_LIMITING_MAG,
  );
  return darkSkyMag - DAYLIGHT_LOSS_MAG * (1 - darkness);
}

/** Returns the widest field that shows `dso`. Well-known, bright and large objects appear first. */
export function computeMaxFovDeg(dso: Dso): number {
  const brightnessFovDeg = 10 ** ((17 - (dso.mag ?? UNKNOWN_DSO_MAG)) / 8);
  const fovDeg = clamp(Math.max(brightnessFovDeg, dso.majArcmin / 3), 3, 24);
  if (!dso.isFeatured && dso.catalog !== "M") return fovDeg;
  const isShowpiece =
    dso.commonName !== undefined &&
    dso.designations.some((designation) => MESSIER_OR_CALDWELL_PATTERN.test(designation));
  return isShowpiece ? 24 + 3.4 * fovDeg : 18 + fovDeg;
}
