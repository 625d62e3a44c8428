import type { Night } from "@/astronomy/night";
import { intersectIntervals } from "@/utils/intervals";

/**
 * Describes the Moon between sunset and sunrise: "sets 00:11", "rises 02:40", both, "up all night"
 * or "down all night".
 */
export function formatMoonTimes(night: Night, formatTime: (timeMs: number) => string): string {
  const range = { startMs: night.sunsetMs ?? night.startMs, endMs: night.sunriseMs ?? night.endMs };
  const upIntervals = intersectIntervals([range], night.moonUpIntervals);
  if (upIntervals.length === 0) return "down all night";

  const events: string[] = [];
  for (const { startMs, endMs } of upIntervals) {
    if (startMs > range.startMs) events.push(`rises ${formatTime(startMs)}`);
    if (endMs < range.endMs) events.push(`sets ${formatTime(endMs)}`);
  }
  return events.join(", ") || "up all night";
}
