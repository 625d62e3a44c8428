import type { ReactNode } from "react";
import Svg from "react-native-svg";

import type { Interval } from "@/models/interval";
import { useActiveSite } from "@/state/NightContext";
import { useTimeFormat } from "@/state/useTimeFormat";
import { getWallClock, getZoneOffsetMs } from "@/utils/civilDate";
import { MS_PER_HOUR } from "@/utils/time";

import { getTimeX } from "./chartGeometry";
import { ChartLabel } from "./ChartLabel";

const AXIS_HEIGHT = 20;
const LABEL_HALF_WIDTH = 17;
const MIN_LABEL_SPACING = 48;
const STEP_OPTIONS_HOURS = [1, 2, 3, 4, 6];

/** Returns the instants in `range` at which the clock of zone `tz` shows a multiple of `stepHours`. */
function listTickTimesMs(range: Interval, tz: string, stepHours: number): number[] {
  const offsetMs = getZoneOffsetMs(range.startMs, tz);
  const firstHourMs = Math.ceil((range.startMs + offsetMs) / MS_PER_HOUR) * MS_PER_HOUR - offsetMs;
  const hourCount = Math.ceil((range.endMs - firstHourMs) / MS_PER_HOUR);
  const getHour = (timeMs: number): number => getWallClock(timeMs, tz).getUTCHours();
  return Array.from({ length: hourCount }, (_, index) => firstHourMs + index * MS_PER_HOUR).filter(
    // An hour that a clock change repeats is labelled once.
    (timeMs) =>
      getHour(timeMs) % stepHours === 0 && getHour(timeMs) !== getHour(timeMs - MS_PER_HOUR),
  );
}

/** Hour labels in the site's zone, placed under a chart of the same `range` and `width`. */
export function TimeAxis({ range, width }: { range: Interval; width: number }): ReactNode {
  const { tz } = useActiveSite().site;
  const { formatHour } = useTimeFormat();
  const hourWidth = getTimeX(range.startMs + MS_PER_HOUR, range, width);
  const stepHours =
    STEP_OPTIONS_HOURS.find((hours) => hours * hourWidth >= MIN_LABEL_SPACING) ?? 12;

  return (
    <Svg width={width} height={AXIS_HEIGHT} aria-hidden>
      {listTickTimesMs(range, tz, stepHours).map((timeMs) => {
        const x = getTimeX(timeMs, range, width);
        const isInside = x >= LABEL_HALF_WIDTH && x <= width - LABEL_HALF_WIDTH;
        return (
          isInside && (
            <ChartLabel key={timeMs} x={x} y={AXIS_HEIGHT - 3} textAnchor="middle">
              {formatHour(timeMs)}
            </ChartLabel>
          )
        );
      })}
    </Svg>
  );
}
