import type { ForecastHour } from "@/models/forecast";
import type { Interval } from "@/models/interval";
import { mergeIntervals } from "@/utils/intervals";
import { MS_PER_HOUR } from "@/utils/time";

/** An hour is clear when total cloud and rain chance are both below these limits. */
export const CLEAR_CLOUD_LIMIT_PCT = 30;
export const CLEAR_RAIN_LIMIT_PCT = 20;

export type ClearState = "clear" | "notClear" | "unknown";

/** One value at its limit makes an hour not clear, even when the other value is unknown. */
export function getClearState({ cloudTotal, precipProb }: ForecastHour): ClearState {
  if (cloudTotal !== null && cloudTotal >= CLEAR_CLOUD_LIMIT_PCT) return "notClear";
  if (precipProb !== null && precipProb >= CLEAR_RAIN_LIMIT_PCT) return "notClear";
  return cloudTotal === null || precipProb === null ? "unknown" : "clear";
}

/** Returns the time of the `hours` that are in `state`, sorted, with consecutive hours joined. */
export function findForecastIntervals(
  hours: readonly ForecastHour[],
  state: ClearState,
): Interval[] {
  const startsMs = hours
    .filter((hour) => getClearState(hour) === state)
    .map((hour) => Date.parse(hour.time));
  return mergeIntervals(startsMs.map((startMs) => ({ startMs, endMs: startMs + MS_PER_HOUR })));
}
