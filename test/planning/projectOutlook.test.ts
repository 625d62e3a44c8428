import { computeNight } from "@/astronomy/night";
import { FLAT_HORIZON_ALTITUDES_DEG, type Site } from "@/models/site";
import { createHorizon } from "@/planning/horizon";
import { estimateFinish, findSeason } from "@/planning/projectOutlook";
import { computeYearPlan } from "@/planning/yearPlan";
import { addDays } from "@/utils/civilDate";

import { createLoggedHours, createProject } from "../support/projects";
import { createSite } from "../support/sites";

const M16 = { raDeg: 274.7, decDeg: -13.807 };

function createSky(startDate: string, nightCount: number, site: Site = createSite()) {
  const nights = Array.from({ length: nightCount }, (_, index) =>
    computeNight(site, addDays(startDate, index)),
  );
  return [nights, createHorizon(site, FLAT_HORIZON_ALTITUDES_DEG)] as const;
}

describe("findSeason", () => {
  test("returns the last night with a usable hour when it is within a month", () => {
    const sky = createSky("2027-10-07", 60);
    const usableNights = computeYearPlan(M16, ...sky).nights.filter(
      ({ usableHours }) => usableHours >= 1,
    );
    expect(findSeason(M16, ...sky)).toEqual({
      kind: "ending",
      lastDate: usableNights.at(-1)?.date,
    });
  });

  test("is open when the season lasts more than a month", () => {
    expect(findSeason(M16, ...createSky("2027-09-15", 60))).toEqual({ kind: "open" });
  });

  test("gives the return date of a target that is out of season", () => {
    expect(findSeason(M16, ...createSky("2027-12-01", 120))).toEqual({
      kind: "closed",
      returnDate: expect.stringMatching(/^2028-0[23]/),
    });
  });

  test("stays open where the astronomical window shrinks into a nautical one", () => {
    const london = createSite({ lat: 51.5, lon: 0, tz: "Europe/London" });
    expect(
      findSeason({ raDeg: 314.7, decDeg: 44.33 }, ...createSky("2027-05-05", 60, london)),
    ).toEqual({ kind: "open" });
  });
});

describe("estimateFinish", () => {
  const nights = [6, 0, 3, 2, 5].map((moonFreeHours, index) => ({
    date: addDays("2027-10-07", index),
    usableHours: 9,
    moonFreeHours,
    isNauticalOnly: false,
  }));

  test("accumulates Moon-free hours until the goal is reached", () => {
    expect(estimateFinish({ ...createProject(), log: [] }, nights)).toEqual({
      date: "2027-10-10",
      nightCount: 3,
    });
  });

  test("does not count a logged night twice", () => {
    const log = [createLoggedHours({ date: "2027-10-07" })];
    expect(estimateFinish({ ...createProject(), log }, nights)?.date).toBe("2027-10-11");
  });

  test("does not count a nautical-only night", () => {
    const [firstNight, ...laterNights] = nights;
    const mixedNights = [{ ...firstNight, isNauticalOnly: true }, ...laterNights];
    expect(estimateFinish({ ...createProject(), log: [] }, mixedNights)?.date).toBe("2027-10-11");
  });

  test("returns null when the nights hold too few hours", () => {
    expect(estimateFinish({ ...createProject({ goalHours: 17 }), log: [] }, nights)).toBeNull();
  });
});
