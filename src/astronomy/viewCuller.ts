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

type ViewQuery<Item> = (view: CulledView) => readonly Item[];

/** The `maxFovDeg` of an item that is shown at every zoom. */
export const FULL_SKY_FOV_DEG = 360;

const MARGIN_FACTOR = 1.3;
const REGION_MARGIN_DEG = 8;

export function containsCircle(outer: SkyCircle, inner: SkyCircle): boolean {
  return computeAngleDeg(outer.direction, inner.direction) + inner.radiusDeg <= outer.radiusDeg;
}

export function intersectsCircle(a: SkyCircle, b: SkyCircle): boolean {
  const reachRad = Math.min(a.radiusDeg + b.radiusDeg, 180) * RADIANS_PER_DEGREE;
  return computeDotProduct(a.direction, b.direction) >= Math.cos(reachRad);
}

function padView(view: CulledView, extraRadiusDeg: number): CulledView {
  return {
    direction: view.direction,
    radiusDeg: view.radiusDeg * MARGIN_FACTOR + extraRadiusDeg,
    fovDeg: view.fovDeg / MARGIN_FACTOR,
  };
}

/** Caches `listItems` for a padded view, until a view is requested that it does not contain. */
function cacheByView<Item>(extraRadiusDeg: number, listItems: ViewQuery<Item>): ViewQuery<Item> {
  let cachedView: CulledView | null = null;
  let cachedItems: readonly Item[] = [];
  return (view) => {
    if (!cachedView || view.fovDeg < cachedView.fovDeg || !containsCircle(cachedView, view)) {
      cachedView = padView(view, extraRadiusDeg);
      cachedItems = listItems(cachedView);
    }
    return cachedItems;
  };
}

function filterByView<Item extends Cullable>(items: readonly Item[], view: CulledView): Item[] {
  return items.filter((item) => item.maxFovDeg > view.fovDeg && intersectsCircle(item, view));
}

/**
 * Returns a function that lists a superset of the `items` in a view, by descending `maxFovDeg`.
 * A small move scans nothing, and a larger one only the items of the surrounding region.
 */
export function createViewCuller<Item extends Cullable>(items: readonly Item[]): ViewQuery<Item> {
  const listRegionItems = cacheByView(REGION_MARGIN_DEG, (view) => filterByView(items, view));
  return cacheByView(0, (view) =>
    filterByView(listRegionItems(view), view).sort((a, b) => b.maxFovDeg - a.maxFovDeg),
  );
}
