import type { YearPlanNight } from "@/planning/yearPlan";
import type { MonthSummary } from "@/planning/yearSummary";

export const DAYS_PER_WEEK = 7;

export interface CalendarDay {
  dayOfMonth: number;
  /** `undefined` for a day before or after the plan. */
  night: YearPlanNight | undefined;
}

/**
 * Lays a month out in weeks from Monday, with `null` for the days of other months. A week without
 * a night of the plan is omitted.
 */
export function listCalendarWeeks({
  startDate,
  nights,
}: Pick<MonthSummary, "startDate" | "nights">): (CalendarDay | null)[][] {
  const start = new Date(startDate);
  const leadingDayCount = (start.getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  // Day 0 of the next month is the last day of this one.
  const lastDay = new Date(Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + 1, 0));
  const weekCount = Math.ceil((leadingDayCount + nights.length) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, weekdayIndex) => {
      const nightIndex = weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingDayCount;
      const dayOfMonth = start.getUTCDate() + nightIndex;
      const isInMonth = dayOfMonth >= 1 && dayOfMonth <= lastDay.getUTCDate();
      return isInMonth ? { dayOfMonth, night: nights[nightIndex] } : null;
    }),
  );
}
