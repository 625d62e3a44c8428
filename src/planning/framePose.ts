import { computeJ2000ToTangentRotation } from "@/astronomy/tangentPlane";
import { combineRotations, rotateVector, type Rotation, type Vector } from "@/astronomy/vector";
import type { EquatorialPosition } from "@/models/coordinates";
import type { Frame } from "@/models/frame";
import type { FieldOfView } from "@/models/rig";
import { RADIANS_PER_ARCMIN, RADIANS_PER_DEGREE } from "@/utils/math";

/** The position and angle of a frame. A change of pose rotates all its panels as one rigid shape. */
export type FramePose = Pick<Frame, "centerRa" | "centerDec" | "paDeg">;

/** The pose at which a frame's own axes equal the J2000 axes. */
export const IDENTITY_POSE: FramePose = { centerRa: 0, centerDec: 0, paDeg: 0 };

export function getFrameCenter({ centerRa, centerDec }: FramePose): EquatorialPosition {
  return { raDeg: centerRa, decDeg: centerDec };
}

/** Rotates J2000 into the frame's own axes: x towards its centre, y its left and z its top. */
export function computeJ2000ToFrameRotation(pose: FramePose): Rotation {
  const sinPa = Math.sin(pose.paDeg * RADIANS_PER_DEGREE);
  const cosPa = Math.cos(pose.paDeg * RADIANS_PER_DEGREE);
  return combineRotations(computeJ2000ToTangentRotation(getFrameCenter(pose)), [
    { x: 0, y: 0, z: 1 },
    { x: cosPa, y: -sinPa, z: 0 },
    { x: sinPa, y: cosPa, z: 0 },
  ]);
}

/** Tests a J2000 unit vector against a sensor with the nominal field `fieldOfView` at `pose`. */
export function isInsideField(
  direction: Vector,
  pose: FramePose,
  fieldOfView: FieldOfView,
): boolean {
  const { x, y, z } = rotateVector(computeJ2000ToFrameRotation(pose), direction);
  const limitPerArcmin = (x * RADIANS_PER_ARCMIN) / 2;
  return (
    Math.abs(y) <= fieldOfView.widthArcmin * limitPerArcmin &&
    Math.abs(z) <= fieldOfView.heightArcmin * limitPerArcmin
  );
}
