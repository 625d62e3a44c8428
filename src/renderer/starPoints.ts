import { BufferGeometry, InterleavedBuffer, Points, Sphere } from "three";

import { PACKED_STAR_STRIDE, NEUTRAL_COLOR_INDEX, type PackedStars } from "@/models/star";
import { skyColors } from "@/theme/skyColors";

import { formatGlslColor, setInterleavedAttributes } from "./materials";
import { createSkyMaterial, type SkyUniforms } from "./skyMaterials";

// "Excess" is the number of magnitudes by which a star is brighter than the limit.
const VERTEX_SHADER = /* glsl */ `
  attribute float mag;
  attribute float colorIndex;
  uniform float uLimitingMag;
  varying vec3 vColor;
  varying vec3 vShape; // core radius, sprite radius, halo strength

  vec3 getStarColor() {
    float tint = colorIndex - ${NEUTRAL_COLOR_INDEX};
    vec3 extreme = tint < 0.0 ? ${formatGlslColor(skyColors.blueStar)} : ${formatGlslColor(skyColors.redStar)};
    float strength = tint < 0.0 ? -tint / 0.55 : tint / 1.2;
    return mix(${formatGlslColor(skyColors.whiteStar)}, extreme, min(strength, 1.0));
  }

  void main() {
    float excess = clamp(uLimitingMag - mag, 0.0, 10.5);
    float coreRadius = 0.5 + 0.1 * excess + 0.04 * excess * excess;
    float halo = smoothstep(2.5, 7.0, excess);
    vShape = vec3(coreRadius, coreRadius * (1.6 + 4.4 * halo) + 0.5, halo);
    vColor = getStarColor() * min(0.36 * excess, 1.0);
    gl_PointSize = 2.0 * vShape.y * uPixelRatio;
    gl_Position = convertPointToClip(projectView(uJ2000ToView * position));
    if (excess == 0.0) gl_Position.z = 2.0;
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  varying vec3 vColor;
  varying vec3 vShape;

  void main() {
    float edgeFraction = min(2.0 * length(gl_PointCoord - 0.5), 1.0);
    float radius = edgeFraction * vShape.y;
    float softness = 0.35 * vShape.x + 0.5 / uPixelRatio;
    float core = 1.0 - smoothstep(vShape.x - softness, vShape.x + softness, radius);
    float halo = vShape.z * (1.0 - edgeFraction) * exp(-3.6 * edgeFraction);
    gl_FragColor = encodeLight(vColor * (core + halo) + 0.3 * core * core * vShape.z);
  }
`;

/** Draws stars in the `PackedStars` layout in one call, sized by magnitude and tinted by colour. */
export function createStarPoints(uniforms: SkyUniforms, stars: PackedStars): Points {
  const geometry = new BufferGeometry();
  const buffer = new InterleavedBuffer(stars, PACKED_STAR_STRIDE);
  setInterleavedAttributes(geometry, buffer, { position: 3, mag: 1, colorIndex: 1 });
  // Without a bounding sphere, three.js would visit every star to compute one for sorting.
  geometry.boundingSphere = new Sphere();
  const material = createSkyMaterial(uniforms, {
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    isEmissive: true,
  });
  return new Points(geometry, material);
}
