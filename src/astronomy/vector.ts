import { DEGREES_PER_RADIAN } from "@/utils/math";

export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** A rotation matrix by rows: the x, y and z axes of the target frame in source coordinates. */
export type Rotation = readonly [Vector, Vector, Vector];

export function addVectors(a: Vector, b: Vector): Vector {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function subtractVectors(a: Vector, b: Vector): Vector {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function scaleVector({ x, y, z }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor, z: z * factor };
}

export function computeDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function computeCrossProduct(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function computeLength({ x, y, z }: Vector): number {
  return Math.sqrt(x * x + y * y + z * z);
}

/** Scales `vector`, which must not be zero, to length 1. */
export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / computeLength(vector));
}

/** Returns the angle, 0 to 180 degrees, between two vectors of any length. */
export function computeAngleDeg(a: Vector, b: Vector): number {
  const crossLength = computeLength(computeCrossProduct(a, b));
  return Math.atan2(crossLength, computeDotProduct(a, b)) * DEGREES_PER_RADIAN;
}

export function rotateVector(rotation: Rotation, vector: Vector): Vector {
  return {
    x: computeDotProduct(rotation[0], vector),
    y: computeDotProduct(rotation[1], vector),
    z: computeDotProduct(rotation[2], vector),
  };
}

export function invertRotation([xAxis, yAxis, zAxis]: Rotation): Rotation {
  return [
    { x: xAxis.x, y: yAxis.x, z: zAxis.x },
    { x: xAxis.y, y: yAxis.y, z: zAxis.y },
    { x: xAxis.z, y: yAxis.z, z: zAxis.z },
  ];
}

/** Returns the rotation that applies `first` and then `second`. */
export function combineRotations(first: Rotation, second: Rotation): Rotation {
  const inverse = invertRotation(first);
  return [
    rotateVector(inverse, second[0]),
    rotateVector(inverse, second[1]),
    rotateVector(inverse, second[2]),
  ];
}
