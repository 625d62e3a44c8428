import type { Site } from "@/models/site";

import { createSite } from "./sites";

/** Tolerances against the Skyfield values in test/fixtures. */
export const EVENT_TOLERANCE_MS = 30_000;
export const USABLE_TOLERANCE_MS = 60_000;
export const GRAZING_TOLERANCE_MS = 300_000;
export const ANGLE_TOLERANCE_DEG = 0.05;

interface ReferenceSite {
  name: string;
  latDeg: number;
  lonDeg: number;
  timeZone: string;
}

export function createReferenceSite({ name, latDeg, lonDeg, timeZone }: ReferenceSite): Site {
  return createSite({ name, lat: latDeg, lon: lonDeg, tz: timeZone, elevationM: 0 });
}

export function parseInstant(instant: string | null): number | null {
  return instant === null ? null : Date.parse(instant);
}

/** Asserts that `actual` is within `tolerance` of `expected`, or that both are `null`. */
export function expectWithin(actual: number | null, expected: number | null, tolerance: number) {
  if (actual === null || expected === null) expect(actual).toBe(expected);
  else expect(Math.abs(actual - expected)).toBeLessThanOrEqual(tolerance);
}
