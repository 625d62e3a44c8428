import { convertEquatorialToVector } from "@/astronomy/frames";
import { createPictureProjection } from "@/astronomy/pictureProjection";

// A square of 2 degrees that straddles 0 h.
const SOUTH_EAST = { raDeg: 1, decDeg: -1 };
const SOUTH_WEST = { raDeg: 359, decDeg: -1 };
const NORTH_WEST = { raDeg: 359, decDeg: 1 };
const NORTH_EAST = { raDeg: 1, decDeg: 1 };

test.each([
  ["north-up", [SOUTH_EAST, SOUTH_WEST, NORTH_WEST, NORTH_EAST], { x: 0.25, y: 0.4 }],
  ["mirrored", [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST], { x: 0.75, y: 0.4 }],
  ["east-up", [SOUTH_WEST, NORTH_WEST, NORTH_EAST, SOUTH_EAST], { x: 0.6, y: 0.25 }],
])("projects a direction into a %s picture", (_orientation, corners, expectedPoint) => {
  const direction = convertEquatorialToVector({ raDeg: 0.5, decDeg: 0.2 });

  const point = createPictureProjection(corners)(direction);

  expect(point.x).toBeCloseTo(expectedPoint.x, 3);
  expect(point.y).toBeCloseTo(expectedPoint.y, 3);
});
