import {
  describeNight,
  describeUnusableCause,
  formatBestMonths,
  formatTotalHours,
} from "@/features/planner/plannerText";

const MAY = { firstMonthDate: "2027-05-01", lastMonthDate: "2027-05-01", monthCount: 1 };
const SUMMER = { firstMonthDate: "2027-07-01", lastMonthDate: "2027-09-01", monthCount: 3 };
const WHOLE_YEAR = { firstMonthDate: "2027-05-01", lastMonthDate: "2028-04-01", monthCount: 12 };

it.each([
  ["July to September", [SUMMER]],
  ["May and July to September", [MAY, SUMMER]],
  ["All year", [WHOLE_YEAR]],
  ["None in full darkness", []],
])("formats best months as %s", (expectedText, ranges) => {
  expect(formatBestMonths(ranges)).toBe(expectedText);
});

it.each([
  [0, "0 h"],
  [0.42, "0.4 h"],
  [1714.6, "1,715 h"],
])("formats a total of %d hours as %s", (hours, expectedText) => {
  expect(formatTotalHours(hours)).toBe(expectedText);
});

it("marks a nautical-only night in its spoken name", () => {
  const night = { date: "2027-06-12", usableHours: 4, moonFreeHours: 1.5, isNauticalOnly: true };

  expect(describeNight(night)).toBe(
    "Sat 12 Jun 2027: 4.0 h usable, 1.5 h Moon-free, twilight only",
  );
});

it("does not round a transit altitude up to the usable minimum", () => {
  const { message } = describeUnusableCause({ kind: "latitude", transitAltDeg: 19.8 }, "Boulder");

  expect(message).toBe("It reaches only 19° at Boulder. Imaging needs at least 20°.");
});
