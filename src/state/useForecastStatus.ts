import { useMemo } from "react";

import {
  filterHoursInRange,
  isBeyondForecast,
  isForecastExpired,
  listFetchTimesMs,
} from "@/planning/forecastCoverage";
import { getCivilDate } from "@/utils/civilDate";

import { useForecast } from "./ForecastContext";
import { useActiveSite, useNight } from "./NightContext";
import { useNowMs } from "./useClock";

/** Why a night has no cached hours. */
export type MissingForecastKind = "loading" | "unavailable" | "past" | "beyondForecast";

export type ForecastStatus =
  | { kind: MissingForecastKind; ageMs: null }
  /** `ageMs` is that of the night's oldest cached hour. */
  | { kind: "current" | "refreshFailed" | "expired"; ageMs: number };

/** Describes the forecast that the cache holds for the selected night. */
export function useForecastStatus(): ForecastStatus {
  const { hours, isRefreshing, hasFailed } = useForecast();
  const { tz } = useActiveSite().site;
  const { night, tonightDate } = useNight();
  const nowMs = useNowMs();
  const fetchTimesMs = useMemo(
    () => listFetchTimesMs(filterHoursInRange(hours, night.window ?? night)),
    [hours, night],
  );

  if (isBeyondForecast(getCivilDate(nowMs, tz), night.date)) {
    return { kind: "beyondForecast", ageMs: null };
  }
  if (fetchTimesMs.length === 0) {
    if (night.date < tonightDate) return { kind: "past", ageMs: null };
    return { kind: isRefreshing ? "loading" : "unavailable", ageMs: null };
  }

  const ageMs = nowMs - fetchTimesMs[0];
  const isExpired = fetchTimesMs.every((timeMs) => isForecastExpired(timeMs, nowMs));
  if (isExpired) return { kind: "expired", ageMs };
  return { kind: hasFailed ? "refreshFailed" : "current", ageMs };
}
