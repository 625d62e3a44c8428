import { convertHorizontalToVector } from "@/astronomy/frames";
import { createProjection, createUprightOrientation, unprojectPoint } from "@/astronomy/projection";
import { computeAngleDeg } from "@/astronomy/vector";
import { computePreviewFovDeg } from "@/features/point-mode/previewScale";

const VIEWPORT = { width: 390, height: 844 };
/** A 26 mm lens, with the 34.6 mm side of its frame across the viewport's height. */
const FOCAL_LENGTH_POINTS = 634.2;

test.each([
  ["halfway to the side", 97, 0, 0.2],
  ["at the side", 195, 0, 0.01],
  ["at the top", 0, 422, 2.5],
])("the sky matches a pinhole camera %s of the screen", (_name, right, up, toleranceDeg) => {
  const orientation = createUprightOrientation(convertHorizontalToVector({ azDeg: 0, altDeg: 0 }));
  const projection = createProjection(orientation, computePreviewFovDeg(VIEWPORT), VIEWPORT);

  const skyDirection = unprojectPoint(projection, { x: 195 + right, y: 422 - up });

  const cameraDirection = { x: right, y: FOCAL_LENGTH_POINTS, z: up };
  expect(computeAngleDeg(skyDirection, cameraDirection)).toBeLessThan(toleranceDeg);
});
