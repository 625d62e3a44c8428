import type { Interval } from "@/models/interval";
import { interpolateLinear } from "@/utils/math";

const STEP_COUNT = 24;
/** Bisection stops at this bracket width; linear interpolation then gives well under a second. */
const MAX_BRACKET_MS = 30_000;

type AltitudeFunction = (timeMs: number) => number;

interface AltitudeSample {
  timeMs: number;
  altDeg: number;
}

/** An altitude function with samples between which it is monotonic. */
export interface AltitudeSeries {
  getAltitudeDeg: AltitudeFunction;
  samples: AltitudeSample[];
}

/**
 * Samples a range of about one day hourly and at each turning point, so that a body that only
 * just crosses a threshold between two hourly samples is still found.
 */
export function createAltitudeSeries(
  getAltitudeDeg: AltitudeFunction,
  { startMs, endMs }: Interval,
): AltitudeSeries {
  const createSample = (timeMs: number): AltitudeSample => ({
    timeMs,
    altDeg: getAltitudeDeg(timeMs),
  });
  const stepMs = (endMs - startMs) / STEP_COUNT;
  // One extra step at each end reveals turning points in the first and last hour.
  const grid = Array.from({ length: STEP_COUNT + 3 }, (_, index) =>
    createSample(Math.round(startMs + (index - 1) * stepMs)),
  );

  const samples = grid.slice(1, -1);
  for (let index = 1; index < grid.length - 1; index++) {
    const slopeBefore = grid[index].altDeg - grid[index - 1].altDeg;
    const slopeAfter = grid[index + 1].altDeg - grid[index].altDeg;
    if (slopeBefore > 0 === slopeAfter > 0) continue;
    const vertexMs = grid[index].timeMs + stepMs * (slopeBefore / (slopeBefore - slopeAfter) - 0.5);
    if (vertexMs > startMs && vertexMs < endMs) samples.push(createSample(vertexMs));
  }
  return { getAltitudeDeg, samples: samples.sort((a, b) => a.timeMs - b.timeMs) };
}

function findCrossingMs(
  getAltitudeDeg: AltitudeFunction,
  thresholdDeg: number,
  before: AltitudeSample,
  after: AltitudeSample,
): number {
  if (after.timeMs - before.timeMs <= MAX_BRACKET_MS) {
    const fraction = (thresholdDeg - before.altDeg) / (after.altDeg - before.altDeg);
    return Math.round(interpolateLinear(before.timeMs, after.timeMs, fraction));
  }
  const timeMs = (before.timeMs + after.timeMs) / 2;
  const middle = { timeMs, altDeg: getAltitudeDeg(timeMs) };
  const isInFirstHalf = middle.altDeg > thresholdDeg !== before.altDeg > thresholdDeg;
  return isInFirstHalf
    ? findCrossingMs(getAltitudeDeg, thresholdDeg, before, middle)
    : findCrossingMs(getAltitudeDeg, thresholdDeg, middle, after);
}

/** Returns the parts of the sampled range in which the altitude exceeds `thresholdDeg`. */
export function findIntervalsAbove(
  { getAltitudeDeg, samples }: AltitudeSeries,
  thresholdDeg: number,
): Interval[] {
  const intervals: Interval[] = [];
  let startMs = samples[0].timeMs;
  let wasAbove = samples[0].altDeg > thresholdDeg;
  for (let index = 1; index < samples.length; index++) {
    const isAbove = samples[index].altDeg > thresholdDeg;
    if (isAbove === wasAbove) continue;
    const timeMs = findCrossingMs(getAltitudeDeg, thresholdDeg, samples[index - 1], samples[index]);
    if (isAbove) startMs = timeMs;
    else intervals.push({ startMs, endMs: timeMs });
    wasAbove = isAbove;
  }
  if (wasAbove) intervals.push({ startMs, endMs: samples[samples.length - 1].timeMs });
  return intervals;
}
