import { getMoonPosition } from "@/astronomy/moon";
import type { Night } from "@/astronomy/night";
import { computeTargetPath, getPathPosition } from "@/astronomy/targetPath";
import type { EquatorialPosition, HorizontalPosition } from "@/models/coordinates";
import type { Interval } from "@/models/interval";
import { interpolateLinear } from "@/utils/math";

import { getHorizonAltitudeDeg, type Horizon } from "./horizon";

export interface AltitudeSample extends HorizontalPosition {
  timeMs: number;
  /** The horizon profile at the target's azimuth, without the 20-degree floor. */
  horizonAltDeg: number;
  moonAltDeg: number;
}

/** Samples `range`, which lies within `night`, at equal steps that include both of its ends. */
export function sampleAltitudeCurve(
  target: EquatorialPosition,
  night: Night,
  horizon: Horizon,
  range: Interval,
  sampleCount: number,
): AltitudeSample[] {
  if (sampleCount < 2) {
    throw new RangeError(`sampleCount must be at least 2, received ${sampleCount}`);
  }
  const path = computeTargetPath(target, night);
  return Array.from({ length: sampleCount }, (_, index) => {
    const timeMs = interpolateLinear(range.startMs, range.endMs, index / (sampleCount - 1));
    const { altDeg, azDeg } = getPathPosition(path, night, timeMs);
    return {
      timeMs,
      altDeg,
      azDeg,
      horizonAltDeg: getHorizonAltitudeDeg(horizon.altitudesDeg, azDeg),
      moonAltDeg: getMoonPosition(night.ephemeris, timeMs).altDeg,
    };
  });
}
