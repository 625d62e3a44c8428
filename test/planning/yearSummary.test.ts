import { FLAT_HORIZON_ALTITUDES_DEG } from "@/models/site";
import { createHorizon } from "@/planning/horizon";
import { computeYearNights, computeYearPlan } from "@/planning/yearPlan";
import { findBestNights, findUnusableCause, summarizeYear } from "@/planning/yearSummary";
import { addDays } from "@/utils/civilDate";

import { createSite, TROMSO } from "../support/sites";

/** Creates 365 unusable nights, each with the fields that `getFields` returns for its date. */
function createNights(startDate, getFields = () => ({})) {
  return Array.from({ length: 365 }, (_, index) => {
    const date = addDays(startDate, index);
    return { date, usableHours: 0, moonFreeHours: 0, isNauticalOnly: false, ...getFields(date) };
  });
}

function getMonthNumber(date) {
  return Number(date.slice(5, 7));
}

function createSeason(startDate, hoursByMonth) {
  return createNights(startDate, (date) => ({
    usableHours: hoursByMonth[getMonthNumber(date)] ?? 0,
  }));
}

function listBestRanges(nights) {
  return summarizeYear(nights).bestMonthRanges.map(({ firstMonthDate, lastMonthDate }) =>
    [firstMonthDate, lastMonthDate].map(getMonthNumber),
  );
}

describe("summarizeYear", () => {
  it.each([
    ["2027-01-01", 12],
    ["2027-10-07", 13],
    ["2027-03-02", 12],
    ["2028-02-29", 13],
  ])("assigns every night from %s to one of %i months", (startDate, monthCount) => {
    const nights = createNights(startDate);

    const { months } = summarizeYear(nights);

    expect(months).toHaveLength(monthCount);
    expect(months.flatMap((month) => month.nights)).toEqual(nights);
  });

  it("sums the hours and counts the usable nights of a month", () => {
    const fieldsByDate = {
      "2027-02-01": { usableHours: 4, moonFreeHours: 1 },
      "2027-02-02": { isNauticalOnly: true },
      "2027-02-28": { usableHours: 2, moonFreeHours: 2, isNauticalOnly: true },
      "2027-03-01": { usableHours: 9 },
    };

    const { months } = summarizeYear(createNights("2027-01-15", (date) => fieldsByDate[date]));

    expect(months[1]).toMatchObject({
      usableHours: 6,
      moonFreeHours: 3,
      usableNightCount: 2,
      nauticalNightCount: 1,
    });
  });

  it("finds September to November for M 31 at Boulder", async () => {
    const site = createSite();
    const { nights } = computeYearPlan(
      { raDeg: 10.6847, decDeg: 41.269 },
      await computeYearNights(site, "2027-01-09"),
      createHorizon(site, FLAT_HORIZON_ALTITUDES_DEG),
    );

    expect(listBestRanges(nights)).toEqual([[9, 11]]);
  });

  it.each(["2027-01-01", "2027-06-15", "2027-11-30", "2027-12-02", "2028-01-31"])(
    "finds one season across New Year in a plan from %s",
    (startDate) => {
      const nights = createSeason(startDate, { 10: 7, 11: 9, 12: 10, 1: 8.5, 2: 7.9 });

      expect(listBestRanges(nights)).toEqual([[11, 1]]);
    },
  );

  it("does not split a season at a slightly shorter month", () => {
    expect(listBestRanges(createSeason("2027-06-15", { 11: 10, 12: 7.5, 1: 9 }))).toEqual([
      [11, 1],
    ]);
  });

  it("marks both parts of a split best month", () => {
    const { months } = summarizeYear(createSeason("2027-10-07", { 10: 8 }));

    const bestStartDates = months.filter(({ isBest }) => isBest).map(({ startDate }) => startDate);
    expect(bestStartDates).toEqual(["2027-10-07", "2028-10-01"]);
  });

  it("does not make a month best for its nautical-only nights", () => {
    const nights = createSeason("2027-01-01", { 5: 2, 6: 4, 7: 2, 8: 2 }).map((night) => ({
      ...night,
      isNauticalOnly: getMonthNumber(night.date) === 6,
    }));

    expect(listBestRanges(nights)).toEqual([
      [5, 5],
      [7, 8],
    ]);
  });

  it("has no best month when every usable night is nautical-only", () => {
    const nights = createNights("2027-01-01", () => ({ usableHours: 3, isNauticalOnly: true }));

    expect(listBestRanges(nights)).toEqual([]);
  });
});

describe("findBestNights", () => {
  function createMoonFreeNights(hoursByDate, nauticalDates = []) {
    return createNights("2027-01-01", (date) => ({
      usableHours: hoursByDate[date] ?? 0,
      moonFreeHours: hoursByDate[date] ?? 0,
      isNauticalOnly: nauticalDates.includes(date),
    }));
  }

  function listNextDates(nights) {
    return findBestNights(nights).nextNights.map(({ date }) => date);
  }

  it("lists the three nights of the next lunation with the most Moon-free hours, by date", () => {
    const nights = createMoonFreeNights({
      "2027-01-01": 2,
      "2027-01-05": 3,
      "2027-01-06": 5,
      "2027-01-30": 4,
      "2027-01-31": 9,
    });

    expect(listNextDates(nights)).toEqual(["2027-01-05", "2027-01-06", "2027-01-30"]);
  });

  it("finds the year's best night beyond that lunation", () => {
    const nights = createMoonFreeNights({ "2027-01-01": 2, "2027-09-01": 9 });

    expect(findBestNights(nights).yearBestNight.date).toBe("2027-09-01");
  });

  it("skips nights with under an hour at the edge of a season", () => {
    const nights = createMoonFreeNights({ "2027-01-01": 0.5, "2027-06-01": 6 });

    expect(listNextDates(nights)).toEqual(["2027-06-01"]);
  });

  it("lists short nights when the target never has an hour", () => {
    expect(listNextDates(createMoonFreeNights({ "2027-04-01": 0.4 }))).toEqual(["2027-04-01"]);
  });

  it("prefers a dark night to a longer nautical-only one", () => {
    const nights = createMoonFreeNights({ "2027-06-01": 4, "2027-07-20": 2 }, ["2027-06-01"]);

    expect(listNextDates(nights)).toEqual(["2027-07-20"]);
  });

  it("lists nautical-only nights when there are no others", () => {
    const nights = createMoonFreeNights({ "2027-06-01": 4 }, ["2027-06-01"]);

    expect(listNextDates(nights)).toEqual(["2027-06-01"]);
  });
});

describe("findUnusableCause", () => {
  async function findCause(target, site) {
    return findUnusableCause(target, await computeYearNights(site, "2027-01-01"), site);
  }

  it("reports the horizon for a target that a flat horizon would show", async () => {
    expect(await findCause({ raDeg: 83.8, decDeg: -5.4 }, createSite())).toEqual({
      kind: "horizon",
    });
  });

  it("reports the latitude and the transit altitude for a target under 20 degrees", async () => {
    expect(await findCause({ raDeg: 270, decDeg: -35 }, createSite({ lat: 40 }))).toEqual({
      kind: "latitude",
      transitAltDeg: expect.closeTo(15, 1),
    });
  });

  it("reports daylight for a target that is high enough only during the midnight sun", async () => {
    expect(await findCause({ raDeg: 270, decDeg: 0 }, createSite(TROMSO))).toEqual({
      kind: "daylight",
    });
  });
});
