import { Body } from "astronomy-engine";

import { computeNight } from "@/astronomy/night";
import { sampleAltitudeCurve } from "@/planning/altitudeCurve";
import { createHorizon } from "@/planning/horizon";

import { computeLibraryBodyPosition, createLibraryTargetTracker } from "../support/librarySky";
import { createSite } from "../support/sites";

const M31 = { raDeg: 10.6848, decDeg: 41.2691 };
const site = createSite({ lat: 48.85, lon: 2.35, tz: "Europe/Paris" });
// Daylight saving time ends during this night.
const night = computeNight(site, "2026-10-24");
const horizon = createHorizon(
  site,
  Array.from({ length: 36 }, (_, index) => index),
);
const samples = sampleAltitudeCurve(M31, night, horizon, night.window, 21);

describe("sampleAltitudeCurve", () => {
  it("takes equal steps from the start to the end of the range across a clock change", () => {
    const { startMs, endMs } = night.window;
    expect(samples.map(({ timeMs }) => (timeMs - startMs) / (endMs - startMs))).toEqual(
      Array.from({ length: 21 }, (_, index) => expect.closeTo(index / 20, 6)),
    );
  });

  it("matches the library's target position", () => {
    const getPosition = createLibraryTargetTracker(M31, site, night.solarMidnightMs);
    for (const { timeMs, altDeg, azDeg } of samples) {
      expect(getPosition(timeMs)).toEqual({
        altDeg: expect.closeTo(altDeg, 2),
        azDeg: expect.closeTo(azDeg, 2),
      });
    }
  });

  it("matches the library's Moon altitude", () => {
    for (const { timeMs, moonAltDeg } of samples) {
      expect(moonAltDeg).toBeCloseTo(computeLibraryBodyPosition(Body.Moon, site, timeMs).altDeg, 2);
    }
  });

  it("reads the profile at the target's azimuth", () => {
    for (const { azDeg, horizonAltDeg } of samples)
      expect(horizonAltDeg).toBeCloseTo(azDeg / 10, 6);
  });

  it("rejects fewer than two samples", () => {
    expect(() => sampleAltitudeCurve(M31, night, horizon, night.window, 1)).toThrow(
      "sampleCount must be at least 2, received 1",
    );
  });
});
