import { listCalendarWeeks } from "@/features/planner/calendarWeeks";
import { addDays } from "@/utils/civilDate";

function listWeeks(startDate, nightCount) {
  const nights = Array.from({ length: nightCount }, (_, index) => ({
    date: addDays(startDate, index),
  }));
  return listCalendarWeeks({ startDate, nights });
}

function listDayNumbers(week) {
  return week.map((day) => day && day.dayOfMonth);
}

it("lays out a month that starts on a Sunday in six weeks from Monday", () => {
  const weeks = listWeeks("2027-08-01", 31).map(listDayNumbers);

  expect(weeks).toHaveLength(6);
  expect(weeks[0]).toEqual([null, null, null, null, null, null, 1]);
  expect(weeks[5]).toEqual([30, 31, null, null, null, null, null]);
});

it("includes 29 February in a leap year", () => {
  expect(listWeeks("2028-02-01", 29).at(-1)[1]).toEqual({
    dayOfMonth: 29,
    night: { date: "2028-02-29" },
  });
});

it("starts with the week of the plan's first night", () => {
  expect(listDayNumbers(listWeeks("2027-10-07", 25)[0])).toEqual([4, 5, 6, 7, 8, 9, 10]);
});

it("gives no night to the days after the plan's last night", () => {
  const lastWeek = listWeeks("2028-10-01", 5).at(-1);

  expect(listDayNumbers(lastWeek.filter(({ night }) => !night))).toEqual([6, 7, 8]);
});
