import { getForecastDayCount, getRequestRange } from "@/planning/forecastCoverage";

test.each([
  [2, "2027-10-06"],
  [2, "2027-10-07"],
  [8, "2027-10-08"],
  [8, "2027-10-13"],
  [2, "2027-10-14"],
])("requests %i days on 2027-10-07 for the night of %s", (expectedDayCount, date) => {
  expect(getForecastDayCount("2027-10-07", date)).toBe(expectedDayCount);
});

test.each([
  ["America/Denver", "2027-10-06T06:00Z", "2027-10-09T05:00Z"],
  ["Asia/Kolkata", "2027-10-05T19:00Z", "2027-10-08T18:00Z"],
  ["America/St_Johns", "2027-10-06T02:00Z", "2027-10-09T01:00Z"],
])("expects a two-day request in %s to cover %s to %s", (tz, expectedStart, expectedEnd) => {
  expect(getRequestRange(tz, 2, Date.parse("2027-10-07T12:00Z"))).toEqual({
    startMs: Date.parse(expectedStart),
    endMs: Date.parse(expectedEnd),
  });
});
