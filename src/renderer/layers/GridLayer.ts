import { useCallback } from "react";
import { Vector2 } from "three";

import {
  convertEquatorialToVector,
  convertVectorToEquatorial,
  DEGREES_PER_HOUR,
} from "@/astronomy/frames";
import { projectDirection, type Projection } from "@/astronomy/projection";
import { skyColors } from "@/theme/skyColors";
import { normalizeDegrees } from "@/utils/math";

import type { LabelStyle } from "../labelBatch";
import { parseColor } from "../materials";
import { LABEL_PRIORITIES, type SkyLabel, type SkyLayer } from "../skyLayer";
import { createFullScreenMesh, type CoordinateFrame } from "../skyMaterials";
import type { SkyScene } from "../skyScene";
import { useSkyLayer } from "../useSkyLayer";

// Longitude is measured from a frame's x axis towards its y axis: RA, or 90° minus azimuth.

interface Grid {
  style: LabelStyle;
  /** Descending. Each divides 90°. */
  longitudeStepsDeg: readonly number[];
  formatLongitude(longitudeDeg: number): string;
}

const DEGREE_STEPS = [30, 15, 10, 5, 2, 1, 0.5, 0.2];
const MIN_LINES_PER_VIEW = 2.5;
const LABEL_OFFSETS = [-4, -3, -2, -1, 0, 1, 2, 3, 4];

function formatDegreeLabel(angleDeg: number): string {
  return `${Number(angleDeg.toFixed(1))}°`.replace("-", "−");
}

function formatRaLabel(raDeg: number): string {
  const minutes = Math.round((normalizeDegrees(raDeg) / DEGREES_PER_HOUR) * 60);
  return `${Math.floor(minutes / 60)}h${minutes % 60 ? ` ${minutes % 60}m` : ""}`;
}

const GRIDS: Record<CoordinateFrame, Grid> = {
  horizontal: {
    style: { font: "body", fontSize: 12, color: parseColor(skyColors.horizontalGrid) },
    longitudeStepsDeg: DEGREE_STEPS,
    formatLongitude: (longitudeDeg) => formatDegreeLabel(normalizeDegrees(90 - longitudeDeg)),
  },
  j2000: {
    style: { font: "body", fontSize: 12, color: parseColor(skyColors.equatorialGrid) },
    longitudeStepsDeg: [30, 15, 7.5, 5, 2.5, 1.25, 0.5, 0.25],
    formatLongitude: formatRaLabel,
  },
};

const FRAGMENT_SHADER = /* glsl */ `
  uniform vec2 uStepsDeg;
  uniform vec3 uColor;

  void main() {
    vec3 direction = getDirection();
    float circleRadius = length(direction.xy);
    vec2 angles = vec2(atan(direction.y, direction.x), atan(direction.z, circleRadius));
    vec2 steps = radians(uStepsDeg);
    vec2 spacing = steps * vec2(circleRadius, 1.0) * getLocalScale();
    vec2 distances = (fract(angles / steps + 0.5) - 0.5) * spacing;
    // Meridians fade where they crowd together at a pole.
    float meridian = computeStroke(distances.x, 0.7) * smoothstep(4.0, 24.0, spacing.x);
    gl_FragColor = encodePaint(uColor, 0.32 * max(meridian, computeStroke(distances.y, 0.7)));
  }
`;

function selectStepDeg(stepsDeg: readonly number[], spanDeg: number): number {
  const maxStepDeg = spanDeg / MIN_LINES_PER_VIEW;
  return stepsDeg.find((stepDeg) => stepDeg <= maxStepDeg) ?? stepsDeg[stepsDeg.length - 1];
}

/** Labels the lines that cross the grid cell at the centre of the view, midway between crossings. */
function listGridLabels(
  frame: CoordinateFrame,
  projection: Projection,
  steps: Vector2,
): SkyLabel[] {
  const { style, formatLongitude } = GRIDS[frame];
  const center = convertVectorToEquatorial(projection.orientation[2]);
  const column = Math.floor(center.raDeg / steps.x);
  const row = Math.floor(center.decDeg / steps.y);
  const createLabel = (text: string, columnIndex: number, rowIndex: number): SkyLabel => {
    const position = { raDeg: columnIndex * steps.x, decDeg: rowIndex * steps.y };
    const anchor = projectDirection(projection, convertEquatorialToVector(position));
    const key = `${frame} ${position.raDeg} ${position.decDeg}`;
    return { key, text, style, anchor, markRadius: 0, priority: LABEL_PRIORITIES.grid };
  };
  return [
    ...LABEL_OFFSETS.map((offset) => column + offset).map((index) =>
      createLabel(formatLongitude(index * steps.x), index, row + 0.5),
    ),
    ...LABEL_OFFSETS.map((offset) => row + offset)
      .filter((index) => Math.abs(index * steps.y) < 90)
      .map((index) => createLabel(formatDegreeLabel(index * steps.y), column + 0.5, index)),
  ];
}

function createGridLayer(scene: SkyScene, frame: CoordinateFrame): SkyLayer {
  const { style, longitudeStepsDeg } = GRIDS[frame];
  const stepsDeg = new Vector2();
  const mesh = createFullScreenMesh(scene.uniforms, frame, {
    fragmentShader: FRAGMENT_SHADER,
    uniforms: { uStepsDeg: { value: stepsDeg }, uColor: { value: style.color } },
  });
  return {
    order: "grid",
    objects: [mesh],
    update({ fovDeg, projection: j2000Projection, horizontalProjection }) {
      const projection = frame === "j2000" ? j2000Projection : horizontalProjection;
      const { x, y } = projection.orientation[2];
      stepsDeg.set(
        selectStepDeg(longitudeStepsDeg, fovDeg / Math.hypot(x, y)),
        selectStepDeg(DEGREE_STEPS, fovDeg),
      );
      return listGridLabels(frame, projection, stepsDeg);
    },
  };
}

/** A coordinate grid whose spacing follows the zoom. */
export function GridLayer({ frame }: { frame: CoordinateFrame }): null {
  useSkyLayer(useCallback((scene) => createGridLayer(scene, frame), [frame]));
  return null;
}
