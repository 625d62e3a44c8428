import { useMemo } from "react";

import { formatClockHour, formatClockTime, formatTimeZone } from "@/formats/time";
import type { Interval } from "@/models/interval";
import { getZoneOffsetMs } from "@/utils/civilDate";

import { useActiveSite } from "./NightContext";
import { useServices } from "./ServicesContext";
import { useSettings } from "./SettingsContext";

/** Formats instants in the active site's zone and the user's clock style. */
export interface TimeFormat {
  /** "20:04" or "8:04pm". */
  formatTime(timeMs: number): string;
  /** "20:00" or "8pm". */
  formatHour(timeMs: number): string;
  /** "20:04–05:34". */
  formatInterval(interval: Interval): string;
  /** Names the site's zone if the phone's clock differs from it at `timeMs`; otherwise `null`. */
  formatForeignZone(timeMs: number): string | null;
}

export function useTimeFormat(): TimeFormat {
  const { clock } = useServices();
  const { tz } = useActiveSite().site;
  const { is24HourClock } = useSettings().settings;

  return useMemo(() => {
    const format = { tz, is24HourClock };
    return {
      formatTime: (timeMs) => formatClockTime(timeMs, format),
      formatHour: (timeMs) => formatClockHour(timeMs, format),
      formatInterval: ({ startMs, endMs }) =>
        `${formatClockTime(startMs, format)}–${formatClockTime(endMs, format)}`,
      formatForeignZone: (timeMs) =>
        getZoneOffsetMs(timeMs, tz) === getZoneOffsetMs(timeMs, clock.getTimeZone())
          ? null
          : formatTimeZone(tz, timeMs),
    };
  }, [clock, tz, is24HourClock]);
}
