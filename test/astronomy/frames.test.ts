import fc from "fast-check";

import {
  computeSeparationDeg,
  convertHorizontalToJ2000,
  convertHorizontalToVector,
  convertJ2000ToHorizontal,
} from "@/astronomy/frames";
import { computeAngleDeg } from "@/astronomy/vector";

import reference from "../fixtures/targets.json";
import { createReferenceSite } from "../support/reference";
import {
  dateArbitrary,
  PROPERTY_OPTIONS,
  siteArbitrary,
  targetArbitrary,
} from "../support/skyArbitraries";

describe("convertJ2000ToHorizontal", () => {
  it("matches every reference position to within the omitted aberration", () => {
    for (const expected of reference.cases) {
      const position = convertJ2000ToHorizontal(
        expected.target,
        createReferenceSite(expected.site),
        Date.parse(expected.solarMidnightUtc),
      );
      const errorDeg = computeAngleDeg(
        convertHorizontalToVector(position),
        convertHorizontalToVector(expected),
      );
      expect(errorDeg).toBeLessThan(0.01);
    }
  });
});

describe("convertHorizontalToJ2000", () => {
  it("inverts convertJ2000ToHorizontal", () => {
    const property = fc.property(
      targetArbitrary,
      siteArbitrary,
      dateArbitrary,
      (target, site, date) => {
        const position = convertJ2000ToHorizontal(target, site, Date.parse(date));
        const result = convertHorizontalToJ2000(position, site, Date.parse(date));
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
