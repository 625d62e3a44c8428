import { useMemo } from "react";

import type { ScheduleLimits } from "@/models/schedule";
import { findForecastIntervals } from "@/planning/clearSky";
import { roundUpToSlot, type ScheduleConditions } from "@/planning/nightSchedule";
import { useForecast } from "@/state/ForecastContext";
import { useActiveSite, useNight } from "@/state/NightContext";
import { useClockValue } from "@/state/useClock";

export const NO_LIMITS: ScheduleLimits = { earliestStartMs: null, latestEndMs: null };

/** Returns the conditions of the selected night at the active site. */
export function useScheduleConditions({
  earliestStartMs,
  latestEndMs,
}: ScheduleLimits = NO_LIMITS): ScheduleConditions {
  const { horizon } = useActiveSite();
  const { night } = useNight();
  const { scoringHours } = useForecast();
  const nowMs = useClockValue(roundUpToSlot);
  return useMemo(
    () => ({
      night,
      horizon,
      cloudIntervals: findForecastIntervals(scoringHours, "notClear"),
      nowMs,
      earliestStartMs,
      latestEndMs,
    }),
    [night, horizon, scoringHours, nowMs, earliestStartMs, latestEndMs],
  );
}
