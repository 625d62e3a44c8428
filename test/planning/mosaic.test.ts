import { computeSeparationDeg } from "@/astronomy/frames";
import {
  computeMosaicFieldOfView,
  computeMosaicPanels,
  computePanelCorners,
} from "@/planning/mosaic";

import { createSavedFrame } from "../support/rigs";

function computePanels(overrides) {
  const frame = createSavedFrame(overrides);
  return computeMosaicPanels(frame, frame);
}

describe("computeMosaicPanels", () => {
  it.each([41.269, -0.5, 90, -90])(
    "returns the frame itself as the only panel at declination %d",
    (centerDec) => {
      expect(computePanels({ centerRa: 10, centerDec, paDeg: 30 })).toEqual([
        {
          row: 1,
          column: 1,
          raDeg: expect.closeTo(10, 6),
          decDeg: expect.closeTo(centerDec, 6),
          paDeg: expect.closeTo(30, 6),
        },
      ]);
    },
  );

  it("orders panels row by row", () => {
    const panels = computePanels({ mosaicCols: 3, mosaicRows: 2 });
    expect(panels.map(({ row, column }) => `${row}-${column}`)).toEqual([
      "1-1",
      "1-2",
      "1-3",
      "2-1",
      "2-2",
      "2-3",
    ]);
  });

  it("puts the top panel 30° east of north at position angle 30", () => {
    const [topPanel] = computePanels({
      centerRa: 100,
      centerDec: 0,
      paDeg: 30,
      mosaicRows: 2,
      heightArcmin: 150,
    });
    expect(topPanel).toMatchObject({
      raDeg: expect.closeTo(100.5, 3),
      decDeg: expect.closeTo(0.866, 3),
    });
  });

  // Telescopius prints right ascension to 1 s, which is up to 15 arcseconds.
  it.each([
    {
      name: "NGC 1499",
      frame: {
        centerRa: 60.320833,
        centerDec: 36.295556,
        mosaicCols: 2,
        widthArcmin: 100.8,
        overlapPct: 10,
      },
      expected: { raDeg: 61.258333, decDeg: 36.291944, paDeg: 0.56 },
    },
    {
      name: "IC 2118",
      frame: {
        centerRa: 76.375,
        centerDec: -7.055556,
        paDeg: 189.3,
        mosaicRows: 2,
        heightArcmin: 86.4,
      },
      expected: { raDeg: 76.279167, decDeg: -7.623889, paDeg: 189.31 },
    },
  ])("matches the first Telescopius panel of $name", ({ frame, expected }) => {
    const [panel] = computePanels(frame);
    expect(computeSeparationDeg(panel, expected) * 3600).toBeLessThan(15);
    expect(Math.abs(panel.paDeg - expected.paDeg)).toBeLessThan(0.01);
  });

  it("wraps right ascension across 0 h", () => {
    const panels = computePanels({ centerRa: 0, centerDec: 0, mosaicCols: 2, widthArcmin: 150 });
    expect(panels.map((panel) => panel.raDeg)).toEqual([
      expect.closeTo(1, 3),
      expect.closeTo(359, 3),
    ]);
  });

  it.each([88, 90, -89.5])("keeps the equatorial footprint at declination %d", (centerDec) => {
    function listCornerSeparationsDeg(decDeg) {
      const frame = createSavedFrame({
        centerDec: decDeg,
        paDeg: 30,
        mosaicCols: 3,
        mosaicRows: 3,
      });
      const corners = computeMosaicPanels(frame, frame).flatMap((panel) =>
        computePanelCorners(panel, frame),
      );
      return corners.map((corner) => computeSeparationDeg(corners[0], corner));
    }
    const expected = listCornerSeparationsDeg(0).map((separationDeg) =>
      expect.closeTo(separationDeg, 5),
    );
    expect(listCornerSeparationsDeg(centerDec)).toEqual(expected);
  });
});

describe("computePanelCorners", () => {
  const panel = { row: 1, column: 1, raDeg: 100, decDeg: 0, paDeg: 0 };

  it("starts at the north-east corner and runs clockwise at position angle 0", () => {
    const corners = computePanelCorners(panel, { widthArcmin: 240, heightArcmin: 120 });
    expect(corners.map(({ raDeg, decDeg }) => [Math.round(raDeg), Math.round(decDeg)])).toEqual([
      [102, 1],
      [98, 1],
      [98, -1],
      [102, -1],
    ]);
  });

  it("spans the arctangent field of a 36 mm sensor at 50 mm", () => {
    const [topLeft, topRight] = computePanelCorners(panel, {
      widthArcmin: (3438 * 36) / 50,
      heightArcmin: 60,
    });
    expect(topLeft.raDeg - topRight.raDeg).toBeCloseTo(39.6, 1);
  });
});

describe("computeMosaicFieldOfView", () => {
  it("counts each overlap once", () => {
    const frame = createSavedFrame({ mosaicCols: 3, mosaicRows: 2, overlapPct: 25 });
    expect(computeMosaicFieldOfView(frame, { widthArcmin: 100, heightArcmin: 60 })).toEqual({
      widthArcmin: 250,
      heightArcmin: 105,
    });
  });
});
