import { computeCoordinateRange, computeDistanceKm } from "@/planning/geography";

describe("computeDistanceKm", () => {
  test("measures across the antimeridian", () => {
    expect(computeDistanceKm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(
      111.2,
      1,
    );
  });

  test("measures across a pole", () => {
    expect(computeDistanceKm({ lat: 89.5, lon: 0 }, { lat: 89.5, lon: 180 })).toBeCloseTo(111.2, 1);
  });
});

describe("computeCoordinateRange", () => {
  test("doubles the longitude range at latitude 60", () => {
    const { latRangeDeg, lonRangeDeg } = computeCoordinateRange({ lat: 60, lon: 0 }, 111.2);

    expect(latRangeDeg).toBeCloseTo(1);
    expect(lonRangeDeg).toBeCloseTo(2);
  });

  test("spans every longitude when the circle contains a pole", () => {
    expect(computeCoordinateRange({ lat: -89, lon: 0 }, 300).lonRangeDeg).toBe(180);
  });
});
