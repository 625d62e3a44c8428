import { readFileSync } from "node:fs";

import { computeSeparationDeg } from "@/astronomy/frames";
import { PACKED_STAR_STRIDE } from "@/models/star";
import { listCellIndexes } from "@/storage/starCells";
import { loadFieldStars, loadStarChart } from "@/storage/starRepository";

import { openSqlJsDatabase } from "../support/sqlJsDatabase";

const SIRIUS = { raDeg: 101.2872, decDeg: -16.7161 };
const ALCYONE = { raDeg: 56.8712, decDeg: 24.1051 };

let database;
let chart;
let allBrightStars;

beforeAll(async () => {
  database = await openSqlJsDatabase(readFileSync("assets/data/stars-v1.db"));
  chart = await loadStarChart(database);
  allBrightStars = await loadFieldStars(database, SIRIUS, 180, 7);
});

describe("loadStarChart", () => {
  it("returns 41,411 dome stars", () => {
    expect(chart.domeStars.length / PACKED_STAR_STRIDE).toBe(41_411);
  });

  it("lists Sirius as the brightest named star", () => {
    expect(chart.namedStars[0]).toMatchObject({ name: "Sirius", constellation: "Canis Major" });
  });

  it("returns the 88 constellations with Serpens in two parts", () => {
    expect(chart.constellations).toHaveLength(89);
  });
});

describe("loadFieldStars", () => {
  it("includes Sirius, which Tycho-2 lacks, within one arcsecond", async () => {
    const [brightest] = await loadFieldStars(database, SIRIUS, 1);
    expect(computeSeparationDeg(brightest, SIRIUS)).toBeLessThan(1 / 3600);
  });

  it("returns a star of both catalogues once", async () => {
    expect(await loadFieldStars(database, ALCYONE, 0.005)).toHaveLength(1);
  });

  it("sorts stars brightest first down to magnitude 11", async () => {
    const magnitudes = (await loadFieldStars(database, ALCYONE, 2)).map((star) => star.mag);
    expect(magnitudes).toEqual([...magnitudes].sort((a, b) => a - b));
    expect(magnitudes.at(-1)).toBe(11);
  });

  it.each([
    ["across RA 0", { raDeg: 359, decDeg: 60 }],
    ["over the north pole", { raDeg: 10, decDeg: 88 }],
    ["beside the south pole", { raDeg: 200, decDeg: -83 }],
  ])("returns the same stars as a scan of all cells %s", async (_, center) => {
    const expected = allBrightStars.filter((star) => computeSeparationDeg(star, center) <= 6);
    expect(await loadFieldStars(database, center, 6, 7)).toEqual(expected);
  });
});

describe("listCellIndexes", () => {
  it("returns one cell for a field inside it", () => {
    expect(listCellIndexes({ raDeg: 82.5, decDeg: 2.5 }, 1)).toHaveLength(1);
  });
});
