import { Vector2, type Mesh } from "three";

import type { Projection } from "@/astronomy/projection";
import { computeMosaicFieldOfView, isMosaic } from "@/planning/mosaic";
import { formatGlslColor } from "@/renderer/materials";
import { createFullScreenMesh, type SkyUniforms } from "@/renderer/skyMaterials";
import { skyColors } from "@/theme/skyColors";
import { RADIANS_PER_ARCMIN } from "@/utils/math";

import type { FrameDraft } from "./frameDraft";
import { computeHandle, HANDLE_LENGTH, projectFrameCenter } from "./screenGeometry";

interface FrameOverlay {
  mesh: Mesh;
  update(projection: Projection, draft: FrameDraft): void;
}

// uCenter, uKnob and uStemDirection are in points from the top left corner, with y down.
const FRAGMENT_SHADER = /* glsl */ `
  uniform vec2 uHalfSize;
  uniform float uIsMosaic;
  uniform vec2 uCenter;
  uniform vec2 uKnob;
  uniform vec2 uStemDirection;

  float computeMaskOpacity() {
    vec3 direction = getDirection();
    // A sensor is a gnomonic rectangle, and a mosaic's grid a stereographic one.
    float depth = mix(direction.x, 0.5 + 0.5 * direction.x, uIsMosaic);
    vec2 excess = abs(direction.yz) / max(depth, 0.001) - uHalfSize;
    float outside = smoothstep(0.0, 3.0, max(excess.x, excess.y) * uScale);
    // In red mode only brightness separates the outline and labels from a picture.
    return 1.0 - (1.0 - 0.36 * outside) * (1.0 - 0.42 * uRedMode);
  }

  float computeHandleCoverage(vec2 offset) {
    vec2 stemPoint = uStemDirection * clamp(dot(offset, uStemDirection), 0.0, float(${HANDLE_LENGTH}));
    float stem = computeStroke(distance(offset, stemPoint), 1.5);
    float radius = length(offset);
    return max(max(stem, computeStroke(radius, 14.0)), 0.22 * computeStroke(radius, 26.0));
  }

  float computeCenterCoverage(vec2 offset) {
    vec2 point = abs(offset);
    float arms = computeStroke(min(point.x, point.y), 1.0);
    return 0.8 * arms * computeStroke(max(point.x, point.y) - 12.0, 6.0) * (1.0 - uIsMosaic);
  }

  void main() {
    vec2 point = 0.5 * uViewport + vec2(vPoint.x, -vPoint.y);
    float coverage = max(computeHandleCoverage(point - uKnob), computeCenterCoverage(point - uCenter));
    vec4 mask = encodePaint(${formatGlslColor(skyColors.outline)}, computeMaskOpacity());
    gl_FragColor = encodePaint(${formatGlslColor(skyColors.selection)}, coverage) + mask * (1.0 - coverage);
  }
`;

/**
 * Dims the sky outside the frame, and draws its handle and centre mark. They share a shader because
 * each one compiled delays the first frame. `skyUniforms` must project the frame's own axes as J2000.
 */
export function createFrameOverlay(skyUniforms: SkyUniforms): FrameOverlay {
  const uniforms = {
    uHalfSize: { value: new Vector2() },
    uIsMosaic: { value: 0 },
    uCenter: { value: new Vector2() },
    uKnob: { value: new Vector2() },
    uStemDirection: { value: new Vector2() },
  };
  return {
    mesh: createFullScreenMesh(skyUniforms, "j2000", { fragmentShader: FRAGMENT_SHADER, uniforms }),
    update(projection, draft) {
      const { widthArcmin, heightArcmin } = computeMosaicFieldOfView(draft, draft);
      const { knob, angleRad } = computeHandle(projection, draft);
      uniforms.uHalfSize.value
        .set(widthArcmin, heightArcmin)
        .multiplyScalar(RADIANS_PER_ARCMIN / 2);
      uniforms.uIsMosaic.value = Number(isMosaic(draft));
      uniforms.uCenter.value.copy(projectFrameCenter(projection, draft));
      uniforms.uKnob.value.copy(knob);
      uniforms.uStemDirection.value.set(-Math.cos(angleRad), Math.sin(angleRad));
    },
  };
}
