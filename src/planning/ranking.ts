import { getMoonDirection } from "@/astronomy/moon";
import type { Night } from "@/astronomy/night";
import {
  computeTargetPath,
  findPeakMs,
  getPathAltitudeDeg,
  type TargetPath,
} from "@/astronomy/targetPath";
import { computeDotProduct, type Vector } from "@/astronomy/vector";
import type { Dso } from "@/models/dso";
import type { ForecastHour } from "@/models/forecast";
import type { Interval } from "@/models/interval";
import type { TargetScore, TargetStatus } from "@/models/targetScore";
import { subtractIntervals, sumDurationHours, sumOverlapHours } from "@/utils/intervals";
import { clamp, DEGREES_PER_RADIAN } from "@/utils/math";
import { type ChunkOptions, runInChunks } from "@/utils/runInChunks";

import { findForecastIntervals } from "./clearSky";
import type { Horizon } from "./horizon";
import {
  computeAltFactor,
  computeMoonSepFactor,
  computeScore,
  computeSeasonFactor,
  computeSkyBrightFactor,
  computeWindowHoursFactor,
  MAX_SCORE,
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

export interface RankingInput extends ScoringConditions {
  objects: readonly Dso[];
}

/** The values that all objects of one call share. */
interface ScoringContext {
  night: Night;
  horizon: Horizon;
  scoredRange: Interval;
  /** `scoredRange` less the time forecast as not clear. */
  clearIntervals: Interval[];
  moonDirection: Vector;
  skyBrightnessMagArcsec2: number;
}

interface TargetGeometry {
  path: TargetPath;
  status: TargetStatus;
  peakAltDeg: number;
  usableIntervals: Interval[];
}

/** Returns the window from `startMs` on, or `null` if the night has none or it has ended. */
export function getScoredRange({ window }: Night, startMs: number = -Infinity): Interval | null {
  if (!window || startMs >= window.endMs) return null;
  return { startMs: Math.max(startMs, window.startMs), endMs: window.endMs };
}

function createScoringContext(conditions: ScoringConditions): ScoringContext | null {
  const { night, horizon, bortle, forecastHours, startMs } = conditions;
  const scoredRange = getScoredRange(night, startMs);
  if (!scoredRange) return null;
  return {
    night,
    horizon,
    scoredRange,
    clearIntervals: subtractIntervals(
      [scoredRange],
      findForecastIntervals(forecastHours, "notClear"),
    ),
    moonDirection: getMoonDirection(night.ephemeris, night.solarMidnightMs),
    skyBrightnessMagArcsec2: getSkyBrightness(night, bortle),
  };
}

function computeGeometry(
  dso: Dso,
  { night, horizon, scoredRange }: ScoringContext,
): TargetGeometry {
  const path = computeTargetPath(dso, night);
  const peakAltDeg = getPathAltitudeDeg(path, findPeakMs(path, scoredRange));
  if (peakAltDeg <= horizon.minAltDeg) {
    return { path, status: "belowHorizon", peakAltDeg, usableIntervals: [] };
  }
  const usableIntervals = findIntervalsAboveBoundary(horizon.usableBoundary, path, scoredRange);
  if (usableIntervals.length > 0) return { path, status: "usable", peakAltDeg, usableIntervals };
  const clearsProfile =
    findIntervalsAboveBoundary(horizon.profileBoundary, path, scoredRange).length > 0;
  return { path, status: clearsProfile ? "tooLow" : "belowHorizon", peakAltDeg, usableIntervals };
}

function createTargetScore(
  dso: Dso,
  geometry: TargetGeometry,
  context: ScoringContext,
): TargetScore {
  const { path, status, peakAltDeg, usableIntervals } = geometry;
  const { night } = context;
  const usablePeakAltDeg = findPeakAltitudeDeg(path, usableIntervals);
  const clearHours = sumOverlapHours(usableIntervals, context.clearIntervals);

  const exposureIntervals = status === "usable" ? usableIntervals : [context.scoredRange];
  const moonUpFraction =
    sumOverlapHours(exposureIntervals, night.moonUpIntervals) / sumDurationHours(exposureIntervals);
  const effectiveMoonIllumination = night.moonIlluminatedFraction * moonUpFraction;
  const cosMoonSeparation = computeDotProduct(path.direction, context.moonDirection);
  const moonSeparationDeg = Math.acos(clamp(cosMoonSeparation, -1, 1)) * DEGREES_PER_RADIAN;

  const factors = {
    alt: computeAltFactor(usablePeakAltDeg),
    windowHours: computeWindowHoursFactor(clearHours),
    moonSep: computeMoonSepFactor(effectiveMoonIllumination, moonSeparationDeg),
    moonIllum: 1 - effectiveMoonIllumination,
    skyBright: computeSkyBrightFactor(dso, context.skyBrightnessMagArcsec2),
    season: computeSeasonFactor(path.transitMs, night.solarMidnightMs),
  };
  return {
    dsoId: dso.id,
    date: night.date,
    status,
    score: computeScore(factors),
    factors,
    peakAltDeg,
    usablePeakAltDeg,
    transit: new Date(path.transitMs).toISOString(),
    transitMs: path.transitMs,
    hoursInWindow: sumDurationHours(usableIntervals),
    clearHours,
    moonSeparationDeg,
    moonUpFraction,
    effectiveMoonIllumination,
  };
}

/** Scores `dso` even if it never clears the horizon. Returns `null` without any time to score. */
export function scoreTarget(dso: Dso, conditions: ScoringConditions): TargetScore | null {
  const context = createScoringContext(conditions);
  return context && createTargetScore(dso, computeGeometry(dso, context), context);
}

/** Scores, in input order, the objects that clear the horizon profile in the scored time. */
export function scoreTargets(input: RankingInput): TargetScore[] {
  const context = createScoringContext(input);
  if (!context) return [];
  // Declination alone rejects an object whose transit is below the lowest point of the profile.
  const { latDeg, maxDeclinationShiftDeg } = input.night.ephemeris;
  const maxZenithDistanceDeg = 90 - input.horizon.minAltDeg + maxDeclinationShiftDeg;
  const scores: TargetScore[] = [];
  input.objects.forEach((dso) => {
    if (Math.abs(dso.decDeg - latDeg) > maxZenithDistanceDeg) return;
    const geometry = computeGeometry(dso, context);
    if (geometry.status !== "belowHorizon") scores.push(createTargetScore(dso, geometry, context));
  });
  return scores;
}

/** Orders by descending score, then by descending peak altitude, then by id. */
export function compareTargetScores(a: TargetScore, b: TargetScore): number {
  const difference = b.score - a.score || b.peakAltDeg - a.peakAltDeg;
  if (difference !== 0 || a.dsoId === b.dsoId) return difference;
  return a.dsoId < b.dsoId ? -1 : 1;
}

export function rankTargets(input: RankingInput): TargetScore[] {
  return scoreTargets(input).sort(compareTargetScores);
}

/** Gives the result of `rankTargets` without blocking a frame. Progress covers the scoring. */
export async function rankTargetsInChunks(
  input: RankingInput,
  options: ChunkOptions = {},
): Promise<TargetScore[]> {
  // One sort of the whole catalogue would take several frames, so each score is sorted on its own.
  const groupsByScore = Array.from({ length: MAX_SCORE + 1 }, (): TargetScore[] => []);
  const scores = await runInChunks(
    input.objects,
    (objects) => scoreTargets({ ...input, objects }),
    options,
  );
  scores.forEach((score) => groupsByScore[score.score].push(score));
  return runInChunks(groupsByScore.reverse(), ([group]) => group.sort(compareTargetScores), {
    signal: options.signal,
    maxBatchSize: 1,
  });
}
