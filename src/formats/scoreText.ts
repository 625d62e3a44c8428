import type { Night } from "@/astronomy/night";
import { computeTargetPath, getPathAltitudeDeg } from "@/astronomy/targetPath";
import type { Dso } from "@/models/dso";
import type { ScoreFactors, TargetScore } from "@/models/targetScore";
import { MIN_USABLE_ALT_DEG } from "@/planning/horizon";
import { BRIGHTEST_SURFACE_BRIGHTNESS, SCORE_WEIGHTS } from "@/planning/scoreFactors";
import { getSurfaceBrightness } from "@/planning/skyBrightness";
import { addDays } from "@/utils/civilDate";
import { MS_PER_DAY } from "@/utils/time";

import { formatMoonTimes } from "./moonText";
import { formatDegrees, formatPercent } from "./quantities";
import { formatHours, formatMonth } from "./time";

type FactorName = keyof ScoreFactors;

/** Pairs of a lower bound and its phrase, in descending order. */
type PhraseScale = readonly (readonly [minimum: number, phrase: string])[];

/** A target transits this much earlier each night. */
const TRANSIT_DRIFT_MS_PER_DAY = MS_PER_DAY / 366.25;
/** A factor that costs less of the score than this is not worth naming as a drawback. */
const MIN_NOTABLE_LOSS = 0.06;

const ALTITUDE_PHRASES: PhraseScale = [
  [75, "almost overhead"],
  [50, "high in the sky"],
  [35, "fairly high"],
  [0, "low in thick air"],
];
const PENALTY_PHRASES: PhraseScale = [
  [0.97, "no penalty"],
  [0.75, "slight penalty"],
  [0.5, "moderate penalty"],
  [0, "strong penalty"],
];
const CONTRAST_PHRASES: PhraseScale = [
  [0.75, "Stands out"],
  [0.5, "Shows well"],
  [0.25, "Needs long exposure"],
  [0, "Very hard"],
];
const BRIGHT_OBJECT_CONTRAST_PHRASES: PhraseScale = [
  [0.75, "Stands out"],
  [0.5, "Shows well"],
  [0, "Small, but bright enough"],
];
const SCORE_PHRASES: PhraseScale = [
  [85, "An excellent choice"],
  [70, "A good choice"],
  [50, "Only a fair choice"],
  [0, "A poor choice"],
];

function selectPhrase(scale: PhraseScale, value: number): string {
  const [, phrase] = scale.find(([minimum]) => value >= minimum) ?? scale[scale.length - 1];
  return phrase;
}

/** True when the forecast removes enough of the usable time to show at one decimal. */
export function hasCloudLoss({ clearHours, hoursInWindow }: TargetScore): boolean {
  return formatHours(clearHours) !== formatHours(hoursInWindow);
}

function isAlwaysBelowHorizon(dso: Dso, night: Night): boolean {
  const path = computeTargetPath(dso, night);
  return getPathAltitudeDeg(path, path.transitMs) < 0;
}

function formatAltitudeReading(
  { status, peakAltDeg, usablePeakAltDeg, transitMs }: TargetScore,
  startMs = -Infinity,
): string {
  const isPastPeak = transitMs < startMs;
  if (isPastPeak)
    return usablePeakAltDeg === null
      ? "Too low from now on"
      : `${formatDegrees(usablePeakAltDeg)} at best from now`;
  if (status === "belowHorizon") return "Stays behind your horizon";
  if (usablePeakAltDeg === null) return `In view only below ${MIN_USABLE_ALT_DEG}°`;
  const usableText = formatDegrees(usablePeakAltDeg);
  if (usableText !== formatDegrees(peakAltDeg)) return `Reaches ${usableText}; its peak is blocked`;
  return `Peaks at ${usableText}, ${selectPhrase(ALTITUDE_PHRASES, usablePeakAltDeg)}`;
}

function formatHoursReading(score: TargetScore): string {
  if (score.status !== "usable") return "No usable time";
  const usableText = formatHours(score.hoursInWindow);
  return hasCloudLoss(score)
    ? `${formatHours(score.clearHours)} clear, of ${usableText} usable`
    : `${usableText} usable in the dark`;
}

/** For such an object, a low `skyBright` factor means small, not hard to record. */
function isBrightUnderAnySky(dso: Dso): boolean {
  return getSurfaceBrightness(dso) <= BRIGHTEST_SURFACE_BRIGHTNESS;
}

function formatSeasonReading({ transitMs }: TargetScore, night: Night): string {
  const dayCount = Math.round((transitMs - night.solarMidnightMs) / TRANSIT_DRIFT_MS_PER_DAY);
  const bestMonth = formatMonth(addDays(night.date, dayCount));
  if (bestMonth === formatMonth(night.date)) return "Highest at midnight this month";
  return `Highest at midnight in ${bestMonth}`;
}

interface ReadingContext {
  dso: Dso;
  night: Night;
  bortle: number;
  /** Set when `score` covers only the window from this instant on. */
  startMs?: number;
  formatTime(timeMs: number): string;
}

/** Returns a one-line reading of each factor of `score`. */
export function formatFactorReadings(
  score: TargetScore,
  { dso, night, bortle, startMs, formatTime }: ReadingContext,
): Record<FactorName, string> {
  const { moonSep, moonIllum, skyBright } = score.factors;
  const moonText = `${formatPercent(night.moonIlluminatedFraction)} lit, ${formatMoonTimes(night, formatTime, startMs)}`;
  const contrastPhrases = isBrightUnderAnySky(dso)
    ? BRIGHT_OBJECT_CONTRAST_PHRASES
    : CONTRAST_PHRASES;
  return {
    alt: isAlwaysBelowHorizon(dso, night)
      ? "Never rises here"
      : formatAltitudeReading(score, startMs),
    windowHours: formatHoursReading(score),
    moonSep: `${formatDegrees(score.moonSeparationDeg)} away: ${selectPhrase(PENALTY_PHRASES, moonSep)}`,
    moonIllum: `${moonText}: ${selectPhrase(PENALTY_PHRASES, moonIllum)}`,
    skyBright: `${selectPhrase(contrastPhrases, skyBright)} under Bortle ${bortle}`,
    season: formatSeasonReading(score, night),
  };
}

/** Returns the factor that costs the most points, or `null` if none costs many. */
function findWeakestFactor(factors: ScoreFactors): FactorName | null {
  const getLoss = (name: FactorName): number => SCORE_WEIGHTS[name] * (1 - factors[name]);
  // The Moon is one drawback, although its cost is split over two factors.
  const moonName = getLoss("moonSep") > getLoss("moonIllum") ? "moonSep" : "moonIllum";
  const losses: { name: FactorName; loss: number }[] = [
    { name: moonName, loss: getLoss("moonSep") + getLoss("moonIllum") },
    ...(["alt", "windowHours", "skyBright", "season"] as const).map((name) => ({
      name,
      loss: getLoss(name),
    })),
  ];
  const [{ name, loss }] = losses.sort((a, b) => b.loss - a.loss);
  return loss >= MIN_NOTABLE_LOSS ? name : null;
}

/** Summarises `score` in one sentence that names its main drawback. */
export function formatScoreSummary(
  score: TargetScore,
  { dso, night, startMs }: Pick<ReadingContext, "dso" | "night" | "startMs">,
): string {
  if (isAlwaysBelowHorizon(dso, night)) return "It never rises at your site, in any season.";
  if (startMs !== undefined && score.status !== "usable")
    return "It has no usable time in what is left of tonight.";
  if (score.status === "belowHorizon")
    return "It does not clear your horizon while the sky is dark.";
  if (score.status === "tooLow")
    return `It is in view only below ${MIN_USABLE_ALT_DEG}°, too low for a sharp picture.`;
  if (score.clearHours === 0) return "Cloud or rain is forecast for all of its usable time.";

  const drawbacks: Record<FactorName, string> = {
    alt: "it does not climb very high",
    windowHours:
      score.clearHours < score.hoursInWindow / 2
        ? "cloud takes most of its time"
        : "its usable time is short",
    moonSep: "the Moon is close by",
    moonIllum: "moonlight brightens the sky",
    skyBright: isBrightUnderAnySky(dso) ? "it is small" : "it is faint for your sky",
    season: "it is highest well away from midnight",
  };
  const rating = selectPhrase(SCORE_PHRASES, score.score);
  const weakestName = findWeakestFactor(score.factors);
  if (!weakestName) return `${rating}: high up for hours.`;
  return `${rating}${score.score >= 70 ? ", though" : ", mainly because"} ${drawbacks[weakestName]}.`;
}
