import { computeMapRadius, type MappedObject } from "@/astronomy/universeMap";

import type { OrbitPose } from "./orbitCamera";

export interface Scale {
  label: string;
  title: string;
  /** The map radius that fills the view after a jump to this scale. */
  viewRadius: number;
  /** The camera's angle above the galactic plane after a jump. */
  elevationDeg: number;
  /** The objects out to this distance are counted as part of the scale. */
  maxDistanceLy: number;
}

export const SCALES: readonly Scale[] = [
  {
    label: "Nearby",
    title: "Around the Sun",
    viewRadius: computeMapRadius(3500),
    elevationDeg: 64,
    maxDistanceLy: 5000,
  },
  {
    label: "Milky Way",
    title: "The Milky Way",
    viewRadius: computeMapRadius(40_000),
    elevationDeg: 60,
    maxDistanceLy: 300_000,
  },
  {
    label: "Galaxies",
    title: "The galaxies",
    viewRadius: computeMapRadius(2e8),
    elevationDeg: 19,
    maxDistanceLy: 3e9,
  },
];

export const INITIAL_SCALE = SCALES[1];

/** Looks past the Sun, with the galactic centre near the top of the screen. */
export const INITIAL_POSE: OrbitPose = {
  longitudeDeg: 185,
  elevationDeg: INITIAL_SCALE.elevationDeg,
  viewRadius: INITIAL_SCALE.viewRadius,
};

/** Returns the scale whose view radius differs from `viewRadius` by the smallest factor. */
export function findNearestScale(viewRadius: number): Scale {
  const computeError = (scale: Scale): number => Math.abs(Math.log(scale.viewRadius / viewRadius));
  return SCALES.reduce((nearest, scale) =>
    computeError(scale) < computeError(nearest) ? scale : nearest,
  );
}

export function countObjectsInScale(objects: readonly MappedObject[], scale: Scale): number {
  const maxRadius = computeMapRadius(scale.maxDistanceLy);
  return objects.filter(({ radius }) => radius <= maxRadius).length;
}
