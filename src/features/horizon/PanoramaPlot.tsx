import type { ReactNode } from "react";
import Svg, { Circle, Defs, Line, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { createAreaPath, createLinePath, type ChartPoint } from "@/components/chartGeometry";
import { ChartLabel } from "@/components/ChartLabel";
import { useSvgId } from "@/components/useSvgId";
import { formatDegrees } from "@/formats/quantities";
import { HORIZON_STEP_DEG } from "@/models/site";
import { MIN_USABLE_ALT_DEG } from "@/planning/horizon";
import { usePalette } from "@/theme/usePalette";

const GRID_ALTITUDES_DEG = [MIN_USABLE_ALT_DEG, 45, 70];
const GRID_AZIMUTHS_DEG = [90, 180, 270];

interface PanoramaPlotProps {
  altitudesDeg: readonly number[];
  width: number;
  height: number;
}

/** The skyline against a dusk sky, from north through east back to north, and from 0° to 90° high. */
export function PanoramaPlot({ altitudesDeg, width, height }: PanoramaPlotProps): ReactNode {
  const palette = usePalette();
  const gradientId = useSvgId();
  const getX = (azDeg: number): number => (azDeg / 360) * width;
  const getY = (altDeg: number): number => (1 - altDeg / 90) * (height - 2) + 1;
  const points = [...altitudesDeg, altitudesDeg[0]].map((altDeg, index): ChartPoint => [
    getX(index * HORIZON_STEP_DEG),
    getY(altDeg),
  ]);
  const gridPath = [
    ...GRID_AZIMUTHS_DEG.map((azDeg) => `M${getX(azDeg)} 0V${height}`),
    ...GRID_ALTITUDES_DEG.map((altDeg) => `M0 ${getY(altDeg)}H${width}`),
  ].join("");
  const floorY = getY(MIN_USABLE_ALT_DEG);

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.astronomicalSky} />
          <Stop offset={0.5} stopColor={palette.nauticalSky} />
          <Stop offset={1} stopColor={palette.daySky} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      <Path d={createAreaPath(points, height)} fill={palette.background} />
      <Path d={gridPath} stroke={palette.border} />
      <Line
        x1={0}
        x2={width}
        y1={floorY}
        y2={floorY}
        stroke={palette.body}
        strokeOpacity={0.7}
        strokeDasharray="3 4"
      />
      <Path
        d={createLinePath(points)}
        fill="none"
        stroke={palette.accent}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {points.map(([x, y], index) => (
        <Circle key={index} cx={x} cy={y} r={1.8} fill={palette.value} />
      ))}
      {GRID_ALTITUDES_DEG.map((altDeg) => (
        <ChartLabel key={altDeg} x={6} y={getY(altDeg) - 4} color="title">
          {formatDegrees(altDeg)}
        </ChartLabel>
      ))}
    </Svg>
  );
}
