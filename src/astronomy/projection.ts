import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from "@/utils/math";

import { rotateVector, type Rotation, type Vector } from "./vector";

// Screen positions are in points from the top-left corner, with y down.

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Viewport {
  width: number;
  height: number;
}

export interface ScreenRect extends ScreenPoint, Viewport {}

/**
 * A stereographic projection: a direction at angle θ from the view axis is drawn 2 tan(θ / 2) ×
 * `scale` from the centre. It is conformal, so shapes are true at every field of view.
 */
export interface Projection extends Viewport {
  /** The screen's right, up and forward axes in the projected frame. */
  orientation: Rotation;
  /** Points per radian at the centre. */
  scale: number;
}

/** `fovDeg` spans the shorter side of `viewport`. */
export function createProjection(
  orientation: Rotation,
  fovDeg: number,
  { width, height }: Viewport,
): Projection {
  const scale = Math.min(width, height) / (4 * Math.tan((fovDeg * RADIANS_PER_DEGREE) / 4));
  return { orientation, scale, width, height };
}

/** Returns the orientation towards a unit vector with the frame's z axis (zenith or north) up. */
export function createUprightOrientation(forward: Vector): Rotation {
  const longitudeRad = Math.atan2(forward.y, forward.x);
  const cosine = Math.cos(longitudeRad);
  const sine = Math.sin(longitudeRad);
  return [
    { x: sine, y: -cosine, z: 0 },
    { x: -forward.z * cosine, y: -forward.z * sine, z: Math.hypot(forward.x, forward.y) },
    forward,
  ];
}

// The next two functions run hundreds of times per frame, so their rotations are written out.

/** Projects a unit vector. The result is not finite for the direction opposite the view axis. */
export function projectDirection(projection: Projection, { x, y, z }: Vector): ScreenPoint {
  const right = projection.orientation[0];
  const up = projection.orientation[1];
  const forward = projection.orientation[2];
  const factor = (2 * projection.scale) / (1 + forward.x * x + forward.y * y + forward.z * z);
  return {
    x: projection.width / 2 + (right.x * x + right.y * y + right.z * z) * factor,
    y: projection.height / 2 - (up.x * x + up.y * y + up.z * z) * factor,
  };
}

export function unprojectPoint(projection: Projection, point: ScreenPoint): Vector {
  const right = projection.orientation[0];
  const up = projection.orientation[1];
  const forward = projection.orientation[2];
  const x = (point.x - projection.width / 2) / (2 * projection.scale);
  const y = (projection.height / 2 - point.y) / (2 * projection.scale);
  const factor = 2 / (1 + x * x + y * y);
  return {
    x: (right.x * x + up.x * y) * factor + forward.x * (factor - 1),
    y: (right.y * x + up.y * y) * factor + forward.y * (factor - 1),
    z: (right.z * x + up.z * y) * factor + forward.z * (factor - 1),
  };
}

/** Returns the image scale at `point`, which grows away from the centre. */
export function computePointsPerDegree(projection: Projection, point: ScreenPoint): number {
  const { width, height, scale } = projection;
  const tangent = Math.hypot(point.x - width / 2, point.y - height / 2) / (2 * scale);
  return scale * (1 + tangent * tangent) * RADIANS_PER_DEGREE;
}

/** Returns the angle from the view axis to a corner of the viewport. */
export function computeViewRadiusDeg({ width, height, scale }: Projection): number {
  return 2 * Math.atan(Math.hypot(width, height) / (4 * scale)) * DEGREES_PER_RADIAN;
}

/**
 * Returns the direction in which the great circle from `origin` to `target` leaves `origin` on
 * screen, anticlockwise from the right.
 */
export function computeScreenAngleRad(
  projection: Projection,
  origin: Vector,
  target: Vector,
): number {
  const start = rotateVector(projection.orientation, origin);
  const end = rotateVector(projection.orientation, target);
  // The derivative of xy / (1 + z) along the tangent end − (start · end) start.
  const radialTerm = (start.x * end.x + start.y * end.y) / (1 + start.z) + end.z;
  return Math.atan2(end.y - start.y * radialTerm, end.x - start.x * radialTerm);
}

export function computeScreenDistance(a: ScreenPoint, b: ScreenPoint): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function isInViewport(viewport: Viewport, { x, y }: ScreenPoint, margin = 0): boolean {
  return (
    x >= -margin && y >= -margin && x <= viewport.width + margin && y <= viewport.height + margin
  );
}
