import {
  formatAge,
  formatClockHour,
  formatClockTime,
  formatDateWithYear,
  formatHours,
  formatHoursWithoutUnit,
  formatTimeZone,
} from "@/formats/time";
import { MS_PER_MINUTE } from "@/utils/time";

const PARIS = { tz: "Europe/Paris", is24HourClock: true };

test("rounds a clock time to the nearest minute across midnight", () => {
  expect(formatClockTime(Date.parse("2027-01-09T22:59:40Z"), PARIS)).toBe("00:00");
});

test("shows the repeated hour of a clock change twice", () => {
  const instants = ["2026-10-25T00:30:00Z", "2026-10-25T01:30:00Z"];

  expect(instants.map((instant) => formatClockTime(Date.parse(instant), PARIS))).toEqual([
    "02:30",
    "02:30",
  ]);
});

test.each([
  ["00:05", "12:05am"],
  ["12:00", "12pm"],
  ["20:30", "8:30pm"],
])("formats %s as %s on a 12-hour axis", (time, expectedText) => {
  expect(
    formatClockHour(Date.parse(`2027-01-09T${time}Z`), { tz: "UTC", is24HourClock: false }),
  ).toBe(expectedText);
});

test("formats a civil date with its weekday", () => {
  expect(formatDateWithYear("2027-10-07")).toBe("Thu 7 Oct 2027");
});

test.each([
  ["America/New_York", "New York time (UTC−5)"],
  ["Asia/Kathmandu", "Kathmandu time (UTC+5:45)"],
  ["Etc/GMT+5", "UTC−5"],
])("names the zone %s as %s", (tz, expectedText) => {
  expect(formatTimeZone(tz, Date.parse("2027-01-09"))).toBe(expectedText);
});

test.each([
  [0, "just now"],
  [59, "59 min ago"],
  [190, "3 h ago"],
  [1500, "1 day ago"],
])("formats an age of %d minutes as %s", (ageMinutes, expectedText) => {
  expect(formatAge(ageMinutes * MS_PER_MINUTE)).toBe(expectedText);
});

test.each([
  [0, "0.0 h"],
  [2 / 60, "2 min"],
  [0.05, "0.1 h"],
])("formats %d hours as %s", (hours, expectedText) => {
  expect(formatHours(hours)).toBe(expectedText);
});

test.each([
  [0, "0"],
  [2 / 60, "2 min"],
  [6.54, "6.5"],
  [10, "10"],
])("formats %d hours without the unit as %s", (hours, expectedText) => {
  expect(formatHoursWithoutUnit(hours)).toBe(expectedText);
});
