import type { ReactNode } from "react";
import Svg, { Line, Path } from "react-native-svg";

import {
  createAreaPath,
  createLinePath,
  getChartRange,
  getTimeX,
  type ChartPoint,
} from "@/components/chartGeometry";
import { sampleAltitudeCurve } from "@/planning/altitudeCurve";
import { computeVisibility } from "@/planning/visibility";
import { usePalette } from "@/theme/usePalette";
import { intersectIntervals } from "@/utils/intervals";

import type { ListedTarget } from "./useTargetList";

const WIDTH = 220;
const HEIGHT = 20;
const SAMPLE_COUNT = 17;

/** The target's altitude during the usable time that was scored, on an axis from sunset to sunrise. */
export function AltitudeSparkline({ target }: { target: ListedTarget }): ReactNode {
  const { dso, night, horizon, startMs = night.startMs } = target;
  const palette = usePalette();
  const range = getChartRange(night);
  const { usableIntervals } = computeVisibility(dso, night, horizon);
  const scoredIntervals = intersectIntervals(usableIntervals, [{ startMs, endMs: night.endMs }]);
  const curves = scoredIntervals.map((interval) =>
    sampleAltitudeCurve(dso, night, horizon, interval, SAMPLE_COUNT).map(
      ({ timeMs, altDeg }): ChartPoint => [
        getTimeX(timeMs, range, WIDTH),
        HEIGHT - (altDeg / 90) * (HEIGHT - 1),
      ],
    ),
  );

  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none"
      aria-hidden
    >
      <Line x1={0} x2={WIDTH} y1={HEIGHT - 0.5} y2={HEIGHT - 0.5} stroke={palette.track} />
      <Path
        d={curves.map((points) => createAreaPath(points, HEIGHT)).join("")}
        fill={palette.accentFill}
      />
      <Path
        d={curves.map(createLinePath).join("")}
        fill="none"
        stroke={palette.accent}
        strokeWidth={1.25}
      />
    </Svg>
  );
}
