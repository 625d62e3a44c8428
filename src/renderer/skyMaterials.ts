import { Matrix3, Mesh, PlaneGeometry, type IUniform, type ShaderMaterial } from "three";

import type { Rotation } from "@/astronomy/vector";

import { createMaterial, type MaterialOptions, type ScreenUniforms } from "./materials";

export type SkyUniforms = ScreenUniforms & {
  uJ2000ToView: IUniform<Matrix3>;
  uHorizontalToView: IUniform<Matrix3>;
  uScale: IUniform<number>;
  uLimitingMag: IUniform<number>;
};

export type CoordinateFrame = "j2000" | "horizontal";

/** The GLSL name of the rotation from each frame to the view's right, up and forward axes. */
export const VIEW_ROTATION_GLSL: Record<CoordinateFrame, string> = {
  j2000: "uJ2000ToView",
  horizontal: "uHorizontalToView",
};

// The GPU's side of src/astronomy/projection.ts. Points are measured from the centre, with y up.
const PROJECTION_GLSL = /* glsl */ `
  uniform mat3 uJ2000ToView;
  uniform mat3 uHorizontalToView;
  uniform float uScale;

  vec2 projectView(vec3 view) {
    return 2.0 * uScale * view.xy / max(1.0 + view.z, 1e-6);
  }

  vec3 unprojectPoint(vec2 point) {
    vec2 tangent = point / (2.0 * uScale);
    float factor = 2.0 / (1.0 + dot(tangent, tangent));
    return vec3(tangent * factor, factor - 1.0);
  }

  vec4 convertPointToClip(vec2 point) {
    return vec4(2.0 * point / uViewport, 0.0, 1.0);
  }
`;

const FULL_SCREEN_VERTEX_SHADER = /* glsl */ `
  varying vec2 vPoint;

  void main() {
    vPoint = 0.5 * position.xy * uViewport;
    gl_Position = vec4(position.xy, 0.0, 1.0);
  }
`;

export function createSkyUniforms(screenUniforms: ScreenUniforms): SkyUniforms {
  return {
    ...screenUniforms,
    uJ2000ToView: { value: new Matrix3() },
    uHorizontalToView: { value: new Matrix3() },
    uScale: { value: 1 },
    uLimitingMag: { value: 0 },
  };
}

export function copyRotation(matrix: Matrix3, [a, b, c]: Rotation): void {
  matrix.set(a.x, a.y, a.z, b.x, b.y, b.z, c.x, c.y, c.z);
}

/** Like `createMaterial`, with the projection functions available in both shaders. */
export function createSkyMaterial(uniforms: SkyUniforms, options: MaterialOptions): ShaderMaterial {
  return createMaterial(uniforms, {
    ...options,
    vertexShader: PROJECTION_GLSL + options.vertexShader,
    fragmentShader: PROJECTION_GLSL + options.fragmentShader,
  });
}

/** Covers the viewport. The shader calls `getDirection()` for its pixel's unit vector in `frame`. */
export function createFullScreenMesh(
  uniforms: SkyUniforms,
  frame: CoordinateFrame,
  options: Omit<MaterialOptions, "vertexShader">,
): Mesh {
  const fragmentShader = /* glsl */ `
    varying vec2 vPoint;

    vec3 getDirection() {
      return unprojectPoint(vPoint) * ${VIEW_ROTATION_GLSL[frame]};
    }

    // Points per radian at this pixel.
    float getLocalScale() {
      return uScale + dot(vPoint, vPoint) / (4.0 * uScale);
    }
    ${options.fragmentShader}
  `;
  const vertexShader = FULL_SCREEN_VERTEX_SHADER;
  const material = createSkyMaterial(uniforms, { ...options, vertexShader, fragmentShader });
  return new Mesh(new PlaneGeometry(2, 2), material);
}
