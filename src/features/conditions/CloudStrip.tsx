import type { ReactNode } from "react";
import { Rect } from "react-native-svg";

import { ChartLabel } from "@/components/ChartLabel";
import { ChartLegend, type LegendEntry } from "@/components/ChartLegend";
import { Column } from "@/components/Stack";
import { findForecastIntervals } from "@/planning/clearSky";
import type { HourSlot } from "@/planning/hourSlots";
import { useTimeFormat } from "@/state/useTimeFormat";
import { usePalette } from "@/theme/usePalette";

import { getBarExtent, NightChart, type GetX } from "./NightChart";
import { useHourSlots } from "./useHourSlots";

const CHART_HEIGHT = 80;
const BASELINE_Y = 71;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = 64;
const CLEAR_LINE_HEIGHT = 4;

const LEGEND_ENTRIES: readonly LegendEntry[] = [
  { label: "Cloud cover", color: "cloud", mark: "area" },
  { label: "Clear", color: "good", mark: "line" },
];

function CloudBar({ slot, getX }: { slot: HourSlot; getX: GetX }): ReactNode {
  const palette = usePalette();
  const cloudPct = slot.hour?.cloudTotal ?? null;
  const { x, width } = getBarExtent(slot, getX);
  if (cloudPct === null) {
    return (
      <ChartLabel x={x + width / 2} y={BASELINE_Y} textAnchor="middle">
        ?
      </ChartLabel>
    );
  }
  const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * cloudPct) / 100);
  return (
    <Rect
      x={x}
      y={BASELINE_Y - height}
      width={width}
      height={height}
      rx={Math.min(4, height / 2)}
      fill={palette.cloud}
      opacity={0.9}
    />
  );
}

/** Total cloud as one bar per hour, with a line under the clear hours. */
export function CloudStrip(): ReactNode {
  const palette = usePalette();
  const { range, slots } = useHourSlots();
  const { formatInterval } = useTimeFormat();
  const hours = slots.flatMap(({ hour }) => hour ?? []);
  const clearIntervals = findForecastIntervals(hours, "clear");

  function renderMarks(getX: GetX): ReactNode {
    return (
      <>
        {slots.map((slot) => (
          <CloudBar key={slot.startMs} slot={slot} getX={getX} />
        ))}
        {clearIntervals.map((interval) => (
          <Rect
            key={interval.startMs}
            {...getBarExtent(interval, getX)}
            y={BASELINE_Y + 3}
            height={CLEAR_LINE_HEIGHT}
            rx={CLEAR_LINE_HEIGHT / 2}
            fill={palette.good}
          />
        ))}
      </>
    );
  }

  return (
    <Column gap="xs">
      <NightChart
        label={`Cloud by hour. Clear hours: ${clearIntervals.map(formatInterval).join(", ") || "none"}`}
        range={range}
        height={CHART_HEIGHT}
        renderMarks={renderMarks}
      />
      <ChartLegend entries={LEGEND_ENTRIES} />
    </Column>
  );
}
