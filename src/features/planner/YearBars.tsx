import { memo, type ReactNode } from "react";
import { G, Line, Path } from "react-native-svg";

import { ChartLabel } from "@/components/ChartLabel";
import type { YearPlanNight } from "@/planning/yearPlan";
import { isUsableNauticalNight } from "@/planning/yearSummary";
import { usePalette } from "@/theme/usePalette";

export const BASELINE_Y = 136;
const TOP_MARGIN = 8;
const NAUTICAL_MARK_HEIGHT = 2;
const MAX_TICK_COUNT = 3;

interface YearBarsProps {
  nights: readonly YearPlanNight[];
  width: number;
}

function listTickHours(maxHours: number): number[] {
  const stepHours = Math.ceil(maxHours / MAX_TICK_COUNT);
  const tickCount = Math.floor(maxHours / stepHours);
  return Array.from({ length: tickCount }, (_, index) => (index + 1) * stepHours);
}

/** One bar per night from x = 0, with the hour scale to the left of it. */
export const YearBars = memo(function YearBars({ nights, width }: YearBarsProps): ReactNode {
  const palette = usePalette();
  const maxHours = Math.ceil(Math.max(...nights.map(({ usableHours }) => usableHours)));
  const pointsPerHour = (BASELINE_Y - TOP_MARGIN) / maxHours;

  // A bar is under a point wide, so each series is one stepped outline, which has no seams.
  function createBarsPath(baseY: number, getHeight: (night: YearPlanNight) => number): string {
    const steps = nights.map((night, index) => {
      const endX = ((index + 1) / nights.length) * width;
      return `V${(baseY - getHeight(night)).toFixed(1)}H${endX.toFixed(2)}`;
    });
    return `M0 ${baseY}${steps.join("")}V${baseY}Z`;
  }

  return (
    <G>
      {[0, ...listTickHours(maxHours)].map((hours) => (
        <G key={hours} transform={`translate(0 ${BASELINE_Y - hours * pointsPerHour})`}>
          <Line x1={0} x2={width} y1={0} y2={0} stroke={palette.track} />
          <ChartLabel x={-6} y={4} textAnchor="end">{`${hours} h`}</ChartLabel>
        </G>
      ))}
      <Path
        d={createBarsPath(BASELINE_Y, (night) => night.usableHours * pointsPerHour)}
        fill={palette.muted}
      />
      <Path
        d={createBarsPath(BASELINE_Y, (night) => night.moonFreeHours * pointsPerHour)}
        fill={palette.accent}
      />
      <Path
        d={createBarsPath(BASELINE_Y + 2 * NAUTICAL_MARK_HEIGHT, (night) =>
          isUsableNauticalNight(night) ? NAUTICAL_MARK_HEIGHT : 0,
        )}
        fill={palette.deepSky}
      />
    </G>
  );
});
