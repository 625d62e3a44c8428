import { computeSeparationDeg } from "@/astronomy/frames";
import { getObjectShortName } from "@/formats/objectText";
import { loadFeaturedObjects } from "@/storage/catalogRepository";

import { readOverrides } from "../../scripts/data/catalog/overrides";
import { openCatalogDatabase } from "../support/loadCatalog";

/** A field of this size, such as a Magellanic Cloud, contains targets for longer focal lengths. */
const WIDE_FIELD_ARCMIN = 280;

let featured;

beforeAll(async () => {
  featured = await loadFeaturedObjects(await openCatalogDatabase());
});

test("has 300 to 400 objects", () => {
  expect(featured.length).toBeGreaterThanOrEqual(300);
  expect(featured.length).toBeLessThanOrEqual(400);
});

test("the bundled database has the ids and names of featured.csv", () => {
  const listLabels = (rows) => rows.map(({ id, commonName }) => `${id} ${commonName}`).sort();

  expect(listLabels(featured)).toEqual(listLabels(readOverrides("featured.csv")));
});

test.each(["majArcmin", "distanceLy"])("every object has a positive %s", (field) => {
  expect(featured.filter((dso) => !(dso[field] > 0))).toEqual([]);
});

test("no object falls back to the default surface brightness", () => {
  const classifiedIds = readOverrides("featured.csv")
    .filter((override) => override.brightnessClass)
    .map((override) => override.id);
  const estimatedIds = featured
    .filter((dso) => dso.isSurfaceBrightnessEstimated)
    .map((dso) => dso.id);

  expect(estimatedIds.sort()).toEqual(classifiedIds.sort());
});

test("short names are unique", () => {
  expect(new Set(featured.map(getObjectShortName)).size).toBe(featured.length);
});

test("only a wide field contains the centre of another featured object", () => {
  const nestedPairs = featured
    .filter((outer) => outer.majArcmin < WIDE_FIELD_ARCMIN)
    .flatMap((outer) =>
      featured
        .filter((inner) => inner !== outer)
        .filter((inner) => computeSeparationDeg(outer, inner) * 60 < outer.majArcmin / 2)
        .map((inner) => [outer.id, inner.id]),
    );

  expect(nestedPairs).toEqual([]);
});

test.each([0, 90, 180, 270])(
  "each hemisphere has at least 15 objects in the 90 degrees from right ascension %i",
  (startRaDeg) => {
    const quadrant = featured.filter(({ raDeg }) => raDeg >= startRaDeg && raDeg < startRaDeg + 90);

    expect(quadrant.filter((dso) => dso.decDeg >= 0).length).toBeGreaterThanOrEqual(15);
    expect(quadrant.filter((dso) => dso.decDeg < 0).length).toBeGreaterThanOrEqual(15);
  },
);

test.each([
  [0, 5],
  [5, 30],
  [30, 120],
  [120, Infinity],
])("at least 25 objects span %d to %d arcminutes", (minimum, maximum) => {
  const matches = featured.filter((dso) => dso.majArcmin >= minimum && dso.majArcmin < maximum);

  expect(matches.length).toBeGreaterThanOrEqual(25);
});
