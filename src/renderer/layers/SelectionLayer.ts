import { useCallback } from "react";

import { convertEquatorialToVector } from "@/astronomy/frames";
import { computePointsPerDegree, projectDirection } from "@/astronomy/projection";
import { getTargetPosition, type SkySnapshot } from "@/astronomy/solarSystem";
import { intersectsCircle } from "@/astronomy/viewCuller";
import { getTargetTitle } from "@/formats/skyTargetText";
import { getTargetKey, type SkyTarget } from "@/models/skyTarget";
import { skyColors } from "@/theme/skyColors";

import type { LabelStyle } from "../labelBatch";
import { computeBodyRadius, computeDsoRadius } from "../marks";
import { parseColor } from "../materials";
import { LABEL_PRIORITIES, type SkyLayer } from "../skyLayer";
import type { SkyScene } from "../skyScene";
import { SpriteBatch } from "../spriteBatch";
import { useSkyLayer } from "../useSkyLayer";

const LABEL_STYLE: LabelStyle = {
  font: "body",
  fontSize: 14,
  color: parseColor(skyColors.selection),
};
const STAR_RADIUS = 7;
const RING_GAP = 9;

// Four arcs of a ring. vParameters.x is its radius.
const FRAGMENT_SHADER = /* glsl */ `
  void main() {
    float radius = vParameters.x;
    float diagonalDistance = abs(abs(vOffset.x) - abs(vOffset.y)) / sqrt(2.0);
    float arc = computeStroke(diagonalDistance, min(0.95 * radius, 30.0));
    gl_FragColor = encodePaint(vColor.rgb, arc * computeStroke(length(vOffset) - radius, 1.6));
  }
`;

function computeTargetRadius(
  target: SkyTarget,
  snapshot: SkySnapshot,
  pointsPerDegree: number,
): number {
  if (target.kind === "body")
    return computeBodyRadius(snapshot.bodies[target.name], pointsPerDegree);
  return target.kind === "dso" ? computeDsoRadius(target.dso, pointsPerDegree) : STAR_RADIUS;
}

function createSelectionLayer(scene: SkyScene, target: SkyTarget): SkyLayer {
  const ring = new SpriteBatch(scene.uniforms, 1, { fragmentShader: FRAGMENT_SHADER });
  const label = {
    key: getTargetKey(target),
    text: getTargetTitle(target),
    style: LABEL_STYLE,
    priority: LABEL_PRIORITIES.selection,
    target,
  };
  return {
    order: "overlay",
    objects: [ring.mesh],
    update({ projection, snapshot, view }) {
      ring.clear();
      if (!snapshot) return [];
      const direction = convertEquatorialToVector(getTargetPosition(target, snapshot));
      if (!intersectsCircle(view, { direction, radiusDeg: 0 })) return [];
      const anchor = projectDirection(projection, direction);
      const pointsPerDegree = computePointsPerDegree(projection, anchor);
      const radius = computeTargetRadius(target, snapshot, pointsPerDegree) + RING_GAP;
      ring.add({
        ...anchor,
        halfWidth: radius + 2,
        halfHeight: radius + 2,
        color: LABEL_STYLE.color,
        opacity: 1,
        parameters: [radius],
      });
      return [{ ...label, anchor, markRadius: radius }];
    },
  };
}

/** Marks and names `target`, in front of the ground. The `SkyView` must have a snapshot. */
export function SelectionLayer({ target }: { target: SkyTarget }): null {
  useSkyLayer(useCallback((scene) => createSelectionLayer(scene, target), [target]));
  return null;
}
