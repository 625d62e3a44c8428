import { Camera, Group, type Object3D } from "three";

import { computeElevationDeg } from "@/astronomy/frames";
import { computeDarkness, computeLimitingMag } from "@/astronomy/levelOfDetail";
import {
  computeScreenDistance,
  computeViewRadiusDeg,
  unprojectPoint,
  type ScreenPoint,
  type ScreenRect,
  type Viewport,
} from "@/astronomy/projection";
import { getHorizontalDirection, type SkySnapshot } from "@/astronomy/solarSystem";
import { combineRotations } from "@/astronomy/vector";
import type { SkyTarget } from "@/models/skyTarget";

import { GlScene } from "./glScene";
import { LabelBatch } from "./labelBatch";
import { disposeResources } from "./materials";
import type { SkyCamera } from "./skyCamera";
import { LAYER_ORDER, type SkyFrame, type SkyLabel, type SkyLayer } from "./skyLayer";
import { copyRotation, createSkyUniforms, type SkyUniforms } from "./skyMaterials";

interface SkySettings {
  snapshot: SkySnapshot | null;
  hasDaylight: boolean;
  extraDepthMag: number;
  obstacles: readonly ScreenRect[];
}

const TAP_RADIUS = 24;
/** A mark without text wins a tap only when it is this much nearer than one with text. */
const HIDDEN_TEXT_PENALTY = 10;

function getOrderIndex(layer: SkyLayer): number {
  return LAYER_ORDER.indexOf(layer.order);
}

/** Draws a set of layers and their labels through one stereographic camera. */
export class SkyScene extends GlScene {
  /** Unused by the shaders, which project with `uniforms`. */
  readonly renderCamera: Camera = new Camera();
  readonly uniforms: SkyUniforms = createSkyUniforms(this.screenUniforms);
  private readonly labelBatch = new LabelBatch(this);
  private settings: SkySettings = {
    snapshot: null,
    hasDaylight: false,
    extraDepthMag: 0,
    obstacles: [],
  };
  private layers: SkyLayer[] = [];
  private labels: SkyLabel[] = [];
  /** Hidden objects of removed layers, freed after the next frame has been drawn. */
  private readonly removedObjects: Object3D = new Group();

  constructor(private readonly camera: SkyCamera) {
    super();
    // No shader of the sky reads an object's matrix.
    this.root.matrixWorldAutoUpdate = false;
    this.removedObjects.visible = false;
    this.root.add(this.labelBatch.mesh, this.removedObjects);
  }

  setSettings(settings: SkySettings): void {
    this.settings = settings;
    this.requestRender();
  }

  addLayer(layer: SkyLayer): void {
    layer.objects.forEach((object, index) => {
      object.renderOrder = getOrderIndex(layer) + index / layer.objects.length;
      object.frustumCulled = false;
      this.root.add(object);
    });
    this.layers = [...this.layers, layer].sort((a, b) => getOrderIndex(a) - getOrderIndex(b));
    this.requestRender();
  }

  removeLayer(layer: SkyLayer): void {
    layer.dispose?.();
    this.layers = this.layers.filter((otherLayer) => otherLayer !== layer);
    // Freeing a material now would delete the shader program that a replacement layer reuses.
    for (const object of layer.objects) this.removedObjects.add(object);
    this.requestRender();
  }

  prepareFrame(viewport: Viewport, frameTimeMs: number): void {
    this.camera.setViewport(viewport);
    this.camera.advanceAnimation(frameTimeMs);
    const frame = this.createFrame(frameTimeMs);
    copyRotation(this.uniforms.uJ2000ToView.value, frame.projection.orientation);
    copyRotation(this.uniforms.uHorizontalToView.value, frame.horizontalProjection.orientation);
    this.uniforms.uScale.value = frame.projection.scale;
    this.uniforms.uLimitingMag.value = frame.limitingMag;
    this.labels = this.updateLayers(frame);
    const textLabels = this.labels.filter((label) => !label.isTextHidden);
    this.labelBatch.update(textLabels, viewport, this.settings.obstacles, frameTimeMs);
  }

  override finishFrame(): void {
    disposeResources(this.removedObjects);
    this.removedObjects.clear();
  }

  /** Returns the target whose text was drawn at `point`, or else the one with the nearest mark. */
  findTarget(point: ScreenPoint): SkyTarget | null {
    const tappedKey = this.labelBatch.findLabelKey(point);
    let nearestTarget: SkyTarget | null = null;
    let minCost = Infinity;
    for (const { key, anchor, markRadius, target, isTextHidden } of this.labels) {
      if (!target) continue;
      if (key === tappedKey) return target;
      const distance = computeScreenDistance(anchor, point);
      const cost = distance + (isTextHidden ? HIDDEN_TEXT_PENALTY : 0);
      if (distance > Math.max(TAP_RADIUS, markRadius) || cost >= minCost) continue;
      nearestTarget = target;
      minCost = cost;
    }
    return nearestTarget;
  }

  private createFrame(frameTimeMs: number): SkyFrame {
    const { snapshot, hasDaylight, extraDepthMag } = this.settings;
    const cameraProjection = this.camera.getProjection();
    const orientation = snapshot
      ? combineRotations(snapshot.j2000ToHorizontal, cameraProjection.orientation)
      : cameraProjection.orientation;
    const sunAltDeg =
      snapshot && hasDaylight
        ? computeElevationDeg(getHorizontalDirection(snapshot.bodies.Sun, snapshot))
        : -90;
    const fovDeg = this.camera.getFieldOfView();
    const darkness = computeDarkness(sunAltDeg);
    return {
      projection: { ...cameraProjection, orientation },
      horizontalProjection: cameraProjection,
      snapshot,
      fovDeg,
      view: {
        direction: orientation[2],
        radiusDeg: computeViewRadiusDeg(cameraProjection),
        fovDeg,
      },
      sunAltDeg,
      darkness,
      limitingMag: computeLimitingMag(fovDeg, darkness, extraDepthMag),
      frameTimeMs,
    };
  }

  private updateLayers(frame: SkyFrame): SkyLabel[] {
    let labels: SkyLabel[] = [];
    for (const { isOccluding, update } of this.layers) {
      if (isOccluding) {
        labels = labels.filter(
          ({ anchor }) => !isOccluding(unprojectPoint(frame.horizontalProjection, anchor)),
        );
      }
      labels.push(...(update?.(frame) ?? []));
    }
    return labels;
  }
}
