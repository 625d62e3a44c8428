import type { Dso } from "@/models/dso";
import type { ScoreFactors } from "@/models/targetScore";
import { clamp, RADIANS_PER_DEGREE } from "@/utils/math";
import { MS_PER_HOUR } from "@/utils/time";

import { MIN_USABLE_ALT_DEG } from "./horizon";
import { getSurfaceBrightness } from "./skyBrightness";

const { abs, log10, round, sin } = Math;

export const MAX_SCORE = 100;

export const SCORE_WEIGHTS: Readonly<ScoreFactors> = {
  alt: 0.25,
  windowHours: 0.25,
  moonSep: 0.15,
  moonIllum: 0.1,
  skyBright: 0.15,
  season: 0.1,
};

const SIN_MIN_ALT = sin(MIN_USABLE_ALT_DEG * RADIANS_PER_DEGREE);
const SIN_FULL_SCORE_ALT = sin(70 * RADIANS_PER_DEGREE);
const FULL_SCORE_HOURS = 8;
const FULL_SCORE_MOON_SEPARATION_DEG = 90;
const ZERO_SCORE_TRANSIT_OFFSET_MS = 6 * MS_PER_HOUR;

/** Anything brighter is easy under any sky, so more brightness earns nothing. */
export const BRIGHTEST_SURFACE_BRIGHTNESS = 21;
const MIN_AREA_ARCMIN2 = 0.05;
const MAX_AREA_ARCMIN2 = 3600;
/** Signal-to-noise ratio alone gives 1.25. The rest is for the structure that a large object shows. */
const AREA_MAG_PER_DECADE = 1.6;
const ZERO_SCORE_CONTRAST_MAG = -3.25;
const CONTRAST_RANGE_MAG = 7;

export function computeAltFactor(usablePeakAltDeg: number | null): number {
  if (usablePeakAltDeg === null) return 0;
  const sinAlt = sin(usablePeakAltDeg * RADIANS_PER_DEGREE);
  return clamp((sinAlt - SIN_MIN_ALT) / (SIN_FULL_SCORE_ALT - SIN_MIN_ALT), 0, 1);
}

export function computeWindowHoursFactor(clearHours: number): number {
  return clamp(clearHours / FULL_SCORE_HOURS, 0, 1);
}

export function computeMoonSepFactor(effectiveIllumination: number, separationDeg: number): number {
  const proximity = Math.max(0, 1 - separationDeg / FULL_SCORE_MOON_SEPARATION_DEG);
  return 1 - effectiveIllumination * proximity;
}

/** Rates the contrast of `dso` against the sky, with a gain for the area that it covers. */
export function computeSkyBrightFactor(dso: Dso, skyBrightnessMagArcsec2: number): number {
  const areaArcmin2 = (Math.PI / 4) * dso.majArcmin * (dso.minArcmin ?? dso.majArcmin);
  const areaGainMag =
    AREA_MAG_PER_DECADE * log10(clamp(areaArcmin2, MIN_AREA_ARCMIN2, MAX_AREA_ARCMIN2));
  const surfaceBrightness = Math.max(getSurfaceBrightness(dso), BRIGHTEST_SURFACE_BRIGHTNESS);
  const contrastMag = skyBrightnessMagArcsec2 - surfaceBrightness + areaGainMag;
  return clamp((contrastMag - ZERO_SCORE_CONTRAST_MAG) / CONTRAST_RANGE_MAG, 0, 1);
}

export function computeSeasonFactor(transitMs: number, solarMidnightMs: number): number {
  return Math.max(0, 1 - abs(transitMs - solarMidnightMs) / ZERO_SCORE_TRANSIT_OFFSET_MS);
}

/** Returns the weighted sum of `factors` as an integer from 0 to 100. */
export function computeScore(factors: ScoreFactors): number {
  const weightedSum =
    SCORE_WEIGHTS.alt * factors.alt +
    SCORE_WEIGHTS.windowHours * factors.windowHours +
    SCORE_WEIGHTS.moonSep * factors.moonSep +
    SCORE_WEIGHTS.moonIllum * factors.moonIllum +
    SCORE_WEIGHTS.skyBright * factors.skyBright +
    SCORE_WEIGHTS.season * factors.season;
  return round(MAX_SCORE * weightedSum);
}
