import { computeNight } from "@/astronomy/night";
import {
  computeNightVerdicts,
  computeTargetVerdicts,
  createVerdictContext,
} from "@/planning/verdicts";

import { loadCatalog } from "../support/loadCatalog";
import { createSite } from "../support/sites";

const NEW_MOON = computeNight(createSite(), "2026-10-10");
const GIBBOUS_MOON = computeNight(createSite(), "2026-10-22");
const FULL_MOON = computeNight(createSite(), "2026-10-25");
const NAUTICAL_NEW_MOON = computeNight(createSite({ lat: 52 }), "2026-06-14");
const MIDNIGHT_SUN = computeNight(createSite({ lat: 70 }), "2026-06-14");

let objects;

beforeAll(async () => {
  objects = await loadCatalog();
});

/** Rates an object that is high in the sky and 60 degrees from the Moon. */
function rateObject(designation, night, bortle, scoreOverrides = {}) {
  const context = createVerdictContext(night, bortle);
  const score = {
    usablePeakAltDeg: 70,
    moonSeparationDeg: 60,
    moonUpFraction: context.moonUpFraction,
    ...scoreOverrides,
  };
  return computeTargetVerdicts(
    objects.find((dso) => dso.designations.includes(designation)),
    score,
    context,
  );
}

describe("computeTargetVerdicts", () => {
  it("rates the Heart Nebula higher in narrowband at full Moon under Bortle 8", () => {
    expect(rateObject("IC 1805", FULL_MOON, 8)).toEqual({
      broadband: { rating: "poor", reason: "moonlight" },
      narrowband: { rating: "fair", reason: "moonlight" },
    });
  });

  it("rates a bright cluster good in broadband under Bortle 8", () => {
    expect(rateObject("M 13", NEW_MOON, 8).broadband).toEqual({
      rating: "good",
      reason: "brightTarget",
    });
  });

  it("rates M 33 poor in both at full Moon under Bortle 8", () => {
    expect(rateObject("M 33", FULL_MOON, 8)).toEqual({
      broadband: { rating: "poor", reason: "moonlight" },
      narrowband: { rating: "poor", reason: "notEmission" },
    });
  });

  it.each([
    ["M 33", 3, "good", "darkSky"],
    ["M 33", 6, "fair", "lightPollution"],
    ["M 13", 6, "good", "brightTarget"],
    ["Sh2-240", 4, "fair", "faintTarget"],
  ])(
    "rates %s in broadband under a moonless Bortle %d as %s for %s",
    (designation, bortle, rating, reason) => {
      expect(rateObject(designation, NEW_MOON, bortle).broadband).toEqual({ rating, reason });
    },
  );

  it("lowers the narrowband rating next to the full Moon", () => {
    expect(rateObject("IC 1805", FULL_MOON, 4).narrowband.rating).toBe("good");
    expect(rateObject("IC 1805", FULL_MOON, 4, { moonSeparationDeg: 12 }).narrowband.rating).toBe(
      "fair",
    );
  });

  it("rates a target without usable time as poor", () => {
    const expected = { rating: "poor", reason: "noUsableTime" };
    expect(rateObject("M 42", NEW_MOON, 1, { usablePeakAltDeg: null })).toEqual({
      broadband: expected,
      narrowband: expected,
    });
  });
});

describe("computeNightVerdicts", () => {
  it.each([
    ["good", "darkSky", NEW_MOON, 3],
    ["poor", "lightPollution", NEW_MOON, 8],
    ["poor", "moonlight", FULL_MOON, 1],
    ["fair", "twilight", NAUTICAL_NEW_MOON, 3],
    ["poor", "noDarkness", MIDNIGHT_SUN, 3],
  ])("rates broadband %s for %s", (rating, reason, night, bortle) => {
    expect(computeNightVerdicts(createVerdictContext(night, bortle)).broadband).toEqual({
      rating,
      reason,
    });
  });

  it("rates narrowband good under a moonless Bortle 8", () => {
    expect(computeNightVerdicts(createVerdictContext(NEW_MOON, 8)).narrowband).toEqual({
      rating: "good",
      reason: "filteredSky",
    });
  });

  it("ignores a Moon that sets before startMs", () => {
    const getRating = (startMs) =>
      computeNightVerdicts(createVerdictContext(GIBBOUS_MOON, 4, startMs)).broadband.rating;
    expect(getRating(GIBBOUS_MOON.startMs)).toBe("fair");
    expect(getRating(GIBBOUS_MOON.moonsetMs)).toBe("good");
  });
});
