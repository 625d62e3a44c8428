import path from "node:path";

import { computeSeparationDeg } from "@/astronomy/frames";
import type { Star } from "@/models/star";
import { encodeCell, getCellIndex, listCellIndexes, packStars } from "@/storage/starCells";

import { insertRows, writeSqliteAsset } from "../sqliteAsset";
import { readConstellations, readDomeStars, readNamedStars } from "./readHipparcos";
import { readTycho2Stars } from "./readTycho2";

const OUTPUT_PATH = path.resolve(__dirname, "../../../assets/data/stars-v1.db");

/** 30″ covers the proper motion between the two catalogues' epochs for all but a few stars. */
const DUPLICATE_RADIUS_DEG = 30 / 3600;

function groupByCell(stars: readonly Star[]): Map<number, Star[]> {
  const starsByCell = new Map<number, Star[]>();
  for (const star of stars) {
    const cellStars = starsByCell.get(getCellIndex(star)) ?? [];
    cellStars.push(star);
    starsByCell.set(getCellIndex(star), cellStars);
  }
  return starsByCell;
}

/** Merges both catalogues, brightest first. A dome star replaces its Tycho-2 counterpart. */
function mergeStars(domeStars: readonly Star[], tychoStars: readonly Star[]): Star[] {
  const domeStarsByCell = groupByCell(domeStars);
  const isDuplicate = (star: Star): boolean =>
    listCellIndexes(star, DUPLICATE_RADIUS_DEG).some((cellIndex) =>
      domeStarsByCell
        .get(cellIndex)
        ?.some(
          (domeStar) =>
            Math.abs(domeStar.decDeg - star.decDeg) < DUPLICATE_RADIUS_DEG &&
            computeSeparationDeg(domeStar, star) < DUPLICATE_RADIUS_DEG,
        ),
    );
  return [...domeStars, ...tychoStars.filter((star) => !isDuplicate(star))].sort(
    (a, b) => a.mag - b.mag,
  );
}

export async function buildStars(sourceDirectory: string): Promise<void> {
  const domeStars = readDomeStars(sourceDirectory);
  const domeRecords = new Uint8Array(new Float32Array(packStars(domeStars)).buffer);
  const starsByCell = groupByCell(mergeStars(domeStars, readTycho2Stars(sourceDirectory)));
  const cellRows = [...starsByCell].map(([cellIndex, stars]) => ({
    cellIndex,
    records: encodeCell(cellIndex, stars),
  }));
  const constellationRows = readConstellations(sourceDirectory).map(({ lines, ...columns }) => ({
    ...columns,
    linesJson: JSON.stringify(lines),
  }));

  await writeSqliteAsset(OUTPUT_PATH, (database) => {
    database.run(`
      CREATE TABLE domeStars (records BLOB);
      CREATE TABLE namedStars (
        id INTEGER PRIMARY KEY, name TEXT, raDeg REAL, decDeg REAL, mag REAL, constellation TEXT
      );
      CREATE TABLE constellations (name TEXT, rank INTEGER, raDeg REAL, decDeg REAL, linesJson TEXT);
      CREATE TABLE starCells (cellIndex INTEGER PRIMARY KEY, records BLOB);
    `);
    insertRows(database, "domeStars", [{ records: domeRecords }]);
    insertRows(database, "namedStars", readNamedStars(sourceDirectory, domeStars));
    insertRows(database, "constellations", constellationRows);
    insertRows(database, "starCells", cellRows);
  });
}
