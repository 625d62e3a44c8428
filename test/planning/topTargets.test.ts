import { computeNight } from "@/astronomy/night";
import { FLAT_HORIZON_ALTITUDES_DEG } from "@/models/site";
import { createHorizon } from "@/planning/horizon";
import { rankTargets, scoreTarget } from "@/planning/ranking";

import { loadCatalog } from "../support/loadCatalog";
import { createSite } from "../support/sites";

const BOULDER = createSite({ bortle: 6 });
const SYDNEY = createSite({
  name: "Sydney",
  lat: -33.87,
  lon: 151.21,
  tz: "Australia/Sydney",
  bortle: 6,
});
const LONDON = createSite({
  name: "London",
  lat: 51.51,
  lon: -0.13,
  tz: "Europe/London",
  bortle: 8,
});
const TUCSON = createSite({
  name: "Tucson",
  lat: 32.22,
  lon: -110.97,
  tz: "America/Phoenix",
  bortle: 4,
});

let objects;

beforeAll(async () => {
  objects = await loadCatalog();
});

function findObject(designation) {
  return objects.find((dso) => dso.designations.includes(designation));
}

function createConditions(site, date) {
  const horizon = createHorizon(site, FLAT_HORIZON_ALTITUDES_DEG);
  return { night: computeNight(site, date), horizon, bortle: site.bortle, forecastHours: [] };
}

// Each date is a new Moon. The expected targets are model-labelled: each season's showpieces.
describe("the featured ranking", () => {
  it.each([
    { site: BOULDER, date: "2026-10-10", count: 1, expected: ["M 31"] },
    {
      site: BOULDER,
      date: "2026-10-10",
      count: 10,
      expected: ["IC 1805", "IC 1848", "M 33", "NGC 281"],
    },
    { site: BOULDER, date: "2027-04-06", count: 20, expected: ["M 51", "M 63", "M 101", "M 106"] },
    { site: SYDNEY, date: "2027-03-08", count: 5, expected: ["NGC 3372", "NGC 5139"] },
    { site: SYDNEY, date: "2027-07-04", count: 15, expected: ["M 8", "M 16", "M 17", "M 20"] },
    { site: SYDNEY, date: "2026-11-09", count: 20, expected: ["NGC 253", "NGC 1365", "NGC 2070"] },
    {
      site: LONDON,
      date: "2027-01-07",
      count: 10,
      expected: ["M 45", "IC 405", "IC 443", "NGC 1499"],
    },
    { site: LONDON, date: "2027-08-31", count: 10, expected: ["IC 1396", "NGC 7000", "NGC 7380"] },
    {
      site: TUCSON,
      date: "2027-07-04",
      count: 10,
      expected: ["NGC 7000", "NGC 6992", "M 13", "M 27"],
    },
    {
      site: TUCSON,
      date: "2026-12-09",
      count: 20,
      expected: ["M 45", "NGC 2237", "NGC 2264", "M 1"],
    },
  ])(
    "has $expected in its first $count at $site.name on $date",
    ({ site, date, count, expected }) => {
      const featured = objects.filter((dso) => dso.isFeatured);
      const scores = rankTargets({ ...createConditions(site, date), objects: featured });
      expect(scores.slice(0, count).map(({ dsoId }) => dsoId)).toEqual(
        expect.arrayContaining(expected.map((designation) => findObject(designation).id)),
      );
    },
  );

  it.each(["M 42", "M 45", "M 31", "M 35", "IC 1805"])(
    "scores Sh2-240 at least 8 points below %s at the same position under Bortle 8",
    (designation) => {
      const conditions = createConditions(LONDON, "2026-12-09");
      const faint = findObject("Sh2-240");
      const bright = { ...findObject(designation), raDeg: faint.raDeg, decDeg: faint.decDeg };
      expect(
        scoreTarget(bright, conditions).score - scoreTarget(faint, conditions).score,
      ).toBeGreaterThanOrEqual(8);
    },
  );
});
