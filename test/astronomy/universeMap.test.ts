import { computeMapRadius, mapObjects } from "@/astronomy/universeMap";
import { computeAngleDeg, computeLength } from "@/astronomy/vector";

describe("computeMapRadius", () => {
  it("puts the Sun at the centre", () => {
    expect(computeMapRadius(0)).toBe(0);
  });

  it("adds one unit for a tenfold distance", () => {
    expect(computeMapRadius(1e7) - computeMapRadius(1e6)).toBeCloseTo(1, 3);
  });
});

describe("mapObjects", () => {
  it.each([
    ["the galactic centre", 266.405, -28.936, { x: 1, y: 0, z: 0 }],
    ["galactic longitude 90 degrees", 318.004, 48.33, { x: 0, y: 1, z: 0 }],
    ["the north galactic pole", 192.859, 27.128, { x: 0, y: 0, z: 1 }],
  ])("aligns %s with its axis", (_, raDeg, decDeg, axis) => {
    const [{ position }] = mapObjects([{ raDeg, decDeg, distanceLy: 900 }]);

    expect(computeAngleDeg(position, axis)).toBeLessThan(0.01);
  });

  it("positions an object at the map radius of its distance", () => {
    const [{ position }] = mapObjects([{ raDeg: 10, decDeg: 41, distanceLy: 9900 }]);

    expect(computeLength(position)).toBeCloseTo(2);
  });

  it("omits an object without a distance", () => {
    expect(mapObjects([{ raDeg: 10, decDeg: 41 }])).toEqual([]);
  });
});
