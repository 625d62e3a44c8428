import { getTopocentricVector, type EphemerisBody } from "@/astronomy/ephemeris";
import { computeElevationDeg } from "@/astronomy/frames";
import type { Night } from "@/astronomy/night";
import { getChartRange } from "@/components/chartGeometry";
import type { Interval } from "@/models/interval";
import { interpolateLinear } from "@/utils/math";

const SAMPLE_COUNT = 65;

export function getBodyAltitudeDeg(night: Night, body: EphemerisBody, timeMs: number): number {
  return computeElevationDeg(getTopocentricVector(night.ephemeris, body, timeMs));
}

/** Samples the altitude of `body` at equal steps, by default across the chart range of `night`. */
export function sampleBodyAltitudes(
  night: Night,
  body: EphemerisBody,
  { startMs, endMs }: Interval = getChartRange(night),
): { timeMs: number; altDeg: number }[] {
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const timeMs = interpolateLinear(startMs, endMs, index / (SAMPLE_COUNT - 1));
    return { timeMs, altDeg: getBodyAltitudeDeg(night, body, timeMs) };
  });
}
