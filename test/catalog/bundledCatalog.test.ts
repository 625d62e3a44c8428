import { getObjectCatalogs } from "@/catalog/designations";
import { DSO_TYPES } from "@/models/dso";

import { loadCatalog } from "../support/loadCatalog";

let objects;

beforeAll(async () => {
  objects = await loadCatalog();
});

function findObject(designation) {
  return objects.find((dso) => dso.designations.includes(designation));
}

function findIds(predicate) {
  return objects.filter(predicate).map((dso) => dso.id);
}

describe("coverage", () => {
  test.each([
    ["M ", 110],
    ["C ", 109],
    ["Sh2-", 313],
  ])("prefix %j has every number from 1 to %i", (prefix, count) => {
    const designations = Array.from({ length: count }, (_, index) => prefix + (index + 1));

    expect(designations.filter((designation) => !findObject(designation))).toEqual([]);
  });

  test("contains more than 11,000 NGC and IC objects", () => {
    expect(findIds((dso) => ["NGC", "IC"].includes(dso.catalog)).length).toBeGreaterThan(11_000);
  });

  test("each designation belongs to one object", () => {
    const designations = objects.flatMap((dso) => dso.designations);

    expect(new Set(designations).size).toBe(designations.length);
  });

  test.each([
    ["NGC 651", "M 76"],
    ["NGC 5866", "M 102"],
    ["C 9", "Sh2-155"],
    ["C 49", "NGC 2237"],
    ["NGC 2246", "NGC 2237"],
    ["Sh2-275", "NGC 2237"],
    ["NGC 884", "C 14"],
  ])("%s is a designation of %s", (designation, expectedId) => {
    expect(findObject(designation).id).toBe(expectedId);
  });

  test.each(["NGC 8", "NGC 412"])("omits %s, which is not a deep-sky object", (designation) => {
    expect(findObject(designation)).toBeUndefined();
  });
});

describe("every object", () => {
  test.each([
    ["a right ascension in range", (dso) => dso.raDeg >= 0 && dso.raDeg < 360],
    ["a declination in range", (dso) => Math.abs(dso.decDeg) <= 90],
    ["a known type", (dso) => DSO_TYPES.includes(dso.type)],
    ["a minor axis within its major axis", (dso) => (dso.minArcmin ?? 0) <= dso.majArcmin],
    ["a surface brightness", (dso) => Number.isFinite(dso.surfaceBrightnessMagArcsec2)],
    ["no distance under 100 light-years", (dso) => (dso.distanceLy ?? Infinity) > 100],
  ])("has %s", (_description, isValid) => {
    expect(findIds((dso) => !isValid(dso))).toEqual([]);
  });

  test("lies in one of the 88 constellations", () => {
    expect(new Set(objects.map((dso) => dso.constellation)).size).toBe(88);
  });

  test("is free exactly if Messier, Caldwell, featured or of magnitude 11 or brighter", () => {
    const isFree = (dso) =>
      dso.isFeatured ||
      dso.mag <= 11 ||
      getObjectCatalogs(dso).some((catalog) => ["M", "C"].includes(catalog));

    expect(findIds((dso) => isFree(dso) !== (dso.tier === "free"))).toEqual([]);
  });
});

describe("source faults", () => {
  test.each([
    ["IC 1396", { majArcmin: 170, minArcmin: 140 }],
    ["IC 1318", { type: "emission nebula" }],
    ["IC 1848", { type: "emission nebula" }],
    ["IC 1805", { distanceLy: 7000 }],
    ["IC 342", { constellation: "Camelopardalis" }],
    ["M 35", { commonName: undefined }],
    ["M 88", { mag: 9.5 }],
    ["NGC 3607", { mag: 9.9 }],
    ["NGC 2640", { mag: undefined }],
    ["Sh2-191", { type: "galaxy" }],
  ])("%s is corrected to %p", (designation, expectedFields) => {
    expect(findObject(designation)).toMatchObject(expectedFields);
  });

  test("a planetary nebula does not have the magnitude of its central star", () => {
    expect(findObject("NGC 2440").mag).toBeLessThan(12);
  });

  test.each([
    ["M 2", -0.82331],
    ["M 77", -0.01328],
  ])("%s keeps the sign of its declination", (designation, expectedDecDeg) => {
    expect(findObject(designation).decDeg).toBeCloseTo(expectedDecDeg, 4);
  });
});

describe("surface brightness", () => {
  test.each([
    ["M 31", "its magnitude and size", 22.2, false],
    ["M 42", "the bright class", 21, true],
    ["IC 1805", "the moderate class", 22.5, true],
    ["Sh2-155", "the faint class", 24, true],
    ["Sh2-240", "the veryFaint class", 27, true],
    ["IC 1831", "the NGC and IC default", 24, true],
    ["Sh2-91", "the Sharpless default", 25.5, true],
  ])("of %s comes from %s", (designation, _source, expectedValue, isEstimated) => {
    expect(findObject(designation)).toMatchObject({
      surfaceBrightnessMagArcsec2: expectedValue,
      isSurfaceBrightnessEstimated: isEstimated,
    });
  });

  test.each(["NGC 6992", "NGC 3372", "NGC 2237"])("of %s is not faint", (designation) => {
    expect(findObject(designation).surfaceBrightnessMagArcsec2).toBeLessThan(24);
  });
});
