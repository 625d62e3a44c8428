import { Body } from "astronomy-engine";
import fc from "fast-check";

import { convertHorizontalToVector } from "@/astronomy/frames";
import { getMoonPhaseName, getMoonPosition } from "@/astronomy/moon";
import { computeNight } from "@/astronomy/night";
import { computeAngleDeg } from "@/astronomy/vector";
import { addDays } from "@/utils/civilDate";
import { MS_PER_DAY } from "@/utils/time";

import { computeLibraryBodyPosition } from "../support/librarySky";
import { createSite } from "../support/sites";
import { dateArbitrary, PROPERTY_OPTIONS, siteArbitrary } from "../support/skyArbitraries";

const PHASE_NAMES = [
  "New Moon",
  "Waxing crescent",
  "First quarter",
  "Waxing gibbous",
  "Full Moon",
  "Waning gibbous",
  "Last quarter",
  "Waning crescent",
];

describe("getMoonPosition", () => {
  it("is within 0.001 degrees of the library at any time of the night", () => {
    const property = fc.property(
      siteArbitrary,
      dateArbitrary,
      fc.nat(MS_PER_DAY),
      (site, date, offsetMs) => {
        const { ephemeris, startMs } = computeNight(site, date);
        const actual = getMoonPosition(ephemeris, startMs + offsetMs);
        const expected = computeLibraryBodyPosition(Body.Moon, site, startMs + offsetMs);
        expect(
          computeAngleDeg(convertHorizontalToVector(actual), convertHorizontalToVector(expected)),
        ).toBeLessThan(0.001);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("getMoonPhaseName", () => {
  it("names all eight phases in order in each of twelve lunations from a new Moon", () => {
    const names = Array.from({ length: 352 }, (_, index) =>
      getMoonPhaseName(computeNight(createSite(), addDays("2027-01-07", index))),
    );
    const changes = names.filter((name, index) => name !== names[index - 1]);
    expect(changes).toEqual(Array(12).fill(PHASE_NAMES).flat());
  });
});
