import type { Projection } from "@/astronomy/projection";
import { RADIANS_PER_DEGREE } from "@/utils/math";

export interface ScaleBar {
  label: string;
  /** In points. */
  width: number;
}

export const MAX_SCALE_BAR_WIDTH = 64;

const UNITS = [
  { symbol: "°", unitDeg: 1 },
  { symbol: "′", unitDeg: 1 / 60 },
  { symbol: "″", unitDeg: 1 / 3600 },
];

/** Longest first. */
const STEPS = UNITS.flatMap(({ symbol, unitDeg }) =>
  [30, 20, 10, 5, 2, 1].map((count) => ({ label: count + symbol, angleDeg: count * unitDeg })),
);

/** Returns the longest round angle that fits the bar, at the scale of the view's centre. */
export function computeScaleBar({ scale }: Pick<Projection, "scale">): ScaleBar {
  const pointsPerDegree = scale * RADIANS_PER_DEGREE;
  const { label, angleDeg } =
    STEPS.find((step) => step.angleDeg * pointsPerDegree <= MAX_SCALE_BAR_WIDTH) ??
    STEPS[STEPS.length - 1];
  return { label, width: angleDeg * pointsPerDegree };
}
