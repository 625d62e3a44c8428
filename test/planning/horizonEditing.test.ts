import { FLAT_HORIZON_ALTITUDES_DEG } from "@/models/site";
import { computeOpenSkyFraction, drawHorizonStroke } from "@/planning/horizonEditing";

test("fills every azimuth that a fast stroke crosses", () => {
  const altitudesDeg = drawHorizonStroke(
    FLAT_HORIZON_ALTITUDES_DEG,
    { azDeg: 41, altDeg: 40 },
    { azDeg: 9, altDeg: 10 },
  );

  expect(altitudesDeg.slice(0, 6)).toEqual([0, 10, 20, 30, 40, 0]);
});

test("draws azimuth 360 at north", () => {
  const position = { azDeg: 360, altDeg: 25 };

  expect(drawHorizonStroke(FLAT_HORIZON_ALTITUDES_DEG, position, position)).toEqual(
    FLAT_HORIZON_ALTITUDES_DEG.with(0, 25),
  );
});

test("counts a skyline under 20 degrees as open and a wall as closed", () => {
  expect(computeOpenSkyFraction([...Array(9).fill(90), ...Array(27).fill(15)])).toBeCloseTo(0.75);
});
