import fc from "fast-check";

import {
  computeJ2000ToHorizontalRotation,
  computeSeparationDeg,
  convertEquatorialToVector,
  convertHorizontalToVector,
  convertVectorToEquatorial,
} from "@/astronomy/frames";
import { computeAngleDeg, invertRotation, rotateVector } from "@/astronomy/vector";

import reference from "../fixtures/targets.json";
import { createReferenceSite } from "../support/reference";
import {
  dateArbitrary,
  PROPERTY_OPTIONS,
  siteArbitrary,
  targetArbitrary,
} from "../support/skyArbitraries";

describe("computeJ2000ToHorizontalRotation", () => {
  it("matches every reference position to within the omitted aberration", () => {
    for (const expected of reference.cases) {
      const site = createReferenceSite(expected.site);
      const rotation = computeJ2000ToHorizontalRotation(
        site,
        Date.parse(expected.solarMidnightUtc),
      );
      const vector = rotateVector(rotation, convertEquatorialToVector(expected.target));
      expect(computeAngleDeg(vector, convertHorizontalToVector(expected))).toBeLessThan(0.01);
    }
  });

  it("is undone by its inverse", () => {
    const property = fc.property(
      targetArbitrary,
      siteArbitrary,
      dateArbitrary,
      (target, site, date) => {
        const rotation = computeJ2000ToHorizontalRotation(site, Date.parse(date));
        const vector = rotateVector(rotation, convertEquatorialToVector(target));
        const result = convertVectorToEquatorial(rotateVector(invertRotation(rotation), vector));
        expect(computeSeparationDeg(result, target)).toBeLessThan(1e-9);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("convertHorizontalToVector", () => {
  it.each([
    ["x", { altDeg: 0, azDeg: 90 }],
    ["y", { altDeg: 0, azDeg: 0 }],
    ["z", { altDeg: 90, azDeg: 0 }],
  ])("has its %s axis at %j", (axis, position) => {
    expect(convertHorizontalToVector(position)[axis]).toBeCloseTo(1, 12);
  });
});

describe("computeSeparationDeg", () => {
  it.each([
    ["RA 0", { raDeg: 359, decDeg: 0 }, { raDeg: 1, decDeg: 0 }],
    ["the pole", { raDeg: 10, decDeg: 89 }, { raDeg: 190, decDeg: 89 }],
  ])("takes the short arc across %s", (_, a, b) => {
    expect(computeSeparationDeg(a, b)).toBeCloseTo(2, 9);
  });
});
