import {
  computeScreenDistance,
  type ScreenPoint,
  type ScreenRect,
  type Viewport,
} from "./projection";

const MARK_GAP = 4;
const LABEL_GAP = 3;
const OUTER_SIDES: readonly LabelSide[] = ["right", "left", "below", "above"];
const INNER_SIDES: readonly LabelSide[] = ["below", "above"];
/** An outline of this radius in points or more has its label inside. */
const LARGE_OUTLINE_RADIUS = 16;
/** The distance of a label inside an outline from its centre, as a fraction of the radius. */
const INNER_OFFSET_FRACTION = 0.5;

export type LabelSide = "right" | "left" | "below" | "above" | "center";

export interface LabelRequest {
  anchor: ScreenPoint;
  width: number;
  height: number;
  /** Radius of the mark at `anchor`. With 0, the label is centred on `anchor`. */
  markRadius: number;
  /** True if the mark is the outline of an area, which text may cover. */
  isOutline?: boolean;
  /** Half the height on screen of an elongated outline. Defaults to `markRadius`. */
  outlineHalfHeight?: number;
  /** A higher value is placed first. */
  priority: number;
  /** Tried first, so that a label keeps its side while the view moves. */
  preferredSide?: LabelSide;
}

export interface LabelPlacement<Request> {
  request: Request;
  side: LabelSide;
  rect: ScreenRect;
}

const SIDE_OFFSETS: Record<LabelSide, ScreenPoint> = {
  center: { x: 0, y: 0 },
  right: { x: 1, y: 0 },
  left: { x: -1, y: 0 },
  below: { x: 0, y: 1 },
  above: { x: 0, y: -1 },
};

function isLargeOutline({ isOutline = false, markRadius }: LabelRequest): boolean {
  return isOutline && markRadius >= LARGE_OUTLINE_RADIUS;
}

function computeLabelCenter(request: LabelRequest, side: LabelSide): ScreenPoint {
  const { anchor, width, height, markRadius, outlineHalfHeight = markRadius } = request;
  const offset = SIDE_OFFSETS[side];
  if (isLargeOutline(request)) {
    const distance =
      outlineHalfHeight >= LARGE_OUTLINE_RADIUS
        ? outlineHalfHeight * INNER_OFFSET_FRACTION
        : outlineHalfHeight + MARK_GAP + height / 2;
    return { x: anchor.x, y: anchor.y + offset.y * distance };
  }
  return {
    x: anchor.x + offset.x * (markRadius + MARK_GAP + width / 2),
    y: anchor.y + offset.y * (markRadius + MARK_GAP + height / 2),
  };
}

function computeLabelRect(request: LabelRequest, side: LabelSide): ScreenRect {
  const { width, height } = request;
  const center = computeLabelCenter(request, side);
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

function listSides(request: LabelRequest): readonly LabelSide[] {
  const { markRadius, preferredSide } = request;
  if (markRadius === 0) return ["center"];
  const sides = isLargeOutline(request) ? INNER_SIDES : OUTER_SIDES;
  return preferredSide && sides.includes(preferredSide) ? [preferredSide, ...sides] : sides;
}

/** True if the label lies deeper inside `outline` than its own mark does, and so seems to name it. */
function isOnOutline(
  labelCenter: ScreenPoint,
  anchor: ScreenPoint,
  outline: LabelRequest,
): boolean {
  const distance = computeScreenDistance(labelCenter, outline.anchor);
  return distance < outline.markRadius && distance < computeScreenDistance(anchor, outline.anchor);
}

/** Lists first the sides that keep the label off `outlines`. */
function rankSides(request: LabelRequest, outlines: readonly LabelRequest[]): readonly LabelSide[] {
  const sides = listSides(request);
  if (outlines.length === 0) return sides;
  const clearSides = sides.filter((side) => {
    const center = computeLabelCenter(request, side);
    return !outlines.some((outline) => isOnOutline(center, request.anchor, outline));
  });
  return [...new Set([...clearSides, ...sides])];
}

function isOverlapping(a: ScreenRect, b: ScreenRect): boolean {
  return (
    a.y < b.y + b.height + LABEL_GAP &&
    b.y < a.y + a.height + LABEL_GAP &&
    a.x < b.x + b.width + 2 * LABEL_GAP &&
    b.x < a.x + a.width + 2 * LABEL_GAP
  );
}

function isContained({ x, y, width, height }: ScreenRect, viewport: Viewport): boolean {
  return Math.min(x, y, viewport.width - x - width, viewport.height - y - height) >= LABEL_GAP;
}

/**
 * Places up to `maxCount` labels in order of priority, each inside `viewport` and clear of
 * `obstacles` and of the labels before it. A label with no free side is omitted.
 */
export function placeLabels<Request extends LabelRequest>(
  requests: readonly Request[],
  viewport: Viewport,
  obstacles: readonly ScreenRect[],
  maxCount: number,
): LabelPlacement<Request>[] {
  const outlines = requests.filter(isLargeOutline);
  const occupiedRects = [...obstacles];
  const placements: LabelPlacement<Request>[] = [];
  for (const request of [...requests].sort((a, b) => b.priority - a.priority)) {
    if (placements.length === maxCount) break;
    for (const side of rankSides(request, outlines)) {
      const rect = computeLabelRect(request, side);
      if (!isContained(rect, viewport)) continue;
      if (occupiedRects.some((occupiedRect) => isOverlapping(rect, occupiedRect))) continue;
      occupiedRects.push(rect);
      placements.push({ request, side, rect });
      break;
    }
  }
  return placements;
}
