import { Color, Vector3 } from "three";

import { getHorizontalDirection } from "@/astronomy/solarSystem";
import { atmosphereColors } from "@/theme/skyColors";
import { clamp } from "@/utils/math";

import { parseColor } from "../materials";
import type { SkyLayer } from "../skyLayer";
import { createFullScreenMesh } from "../skyMaterials";
import type { SkyScene } from "../skyScene";
import { useSkyLayer } from "../useSkyLayer";

const KEYFRAMES = atmosphereColors.map(({ sunAltDeg, zenith, horizon, glow }) => ({
  sunAltDeg,
  zenith: parseColor(zenith),
  horizon: parseColor(horizon),
  glow: parseColor(glow),
}));

const FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 uZenith;
  uniform vec3 uHorizon;
  uniform vec3 uGlow;
  uniform vec3 uSunDirection;

  void main() {
    vec3 direction = getDirection();
    float height = abs(direction.z);
    float sunSide = 0.5 + 0.5 * dot(direction, uSunDirection);
    vec3 color = mix(uZenith, uHorizon, exp(-height * (4.4 - 1.6 * sunSide)));
    color += (1.0 - color) * uGlow * exp(-7.0 * height - 4.5 * (1.0 - sunSide));
    // A bright red sky would spoil dark adaptation and hide the red labels.
    color = mix(color, 0.3 * color / (0.7 + color), uRedMode);
    gl_FragColor = encodePaint(addDither(color), 1.0);
  }
`;

function createAtmosphereLayer(scene: SkyScene): SkyLayer {
  const uniforms = {
    uZenith: { value: new Color() },
    uHorizon: { value: new Color() },
    uGlow: { value: new Color() },
    uSunDirection: { value: new Vector3() },
  };
  const options = { fragmentShader: FRAGMENT_SHADER, uniforms };
  return {
    order: "atmosphere",
    objects: [createFullScreenMesh(scene.uniforms, "horizontal", options)],
    update({ sunAltDeg, snapshot }) {
      const lastIndex = KEYFRAMES.length - 1;
      const endIndex = KEYFRAMES.findIndex(
        (keyframe, index) => index === lastIndex || (index > 0 && keyframe.sunAltDeg > sunAltDeg),
      );
      const start = KEYFRAMES[endIndex - 1];
      const end = KEYFRAMES[endIndex];
      const fraction = clamp(
        (sunAltDeg - start.sunAltDeg) / (end.sunAltDeg - start.sunAltDeg),
        0,
        1,
      );
      uniforms.uZenith.value.lerpColors(start.zenith, end.zenith, fraction);
      uniforms.uHorizon.value.lerpColors(start.horizon, end.horizon, fraction);
      uniforms.uGlow.value.lerpColors(start.glow, end.glow, fraction);
      if (snapshot) {
        uniforms.uSunDirection.value.copy(getHorizontalDirection(snapshot.bodies.Sun, snapshot));
      }
    },
  };
}

/** The opaque colour of the sky, which follows the Sun. */
export function AtmosphereLayer(): null {
  useSkyLayer(createAtmosphereLayer);
  return null;
}
