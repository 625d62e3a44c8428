import { getWallClock, getZoneOffsetMs } from "@/utils/civilDate";
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from "@/utils/time";

import { formatCount } from "./quantities";

// The names are listed here because `Intl` is slow on Hermes and the interface is English only.
const WEEKDAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
];
const MONTH_NAMES = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
];

export interface ClockFormat {
  tz: string;
  is24HourClock: boolean;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

function formatTwelveHourTime(hour: number, minuteText: string): string {
  return `${hour % 12 || 12}${minuteText}${hour < 12 ? "am" : "pm"}`;
}

/** Formats `timeMs` to the nearest minute: "20:04" or "8:04pm". */
export function formatClockTime(timeMs: number, { tz, is24HourClock }: ClockFormat): string {
  const wallClock = getWallClock(Math.round(timeMs / MS_PER_MINUTE) * MS_PER_MINUTE, tz);
  const hour = wallClock.getUTCHours();
  const minuteText = `:${padTwoDigits(wallClock.getUTCMinutes())}`;
  return is24HourClock ? padTwoDigits(hour) + minuteText : formatTwelveHourTime(hour, minuteText);
}

/** Formats `timeMs` for an axis or a table row: "20:00", or "8pm" without the zero minutes. */
export function formatClockHour(timeMs: number, format: ClockFormat): string {
  const text = formatClockTime(timeMs, format);
  return format.is24HourClock ? text : text.replace(":00", "");
}

/** Returns the weekday of a civil date: "Thursday". */
export function formatFullWeekday(date: string): string {
  return WEEKDAY_NAMES[new Date(date).getUTCDay()];
}

/** Returns the abbreviated weekday of a civil date: "Thu". */
export function formatWeekday(date: string): string {
  return formatFullWeekday(date).slice(0, 3);
}

/** Returns the month of a civil date: "October". */
export function formatMonth(date: string): string {
  return MONTH_NAMES[new Date(date).getUTCMonth()];
}

/** Formats a civil date as "7 Oct". */
export function formatDayAndMonth(date: string): string {
  return `${new Date(date).getUTCDate()} ${formatMonth(date).slice(0, 3)}`;
}

/** Formats a civil date as "Thu 7 Oct". */
export function formatDate(date: string): string {
  return `${formatWeekday(date)} ${formatDayAndMonth(date)}`;
}

/** Formats a civil date as "Thu 7 Oct 2027". */
export function formatDateWithYear(date: string): string {
  return `${formatDate(date)} ${date.slice(0, 4)}`;
}

/** Formats a duration as "9.5 h", or as "3 min" where a positive one would round to "0.0 h". */
export function formatHours(hours: number): string {
  const minutes = Math.round(hours * 60);
  if (minutes > 0 && hours < 0.05) return `${minutes} min`;
  return `${hours.toFixed(1)} h`;
}

/** Formats the first figure of "7 of 9.5 h". Minutes keep their unit: "2 min". */
export function formatHoursWithoutUnit(hours: number): string {
  return formatHours(hours).replace(/(\.0)? h$/, "");
}

/** Formats hours that the user typed or scheduled, without rounding a quarter: "12 h", "4.25 h". */
export function formatExactHours(hours: number): string {
  return `${Number(hours.toFixed(2))} h`;
}

/** Formats an elapsed time as "just now", "12 min ago", "3 h ago" or "2 days ago". */
export function formatAge(ageMs: number): string {
  if (ageMs < MS_PER_MINUTE) return "just now";
  if (ageMs < MS_PER_HOUR) return `${Math.floor(ageMs / MS_PER_MINUTE)} min ago`;
  if (ageMs < MS_PER_DAY) return `${Math.floor(ageMs / MS_PER_HOUR)} h ago`;
  return `${formatCount(Math.floor(ageMs / MS_PER_DAY), "day")} ago`;
}

function formatUtcOffset(offsetMs: number): string {
  if (offsetMs === 0) return "UTC";
  const totalMinutes = Math.round(Math.abs(offsetMs) / MS_PER_MINUTE);
  const minuteText = totalMinutes % 60 ? `:${padTwoDigits(totalMinutes % 60)}` : "";
  return `UTC${offsetMs > 0 ? "+" : "−"}${Math.floor(totalMinutes / 60)}${minuteText}`;
}

/** Names zone `tz` with its offset at `timeMs`: "Sydney time (UTC+11)". */
export function formatTimeZone(tz: string, timeMs: number): string {
  const offsetText = formatUtcOffset(getZoneOffsetMs(timeMs, tz));
  // Zones at sea have no city, and the sign in "Etc/GMT+5" is the opposite of the offset's.
  if (!tz.includes("/") || tz.startsWith("Etc/")) return offsetText;
  const city = tz.slice(tz.lastIndexOf("/") + 1).replaceAll("_", " ");
  return `${city} time (${offsetText})`;
}
