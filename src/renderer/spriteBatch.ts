import {
  DynamicDrawUsage,
  InstancedInterleavedBuffer,
  Mesh,
  type Color,
  type InstancedBufferGeometry,
} from "three";

import type { ScreenPoint } from "@/astronomy/projection";

import {
  createInstancedQuad,
  createMaterial,
  setInterleavedAttributes,
  type MaterialOptions,
  type ScreenUniforms,
} from "./materials";

/** A rectangle on screen, positioned by its centre. */
export interface Sprite extends ScreenPoint {
  halfWidth: number;
  halfHeight: number;
  /** Anticlockwise. */
  angleRad?: number;
  color: Color;
  opacity: number;
  /** Up to four values whose meaning the fragment shader defines. */
  parameters: readonly number[];
}

const ATTRIBUTE_SIZES = { center: 2, halfSize: 2, angle: 1, tint: 4, parameters: 4 };
const STRIDE = 13;

const VARYINGS_GLSL = /* glsl */ `
  varying vec2 vCorner; // -1 to 1 along the sprite's own axes, with y up
  varying vec2 vOffset; // the same in points
  varying vec4 vColor;
  varying vec4 vParameters;
`;

const VERTEX_SHADER = /* glsl */ `
  attribute vec2 center;
  attribute vec2 halfSize;
  attribute float angle;
  attribute vec4 tint;
  attribute vec4 parameters;
  ${VARYINGS_GLSL}

  void main() {
    vCorner = position.xy;
    vOffset = position.xy * halfSize;
    vColor = tint;
    vParameters = parameters;
    vec2 rotatedOffset = mat2(cos(angle), sin(angle), -sin(angle), cos(angle)) * vOffset;
    vec2 point = vec2(center.x, uViewport.y - center.y) + rotatedOffset;
    gl_Position = vec4(2.0 * point / uViewport - 1.0, 0.0, 1.0);
  }
`;

/** Draws up to `capacity` sprites in one call. Refill it each frame: `clear`, then `add`. */
export class SpriteBatch {
  readonly mesh: Mesh<InstancedBufferGeometry>;
  private readonly buffer: InstancedInterleavedBuffer;

  constructor(
    sceneUniforms: ScreenUniforms,
    capacity: number,
    options: Omit<MaterialOptions, "vertexShader">,
  ) {
    this.buffer = new InstancedInterleavedBuffer(new Float32Array(capacity * STRIDE), STRIDE);
    this.buffer.setUsage(DynamicDrawUsage);
    const geometry = createInstancedQuad();
    setInterleavedAttributes(geometry, this.buffer, ATTRIBUTE_SIZES);
    const material = createMaterial(sceneUniforms, {
      ...options,
      vertexShader: VERTEX_SHADER,
      fragmentShader: VARYINGS_GLSL + options.fragmentShader,
    });
    this.mesh = new Mesh(geometry, material);
    this.mesh.frustumCulled = false;
    this.clear();
  }

  clear(): void {
    this.mesh.geometry.instanceCount = 0;
    // three.js would compile the shader and upload the textures of a mesh with no instances too.
    this.mesh.visible = false;
    // The whole buffer is uploaded, because expo-gl ignores the source range of `bufferSubData`.
    this.buffer.needsUpdate = true;
  }

  /** Appends `sprite`, unless it is fully transparent or the batch is full. */
  add(sprite: Sprite): void {
    const { geometry } = this.mesh;
    if (sprite.opacity === 0 || geometry.instanceCount === this.buffer.count) return;
    this.mesh.visible = true;
    const values = this.buffer.array;
    const offset = geometry.instanceCount++ * STRIDE;
    values[offset] = sprite.x;
    values[offset + 1] = sprite.y;
    values[offset + 2] = sprite.halfWidth;
    values[offset + 3] = sprite.halfHeight;
    values[offset + 4] = sprite.angleRad ?? 0;
    values[offset + 5] = sprite.color.r;
    values[offset + 6] = sprite.color.g;
    values[offset + 7] = sprite.color.b;
    values[offset + 8] = sprite.opacity;
    values.set(sprite.parameters, offset + 9);
  }
}
