import { computeSeparationDeg } from "@/astronomy/frames";
import { findNeighbors } from "@/catalog/neighbors";

import { loadCatalog } from "../support/loadCatalog";

let objects;

beforeAll(async () => {
  objects = await loadCatalog();
});

const findObject = (designation) => objects.find((dso) => dso.designation === designation);

test("lists the companions of M 31, largest first", () => {
  const neighbors = findNeighbors(objects, findObject("M 31"), 0.65);
  expect(neighbors.map(({ designation }) => designation)).toEqual(["M 110", "M 32"]);
});

test.each([
  ["across the equator", "M 77", 3],
  ["across 0 h", "NGC 7814", 5],
  ["across the pole", "NGC 188", 12],
])("finds the same objects as a full scan %s", (_, designation, radiusDeg) => {
  const dso = findObject(designation);
  const expectedObjects = objects.filter(
    (other) => other !== dso && computeSeparationDeg(other, dso) < radiusDeg,
  );
  expect(new Set(findNeighbors(objects, dso, radiusDeg))).toEqual(new Set(expectedObjects));
});
