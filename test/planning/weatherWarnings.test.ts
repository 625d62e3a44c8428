import type { ForecastHour } from "@/models/forecast";
import { computeWeatherWarnings } from "@/planning/weatherWarnings";

import { createHourSequence, createIndexRange } from "../support/forecastHours";

const RANGE = createIndexRange(0.5, 3);
const SECOND_HOUR_MS = createIndexRange(1, 2).startMs;

function computeWarnings(...overridesByIndex: Partial<ForecastHour>[]) {
  return computeWeatherWarnings(RANGE, createHourSequence(overridesByIndex));
}

test("reports dew from the first hour within 2 degrees of the dew point", () => {
  expect(computeWarnings({ dewPointC: 7.9 }, { dewPointC: 8 }, { dewPointC: 10 }).dew).toEqual({
    startMs: SECOND_HOUR_MS,
    isFrost: false,
  });
});

test("reports frost at or below 0 degrees", () => {
  expect(computeWarnings({ tempC: 0, dewPointC: -1 }).dew?.isFrost).toBe(true);
});

test("starts a warning no earlier than the range", () => {
  expect(computeWarnings({ dewPointC: 10 }).dew?.startMs).toBe(RANGE.startMs);
});

test("reports the first hour with a risk of rain and the highest chance", () => {
  expect(computeWarnings({ precipProb: 19 }, { precipProb: 20 }, { precipProb: 65 }).rain).toEqual({
    startMs: SECOND_HOUR_MS,
    maxChancePct: 65,
  });
});

test("reports the strongest gust inside the range", () => {
  expect(computeWarnings({}, { gustKmh: 30 }, {}, { gustKmh: 80 }).gusts).toEqual({
    maxSpeedKmh: 30,
    isStrong: true,
  });
});

test("reports nothing from unknown values", () => {
  expect(
    computeWarnings({ tempC: null, dewPointC: null, precipProb: null, gustKmh: null }),
  ).toEqual({
    dew: null,
    rain: null,
    gusts: null,
  });
});
