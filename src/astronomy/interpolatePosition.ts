import type { EquatorialPosition } from "@/models/coordinates";
import { interpolateLinear, normalizeDegrees, normalizeSignedDegrees } from "@/utils/math";

/** Interpolates each coordinate linearly, taking the shorter way round in right ascension. */
export function interpolatePosition(
  start: EquatorialPosition,
  end: EquatorialPosition,
  fraction: number,
): EquatorialPosition {
  const raOffsetDeg = normalizeSignedDegrees(end.raDeg - start.raDeg) * fraction;
  return {
    raDeg: normalizeDegrees(start.raDeg + raOffsetDeg),
    decDeg: interpolateLinear(start.decDeg, end.decDeg, fraction),
  };
}
