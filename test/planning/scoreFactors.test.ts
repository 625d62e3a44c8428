import {
  computeAltFactor,
  computeMoonSepFactor,
  computeScore,
  computeSeasonFactor,
  computeSkyBrightFactor,
  computeWindowHoursFactor,
} from "@/planning/scoreFactors";
import { MS_PER_HOUR } from "@/utils/time";

const ZERO_FACTORS = { alt: 0, windowHours: 0, moonSep: 0, moonIllum: 0, skyBright: 0, season: 0 };
const NEBULA = { catalog: "NGC", majArcmin: 30, surfaceBrightnessMagArcsec2: 22.5 };

describe("score factors", () => {
  it.each([
    [null, 0],
    [20, 0],
    [30, 0.264],
    [70, 1],
    [90, 1],
  ])("maps the usable peak %s to alt %d", (altDeg, expected) => {
    expect(computeAltFactor(altDeg)).toBeCloseTo(expected, 3);
  });

  it.each([
    [0, 0],
    [4, 0.5],
    [12, 1],
  ])("maps %d clear hours to windowHours %d", (hours, expected) => {
    expect(computeWindowHoursFactor(hours)).toBe(expected);
  });

  it.each([
    [1, 0, 0],
    [0.5, 45, 0.75],
    [1, 120, 1],
    [0, 5, 1],
  ])(
    "maps illumination %d at %d degrees to moonSep %d",
    (illumination, separationDeg, expected) => {
      expect(computeMoonSepFactor(illumination, separationDeg)).toBe(expected);
    },
  );

  it.each([
    [0, 1],
    [-3, 0.5],
    [3, 0.5],
    [9, 0],
  ])("maps a transit %d hours after solar midnight to season %d", (hours, expected) => {
    expect(computeSeasonFactor(hours * MS_PER_HOUR, 0)).toBe(expected);
  });
});

describe("computeSkyBrightFactor", () => {
  it.each([
    ["a brighter sky", NEBULA, 18],
    ["a fainter surface", { ...NEBULA, surfaceBrightnessMagArcsec2: 24 }, 19],
    ["a smaller area", { ...NEBULA, minArcmin: 5 }, 19],
  ])("decreases with %s", (_, dso, skyBrightness) => {
    expect(computeSkyBrightFactor(dso, skyBrightness)).toBeLessThan(
      computeSkyBrightFactor(NEBULA, 19),
    );
  });

  it.each([
    ["NGC", 24],
    ["Sh2", 25.5],
  ])("treats an unmeasured %s object as %d mag/arcsec²", (catalog, surfaceBrightnessMagArcsec2) => {
    expect(computeSkyBrightFactor({ catalog, majArcmin: 30 }, 21)).toBe(
      computeSkyBrightFactor({ ...NEBULA, surfaceBrightnessMagArcsec2 }, 21),
    );
  });
});

describe("computeScore", () => {
  it.each([
    ["alt", 25],
    ["windowHours", 25],
    ["moonSep", 15],
    ["moonIllum", 10],
    ["skyBright", 15],
    ["season", 10],
  ])("gives %s %d points", (name, expected) => {
    expect(computeScore({ ...ZERO_FACTORS, [name]: 1 })).toBe(expected);
  });
});
