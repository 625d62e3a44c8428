import type { ReactNode } from "react";
import { Circle, Defs, Line, LinearGradient, Path, Stop } from "react-native-svg";

import type { Night } from "@/astronomy/night";
import { computeTargetPath, getPathAltitudeDeg } from "@/astronomy/targetPath";
import { getAltitudeY, PLOT_HEIGHT } from "@/components/AltitudePlot";
import {
  createAreaPath,
  createLinePath,
  getChartRange,
  getTimeX,
  type ChartPoint,
} from "@/components/chartGeometry";
import { ChartLabel } from "@/components/ChartLabel";
import { useSvgId } from "@/components/useSvgId";
import { getObjectShortName } from "@/formats/objectText";
import type { Interval } from "@/models/interval";
import { findMeridianCrossingMs } from "@/planning/nightSchedule";
import { FONT_FAMILY } from "@/theme/typography";
import { usePalette } from "@/theme/usePalette";
import { interpolateLinear } from "@/utils/math";

import type { PlannedBlock } from "./plannedTarget";

const SEGMENT_COUNT = 60;
/** The mean advance of a label's characters. SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 7.4;
const LABEL_HEIGHT = 26;

interface BlockCurveProps {
  block: PlannedBlock;
  night: Night;
  width: number;
  isProposal: boolean;
}

/** One block under its target's altitude curve, which continues faintly through the night. */
export function BlockCurve({ block, night, width, isProposal }: BlockCurveProps): ReactNode {
  const palette = usePalette();
  const gradientId = useSvgId();
  const color = palette[block.color];
  const range = getChartRange(night);
  const path = computeTargetPath(block, night);

  const getPoint = (timeMs: number): ChartPoint => [
    getTimeX(timeMs, range, width),
    getAltitudeY(getPathAltitudeDeg(path, timeMs)),
  ];
  const samplePoints = ({ startMs, endMs }: Interval): ChartPoint[] =>
    Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
      getPoint(interpolateLinear(startMs, endMs, index / SEGMENT_COUNT)),
    );

  const points = samplePoints(block);
  const [startX, startY] = points[0];
  const [endX] = points[SEGMENT_COUNT];
  const label = [getObjectShortName(block.dso), block.dso.designation].find(
    (text) => text.length * CHARACTER_WIDTH <= endX - startX,
  );
  const crossingMs = findMeridianCrossingMs(block, night);

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={isProposal ? 0.2 : 0.5} />
          <Stop offset={1} stopColor={color} stopOpacity={isProposal ? 0.04 : 0.14} />
        </LinearGradient>
      </Defs>
      <Path
        d={createLinePath(samplePoints(range))}
        fill="none"
        stroke={color}
        strokeOpacity={0.25}
      />
      <Path d={createAreaPath(points, PLOT_HEIGHT)} fill={`url(#${gradientId})`} />
      <Path
        d={createLinePath(points)}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={isProposal ? "1 5" : undefined}
      />
      <Line x1={startX} x2={startX} y1={startY} y2={PLOT_HEIGHT} stroke={palette.nightSky} />
      {crossingMs !== null && <MeridianMark point={getPoint(crossingMs)} />}
      {label && (
        <ChartLabel
          x={(startX + endX) / 2}
          y={PLOT_HEIGHT - 9}
          textAnchor="middle"
          color="title"
          fontFamily={FONT_FAMILY.strong}
        >
          {label}
        </ChartLabel>
      )}
    </>
  );
}

function MeridianMark({ point: [x, y] }: { point: ChartPoint }): ReactNode {
  const { value: color } = usePalette();
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={y}
        y2={PLOT_HEIGHT - LABEL_HEIGHT}
        stroke={color}
        strokeOpacity={0.6}
        strokeDasharray="3 3"
      />
      <Circle cx={x} cy={y} r={3.5} fill={color} />
    </>
  );
}
