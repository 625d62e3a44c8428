import type { HorizontalPosition } from "@/models/coordinates";
import { HORIZON_POINT_COUNT, HORIZON_STEP_DEG } from "@/models/site";
import { clamp, interpolateLinear, normalizeDegrees, normalizeSignedDegrees } from "@/utils/math";

/** Sorts by azimuth in [0, 360) and keeps the highest altitude of each repeated azimuth. */
function sortAndMergePoints(points: readonly HorizontalPosition[]): HorizontalPosition[] {
  return points
    .map(({ azDeg, altDeg }) => ({ azDeg: normalizeDegrees(azDeg), altDeg }))
    .sort((first, second) => first.azDeg - second.azDeg || second.altDeg - first.altDeg)
    .filter((point, index, sorted) => index === 0 || point.azDeg !== sorted[index - 1].azDeg);
}

function interpolateAltitude(sortedPoints: readonly HorizontalPosition[], azDeg: number): number {
  const nextIndex = Math.max(
    0,
    sortedPoints.findIndex((point) => point.azDeg > azDeg),
  );
  const next = sortedPoints[nextIndex];
  const previous = sortedPoints[(nextIndex + sortedPoints.length - 1) % sortedPoints.length];
  const spanDeg = normalizeDegrees(next.azDeg - previous.azDeg) || 360;
  const fraction = normalizeDegrees(azDeg - previous.azDeg) / spanDeg;
  return interpolateLinear(previous.altDeg, next.altDeg, fraction);
}

/**
 * Converts skyline points, in any order, to the 36 altitudes of a horizon profile. Each altitude
 * is the greater of the interpolated skyline and every point within half a step, so that a narrow
 * obstruction is kept. Interpolation wraps at north, and results are clamped to 0–90°.
 */
export function resampleHorizonPoints(points: readonly HorizontalPosition[]): number[] {
  if (points.length === 0) throw new RangeError("points must have at least 1 value, received 0");

  const sortedPoints = sortAndMergePoints(points);
  return Array.from({ length: HORIZON_POINT_COUNT }, (_, index) => {
    const azDeg = index * HORIZON_STEP_DEG;
    const altDeg = sortedPoints
      .filter(
        (point) => Math.abs(normalizeSignedDegrees(point.azDeg - azDeg)) <= HORIZON_STEP_DEG / 2,
      )
      .reduce(
        (maximum, point) => Math.max(maximum, point.altDeg),
        interpolateAltitude(sortedPoints, azDeg),
      );
    return clamp(altDeg, 0, 90);
  });
}
