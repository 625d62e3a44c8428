import { getMoonPosition } from "@/astronomy/moon";
import {
  computeMoonlightNanolamberts,
  convertMagArcsec2ToNanolamberts,
} from "@/astronomy/moonlight";
import type { Night } from "@/astronomy/night";
import type { Dso, DsoType } from "@/models/dso";
import type { Interval } from "@/models/interval";
import type { TargetScore } from "@/models/targetScore";
import { intersectIntervals, sumDurationHours } from "@/utils/intervals";
import { interpolateLinear } from "@/utils/math";

import { getScoredRange } from "./ranking";
import { getBortleSkyBrightness, getSkyBrightness, getSurfaceBrightness } from "./skyBrightness";

// Brightness is in V magnitudes per square arcsecond: a greater value is darker.

const MIN_GOOD_SKY_BRIGHTNESS = 19.6;
const MIN_FAIR_SKY_BRIGHTNESS = 18.4;
/** Two 7 nm passbands admit about a sixth of the sky light of the 88 nm V band. */
const NARROWBAND_GAIN_MAG = 2;
/** The thresholds hold for this surface brightness, which is that of the Heart Nebula. */
const TYPICAL_SURFACE_BRIGHTNESS = 22.5;
const FULL_GAIN_SURFACE_BRIGHTNESS = 20;
/** Below 1, because imagers give a faint target more hours. */
const SURFACE_BRIGHTNESS_WEIGHT = 0.5;
const TYPICAL_TARGET_ALT_DEG = 60;
const TYPICAL_MOON_SEPARATION_DEG = 60;
const MOON_SAMPLE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];
/** The Moon is named as the cause once it adds this fraction to the moonless sky. */
const MIN_MOONLIGHT_REASON_RATIO = 0.3;

const EMISSION_TYPES: ReadonlySet<DsoType> = new Set<DsoType>([
  "emission nebula",
  "nebula",
  "planetary nebula",
  "supernova remnant",
]);

/** Their light is in stars, which skyglow hides far less than it does a diffuse surface. */
const STELLAR_TYPES: ReadonlySet<DsoType> = new Set<DsoType>([
  "open cluster",
  "globular cluster",
  "asterism",
]);
const STELLAR_GAIN_MAG = 1.5;

export type VerdictRating = "good" | "fair" | "poor";

/** What makes a rating good. */
type FavourableReason = "darkSky" | "brightTarget" | "filteredSky";
/** The greatest loss behind a fair or poor rating. */
type LossReason = "moonlight" | "lightPollution" | "twilight" | "faintTarget";
/** What makes a rating poor under any sky. */
type ExclusionReason = "notEmission" | "noUsableTime" | "noDarkness";

export type VerdictReason = FavourableReason | LossReason | ExclusionReason;

export interface Verdict {
  rating: VerdictRating;
  reason: VerdictReason;
}

export interface Verdicts {
  broadband: Verdict;
  narrowband: Verdict;
}

/** The values that all verdicts of one night and site share. */
export interface VerdictContext {
  hasDarkness: boolean;
  moonlessSkyBrightness: number;
  skyglowReason: "lightPollution" | "twilight";
  moonPhaseAngleDeg: number;
  /** The mean over the scored time with the Moon up. */
  moonAltDeg: number;
  moonUpFraction: number;
}

/** The sky at a target, and what the target's own brightness is worth against it. */
interface Exposure {
  skyBrightness: number;
  skyReason: LossReason;
  targetGainMag: number;
}

function computeMeanMoonAltitudeDeg(night: Night, intervals: readonly Interval[]): number {
  const totalHours = sumDurationHours(intervals);
  let meanAltDeg = 0;
  for (const interval of intervals) {
    const weight = sumDurationHours([interval]) / totalHours / MOON_SAMPLE_FRACTIONS.length;
    for (const fraction of MOON_SAMPLE_FRACTIONS) {
      const timeMs = interpolateLinear(interval.startMs, interval.endMs, fraction);
      meanAltDeg += weight * getMoonPosition(night.ephemeris, timeMs).altDeg;
    }
  }
  return meanAltDeg;
}

/** `startMs` limits the verdicts to the rest of the window, as it does the scores. */
export function createVerdictContext(
  night: Night,
  bortle: number,
  startMs?: number,
): VerdictContext {
  const range = getScoredRange(night, startMs);
  const moonUpIntervals = range ? intersectIntervals([range], night.moonUpIntervals) : [];
  const moonlessSkyBrightness = getSkyBrightness(night, bortle);
  return {
    hasDarkness: range !== null,
    moonlessSkyBrightness,
    skyglowReason:
      moonlessSkyBrightness < getBortleSkyBrightness(bortle) ? "twilight" : "lightPollution",
    moonPhaseAngleDeg: night.moonPhaseAngleDeg,
    moonAltDeg: computeMeanMoonAltitudeDeg(night, moonUpIntervals),
    moonUpFraction: range ? sumDurationHours(moonUpIntervals) / sumDurationHours([range]) : 0,
  };
}

function createExclusion(reason: ExclusionReason): Verdicts {
  return { broadband: { rating: "poor", reason }, narrowband: { rating: "poor", reason } };
}

function rateExposure(
  { skyBrightness, skyReason, targetGainMag }: Exposure,
  filterGainMag: number,
): Verdict {
  const effectiveBrightness = skyBrightness + filterGainMag + targetGainMag;
  if (effectiveBrightness >= MIN_GOOD_SKY_BRIGHTNESS) {
    if (skyBrightness >= MIN_GOOD_SKY_BRIGHTNESS) return { rating: "good", reason: "darkSky" };
    return { rating: "good", reason: filterGainMag > 0 ? "filteredSky" : "brightTarget" };
  }
  const skyLossMag = MIN_GOOD_SKY_BRIGHTNESS - skyBrightness - filterGainMag;
  return {
    rating: effectiveBrightness >= MIN_FAIR_SKY_BRIGHTNESS ? "fair" : "poor",
    reason: -targetGainMag > skyLossMag ? "faintTarget" : skyReason,
  };
}

interface VerdictTarget {
  surfaceBrightness: number;
  isEmission: boolean;
  isStellar: boolean;
  altDeg: number;
  moonSeparationDeg: number;
  moonUpFraction: number;
}

function computeVerdicts(target: VerdictTarget, context: VerdictContext): Verdicts {
  const moonlightNanolamberts = computeMoonlightNanolamberts({
    phaseAngleDeg: context.moonPhaseAngleDeg,
    moonAltDeg: context.moonAltDeg,
    targetAltDeg: target.altDeg,
    separationDeg: target.moonSeparationDeg,
  });
  const skyglowNanolamberts = convertMagArcsec2ToNanolamberts(context.moonlessSkyBrightness);
  const moonlightRatio = (target.moonUpFraction * moonlightNanolamberts) / skyglowNanolamberts;
  const surfaceBrightness = Math.max(target.surfaceBrightness, FULL_GAIN_SURFACE_BRIGHTNESS);
  const exposure: Exposure = {
    skyBrightness: context.moonlessSkyBrightness - 2.5 * Math.log10(1 + moonlightRatio),
    skyReason: moonlightRatio > MIN_MOONLIGHT_REASON_RATIO ? "moonlight" : context.skyglowReason,
    targetGainMag:
      SURFACE_BRIGHTNESS_WEIGHT * (TYPICAL_SURFACE_BRIGHTNESS - surfaceBrightness) +
      (target.isStellar ? STELLAR_GAIN_MAG : 0),
  };
  return {
    broadband: rateExposure(exposure, 0),
    narrowband: target.isEmission
      ? rateExposure(exposure, NARROWBAND_GAIN_MAG)
      : { rating: "poor", reason: "notEmission" },
  };
}

/** Rates `dso` against light pollution, twilight and moonlight. Cloud plays no part. */
export function computeTargetVerdicts(
  dso: Dso,
  score: TargetScore,
  context: VerdictContext,
): Verdicts {
  if (score.usablePeakAltDeg === null) return createExclusion("noUsableTime");
  const target = {
    surfaceBrightness: getSurfaceBrightness(dso),
    isEmission: EMISSION_TYPES.has(dso.type),
    isStellar: STELLAR_TYPES.has(dso.type),
    altDeg: score.usablePeakAltDeg,
    moonSeparationDeg: score.moonSeparationDeg,
    moonUpFraction: score.moonUpFraction,
  };
  return computeVerdicts(target, context);
}

/** Rates the night in general: for a typical, well-placed emission nebula. */
export function computeNightVerdicts(context: VerdictContext): Verdicts {
  if (!context.hasDarkness) return createExclusion("noDarkness");
  const target = {
    surfaceBrightness: TYPICAL_SURFACE_BRIGHTNESS,
    isEmission: true,
    isStellar: false,
    altDeg: TYPICAL_TARGET_ALT_DEG,
    moonSeparationDeg: TYPICAL_MOON_SEPARATION_DEG,
    moonUpFraction: context.moonUpFraction,
  };
  return computeVerdicts(target, context);
}
