import { DeviceMotion, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";

import { createDeviceMotionSource } from "@/services/deviceMotion";

const ANGLES = { alpha: 0, beta: 1, gamma: 0, timestamp: 2 };

function spyOnSensor(sensor) {
  const listeners = new Set();
  jest.spyOn(sensor, "setUpdateInterval").mockReturnValue(undefined);
  jest.spyOn(sensor, "addListener").mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return { listeners, emitEvent: (event) => listeners.forEach((listener) => listener(event)) };
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [{ x: 30, y: 0, z: -40 }, 50],
  [{ x: 0, y: 0, z: 0 }, null],
])("reports the magnetometer vector %j as field strength %s", (field, expectedStrength) => {
  const [motion, magnetometer] = [DeviceMotion, Magnetometer].map(spyOnSensor);
  const listener = jest.fn();
  createDeviceMotionSource().subscribe(listener);

  magnetometer.emitEvent(field);
  motion.emitEvent({ rotation: ANGLES, rotationRate: ANGLES });

  expect(listener).toHaveBeenCalledWith(
    expect.objectContaining({ timestampMs: 2000, fieldStrengthMicrotesla: expectedStrength }),
  );
});

test("stops both sensors on unsubscribing", () => {
  const sensors = [DeviceMotion, Magnetometer].map(spyOnSensor);
  const unsubscribe = createDeviceMotionSource().subscribe(jest.fn());

  unsubscribe();

  expect(sensors.map(({ listeners }) => listeners.size)).toEqual([0, 0]);
});

test("is unavailable without a magnetometer", async () => {
  jest.spyOn(DeviceMotion, "isAvailableAsync").mockResolvedValue(true);
  jest.spyOn(Magnetometer, "isAvailableAsync").mockResolvedValue(false);

  expect(await createDeviceMotionSource().isAvailable()).toBe(false);
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "denied"],
  [{ granted: false, canAskAgain: false }, "blocked"],
])("maps the permission response %j to %s on iOS only", async (response, iosResult) => {
  jest.spyOn(DeviceMotion, "requestPermissionsAsync").mockResolvedValue(response);

  expect(await createDeviceMotionSource().requestPermission()).toBe(
    Platform.select({ ios: iosResult, android: "granted" }),
  );
});
