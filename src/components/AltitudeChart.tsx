import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, Line } from "react-native-svg";

import type { Night } from "@/astronomy/night";
import { computeTargetPath, findPeakMs, getPathPosition } from "@/astronomy/targetPath";
import { formatCompassPoint } from "@/formats/compass";
import { formatDegrees } from "@/formats/quantities";
import type { EquatorialPosition } from "@/models/coordinates";
import { MIN_USABLE_ALT_DEG } from "@/planning/horizon";
import { computeVisibility } from "@/planning/visibility";
import { useActiveSite } from "@/state/NightContext";
import { useNowMs } from "@/state/useClock";
import { useTimeFormat } from "@/state/useTimeFormat";
import { RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/usePalette";
import { clamp, interpolateLinear } from "@/utils/math";

import { AltitudePlot, getAltitudeY, PLOT_HEIGHT } from "./AltitudePlot";
import { AppText, Strong } from "./AppText";
import { getChartRange, getTimeX } from "./chartGeometry";
import { ChartLegend, type LegendEntry } from "./ChartLegend";
import { createScrubGesture } from "./createScrubGesture";
import { Column, Row } from "./Stack";
import { TimeAxis } from "./TimeAxis";
import { useLayoutWidth } from "./useLayoutWidth";

const LEGEND: LegendEntry[] = [
  { label: "Target", color: "accent", mark: "line" },
  { label: "Moon", color: "moonLit", mark: "dashed" },
  { label: `Your horizon, or ${MIN_USABLE_ALT_DEG}°`, color: "cloud", mark: "line" },
];

interface AltitudeChartProps {
  target: EquatorialPosition;
  night: Night;
}

/** A target's altitude through `night` at the active site. A tap or a drag reads off any instant. */
export function AltitudeChart({ target, night }: AltitudeChartProps): ReactNode {
  const palette = usePalette();
  const { horizon } = useActiveSite();
  const { formatTime, formatInterval } = useTimeFormat();
  const nowMs = useNowMs();
  const [width, handleLayout] = useLayoutWidth();
  const [touchFraction, setTouchFraction] = useState<number>();

  const range = getChartRange(night);
  const path = computeTargetPath(target, night);
  const { usableIntervals } = computeVisibility(target, night, horizon);
  const usableText = usableIntervals.map(formatInterval).join(", ");

  function getCursor(): { label: string; timeMs: number } {
    if (touchFraction !== undefined) {
      return {
        label: "Altitude",
        timeMs: interpolateLinear(range.startMs, range.endMs, touchFraction),
      };
    }
    if (nowMs > range.startMs && nowMs < range.endMs) return { label: "Now", timeMs: nowMs };
    return { label: "Peak", timeMs: findPeakMs(path, night.window ?? range) };
  }

  const cursor = getCursor();
  const cursorX = getTimeX(cursor.timeMs, range, width);
  const { altDeg, azDeg } = getPathPosition(path, night, cursor.timeMs);

  const gesture = createScrubGesture(({ x }) => setTouchFraction(clamp(x / width, 0, 1)));

  return (
    <Column accessible gap="sm" testID="altitude-chart">
      <Row justify="space-between" gap="sm" canWrap style={styles.readout}>
        <AppText variant="caption">
          {cursor.label}{" "}
          <Strong>
            {formatDegrees(altDeg)} {formatCompassPoint(azDeg)}
          </Strong>{" "}
          at <Strong>{formatTime(cursor.timeMs)}</Strong>
        </AppText>
        <AppText variant="caption">
          {usableText ? (
            <>
              Usable <Strong>{usableText}</Strong>
            </>
          ) : (
            "No usable time"
          )}
        </AppText>
      </Row>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} aria-hidden onLayout={handleLayout}>
          <View style={styles.plot}>
            {width > 0 && (
              <Svg width={width} height={PLOT_HEIGHT}>
                <AltitudePlot target={target} night={night} width={width} />
                <Line
                  x1={cursorX}
                  x2={cursorX}
                  y1={0}
                  y2={PLOT_HEIGHT}
                  stroke={palette.value}
                  strokeOpacity={0.45}
                />
                <Circle
                  cx={cursorX}
                  cy={getAltitudeY(altDeg)}
                  r={5}
                  fill={palette.background}
                  stroke={palette.value}
                  strokeWidth={2}
                />
              </Svg>
            )}
          </View>
          <TimeAxis range={range} width={width} />
        </View>
      </GestureDetector>
      <ChartLegend entries={LEGEND} />
    </Column>
  );
}

const styles = StyleSheet.create({
  readout: { rowGap: 0 },
  plot: { height: PLOT_HEIGHT, borderRadius: RADIUS.control, overflow: "hidden" },
});
