import { MathUtils, PerspectiveCamera, Vector2, Vector3, type IUniform } from "three";

import { convertEquatorialToVector } from "@/astronomy/frames";
import type { ScreenPoint, ScreenRect, Viewport } from "@/astronomy/projection";
import type { Vector } from "@/astronomy/vector";
import { DEGREES_PER_RADIAN } from "@/utils/math";

import type { OrbitPose } from "./orbitCamera";

export interface ProjectedPoint extends ScreenPoint {
  /** Distance along the view axis, as a multiple of the Sun's. */
  depth: number;
}

type ViewUniforms = {
  uViewRadius: IUniform<number>;
  /** The Sun's position on screen. */
  uCenter: IUniform<Vector2>;
  /** The length in points of the view radius at the Sun's depth. */
  uScreenRadius: IUniform<number>;
};

/** In view radii. */
const CAMERA_DISTANCE = 3;
/** Objects nearer to the camera than this depth are not drawn. */
const MIN_DEPTH = 0.45;
/** Emphasis rises over the first range of map radii and falls over the second, in view radii. */
const INNER_FADE = [0.3, 0.52] as const;
const OUTER_FADE = [1.15, 1.45] as const;

/** Red mode has one hue, so it dims the marks to keep labels legible among them. */
export const MARK_BRIGHTNESS_GLSL = "(1.0 - 0.4 * uRedMode)";

/** The uniforms of `MapView`, and its depth and emphasis for shaders. */
export const VIEW_GLSL = /* glsl */ `
  #define MIN_DEPTH ${MIN_DEPTH}
  uniform float uViewRadius;
  uniform vec2 uCenter;
  uniform float uScreenRadius;

  float computeDepth(vec4 clipPosition) {
    return clipPosition.w / (float(${CAMERA_DISTANCE}) * uViewRadius);
  }

  float computeEmphasis(float radius) {
    float ratio = radius / uViewRadius;
    return smoothstep(${INNER_FADE.join()}, ratio) - smoothstep(${OUTER_FADE.join()}, ratio);
  }
`;

/** The perspective of the current frame, for shaders and for script. */
export class MapView {
  readonly camera: PerspectiveCamera = new PerspectiveCamera();
  readonly uniforms: ViewUniforms = {
    uViewRadius: { value: 1 },
    uCenter: { value: new Vector2() },
    uScreenRadius: { value: 1 },
  };
  private readonly viewPosition = new Vector3();

  /** Centres the Sun in `stage`, the part of `viewport` that no control covers. */
  update(pose: OrbitPose, { width, height }: Viewport, stage: ScreenRect): void {
    const { camera, uniforms } = this;
    const center = uniforms.uCenter.value.set(
      stage.x + stage.width / 2,
      stage.y + stage.height / 2,
    );
    // On a tall stage the map runs slightly past both sides, to use more of the height.
    const screenRadius = Math.min(0.56 * stage.width, 0.56 * stage.height);
    uniforms.uViewRadius.value = pose.viewRadius;
    uniforms.uScreenRadius.value = screenRadius;

    camera.up.set(0, 0, 1);
    camera.position
      .copy(convertEquatorialToVector({ raDeg: pose.longitudeDeg, decDeg: pose.elevationDeg }))
      .multiplyScalar(CAMERA_DISTANCE * pose.viewRadius);
    camera.lookAt(0, 0, 0);
    camera.fov = 2 * Math.atan(height / 2 / (CAMERA_DISTANCE * screenRadius)) * DEGREES_PER_RADIAN;
    camera.setViewOffset(width, height, width / 2 - center.x, height / 2 - center.y, width, height);
    camera.updateMatrixWorld();
  }

  /** Returns `null` for a position that is behind the camera or too near to be drawn. */
  projectPosition(position: Vector): ProjectedPoint | null {
    const { uViewRadius, uCenter, uScreenRadius } = this.uniforms;
    const { x, y, z } = this.viewPosition
      .copy(position)
      .applyMatrix4(this.camera.matrixWorldInverse);
    const depth = -z / (CAMERA_DISTANCE * uViewRadius.value);
    if (depth < MIN_DEPTH) return null;
    const scale = uScreenRadius.value / (uViewRadius.value * depth);
    return { x: uCenter.value.x + x * scale, y: uCenter.value.y - y * scale, depth };
  }

  /** Returns 1 at the map radii that the zoom presents, falling to 0 nearer and farther. */
  computeEmphasis(radius: number): number {
    const ratio = radius / this.uniforms.uViewRadius.value;
    return (
      MathUtils.smoothstep(ratio, INNER_FADE[0], INNER_FADE[1]) -
      MathUtils.smoothstep(ratio, OUTER_FADE[0], OUTER_FADE[1])
    );
  }
}
