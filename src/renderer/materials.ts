import {
  BufferAttribute,
  Color,
  CustomBlending,
  DoubleSide,
  InstancedBufferGeometry,
  InterleavedBufferAttribute,
  LinearSRGBColorSpace,
  Line,
  Mesh,
  OneFactor,
  OneMinusSrcAlphaFactor,
  OneMinusSrcColorFactor,
  Points,
  ShaderMaterial,
  Texture,
  Vector2,
  type BufferGeometry,
  type InterleavedBuffer,
  type IUniform,
  type Object3D,
} from "three";

/** The uniforms that the render loop sets for every material of a scene. */
export type ScreenUniforms = {
  /** Width and height in points. */
  uViewport: IUniform<Vector2>;
  uPixelRatio: IUniform<number>;
  /** 1 in red mode, otherwise 0. */
  uRedMode: IUniform<number>;
};

export interface MaterialOptions {
  vertexShader: string;
  /** Must write its result through `encodePaint` or `encodeLight`, which apply red mode. */
  fragmentShader: string;
  uniforms?: Record<string, IUniform>;
  /** True for a shader that uses `encodeLight`: it brightens what is behind it and hides nothing. */
  isEmissive?: boolean;
}

const SCREEN_GLSL = /* glsl */ `
  #define PI 3.14159265359
  uniform vec2 uViewport;
  uniform float uPixelRatio;
`;

// Output has premultiplied alpha, which both platforms expect of a translucent GL surface.
const OUTPUT_GLSL = /* glsl */ `
  uniform float uRedMode;

  float getPeak(vec3 color) {
    return max(color.r, max(color.g, color.b));
  }

  vec3 applyRedMode(vec3 color) {
    return clamp(mix(color, vec3(getPeak(color), 0.0, 0.0), uRedMode), 0.0, 1.0);
  }

  vec4 encodePaint(vec3 color, float opacity) {
    return vec4(applyRedMode(color), 1.0) * clamp(opacity, 0.0, 1.0);
  }

  vec4 encodeLight(vec3 color) {
    vec3 light = applyRedMode(color);
    return vec4(light, getPeak(light));
  }

  // Interleaved gradient noise (Jimenez 2014) hides the 8-bit banding of a dark gradient.
  vec3 addDither(vec3 color) {
    float noise = fract(52.9829189 * fract(dot(gl_FragCoord.xy, vec2(0.06711056, 0.00583715))));
    return color + (noise - 0.5) / 255.0;
  }

  // Antialiased coverage of a line at a distance from its middle, both in points.
  float computeStroke(float lineDistance, float width) {
    return clamp((0.5 * width - abs(lineDistance)) * uPixelRatio + 0.5, 0.0, 1.0);
  }
`;

export function createScreenUniforms(): ScreenUniforms {
  return {
    uViewport: { value: new Vector2(1, 1) },
    uPixelRatio: { value: 1 },
    uRedMode: { value: 0 },
  };
}

/** Creates a material without depth testing: `renderOrder` alone decides what is in front. */
export function createMaterial(
  sceneUniforms: ScreenUniforms,
  { vertexShader, fragmentShader, uniforms, isEmissive }: MaterialOptions,
): ShaderMaterial {
  return new ShaderMaterial({
    vertexShader: SCREEN_GLSL + vertexShader,
    fragmentShader: SCREEN_GLSL + OUTPUT_GLSL + fragmentShader,
    uniforms: { ...sceneUniforms, ...uniforms },
    blending: CustomBlending,
    blendSrc: OneFactor,
    blendDst: isEmissive ? OneMinusSrcColorFactor : OneMinusSrcAlphaFactor,
    transparent: true,
    depthTest: false,
    depthWrite: false,
    side: DoubleSide,
    forceSinglePass: true,
  });
}

/** Parses a hex colour without converting it: the shaders work in display space. */
export function parseColor(hexColor: string): Color {
  return new Color().setStyle(hexColor, LinearSRGBColorSpace);
}

export function formatGlslColor(hexColor: string): string {
  return `vec3(${parseColor(hexColor).toArray().join()})`;
}

/** Creates a geometry that draws a square with corners at ±1 once per instance. */
export function createInstancedQuad(): InstancedBufferGeometry {
  const corners = new Float32Array([-1, -1, 0, 1, -1, 0, 1, 1, 0, -1, 1, 0]);
  const geometry = new InstancedBufferGeometry();
  geometry.setAttribute("position", new BufferAttribute(corners, 3));
  geometry.setIndex([0, 1, 2, 0, 2, 3]);
  return geometry;
}

/** Binds consecutive fields of `buffer` as attributes, in the order of `sizeByName`. */
export function setInterleavedAttributes(
  geometry: BufferGeometry,
  buffer: InterleavedBuffer,
  sizeByName: Record<string, number>,
): void {
  let offset = 0;
  for (const [name, size] of Object.entries(sizeByName)) {
    geometry.setAttribute(name, new InterleavedBufferAttribute(buffer, size, offset));
    offset += size;
  }
}

/** Frees the GPU resources under `root`. three.js uploads them again if `root` is drawn later. */
export function disposeResources(root: Object3D): void {
  root.traverse((object) => {
    if (!(object instanceof Mesh || object instanceof Points || object instanceof Line)) return;
    object.geometry.dispose();
    object.material.dispose();
    for (const { value } of Object.values<IUniform>(object.material.uniforms ?? {})) {
      if (value instanceof Texture) value.dispose();
    }
  });
}
