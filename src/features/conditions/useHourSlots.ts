import { useMemo } from "react";

import type { Interval } from "@/models/interval";
import { createHourSlots, getConditionsRange, type HourSlot } from "@/planning/hourSlots";
import { useForecast } from "@/state/ForecastContext";
import { useActiveSite, useNight } from "@/state/NightContext";

/** Returns the hours that Conditions shows for the selected night, and the time that they span. */
export function useHourSlots(): { range: Interval; slots: HourSlot[] } {
  const { tz } = useActiveSite().site;
  const { night } = useNight();
  const { hours } = useForecast();
  return useMemo(() => {
    const range = getConditionsRange(night, tz);
    return { range, slots: createHourSlots(range, hours) };
  }, [night, tz, hours]);
}
