import type { ForecastHour } from "@/models/forecast";
import type { Interval } from "@/models/interval";
import { countDaysBetween, getCivilDate, getZoneOffsetMs } from "@/utils/civilDate";
import { sumDurationHours } from "@/utils/intervals";
import { MS_PER_DAY, MS_PER_HOUR } from "@/utils/time";

const MIN_FORECAST_DAY_COUNT = 2;
export const FORECAST_NIGHT_COUNT = 7;
export const MAX_FORECAST_DAY_COUNT = FORECAST_NIGHT_COUNT + 1;

const REFRESH_AGE_MS = MS_PER_HOUR;
const EXPIRY_AGE_MS = MS_PER_DAY;

/** True if the night of `date` ends after the longest request made on `todayDate`. */
export function isBeyondForecast(todayDate: string, date: string): boolean {
  return countDaysBetween(todayDate, date) >= FORECAST_NIGHT_COUNT;
}

/**
 * Returns the days to request for the night of `date`. A later night in reach takes the whole week,
 * so that stepping through the nights costs one request.
 */
export function getForecastDayCount(todayDate: string, date: string): number {
  const isLaterNightInReach = date > todayDate && !isBeyondForecast(todayDate, date);
  return isLaterNightInReach ? MAX_FORECAST_DAY_COUNT : MIN_FORECAST_DAY_COUNT;
}

/**
 * Returns the whole UTC hours that a request made at `nowMs` describes completely. The response's
 * final hour is excluded, because its rain chance and gusts belong to the label after it.
 */
export function getRequestRange(tz: string, dayCount: number, nowMs: number): Interval {
  const offsetMs = Math.trunc(getZoneOffsetMs(nowMs, tz) / MS_PER_HOUR) * MS_PER_HOUR;
  const todayStartMs = Date.parse(getCivilDate(nowMs, tz)) - offsetMs;
  return {
    startMs: todayStartMs - MS_PER_DAY,
    endMs: todayStartMs + dayCount * MS_PER_DAY - MS_PER_HOUR,
  };
}

/** Returns the `hours` that overlap `range`. */
export function filterHoursInRange<Hour extends Pick<ForecastHour, "time">>(
  hours: readonly Hour[],
  range: Interval,
): Hour[] {
  return hours.filter(({ time }) => {
    const startMs = Date.parse(time);
    return startMs < range.endMs && startMs + MS_PER_HOUR > range.startMs;
  });
}

/** True if `hours` has every hour of `requestRange`, each fetched under an hour before `nowMs`. */
export function isCacheFresh(
  hours: readonly ForecastHour[],
  requestRange: Interval,
  nowMs: number,
): boolean {
  const freshHours = filterHoursInRange(hours, requestRange).filter(({ fetchedAt }) => {
    const ageMs = nowMs - Date.parse(fetchedAt);
    return ageMs >= 0 && ageMs < REFRESH_AGE_MS;
  });
  return freshHours.length === sumDurationHours([requestRange]);
}

/** An expired forecast is still shown, with its age, but does not enter the score. */
export function isForecastExpired(fetchedAtMs: number, nowMs: number): boolean {
  return nowMs - fetchedAtMs >= EXPIRY_AGE_MS;
}

/** Returns the distinct instants at which `hours` were fetched, oldest first. */
export function listFetchTimesMs(hours: readonly ForecastHour[]): number[] {
  const instants = new Set(hours.map(({ fetchedAt }) => fetchedAt));
  return [...instants].map((instant) => Date.parse(instant)).sort((a, b) => a - b);
}
