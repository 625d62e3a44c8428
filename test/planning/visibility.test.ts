import fc from "fast-check";

import { computeNight } from "@/astronomy/night";
import { createHorizon, getHorizonAltitudeDeg } from "@/planning/horizon";
import { computeVisibility } from "@/planning/visibility";
import { clamp } from "@/utils/math";
import { MS_PER_HOUR, MS_PER_MINUTE } from "@/utils/time";

import reference from "../fixtures/targets.json";
import { createLibraryTargetTracker } from "../support/librarySky";
import {
  ANGLE_TOLERANCE_DEG,
  createReferenceSite,
  EVENT_TOLERANCE_MS,
  expectWithin,
  GRAZING_TOLERANCE_MS,
  USABLE_TOLERANCE_MS,
} from "../support/reference";
import { createSite } from "../support/sites";
import {
  dateArbitrary,
  horizonAltitudesArbitrary,
  PROPERTY_OPTIONS,
  siteArbitrary,
  targetArbitrary,
} from "../support/skyArbitraries";

const SAMPLE_STEP_MS = 2 * MS_PER_MINUTE;
const EDGE_TOLERANCE_MS = 5000;
const GRAZING_CLEARANCE_DEG = 0.01;

/** Returns the sampled instants at which `computeVisibility` and the library disagree. */
function findMismatchesMs(site, date, altitudesDeg, target) {
  const night = computeNight(site, date);
  if (!night.window) return [];
  const { usableIntervals } = computeVisibility(target, night, createHorizon(site, altitudesDeg));
  const edgesMs = usableIntervals.flatMap(({ startMs, endMs }) => [startMs, endMs]);
  const getPosition = createLibraryTargetTracker(target, site, night.solarMidnightMs);

  const mismatchesMs = [];
  for (let timeMs = night.window.startMs; timeMs < night.window.endMs; timeMs += SAMPLE_STEP_MS) {
    const { altDeg, azDeg } = getPosition(timeMs);
    const clearanceDeg = altDeg - Math.max(getHorizonAltitudeDeg(altitudesDeg, azDeg), 20);
    if (Math.abs(clearanceDeg) < GRAZING_CLEARANCE_DEG) continue;
    if (edgesMs.some((edgeMs) => Math.abs(edgeMs - timeMs) < EDGE_TOLERANCE_MS)) continue;
    const isUsable = usableIntervals.some(
      ({ startMs, endMs }) => timeMs >= startMs && timeMs < endMs,
    );
    if (isUsable !== clearanceDeg > 0) mismatchesMs.push(timeMs);
  }
  return mismatchesMs;
}

describe("computeVisibility", () => {
  it.each(reference.cases)(
    "matches the reference for $target.designation at $site.name on $date, horizon $horizon",
    (expected) => {
      const site = createReferenceSite(expected.site);
      const horizon = createHorizon(site, reference.horizons[expected.horizon]);
      const isGrazing = expected.isGrazing || expected.isWindowGrazing;
      const isPolar = Math.abs(expected.target.decDeg) >= 85;

      const { usableHours, transitMs, peakAltDeg } = computeVisibility(
        expected.target,
        computeNight(site, expected.date),
        horizon,
      );

      expectWithin(
        usableHours,
        expected.usableHours,
        (isGrazing ? GRAZING_TOLERANCE_MS : USABLE_TOLERANCE_MS) / MS_PER_HOUR,
      );
      expectWithin(
        transitMs,
        Date.parse(expected.transitUtc),
        isPolar ? GRAZING_TOLERANCE_MS : EVENT_TOLERANCE_MS,
      );
      expectWithin(peakAltDeg, expected.peakAltDeg, ANGLE_TOLERANCE_DEG);
    },
  );

  it("agrees with sampling for any site, date, horizon and target", () => {
    const property = fc.property(
      siteArbitrary,
      dateArbitrary,
      horizonAltitudesArbitrary,
      targetArbitrary,
      (...inputs) => {
        expect(findMismatchesMs(...inputs)).toEqual([]);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ["zenith", (site, offsetDeg) => clamp(site.lat + offsetDeg, -90, 90)],
    ["raised pole", (site, offsetDeg) => Math.sign(site.lat) * (90 - Math.abs(offsetDeg))],
  ])("agrees with sampling for targets within a degree of the %s", (_, getDecDeg) => {
    const property = fc.property(
      siteArbitrary,
      dateArbitrary,
      horizonAltitudesArbitrary,
      targetArbitrary,
      (site, date, altitudesDeg, { raDeg, decDeg }) => {
        const target = { raDeg, decDeg: getDecDeg(site, decDeg / 90) };
        expect(findMismatchesMs(site, date, altitudesDeg, target)).toEqual([]);
      },
    );
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 40 });
  });

  it.each([
    { lat: 60, altDeg: 60 },
    { lat: -20, altDeg: 0 },
  ])(
    "agrees with sampling when the limit passes through the pole at latitude $lat",
    ({ lat, altDeg }) => {
      for (const decDeg of [89.9, 88, 70, 0, -70, -88, -89.9]) {
        const target = { raDeg: 40, decDeg };
        expect(
          findMismatchesMs(createSite({ lat }), "2027-01-09", Array(36).fill(altDeg), target),
        ).toEqual([]);
      }
    },
  );

  it("gives one interval across a lower transit", () => {
    const site = createSite({ lat: 60 });
    const night = computeNight(site, "2027-01-09");
    const horizon = createHorizon(
      site,
      reference.horizons.narrowTree.map((altDeg) => (altDeg === 80 ? 89 : altDeg)),
    );
    const { usableIntervals } = computeVisibility({ raDeg: 290, decDeg: 55 }, night, horizon);
    expect(usableIntervals).toEqual([{ startMs: night.window.startMs, endMs: night.window.endMs }]);
  });

  it("gives a usable peak below the peak when a tree hides the transit", () => {
    const site = createSite();
    const horizon = createHorizon(site, reference.horizons.narrowTree);
    const visibility = computeVisibility(
      { raDeg: 110, decDeg: 0 },
      computeNight(site, "2027-01-09"),
      horizon,
    );
    const getPosition = createLibraryTargetTracker(
      { raDeg: 110, decDeg: 0 },
      site,
      visibility.transitMs,
    );
    expect(visibility.usablePeakAltDeg).toBeCloseTo(
      getPosition(visibility.usableIntervals[0].endMs).altDeg,
      2,
    );
    expect(visibility.usablePeakAltDeg).toBeLessThan(visibility.peakAltDeg);
  });
});
