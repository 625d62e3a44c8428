import { Body, Observer, SearchAltitude, SearchHourAngle } from "astronomy-engine";

import { FLAT_HORIZON_ALTITUDES_DEG } from "@/models/site";
import { computeTargetPass } from "@/planning/targetPass";
import { MS_PER_MINUTE } from "@/utils/time";

import { createSite } from "../support/sites";

const SITE = createSite();
const OBSERVER = new Observer(SITE.lat, SITE.lon, 0);
const START = new Date("2027-10-07T13:00:00-06:00");
const MOON = { kind: "body", name: "Moon" };
const VEGA = { kind: "star", star: { raDeg: 279.2347, decDeg: 38.7837 } };
const ACRUX = { kind: "star", star: { raDeg: 186.6496, decDeg: -63.0991 } };

function computePass(target, horizonAltitudesDeg = FLAT_HORIZON_ALTITUDES_DEG) {
  return computeTargetPass(target, SITE, horizonAltitudesDeg, START.getTime());
}

describe("computeTargetPass", () => {
  it("finds the transit of the moving Moon within a minute", () => {
    const expectedMs = SearchHourAngle(Body.Moon, OBSERVER, 0, START).time.date.getTime();
    expect(Math.abs(computePass(MOON).transit.timeMs - expectedMs)).toBeLessThan(MS_PER_MINUTE);
  });

  it("finds the rise above an obstructed horizon within a minute", () => {
    const expectedMs = SearchAltitude(Body.Moon, OBSERVER, 1, START, 1, 15).date.getTime();
    const [riseMs] = computePass(MOON, Array(36).fill(15)).riseTimesMs;
    expect(Math.abs(riseMs - expectedMs)).toBeLessThan(MS_PER_MINUTE);
  });

  it("gives dusk as the dark peak of a target that transits in twilight", () => {
    const { isTransitDark, darkPeak } = computePass(VEGA);
    expect(isTransitDark).toBe(false);
    expect(Math.abs(darkPeak.timeMs - Date.parse("2027-10-07T20:04-06:00"))).toBeLessThan(
      MS_PER_MINUTE,
    );
  });

  it("returns no rise for a target that never clears the horizon", () => {
    expect(computePass(ACRUX).riseTimesMs).toEqual([]);
  });

  it("returns no dark peak under the midnight Sun", () => {
    const site = createSite({ lat: 69.66, lon: 18.82, tz: "Europe/Oslo" });
    const pass = computeTargetPass(
      VEGA,
      site,
      FLAT_HORIZON_ALTITUDES_DEG,
      Date.parse("2021-07-16T20:00Z"),
    );
    expect(pass.darkPeak).toBeNull();
  });
});
