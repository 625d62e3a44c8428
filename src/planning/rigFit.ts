import type { Dso } from "@/models/dso";
import type { Frame } from "@/models/frame";
import type { FieldOfView } from "@/models/rig";
import { normalizeDegrees, RADIANS_PER_DEGREE } from "@/utils/math";

import { DEFAULT_OVERLAP_PCT, PANEL_COUNT_LIMITS, type MosaicGrid } from "./mosaic";
import { computeFieldOfView, computeImageScale, type Optics } from "./optics";

type TargetShape = Pick<Dso, "majArcmin" | "minArcmin" | "paDeg">;

/** How a target sits in a rig's frame. */
export type RigFit =
  | { kind: "unknown" }
  | { kind: "small"; sizePx: number }
  | { kind: "single"; fillPct: number }
  /** Fits a single frame at another position angle. */
  | { kind: "misaligned" }
  /** Passes `fitsFieldOfView`, but exceeds the short side. */
  | { kind: "cropped" }
  | ({ kind: "mosaic" } & MosaicGrid);

/** A target's extent along each side of a frame, as a fraction of that side. */
interface FillFractions {
  widthFraction: number;
  heightFraction: number;
}

const MIN_FILL_FRACTION = 0.1;

/** Above 1, because a catalogue size includes faint edges that a single frame can crop. */
const MAX_FILL_FRACTION = 1.1;

function computeLongSideFraction(target: TargetShape, fieldOfView: FieldOfView): number {
  return target.majArcmin / Math.max(fieldOfView.widthArcmin, fieldOfView.heightArcmin);
}

/** The "Fits my rig" filter: the major axis is 10–110% of the frame's long side. */
export function fitsFieldOfView(target: TargetShape, fieldOfView: FieldOfView): boolean {
  const fraction = computeLongSideFraction(target, fieldOfView);
  return fraction >= MIN_FILL_FRACTION && fraction <= MAX_FILL_FRACTION;
}

/** Returns the angle from the frame's top to its long axis. */
function getLongAxisAngleDeg({ widthArcmin, heightArcmin }: FieldOfView): number {
  return widthArcmin >= heightArcmin ? 90 : 0;
}

/**
 * Returns the frame position angle, 0 to 180 degrees, that lays the frame's long side along the
 * target's major axis, or null when the catalogue gives no direction for that axis.
 */
export function computeBestFitPaDeg(target: TargetShape, fieldOfView: FieldOfView): number | null {
  if (target.paDeg === undefined) return null;
  return normalizeDegrees(target.paDeg - getLongAxisAngleDeg(fieldOfView)) % 180;
}

/** Treats the target as an ellipse. Unless both position angles are known, it lies along the long side. */
function computeFillFractions(
  { majArcmin, minArcmin = majArcmin, paDeg }: TargetShape,
  fieldOfView: FieldOfView,
  framePaDeg?: number,
): FillFractions {
  const { widthArcmin, heightArcmin } = fieldOfView;
  const axisAngleDeg =
    paDeg === undefined || framePaDeg === undefined
      ? getLongAxisAngleDeg(fieldOfView)
      : paDeg - framePaDeg;
  const sinAngle = Math.sin(axisAngleDeg * RADIANS_PER_DEGREE);
  const cosAngle = Math.cos(axisAngleDeg * RADIANS_PER_DEGREE);
  return {
    widthFraction: Math.hypot(majArcmin * sinAngle, minArcmin * cosAngle) / widthArcmin,
    heightFraction: Math.hypot(majArcmin * cosAngle, minArcmin * sinAngle) / heightArcmin,
  };
}

function getLargerFraction({ widthFraction, heightFraction }: FillFractions): number {
  return Math.max(widthFraction, heightFraction);
}

function countPanels(fillFraction: number, overlapPct: number): number {
  if (fillFraction <= MAX_FILL_FRACTION) return 1;
  return Math.ceil((Math.round(fillFraction * 100) - overlapPct) / (100 - overlapPct));
}

/**
 * Classifies the fit at `framePaDeg`, by default with the long axes aligned. The panel counts of a
 * mosaic can exceed `PANEL_COUNT_LIMITS`.
 */
export function computeRigFit(target: TargetShape, optics: Optics, framePaDeg?: number): RigFit {
  if (target.majArcmin === 0) return { kind: "unknown" };

  const fieldOfView = computeFieldOfView(optics);
  if (computeLongSideFraction(target, fieldOfView) < MIN_FILL_FRACTION) {
    const sizePx = Math.round((target.majArcmin * 60) / computeImageScale(optics));
    return { kind: "small", sizePx };
  }

  const fractions = computeFillFractions(target, fieldOfView, framePaDeg);
  const fillFraction = getLargerFraction(fractions);
  if (fillFraction <= MAX_FILL_FRACTION) {
    return { kind: "single", fillPct: Math.round(fillFraction * 100) };
  }
  const alignedFillFraction = getLargerFraction(computeFillFractions(target, fieldOfView));
  if (alignedFillFraction <= MAX_FILL_FRACTION) return { kind: "misaligned" };
  if (fitsFieldOfView(target, fieldOfView)) return { kind: "cropped" };
  return {
    kind: "mosaic",
    mosaicCols: countPanels(fractions.widthFraction, DEFAULT_OVERLAP_PCT),
    mosaicRows: countPanels(fractions.heightFraction, DEFAULT_OVERLAP_PCT),
  };
}

/**
 * Returns the smallest grid, up to 5 × 5, that covers the target at the frame's angle and overlap.
 * A target without a position angle is taken to lie along the frame's long side.
 */
export function suggestMosaicGrid(
  target: TargetShape,
  fieldOfView: FieldOfView,
  { paDeg, overlapPct }: Pick<Frame, "paDeg" | "overlapPct">,
): MosaicGrid {
  const { widthFraction, heightFraction } = computeFillFractions(target, fieldOfView, paDeg);
  return {
    mosaicCols: Math.min(countPanels(widthFraction, overlapPct), PANEL_COUNT_LIMITS.maximum),
    mosaicRows: Math.min(countPanels(heightFraction, overlapPct), PANEL_COUNT_LIMITS.maximum),
  };
}
