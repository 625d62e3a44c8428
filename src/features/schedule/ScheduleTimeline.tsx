import type { ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { AltitudeGridLabels, AltitudeGridLines, PLOT_HEIGHT } from "@/components/AltitudePlot";
import { getChartRange, getTimeX } from "@/components/chartGeometry";
import { ChartLegend, type LegendEntry } from "@/components/ChartLegend";
import { Icon } from "@/components/Icon";
import { MoonDisc } from "@/components/MoonDisc";
import { NightBands } from "@/components/NightBands";
import { Column } from "@/components/Stack";
import { TimeAxis } from "@/components/TimeAxis";
import { useLayoutWidth } from "@/components/useLayoutWidth";
import { ZoneCaption } from "@/components/ZoneCaption";
import { formatMoonTimes } from "@/formats/moonText";
import { formatPercent } from "@/formats/quantities";
import type { Interval } from "@/models/interval";
import { findMeridianCrossingMs, type ScheduleConditions } from "@/planning/nightSchedule";
import { useNowMs } from "@/state/useClock";
import { useTimeFormat } from "@/state/useTimeFormat";
import { RADIUS, SPACING } from "@/theme/metrics";
import { applyOpacity } from "@/theme/palettes";
import { createStylesHook } from "@/theme/usePalette";
import { intersectIntervals } from "@/utils/intervals";

import { BlockCurve } from "./BlockCurve";
import type { PlannedBlock } from "./plannedTarget";

const MARKER_SIZE = 16;
const CLOUD_ICON_SPACING = 36;

interface ScheduleTimelineProps {
  blocks: readonly PlannedBlock[];
  conditions: ScheduleConditions;
  /** Draws the blocks dotted, because they are not stored yet. */
  isProposal?: boolean;
}

/** The night from sunset to sunrise: twilight, each block's altitude, cloud, and the Moon below. */
export function ScheduleTimeline({
  blocks,
  conditions,
  isProposal = false,
}: ScheduleTimelineProps): ReactNode {
  const styles = useStyles();
  const { formatTime, formatInterval } = useTimeFormat();
  const nowMs = useNowMs();
  const [width, handleLayout] = useLayoutWidth();

  const { night } = conditions;
  const range = getChartRange(night);
  const cloudIntervals = intersectIntervals(conditions.cloudIntervals, [night.window ?? range]);
  const moonIntervals = intersectIntervals(night.moonUpIntervals, [range]);
  const isInRange = (timeMs: number): boolean => timeMs > range.startMs && timeMs < range.endMs;
  const moonEventTimesMs = moonIntervals
    .flatMap(({ startMs, endMs }) => [startMs, endMs])
    .filter(isInRange);
  const getX = (timeMs: number): number => getTimeX(timeMs, range, width);
  const getSpan = ({ startMs, endMs }: Interval): { left: number; width: number } => ({
    left: getX(startMs),
    width: getX(endMs) - getX(startMs),
  });

  const moonText = `Moon ${formatPercent(night.moonIlluminatedFraction)}, ${formatMoonTimes(night, formatTime, nowMs)}`;
  const cloudTexts = cloudIntervals.map((interval) => `Cloud ${formatInterval(interval)}`);
  const legend: LegendEntry[] = [{ label: moonText, color: "moonLit", mark: "line" }];
  if (blocks.some((block) => findMeridianCrossingMs(block, night)))
    legend.push({ label: "Meridian", color: "value", mark: "dashed" });
  if (isInRange(nowMs)) legend.push({ label: "Now", color: "good", mark: "line" });
  if (cloudIntervals.length > 0) legend.push({ label: "Cloud", color: "muted", mark: "area" });

  return (
    <>
      <Column
        accessible
        role="img"
        aria-label={["Timeline of the night", moonText, ...cloudTexts].join(". ")}
        gap="sm"
      >
        <View onLayout={handleLayout} style={width === 0 && styles.unmeasured}>
          <View style={styles.plot}>
            <Svg width={width} height={PLOT_HEIGHT}>
              <NightBands night={night} range={range} width={width} height={PLOT_HEIGHT} />
              <AltitudeGridLines width={width} />
              {blocks.map((block) => (
                <BlockCurve
                  key={block.startMs}
                  block={block}
                  night={night}
                  width={width}
                  isProposal={isProposal}
                />
              ))}
              <AltitudeGridLabels width={width} />
            </Svg>
            {cloudIntervals.map(getSpan).map((span, index) => (
              <View key={index} style={[styles.cloud, span]}>
                {Array.from(
                  { length: Math.round(span.width / CLOUD_ICON_SPACING) },
                  (_, iconIndex) => (
                    <Icon key={iconIndex} name="cloud" size={MARKER_SIZE} color="cloud" />
                  ),
                )}
              </View>
            ))}
            {isInRange(nowMs) && <View style={[styles.now, { left: getX(nowMs) }]} />}
          </View>
          <View style={styles.moonLane}>
            <View style={styles.moonTrack} />
            {moonIntervals.map((interval) => (
              <View key={interval.startMs} style={[styles.moonBar, getSpan(interval)]} />
            ))}
            {moonEventTimesMs.map((timeMs) => (
              <View
                key={timeMs}
                style={[styles.moonMarker, { left: getX(timeMs) - MARKER_SIZE / 2 }]}
              >
                <MoonDisc moon={night} size={MARKER_SIZE} />
              </View>
            ))}
          </View>
          <TimeAxis range={range} width={width} />
        </View>
        <ChartLegend entries={legend} />
      </Column>
      <ZoneCaption timeMs={night.solarMidnightMs} />
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  unmeasured: { opacity: 0 },
  plot: { height: PLOT_HEIGHT, borderRadius: RADIUS.control, overflow: "hidden" },
  cloud: {
    position: "absolute",
    height: PLOT_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-around",
    backgroundColor: applyOpacity(palette.muted, 0.5),
  },
  now: { position: "absolute", width: 1.5, height: PLOT_HEIGHT, backgroundColor: palette.good },
  moonLane: { height: MARKER_SIZE, marginTop: SPACING.xs, justifyContent: "center" },
  moonTrack: { height: 1, backgroundColor: palette.border },
  moonBar: {
    position: "absolute",
    height: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.moonLit,
  },
  moonMarker: { position: "absolute" },
}));
