import fc from "fast-check";

import { computeNight } from "@/astronomy/night";
import { FLAT_HORIZON_ALTITUDES_DEG } from "@/models/site";
import { createHorizon } from "@/planning/horizon";
import {
  compareTargetScores,
  rankTargets,
  rankTargetsInChunks,
  scoreTarget,
  scoreTargets,
} from "@/planning/ranking";
import { MS_PER_HOUR } from "@/utils/time";

import reference from "../fixtures/targets.json";
import { loadCatalog } from "../support/loadCatalog";
import {
  ANGLE_TOLERANCE_DEG,
  createReferenceSite,
  EVENT_TOLERANCE_MS,
  expectWithin,
  USABLE_TOLERANCE_MS,
} from "../support/reference";
import { createSite } from "../support/sites";
import {
  dateArbitrary,
  horizonAltitudesArbitrary,
  PROPERTY_OPTIONS,
  siteArbitrary,
} from "../support/skyArbitraries";

const NEW_MOON_DATE = "2026-10-10";
const FIRST_QUARTER_DATE = "2026-10-18";

let objects;
/** From 40 degrees north it is usable for the whole of every window. */
let circumpolar;

beforeAll(async () => {
  objects = await loadCatalog();
  circumpolar = objects.find((dso) => dso.designations.includes("NGC 188"));
});

function createConditions({
  site = createSite(),
  date = NEW_MOON_DATE,
  altitudesDeg = FLAT_HORIZON_ALTITUDES_DEG,
} = {}) {
  return {
    night: computeNight(site, date),
    horizon: createHorizon(site, altitudesDeg),
    bortle: 5,
    forecastHours: [],
  };
}

describe("rankTargets", () => {
  it("sorts by descending score", () => {
    const scores = rankTargets({ ...createConditions(), objects }).map(({ score }) => score);
    expect(scores.length).toBeGreaterThan(5000);
    expect(scores).toEqual([...scores].sort((a, b) => b - a));
  });

  it("keeps only objects that peak above a level 60-degree horizon", () => {
    const scores = rankTargets({
      ...createConditions({ altitudesDeg: Array(36).fill(60) }),
      objects,
    });
    const expectedScores = rankTargets({ ...createConditions(), objects }).filter(
      ({ peakAltDeg }) => peakAltDeg > 60,
    );
    expect(new Set(scores.map(({ dsoId }) => dsoId))).toEqual(
      new Set(expectedScores.map(({ dsoId }) => dsoId)),
    );
  });

  it("returns nothing when the horizon hides the whole sky", () => {
    expect(
      rankTargets({ ...createConditions({ altitudesDeg: Array(36).fill(90) }), objects }),
    ).toEqual([]);
  });

  it("returns nothing for a night without a window", () => {
    const conditions = createConditions({ site: createSite({ lat: 70 }), date: "2026-06-21" });
    expect(rankTargets({ ...conditions, objects })).toEqual([]);
  });

  it("returns nothing when startMs is the end of the window", () => {
    const conditions = createConditions();
    expect(rankTargets({ ...conditions, objects, startMs: conditions.night.window.endMs })).toEqual(
      [],
    );
  });

  it("lists an object that clears the profile only below 20 degrees", () => {
    const scores = rankTargets({
      ...createConditions(),
      objects: [{ ...circumpolar, decDeg: -40 }],
    });
    expect(scores).toMatchObject([
      { status: "tooLow", hoursInWindow: 0, factors: { alt: 0, windowHours: 0 } },
    ]);
  });

  it("rejects a Bortle class outside 1 to 9", () => {
    expect(() => rankTargets({ ...createConditions(), objects, bortle: 0 })).toThrow(
      "bortle must be an integer from 1 to 9, received 0",
    );
  });
});

describe("scoreTargets", () => {
  it("keeps every factor from 0 to 1 for any site, date and horizon", () => {
    const featured = objects.filter((dso) => dso.isFeatured);
    const property = fc.property(
      siteArbitrary,
      dateArbitrary,
      horizonAltitudesArbitrary,
      (site, date, altitudesDeg) => {
        const scores = scoreTargets({
          ...createConditions({ site, date, altitudesDeg }),
          objects: featured,
        });
        const values = scores.flatMap(({ factors }) => Object.values(factors));
        expect(values.filter((value) => !(value >= 0 && value <= 1))).toEqual([]);
      },
    );
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 40 });
  });

  it("keeps an object that only precession lifts above the horizon", () => {
    const conditions = createConditions({ site: createSite({ lat: 40 }), date: "2090-10-10" });
    expect(
      scoreTargets({ ...conditions, objects: [{ ...circumpolar, decDeg: -50.3 }] }),
    ).toHaveLength(1);
  });
});

describe("rankTargetsInChunks", () => {
  it("equals rankTargets", async () => {
    const input = { ...createConditions({ date: FIRST_QUARTER_DATE }), objects };
    expect(await rankTargetsInChunks(input)).toEqual(rankTargets(input));
  });
});

describe("compareTargetScores", () => {
  it("breaks ties by peak altitude and then by id", () => {
    const expected = [
      { dsoId: "D", score: 81, peakAltDeg: 30 },
      { dsoId: "C", score: 80, peakAltDeg: 70 },
      { dsoId: "A", score: 80, peakAltDeg: 60 },
      { dsoId: "B", score: 80, peakAltDeg: 60 },
    ];
    expect([...expected].reverse().sort(compareTargetScores)).toEqual(expected);
  });
});

describe("scoreTarget", () => {
  it("matches the reference values of every target that has a window", () => {
    for (const expected of reference.cases.filter(({ windowKind }) => windowKind !== "none")) {
      const conditions = createConditions({
        site: createReferenceSite(expected.site),
        date: expected.date,
        altitudesDeg: reference.horizons[expected.horizon],
      });
      const score = scoreTarget({ ...circumpolar, ...expected.target }, conditions);
      expectWithin(score.moonSeparationDeg, expected.moonSeparationDeg, ANGLE_TOLERANCE_DEG);
      expectWithin(score.peakAltDeg, expected.peakAltDeg, ANGLE_TOLERANCE_DEG);
      expectWithin(score.hoursInWindow, expected.usableHours, USABLE_TOLERANCE_MS / MS_PER_HOUR);
      expectWithin(Date.parse(score.transit), Date.parse(expected.transitUtc), EVENT_TOLERANCE_MS);
    }
  });

  it("scores an object that never rises", () => {
    expect(scoreTarget({ ...circumpolar, decDeg: -80 }, createConditions())).toMatchObject({
      status: "belowHorizon",
      usablePeakAltDeg: null,
      hoursInWindow: 0,
    });
  });

  it("counts only the time after startMs", () => {
    const conditions = createConditions();
    const startMs = conditions.night.window.endMs - 2 * MS_PER_HOUR;
    expect(scoreTarget(circumpolar, { ...conditions, startMs })).toMatchObject({
      hoursInWindow: 2,
      factors: { windowHours: 0.25 },
    });
  });

  it("ignores a startMs before the window", () => {
    const conditions = createConditions();
    expect(scoreTarget(circumpolar, { ...conditions, startMs: conditions.night.startMs })).toEqual(
      scoreTarget(circumpolar, conditions),
    );
  });

  it("removes cloudy and rainy hours from the score and keeps unknown hours", () => {
    const forecastHours = [
      { time: "2026-10-11T04:00:00Z", cloudTotal: 80, precipProb: 0 },
      { time: "2026-10-11T05:00:00Z", cloudTotal: 10, precipProb: 60 },
      { time: "2026-10-11T06:00:00Z", cloudTotal: null, precipProb: null },
      { time: "2026-10-11T07:00:00Z", cloudTotal: 0, precipProb: 0 },
    ];
    const { hoursInWindow } = scoreTarget(circumpolar, createConditions());
    expect(scoreTarget(circumpolar, { ...createConditions(), forecastHours })).toMatchObject({
      hoursInWindow,
      clearHours: hoursInWindow - 2,
      factors: { windowHours: (hoursInWindow - 2) / 8 },
    });
  });

  it("weights the Moon's illumination by the share of usable time before moonset", () => {
    const conditions = createConditions({ date: FIRST_QUARTER_DATE });
    const { window, moonsetMs, moonIlluminatedFraction } = conditions.night;
    const moonUpFraction = (moonsetMs - window.startMs) / (window.endMs - window.startMs);
    expect(scoreTarget(circumpolar, conditions).factors.moonIllum).toBeCloseTo(
      1 - moonIlluminatedFraction * moonUpFraction,
      9,
    );
  });

  it("uses the Moon's share of the window for an object without usable time", () => {
    const conditions = createConditions({ date: FIRST_QUARTER_DATE });
    expect(scoreTarget({ ...circumpolar, decDeg: -40 }, conditions).moonUpFraction).toBe(
      scoreTarget(circumpolar, conditions).moonUpFraction,
    );
  });

  it("has no Moon penalty once the Moon has set", () => {
    const conditions = createConditions({ date: FIRST_QUARTER_DATE });
    const { factors } = scoreTarget(circumpolar, {
      ...conditions,
      startMs: conditions.night.moonsetMs,
    });
    expect(factors).toMatchObject({ moonIllum: 1, moonSep: 1 });
  });
});
