import { formatSpeed, formatTemperature } from "@/formats/units";

test.each([
  [-4.4, "metric", "−4°"],
  [-0.3, "metric", "0°"],
  [10, "imperial", "50°"],
  [-40, "imperial", "−40°"],
] as const)("formats %d degrees Celsius in %s units as %s", (tempC, units, expectedText) => {
  expect(formatTemperature(tempC, units)).toBe(expectedText);
});

test.each([
  [11.6, "metric", "12 km/h"],
  [100, "imperial", "62 mph"],
] as const)("formats %d km/h in %s units as %s", (speedKmh, units, expectedText) => {
  expect(formatSpeed(speedKmh, units)).toBe(expectedText);
});
