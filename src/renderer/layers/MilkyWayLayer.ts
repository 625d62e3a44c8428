import { MathUtils } from "three";

import milkyWayImage from "@assets/textures/milky-way.jpg";

import type { SkyLayer } from "../skyLayer";
import { createFullScreenMesh } from "../skyMaterials";
import type { SkyScene } from "../skyScene";
import { useSkyLayer } from "../useSkyLayer";

/** The panorama has 10′ pixels, so it fades out between these fields of view. */
const FADE_FOV_DEG = [5, 60] as const;
/** The fraction of its light that the panorama loses at the horizon. */
const HORIZON_EXTINCTION = 0.85;

const FRAGMENT_SHADER = /* glsl */ `
  uniform sampler2D uPanorama;
  uniform float uBrightness;
  uniform float uExtinction;

  void main() {
    vec3 direction = getDirection();
    // The panorama is equirectangular. RA is 90 degrees at its left edge and decreases rightwards.
    float u = fract(0.25 - atan(direction.y, direction.x) / (2.0 * PI));
    float v = acos(clamp(direction.z, -1.0, 1.0)) / PI;
    // An explicit level avoids the seam that the jump in u would select a coarse mipmap for.
    vec3 color = textureLod(uPanorama, vec2(u, v), 0.0).rgb;
    color = mix(color, vec3(dot(color, vec3(0.3, 0.5, 0.2))), 0.22) * vec3(1.1, 0.93, 1.02);
    float sinAltitude = (unprojectPoint(vPoint) * uHorizontalToView).z;
    color *= 1.0 - uExtinction * exp(-7.0 * abs(sinAltitude));
    gl_FragColor = encodeLight(color / (0.75 + color) * uBrightness * (1.0 - 0.68 * uRedMode));
  }
`;

function createMilkyWayLayer(scene: SkyScene): SkyLayer {
  const uBrightness = { value: 0 };
  const uExtinction = { value: 0 };
  const mesh = createFullScreenMesh(scene.uniforms, "j2000", {
    fragmentShader: FRAGMENT_SHADER,
    uniforms: { uPanorama: scene.createTextureUniform(milkyWayImage), uBrightness, uExtinction },
    isEmissive: true,
  });
  return {
    order: "milkyWay",
    objects: [mesh],
    update({ darkness, fovDeg, snapshot }) {
      uExtinction.value = snapshot ? HORIZON_EXTINCTION : 0;
      uBrightness.value = darkness ** 2 * MathUtils.smoothstep(fovDeg, ...FADE_FOV_DEG);
      mesh.visible = uBrightness.value > 0;
    },
  };
}

export function MilkyWayLayer(): null {
  useSkyLayer(createMilkyWayLayer);
  return null;
}
