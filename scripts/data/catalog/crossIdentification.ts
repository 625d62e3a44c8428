import { computeSeparationDeg } from "@/astronomy/frames";
import { getDesignationCatalog } from "@/catalog/designations";

import { addDesignation, addEntry, type CatalogEntry, type EntryMap } from "./catalogEntry";
import type { StellariumRecord } from "./stellariumCatalog";

const LIGHT_YEARS_PER_KPC = 3261.56;

/** A smaller distance belongs to a foreground star. */
const MIN_DISTANCE_KPC = 0.1;
const MIN_GALAXY_DISTANCE_KPC = 40;

/** c / H0 for H0 = 70 km/s/Mpc. */
const HUBBLE_DISTANCE_LY = 13.97e9;

/** Below this redshift a galaxy's own motion outweighs the Hubble flow. */
const MIN_REDSHIFT = 0.002;

/** A higher redshift belongs to a background source, not to an NGC or IC galaxy. */
const MAX_REDSHIFT = 0.2;

/** Sources that place a galaxy further apart than this disagree on its identity. */
const MAX_GALAXY_OFFSET_DEG = 0.05;

function isGalaxy(entry: CatalogEntry): boolean {
  return entry.type === "galaxy" || entry.type === "galaxy group";
}

function computeDistanceLy(entry: CatalogEntry, record: StellariumRecord): number | undefined {
  const minDistanceKpc = isGalaxy(entry) ? MIN_GALAXY_DISTANCE_KPC : MIN_DISTANCE_KPC;
  if (record.distanceKpc >= minDistanceKpc) return record.distanceKpc * LIGHT_YEARS_PER_KPC;
  const isInHubbleFlow = record.redshift >= MIN_REDSHIFT && record.redshift <= MAX_REDSHIFT;
  return isGalaxy(entry) && isInHubbleFlow ? record.redshift * HUBBLE_DISTANCE_LY : undefined;
}

function findEntry(entries: EntryMap, record: StellariumRecord): CatalogEntry | undefined {
  const entry = record.designations.map((designation) => entries.get(designation)).find(Boolean);
  if (!entry || !isGalaxy(entry)) return entry;
  return computeSeparationDeg(entry, record) <= MAX_GALAXY_OFFSET_DEG ? entry : undefined;
}

function createSharplessEntry(designation: string, record: StellariumRecord): CatalogEntry {
  const { raDeg, decDeg, majArcmin, nebulaType: type = "emission nebula" } = record;
  return { designations: [designation], alternateNames: [], type, raDeg, decDeg, majArcmin };
}

function applyRecord(entries: EntryMap, entry: CatalogEntry, record: StellariumRecord): void {
  for (const designation of record.designations) {
    const catalog = getDesignationCatalog(designation);
    if (catalog === "C" || catalog === "Sh2") addDesignation(entries, entry, designation);
  }
  if (entry.type === "nebula") entry.type = record.nebulaType ?? "nebula";
  entry.majArcmin ||= record.majArcmin;
  entry.distanceLy ??= computeDistanceLy(entry, record);
}

/** Adds Caldwell and Sharpless numbers, nebula types, distances, and missing objects and sizes. */
export function applyCrossIdentifications(
  entries: EntryMap,
  records: readonly StellariumRecord[],
): void {
  for (const record of records) {
    const sharplessId = record.designations.find((id) => getDesignationCatalog(id) === "Sh2");
    let entry = findEntry(entries, record);
    if (sharplessId) entry ??= addEntry(entries, createSharplessEntry(sharplessId, record));
    if (entry) applyRecord(entries, entry, record);
  }
}
