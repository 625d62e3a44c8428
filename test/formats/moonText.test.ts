import { computeNight } from "@/astronomy/night";
import { formatMoonTimes } from "@/formats/moonText";
import { formatClockTime } from "@/formats/time";

import { createSite, TROMSO } from "../support/sites";

function describeMoon(site, date, nowMs?) {
  const formatTime = (timeMs) => formatClockTime(timeMs, { tz: site.tz, is24HourClock: true });
  return formatMoonTimes(computeNight(site, date), formatTime, nowMs);
}

test.each([
  ["2027-10-07T22:00:00-06:00", "sets 00:12"],
  ["2027-10-08T01:30:00-06:00", "set at 00:12"],
])("describes the moonset at %s as %s", (now, expectedText) => {
  expect(describeMoon(createSite(), "2027-10-07", Date.parse(now))).toBe(expectedText);
});

test("omits a moonset after the window of a polar night", () => {
  expect(describeMoon(createSite(TROMSO), "2027-12-21")).toMatch(/^rises 03:3\d$/);
});
