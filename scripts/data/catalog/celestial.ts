import { readFileSync } from "node:fs";
import { join } from "node:path";

import { z } from "zod";

import { getDesignationCatalog } from "@/catalog/designations";
import type { DsoType } from "@/models/dso";
import { normalizeDegrees } from "@/utils/math";

import { addEntry, listEntries, type CatalogEntry, type EntryMap } from "./catalogEntry";
import { selectVisualMagnitude } from "./photometry";

const SOURCE_PATH = "d3-celestial/data";

const SHARPLESS_TYPE_BY_CODE: Partial<Record<string, DsoType>> = {
  pn: "planetary nebula",
  rn: "reflection nebula",
  snr: "supernova remnant",
};

/** The source writes 999 for an unknown magnitude. */
const MAX_MAGNITUDE = 25;

const featureSchema = z.object({
  id: z.string().transform(convertDesignation),
  properties: z.object({ type: z.string(), mag: z.coerce.number(), dim: z.string() }),
  geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
});
const collectionSchema = z.object({ features: z.array(featureSchema) });
const namesSchema = z.record(z.string(), z.object({ name: z.string() }));

type Feature = z.infer<typeof featureSchema>;

/** Converts "Sh2 155" and "M31" to "Sh2-155" and "M 31". */
function convertDesignation(sourceId: string): string {
  return sourceId.replace(/^Sh2 /, "Sh2-").replace(/^M(?=\d)/, "M ");
}

function readSourceFile(sourceDirectory: string, fileName: string): unknown {
  return JSON.parse(readFileSync(join(sourceDirectory, SOURCE_PATH, fileName), "utf8"));
}

/** Leaves out the magnitude, which for a Sharpless object is usually that of its central star. */
function createSharplessEntry({ id, properties, geometry }: Feature): CatalogEntry {
  const [majArcmin, minArcmin] = properties.dim.split("x").map(Number);
  return {
    designations: [id],
    alternateNames: [],
    type: SHARPLESS_TYPE_BY_CODE[properties.type] ?? "emission nebula",
    raDeg: normalizeDegrees(geometry.coordinates[0]),
    decDeg: geometry.coordinates[1],
    majArcmin,
    minArcmin,
  };
}

function applyMagnitudes(entries: EntryMap, features: Feature[], messierFeatures: Feature[]): void {
  const visualMagByEntry = new Map(
    features
      .filter(({ properties }) => properties.mag > 0 && properties.mag < MAX_MAGNITUDE)
      .map(({ id, properties }) => [entries.get(id), properties.mag] as const)
      // Companions share the id of their primary. The brightest comes last and wins.
      .sort(([, firstMag], [, secondMag]) => secondMag - firstMag),
  );
  for (const entry of listEntries(entries)) {
    entry.mag = selectVisualMagnitude(entry, visualMagByEntry.get(entry));
  }
  for (const { id, properties } of messierFeatures) {
    const entry = entries.get(id);
    if (entry) entry.mag = properties.mag;
  }
}

/** Adds the Sharpless objects, V magnitudes and alternate names of d3-celestial. */
export function applyCelestialData(entries: EntryMap, sourceDirectory: string): void {
  const { features } = collectionSchema.parse(readSourceFile(sourceDirectory, "dsos.20.json"));
  const messier = collectionSchema.parse(readSourceFile(sourceDirectory, "messier.json"));
  const names = namesSchema.parse(readSourceFile(sourceDirectory, "dsonames.json"));

  applyMagnitudes(entries, features, messier.features);
  for (const feature of features.filter(({ id }) => getDesignationCatalog(id) === "Sh2")) {
    addEntry(entries, createSharplessEntry(feature));
  }
  for (const [id, { name }] of Object.entries(names)) {
    entries.get(convertDesignation(id))?.alternateNames.push(name);
  }
}
