import {
  formatFieldOfView,
  formatFocalRatio,
  formatImageScale,
  formatRigFit,
} from "@/formats/rigText";

describe("rigText", () => {
  it.each([
    [201.92, 134.96, "3.37° × 2.25°"],
    [76.6, 43.1, "1.28° × 0.72°"],
    [28.84, 19.28, "28.8′ × 19.3′"],
  ])("formats a field of %d × %d arcminutes as %s", (widthArcmin, heightArcmin, expected) => {
    expect(formatFieldOfView({ widthArcmin, heightArcmin })).toBe(expected);
  });

  it("formats the image scale to two decimals", () => {
    expect(formatImageScale(1.2118)).toBe("1.21″/px");
  });

  it.each([
    [5.556, "f/5.6"],
    [5, "f/5"],
  ])("formats the focal ratio %d as %s", (focalRatio, expected) => {
    expect(formatFocalRatio(focalRatio)).toBe(expected);
  });

  it.each([
    [{ kind: "unknown" }, "Size unknown"],
    [{ kind: "small", sizePx: 40 }, "Only 40 pixels across"],
    [{ kind: "small", sizePx: 1 }, "No larger than a pixel"],
    [{ kind: "single", fillPct: 70 }, "Fills 70% of your frame"],
    [{ kind: "single", fillPct: 106 }, "Fills your frame edge to edge"],
    [{ kind: "mosaic", mosaicCols: 3, mosaicRows: 2 }, "Needs 3 × 2 panels"],
  ])("formats the fit %j as %j", (fit, expected) => {
    expect(formatRigFit(fit)).toBe(expected);
  });
});
