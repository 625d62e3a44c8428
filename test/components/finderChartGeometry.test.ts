import { computeHatchChords, getChartPoint } from "@/components/finderChartGeometry";

describe("getChartPoint", () => {
  const center = { raDeg: 100, decDeg: 0 };

  test("maps north to negative y", () => {
    const [x, y] = getChartPoint(center, { raDeg: 100, decDeg: 0.5 }, 2);

    expect(x).toBeCloseTo(0);
    expect(y).toBeCloseTo(-60);
  });

  test("maps east to negative x", () => {
    const [x, y] = getChartPoint(center, { raDeg: 100.5, decDeg: 0 }, 2);

    expect(x).toBeCloseTo(-60);
    expect(y).toBeCloseTo(0);
  });
});

describe("computeHatchChords", () => {
  test("ends every chord on the ellipse", () => {
    const endPoints = computeHatchChords(20, 50, 4, 75).flat();

    expect(endPoints.length).toBeGreaterThan(0);
    for (const [x, y] of endPoints) expect(Math.hypot(x / 20, y / 50)).toBeCloseTo(1);
  });

  test("spaces the chords evenly across the ellipse", () => {
    const startXs = computeHatchChords(10, 50, 4, 0).map(([[x]]) => x);

    expect(startXs).toEqual([-8, -4, 0, 4, 8].map((x) => expect.closeTo(x)));
  });

  test("keeps the requested angle on an elongated ellipse", () => {
    const [[[startX, startY], [endX, endY]]] = computeHatchChords(10, 50, 4, 45);

    expect((endY - startY) / (endX - startX)).toBeCloseTo(-1);
  });
});
