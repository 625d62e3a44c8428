import { useCallback } from "react";

import { convertEquatorialToVector } from "@/astronomy/frames";
import { isInViewport, projectDirection } from "@/astronomy/projection";
import { createViewCuller, FULL_SKY_FOV_DEG } from "@/astronomy/viewCuller";
import { getTargetKey, type SkyTarget } from "@/models/skyTarget";
import type { StarChart } from "@/models/star";
import { useStarChart } from "@/state/useStarChart";
import { skyColors } from "@/theme/skyColors";

import type { LabelStyle } from "../labelBatch";
import { parseColor } from "../materials";
import { LABEL_PRIORITIES, type SkyLabel, type SkyLayer } from "../skyLayer";
import type { SkyScene } from "../skyScene";
import { createStarPoints } from "../starPoints";
import { useSkyLayer } from "../useSkyLayer";

const LABEL_STYLE: LabelStyle = {
  font: "body",
  fontSize: 12,
  color: parseColor(skyColors.starLabel),
};
/** Magnitudes above the limit at which a named star can be tapped, and at which it is labelled. */
const SELECTABLE_EXCESS_MAG = 3;
const LABELLED_EXCESS_MAG = 5.5;
/** Stars of the first magnitude are always labelled, and before deep-sky objects. */
const BRIGHT_STAR_MAG = 1.5;
/** The names of fainter stars are too obscure to help in finding a target. */
const FAINTEST_LABELLED_MAG = 4.4;

function createStarLayer(scene: SkyScene, chart: StarChart): SkyLayer {
  const entries = chart.namedStars.map((star) => {
    const target: SkyTarget = { kind: "star", star };
    return {
      star,
      target,
      key: getTargetKey(target),
      direction: convertEquatorialToVector(star),
      radiusDeg: 0,
      maxFovDeg: FULL_SKY_FOV_DEG,
    };
  });
  const listCandidates = createViewCuller(entries);
  return {
    order: "stars",
    objects: [createStarPoints(scene.uniforms, chart.domeStars)],
    update({ projection, limitingMag, view }) {
      const labels: SkyLabel[] = [];
      for (const { star, target, key, direction } of listCandidates(view)) {
        const excessMag = limitingMag - star.mag;
        const isBright = star.mag < BRIGHT_STAR_MAG;
        if (excessMag < SELECTABLE_EXCESS_MAG && !isBright) continue;
        const anchor = projectDirection(projection, direction);
        if (!isInViewport(projection, anchor)) continue;
        labels.push({
          key,
          target,
          anchor,
          text: star.name,
          style: LABEL_STYLE,
          markRadius: 1 + excessMag / 2,
          priority: LABEL_PRIORITIES[isBright ? "brightStar" : "faintStar"] + excessMag,
          isTextHidden:
            !isBright && (excessMag < LABELLED_EXCESS_MAG || star.mag > FAINTEST_LABELLED_MAG),
        });
      }
      return labels;
    },
  };
}

/** The stars to magnitude 8 and their names. */
export function StarLayer(): null {
  const chart = useStarChart();
  useSkyLayer(useCallback((scene) => chart && createStarLayer(scene, chart), [chart]));
  return null;
}
