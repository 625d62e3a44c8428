import { useCallback } from "react";

import { convertEquatorialToVector } from "@/astronomy/frames";
import { computePointsPerDegree, projectDirection } from "@/astronomy/projection";
import { intersectsCircle } from "@/astronomy/viewCuller";
import type { Dso, DsoType } from "@/models/dso";
import { createSymbolSprite } from "@/renderer/deepSkySymbols";
import { computeDsoRadius, getRadiusDeg } from "@/renderer/marks";
import { parseColor } from "@/renderer/materials";
import type { SkyLayer } from "@/renderer/skyLayer";
import type { SkyScene } from "@/renderer/skyScene";
import { SpriteBatch } from "@/renderer/spriteBatch";
import { useSkyLayer } from "@/renderer/useSkyLayer";
import { useObjectColors, type ObjectColors } from "@/theme/objectColors";

/** Their light rises steeply to a core. Other types get an even glow. */
const CONCENTRATED_TYPES: readonly DsoType[] = ["galaxy", "globular cluster"];

// vParameters: major radius, minor radius, and 1 for a concentrated type.
const FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 uCoreColor;

  void main() {
    vec2 point = max(abs(vOffset), 0.001);
    vec2 radii = vParameters.xy;
    float level = length(point / radii);

    float evenGlow = 0.4 * exp(-0.9 * level * level);
    float concentratedGlow = 0.9 * exp(-1.8 * level) + 0.5 * exp(-40.0 * level * level);
    float glow = mix(evenGlow, concentratedGlow, vParameters.z) * (1.0 - smoothstep(0.5, 1.0, level));

    float edge = level * (level - 1.0) / length(point / (radii * radii));
    vec3 color = mix(vColor.rgb, uCoreColor, smoothstep(0.25, 0.7, glow));
    gl_FragColor = encodeLight(color * (glow + 0.45 * computeStroke(edge, 1.0)));
  }
`;

function createTargetLayer(scene: SkyScene, dso: Dso, { core, halo }: ObjectColors): SkyLayer {
  const direction = convertEquatorialToVector(dso);
  const color = parseColor(halo);
  const concentration = Number(CONCENTRATED_TYPES.includes(dso.type));
  const glow = new SpriteBatch(scene.uniforms, 1, {
    fragmentShader: FRAGMENT_SHADER,
    uniforms: { uCoreColor: { value: parseColor(core) } },
    isEmissive: true,
  });
  return {
    order: "pictures",
    objects: [glow.mesh],
    update({ projection, view }) {
      glow.clear();
      if (!intersectsCircle(view, { direction, radiusDeg: getRadiusDeg(dso) })) return;
      const center = projectDirection(projection, direction);
      const radius = computeDsoRadius(dso, computePointsPerDegree(projection, center));
      const sprite = createSymbolSprite(projection, { dso, direction }, center, radius);
      const [majorRadius, minorRadius] = sprite.parameters;
      glow.add({ ...sprite, color, parameters: [majorRadius, minorRadius, concentration] });
    },
  };
}

/** A glow with the catalogue size and orientation of `dso`, for a target without a photograph. */
export function TargetLayer({ dso }: { dso: Dso }): null {
  const colors = useObjectColors(dso.type);
  useSkyLayer(useCallback((scene) => createTargetLayer(scene, dso, colors), [dso, colors]));
  return null;
}
