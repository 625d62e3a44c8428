import { addVectors, computeCrossProduct, computeLength, scaleVector, type Vector } from "./vector";

/** A unit quaternion that represents a right-handed rotation. */
export interface Quaternion extends Vector {
  w: number;
}

/** `rotationVector` lies along the rotation axis, and its length is the angle in radians. */
export function convertRotationVectorToQuaternion(rotationVector: Vector): Quaternion {
  const angleRad = computeLength(rotationVector);
  const axisFactor = angleRad === 0 ? 0 : Math.sin(angleRad / 2) / angleRad;
  return { ...scaleVector(rotationVector, axisFactor), w: Math.cos(angleRad / 2) };
}

/** Returns the shorter of the two equivalent rotations: its length is at most π. */
export function convertQuaternionToRotationVector(quaternion: Quaternion): Vector {
  const sinHalfAngle = computeLength(quaternion);
  const angleRad = 2 * Math.atan(sinHalfAngle / quaternion.w);
  return scaleVector(quaternion, sinHalfAngle === 0 ? 0 : angleRad / sinHalfAngle);
}

/** Returns the rotation that applies `b` and then `a`. */
export function multiplyQuaternions(a: Quaternion, b: Quaternion): Quaternion {
  return {
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
    z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
  };
}

export function invertQuaternion({ x, y, z, w }: Quaternion): Quaternion {
  return { x: -x, y: -y, z: -z, w };
}

export function applyQuaternion(quaternion: Quaternion, vector: Vector): Vector {
  const doubledCross = scaleVector(computeCrossProduct(quaternion, vector), 2);
  return addVectors(
    addVectors(vector, scaleVector(doubledCross, quaternion.w)),
    computeCrossProduct(quaternion, doubledCross),
  );
}
