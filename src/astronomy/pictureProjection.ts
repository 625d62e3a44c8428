import type { PictureCorners } from "@/models/picture";

import { convertEquatorialToVector } from "./frames";
import {
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  scaleVector,
  subtractVectors,
  type Vector,
} from "./vector";

/** Fractions of a picture's side from its top-left corner. */
interface PicturePoint {
  x: number;
  y: number;
}

/** Maps a J2000 direction within 90 degrees of a picture to the picture's plane. */
export type PictureProjection = (direction: Vector) => PicturePoint;

function computeMidpoint(first: Vector, second: Vector): Vector {
  return scaleVector(addVectors(first, second), 0.5);
}

/** Returns the gnomonic projection of a picture at any rotation, mirrored or not. */
export function createPictureProjection(corners: PictureCorners): PictureProjection {
  const [bottomLeft, bottomRight, topRight, topLeft] = corners.map(convertEquatorialToVector);
  const left = computeMidpoint(bottomLeft, topLeft);
  const right = computeMidpoint(bottomRight, topRight);
  const top = computeMidpoint(topLeft, topRight);
  const bottom = computeMidpoint(bottomLeft, bottomRight);
  const center = computeMidpoint(left, right);
  const xAxis = subtractVectors(right, left);
  const yAxis = subtractVectors(bottom, top);

  // Cramer's rule for direction = depth * (center + x * xAxis + y * yAxis).
  const depthCofactor = computeCrossProduct(xAxis, yAxis);
  const xCofactor = computeCrossProduct(yAxis, center);
  const yCofactor = computeCrossProduct(center, xAxis);
  return (direction) => {
    const depth = computeDotProduct(direction, depthCofactor);
    return {
      x: 0.5 + computeDotProduct(direction, xCofactor) / depth,
      y: 0.5 + computeDotProduct(direction, yCofactor) / depth,
    };
  };
}
