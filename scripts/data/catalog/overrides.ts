import { z } from "zod";

import { DSO_TYPES } from "@/models/dso";

import { readCsvFile } from "../csvFile";
import {
  addDesignation,
  addEntry,
  BRIGHTNESS_CLASSES,
  type CatalogEntry,
  type EntryMap,
} from "./catalogEntry";

const listSchema = z
  .string()
  .optional()
  .transform((cell) => cell?.split("|") ?? []);

const overrideSchema = z.object({
  id: z.string(),
  commonName: z.string().optional(),
  type: z.enum(DSO_TYPES).optional(),
  raDeg: z.coerce.number().min(0).lt(360).optional(),
  decDeg: z.coerce.number().min(-90).max(90).optional(),
  majArcmin: z.coerce.number().positive().optional(),
  minArcmin: z.coerce.number().positive().optional(),
  paDeg: z.coerce.number().min(0).lt(180).optional(),
  mag: z.union([z.literal("-"), z.coerce.number()]).optional(),
  brightnessClass: z.enum(BRIGHTNESS_CLASSES).optional(),
  distanceLy: z.coerce.number().positive().optional(),
  otherDesignations: listSchema,
  alternateNames: listSchema,
});

export type Override = z.infer<typeof overrideSchema>;

export function readOverrides(fileName: "corrections.csv" | "featured.csv"): Override[] {
  return readCsvFile(`scripts/data/catalog/${fileName}`, overrideSchema);
}

function createEntry({ id, type, raDeg, decDeg }: Override): CatalogEntry {
  if (type === undefined || raDeg === undefined || decDeg === undefined) {
    throw new Error(`id "${id}" is in no source, so type, raDeg and decDeg are required`);
  }
  return { designations: [id], alternateNames: [], type, raDeg, decDeg };
}

/** Applies `override` to the entry with its id, or to a new entry, and returns that entry. */
export function applyOverride(entries: EntryMap, override: Override): CatalogEntry {
  const { id, mag, otherDesignations, alternateNames, ...fields } = override;
  const entry = entries.get(id) ?? addEntry(entries, createEntry(override));

  // The source's minor axis does not belong with a corrected major axis.
  if (fields.majArcmin !== undefined) entry.minArcmin = undefined;
  const definedFields = Object.entries(fields).filter(([, value]) => value !== undefined);
  Object.assign(entry, Object.fromEntries(definedFields));
  if (mag !== undefined) entry.mag = mag === "-" ? undefined : mag;

  for (const designation of otherDesignations) addDesignation(entries, entry, designation);
  entry.designations = [...new Set([id, ...entry.designations])];
  entry.alternateNames.unshift(...alternateNames);
  return entry;
}
