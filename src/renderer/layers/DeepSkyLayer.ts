import { useCallback, useState } from "react";
import { MathUtils } from "three";

import { convertEquatorialToVector } from "@/astronomy/frames";
import { computeMaxFovDeg } from "@/astronomy/levelOfDetail";
import {
  computePointsPerDegree,
  isInViewport,
  projectDirection,
  type ScreenPoint,
} from "@/astronomy/projection";
import { createViewCuller, type Cullable } from "@/astronomy/viewCuller";
import { getObjectShortName, getObjectTitle } from "@/formats/objectText";
import type { Dso } from "@/models/dso";
import { useRequiredAsyncResult } from "@/state/useAsyncResult";
import { FADE_DURATION_MS } from "@/theme/metrics";
import { skyColors } from "@/theme/skyColors";
import { interpolateLinear } from "@/utils/math";
import { runInChunks } from "@/utils/runInChunks";

import {
  computeSymbolHalfHeight,
  createSymbolSprite,
  SYMBOL_FRAGMENT_SHADER,
} from "../deepSkySymbols";
import { FadeIn } from "../fadeIn";
import type { LabelStyle } from "../labelBatch";
import { computeDsoRadius, getRadiusDeg } from "../marks";
import { parseColor } from "../materials";
import { LABEL_PRIORITIES, type SkyLabel, type SkyLayer } from "../skyLayer";
import type { SkyScene } from "../skyScene";
import { SpriteBatch } from "../spriteBatch";
import { useSkyLayer } from "../useSkyLayer";

interface DeepSkyEntry extends Cullable {
  dso: Dso;
  text: string;
}

const LABEL_STYLE: LabelStyle = {
  font: "body",
  fontSize: 12,
  color: parseColor(skyColors.deepSky),
};
const MAX_SYMBOL_COUNT = 48;
/** A symbol too near a more prominent one is omitted. The spacing, in points, grows with the field. */
const SYMBOL_SPACING = [20, 46] as const;
const SPACING_FOV_DEG = [4, 40] as const;
/** A symbol fades in over this fraction of the field of view at which it appears. */
const FADE_FRACTION = 0.04;

function createEntry(dso: Dso): DeepSkyEntry {
  const shortName = getObjectShortName(dso);
  return {
    dso,
    text: shortName === dso.constellation ? getObjectTitle(dso) : shortName,
    direction: convertEquatorialToVector(dso),
    maxFovDeg: computeMaxFovDeg(dso),
    radiusDeg: getRadiusDeg(dso),
  };
}

function computeSymbolSpacing(fovDeg: number): number {
  return interpolateLinear(...SYMBOL_SPACING, MathUtils.smoothstep(fovDeg, ...SPACING_FOV_DEG));
}

function isCrowded({ x, y }: ScreenPoint, labels: readonly SkyLabel[], spacing: number): boolean {
  for (const { anchor } of labels) {
    if (Math.abs(anchor.y - y) < spacing && Math.abs(anchor.x - x) < spacing) return true;
  }
  return false;
}

function createDeepSkyLayer(
  scene: SkyScene,
  entries: readonly DeepSkyEntry[],
  fadeIn: FadeIn,
): SkyLayer {
  const listCandidates = createViewCuller(entries);
  const symbols = new SpriteBatch(scene.uniforms, MAX_SYMBOL_COUNT, {
    fragmentShader: SYMBOL_FRAGMENT_SHADER,
  });
  return {
    order: "deepSky",
    objects: [symbols.mesh],
    update({ projection, fovDeg, view, frameTimeMs }) {
      const labels: SkyLabel[] = [];
      const spacing = computeSymbolSpacing(fovDeg);
      const layerOpacity = fadeIn.advanceOpacity(scene, frameTimeMs);
      symbols.clear();
      for (const entry of listCandidates(view)) {
        const { dso, text, direction, maxFovDeg } = entry;
        if (maxFovDeg <= fovDeg || labels.length === MAX_SYMBOL_COUNT) break;
        const anchor = projectDirection(projection, direction);
        const markRadius = computeDsoRadius(dso, computePointsPerDegree(projection, anchor));
        if (!isInViewport(projection, anchor, markRadius)) continue;
        if (isCrowded(anchor, labels, spacing)) continue;

        const fade = Math.min((1 - fovDeg / maxFovDeg) / FADE_FRACTION, 1);
        const sprite = createSymbolSprite(projection, entry, anchor, markRadius);
        sprite.opacity *= fade * layerOpacity;
        symbols.add(sprite);
        labels.push({
          key: dso.id,
          target: { kind: "dso", dso },
          text,
          style: LABEL_STYLE,
          anchor,
          markRadius,
          isOutline: true,
          outlineHalfHeight: computeSymbolHalfHeight(sprite),
          priority: LABEL_PRIORITIES.deepSky + maxFovDeg / 2,
          isTextHidden: fade < 1,
        });
      }
      return labels;
    },
  };
}

/** Symbols and names for `objects`, which must be memoised. More of them appear on zooming in. */
export function DeepSkyLayer({ objects }: { objects: readonly Dso[] }): null {
  const { latestValue: entries } = useRequiredAsyncResult(
    useCallback(
      (signal: AbortSignal) => runInChunks(objects, (batch) => batch.map(createEntry), { signal }),
      [objects],
    ),
  );
  // The symbols fade in with their labels, once: a change of `objects` does not restart it.
  const [fadeIn] = useState(() => new FadeIn(FADE_DURATION_MS));
  useSkyLayer(
    useCallback(
      (scene) => entries && createDeepSkyLayer(scene, entries, fadeIn),
      [entries, fadeIn],
    ),
  );
  return null;
}
