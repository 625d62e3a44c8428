import { useMemo } from "react";

import type { ScoringConditions } from "@/planning/ranking";
import { MS_PER_MINUTE } from "@/utils/time";

import { useForecast } from "./ForecastContext";
import { useActiveSite, useNight } from "./NightContext";
import { useClockValue } from "./useClock";

/** Hours are shown to 0.1, so a finer step would only reorder the list under the user's finger. */
const RESCORE_INTERVAL_MS = 5 * MS_PER_MINUTE;

/** Returns the current time while the selected night's window is in progress, else `undefined`. */
export function useWindowProgressMs(): number | undefined {
  const { window } = useNight().night;
  return useClockValue((nowMs) => {
    if (!window || nowMs <= window.startMs || nowMs >= window.endMs) return undefined;
    return Math.max(window.startMs, nowMs - (nowMs % RESCORE_INTERVAL_MS));
  });
}

/** Returns the conditions behind every score on screen, so that a card and its detail agree. */
export function useScoringConditions(): ScoringConditions {
  const { site, horizon } = useActiveSite();
  const { night, isWholeNight } = useNight();
  const forecastHours = useForecast().scoringHours;
  const progressMs = useWindowProgressMs();
  const startMs = isWholeNight ? undefined : progressMs;
  return useMemo(
    () => ({ night, horizon, bortle: site.bortle, forecastHours, startMs }),
    [night, horizon, site.bortle, forecastHours, startMs],
  );
}
