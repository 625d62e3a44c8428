import { computeScaleBar } from "@/features/framing/scaleBar";
import { DEGREES_PER_RADIAN } from "@/utils/math";

describe("computeScaleBar", () => {
  it.each([
    [10, "5°", 50],
    [100, "30′", 50],
    [7200, "30″", 60],
  ])("at %d points per degree returns %s", (pointsPerDegree, label, width) => {
    expect(computeScaleBar({ scale: pointsPerDegree * DEGREES_PER_RADIAN })).toEqual({
      label,
      width: expect.closeTo(width),
    });
  });
});
