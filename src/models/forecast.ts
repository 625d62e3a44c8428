/**
 * The forecast for the hour that starts at `time`. Cloud, rain chance and humidity are
 * percentages. `null` means unknown, never 0.
 */
export interface ForecastHour {
  siteId: string;
  /** ISO 8601 instant in UTC. */
  time: string;
  cloudTotal: number | null;
  cloudLow: number | null;
  cloudMid: number | null;
  cloudHigh: number | null;
  /** Chance of rain between `time` and one hour later. */
  precipProb: number | null;
  tempC: number | null;
  dewPointC: number | null;
  humidityPct: number | null;
  /** Strongest gust between `time` and one hour later. */
  gustKmh: number | null;
  visibilityM: number | null;
  /** ISO 8601 instant in UTC. */
  fetchedAt: string;
}
