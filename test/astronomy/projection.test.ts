import fc from "fast-check";

import { convertEquatorialToVector, convertHorizontalToVector } from "@/astronomy/frames";
import {
  computeScreenAngleRad,
  createProjection,
  createUprightOrientation,
  projectDirection,
  unprojectPoint,
} from "@/astronomy/projection";

const VIEWPORT = { width: 400, height: 800 };
const SOUTH = convertHorizontalToVector({ azDeg: 180, altDeg: 0 });

function createView(direction, fovDeg) {
  return createProjection(createUprightOrientation(direction), fovDeg, VIEWPORT);
}

function projectFacingSouth(azDeg, altDeg) {
  return projectDirection(createView(SOUTH, 60), convertHorizontalToVector({ azDeg, altDeg }));
}

describe("projectDirection", () => {
  it("maps half the field of view to the east onto the left edge when facing south", () => {
    expect(projectFacingSouth(150, 0)).toEqual({ x: expect.closeTo(0), y: expect.closeTo(400) });
  });

  it("uses the same scale on the vertical axis", () => {
    expect(projectFacingSouth(180, 30)).toEqual({ x: expect.closeTo(200), y: expect.closeTo(200) });
  });

  it("inverts unprojectPoint at fields of view from 0.1° to 120°", () => {
    const between = (min, max) => fc.double({ min, max, noNaN: true });
    const property = fc.property(
      fc.record({ raDeg: between(0, 360), decDeg: between(-90, 90) }),
      between(0.1, 120),
      fc.record({ x: between(0, 400), y: between(0, 800) }),
      (center, fovDeg, point) => {
        const projection = createView(convertEquatorialToVector(center), fovDeg);
        const { x, y } = projectDirection(projection, unprojectPoint(projection, point));
        expect(Math.hypot(x - point.x, y - point.y)).toBeLessThan(1e-6);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe("computeScreenAngleRad", () => {
  it("matches the direction of a small step north far from the centre", () => {
    const projection = createView(convertEquatorialToVector({ raDeg: 0, decDeg: 20 }), 100);
    const origin = convertEquatorialToVector({ raDeg: 50, decDeg: 55 });
    const start = projectDirection(projection, origin);
    const end = projectDirection(
      projection,
      convertEquatorialToVector({ raDeg: 50, decDeg: 55.001 }),
    );
    const expectedAngleRad = Math.atan2(start.y - end.y, end.x - start.x);
    expect(computeScreenAngleRad(projection, origin, { x: 0, y: 0, z: 1 })).toBeCloseTo(
      expectedAngleRad,
      4,
    );
  });
});
