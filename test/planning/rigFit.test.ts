import {
  computeBestFitPaDeg,
  computeRigFit,
  fitsFieldOfView,
  suggestMosaicGrid,
} from "@/planning/rigFit";

import { createRig } from "../support/rigs";

const LANDSCAPE = { widthArcmin: 100, heightArcmin: 60 };
const PORTRAIT = { widthArcmin: 60, heightArcmin: 100 };

describe("fitsFieldOfView", () => {
  it.each([
    [0, false],
    [9.9, false],
    [10, true],
    [110, true],
    [110.1, false],
  ])("for a major axis of %d percent of the long side returns %s", (majArcmin, expected) => {
    expect(fitsFieldOfView({ majArcmin }, LANDSCAPE)).toBe(expected);
    expect(fitsFieldOfView({ majArcmin }, PORTRAIT)).toBe(expected);
  });
});

describe("computeBestFitPaDeg", () => {
  it("aligns the width of a landscape sensor with the major axis", () => {
    expect(computeBestFitPaDeg({ majArcmin: 178, paDeg: 35 }, LANDSCAPE)).toBe(125);
  });

  it("aligns the height of a portrait sensor with the major axis", () => {
    expect(computeBestFitPaDeg({ majArcmin: 178, paDeg: 35 }, PORTRAIT)).toBe(35);
  });

  it("returns null for a target without a position angle", () => {
    expect(computeBestFitPaDeg({ majArcmin: 178 }, LANDSCAPE)).toBeNull();
  });
});

describe("computeRigFit on a 202′ × 135′ field at 1.94″/px", () => {
  const rig = createRig();

  it("returns unknown for a target without a size", () => {
    expect(computeRigFit({ majArcmin: 0 }, rig)).toEqual({ kind: "unknown" });
  });

  it("returns the pixel size of a small target", () => {
    expect(computeRigFit({ majArcmin: 1.3 }, rig)).toEqual({ kind: "small", sizePx: 40 });
  });

  it("measures an elongated target against the long side", () => {
    expect(computeRigFit({ majArcmin: 178, minArcmin: 63 }, rig)).toEqual({
      kind: "single",
      fillPct: 88,
    });
  });

  it("measures a round target against the short side", () => {
    expect(computeRigFit({ majArcmin: 95 }, rig)).toEqual({ kind: "single", fillPct: 70 });
  });

  it("returns misaligned for a target that fits only at another frame angle", () => {
    expect(computeRigFit({ majArcmin: 178, minArcmin: 63, paDeg: 10 }, rig, 0)).toEqual({
      kind: "misaligned",
    });
  });

  it("returns cropped for a target that exceeds only the short side", () => {
    expect(computeRigFit({ majArcmin: 180 }, rig)).toEqual({ kind: "cropped" });
  });

  it("returns the grid of a target that exceeds the field", () => {
    expect(computeRigFit({ majArcmin: 400, minArcmin: 200 }, rig)).toEqual({
      kind: "mosaic",
      mosaicCols: 3,
      mosaicRows: 2,
    });
  });

  it("transposes the grid for a portrait sensor", () => {
    const portraitRig = createRig({ sensorWpx: 4176, sensorHpx: 6248 });
    expect(computeRigFit({ majArcmin: 400, minArcmin: 200 }, portraitRig)).toEqual({
      kind: "mosaic",
      mosaicCols: 2,
      mosaicRows: 3,
    });
  });
});

describe("suggestMosaicGrid", () => {
  const eastWestTarget = { majArcmin: 180, minArcmin: 40, paDeg: 90 };

  it.each([
    [0, 20, { mosaicCols: 2, mosaicRows: 1 }],
    [0, 30, { mosaicCols: 3, mosaicRows: 1 }],
    [90, 20, { mosaicCols: 1, mosaicRows: 4 }],
  ])("covers the target at paDeg %d and overlapPct %d", (paDeg, overlapPct, expected) => {
    expect(suggestMosaicGrid(eastWestTarget, LANDSCAPE, { paDeg, overlapPct })).toEqual(expected);
  });

  it("limits the grid to 5 × 5", () => {
    expect(suggestMosaicGrid({ majArcmin: 900 }, LANDSCAPE, { paDeg: 0, overlapPct: 20 })).toEqual({
      mosaicCols: 5,
      mosaicRows: 5,
    });
  });
});
