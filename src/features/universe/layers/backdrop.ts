import { Mesh, PlaneGeometry } from "three";

import { createMaterial, formatGlslColor, type ScreenUniforms } from "@/renderer/materials";
import { universeColors } from "@/theme/universeColors";

import { VIEW_GLSL, type MapView } from "../mapView";

const VERTEX_SHADER = /* glsl */ `
  ${VIEW_GLSL}
  varying vec2 vOffset; // from the Sun, in points

  void main() {
    vOffset = vec2(uv.x, 1.0 - uv.y) * uViewport - uCenter;
    gl_Position = vec4(position, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  ${VIEW_GLSL}
  varying vec2 vOffset;

  void main() {
    float sunDistance = length(vOffset);
    float glow = exp(-0.55 * pow(sunDistance / uScreenRadius, 2.0));
    vec3 color = mix(
      ${formatGlslColor(universeColors.backdropEdge)},
      ${formatGlslColor(universeColors.backdropCenter)},
      glow
    );
    color = addDither(color) * (1.0 - 0.85 * uRedMode);
    float sun = computeStroke(sunDistance, 6.0) + 0.9 * exp(-sunDistance / 7.0);
    gl_FragColor = encodePaint(color + sun * ${formatGlslColor(universeColors.sun)}, 1.0);
  }
`;

/** Fills the viewport with a gradient, and draws the Sun at its centre. */
export function createBackdrop(screenUniforms: ScreenUniforms, view: MapView): Mesh {
  const material = createMaterial(screenUniforms, {
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: view.uniforms,
  });
  return new Mesh(new PlaneGeometry(2, 2), material);
}
