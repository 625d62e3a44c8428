import { useCallback } from "react";
import { MathUtils } from "three";

import { convertEquatorialToVector } from "@/astronomy/frames";
import { isInViewport, projectDirection } from "@/astronomy/projection";
import { computeAngleDeg } from "@/astronomy/vector";
import { createViewCuller, FULL_SKY_FOV_DEG } from "@/astronomy/viewCuller";
import type { Constellation } from "@/models/star";
import { useStarChart } from "@/state/useStarChart";
import { skyColors } from "@/theme/skyColors";

import type { LabelStyle } from "../labelBatch";
import { createLineMesh, interpolateArc, listArcs, type Arc } from "../lineMesh";
import { parseColor } from "../materials";
import { LABEL_PRIORITIES, type SkyLabel, type SkyLayer } from "../skyLayer";
import type { SkyScene } from "../skyScene";
import { useSkyLayer } from "../useSkyLayer";

const LABEL_STYLE: LabelStyle = {
  font: "display",
  fontSize: 12.5,
  letterSpacing: 2,
  color: parseColor(skyColors.constellationLabel),
};
const LINE_OPACITY = 0.46;
const LINE_FADE_FOV_DEG = [3, 16] as const;
const STAR_GAP_DEG = 0.4;
/** The widest field that names a constellation of rank 1, 2 and 3. */
const MAX_LABEL_FOV_DEG = [FULL_SKY_FOV_DEG, 100, 42];

/** Shortens both ends, so that a line stops short of its stars. */
function trimArc(arc: Arc): Arc {
  const fraction = Math.min(STAR_GAP_DEG / computeAngleDeg(...arc), 0.3);
  return [interpolateArc(arc, fraction), interpolateArc(arc, 1 - fraction)];
}

function createConstellationLayer(
  scene: SkyScene,
  constellations: readonly Constellation[],
): SkyLayer {
  const arcs = constellations
    .flatMap(({ lines }) => lines)
    .flatMap((line) => listArcs(line.map(convertEquatorialToVector)))
    .map(trimArc);
  const names = constellations.map((constellation) => ({
    text: constellation.name.toUpperCase(),
    rank: constellation.rank,
    direction: convertEquatorialToVector(constellation),
    radiusDeg: 0,
    maxFovDeg: MAX_LABEL_FOV_DEG[constellation.rank - 1],
  }));
  const listCandidates = createViewCuller(names);
  const opacity = { value: 0 };
  const style = {
    frame: "j2000",
    color: skyColors.constellationLine,
    width: 0.85,
    opacity,
  } as const;

  return {
    order: "constellations",
    objects: [createLineMesh(scene.uniforms, arcs, style)],
    update({ projection, fovDeg, view }) {
      opacity.value = LINE_OPACITY * MathUtils.smoothstep(fovDeg, ...LINE_FADE_FOV_DEG);
      const labels: SkyLabel[] = [];
      for (const { text, rank, direction, maxFovDeg } of listCandidates(view)) {
        if (fovDeg > maxFovDeg) break;
        const anchor = projectDirection(projection, direction);
        if (!isInViewport(projection, anchor)) continue;
        const priority = LABEL_PRIORITIES[rank === 1 ? "majorConstellation" : "minorConstellation"];
        // With a radius, a name whose own position is taken moves aside instead of being omitted.
        const markRadius = rank === 1 ? 1 : 0;
        labels.push({
          key: text,
          text,
          anchor,
          priority,
          style: LABEL_STYLE,
          markRadius,
          preferredSide: "center",
        });
      }
      return labels;
    },
  };
}

export function ConstellationLayer(): null {
  const chart = useStarChart();
  useSkyLayer(
    useCallback((scene) => chart && createConstellationLayer(scene, chart.constellations), [chart]),
  );
  return null;
}
