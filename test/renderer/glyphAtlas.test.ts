import { readFileSync } from "node:fs";

import { getObjectTitle } from "@/formats/objectText";
import { loadStarChart } from "@/storage/starRepository";
import atlas from "@assets/textures/glyph-atlas.json";

import { loadCatalog } from "../support/loadCatalog";
import { openSqlJsDatabase } from "../support/sqlJsDatabase";

function listMissingCharacters(texts, font) {
  return [...new Set(texts.join(""))].filter((character) => !atlas.glyphs[font][character]);
}

describe("glyph atlas", () => {
  let chart;

  beforeAll(async () => {
    chart = await loadStarChart(await openSqlJsDatabase(readFileSync("assets/data/stars-v1.db")));
  });

  it("has every character of the object titles", async () => {
    expect(listMissingCharacters((await loadCatalog()).map(getObjectTitle), "body")).toEqual([]);
  });

  it("has every character of the star names", () => {
    expect(
      listMissingCharacters(
        chart.namedStars.map(({ name }) => name),
        "body",
      ),
    ).toEqual([]);
  });

  it("has every character of the constellation names", () => {
    const names = chart.constellations.map(({ name }) => name.toUpperCase());
    expect(listMissingCharacters(names, "display")).toEqual([]);
  });
});
