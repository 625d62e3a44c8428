import { convertEquatorialToVector } from "@/astronomy/frames";
import { computePointsPerDegree, projectDirection } from "@/astronomy/projection";
import type { BodyState } from "@/astronomy/solarSystem";
import { intersectsCircle } from "@/astronomy/viewCuller";
import { BODY_NAMES, getTargetKey } from "@/models/skyTarget";
import { skyColors } from "@/theme/skyColors";

import type { LabelStyle } from "../labelBatch";
import { computeBodyRadius } from "../marks";
import { parseColor } from "../materials";
import { createMoonDisc } from "../moonDisc";
import { LABEL_PRIORITIES, type SkyLabel, type SkyLayer } from "../skyLayer";
import type { SkyScene } from "../skyScene";
import { SpriteBatch } from "../spriteBatch";
import { useSkyLayer } from "../useSkyLayer";

const BODIES = BODY_NAMES.map((name) => {
  const style: LabelStyle = {
    font: "body",
    fontSize: 14,
    color: parseColor(skyColors.bodies[name]),
  };
  return { name, style };
});
const HALO_RADIUS_FACTOR = 7;
const HALO_MARGIN_DEG = 10;
/** Magnitudes above the limit at which a body is drawn: Uranus and Neptune need a zoom. */
const MIN_EXCESS_MAG = 1.8;

// vParameters: radius of the disc, brightness of the disc, brightness of the halo.
const GLOW_FRAGMENT_SHADER = /* glsl */ `
  void main() {
    float edgeFraction = min(length(vCorner), 1.0);
    float disc = 1.0 - smoothstep(vParameters.x - 0.8, vParameters.x + 0.8, length(vOffset));
    float halo = (1.0 - edgeFraction) * exp(-4.0 * edgeFraction);
    gl_FragColor = encodeLight(vColor.rgb * (disc * vParameters.y + halo * vParameters.z));
  }
`;

function getHaloBrightness({ name, illuminatedFraction }: BodyState): number {
  if (name === "Moon") return 0.45 * illuminatedFraction;
  return name === "Sun" ? 1.8 : 1;
}

function createSolarSystemLayer(scene: SkyScene): SkyLayer {
  const glows = new SpriteBatch(scene.uniforms, BODIES.length, {
    fragmentShader: GLOW_FRAGMENT_SHADER,
    isEmissive: true,
  });
  const moonDisc = createMoonDisc(scene);

  return {
    order: "solarSystem",
    objects: [glows.mesh, moonDisc.sprites.mesh],
    update(frame) {
      const { projection, snapshot, limitingMag } = frame;
      glows.clear();
      moonDisc.sprites.clear();
      if (!snapshot) return [];

      return BODIES.flatMap(({ name, style }): SkyLabel[] => {
        const body = snapshot.bodies[name];
        const direction = convertEquatorialToVector(body);
        const isInView = intersectsCircle(frame.view, { direction, radiusDeg: HALO_MARGIN_DEG });
        if (body.mag > limitingMag - MIN_EXCESS_MAG || !isInView) return [];
        const anchor = projectDirection(projection, direction);
        const markRadius = computeBodyRadius(body, computePointsPerDegree(projection, anchor));
        const halfSize = markRadius * HALO_RADIUS_FACTOR;
        glows.add({
          ...anchor,
          halfWidth: halfSize,
          halfHeight: halfSize,
          color: style.color,
          opacity: 1,
          parameters: [markRadius, name === "Moon" ? 0 : 1, getHaloBrightness(body)],
        });
        if (name === "Moon") moonDisc.draw(frame, snapshot, anchor, markRadius);
        const priority = LABEL_PRIORITIES.body - body.mag;
        const target = { kind: "body", name } as const;
        return [
          { key: getTargetKey(target), text: name, style, anchor, markRadius, priority, target },
        ];
      });
    },
  };
}

/** The Sun, the Moon and the planets of the view's snapshot. */
export function SolarSystemLayer(): null {
  useSkyLayer(createSolarSystemLayer);
  return null;
}
