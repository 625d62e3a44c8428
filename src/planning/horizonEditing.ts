import type { HorizontalPosition } from "@/models/coordinates";
import { HORIZON_POINT_COUNT, HORIZON_STEP_DEG } from "@/models/site";
import { interpolateLinear, RADIANS_PER_DEGREE } from "@/utils/math";

import { MIN_USABLE_ALT_DEG } from "./horizon";

/**
 * Returns `altitudesDeg` with a straight stroke drawn from `start` to `end`, in whole degrees.
 * Azimuths are 0 to 360 across a panorama, so a stroke never wraps through north.
 */
export function drawHorizonStroke(
  altitudesDeg: readonly number[],
  start: HorizontalPosition,
  end: HorizontalPosition,
): number[] {
  const startIndex = Math.round(start.azDeg / HORIZON_STEP_DEG);
  const endIndex = Math.round(end.azDeg / HORIZON_STEP_DEG);
  const drawnAltitudesDeg = [...altitudesDeg];
  for (
    let index = Math.min(startIndex, endIndex);
    index <= Math.max(startIndex, endIndex);
    index++
  ) {
    const fraction = startIndex === endIndex ? 1 : (index - startIndex) / (endIndex - startIndex);
    drawnAltitudesDeg[index % HORIZON_POINT_COUNT] = Math.round(
      interpolateLinear(start.altDeg, end.altDeg, fraction),
    );
  }
  return drawnAltitudesDeg;
}

/** Returns the fraction of the hemisphere's solid angle that is above `altDeg`. */
function computeCapFraction(altDeg: number): number {
  return 1 - Math.sin(altDeg * RADIANS_PER_DEGREE);
}

/** Returns the fraction of the sky above the 20-degree floor that the profile leaves open. */
export function computeOpenSkyFraction(altitudesDeg: readonly number[]): number {
  const capFractionSum = altitudesDeg.reduce(
    (sum, altDeg) => sum + computeCapFraction(Math.max(altDeg, MIN_USABLE_ALT_DEG)),
    0,
  );
  return capFractionSum / altitudesDeg.length / computeCapFraction(MIN_USABLE_ALT_DEG);
}
