import { computeNight } from "@/astronomy/night";
import { findMoonPeakAltDeg, listMoonEvents } from "@/features/conditions/moonSummary";
import { getWallClock } from "@/utils/civilDate";

import { createSite } from "../../support/sites";

const ADELAIDE = createSite({ lat: -34.93, lon: 138.6, tz: "Australia/Adelaide" });
const TROMSO = createSite({ lat: 69.66, lon: 18.82, tz: "Europe/Oslo" });

test("takes a moonrise before solar noon from the previous night", () => {
  const events = listMoonEvents(ADELAIDE, computeNight(ADELAIDE, "2027-10-08"));

  expect(
    events.map(({ name, timeMs }) => [name, getWallClock(timeMs, ADELAIDE.tz).getUTCDate()]),
  ).toEqual([
    ["Moonrise", 8],
    ["Moonset", 9],
  ]);
});

test("gives a rise and a set on every night of a month at a middle latitude", () => {
  const eventCounts = Array.from({ length: 31 }, (_, index) => {
    const date = `2027-10-${String(index + 1).padStart(2, "0")}`;
    return listMoonEvents(ADELAIDE, computeNight(ADELAIDE, date)).length;
  });

  expect(eventCounts).toEqual(Array(31).fill(2));
});

test("gives no events for a circumpolar Moon", () => {
  expect(listMoonEvents(TROMSO, computeNight(TROMSO, "2027-12-14"))).toEqual([]);
});

test("gives a negative peak for a Moon that sets just before the Sun", () => {
  expect(findMoonPeakAltDeg(computeNight(createSite(), "2027-10-29"))).toBeLessThan(0);
});
