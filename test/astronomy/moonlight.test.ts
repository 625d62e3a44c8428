import {
  computeMoonlightNanolamberts,
  convertMagArcsec2ToNanolamberts,
} from "@/astronomy/moonlight";

const FULL_MOON = { phaseAngleDeg: 0, moonAltDeg: 50, targetAltDeg: 60, separationDeg: 60 };

describe("computeMoonlightNanolamberts", () => {
  it("gives 17.5 to 18.5 mag/arcsec² at 60 degrees from a high full Moon", () => {
    const luminance = computeMoonlightNanolamberts(FULL_MOON);
    expect(luminance).toBeGreaterThan(convertMagArcsec2ToNanolamberts(18.5));
    expect(luminance).toBeLessThan(convertMagArcsec2ToNanolamberts(17.5));
  });

  it("gives 9% of the full Moon's light at quarter phase", () => {
    const quarter = computeMoonlightNanolamberts({ ...FULL_MOON, phaseAngleDeg: 90 });
    expect(quarter / computeMoonlightNanolamberts(FULL_MOON)).toBeCloseTo(0.09, 2);
  });

  it.each([{ separationDeg: 15 }, { moonAltDeg: 80 }, { targetAltDeg: 25 }])(
    "increases with %j",
    (overrides) => {
      expect(computeMoonlightNanolamberts({ ...FULL_MOON, ...overrides })).toBeGreaterThan(
        computeMoonlightNanolamberts(FULL_MOON),
      );
    },
  );
});
