import { convertEquatorialToVector, convertVectorToEquatorial } from "@/astronomy/frames";
import {
  computeJ2000ToTangentRotation,
  unprojectFromTangentPlane,
  type TangentOffset,
} from "@/astronomy/tangentPlane";
import { invertRotation, rotateVector } from "@/astronomy/vector";
import type { EquatorialPosition } from "@/models/coordinates";
import type { Frame } from "@/models/frame";
import type { FieldOfView } from "@/models/rig";
import {
  ARCMIN_PER_DEGREE,
  DEGREES_PER_RADIAN,
  normalizeDegrees,
  RADIANS_PER_DEGREE,
} from "@/utils/math";

import { getFrameCenter } from "./framePose";

export type FrameGeometry = Omit<Frame, "id" | "dsoId" | "rigId">;
export type MosaicGrid = Pick<Frame, "mosaicCols" | "mosaicRows">;

export interface MosaicPanel extends EquatorialPosition {
  /** Counted from 1 at the frame's top. */
  row: number;
  /** Counted from 1 at the frame's left, which is east at position angle 0. */
  column: number;
  /** The camera angle, east of north at this panel's centre, that keeps the panel on the grid. */
  paDeg: number;
}

/** Panels along each side of a mosaic. */
export const PANEL_COUNT_LIMITS = { minimum: 1, maximum: 5 } as const;
export const OVERLAP_PCT_LIMITS = { minimum: 5, maximum: 50 } as const;
export const DEFAULT_OVERLAP_PCT = 20;
export const SINGLE_PANEL_GRID: MosaicGrid = { mosaicCols: 1, mosaicRows: 1 };

/** The finite-difference step that measures the direction of a grid column. */
const DIRECTION_STEP_ARCMIN = 0.01;

export function countGridPanels({ mosaicCols, mosaicRows }: MosaicGrid): number {
  return mosaicCols * mosaicRows;
}

export function isMosaic(grid: MosaicGrid): boolean {
  return countGridPanels(grid) > 1;
}

/** Converts an offset in a frame at `paDeg` to an offset east and north. */
function rotateFrameOffset(rightArcmin: number, upArcmin: number, paDeg: number): TangentOffset {
  const sinPa = Math.sin(paDeg * RADIANS_PER_DEGREE);
  const cosPa = Math.cos(paDeg * RADIANS_PER_DEGREE);
  return {
    eastDeg: (upArcmin * sinPa - rightArcmin * cosPa) / ARCMIN_PER_DEGREE,
    northDeg: (upArcmin * cosPa + rightArcmin * sinPa) / ARCMIN_PER_DEGREE,
  };
}

/** The inverse stereographic projection about the frame's centre, as N.I.N.A. uses for mosaics. */
function unprojectGridOffset(
  frame: FrameGeometry,
  rightArcmin: number,
  upArcmin: number,
): EquatorialPosition {
  const { eastDeg, northDeg } = rotateFrameOffset(rightArcmin, upArcmin, frame.paDeg);
  const x = eastDeg * RADIANS_PER_DEGREE;
  const y = northDeg * RADIANS_PER_DEGREE;
  const z = 1 - (x * x + y * y) / 4;
  const rotation = computeJ2000ToTangentRotation(getFrameCenter(frame));
  return convertVectorToEquatorial(rotateVector(invertRotation(rotation), { x, y, z }));
}

/** Returns the direction of `target` from `origin`, east of north. */
export function computePositionAngleDeg(
  origin: EquatorialPosition,
  target: EquatorialPosition,
): number {
  const rotation = computeJ2000ToTangentRotation(origin);
  const { x, y } = rotateVector(rotation, convertEquatorialToVector(target));
  return normalizeDegrees(Math.atan2(x, y) * DEGREES_PER_RADIAN);
}

/** Returns the J2000 centre and position angle of each panel, row by row from the top left. */
export function computeMosaicPanels(frame: FrameGeometry, fieldOfView: FieldOfView): MosaicPanel[] {
  const { mosaicCols, mosaicRows, overlapPct } = frame;
  const columnStepArcmin = fieldOfView.widthArcmin * (1 - overlapPct / 100);
  const rowStepArcmin = fieldOfView.heightArcmin * (1 - overlapPct / 100);

  return Array.from({ length: countGridPanels(frame) }, (_, index) => {
    const row = Math.floor(index / mosaicCols) + 1;
    const column = (index % mosaicCols) + 1;
    const rightArcmin = (column - (mosaicCols + 1) / 2) * columnStepArcmin;
    const upArcmin = ((mosaicRows + 1) / 2 - row) * rowStepArcmin;
    const center = unprojectGridOffset(frame, rightArcmin, upArcmin);
    const aboveCenter = unprojectGridOffset(frame, rightArcmin, upArcmin + DIRECTION_STEP_ARCMIN);
    return { row, column, ...center, paDeg: computePositionAngleDeg(center, aboveCenter) };
  });
}

/**
 * Returns a panel's top left, top right, bottom right and bottom left corners. `fieldOfView` is the
 * nominal field: the gnomonic projection turns it into the exact arctangent field.
 */
export function computePanelCorners(
  panel: MosaicPanel,
  fieldOfView: FieldOfView,
): EquatorialPosition[] {
  const halfWidthArcmin = fieldOfView.widthArcmin / 2;
  const halfHeightArcmin = fieldOfView.heightArcmin / 2;
  return [
    rotateFrameOffset(-halfWidthArcmin, halfHeightArcmin, panel.paDeg),
    rotateFrameOffset(halfWidthArcmin, halfHeightArcmin, panel.paDeg),
    rotateFrameOffset(halfWidthArcmin, -halfHeightArcmin, panel.paDeg),
    rotateFrameOffset(-halfWidthArcmin, -halfHeightArcmin, panel.paDeg),
  ].map((offset) => unprojectFromTangentPlane(panel, offset));
}

/** Returns the nominal field that all panels cover together. */
export function computeMosaicFieldOfView(
  frame: FrameGeometry,
  fieldOfView: FieldOfView,
): FieldOfView {
  const stepFraction = 1 - frame.overlapPct / 100;
  return {
    widthArcmin: fieldOfView.widthArcmin * (1 + (frame.mosaicCols - 1) * stepFraction),
    heightArcmin: fieldOfView.heightArcmin * (1 + (frame.mosaicRows - 1) * stepFraction),
  };
}
