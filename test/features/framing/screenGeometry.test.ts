import { convertEquatorialToVector } from "@/astronomy/frames";
import {
  createProjection,
  createUprightOrientation,
  isInViewport,
  projectDirection,
} from "@/astronomy/projection";
import {
  computeFittingFovDeg,
  computeHandle,
  computePaDegTowards,
  findDragTarget,
  translatePose,
} from "@/features/framing/screenGeometry";
import { getFrameCenter } from "@/planning/framePose";
import {
  computeMosaicFieldOfView,
  computeMosaicPanels,
  computePanelCorners,
} from "@/planning/mosaic";

import { createSavedFrame } from "../../support/rigs";

const VIEWPORT = { width: 400, height: 400 };
const FRAME = createSavedFrame({ paDeg: 30 });

function createCenteredProjection(fovDeg) {
  const direction = convertEquatorialToVector(getFrameCenter(FRAME));
  return createProjection(createUprightOrientation(direction), fovDeg, VIEWPORT);
}

/** 80 points per degree, so `FRAME` is 269 × 180 points. */
const PROJECTION = createCenteredProjection(5);

describe("computeHandle", () => {
  it("leans 30° to the left at position angle 30", () => {
    const { knob } = computeHandle(PROJECTION, FRAME);
    expect(Math.atan2(200 - knob.x, 200 - knob.y)).toBeCloseTo(Math.PI / 6);
  });
});

describe("findDragTarget", () => {
  it.each([
    ["handle", { x: 142, y: 100 }],
    ["frame", { x: 300, y: 150 }],
    ["view", { x: 300, y: 280 }],
  ])("returns %s at %o", (expectedTarget, point) => {
    expect(findDragTarget(PROJECTION, FRAME, point)).toBe(expectedTarget);
  });

  it("grabs a frame smaller than a finger from beside it", () => {
    expect(findDragTarget(createCenteredProjection(200), FRAME, { x: 215, y: 210 })).toBe("frame");
  });
});

describe("translatePose", () => {
  it("moves north for an upward offset", () => {
    expect(translatePose(PROJECTION, FRAME, { x: 0, y: -80 }).centerDec).toBeCloseTo(
      FRAME.centerDec + 1,
    );
  });

  it("moves east for a leftward offset", () => {
    expect(translatePose(PROJECTION, FRAME, { x: -80, y: 0 }).centerRa).toBeCloseTo(
      FRAME.centerRa + 1.33,
    );
  });
});

describe("computePaDegTowards", () => {
  it("returns 90 for a point left of the centre", () => {
    expect(computePaDegTowards(PROJECTION, FRAME, { x: 50, y: 200 })).toBeCloseTo(90);
  });
});

describe("computeFittingFovDeg", () => {
  it.each([
    ["a 2,800 mm frame", { widthArcmin: 28.8, heightArcmin: 19.3 }],
    ["a portrait frame", { widthArcmin: 43, heightArcmin: 77 }],
    [
      "a 135 mm 5 × 5 mosaic",
      { widthArcmin: 598, heightArcmin: 400, mosaicCols: 5, mosaicRows: 5 },
    ],
  ])("keeps %s and its handle in view at every angle", (_, shape) => {
    for (let paDeg = 0; paDeg < 360; paDeg += 5) {
      const frame = createSavedFrame({ ...shape, paDeg });
      const totalField = computeMosaicFieldOfView(frame, frame);
      const projection = createCenteredProjection(
        computeFittingFovDeg(totalField, 0, VIEWPORT, VIEWPORT),
      );
      const corners = computeMosaicPanels(frame, frame)
        .flatMap((panel) => computePanelCorners(panel, frame))
        .map((corner) => projectDirection(projection, convertEquatorialToVector(corner)));
      const points = [...corners, computeHandle(projection, frame).knob];
      expect(points.filter((point) => !isInViewport(VIEWPORT, point))).toEqual([]);
    }
  });
});
