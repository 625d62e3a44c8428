import { useCallback } from "react";
import { MathUtils, type Mesh } from "three";

import { convertHorizontalToVector } from "@/astronomy/frames";
import { computeScreenAngleRad, isInViewport, projectDirection } from "@/astronomy/projection";
import type { TrackPoint } from "@/planning/targetPass";
import { useTimeFormat, type TimeFormat } from "@/state/useTimeFormat";
import { skyColors } from "@/theme/skyColors";

import type { LabelStyle } from "../labelBatch";
import { createLineMesh, listArcs } from "../lineMesh";
import { parseColor } from "../materials";
import { LABEL_PRIORITIES, type SkyLabel, type SkyLayer } from "../skyLayer";
import type { SkyScene } from "../skyScene";
import { SpriteBatch } from "../spriteBatch";
import { useSkyLayer } from "../useSkyLayer";

const LABEL_STYLE: LabelStyle = {
  font: "body",
  fontSize: 12,
  color: parseColor(skyColors.selection),
};
/** The track fades out on zooming in, where it would cross the target's picture. */
const FADE_FOV_DEG = [12, 25] as const;
const DOT_RADIUS = 2.5;

const DOT_FRAGMENT_SHADER = /* glsl */ `
  void main() {
    gl_FragColor = encodePaint(vColor.rgb, vColor.a * computeStroke(length(vOffset), 2.0 * vParameters.x));
  }
`;

function createTrackLayer(
  scene: SkyScene,
  track: readonly TrackPoint[],
  { formatHour }: TimeFormat,
): SkyLayer {
  const darkTrack = track.filter((point) => point.isDark);
  const hourMarks = darkTrack
    .filter((point) => point.isWholeHour)
    .map((point) => ({
      text: formatHour(point.timeMs),
      direction: convertHorizontalToVector(point),
      nextDirection: convertHorizontalToVector(track[(track.indexOf(point) + 1) % track.length]),
    }));
  const opacity = { value: 0 };
  const createLine = (points: readonly TrackPoint[], width: number): Mesh =>
    createLineMesh(scene.uniforms, listArcs(points.map(convertHorizontalToVector)), {
      frame: "horizontal",
      color: skyColors.selection,
      width,
      opacity,
    });
  const dots = new SpriteBatch(scene.uniforms, track.length, {
    fragmentShader: DOT_FRAGMENT_SHADER,
  });

  return {
    order: "deepSky",
    objects: [createLine(track, 0.35), createLine(darkTrack, 1.4), dots.mesh],
    update({ horizontalProjection, fovDeg }) {
      const fade = MathUtils.smoothstep(fovDeg, ...FADE_FOV_DEG);
      opacity.value = 0.75 * fade;
      dots.clear();
      return hourMarks.flatMap(({ text, direction, nextDirection }): SkyLabel[] => {
        const anchor = projectDirection(horizontalProjection, direction);
        if (fade === 0 || !isInViewport(horizontalProjection, anchor)) return [];
        dots.add({
          ...anchor,
          halfWidth: DOT_RADIUS + 1,
          halfHeight: DOT_RADIUS + 1,
          color: LABEL_STYLE.color,
          opacity: fade,
          parameters: [DOT_RADIUS],
        });
        const angleRad = computeScreenAngleRad(horizontalProjection, direction, nextDirection);
        const preferredSide = Math.abs(Math.tan(angleRad)) < 0.5 ? "above" : "right";
        const priority = LABEL_PRIORITIES.track;
        return [
          {
            key: text,
            text,
            anchor,
            priority,
            style: LABEL_STYLE,
            markRadius: DOT_RADIUS,
            preferredSide,
          },
        ];
      });
    },
  };
}

/** A target's path across the sky, bolder and marked with the hours during the imaging window. */
export function TrackLayer({ track }: { track: readonly TrackPoint[] }): null {
  const timeFormat = useTimeFormat();
  useSkyLayer(
    useCallback((scene) => createTrackLayer(scene, track, timeFormat), [track, timeFormat]),
  );
  return null;
}
