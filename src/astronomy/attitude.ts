import type { HorizontalPosition } from "@/models/coordinates";
import { DEGREES_PER_RADIAN, normalizeSignedDegrees, RADIANS_PER_DEGREE } from "@/utils/math";

import { convertVectorToHorizontal } from "./frames";
import {
  applyQuaternion,
  convertQuaternionToRotationVector,
  convertRotationVectorToQuaternion,
  invertQuaternion,
  multiplyQuaternions,
  type Quaternion,
} from "./quaternion";
import type { Vector } from "./vector";

// An attitude is the rotation from the device frame to the horizontal frame.
//   Device:     x right, y to the top edge, z out of the screen.
//   Horizontal: x east, y north, z up.

const REAR_CAMERA_AXIS: Vector = { x: 0, y: 0, z: -1 };

/** One reading of the motion sensors, in the same conventions on every platform. */
export interface MotionSample {
  /** Monotonic, from an arbitrary origin. */
  timestampMs: number;
  /** The operating system's attitude estimate, referenced to magnetic north. */
  compassAttitude: Quaternion;
  /** In the device frame. */
  angularVelocityRadPerSecond: Vector;
  /** Null until the magnetometer has reported a calibrated field. */
  fieldStrengthMicrotesla: number | null;
}

/** Composes rotations about the body's own axes, in the order given. */
export function composeAxisRotations(
  ...rotations: [axis: keyof Vector, angleRad: number][]
): Quaternion {
  return rotations
    .map(([axis, angleRad]) =>
      convertRotationVectorToQuaternion({ x: 0, y: 0, z: 0, [axis]: angleRad }),
    )
    .reduce(multiplyQuaternions);
}

/** Returns the attitude of a portrait device without roll whose rear camera faces a direction. */
export function createAttitude({ azDeg, altDeg }: HorizontalPosition): Quaternion {
  return composeAxisRotations(
    ["z", -azDeg * RADIANS_PER_DEGREE],
    ["x", (90 + altDeg) * RADIANS_PER_DEGREE],
  );
}

export function computeCameraDirection(attitude: Quaternion): HorizontalPosition {
  return convertVectorToHorizontal(applyQuaternion(attitude, REAR_CAMERA_AXIS));
}

/** Rotates `attitude` about the vertical, adding `angleDeg` to every azimuth. */
export function rotateHeading(attitude: Quaternion, angleDeg: number): Quaternion {
  const rotationVector = { x: 0, y: 0, z: -angleDeg * RADIANS_PER_DEGREE };
  return multiplyQuaternions(convertRotationVectorToQuaternion(rotationVector), attitude);
}

/**
 * Returns the rotation about the vertical from `start` to `end`, positive with increasing azimuth.
 * Unlike a difference of azimuths, it is defined at the zenith.
 */
export function computeHeadingDifferenceDeg(start: Quaternion, end: Quaternion): number {
  const { z, w } = multiplyQuaternions(end, invertQuaternion(start));
  return normalizeSignedDegrees(-2 * Math.atan2(z, w) * DEGREES_PER_RADIAN);
}

/** Returns the rotation vector, in radians in the device frame, that turns `start` into `end`. */
export function computeDeviceRotation(start: Quaternion, end: Quaternion): Vector {
  return convertQuaternionToRotationVector(multiplyQuaternions(invertQuaternion(start), end));
}
