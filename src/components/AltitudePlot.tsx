import { memo, type ReactNode } from "react";
import { Circle, Defs, Line, LinearGradient, Path, Stop } from "react-native-svg";

import type { Night } from "@/astronomy/night";
import { computeTargetPath, getPathAltitudeDeg } from "@/astronomy/targetPath";
import { formatDegrees } from "@/formats/quantities";
import type { EquatorialPosition } from "@/models/coordinates";
import { sampleAltitudeCurve, type AltitudeSample } from "@/planning/altitudeCurve";
import { MIN_USABLE_ALT_DEG } from "@/planning/horizon";
import { computeVisibility } from "@/planning/visibility";
import { useActiveSite } from "@/state/NightContext";
import { usePalette } from "@/theme/usePalette";

import {
  createAreaPath,
  createLinePath,
  getChartRange,
  getTimeX,
  type ChartPoint,
} from "./chartGeometry";
import { ChartLabel } from "./ChartLabel";
import { NightBands } from "./NightBands";
import { useSvgId } from "./useSvgId";

export const PLOT_HEIGHT = 144;
const TOP_MARGIN = 8;
const SAMPLE_COUNT = 121;
const GRID_ALTITUDES_DEG = [30, 60];

export function getAltitudeY(altDeg: number): number {
  return PLOT_HEIGHT - (altDeg / 90) * (PLOT_HEIGHT - TOP_MARGIN);
}

export function AltitudeGridLines({ width }: { width: number }): ReactNode {
  const palette = usePalette();
  return GRID_ALTITUDES_DEG.map(getAltitudeY).map((y) => (
    <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={palette.border} />
  ));
}

export function AltitudeGridLabels({ width }: { width: number }): ReactNode {
  return GRID_ALTITUDES_DEG.map((altDeg) => (
    <ChartLabel
      key={altDeg}
      x={width - 6}
      y={getAltitudeY(altDeg) - 4}
      textAnchor="end"
      color="title"
    >
      {formatDegrees(altDeg)}
    </ChartLabel>
  ));
}

interface AltitudePlotProps {
  target: EquatorialPosition;
  night: Night;
  width: number;
}

/** The static SVG content of `AltitudeChart`: twilight, the target, the Moon and the horizon. */
export const AltitudePlot = memo(function AltitudePlot({
  target,
  night,
  width,
}: AltitudePlotProps): ReactNode {
  const palette = usePalette();
  const gradientId = useSvgId();
  const { horizon } = useActiveSite();
  const range = getChartRange(night);
  const samples = sampleAltitudeCurve(target, night, horizon, range, SAMPLE_COUNT);
  const { usableIntervals, transitMs } = computeVisibility(target, night, horizon);
  const transitAltDeg = getPathAltitudeDeg(computeTargetPath(target, night), transitMs);

  const getPoint = (timeMs: number, altDeg: number): ChartPoint => [
    getTimeX(timeMs, range, width),
    getAltitudeY(altDeg),
  ];
  const getTargetPoint = ({ timeMs, altDeg }: AltitudeSample): ChartPoint =>
    getPoint(timeMs, altDeg);
  const moonPoints = samples.map(({ timeMs, moonAltDeg }) => getPoint(timeMs, moonAltDeg));
  const horizonPoints = samples.map(({ timeMs, horizonAltDeg }) =>
    getPoint(timeMs, Math.max(horizonAltDeg, MIN_USABLE_ALT_DEG)),
  );
  const [transitX, transitY] = getPoint(transitMs, transitAltDeg);

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.accent} stopOpacity={0.38} />
          <Stop offset={1} stopColor={palette.accent} stopOpacity={0.1} />
        </LinearGradient>
      </Defs>
      <NightBands night={night} range={range} width={width} height={PLOT_HEIGHT} />
      <AltitudeGridLines width={width} />
      {usableIntervals.map((interval) => (
        <Path
          key={interval.startMs}
          d={createAreaPath(
            sampleAltitudeCurve(target, night, horizon, interval, SAMPLE_COUNT).map(getTargetPoint),
            PLOT_HEIGHT,
          )}
          fill={`url(#${gradientId})`}
        />
      ))}
      <Path
        d={createAreaPath(horizonPoints, PLOT_HEIGHT)}
        fill={palette.background}
        fillOpacity={0.8}
      />
      <Path
        d={createLinePath(horizonPoints)}
        fill="none"
        stroke={palette.cloud}
        strokeOpacity={0.7}
      />
      <Path
        d={createLinePath(moonPoints)}
        fill="none"
        stroke={palette.moonLit}
        strokeDasharray="3 4"
      />
      <Path
        d={createLinePath(samples.map(getTargetPoint))}
        fill="none"
        stroke={palette.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={transitX} cy={transitY} r={4} fill={palette.value} />
      <AltitudeGridLabels width={width} />
    </>
  );
});
