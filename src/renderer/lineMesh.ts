import { InstancedInterleavedBuffer, Mesh, type IUniform } from "three";

import {
  addVectors,
  computeAngleDeg,
  normalizeVector,
  scaleVector,
  type Vector,
} from "@/astronomy/vector";

import { createInstancedQuad, parseColor, setInterleavedAttributes } from "./materials";
import {
  createSkyMaterial,
  VIEW_ROTATION_GLSL,
  type CoordinateFrame,
  type SkyUniforms,
} from "./skyMaterials";

/** A great-circle arc between two unit vectors. */
export type Arc = readonly [Vector, Vector];

export interface LineStyle {
  frame: CoordinateFrame;
  color: string;
  /** In points. */
  width: number;
  opacity: IUniform<number>;
}

const MAX_SEGMENT_DEG = 3;
const STRIDE = 6;

// GL lines are one pixel wide and not antialiased, so each segment is drawn as a quad.
const createVertexShader = (frame: CoordinateFrame): string => /* glsl */ `
  attribute vec3 start;
  attribute vec3 end;
  uniform float uWidth;
  varying float vDistance;

  void main() {
    vec3 startView = ${VIEW_ROTATION_GLSL[frame]} * start;
    vec3 endView = ${VIEW_ROTATION_GLSL[frame]} * end;
    vec2 startPoint = projectView(startView);
    vec2 endPoint = projectView(endView);
    vec2 tangent = normalize(endPoint - startPoint);
    // A segment behind the viewer would cross the whole screen, so it collapses to zero width.
    float isInFront = step(-0.8, min(startView.z, endView.z));
    vDistance = position.y * (0.5 * uWidth + 1.0) * isInFront;
    vec2 point = position.x < 0.0 ? startPoint : endPoint;
    gl_Position = convertPointToClip(point + vec2(-tangent.y, tangent.x) * vDistance);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 uColor;
  uniform float uWidth;
  uniform float uOpacity;
  varying float vDistance;

  void main() {
    gl_FragColor = encodePaint(uColor, uOpacity * computeStroke(vDistance, uWidth));
  }
`;

/** Returns a point of `arc`. `fraction` is measured along the chord. */
export function interpolateArc([start, end]: Arc, fraction: number): Vector {
  return normalizeVector(addVectors(scaleVector(start, 1 - fraction), scaleVector(end, fraction)));
}

/** Returns the arcs between consecutive `directions`. */
export function listArcs(directions: readonly Vector[]): Arc[] {
  return directions.slice(1).map((end, index) => [directions[index], end]);
}

/** Draws `arcs` in one call, at a constant width on screen. */
export function createLineMesh(
  uniforms: SkyUniforms,
  arcs: readonly Arc[],
  style: LineStyle,
): Mesh {
  const values: number[] = [];
  for (const arc of arcs) {
    const segmentCount = Math.ceil(computeAngleDeg(...arc) / MAX_SEGMENT_DEG);
    for (let index = 0; index < segmentCount; index++) {
      const start = interpolateArc(arc, index / segmentCount);
      const end = interpolateArc(arc, (index + 1) / segmentCount);
      values.push(start.x, start.y, start.z, end.x, end.y, end.z);
    }
  }

  const buffer = new InstancedInterleavedBuffer(new Float32Array(values), STRIDE);
  const geometry = createInstancedQuad();
  setInterleavedAttributes(geometry, buffer, { start: 3, end: 3 });
  geometry.instanceCount = buffer.count;
  const material = createSkyMaterial(uniforms, {
    vertexShader: createVertexShader(style.frame),
    fragmentShader: FRAGMENT_SHADER,
    uniforms: {
      uColor: { value: parseColor(style.color) },
      uWidth: { value: style.width },
      uOpacity: style.opacity,
    },
  });
  return new Mesh(geometry, material);
}
