import { MathUtils } from "three";

import milkyWayImage from "@assets/textures/milky-way.jpg";

import type { SkyLayer } from "../skyLayer";
import { createFullScreenMesh } from "../skyMaterials";
import type { SkyScene } from "../skyScene";
import { useSkyLayer } from "../useSkyLayer";

/** The panorama has 10′ pixels, so it fades out between these fields of view. */
const FADE_FOV_DEG = [4, 45] as const;

const FRAGMENT_SHADER = /* glsl */ `
  uniform sampler2D uPanorama;
  uniform float uBrightness;

  void main() {
    vec3 direction = getDirection();
    // The panorama is equirectangular. RA is 90° at its left edge and decreases to the right.
    float u = fract(0.25 - atan(direction.y, direction.x) / (2.0 * PI));
    float v = acos(clamp(direction.z, -1.0, 1.0)) / PI;
    // An explicit level avoids the seam that the jump in u would select a coarse mipmap for.
    vec3 color = textureLod(uPanorama, vec2(u, v), 0.0).rgb;
    color = mix(color, vec3(dot(color, vec3(0.3, 0.5, 0.2))), 0.35) * vec3(1.08, 0.94, 1.06);
    gl_FragColor = encodeLight(color / (0.75 + color) * uBrightness * (1.0 - 0.5 * uRedMode));
  }
`;

function createMilkyWayLayer(scene: SkyScene): SkyLayer {
  const uBrightness = { value: 0 };
  const mesh = createFullScreenMesh(scene.uniforms, "j2000", {
    fragmentShader: FRAGMENT_SHADER,
    uniforms: { uPanorama: scene.createTextureUniform(milkyWayImage), uBrightness },
    isEmissive: true,
  });
  return {
    order: "milkyWay",
    objects: [mesh],
    update({ darkness, fovDeg }) {
      uBrightness.value = darkness ** 2 * MathUtils.smoothstep(fovDeg, ...FADE_FOV_DEG);
      mesh.visible = uBrightness.value > 0;
    },
  };
}

export function MilkyWayLayer(): null {
  useSkyLayer(createMilkyWayLayer);
  return null;
}
