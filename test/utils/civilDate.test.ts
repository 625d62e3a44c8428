import { assert, constantFrom, integer, property } from "fast-check";
import { DateTime } from "luxon";

import { addDays, getCivilDate, getCivilTimeMs } from "@/utils/civilDate";

test("gives the same civil date as an uncached zone conversion", () => {
  const zones = constantFrom(
    "Europe/Paris",
    "America/Santiago",
    "Australia/Lord_Howe",
    "Pacific/Kiritimati",
  );
  assert(
    property(integer({ min: 0, max: Date.parse("2100-01-01") }), zones, (timeMs, zone) => {
      expect(getCivilDate(timeMs, zone)).toBe(DateTime.fromMillis(timeMs, { zone }).toISODate());
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("uses the new offset for noon on the day of a clock change", () => {
  expect(getCivilTimeMs("2026-10-25", 12, "Europe/Paris")).toBe(Date.parse("2026-10-25T11:00:00Z"));
});

test("adds days across a leap day", () => {
  expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
});
