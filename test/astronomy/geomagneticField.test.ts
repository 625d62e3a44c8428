import { computeGeomagneticField } from "@/astronomy/geomagneticField";

// Test values published by NOAA with the World Magnetic Model 2025, for 2025.0 at sea level.
test.each([
  [80, 0, 1.28, 55.1785],
  [0, 120, -0.16, 41.0643],
  [-80, -120, 68.78, 54.6982],
])("matches the published field at %d, %d", (lat, lon, declinationDeg, strengthMicrotesla) => {
  expect(computeGeomagneticField({ lat, lon }, Date.UTC(2025, 0))).toEqual({
    declinationDeg: expect.closeTo(declinationDeg, 2),
    strengthMicrotesla: expect.closeTo(strengthMicrotesla, 2),
  });
});

test("holds the last valid field after the model expires", () => {
  const position = { lat: 47.6, lon: -122.3 };

  const expiredField = computeGeomagneticField(position, Date.UTC(2060, 0));

  const lastValidField = computeGeomagneticField(position, Date.UTC(2029, 11, 31));
  expect(expiredField.declinationDeg).toBeCloseTo(lastValidField.declinationDeg, 1);
});
