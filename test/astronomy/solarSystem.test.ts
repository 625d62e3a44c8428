import { Libration } from "astronomy-engine";

import {
  computeSeparationDeg,
  convertEquatorialToVector,
  convertVectorToEquatorial,
} from "@/astronomy/frames";
import { computeSkySnapshot } from "@/astronomy/solarSystem";
import { rotateVector, scaleVector } from "@/astronomy/vector";

const DALLAS = { lat: 32.78, lon: -96.8 };
const TOTALITY_MS = Date.parse("2024-04-08T18:42:39Z");

describe("computeSkySnapshot", () => {
  it("covers the Sun with the Moon during the total eclipse of 2024 in Dallas", () => {
    const { Sun, Moon } = computeSkySnapshot(DALLAS, TOTALITY_MS).bodies;
    expect(computeSeparationDeg(Sun, Moon) + Sun.radiusDeg).toBeLessThan(Moon.radiusDeg);
  });

  it("separates Jupiter and Saturn by 0.1° at their conjunction of 2020", () => {
    const { Jupiter, Saturn } = computeSkySnapshot(DALLAS, Date.parse("2020-12-21T18:00Z")).bodies;
    expect(computeSeparationDeg(Jupiter, Saturn)).toBeCloseTo(0.102, 2);
  });

  it("turns the libration point of the Moon to the observer, to within the parallax", () => {
    const timeMs = Date.parse("2027-10-08T03:00Z");
    const { bodies, j2000ToSelenographic } = computeSkySnapshot(DALLAS, timeMs);
    const toObserver = scaleVector(convertEquatorialToVector(bodies.Moon), -1);
    const discCenter = convertVectorToEquatorial(rotateVector(j2000ToSelenographic, toObserver));
    const { elon, elat } = Libration(new Date(timeMs));
    expect(computeSeparationDeg(discCenter, { raDeg: elon, decDeg: elat })).toBeLessThan(1.1);
  });
});
