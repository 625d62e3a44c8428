import type { Night } from "@/astronomy/night";
import { computeTargetPath, getPathAltitudeDeg } from "@/astronomy/targetPath";
import type { EquatorialPosition } from "@/models/coordinates";
import { FLAT_HORIZON_ALTITUDES_DEG, type Site } from "@/models/site";
import { countDaysBetween } from "@/utils/civilDate";
import { groupByKey } from "@/utils/groupByKey";

import { createHorizon, MIN_USABLE_ALT_DEG } from "./horizon";
import { computeYearPlan, type YearPlanNight } from "./yearPlan";

/** A best month has at least this fraction of the top month's mean dark hours per night. */
const BEST_MONTH_FRACTION = 0.8;
/** A month between two best months needs only this, so that short solstice nights split no season. */
const ENCLOSED_MONTH_FRACTION = 0.7;
const NEXT_BEST_NIGHT_COUNT = 3;
/** One lunation, so that the search always contains a new Moon. */
const SEARCH_DAY_COUNT = 30;
const MIN_WORTHWHILE_HOURS = 1;

export interface HourTotals {
  usableHours: number;
  moonFreeHours: number;
  usableNightCount: number;
}

/** The nights of one calendar month. The first and last month of a plan can be partial. */
export interface MonthSummary extends HourTotals {
  startDate: string;
  nights: YearPlanNight[];
  /** The usable nights that have only nautical darkness. */
  nauticalNightCount: number;
  isBest: boolean;
}

/** Consecutive months of the year, each given by one of its dates. It can wrap past the plan's end. */
export interface MonthRange {
  firstMonthDate: string;
  lastMonthDate: string;
  monthCount: number;
}

export interface YearSummary extends HourTotals {
  nights: readonly YearPlanNight[];
  /** Twelve, or thirteen when the plan starts in the middle of a month. */
  months: MonthSummary[];
  /** Empty when no usable night has astronomical darkness. */
  bestMonthRanges: MonthRange[];
}

export interface BestNights {
  /** In date order. */
  nextNights: YearPlanNight[];
  yearBestNight: YearPlanNight;
}

export type UnusableCause =
  { kind: "latitude"; transitAltDeg: number } | { kind: "horizon" } | { kind: "daylight" };

export function isUsableNight(night: YearPlanNight): boolean {
  return night.usableHours > 0;
}

export function isUsableNauticalNight(night: YearPlanNight): boolean {
  return night.isNauticalOnly && isUsableNight(night);
}

function isUsableDarkNight(night: YearPlanNight): boolean {
  return !night.isNauticalOnly && isUsableNight(night);
}

/** Returns "10" for any date in October. */
function getMonthOfYear(date: string): string {
  return date.slice(5, 7);
}

function computeHourTotals(nights: readonly YearPlanNight[]): HourTotals {
  return {
    usableHours: nights.reduce((sum, night) => sum + night.usableHours, 0),
    moonFreeHours: nights.reduce((sum, night) => sum + night.moonFreeHours, 0),
    usableNightCount: nights.filter(isUsableNight).length,
  };
}

/**
 * The two parts of a split month count as one. The Moon is ignored: it is up for about half of
 * every month, and the rest of its effect depends only on where the month's limits cut its cycle.
 */
function findBestMonthsOfYear(nights: readonly YearPlanNight[]): Set<string> {
  const months = Array.from(
    groupByKey(nights, ({ date }) => getMonthOfYear(date)),
    ([monthOfYear, monthNights]) => ({
      monthOfYear,
      meanHours:
        computeHourTotals(monthNights.filter(isUsableDarkNight)).usableHours / monthNights.length,
    }),
  );
  const maxMeanHours = Math.max(...months.map(({ meanHours }) => meanHours));
  if (maxMeanHours === 0) return new Set();

  const getFraction = (index: number): number =>
    months[(index + months.length) % months.length].meanHours / maxMeanHours;
  const bestMonths = months.filter((_, index) => {
    const isEnclosed =
      Math.min(getFraction(index - 1), getFraction(index + 1)) >= BEST_MONTH_FRACTION;
    return getFraction(index) >= (isEnclosed ? ENCLOSED_MONTH_FRACTION : BEST_MONTH_FRACTION);
  });
  return new Set(bestMonths.map(({ monthOfYear }) => monthOfYear));
}

function findBestMonthRanges(months: readonly MonthSummary[]): MonthRange[] {
  const cycle = months.slice(0, 12);
  const runs: MonthSummary[][] = [];
  cycle.forEach((month, index) => {
    if (!month.isBest) return;
    if (index > 0 && cycle[index - 1].isBest) runs[runs.length - 1].push(month);
    else runs.push([month]);
  });
  // A season that is in progress when the plan starts begins again at the plan's end.
  if (runs.length > 1 && cycle[0].isBest && cycle[cycle.length - 1].isBest) {
    runs[0].unshift(...runs.splice(-1)[0]);
  }
  return runs.map((run) => ({
    firstMonthDate: run[0].startDate,
    lastMonthDate: run[run.length - 1].startDate,
    monthCount: run.length,
  }));
}

export function summarizeYear(nights: readonly YearPlanNight[]): YearSummary {
  const bestMonthsOfYear = findBestMonthsOfYear(nights);
  const nightsByMonth = groupByKey(nights, ({ date }) => date.slice(0, 7));
  const months = Array.from(nightsByMonth.values(), (monthNights) => ({
    ...computeHourTotals(monthNights),
    startDate: monthNights[0].date,
    nights: monthNights,
    nauticalNightCount: monthNights.filter(isUsableNauticalNight).length,
    isBest: bestMonthsOfYear.has(getMonthOfYear(monthNights[0].date)),
  }));
  return {
    ...computeHourTotals(nights),
    nights,
    months,
    bestMonthRanges: findBestMonthRanges(months),
  };
}

function sortByQuality(nights: readonly YearPlanNight[]): YearPlanNight[] {
  return [...nights].sort(
    (a, b) => b.moonFreeHours - a.moonFreeHours || b.usableHours - a.usableHours,
  );
}

/**
 * Finds the nights with the most Moon-free hours, in the whole plan and in the lunation that starts
 * with the first worthwhile night. Nautical-only nights count only when there are no others.
 * `nights` must contain a usable night.
 */
export function findBestNights(nights: readonly YearPlanNight[]): BestNights {
  const darkNights = nights.filter(isUsableDarkNight);
  const candidates = darkNights.length > 0 ? darkNights : nights.filter(isUsableNight);
  const [yearBestNight] = sortByQuality(candidates);
  const minHours = Math.min(MIN_WORTHWHILE_HOURS, yearBestNight.moonFreeHours / 2);
  const worthwhileNights = candidates.filter(({ moonFreeHours }) => moonFreeHours >= minHours);
  const lunationNights = worthwhileNights.filter(
    ({ date }) => countDaysBetween(worthwhileNights[0].date, date) < SEARCH_DAY_COUNT,
  );
  const topNights = sortByQuality(lunationNights).slice(0, NEXT_BEST_NIGHT_COUNT);
  return { nextNights: lunationNights.filter((night) => topNights.includes(night)), yearBestNight };
}

/** Explains why `target` has no usable time on any of `nights` above the site's own horizon. */
export function findUnusableCause(
  target: EquatorialPosition,
  nights: readonly Night[],
  site: Site,
): UnusableCause {
  const flatHorizon = createHorizon(site, FLAT_HORIZON_ALTITUDES_DEG);
  if (computeYearPlan(target, nights, flatHorizon).nights.some(isUsableNight)) {
    return { kind: "horizon" };
  }
  const path = computeTargetPath(target, nights[0]);
  const transitAltDeg = getPathAltitudeDeg(path, path.transitMs);
  return transitAltDeg < MIN_USABLE_ALT_DEG
    ? { kind: "latitude", transitAltDeg }
    : { kind: "daylight" };
}
