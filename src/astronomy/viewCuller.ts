import { RADIANS_PER_DEGREE } from "@/utils/math";

import { computeAngleDeg, computeDotProduct, type Vector } from "./vector";

/** A circle on the sky. */
export interface SkyCircle {
  direction: Vector;
  radiusDeg: number;
}

export interface CulledView extends SkyCircle {
  fovDeg: number;
}

export interface Cullable extends SkyCircle {
  /** The widest field of view that shows the item. */
  maxFovDeg: number;
}

const MARGIN_FACTOR = 1.3;

export function containsCircle(outer: SkyCircle, inner: SkyCircle): boolean {
  return computeAngleDeg(outer.direction, inner.direction) + inner.radiusDeg <= outer.radiusDeg;
}

export function intersectsCircle(a: SkyCircle, b: SkyCircle): boolean {
  const reachRad = Math.min(a.radiusDeg + b.radiusDeg, 180) * RADIANS_PER_DEGREE;
  return computeDotProduct(a.direction, b.direction) >= Math.cos(reachRad);
}

/**
 * Returns a function that lists a superset of the `items` in a view, by descending `maxFovDeg`.
 * It scans all items only when the view leaves the margin around that of the previous scan.
 */
export function createViewCuller<Item extends Cullable>(
  items: readonly Item[],
): (view: CulledView) => readonly Item[] {
  let scannedView: CulledView | null = null;
  let candidates: Item[] = [];

  return (view) => {
    if (scannedView && view.fovDeg >= scannedView.fovDeg && containsCircle(scannedView, view)) {
      return candidates;
    }
    const paddedView = {
      direction: view.direction,
      radiusDeg: view.radiusDeg * MARGIN_FACTOR,
      fovDeg: view.fovDeg / MARGIN_FACTOR,
    };
    scannedView = paddedView;
    candidates = items
      .filter((item) => item.maxFovDeg > paddedView.fovDeg && intersectsCircle(item, paddedView))
      .sort((a, b) => b.maxFovDeg - a.maxFovDeg);
    return candidates;
  };
}
