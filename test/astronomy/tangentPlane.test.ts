import fc from "fast-check";

import { projectToTangentPlane, unprojectFromTangentPlane } from "@/astronomy/tangentPlane";

import { PROPERTY_OPTIONS, targetArbitrary } from "../support/skyArbitraries";

const CENTER = { raDeg: 100, decDeg: 0 };

describe("projectToTangentPlane", () => {
  it("maps greater right ascension to east and greater declination to north", () => {
    expect(projectToTangentPlane(CENTER, { raDeg: 100.1, decDeg: 0.2 })).toEqual({
      eastDeg: expect.closeTo(0.1, 4),
      northDeg: expect.closeTo(0.2, 4),
    });
  });

  it("returns null for the far hemisphere", () => {
    expect(projectToTangentPlane(CENTER, { raDeg: 200, decDeg: 0 })).toBeNull();
  });

  it("inverts unprojectFromTangentPlane", () => {
    const property = fc.property(targetArbitrary, (center) => {
      const position = unprojectFromTangentPlane(center, { eastDeg: -12, northDeg: 5 });
      expect(projectToTangentPlane(center, position)).toEqual({
        eastDeg: expect.closeTo(-12, 8),
        northDeg: expect.closeTo(5, 8),
      });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
