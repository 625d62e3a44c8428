import { computeNight } from "@/astronomy/night";
import { formatClockTime } from "@/formats/time";
import { createHourSlots, getConditionsRange } from "@/planning/hourSlots";

import { createHourSequence, createIndexRange } from "../support/forecastHours";
import { createSite } from "../support/sites";

const PARIS = { lat: 48.85, lon: 2.35, tz: "Europe/Paris" };
const DELHI = { lat: 28.61, lon: 77.21, tz: "Asia/Kolkata" };
const TROMSO = { lat: 69.66, lon: 18.82, tz: "Europe/Oslo" };

test.each([
  ["an ordinary night", 14, "18:00", "07:00", PARIS, "2026-10-10"],
  ["a night that gains an hour", 15, "18:00", "07:00", PARIS, "2026-10-24"],
  ["a night that loses an hour", 13, "18:00", "07:00", PARIS, "2023-03-25"],
  ["a half-hour zone", 15, "17:30", "07:30", DELHI, "2027-10-07"],
  ["a window that starts before 18:00", 16, "16:00", "07:00", TROMSO, "2027-12-14"],
])(
  "gives %s %i slots, from %s to %s",
  (_, expectedCount, expectedFirst, expectedLast, position, date) => {
    const { tz } = position;
    const range = getConditionsRange(computeNight(createSite(position), date), tz);

    const labels = createHourSlots(range, []).map(({ startMs }) =>
      formatClockTime(startMs, { tz, is24HourClock: true }),
    );

    expect([labels.length, labels[0], labels.at(-1)]).toEqual([
      expectedCount,
      expectedFirst,
      expectedLast,
    ]);
  },
);

test("leaves the slot of a missing hour empty", () => {
  const [firstHour, , thirdHour] = createHourSequence([{}, {}, {}]);

  const slots = createHourSlots(createIndexRange(0, 3), [firstHour, thirdHour]);

  expect(slots.map(({ hour }) => hour)).toEqual([firstHour, undefined, thirdHour]);
});
