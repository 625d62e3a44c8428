import { computeFieldOfView, computeFocalRatio, computeImageScale } from "@/planning/optics";

import { createRig } from "../support/rigs";

describe("optics", () => {
  const rig = createRig({ focalMm: 800, apertureMm: 200, reducer: 0.8 });

  it("computes the nominal field from the effective focal length", () => {
    expect(computeFieldOfView(rig)).toEqual({
      widthArcmin: expect.closeTo(126.2),
      heightArcmin: expect.closeTo(84.35),
    });
  });

  it("computes the image scale from the effective focal length", () => {
    expect(computeImageScale(rig)).toBeCloseTo(1.21);
  });

  it("computes the focal ratio from the effective focal length", () => {
    expect(computeFocalRatio(rig)).toBeCloseTo(3.2);
  });
});
