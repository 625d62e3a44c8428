import type { Night } from "@/astronomy/night";
import {
  computeTargetPath,
  findPeakMs,
  getPathAltitudeDeg,
  type TargetPath,
} from "@/astronomy/targetPath";
import type { EquatorialPosition } from "@/models/coordinates";
import type { Interval } from "@/models/interval";
import { sumDurationHours } from "@/utils/intervals";

import type { Horizon } from "./horizon";
import { findIntervalsAboveBoundary } from "./skyBoundary";

/** Usable time is time in the window with the target above the horizon profile and 20 degrees. */
export interface Visibility {
  usableHours: number;
  usableIntervals: Interval[];
  /** The upper transit nearest to solar midnight. It can fall outside the window. */
  transitMs: number;
  /** The greatest altitude in the window, obstructed or not; `null` without a window. */
  peakAltDeg: number | null;
  /** The greatest altitude in the usable time; `null` without any. */
  usablePeakAltDeg: number | null;
}

/** Returns the greatest altitude within `intervals`, or `null` if there are none. */
export function findPeakAltitudeDeg(
  path: TargetPath,
  intervals: readonly Interval[],
): number | null {
  let peakAltDeg: number | null = null;
  for (let index = 0; index < intervals.length; index++) {
    const altDeg = getPathAltitudeDeg(path, findPeakMs(path, intervals[index]));
    if (peakAltDeg === null || altDeg > peakAltDeg) peakAltDeg = altDeg;
  }
  return peakAltDeg;
}

export function computeVisibility(
  target: EquatorialPosition,
  night: Night,
  horizon: Horizon,
): Visibility {
  const { window } = night;
  const path = computeTargetPath(target, night);
  const usableIntervals = window
    ? findIntervalsAboveBoundary(horizon.usableBoundary, path, window)
    : [];
  return {
    usableHours: sumDurationHours(usableIntervals),
    usableIntervals,
    transitMs: path.transitMs,
    peakAltDeg: window && getPathAltitudeDeg(path, findPeakMs(path, window)),
    usablePeakAltDeg: findPeakAltitudeDeg(path, usableIntervals),
  };
}
