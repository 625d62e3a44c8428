import { countDaysBetween, getCivilDate, getCivilTimeMs, getWallClock } from "@/utils/civilDate";
import { clamp } from "@/utils/math";
import { MS_PER_HOUR, MS_PER_MINUTE } from "@/utils/time";

export type TimeUnit = "minute" | "hour" | "day" | "year";

/** Where an instant lies on a slider of whole steps from 0 to `maximum`. */
export interface SliderPosition {
  value: number;
  maximum: number;
}

const FIRST_YEAR = 1900;
const LAST_YEAR = 2100;
const MINUTES_PER_DAY = 24 * 60;

function clampToSupportedYears(timeMs: number, tz: string): number {
  const minimumMs = getCivilTimeMs(`${FIRST_YEAR}-01-01`, 0, tz);
  const maximumMs = getCivilTimeMs(`${LAST_YEAR}-12-31`, 24, tz) - MS_PER_MINUTE;
  return clamp(timeMs, minimumMs, maximumMs);
}

/** Adds to the wall clock in zone `tz`, so a day later is at the same clock time. */
function addToWallClock(
  timeMs: number,
  unit: Exclude<TimeUnit, "hour">,
  count: number,
  tz: string,
): number {
  const wallClock = getWallClock(timeMs, tz);
  if (unit === "minute") wallClock.setUTCMinutes(wallClock.getUTCMinutes() + count);
  if (unit === "day") wallClock.setUTCDate(wallClock.getUTCDate() + count);
  if (unit === "year") wallClock.setUTCFullYear(wallClock.getUTCFullYear() + count);
  const hour = wallClock.getUTCHours() + wallClock.getUTCMinutes() / 60;
  return Math.round(getCivilTimeMs(wallClock.toISOString().slice(0, 10), hour, tz));
}

/** Moves `timeMs` by a signed number of units, within the years 1900 to 2100. */
export function stepTime(timeMs: number, unit: TimeUnit, count: number, tz: string): number {
  const steppedMs =
    unit === "minute" || unit === "hour"
      ? timeMs + count * (unit === "hour" ? MS_PER_HOUR : MS_PER_MINUTE)
      : addToWallClock(timeMs, unit, count, tz);
  return clampToSupportedYears(steppedMs, tz);
}

/** The slider spans the hour, the night from noon to noon, the year, or all supported years. */
export function getSliderPosition(timeMs: number, unit: TimeUnit, tz: string): SliderPosition {
  const wallClock = getWallClock(timeMs, tz);
  const year = wallClock.getUTCFullYear();
  const minute = wallClock.getUTCMinutes();
  switch (unit) {
    case "minute":
      return { value: minute, maximum: 59 };
    case "hour":
      return {
        value: ((wallClock.getUTCHours() + 12) % 24) * 60 + minute,
        maximum: MINUTES_PER_DAY - 1,
      };
    case "day":
      return {
        value: countDaysBetween(`${year}-01-01`, getCivilDate(timeMs, tz)),
        maximum: countDaysBetween(`${year}-01-01`, `${year}-12-31`),
      };
    case "year":
      return { value: year - FIRST_YEAR, maximum: LAST_YEAR - FIRST_YEAR };
  }
}

/** Returns the instant at slider position `value`, with the other fields of `timeMs` unchanged. */
export function scrubTime(timeMs: number, unit: TimeUnit, value: number, tz: string): number {
  const count = value - getSliderPosition(timeMs, unit, tz).value;
  if (unit !== "hour") return stepTime(timeMs, unit, count, tz);
  return clampToSupportedYears(addToWallClock(timeMs, "minute", count, tz), tz);
}
