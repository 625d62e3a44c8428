import type { Object3D } from "three";

import type { Projection } from "@/astronomy/projection";
import type { SkySnapshot } from "@/astronomy/solarSystem";
import type { Vector } from "@/astronomy/vector";
import type { CulledView } from "@/astronomy/viewCuller";
import type { SkyTarget } from "@/models/skyTarget";

import type { Label } from "./labelBatch";

/** Back to front. Labels are drawn over all of them. */
export const LAYER_ORDER = [
  "atmosphere",
  "milkyWay",
  "pictures",
  "grid",
  "constellations",
  "stars",
  "deepSky",
  "solarSystem",
  "ground",
  "overlay",
] as const;

/** Base priorities of labels. A layer adds less than 100 to order its own. */
export const LABEL_PRIORITIES = {
  grid: 0,
  faintStar: 100,
  minorConstellation: 200,
  deepSky: 300,
  majorConstellation: 400,
  brightStar: 500,
  track: 600,
  body: 700,
  compass: 800,
  selection: 900,
} as const;

/** The view that one frame shows. */
export interface SkyFrame {
  /** Projects J2000 directions. */
  projection: Projection;
  /** Projects horizontal directions. Equal to `projection` without a snapshot. */
  horizontalProjection: Projection;
  snapshot: SkySnapshot | null;
  fovDeg: number;
  /** The J2000 circle through the corners of the viewport. */
  view: CulledView;
  /** -90 when daylight is not shown. */
  sunAltDeg: number;
  /** 0 by day, 1 at night. */
  darkness: number;
  limitingMag: number;
  frameTimeMs: number;
}

/** A label in the sky. With a `target`, a tap on its mark selects that target. */
export interface SkyLabel extends Label {
  target?: SkyTarget;
  /** True for a mark that can be tapped but is too minor for its text to be drawn. */
  isTextHidden?: boolean;
}

export interface SkyLayer {
  order: (typeof LAYER_ORDER)[number];
  /** Back to front. The scene frees their GPU resources when the layer is removed. */
  objects: Object3D[];
  /** Called before each frame. Returns the labels that the layer asks for. */
  update?(frame: SkyFrame): SkyLabel[] | void;
  /** True if the layer hides a horizontal direction, and so the labels of the layers behind it. */
  isOccluding?(direction: Vector): boolean;
  dispose?(): void;
}
