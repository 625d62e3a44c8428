import { Body } from "astronomy-engine";
import fc from "fast-check";

import { computeNight, findNextDarkDate, getTonightDate } from "@/astronomy/night";
import { addDays } from "@/utils/civilDate";
import { MS_PER_HOUR, MS_PER_MINUTE } from "@/utils/time";

import reference from "../fixtures/nights.json";
import { computeLibraryBodyPosition } from "../support/librarySky";
import {
  ANGLE_TOLERANCE_DEG,
  createReferenceSite,
  EVENT_TOLERANCE_MS,
  expectWithin,
  GRAZING_TOLERANCE_MS,
  parseInstant,
} from "../support/reference";
import { createSite } from "../support/sites";
import { dateArbitrary, PROPERTY_OPTIONS, siteArbitrary } from "../support/skyArbitraries";

const EVENT_NAMES = [
  "solarMidnight",
  "sunset",
  "sunrise",
  "civilDusk",
  "civilDawn",
  "nauticalDusk",
  "nauticalDawn",
  "astronomicalDusk",
  "astronomicalDawn",
  "moonrise",
  "moonset",
] as const;

const ROME = createSite({ lat: 41.9, lon: 12.5, tz: "Europe/Rome" });
const TROMSO = createSite({ lat: 69.66, lon: 18.82, tz: "Europe/Oslo" });
const OSLO = createSite({ lat: 59.91, lon: 10.75, tz: "Europe/Oslo" });
const SOUTH_POLE = createSite({ lat: -90, lon: 0, tz: "Antarctica/McMurdo" });

function expectLocalTime(actualMs, expectedTime) {
  expectWithin(actualMs, Date.parse(expectedTime), 2 * MS_PER_MINUTE);
}

describe.each(reference.cases)("computeNight at $site.name on $date", (expected) => {
  const night = computeNight(createReferenceSite(expected.site), expected.date);
  const isPolar = Math.abs(expected.site.latDeg) >= 85;
  const getToleranceMs = (isGrazing) =>
    isGrazing || isPolar ? GRAZING_TOLERANCE_MS : EVENT_TOLERANCE_MS;

  it("matches the reference events", () => {
    expectWithin(night.startMs, parseInstant(expected.nightStartUtc), EVENT_TOLERANCE_MS);
    expectWithin(night.endMs, parseInstant(expected.nightEndUtc), EVENT_TOLERANCE_MS);
    for (const name of EVENT_NAMES) {
      const toleranceMs = getToleranceMs(expected.grazingEvents.includes(`${name}Utc`));
      expectWithin(night[`${name}Ms`], parseInstant(expected[`${name}Utc`]), toleranceMs);
    }
  });

  it("matches the reference window", () => {
    const toleranceMs = getToleranceMs(expected.isGrazing);
    expect(night.window?.kind ?? "none").toBe(expected.window.kind);
    expectWithin(
      night.window?.startMs ?? null,
      parseInstant(expected.window.startUtc),
      toleranceMs,
    );
    expectWithin(night.window?.endMs ?? null, parseInstant(expected.window.endUtc), toleranceMs);
    expectWithin(night.minSunAltDeg, expected.minSunAltDeg, ANGLE_TOLERANCE_DEG);
  });

  it("matches the reference Moon", () => {
    expectWithin(night.moonAltDeg, expected.moonAltDeg, ANGLE_TOLERANCE_DEG);
    expectWithin(night.moonAzDeg, expected.moonAzDeg, ANGLE_TOLERANCE_DEG);
    expectWithin(night.moonIlluminatedFraction, expected.moonIlluminatedFraction, 0.001);
  });
});

describe("computeNight", () => {
  it("names the night by the site's evening in a zone ahead of UTC", () => {
    const { window } = computeNight(
      createSite({ lat: -35.3, lon: 149.1, tz: "Australia/Sydney" }),
      "2025-06-07",
    );
    expectLocalTime(window.startMs, "2025-06-07T18:28+10:00");
    expectLocalTime(window.endMs, "2025-06-08T05:37+10:00");
  });

  it("gives the sunset of the site's zone, whatever the device's", () => {
    const night = computeNight(
      createSite({ lat: -33.87, lon: 151.21, tz: "Australia/Sydney" }),
      "2020-08-24",
    );
    expectLocalTime(night.sunsetMs, "2020-08-24T17:32+10:00");
  });

  it("includes the repeated hour when daylight saving time ends", () => {
    const { window } = computeNight(
      createSite({ lat: 48.85, lon: 2.35, tz: "Europe/Paris" }),
      "2026-10-24",
    );
    expectLocalTime(window.startMs, "2026-10-24T20:30+02:00");
    expectLocalTime(window.endMs, "2026-10-25T05:40+01:00");
  });

  it("has no sunset and no window under the midnight sun", () => {
    const night = computeNight(TROMSO, "2021-07-16");
    expect(night).toMatchObject({ sunsetMs: null, sunriseMs: null, window: null });
    expect(night.minSunAltDeg).toBeCloseTo(0.9, 1);
  });

  it("uses a nautical window when the Sun stays above -18 degrees", () => {
    const night = computeNight(
      createSite({ lat: 50.1, lon: 8.7, tz: "Europe/Berlin" }),
      "2020-06-16",
    );
    expect(night).toMatchObject({ astronomicalDuskMs: null, window: { kind: "nautical" } });
    expectLocalTime(night.window.startMs, "2020-06-16T23:28+02:00");
    expectLocalTime(night.window.endMs, "2020-06-17T03:24+02:00");
  });

  it("uses the whole night as the window in the polar winter", () => {
    const { window, startMs, endMs } = computeNight(SOUTH_POLE, "2027-06-21");
    expect(window).toEqual({ kind: "astronomical", startMs, endMs });
  });

  it("finds a moonrise that falls on the next civil date", () => {
    const night = computeNight(
      createSite({ lat: 40.42, lon: -3.7, tz: "Europe/Madrid" }),
      "2019-01-26",
    );
    expectLocalTime(night.moonriseMs, "2019-01-27T00:52+01:00");
  });

  it("ignores the site's elevation", () => {
    expect(computeNight({ ...ROME, elevationM: 3000 }, "2027-01-09")).toEqual(
      computeNight({ ...ROME, elevationM: 0 }, "2027-01-09"),
    );
  });

  it("covers the night with consecutive twilight bands", () => {
    const property = fc.property(siteArbitrary, dateArbitrary, (site, date) => {
      const { twilightBands, startMs, endMs } = computeNight(site, date);
      expect([...twilightBands.map((band) => band.startMs), endMs]).toEqual([
        startMs,
        ...twilightBands.map((band) => band.endMs),
      ]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("keeps the library's Sun altitude within the limits of each twilight band", () => {
    const limitsDeg = {
      day: [-0.84, 90],
      civil: [-6, -0.82],
      nautical: [-12, -6],
      astronomical: [-18, -12],
      night: [-90, -18],
    };
    const property = fc.property(siteArbitrary, dateArbitrary, (site, date) => {
      for (const { stage, startMs, endMs } of computeNight(site, date).twilightBands) {
        for (const timeMs of [startMs, (startMs + endMs) / 2, endMs]) {
          const { altDeg } = computeLibraryBodyPosition(Body.Sun, site, timeMs);
          expect(altDeg).toBeGreaterThan(limitsDeg[stage][0] - 0.001);
          expect(altDeg).toBeLessThan(limitsDeg[stage][1] + 0.001);
        }
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("has the Moon up exactly when the library has it above the horizon", () => {
    // The Moon's centre is 0.81 to 0.85 degrees below the horizon when its upper limb appears.
    const property = fc.property(siteArbitrary, dateArbitrary, (site, date) => {
      const night = computeNight(site, date);
      for (let timeMs = night.startMs; timeMs < night.endMs; timeMs += 0.7 * MS_PER_HOUR) {
        const { altDeg } = computeLibraryBodyPosition(Body.Moon, site, timeMs);
        const isUp = night.moonUpIntervals.some((up) => timeMs >= up.startMs && timeMs < up.endMs);
        expect(isUp ? altDeg > -0.85 : altDeg < -0.81).toBe(true);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("getTonightDate", () => {
  it("keeps the previous date after midnight while darkness is left", () => {
    const date = getTonightDate(ROME, Date.parse("2026-08-26T01:30+02:00"));
    expect(date).toBe("2026-08-25");
    expectLocalTime(computeNight(ROME, date).window.endMs, "2026-08-26T04:48+02:00");
  });

  it.each([
    ["the end of the window", ROME, (night) => night.window.endMs],
    ["sunrise without a window", OSLO, (night) => night.sunriseMs],
    ["solar noon without a window or a sunrise", TROMSO, (night) => night.endMs],
  ])("advances at %s", (_, site, getExpectedMs) => {
    const expectedMs = getExpectedMs(computeNight(site, "2026-06-21"));
    expect(getTonightDate(site, expectedMs - 1)).toBe("2026-06-21");
    expect(getTonightDate(site, expectedMs)).toBe("2026-06-22");
  });

  it("uses the site's date across the date line", () => {
    const kiritimati = createSite({ lat: 1.87, lon: -157.43, tz: "Pacific/Kiritimati" });
    expect(getTonightDate(kiritimati, Date.parse("2027-01-09T20:00Z"))).toBe("2027-01-10");
  });
});

describe("findNextDarkDate", () => {
  it("returns the next date when its night has a window", () => {
    expect(findNextDarkDate(ROME, "2026-06-21")).toBe("2026-06-22");
  });

  it.each([
    ["Oslo", OSLO, "2026-05-20"],
    ["Tromsø", TROMSO, "2021-07-16"],
    ["the South Pole", SOUTH_POLE, "2026-09-01"],
  ])("equals a search of every night at %s", (_, site, date) => {
    let expectedDate = addDays(date, 1);
    while (!computeNight(site, expectedDate).window) expectedDate = addDays(expectedDate, 1);
    expect(findNextDarkDate(site, date)).toBe(expectedDate);
  });
});
