import type { Night } from "@/astronomy/night";
import type { Interval } from "@/models/interval";
import { intersectIntervals } from "@/utils/intervals";

/** Returns the time that Moon figures describe: sunset to sunrise, or the window in a polar night. */
export function getMoonReportRange(night: Night): Interval {
  const { startMs, endMs } = night.window ?? night;
  return { startMs: night.sunsetMs ?? startMs, endMs: night.sunriseMs ?? endMs };
}

/**
 * Describes the Moon as "sets 00:11", "rises 02:40", both, "up all night" or "down all night".
 * An event before `nowMs` is in the past tense.
 */
export function formatMoonTimes(
  night: Night,
  formatTime: (timeMs: number) => string,
  nowMs: number = -Infinity,
): string {
  const range = getMoonReportRange(night);
  const upIntervals = intersectIntervals([range], night.moonUpIntervals);
  if (upIntervals.length === 0) return "down all night";

  const events: string[] = [];
  for (const { startMs, endMs } of upIntervals) {
    if (startMs > range.startMs)
      events.push(`${startMs < nowMs ? "rose at" : "rises"} ${formatTime(startMs)}`);
    if (endMs < range.endMs)
      events.push(`${endMs < nowMs ? "set at" : "sets"} ${formatTime(endMs)}`);
  }
  return events.join(", ") || "up all night";
}
