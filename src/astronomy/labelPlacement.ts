import type { ScreenPoint, ScreenRect, Viewport } from "./projection";

const MARK_GAP = 4;
const LABEL_GAP = 3;
const SIDES = ["right", "left", "below", "above"] as const;

export type LabelSide = (typeof SIDES)[number] | "center";

export interface LabelRequest {
  anchor: ScreenPoint;
  width: number;
  height: number;
  /** Radius of the mark at `anchor`. With 0, the label is centred on `anchor`. */
  markRadius: number;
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

function computeLabelRect(request: LabelRequest, side: LabelSide): ScreenRect {
  const { anchor, width, height, markRadius } = request;
  const offset = SIDE_OFFSETS[side];
  return {
    x: anchor.x - width / 2 + offset.x * (markRadius + MARK_GAP + width / 2),
    y: anchor.y - height / 2 + offset.y * (markRadius + MARK_GAP + height / 2),
    width,
    height,
  };
}

function listSides({ markRadius, preferredSide }: LabelRequest): readonly LabelSide[] {
  if (markRadius === 0) return ["center"];
  return preferredSide ? [preferredSide, ...SIDES] : SIDES;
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
  const occupiedRects = [...obstacles];
  const placements: LabelPlacement<Request>[] = [];
  for (const request of [...requests].sort((a, b) => b.priority - a.priority)) {
    if (placements.length === maxCount) break;
    for (const side of listSides(request)) {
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
