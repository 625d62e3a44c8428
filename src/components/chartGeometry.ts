import type { Night } from "@/astronomy/night";
import type { Interval } from "@/models/interval";
import { MS_PER_MINUTE } from "@/utils/time";

const DAYLIGHT_MARGIN_MS = 40 * MS_PER_MINUTE;

export type ChartPoint = readonly [x: number, y: number];

/** Returns sunset to sunrise with a margin of daylight, or the whole night without either. */
export function getChartRange(night: Night): Interval {
  return {
    startMs: Math.max(night.startMs, (night.sunsetMs ?? night.startMs) - DAYLIGHT_MARGIN_MS),
    endMs: Math.min(night.endMs, (night.sunriseMs ?? night.endMs) + DAYLIGHT_MARGIN_MS),
  };
}

/** Returns the x position of `timeMs` on a chart that spreads `range` over `width`. */
export function getTimeX(timeMs: number, range: Interval, width: number): number {
  return ((timeMs - range.startMs) / (range.endMs - range.startMs)) * width;
}

/** Returns SVG path data for a line through `points`. */
export function createLinePath(points: readonly ChartPoint[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
}

/** Returns SVG path data for the area between a line through `points` and `baselineY`. */
export function createAreaPath(points: readonly ChartPoint[], baselineY: number): string {
  return `${createLinePath(points)}V${baselineY}H${points[0][0].toFixed(1)}Z`;
}
