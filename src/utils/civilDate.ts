import { IANAZone } from "luxon";

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from "./time";

// A civil date is an ISO calendar date without a zone, such as "2027-01-09".

/** Zone lookups go through `Intl`, which is slow on Hermes. Keyed by zone and UTC day. */
const offsetMsAtDayStart = new Map<string, number>();

function lookUpOffsetMs(timeMs: number, tz: string): number {
  return IANAZone.create(tz).offset(timeMs) * MS_PER_MINUTE;
}

function getDayStartOffsetMs(dayIndex: number, tz: string): number {
  const key = `${tz} ${dayIndex}`;
  const offsetMs = offsetMsAtDayStart.get(key) ?? lookUpOffsetMs(dayIndex * MS_PER_DAY, tz);
  offsetMsAtDayStart.set(key, offsetMs);
  return offsetMs;
}

/** Returns the UTC offset of zone `tz` at `timeMs`, east positive. */
export function getZoneOffsetMs(timeMs: number, tz: string): number {
  const dayIndex = Math.floor(timeMs / MS_PER_DAY);
  const offsetMs = getDayStartOffsetMs(dayIndex, tz);
  const hasTransition = offsetMs !== getDayStartOffsetMs(dayIndex + 1, tz);
  return hasTransition ? lookUpOffsetMs(timeMs, tz) : offsetMs;
}

/** Returns a `Date` whose UTC fields are the wall clock of zone `tz` at `timeMs`. */
export function getWallClock(timeMs: number, tz: string): Date {
  return new Date(timeMs + getZoneOffsetMs(timeMs, tz));
}

/** Returns the civil date in zone `tz` at `timeMs`. */
export function getCivilDate(timeMs: number, tz: string): string {
  return getWallClock(timeMs, tz).toISOString().slice(0, 10);
}

/** Returns the instant at which the wall clock of zone `tz` shows `hour` on `date`. */
export function getCivilTimeMs(date: string, hour: number, tz: string): number {
  const wallClockMs = Date.parse(date) + hour * MS_PER_HOUR;
  const estimateMs = wallClockMs - getZoneOffsetMs(wallClockMs, tz);
  return wallClockMs - getZoneOffsetMs(estimateMs, tz);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the signed number of days from `startDate` to `endDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}
