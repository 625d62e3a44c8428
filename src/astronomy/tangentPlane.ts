import type { EquatorialPosition } from "@/models/coordinates";
import { DEGREES_PER_RADIAN } from "@/utils/math";

import {
  computeDateToHorizontalRotation,
  convertEquatorialToVector,
  convertVectorToEquatorial,
} from "./frames";
import { invertRotation, rotateVector, type Rotation } from "./vector";

/**
 * Gnomonic (standard) coordinates on the plane that touches the sky at a centre, as a camera
 * sensor does. They are scaled so that small offsets equal degrees on the sky.
 */
export interface TangentOffset {
  eastDeg: number;
  northDeg: number;
}

/** Rotates J2000 into the frame with x east, y north and z towards `center`. */
export function computeJ2000ToTangentRotation(center: EquatorialPosition): Rotation {
  // These are the horizontal axes of an observer who has `center` at the zenith.
  return computeDateToHorizontalRotation(center.decDeg, center.raDeg);
}

/** Returns `null` when `position` is 90 degrees or more from `center`. */
export function projectToTangentPlane(
  center: EquatorialPosition,
  position: EquatorialPosition,
): TangentOffset | null {
  const rotation = computeJ2000ToTangentRotation(center);
  const { x, y, z } = rotateVector(rotation, convertEquatorialToVector(position));
  if (z <= 0) return null;
  return { eastDeg: (x / z) * DEGREES_PER_RADIAN, northDeg: (y / z) * DEGREES_PER_RADIAN };
}

export function unprojectFromTangentPlane(
  center: EquatorialPosition,
  { eastDeg, northDeg }: TangentOffset,
): EquatorialPosition {
  const rotation = invertRotation(computeJ2000ToTangentRotation(center));
  const vector = { x: eastDeg, y: northDeg, z: DEGREES_PER_RADIAN };
  return convertVectorToEquatorial(rotateVector(rotation, vector));
}
