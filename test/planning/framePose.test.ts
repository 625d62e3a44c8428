import { convertEquatorialToVector } from "@/astronomy/frames";
import { computeAngleDeg, rotateVector } from "@/astronomy/vector";
import { computeJ2000ToFrameRotation, IDENTITY_POSE, isInsideField } from "@/planning/framePose";
import { computeMosaicPanels, computePanelCorners } from "@/planning/mosaic";

import { createSavedFrame } from "../support/rigs";

function listCorners(pose) {
  const frame = createSavedFrame({ mosaicCols: 5, mosaicRows: 4, ...pose });
  return computeMosaicPanels(frame, frame)
    .flatMap((panel) => computePanelCorners(panel, frame))
    .map(convertEquatorialToVector);
}

describe("computeJ2000ToFrameRotation", () => {
  it.each([
    { centerRa: 83.8, centerDec: -5.4, paDeg: 30 },
    { centerRa: 359.9, centerDec: 60, paDeg: 200 },
    { centerRa: 40, centerDec: 89.5, paDeg: 315 },
  ])("maps the panels at %o onto those at IDENTITY_POSE within 1 arcsecond", (pose) => {
    const rotation = computeJ2000ToFrameRotation(pose);
    const expectedCorners = listCorners(IDENTITY_POSE);
    const errorsDeg = listCorners(pose).map((corner, index) =>
      computeAngleDeg(rotateVector(rotation, corner), expectedCorners[index]),
    );
    expect(Math.max(...errorsDeg)).toBeLessThan(1 / 3600);
  });
});

describe("isInsideField", () => {
  it.each([
    [0.9, 0, true],
    [1.1, 0, false],
    [0, 0.6, false],
    [180, 0, false],
  ])("for RA %d° and Dec %d° in a 2° × 1° field returns %s", (raDeg, decDeg, expected) => {
    const direction = convertEquatorialToVector({ raDeg, decDeg });
    expect(isInsideField(direction, IDENTITY_POSE, { widthArcmin: 120, heightArcmin: 60 })).toBe(
      expected,
    );
  });
});
