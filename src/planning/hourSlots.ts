import type { Night } from "@/astronomy/night";
import type { ForecastHour } from "@/models/forecast";
import type { Interval } from "@/models/interval";
import { addDays, getCivilTimeMs } from "@/utils/civilDate";
import { sumDurationHours } from "@/utils/intervals";
import { MS_PER_HOUR } from "@/utils/time";

const EVENING_START_HOUR = 18;
const MORNING_END_HOUR = 8;

/** One hour of a night. `hour` is `undefined` where the cache has none. */
export interface HourSlot extends Interval {
  hour: ForecastHour | undefined;
}

/**
 * Returns 18:00 to 08:00 in zone `tz`, extended to contain the imaging window and then to whole UTC
 * hours, which is where forecast hours start.
 */
export function getConditionsRange({ date, window }: Night, tz: string): Interval {
  const eveningMs = getCivilTimeMs(date, EVENING_START_HOUR, tz);
  const morningMs = getCivilTimeMs(addDays(date, 1), MORNING_END_HOUR, tz);
  const startMs = Math.min(eveningMs, window?.startMs ?? eveningMs);
  const endMs = Math.max(morningMs, window?.endMs ?? morningMs);
  return {
    startMs: Math.floor(startMs / MS_PER_HOUR) * MS_PER_HOUR,
    endMs: Math.ceil(endMs / MS_PER_HOUR) * MS_PER_HOUR,
  };
}

/** Returns one slot for each hour of `range`, which starts and ends on whole UTC hours. */
export function createHourSlots(range: Interval, hours: readonly ForecastHour[]): HourSlot[] {
  const hoursByStartMs = new Map(hours.map((hour) => [Date.parse(hour.time), hour]));
  return Array.from({ length: sumDurationHours([range]) }, (_, index) => {
    const startMs = range.startMs + index * MS_PER_HOUR;
    return { startMs, endMs: startMs + MS_PER_HOUR, hour: hoursByStartMs.get(startMs) };
  });
}
