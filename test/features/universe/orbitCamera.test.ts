import { OrbitCamera } from "@/features/universe/orbitCamera";

const POSE = { longitudeDeg: 180, elevationDeg: 60, viewRadius: 2 };
const DESTINATION = { elevationDeg: 20, viewRadius: 8 };

function advanceAnimation(camera, durationMs) {
  camera.advanceAnimation(0);
  camera.advanceAnimation(durationMs);
}

it("stops short of the pole", () => {
  const camera = new OrbitCamera(POSE);

  camera.panBy(0, 5000);

  expect(camera.getPose().elevationDeg).toBe(88);
});

it.each([
  [1000, 0.7],
  [0.001, 9],
])("limits a zoom by %d to view radius %d", (factor, expectedRadius) => {
  const camera = new OrbitCamera(POSE);

  camera.zoomBy(factor);

  expect(camera.getPose().viewRadius).toBe(expectedRadius);
});

it("ends a flight at its destination, at the same longitude", () => {
  const camera = new OrbitCamera(POSE);

  camera.flyTo(DESTINATION);
  advanceAnimation(camera, 5000);

  expect(camera.getPose()).toEqual({ longitudeDeg: 180, ...DESTINATION });
});

it("requests no frame after a flight has ended", () => {
  const camera = new OrbitCamera(POSE);
  const listener = jest.fn();
  camera.flyTo(DESTINATION);
  advanceAnimation(camera, 5000);
  camera.subscribe(listener);

  camera.advanceAnimation(5016);

  expect(listener).not.toHaveBeenCalled();
});

it("starts inertia at the speed of the drag", () => {
  const draggedCamera = new OrbitCamera(POSE);
  const releasedCamera = new OrbitCamera(POSE);

  draggedCamera.panBy(1, 0);
  releasedCamera.startInertia(1000, 0);
  advanceAnimation(releasedCamera, 1);

  expect(releasedCamera.getPose().longitudeDeg).toBeCloseTo(draggedCamera.getPose().longitudeDeg);
});

it("jumps without animation when motion is reduced", () => {
  const camera = new OrbitCamera(POSE, true);

  camera.flyTo(DESTINATION);

  expect(camera.getPose()).toMatchObject(DESTINATION);
});
