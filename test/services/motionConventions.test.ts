import { computeCameraDirection } from "@/astronomy/attitude";
import { convertDeviceMotion } from "@/services/motionConventions";
import { normalizeSignedDegrees, RADIANS_PER_DEGREE } from "@/utils/math";

function createMeasurement(anglesDeg) {
  const [alpha, beta, gamma] = anglesDeg.map((angleDeg) => angleDeg * RADIANS_PER_DEGREE);
  return {
    rotation: { alpha, beta, gamma, timestamp: 12.5 },
    rotationRate: { alpha: 180, beta: 90, gamma: 0, timestamp: 12.5 },
  };
}

test.each([
  ["android", [0, 60, 0], 0, -30],
  ["android", [180, 60, 180], 0, 30],
  ["android", [90, 45, 180], 90, 45],
  ["android", [-45, 30, 180], 225, 60],
  ["ios", [-90, 60, 0], 0, -30],
  ["ios", [90, 60, 180], 0, 30],
  ["ios", [0, 45, 180], 90, 45],
  ["ios", [-135, 30, 180], 225, 60],
])("converts the %s angles %j to azimuth %d, altitude %d", (platform, anglesDeg, azDeg, altDeg) => {
  const sample = convertDeviceMotion(createMeasurement(anglesDeg), null, platform);

  const direction = computeCameraDirection(sample.compassAttitude);

  expect(normalizeSignedDegrees(direction.azDeg - azDeg)).toBeCloseTo(0);
  expect(direction.altDeg).toBeCloseTo(altDeg);
});

test.each([
  ["android", { x: Math.PI, y: Math.PI / 2, z: 0 }],
  ["ios", { x: 0, y: Math.PI / 2, z: Math.PI }],
])("converts the %s rotation rate to radians about x, y and z", (platform, expectedVelocity) => {
  const sample = convertDeviceMotion(createMeasurement([0, 0, 0]), null, platform);

  expect(sample.angularVelocityRadPerSecond).toEqual(expectedVelocity);
});

test.each(["rotation", "rotationRate"])("returns null for an event without %s", (memberName) => {
  const measurement = { ...createMeasurement([0, 0, 0]), [memberName]: undefined };

  expect(convertDeviceMotion(measurement, null, "android")).toBeNull();
});

test("returns null for an event whose pitch is NaN", () => {
  expect(convertDeviceMotion(createMeasurement([0, NaN, 0]), null, "android")).toBeNull();
});
