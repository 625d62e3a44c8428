import type { Camera } from "three";

import {
  computeScreenDistance,
  type ScreenPoint,
  type ScreenRect,
  type Viewport,
} from "@/astronomy/projection";
import type { MappedObject } from "@/astronomy/universeMap";
import type { Dso } from "@/models/dso";
import { GlScene } from "@/renderer/glScene";
import { LabelBatch } from "@/renderer/labelBatch";

import { createBackdrop } from "./layers/backdrop";
import { createGuidePlane, listGuideLabels } from "./layers/guides";
import { LandmarkLayer, type VisibleLandmark } from "./layers/landmarks";
import {
  listLandmarkLabels,
  listNamedObjects,
  listSymbolLabels,
  type NamedObject,
} from "./layers/objectLabels";
import { createObjectPoints } from "./layers/objectPoints";
import { MapView } from "./mapView";
import type { OrbitCamera } from "./orbitCamera";

const TAP_RADIUS = 22;
/** A small symbol wins a tap only when it is this much nearer than a featured object's. */
const SMALL_SYMBOL_PENALTY = 4;
/** Objects with less emphasis are only a background, and ignore taps. */
const MIN_TAP_EMPHASIS = 0.1;
/** Leaves room for a photograph's own label, which is placed at its radius. */
const OBSTACLE_INSET = 3;

/** Lists what labels avoid: the controls above and below `stage`, and the photographs. */
function listObstacles(
  { width, height }: Viewport,
  stage: ScreenRect,
  landmarks: readonly VisibleLandmark[],
): ScreenRect[] {
  return [
    { x: 0, y: 0, width, height: stage.y },
    { x: 0, y: stage.y + stage.height, width, height },
    ...landmarks.flatMap(({ center, radius }) => {
      const side = 2 * (radius - OBSTACLE_INSET);
      return side > 0
        ? { x: center.x - side / 2, y: center.y - side / 2, width: side, height: side }
        : [];
    }),
  ];
}

/** Draws the mapped objects, their guides and their labels in six calls. */
export class UniverseScene extends GlScene {
  private readonly view = new MapView();
  readonly renderCamera: Camera = this.view.camera;
  private readonly labelBatch = new LabelBatch(this);
  private readonly featuredObjects: readonly MappedObject[];
  private readonly namedObjects: readonly NamedObject[];
  private readonly landmarkLayer: LandmarkLayer;
  private landmarks: readonly VisibleLandmark[] = [];
  private stage: ScreenRect | null = null;

  constructor(
    private readonly camera: OrbitCamera,
    private readonly objects: readonly MappedObject[],
  ) {
    super();
    this.featuredObjects = objects.filter(({ dso }) => dso.isFeatured);
    this.namedObjects = listNamedObjects(this.featuredObjects);
    this.landmarkLayer = new LandmarkLayer(this, this.featuredObjects);
    const layers = [
      createBackdrop(this.screenUniforms, this.view),
      createGuidePlane(this.screenUniforms, this.view),
      createObjectPoints(this.screenUniforms, this.view, objects),
      ...this.landmarkLayer.meshes,
      this.labelBatch.mesh,
    ];
    layers.forEach((layer, index) => {
      layer.renderOrder = index;
      layer.frustumCulled = false;
    });
    this.root.add(...layers);
  }

  /** Sets the part of the viewport that no control covers. */
  setStage(stage: ScreenRect): void {
    this.stage = stage;
    this.requestRender();
  }

  prepareFrame(viewport: Viewport, frameTimeMs: number): void {
    const { view, camera } = this;
    const stage = this.stage ?? { x: 0, y: 0, ...viewport };
    camera.advanceAnimation(frameTimeMs);
    view.update(camera.getPose(), viewport, stage);
    this.landmarks = this.landmarkLayer.update(view);
    const labels = [
      ...listGuideLabels(view, camera.getPose()),
      ...listLandmarkLabels(this.landmarks),
      ...listSymbolLabels(this.namedObjects, this.landmarks, view, viewport),
    ];
    this.labelBatch.update(
      labels,
      viewport,
      listObstacles(viewport, stage, this.landmarks),
      frameTimeMs,
    );
  }

  /** Returns the object whose label or photograph is at `point`, or else the nearest symbol's. */
  findObject(point: ScreenPoint): Dso | undefined {
    const labelKey = this.labelBatch.findLabelKey(point);
    const labelledObject = this.featuredObjects.find(({ dso }) => dso.id === labelKey);
    return labelledObject?.dso ?? this.findLandmark(point) ?? this.findSymbol(point);
  }

  private findLandmark(point: ScreenPoint): Dso | undefined {
    return this.landmarks
      .filter(({ center, radius }) => computeScreenDistance(center, point) <= radius)
      .sort(
        (a, b) => computeScreenDistance(a.center, point) - computeScreenDistance(b.center, point),
      )
      .at(0)?.dso;
  }

  private findSymbol(point: ScreenPoint): Dso | undefined {
    let nearestDso: Dso | undefined;
    let minCost = TAP_RADIUS;
    for (const { dso, position, radius } of this.objects) {
      const center = this.view.projectPosition(position);
      if (!center || Math.abs(center.x - point.x) >= minCost) continue;
      const cost =
        computeScreenDistance(center, point) + (dso.isFeatured ? 0 : SMALL_SYMBOL_PENALTY);
      if (cost >= minCost || this.view.computeEmphasis(radius) < MIN_TAP_EMPHASIS) continue;
      nearestDso = dso;
      minCost = cost;
    }
    return nearestDso;
  }
}
