import fc from "fast-check";

import { HORIZON_POINT_COUNT } from "@/models/site";
import { addDays } from "@/utils/civilDate";

import { createSite } from "./sites";

export const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 100 };

/** Uniform in steps of 0.001, where `fc.double` would cluster at 0. */
function createAngleArbitrary(minDeg: number, maxDeg: number) {
  return fc.integer({ min: minDeg * 1000, max: maxDeg * 1000 }).map((value) => value / 1000);
}

function createProfileArbitrary(altitudeArbitrary: fc.Arbitrary<number>) {
  return fc.array(altitudeArbitrary, {
    minLength: HORIZON_POINT_COUNT,
    maxLength: HORIZON_POINT_COUNT,
  });
}

/** Any point on Earth, in a zone that need not suit its longitude. */
export const siteArbitrary = fc
  .record({
    lat: createAngleArbitrary(-90, 90),
    lon: createAngleArbitrary(-180, 180),
    tz: fc.constantFrom("Europe/London", "Asia/Kathmandu", "Pacific/Kiritimati", "America/Adak"),
  })
  .map((overrides) => createSite(overrides));

export const dateArbitrary = fc
  .integer({ min: 0, max: 7300 })
  .map((dayCount) => addDays("2020-01-01", dayCount));

export const targetArbitrary = fc.record({
  raDeg: createAngleArbitrary(0, 360).map((raDeg) => raDeg % 360),
  decDeg: createAngleArbitrary(-90, 90),
});

/** Low, jagged and level profiles, and walls that reach the zenith. */
export const horizonAltitudesArbitrary = fc.oneof(
  createProfileArbitrary(createAngleArbitrary(0, 35)),
  createProfileArbitrary(createAngleArbitrary(0, 90)),
  createProfileArbitrary(fc.constantFrom(0, 20, 90)),
  createAngleArbitrary(0, 90).map((altDeg) => Array(HORIZON_POINT_COUNT).fill(altDeg)),
);
