import { computeNight } from "@/astronomy/night";
import { createNightHeadline } from "@/features/tonight/nightHeadline";
import { computeNightOutlook } from "@/planning/nightOutlook";
import { MS_PER_HOUR } from "@/utils/time";

import { createSite } from "../../support/sites";

const NEW_MOON_DATE = "2027-10-28";
const FULL_MOON_DATE = "2027-11-13";

test.each([
  ["Good night", NEW_MOON_DATE, Array(12).fill(0)],
  ["Clear, moonlit", FULL_MOON_DATE, Array(12).fill(0)],
  ["Partly clear", NEW_MOON_DATE, [0, 0, ...Array(10).fill(90)]],
  ["Partial forecast", NEW_MOON_DATE, [0, 0]],
  ["Cloudy night", NEW_MOON_DATE, Array(12).fill(90)],
  ["Imaging window", NEW_MOON_DATE, []],
])("gives the verdict %s on %s for the hourly cloud %j", (expectedVerdict, date, cloudTotals) => {
  const night = computeNight(createSite(), date);
  const hours = cloudTotals.map((cloudTotal, index) => ({
    time: new Date(night.window.startMs + index * MS_PER_HOUR).toISOString(),
    cloudTotal,
    precipProb: 0,
  }));

  const { verdict } = createNightHeadline(
    night,
    night.window,
    computeNightOutlook(night.window, hours),
  );

  expect(verdict).toBe(expectedVerdict);
});

test("announces dawn in the last hour of the window", () => {
  const night = computeNight(createSite(), NEW_MOON_DATE);
  const range = { startMs: night.window.endMs - MS_PER_HOUR / 4, endMs: night.window.endMs };

  expect(createNightHeadline(night, range, computeNightOutlook(range, []))).toMatchObject({
    verdict: "Dawn is near",
    headline: "15 dark minutes left",
  });
});
