import { formatCount, formatDegrees, formatInteger } from "@/formats/quantities";
import { formatDateWithYear, formatHours, formatMonth } from "@/formats/time";
import { MIN_USABLE_ALT_DEG } from "@/planning/horizon";
import type { YearPlanNight } from "@/planning/yearPlan";
import {
  isUsableNight,
  type MonthRange,
  type MonthSummary,
  type UnusableCause,
} from "@/planning/yearSummary";

/** Formats a sum of hours: "1,304 h", or "2.5 h" where the fraction matters. */
export function formatTotalHours(hours: number): string {
  return hours > 0 && hours < 10 ? formatHours(hours) : `${formatInteger(hours)} h`;
}

/** Formats a civil date as "October 2027". */
export function formatMonthAndYear(date: string): string {
  return `${formatMonth(date)} ${date.slice(0, 4)}`;
}

function formatMonthRange({ firstMonthDate, lastMonthDate, monthCount }: MonthRange): string {
  if (monthCount === 12) return "All year";
  if (monthCount === 1) return formatMonth(firstMonthDate);
  return `${formatMonth(firstMonthDate)} to ${formatMonth(lastMonthDate)}`;
}

/** Formats as "September to November" or "May and July to August". */
export function formatBestMonths(ranges: readonly MonthRange[]): string {
  return ranges.map(formatMonthRange).join(" and ") || "None in full darkness";
}

/** Returns the spoken name of a calendar night. */
export function describeNight(night: YearPlanNight): string {
  const dateText = formatDateWithYear(night.date);
  if (!isUsableNight(night)) return `${dateText}: no usable time`;
  const hoursText = `${formatHours(night.usableHours)} usable, ${formatHours(night.moonFreeHours)} Moon-free`;
  return `${dateText}: ${hoursText}${night.isNauticalOnly ? ", twilight only" : ""}`;
}

/** Returns the spoken summary of a month. */
export function describeMonth(month: MonthSummary): string {
  const parts = [
    `${formatTotalHours(month.usableHours)} usable on ${formatCount(month.usableNightCount, "night")}`,
    `${formatTotalHours(month.moonFreeHours)} Moon-free`,
  ];
  if (month.nauticalNightCount > 0) {
    parts.push(`${formatCount(month.nauticalNightCount, "night")} twilight only`);
  }
  if (month.isBest) parts.push("a best month");
  return `${formatMonthAndYear(month.startDate)}: ${parts.join(", ")}`;
}

export function describeUnusableCause(
  cause: UnusableCause,
  siteName: string,
): { title: string; message: string } {
  switch (cause.kind) {
    case "horizon":
      return {
        title: "Hidden by your horizon",
        message: `It climbs high enough at ${siteName}, but stays behind your horizon on every dark night.`,
      };
    case "daylight":
      return {
        title: "Never up in the dark",
        message: `At ${siteName} it is above ${MIN_USABLE_ALT_DEG}° only while the sky is too light.`,
      };
    case "latitude":
      return cause.transitAltDeg < 0
        ? {
            title: "Never rises here",
            message: `It stays below the horizon at ${siteName} all year.`,
          }
        : {
            title: "Too low from here",
            message: `It reaches only ${formatDegrees(Math.floor(cause.transitAltDeg))} at ${siteName}. Imaging needs at least ${MIN_USABLE_ALT_DEG}°.`,
          };
  }
}
