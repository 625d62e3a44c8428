import { loadAllObjects, loadFeaturedObjects } from "@/storage/catalogRepository";

import { openCatalogDatabase } from "../support/loadCatalog";

let database;
let objects;

beforeAll(async () => {
  database = await openCatalogDatabase();
  objects = await loadAllObjects(database);
});

test("loadAllObjects returns every row once, in stored order", async () => {
  const rows = await database.queryRows("SELECT id FROM objects ORDER BY rowIndex");

  expect(objects.map((dso) => dso.id)).toEqual(rows.map((row) => row.id));
});

test("loadAllObjects reads at most 500 rows per query", async () => {
  const queryRows = jest.fn(database.queryRows);

  await loadAllObjects({ ...database, queryRows });

  const pages = await Promise.all(queryRows.mock.results.map((result) => result.value));
  expect(Math.max(...pages.map((page) => page.length))).toBe(500);
});

test("loadFeaturedObjects returns the featured subset of loadAllObjects", async () => {
  expect(await loadFeaturedObjects(database)).toEqual(objects.filter((dso) => dso.isFeatured));
});

test("converts stored lists and flags", () => {
  expect(objects.find((dso) => dso.id === "M 31")).toMatchObject({
    catalog: "M",
    designation: "M 31",
    designations: ["M 31", "NGC 224"],
    isSurfaceBrightnessEstimated: false,
    isFeatured: true,
  });
});

test("converts NULL to undefined", () => {
  expect(objects.filter((dso) => Object.values(dso).includes(null))).toEqual([]);
});
