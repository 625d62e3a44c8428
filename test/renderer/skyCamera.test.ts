import { createAttitude } from "@/astronomy/attitude";
import { convertHorizontalToVector, convertVectorToHorizontal } from "@/astronomy/frames";
import { projectDirection, unprojectPoint } from "@/astronomy/projection";
import { computeAngleDeg } from "@/astronomy/vector";
import { SkyCamera } from "@/renderer/skyCamera";

const SOUTH = convertHorizontalToVector({ azDeg: 180, altDeg: 30 });
const EAST = convertHorizontalToVector({ azDeg: 90, altDeg: 50 });

function createCamera(isMotionReduced = false) {
  const camera = new SkyCamera({ direction: SOUTH, fovDeg: 2 }, isMotionReduced);
  camera.setViewport({ width: 400, height: 800 });
  return camera;
}

function runFrames(camera, durationMs) {
  for (let timeMs = 0; timeMs <= durationMs; timeMs += 16) camera.advanceAnimation(timeMs);
}

function expectDrawnAt(camera, direction, expectedPoint) {
  const { x, y } = projectDirection(camera.getProjection(), direction);
  expect(Math.hypot(x - expectedPoint.x, y - expectedPoint.y)).toBeLessThan(1);
}

describe("SkyCamera", () => {
  it("moves the sky with the finger", () => {
    const camera = createCamera();
    camera.panBy(50, -30);
    expectDrawnAt(camera, SOUTH, { x: 250, y: 370 });
  });

  it("stops a pan at the zenith", () => {
    const camera = createCamera();
    camera.panBy(0, 1e6);
    expect(convertVectorToHorizontal(camera.getDirection())).toEqual({
      altDeg: expect.closeTo(90),
      azDeg: expect.closeTo(180),
    });
  });

  it("keeps the focus of a zoom fixed on screen", () => {
    const camera = createCamera();
    const focus = { x: 80, y: 200 };
    const direction = unprojectPoint(camera.getProjection(), focus);
    camera.zoomBy(2, focus);
    expectDrawnAt(camera, direction, focus);
  });

  it.each([
    [1000, 0.5],
    [0.001, 120],
  ])("limits a zoom by %d to %d°", (factor, expectedFovDeg) => {
    const camera = createCamera();
    camera.zoomBy(factor);
    expect(camera.getFieldOfView()).toBe(expectedFovDeg);
  });

  it("stops notifying listeners when inertia has decayed", () => {
    const camera = createCamera();
    const listener = jest.fn();
    camera.startInertia(2000, 0);
    runFrames(camera, 2000);
    camera.subscribe(listener);
    camera.advanceAnimation(2016);
    expect(listener).not.toHaveBeenCalled();
  });

  it("ends a flight at its direction and field of view", () => {
    const camera = createCamera();
    camera.flyTo(EAST, 10);
    runFrames(camera, 1200);
    expectDrawnAt(camera, EAST, { x: 200, y: 400 });
    expect(camera.getFieldOfView()).toBeCloseTo(10);
  });

  it("completes a flight in one frame when motion is reduced", () => {
    const camera = createCamera(true);
    camera.flyTo(EAST);
    runFrames(camera, 0);
    expectDrawnAt(camera, EAST, { x: 200, y: 400 });
  });

  it("follows the tracked direction after a flight", () => {
    const camera = createCamera();
    camera.flyTo(EAST);
    runFrames(camera, 1200);
    camera.updateTrackedDirection(SOUTH);
    expectDrawnAt(camera, SOUTH, { x: 200, y: 400 });
  });

  it("stops tracking after a pan", () => {
    const camera = createCamera();
    camera.flyTo(EAST);
    runFrames(camera, 1200);
    camera.panBy(1, 0);
    camera.updateTrackedDirection(SOUTH);
    expect(computeAngleDeg(camera.getDirection(), EAST)).toBeLessThan(0.1);
  });

  it("draws the same view for a device attitude as for its direction", () => {
    const camera = createCamera();
    const point = { x: 80, y: 200 };
    const direction = unprojectPoint(camera.getProjection(), point);
    camera.setAttitude(createAttitude({ azDeg: 180, altDeg: 30 }));
    expectDrawnAt(camera, direction, point);
  });
});
