import { BufferGeometry, InterleavedBuffer, Points, Sphere } from "three";

import type { MappedObject } from "@/astronomy/universeMap";
import {
  createMaterial,
  parseColor,
  setInterleavedAttributes,
  type ScreenUniforms,
} from "@/renderer/materials";
import { universeColors } from "@/theme/universeColors";

import { MARK_BRIGHTNESS_GLSL, VIEW_GLSL, type MapView } from "../mapView";
import { GROUP_BY_TYPE, OBJECT_GROUPS, type ObjectGroup } from "../objectGroups";

const ATTRIBUTE_SIZES = { position: 3, groupIndex: 1, isFeatured: 1 };
const STRIDE = 5;

const formatGroupTest = (group: ObjectGroup): string =>
  `abs(vGroupIndex - float(${OBJECT_GROUPS.indexOf(group)})) < 0.5`;

const VARYINGS_GLSL = /* glsl */ `
  #define HALO_SCALE 4.5
  varying vec3 vColor;
  varying float vGroupIndex;
  varying float vRadius; // of the symbol, in points
`;

const VERTEX_SHADER = /* glsl */ `
  ${VIEW_GLSL}
  ${VARYINGS_GLSL}
  attribute float groupIndex;
  attribute float isFeatured;
  uniform vec3 uGroupColors[${OBJECT_GROUPS.length}];

  void main() {
    gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
    float depth = computeDepth(gl_Position);
    float emphasis = computeEmphasis(length(position));
    vGroupIndex = groupIndex;

    // Galaxies far outnumber the rest, so they are drawn smaller and fainter.
    bool isGalaxy = ${formatGroupTest("galaxy")};
    float fullRadius = isGalaxy ? mix(0.55, 1.3, isFeatured) : mix(1.9, 2.5, isFeatured);
    float fullBrightness = mix(isGalaxy ? 0.6 : 0.85, 1.15, isFeatured);
    vRadius = mix(0.6, fullRadius * sqrt(uScreenRadius / 210.0) / max(depth, MIN_DEPTH), emphasis);
    float depthFade = mix(1.0, 0.45, smoothstep(0.8, 1.35, depth));
    float brightness = mix(0.45, fullBrightness * depthFade, emphasis);
    vColor = uGroupColors[int(groupIndex)] * brightness * smoothstep(MIN_DEPTH, MIN_DEPTH + 0.15, depth);
    gl_PointSize = 2.0 * HALO_SCALE * vRadius * uPixelRatio;
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  ${VARYINGS_GLSL}

  // Signed distance to the outline of the group's symbol, in symbol radii.
  float computeSymbolDistance(vec2 offset) {
    float radius = length(offset);
    if (${formatGroupTest("nebula")}) return 0.7 * (offset.x + offset.y - 1.15);
    if (${formatGroupTest("planetaryNebula")}) return abs(radius - 0.85) - 0.17;
    if (${formatGroupTest("openCluster")}) return max(min(offset.x, offset.y) - 0.18, radius - 1.2);
    if (${formatGroupTest("globularCluster")}) return min(radius - 0.5, abs(radius - 1.1) - 0.08);
    return radius - 1.0;
  }

  void main() {
    vec2 offset = 2.0 * HALO_SCALE * abs(gl_PointCoord - 0.5);
    float symbol = clamp(0.5 - computeSymbolDistance(offset) * vRadius * uPixelRatio, 0.0, 1.0);
    float halo = max(1.0 - length(offset) / HALO_SCALE, 0.0);
    gl_FragColor = encodeLight(${MARK_BRIGHTNESS_GLSL} * vColor * max(symbol, 0.5 * pow(halo, 3.0)));
  }
`;

/** Draws every object in one call, as the symbol of its group. */
export function createObjectPoints(
  screenUniforms: ScreenUniforms,
  view: MapView,
  objects: readonly MappedObject[],
): Points {
  const values = new Float32Array(objects.length * STRIDE);
  objects.forEach(({ dso, position }, index) => {
    const offset = index * STRIDE;
    values[offset] = position.x;
    values[offset + 1] = position.y;
    values[offset + 2] = position.z;
    values[offset + 3] = OBJECT_GROUPS.indexOf(GROUP_BY_TYPE[dso.type]);
    values[offset + 4] = dso.isFeatured ? 1 : 0;
  });

  const geometry = new BufferGeometry();
  setInterleavedAttributes(geometry, new InterleavedBuffer(values, STRIDE), ATTRIBUTE_SIZES);
  // Without a bounding sphere, three.js would visit every object to compute one for sorting.
  geometry.boundingSphere = new Sphere();
  const groupColors = OBJECT_GROUPS.map((group) => parseColor(universeColors.groups[group]));
  const material = createMaterial(screenUniforms, {
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: { ...view.uniforms, uGroupColors: { value: groupColors } },
    isEmissive: true,
  });
  return new Points(geometry, material);
}
