import { clamp } from "./math";
import { MS_PER_HOUR } from "./time";

// Every list of intervals here is sorted by time and has no overlaps.

/** A half-open time range in epoch milliseconds. */
export interface Interval {
  startMs: number;
  endMs: number;
}

/** Returns the time that is in both lists. */
export function intersectIntervals(a: readonly Interval[], b: readonly Interval[]): Interval[] {
  const intersection: Interval[] = [];
  for (let indexA = 0; indexA < a.length; indexA++) {
    for (let indexB = 0; indexB < b.length; indexB++) {
      const startMs = Math.max(a[indexA].startMs, b[indexB].startMs);
      const endMs = Math.min(a[indexA].endMs, b[indexB].endMs);
      if (startMs < endMs) intersection.push({ startMs, endMs });
    }
  }
  return intersection;
}

/** Returns the time that is in `intervals` and not in `removed`. */
export function subtractIntervals(
  intervals: readonly Interval[],
  removed: readonly Interval[],
): Interval[] {
  const gapStartsMs = [-Infinity, ...removed.map(({ endMs }) => endMs)];
  const gaps = gapStartsMs.map((startMs, index) => ({
    startMs,
    endMs: removed[index]?.startMs ?? Infinity,
  }));
  return intersectIntervals(intervals, gaps);
}

/** Sorts `intervals`, which may be in any order, and joins those that touch or overlap. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { startMs, endMs } of [...intervals].sort((a, b) => a.startMs - b.startMs)) {
    const last = merged[merged.length - 1];
    if (last && startMs <= last.endMs) last.endMs = Math.max(last.endMs, endMs);
    else merged.push({ startMs, endMs });
  }
  return merged;
}

export function sumDurationHours(intervals: readonly Interval[]): number {
  let durationMs = 0;
  for (let index = 0; index < intervals.length; index++) {
    durationMs += intervals[index].endMs - intervals[index].startMs;
  }
  return durationMs / MS_PER_HOUR;
}

/** Returns the duration of `intersectIntervals(a, b)` without allocating the list. */
export function sumOverlapHours(a: readonly Interval[], b: readonly Interval[]): number {
  let durationMs = 0;
  for (let indexA = 0; indexA < a.length; indexA++) {
    const { startMs, endMs } = a[indexA];
    for (let indexB = 0; indexB < b.length; indexB++) {
      durationMs +=
        clamp(b[indexB].endMs, startMs, endMs) - clamp(b[indexB].startMs, startMs, endMs);
    }
  }
  return durationMs / MS_PER_HOUR;
}

/** Returns whether `timeMs` is within, or at either end of, one of `intervals`. */
export function touchesInstant(intervals: readonly Interval[], timeMs: number): boolean {
  for (let index = 0; index < intervals.length; index++) {
    if (timeMs <= intervals[index].endMs) return timeMs >= intervals[index].startMs;
  }
  return false;
}
