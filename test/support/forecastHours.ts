import type { ForecastHour } from "@/models/forecast";
import { MS_PER_HOUR } from "@/utils/time";

const FIRST_HOUR_MS = Date.parse("2027-10-08T00:00:00Z");

/** Returns a clear, dry and calm hour, with `overrides` applied. */
export function createForecastHour(overrides: Partial<ForecastHour> = {}): ForecastHour {
  return {
    siteId: "boulder",
    time: new Date(FIRST_HOUR_MS).toISOString(),
    cloudTotal: 0,
    cloudLow: 0,
    cloudMid: 0,
    cloudHigh: 0,
    precipProb: 0,
    tempC: 10,
    dewPointC: 0,
    humidityPct: 50,
    gustKmh: 8,
    visibilityM: 30_000,
    fetchedAt: "2027-10-07T23:00:00.000Z",
    ...overrides,
  };
}

/** Returns the time between two indices of `createHourSequence`, which may be fractional. */
export function createIndexRange(startIndex: number, endIndex: number) {
  return {
    startMs: FIRST_HOUR_MS + startIndex * MS_PER_HOUR,
    endMs: FIRST_HOUR_MS + endIndex * MS_PER_HOUR,
  };
}

/** Returns one hour for each of `overridesByIndex`, from 18:00 on 7 October 2027 in Boulder. */
export function createHourSequence(overridesByIndex: readonly Partial<ForecastHour>[]) {
  return overridesByIndex.map((overrides, index) =>
    createForecastHour({
      time: new Date(FIRST_HOUR_MS + index * MS_PER_HOUR).toISOString(),
      ...overrides,
    }),
  );
}
