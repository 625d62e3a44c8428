import { useMemo, type ReactNode } from "react";
import { Circle, Path } from "react-native-svg";

import { createLinePath, getChartRange } from "@/components/chartGeometry";
import { useNight } from "@/state/NightContext";
import { usePalette } from "@/theme/usePalette";
import { interpolateLinear } from "@/utils/math";

import { getBodyAltitudeDeg, sampleBodyAltitudes } from "./bodyAltitudes";
import { NightChart, type GetX } from "./NightChart";

const CHART_HEIGHT = 84;
const CHART_PADDING = 9;

/** The Sun's altitude, scaled to fill the chart, with a dot where each twilight stage begins. */
export function SunCurve(): ReactNode {
  const palette = usePalette();
  const { night } = useNight();
  const samples = useMemo(() => sampleBodyAltitudes(night, "sun"), [night]);
  const maxAltDeg = Math.max(...samples.map(({ altDeg }) => altDeg));

  function getY(altDeg: number): number {
    const depthFraction = (maxAltDeg - altDeg) / (maxAltDeg - night.minSunAltDeg);
    return interpolateLinear(CHART_PADDING, CHART_HEIGHT - CHART_PADDING, depthFraction);
  }

  function renderMarks(getX: GetX): ReactNode {
    const path = createLinePath(samples.map(({ timeMs, altDeg }) => [getX(timeMs), getY(altDeg)]));
    return (
      <>
        <Path d={path} fill="none" stroke={palette.accent} strokeWidth={1.5} />
        {night.twilightBands.slice(1).map(({ startMs }) => (
          <Circle
            key={startMs}
            cx={getX(startMs)}
            cy={getY(getBodyAltitudeDeg(night, "sun", startMs))}
            r={3}
            fill={palette.value}
          />
        ))}
      </>
    );
  }

  return (
    <NightChart
      label="The Sun's path through the twilight stages, whose times are listed below"
      range={getChartRange(night)}
      height={CHART_HEIGHT}
      renderMarks={renderMarks}
    />
  );
}
