import { convertEquatorialToVector, convertVectorToEquatorial } from "@/astronomy/frames";
import {
  computeScreenAngleRad,
  computeScreenDistance,
  projectDirection,
  unprojectPoint,
  type Projection,
  type ScreenPoint,
  type Viewport,
} from "@/astronomy/projection";
import { addVectors, scaleVector } from "@/astronomy/vector";
import type { FieldOfView } from "@/models/rig";
import {
  computeJ2000ToFrameRotation,
  getFrameCenter,
  isInsideField,
  type FramePose,
} from "@/planning/framePose";
import { computeMosaicFieldOfView, computePositionAngleDeg } from "@/planning/mosaic";
import { SPACING } from "@/theme/metrics";
import { clamp, DEGREES_PER_RADIAN, RADIANS_PER_ARCMIN } from "@/utils/math";

import type { FrameDraft } from "./frameDraft";

/** What a one-finger drag moves. */
export type DragTarget = "handle" | "frame" | "view";

/** The mark on the frame's top edge. Dragging its knob rotates the frame. */
export interface Handle {
  knob: ScreenPoint;
  /** The direction from the edge to the knob, anticlockwise from the right. */
  angleRad: number;
}

// Lengths on screen are in points.
export const HANDLE_LENGTH = 26;
const GRAB_RADIUS = 28;

/** A target larger than the frame widens the view by at most this factor. */
const MAX_CONTEXT_FACTOR = 1.8;

export function projectFrameCenter(projection: Projection, pose: FramePose): ScreenPoint {
  return projectDirection(projection, convertEquatorialToVector(getFrameCenter(pose)));
}

export function computeHandle(projection: Projection, draft: FrameDraft): Handle {
  const [center, , top] = computeJ2000ToFrameRotation(draft);
  // The top row's centre is a stereographic offset, and its edge a gnomonic offset from there.
  const totalHeightArcmin = computeMosaicFieldOfView(draft, draft).heightArcmin;
  const edgeAngleRad =
    2 * Math.atan(((totalHeightArcmin - draft.heightArcmin) * RADIANS_PER_ARCMIN) / 4) +
    Math.atan((draft.heightArcmin * RADIANS_PER_ARCMIN) / 2);
  const edge = addVectors(
    scaleVector(center, Math.cos(edgeAngleRad)),
    scaleVector(top, Math.sin(edgeAngleRad)),
  );
  const angleRad = computeScreenAngleRad(projection, edge, center) + Math.PI;
  const { x, y } = projectDirection(projection, edge);
  return {
    knob: { x: x + HANDLE_LENGTH * Math.cos(angleRad), y: y - HANDLE_LENGTH * Math.sin(angleRad) },
    angleRad,
  };
}

export function findDragTarget(
  projection: Projection,
  draft: FrameDraft,
  point: ScreenPoint,
): DragTarget {
  const knobDistance = computeScreenDistance(point, computeHandle(projection, draft).knob);
  const centerDistance = computeScreenDistance(point, projectFrameCenter(projection, draft));
  if (knobDistance < Math.min(GRAB_RADIUS, centerDistance)) return "handle";
  const totalField = computeMosaicFieldOfView(draft, draft);
  const isInside = isInsideField(unprojectPoint(projection, point), draft, totalField);
  return isInside || centerDistance < GRAB_RADIUS ? "frame" : "view";
}

/** Returns `pose` with its centre moved by `offset` on screen. */
export function translatePose(
  projection: Projection,
  pose: FramePose,
  offset: ScreenPoint,
): FramePose {
  const { x, y } = projectFrameCenter(projection, pose);
  const direction = unprojectPoint(projection, { x: x + offset.x, y: y + offset.y });
  const { raDeg, decDeg } = convertVectorToEquatorial(direction);
  return { centerRa: raDeg, centerDec: decDeg, paDeg: pose.paDeg };
}

/** Returns the position angle at which the frame's top faces `point`. */
export function computePaDegTowards(
  projection: Projection,
  pose: FramePose,
  point: ScreenPoint,
): number {
  const position = convertVectorToEquatorial(unprojectPoint(projection, point));
  return computePositionAngleDeg(getFrameCenter(pose), position);
}

/**
 * Returns the camera field of view at which `totalField` and its handle, at any position angle, fit
 * `clearArea`, which is centred in `canvas`.
 */
export function computeFittingFovDeg(
  totalField: FieldOfView,
  targetSizeArcmin: number,
  clearArea: Viewport,
  canvas: Viewport,
): number {
  const diagonalArcmin = Math.hypot(totalField.widthArcmin, totalField.heightArcmin);
  const shownArcmin = clamp(targetSizeArcmin, diagonalArcmin, MAX_CONTEXT_FACTOR * diagonalArcmin);
  const diameter = Math.min(clearArea.width, clearArea.height) - 2 * SPACING.sm;
  const pointsPerArcmin = Math.min(
    diameter / shownArcmin,
    Math.max(diameter - 2 * HANDLE_LENGTH, diameter / 2) / totalField.heightArcmin,
  );
  const canvasSideRad =
    (Math.min(canvas.width, canvas.height) / pointsPerArcmin) * RADIANS_PER_ARCMIN;
  return 4 * Math.atan(canvasSideRad / 4) * DEGREES_PER_RADIAN;
}
