import * as Location from "expo-location";

import { createDeviceLocationSource } from "@/services/location";

jest.mock("expo-location", () => ({
  Accuracy: {},
  hasServicesEnabledAsync: jest.fn(async () => true),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 40, longitude: -105, altitude: null },
  })),
}));

const { requestPosition } = createDeviceLocationSource();

afterEach(() => jest.useRealTimers());

test("defaults an unknown elevation to 0", async () => {
  expect(await requestPosition()).toEqual({
    status: "found",
    position: { lat: 40, lon: -105 },
    elevationM: 0,
  });
});

test("reports disabled location services", async () => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValueOnce(false);

  expect(await requestPosition()).toEqual({ status: "servicesOff" });
});

test.each([
  [true, "denied"],
  [false, "blocked"],
])("reports a refusal with canAskAgain %s as %s", async (canAskAgain, status) => {
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockResolvedValueOnce({ granted: false, canAskAgain });

  expect(await requestPosition()).toEqual({ status });
});

test("times out when no position arrives", async () => {
  jest.useFakeTimers();
  jest.mocked(Location.getCurrentPositionAsync).mockReturnValueOnce(new Promise(() => undefined));

  const result = requestPosition();
  await jest.runAllTimersAsync();

  expect(await result).toEqual({ status: "timeout" });
});
