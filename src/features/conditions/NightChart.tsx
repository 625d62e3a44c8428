import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";

import { getTimeX } from "@/components/chartGeometry";
import { NightBands } from "@/components/NightBands";
import { TimeAxis } from "@/components/TimeAxis";
import { useLayoutWidth } from "@/components/useLayoutWidth";
import type { Interval } from "@/models/interval";
import { useNight } from "@/state/NightContext";
import { useNowMs } from "@/state/useClock";
import { RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/usePalette";

const BAR_GAP = 4;

/** Converts an instant to a position along the chart. */
export type GetX = (timeMs: number) => number;

/** Returns the horizontal extent of a bar over `interval`, inset to leave a gap to its neighbours. */
export function getBarExtent(
  { startMs, endMs }: Interval,
  getX: GetX,
): { x: number; width: number } {
  return { x: getX(startMs) + BAR_GAP / 2, width: getX(endMs) - getX(startMs) - BAR_GAP };
}

interface NightChartProps {
  /** The spoken summary. */
  label: string;
  range: Interval;
  height: number;
  /** Returns the SVG marks that go over the twilight bands. */
  renderMarks(getX: GetX): ReactNode;
}

/** The frame of every chart on Conditions: twilight bands, a marker at the current time, an axis. */
export function NightChart({ label, range, height, renderMarks }: NightChartProps): ReactNode {
  const palette = usePalette();
  const { night } = useNight();
  const nowMs = useNowMs();
  const [width, handleLayout] = useLayoutWidth();
  const getX: GetX = (timeMs) => getTimeX(timeMs, range, width);
  const nowX = getX(nowMs);

  return (
    <View accessible role="img" aria-label={label} onLayout={handleLayout}>
      <View style={[styles.plot, { height }]}>
        {width > 0 && (
          <Svg width={width} height={height}>
            <NightBands night={night} range={range} width={width} height={height} />
            {renderMarks(getX)}
            {nowX > 0 && nowX < width && (
              <>
                <Line x1={nowX} x2={nowX} y2={height} stroke={palette.accent} strokeWidth={1.5} />
                <Path d={`M${nowX - 5} 0h10l-5 6Z`} fill={palette.accent} />
              </>
            )}
          </Svg>
        )}
      </View>
      <TimeAxis range={range} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({ plot: { borderRadius: RADIUS.cell, overflow: "hidden" } });
