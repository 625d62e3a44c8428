import { getSliderPosition, scrubTime, stepTime } from "@/features/sky/skyTime";

const TZ = "Europe/Paris";

describe("stepTime", () => {
  it.each([
    [
      "keeps the clock time across a change of offset",
      "2026-10-24T22:00+02:00",
      "day",
      1,
      "2026-10-25T22:00+01:00",
    ],
    [
      "passes through the repeated hour",
      "2026-10-25T02:30+02:00",
      "hour",
      1,
      "2026-10-25T02:30+01:00",
    ],
    [
      "keeps the date across a leap day",
      "2028-10-07T22:07+02:00",
      "year",
      -1,
      "2027-10-07T22:07+02:00",
    ],
    ["stops at the end of 2100", "2100-06-01T22:00+02:00", "year", 1, "2100-12-31T23:59+01:00"],
  ])("%s", (_, start, unit, count, expected) => {
    expect(stepTime(Date.parse(start), unit, count, TZ)).toBe(Date.parse(expected));
  });

  it("stops at the start of 1900", () => {
    expect(stepTime(Date.parse("1900-01-01T10:00Z"), "day", -1, "UTC")).toBe(
      Date.parse("1900-01-01T00:00Z"),
    );
  });
});

describe("scrubTime", () => {
  const startMs = Date.parse("2027-10-07T22:07+02:00");

  it.each(["minute", "hour", "day", "year"])(
    "inverts getSliderPosition for the %s unit",
    (unit) => {
      const values = [0, 17, getSliderPosition(startMs, unit, TZ).maximum];
      const positions = values.map((value) =>
        getSliderPosition(scrubTime(startMs, unit, value, TZ), unit, TZ),
      );
      expect(positions.map(({ value }) => value)).toEqual(values);
    },
  );

  it("advances the date when the hour slider passes midnight", () => {
    expect(scrubTime(startMs, "hour", 13 * 60, TZ)).toBe(Date.parse("2027-10-08T01:00+02:00"));
  });
});
