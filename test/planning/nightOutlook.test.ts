import { computeNightOutlook } from "@/planning/nightOutlook";

import { createHourSequence, createIndexRange } from "../support/forecastHours";

function computeOutlook(cloudPct: (number | null)[], range = createIndexRange(0, 8)) {
  return computeNightOutlook(
    range,
    createHourSequence(cloudPct.map((cloudTotal) => ({ cloudTotal }))),
  );
}

test("clips clear hours to the range", () => {
  const range = createIndexRange(0.5, 2.25);

  expect(computeOutlook([0, 0, 0], range)).toMatchObject({ clearWindow: range, clearHours: 1.75 });
});

test("selects the longest clear interval as the window", () => {
  expect(computeOutlook([0, 90, 0, 0, 0, 90, 0, 0]).clearWindow).toEqual(createIndexRange(2, 5));
});

test("ends the window at a cloudless hour with a rain chance of 20%", () => {
  const hours = createHourSequence([{}, {}, { precipProb: 20 }, {}]);

  expect(computeNightOutlook(createIndexRange(0, 4), hours).clearWindow).toEqual(
    createIndexRange(0, 2),
  );
});

test("counts missing hours and null values as unknown", () => {
  expect(computeOutlook([0, null, 90]).unknownHours).toBe(6);
});

test.each([
  ["four consecutive clear hours", "good", [90, 0, 0, 0, 0, 90, 90, 90]],
  ["four separate clear hours", "mixed", [0, 90, 0, 90, 0, 90, 0, 90]],
  ["one clear hour", "mixed", [90, 90, 90, 29, 90, 90, 90, 90]],
  ["30% cloud throughout", "cloudy", [30, 30, 30, 30, 30, 30, 30, 30]],
  ["cloud for six hours and no data for two", "cloudy", [90, 90, 90, 90, 90, 90]],
  ["cloud for five hours and no data for three", "unknown", [90, 90, 90, 90, 90]],
  ["no data", "unknown", []],
])("rates an eight-hour night with %s as %s", (_, expectedRating, cloudPct) => {
  expect(computeOutlook(cloudPct).rating).toBe(expectedRating);
});

test("rates a short night that is clear throughout as good", () => {
  expect(computeOutlook([0, 0], createIndexRange(0, 2)).rating).toBe("good");
});
