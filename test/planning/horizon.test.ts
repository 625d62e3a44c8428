import { createHorizon, getHorizonAltitudeDeg } from "@/planning/horizon";

import { createSite } from "../support/sites";

const ALTITUDES_DEG = [10, 30, ...Array(33).fill(0), 50];

describe("getHorizonAltitudeDeg", () => {
  it.each([
    [0, 10],
    [2.5, 15],
    [10, 30],
    [355, 30],
    [360, 10],
    [-5, 30],
  ])("interpolates azimuth %d to altitude %d", (azDeg, expectedAltDeg) => {
    expect(getHorizonAltitudeDeg(ALTITUDES_DEG, azDeg)).toBeCloseTo(expectedAltDeg, 9);
  });
});

describe("createHorizon", () => {
  it("rejects a profile of the wrong length", () => {
    expect(() => createHorizon(createSite(), ALTITUDES_DEG.slice(1))).toThrow(
      "altitudesDeg must have 36 values, received 35",
    );
  });

  it.each([-1, 91, NaN])("rejects the altitude %d", (altDeg) => {
    expect(() => createHorizon(createSite(), [altDeg, ...ALTITUDES_DEG.slice(1)])).toThrow(
      `altitudesDeg[0] must be from 0 to 90, received ${altDeg}`,
    );
  });
});
