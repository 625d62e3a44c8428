import { resampleHorizonPoints } from "@/planning/horizonResampling";

describe("resampleHorizonPoints", () => {
  it("interpolates unsorted points across north", () => {
    const altitudesDeg = resampleHorizonPoints([
      { azDeg: 340, altDeg: 10 },
      { azDeg: 20, altDeg: 50 },
    ]);
    expect([altitudesDeg[35], altitudesDeg[0], altitudesDeg[1]]).toEqual([20, 30, 40]);
  });

  it("assigns an obstruction between two steps to the nearest step", () => {
    const altitudesDeg = resampleHorizonPoints([
      { azDeg: 92, altDeg: 5 },
      { azDeg: 93, altDeg: 60 },
      { azDeg: 94, altDeg: 5 },
    ]);
    expect(altitudesDeg.slice(8, 11)).toEqual([5, 60, 5]);
  });

  it("clamps negative altitudes to 0", () => {
    expect(
      resampleHorizonPoints([
        { azDeg: 0, altDeg: -2 },
        { azDeg: 180, altDeg: -1 },
      ]),
    ).toEqual(Array(36).fill(0));
  });

  it("returns a constant profile for one point", () => {
    expect(resampleHorizonPoints([{ azDeg: 77, altDeg: 25 }])).toEqual(Array(36).fill(25));
  });

  it("throws when points is empty", () => {
    expect(() => resampleHorizonPoints([])).toThrow(RangeError);
  });
});
