import { findForecastIntervals, getClearState } from "@/planning/clearSky";
import { MS_PER_HOUR } from "@/utils/time";

describe("getClearState", () => {
  it.each([
    [29, 19, "clear"],
    [30, 0, "notClear"],
    [0, 20, "notClear"],
    [90, null, "notClear"],
    [null, 50, "notClear"],
    [0, null, "unknown"],
    [null, 0, "unknown"],
  ])("classes cloud %s and rain chance %s as %s", (cloudTotal, precipProb, expected) => {
    expect(getClearState({ cloudTotal, precipProb })).toBe(expected);
  });
});

describe("findForecastIntervals", () => {
  it("joins consecutive hours of the requested state", () => {
    const hours = [0, 10, 90, null, 5].map((cloudTotal, index) => ({
      time: new Date(index * MS_PER_HOUR).toISOString(),
      cloudTotal,
      precipProb: 0,
    }));
    expect(findForecastIntervals(hours, "clear")).toEqual([
      { startMs: 0, endMs: 2 * MS_PER_HOUR },
      { startMs: 4 * MS_PER_HOUR, endMs: 5 * MS_PER_HOUR },
    ]);
  });
});
