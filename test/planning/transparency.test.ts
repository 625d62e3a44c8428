import { estimateTransparency } from "@/planning/transparency";

import { createForecastHour } from "../support/forecastHours";

test.each([
  [{ humidityPct: 80, visibilityM: 20_000, cloudHigh: 10 }, "good"],
  [{ humidityPct: 81 }, "fair"],
  [{ visibilityM: 19_000 }, "fair"],
  [{ cloudHigh: 11 }, "fair"],
  [{ humidityPct: 93 }, "poor"],
  [{ visibilityM: 9000 }, "poor"],
  [{ cloudHigh: 36 }, "poor"],
  [{ cloudTotal: 70 }, "overcast"],
  [{ humidityPct: null }, "unknown"],
  [{ visibilityM: null }, "unknown"],
  [{ cloudHigh: null }, "unknown"],
])("estimates an otherwise ideal hour with %j as %s", (overrides, expectedTransparency) => {
  expect(estimateTransparency(createForecastHour(overrides))).toBe(expectedTransparency);
});
