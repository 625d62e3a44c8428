import { Vector2, type Mesh } from "three";

import type { FieldOfView } from "@/models/rig";
import { formatGlslColor } from "@/renderer/materials";
import { createFullScreenMesh, type SkyUniforms } from "@/renderer/skyMaterials";
import { skyColors } from "@/theme/skyColors";
import { RADIANS_PER_ARCMIN } from "@/utils/math";

const FRAGMENT_SHADER = /* glsl */ `
  uniform vec2 uHalfSize;
  uniform float uIsMosaic;

  void main() {
    vec3 direction = getDirection();
    // A sensor is a gnomonic rectangle, and a mosaic's grid a stereographic one.
    float depth = mix(direction.x, 0.5 + 0.5 * direction.x, uIsMosaic);
    vec2 excess = abs(direction.yz) / max(depth, 0.001) - uHalfSize;
    float outside = smoothstep(0.0, 3.0, max(excess.x, excess.y) * uScale);
    // In red mode only brightness separates the outline and labels from a picture.
    float transmission = (1.0 - 0.36 * outside) * (1.0 - 0.42 * uRedMode);
    gl_FragColor = encodePaint(${formatGlslColor(skyColors.outline)}, 1.0 - transmission);
  }
`;

/** Dims the sky outside `totalField`. `uniforms` must project the frame's own axes as J2000. */
export function createMaskMesh(
  uniforms: SkyUniforms,
  totalField: FieldOfView,
  isMosaic: boolean,
): Mesh {
  const sizeArcmin = new Vector2(totalField.widthArcmin, totalField.heightArcmin);
  return createFullScreenMesh(uniforms, "j2000", {
    fragmentShader: FRAGMENT_SHADER,
    uniforms: {
      uHalfSize: { value: sizeArcmin.multiplyScalar(RADIANS_PER_ARCMIN / 2) },
      uIsMosaic: { value: Number(isMosaic) },
    },
  });
}
