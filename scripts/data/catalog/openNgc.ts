import { readFileSync } from "node:fs";
import { join } from "node:path";

import initSqlJs from "sql.js";
import { z } from "zod";

import type { DsoType } from "@/models/dso";

import {
  addDesignation,
  addEntry,
  listEntries,
  type CatalogEntry,
  type EntryMap,
} from "./catalogEntry";

const SOURCE_PATH = "kstars-data/usr/share/kstars/OpenNGC.kscat";

/** KStars type codes of real objects. The other codes are stars, duplicates and errors. */
const TYPE_BY_CODE: Partial<Record<number, DsoType>> = {
  3: "open cluster",
  4: "globular cluster",
  5: "nebula",
  6: "planetary nebula",
  7: "supernova remnant",
  8: "galaxy",
  13: "star cloud",
  14: "galaxy group",
};
const DUPLICATE_TYPE_CODE = 255;

/** Matches the name of one member of a multiple galaxy, such as "IC 80 NED01". */
const COMPONENT_SUFFIX_PATTERN = / NED\d+$/;

const rowSchema = z.object({
  name: z.string(),
  long_name: z.string(),
  type: z.number(),
  ra: z.number(),
  dec: z.number(),
  magnitude: z.number().nullable(),
  major_axis: z.number().nullable(),
  minor_axis: z.number().nullable(),
  position_angle: z.number().nullable(),
});

type OpenNgcRow = z.infer<typeof rowSchema>;

async function readRows(sourceDirectory: string): Promise<OpenNgcRow[]> {
  const sqlite = await initSqlJs();
  const database = new sqlite.Database(readFileSync(join(sourceDirectory, SOURCE_PATH)));
  const statement = database.prepare("SELECT * FROM cat WHERE ra IS NOT NULL ORDER BY name");
  const rows: OpenNgcRow[] = [];
  while (statement.step()) rows.push(rowSchema.parse(statement.getAsObject()));
  database.close();
  return rows;
}

function convertRow(row: OpenNgcRow, type: DsoType): CatalogEntry {
  const labels = row.long_name.split(/, ?/).filter((label) => label !== "");
  return {
    designations: [
      row.name.replace(COMPONENT_SUFFIX_PATTERN, ""),
      ...labels.filter((label) => /^(M|NGC|IC) \d+$/.test(label)),
    ],
    alternateNames: labels.filter((label) => !/\d/.test(label)),
    type,
    raDeg: row.ra,
    decDeg: row.dec,
    majArcmin: row.major_axis ?? undefined,
    minArcmin: row.minor_axis ?? undefined,
    paDeg: row.position_angle ?? undefined,
    mag: row.magnitude ?? undefined,
  };
}

/** A multiple galaxy has no photometry of its own, so it takes that of its brightest member. */
function mergeComponent(parent: CatalogEntry, component: CatalogEntry): void {
  if ((component.mag ?? Infinity) < (parent.mag ?? Infinity)) parent.mag = component.mag;
  parent.majArcmin ??= component.majArcmin;
}

function getPositionKey(raDeg: number, decDeg: number): string {
  return `${raDeg.toFixed(3)} ${decDeg.toFixed(3)}`;
}

/** The source marks a duplicate number only by giving it the position of the real object. */
function addDuplicateDesignations(entries: EntryMap, rows: readonly OpenNgcRow[]): void {
  const entryByPosition = new Map(
    listEntries(entries).map((entry) => [getPositionKey(entry.raDeg, entry.decDeg), entry]),
  );
  for (const row of rows) {
    if (row.type !== DUPLICATE_TYPE_CODE || COMPONENT_SUFFIX_PATTERN.test(row.name)) continue;
    const entry = entryByPosition.get(getPositionKey(row.ra, row.dec));
    if (entry) addDesignation(entries, entry, row.name);
  }
}

/** Reads the real NGC, IC and Messier objects. Their magnitudes are mostly in the B band. */
export async function readOpenNgcEntries(sourceDirectory: string): Promise<EntryMap> {
  const rows = await readRows(sourceDirectory);
  const entries: EntryMap = new Map();
  for (const row of rows) {
    const type = TYPE_BY_CODE[row.type];
    if (!type) continue;
    const entry = convertRow(row, type);
    const parent = entries.get(entry.designations[0]);
    if (parent) mergeComponent(parent, entry);
    else addEntry(entries, entry);
  }
  addDuplicateDesignations(entries, rows);
  return entries;
}
