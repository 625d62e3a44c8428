import { createMoonSeparationFunction } from "@/astronomy/moon";
import type { Night } from "@/astronomy/night";
import { createPathFunction, findPeakMs, getPathAltitudeDeg } from "@/astronomy/targetPath";
import type { Dso } from "@/models/dso";
import type { ForecastHour } from "@/models/forecast";
import type { Interval } from "@/models/interval";
import type { TargetScore, TargetStatus } from "@/models/targetScore";
import {
  intersectIntervals,
  sumDurationHours,
  sumOverlapHours,
  touchesInstant,
} from "@/utils/intervals";

import { findForecastIntervals } from "./clearSky";
import { type Horizon, MIN_USABLE_ALT_DEG } from "./horizon";
import {
  computeAltFactor,
  computeMoonSepFactor,
  computeScore,
  computeSeasonFactor,
  computeSkyBrightFactor,
  computeWindowHoursFactor,
} from "./scoreFactors";
import { findIntervalsAboveBoundary } from "./skyBoundary";
import { getSkyBrightness } from "./skyBrightness";
import { findPeakAltitudeDeg } from "./visibility";

export interface ScoringConditions {
  night: Night;
  horizon: Horizon;
  bortle: number;
  /** Empty when there is no forecast under 24 hours old. */
  forecastHours: readonly ForecastHour[];
  /** Scores only the part of the window from this instant on. */
  startMs?: number;
}

/**
 * Returns a function that scores one object over `range`, with all that the objects share computed
 * once. With `skipsBelowHorizon`, it gives `null` for an object that never clears the profile.
 */
export function createTargetScorer(
  { night, horizon, bortle, forecastHours }: ScoringConditions,
  range: Interval,
  { skipsBelowHorizon }: { skipsBelowHorizon: boolean },
): (dso: Dso) => TargetScore | null {
  const { date, solarMidnightMs, moonIlluminatedFraction } = night;
  const { minAltDeg, usableBoundary, profileBoundary } = horizon;
  const notClearIntervals = intersectIntervals(findForecastIntervals(forecastHours, "notClear"), [
    range,
  ]);
  const moonUpIntervals = intersectIntervals(night.moonUpIntervals, [range]);
  const rangeMoonUpFraction = sumDurationHours(moonUpIntervals) / sumDurationHours([range]);
  const skyBrightnessMagArcsec2 = getSkyBrightness(night, bortle);
  const computePath = createPathFunction(night);
  const computeMoonSeparationDeg = createMoonSeparationFunction(night.ephemeris, solarMidnightMs);

  return (dso) => {
    const path = computePath(dso);
    const peakMs = findPeakMs(path, range);
    const peakAltDeg = getPathAltitudeDeg(path, peakMs);
    const usableIntervals =
      peakAltDeg > MIN_USABLE_ALT_DEG
        ? findIntervalsAboveBoundary(usableBoundary, path, range)
        : [];
    let status: TargetStatus = "usable";
    if (usableIntervals.length === 0) {
      const clearsProfile =
        peakAltDeg > minAltDeg &&
        findIntervalsAboveBoundary(profileBoundary, path, range).length > 0;
      if (!clearsProfile && skipsBelowHorizon) return null;
      status = clearsProfile ? "tooLow" : "belowHorizon";
    }

    const { transitMs } = path;
    const usablePeakAltDeg = touchesInstant(usableIntervals, peakMs)
      ? peakAltDeg
      : findPeakAltitudeDeg(path, usableIntervals);
    const hoursInWindow = sumDurationHours(usableIntervals);
    const clearHours = hoursInWindow - sumOverlapHours(notClearIntervals, usableIntervals);
    const moonUpFraction =
      hoursInWindow > 0
        ? sumOverlapHours(moonUpIntervals, usableIntervals) / hoursInWindow
        : rangeMoonUpFraction;
    const effectiveMoonIllumination = moonIlluminatedFraction * moonUpFraction;
    const moonSeparationDeg = computeMoonSeparationDeg(path.raDeg, path.decDeg);
    const factors = {
      alt: computeAltFactor(usablePeakAltDeg),
      windowHours: computeWindowHoursFactor(clearHours),
      moonSep: computeMoonSepFactor(effectiveMoonIllumination, moonSeparationDeg),
      moonIllum: 1 - effectiveMoonIllumination,
      skyBright: computeSkyBrightFactor(dso, skyBrightnessMagArcsec2),
      season: computeSeasonFactor(transitMs, solarMidnightMs),
    };
    return {
      dsoId: dso.id,
      date,
      status,
      score: computeScore(factors),
      factors,
      peakAltDeg,
      usablePeakAltDeg,
      transit: new Date(transitMs).toISOString(),
      transitMs,
      hoursInWindow,
      clearHours,
      moonSeparationDeg,
      moonUpFraction,
      effectiveMoonIllumination,
    };
  };
}
