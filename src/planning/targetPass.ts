import { createAltitudeSeries, findIntervalsAbove } from "@/astronomy/altitudeSearch";
import { computeNight, getTonightDate, type Night } from "@/astronomy/night";
import { createBodyInterpolator } from "@/astronomy/solarSystem";
import {
  computeTargetPath,
  findPeakMs,
  getPathAltitudeDeg,
  getPathPosition,
  type TargetPath,
} from "@/astronomy/targetPath";
import type { HorizontalPosition } from "@/models/coordinates";
import type { Interval } from "@/models/interval";
import type { Site } from "@/models/site";
import type { SkyTarget } from "@/models/skyTarget";
import { getCivilTimeMs } from "@/utils/civilDate";
import { MS_PER_DAY, MS_PER_HOUR } from "@/utils/time";

import { getHorizonAltitudeDeg } from "./horizon";

export interface Peak {
  timeMs: number;
  altDeg: number;
}

export interface TrackPoint extends HorizontalPosition {
  timeMs: number;
  isWholeHour: boolean;
  /** True inside the imaging window. */
  isDark: boolean;
}

/** How a target, fixed or moving, crosses the sky on the night in progress or the coming one. */
export interface TargetPass {
  transit: Peak;
  /** The highest point inside the imaging window; `null` on a night without one. */
  darkPeak: Peak | null;
  isTransitDark: boolean;
  /** Each time in the next 26 hours at which the target comes out from behind the site's horizon. */
  riseTimesMs: number[];
  /** From noon to noon. */
  track: TrackPoint[];
}

/** Gives the circle of declination that a target is on at an instant. */
type PathFunction = (timeMs: number) => TargetPath;

const TRACK_POINTS_PER_HOUR = 4;
/** The Moon rises up to about 25 hours after it last did. */
const RISE_SEARCH_MS = MS_PER_DAY + 2 * MS_PER_HOUR;

/** Returns the height of `position` above the skyline, which is negative behind it. */
export function computeClearanceDeg(
  position: HorizontalPosition,
  horizonAltitudesDeg: readonly number[],
): number {
  return position.altDeg - getHorizonAltitudeDeg(horizonAltitudesDeg, position.azDeg);
}

function createPathFunction(target: SkyTarget, site: Site, night: Night): PathFunction {
  if (target.kind === "body") {
    const getPosition = createBodyInterpolator(target.name, site);
    return (timeMs) => computeTargetPath(getPosition(timeMs), night);
  }
  const path = computeTargetPath(target.kind === "dso" ? target.dso : target.star, night);
  return () => path;
}

function findPeak(getPath: PathFunction, { startMs, endMs }: Interval): Peak {
  const estimateMs = findPeakMs(getPath((startMs + endMs) / 2), { startMs, endMs });
  // A second pass, from the position at the estimate, allows for a body's own motion.
  const path = getPath(estimateMs);
  const timeMs = findPeakMs(path, {
    startMs: Math.max(startMs, estimateMs - MS_PER_HOUR),
    endMs: Math.min(endMs, estimateMs + MS_PER_HOUR),
  });
  return { timeMs, altDeg: getPathAltitudeDeg(path, timeMs) };
}

function isInWindow({ window }: Night, timeMs: number): boolean {
  return window !== null && timeMs >= window.startMs && timeMs <= window.endMs;
}

function computeTrack(getPath: PathFunction, site: Site, night: Night): TrackPoint[] {
  const noonMs = getCivilTimeMs(night.date, 12, site.tz);
  return Array.from({ length: 24 * TRACK_POINTS_PER_HOUR + 1 }, (_, index) => {
    const timeMs = noonMs + (index * MS_PER_HOUR) / TRACK_POINTS_PER_HOUR;
    return {
      ...getPathPosition(getPath(timeMs), night, timeMs),
      timeMs,
      isWholeHour: index % TRACK_POINTS_PER_HOUR === 0,
      isDark: isInWindow(night, timeMs),
    };
  });
}

export function computeTargetPass(
  target: SkyTarget,
  site: Site,
  horizonAltitudesDeg: readonly number[],
  startMs: number,
): TargetPass {
  const night = computeNight(site, getTonightDate(site, startMs));
  const getPath = createPathFunction(target, site, night);
  const transit = findPeak(getPath, night);
  const clearance = createAltitudeSeries(
    (timeMs) =>
      computeClearanceDeg(getPathPosition(getPath(timeMs), night, timeMs), horizonAltitudesDeg),
    { startMs, endMs: startMs + RISE_SEARCH_MS },
  );
  return {
    transit,
    darkPeak: night.window && findPeak(getPath, night.window),
    isTransitDark: isInWindow(night, transit.timeMs),
    riseTimesMs: findIntervalsAbove(clearance, 0)
      .map((interval) => interval.startMs)
      .filter((riseMs) => riseMs > startMs),
    track: computeTrack(getPath, site, night),
  };
}
