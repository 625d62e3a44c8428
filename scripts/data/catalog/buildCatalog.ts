import { insertRows, writeSqliteAsset } from "../sqliteAsset";
import { listEntries } from "./catalogEntry";
import { applyCelestialData } from "./celestial";
import { applyCrossIdentifications } from "./crossIdentification";
import { createObjectRows } from "./objectRows";
import { readOpenNgcEntries } from "./openNgc";
import { applyOverride, readOverrides } from "./overrides";
import { readStellariumRecords } from "./stellariumCatalog";

const OUTPUT_PATH = "assets/data/catalog-v1.db";

const SCHEMA = `CREATE TABLE objects (
  rowIndex INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  catalog TEXT NOT NULL,
  designations TEXT NOT NULL,
  commonName TEXT,
  alternateNames TEXT,
  type TEXT NOT NULL,
  raDeg REAL NOT NULL,
  decDeg REAL NOT NULL,
  majArcmin REAL NOT NULL,
  minArcmin REAL,
  paDeg REAL,
  mag REAL,
  surfaceBrightnessMagArcsec2 REAL NOT NULL,
  isSurfaceBrightnessEstimated INTEGER NOT NULL,
  constellation TEXT NOT NULL,
  distanceLy REAL,
  tier TEXT NOT NULL,
  isFeatured INTEGER NOT NULL
)`;

/** Merges the source packages and the two override files into the bundled catalogue. */
export async function buildCatalog(sourceDirectory: string): Promise<void> {
  const entries = await readOpenNgcEntries(sourceDirectory);
  applyCelestialData(entries, sourceDirectory);
  applyCrossIdentifications(entries, readStellariumRecords(sourceDirectory));
  for (const override of readOverrides("corrections.csv")) applyOverride(entries, override);
  for (const override of readOverrides("featured.csv")) {
    applyOverride(entries, override).isFeatured = true;
  }

  await writeSqliteAsset(OUTPUT_PATH, (database) => {
    database.run(SCHEMA);
    insertRows(database, "objects", createObjectRows(listEntries(entries)));
  });
}
