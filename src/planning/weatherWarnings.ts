import type { ForecastHour } from "@/models/forecast";
import type { Interval } from "@/models/interval";

import { CLEAR_RAIN_LIMIT_PCT } from "./clearSky";
import { filterHoursInRange } from "./forecastCoverage";

/** Optics radiate to the sky and cool below the air, so they dew over before it saturates. */
const MAX_DEW_SPREAD_C = 2;
const MIN_STRONG_GUST_KMH = 30;

/** Each value is `null` if the forecast has no hour that meets its condition. */
export interface WeatherWarnings {
  dew: { startMs: number; isFrost: boolean } | null;
  rain: { startMs: number; maxChancePct: number } | null;
  gusts: { maxSpeedKmh: number; isStrong: boolean } | null;
}

function isDewLikely({ tempC, dewPointC }: ForecastHour): boolean {
  return tempC !== null && dewPointC !== null && tempC - dewPointC <= MAX_DEW_SPREAD_C;
}

function isFreezing({ tempC }: ForecastHour): boolean {
  return tempC !== null && tempC <= 0;
}

export function isRainPossible({ precipProb }: ForecastHour): boolean {
  return precipProb !== null && precipProb >= CLEAR_RAIN_LIMIT_PCT;
}

/** Finds what could harm an exposure or the equipment during `range`. */
export function computeWeatherWarnings(
  range: Interval,
  hours: readonly ForecastHour[],
): WeatherWarnings {
  const rangeHours = filterHoursInRange(hours, range);
  const getStartMs = ({ time }: ForecastHour): number => Math.max(Date.parse(time), range.startMs);
  const dewHour = rangeHours.find(isDewLikely) ?? null;
  const rainHour = rangeHours.find(isRainPossible) ?? null;
  const rainChancesPct = rangeHours.flatMap(({ precipProb }) => precipProb ?? []);
  const gustsKmh = rangeHours.flatMap(({ gustKmh }) => gustKmh ?? []);
  const maxSpeedKmh = Math.max(...gustsKmh);
  return {
    dew: dewHour && { startMs: getStartMs(dewHour), isFrost: isFreezing(dewHour) },
    rain: rainHour && { startMs: getStartMs(rainHour), maxChancePct: Math.max(...rainChancesPct) },
    gusts:
      gustsKmh.length > 0 ? { maxSpeedKmh, isStrong: maxSpeedKmh >= MIN_STRONG_GUST_KMH } : null,
  };
}
