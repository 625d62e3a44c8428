import type { HorizontalPosition } from "@/models/coordinates";
import { HORIZON_POINT_COUNT, HORIZON_STEP_DEG } from "@/models/site";
import { interpolateLinear, normalizeDegrees, normalizeSignedDegrees } from "@/utils/math";

/** Below this altitude the phone has been lowered. */
const MIN_ALT_DEG = -15;
/** Above this altitude a tremor of the hand swings the azimuth through several directions. */
const MAX_ALT_DEG = 85;
/** A longer step between two samples is a gap in the sweep and is not interpolated. */
const MAX_STEP_DEG = 20;

/** A sweep of the crosshair along the skyline. */
export interface HorizonTrace {
  /** The altitude at each whole degree of azimuth; null where the crosshair has not been. */
  altitudesDeg: readonly (number | null)[];
  /** The latest recorded position, in whole degrees; null after an interruption. */
  position: HorizontalPosition | null;
}

/** The 36 profile values; null for a direction that the crosshair has not crossed. */
export type TracedProfile = readonly (number | null)[];

export const EMPTY_HORIZON_TRACE: HorizonTrace = {
  altitudesDeg: Array(360).fill(null),
  position: null,
};

/** Ends the current stroke, so that the next position is not joined to the previous one. */
export function interruptTrace(trace: HorizonTrace): HorizonTrace {
  return trace.position ? { ...trace, position: null } : trace;
}

/**
 * Records the path to `direction`. A later pass replaces an earlier one. Vertical movement only
 * raises an altitude, so lowering the phone erases nothing. Returns `trace` if nothing changed.
 */
export function extendTrace(trace: HorizonTrace, direction: HorizontalPosition): HorizonTrace {
  if (direction.altDeg < MIN_ALT_DEG || direction.altDeg > MAX_ALT_DEG)
    return interruptTrace(trace);

  const end = {
    azDeg: normalizeDegrees(Math.round(direction.azDeg)),
    altDeg: Math.max(0, Math.round(direction.altDeg)),
  };
  if (trace.position?.azDeg === end.azDeg && trace.position.altDeg >= end.altDeg) return trace;

  const altitudesDeg = [...trace.altitudesDeg];
  for (const { azDeg, altDeg } of listPathPositions(trace.position ?? end, end)) {
    altitudesDeg[azDeg] = altDeg;
  }
  return { altitudesDeg, position: end };
}

/** Lists one position per degree of azimuth after `start`, up to and including `end`. */
function listPathPositions(
  start: HorizontalPosition,
  end: HorizontalPosition,
): HorizontalPosition[] {
  const stepDeg = normalizeSignedDegrees(end.azDeg - start.azDeg);
  const positionCount = Math.abs(stepDeg);
  if (positionCount === 0 || positionCount > MAX_STEP_DEG) return [end];
  return Array.from({ length: positionCount }, (_, index) => ({
    azDeg: normalizeDegrees(start.azDeg + Math.sign(stepDeg) * (index + 1)),
    altDeg: Math.round(interpolateLinear(start.altDeg, end.altDeg, (index + 1) / positionCount)),
  }));
}

/** Each value is the highest altitude within half a step, so that a narrow tree is not lost. */
export function computeTracedProfile({ altitudesDeg }: HorizonTrace): TracedProfile {
  return Array.from({ length: HORIZON_POINT_COUNT }, (_, pointIndex) => {
    const centerAzDeg = pointIndex * HORIZON_STEP_DEG;
    if (altitudesDeg[centerAzDeg] === null) return null;

    let peakAltDeg = 0;
    for (let offsetDeg = -HORIZON_STEP_DEG / 2; offsetDeg <= HORIZON_STEP_DEG / 2; offsetDeg++) {
      peakAltDeg = Math.max(
        peakAltDeg,
        altitudesDeg[normalizeDegrees(centerAzDeg + offsetDeg)] ?? 0,
      );
    }
    return peakAltDeg;
  });
}
