import { Constellation } from "astronomy-engine";

import { getDesignationCatalog, getObjectCatalogs } from "@/catalog/designations";
import type { DsoCatalog, Tier } from "@/models/dso";
import { LIST_SEPARATOR, type ObjectRow } from "@/storage/catalogRepository";
import { normalizeSearchText } from "@/utils/text";

import type { CatalogEntry } from "./catalogEntry";
import { resolveSurfaceBrightness } from "./photometry";

const CATALOG_ORDER: readonly DsoCatalog[] = ["M", "NGC", "IC", "C", "Sh2", "other"];
const FREE_TIER_MAX_MAGNITUDE = 11;

/** IAU names of the constellations that astronomy-engine misspells. */
const CONSTELLATION_NAME_BY_SYMBOL: Partial<Record<string, string>> = {
  Ant: "Antlia",
  Boo: "Boötes",
  Cam: "Camelopardalis",
  PsA: "Piscis Austrinus",
};

const numericCollator = new Intl.Collator("en", { numeric: true });

function compareDesignations(first: string, second: string): number {
  return (
    CATALOG_ORDER.indexOf(getDesignationCatalog(first)) -
      CATALOG_ORDER.indexOf(getDesignationCatalog(second)) || numericCollator.compare(first, second)
  );
}

function compareEntries(first: CatalogEntry, second: CatalogEntry): number {
  if (first.isFeatured !== second.isFeatured) return first.isFeatured ? -1 : 1;
  return compareDesignations(first.designations[0], second.designations[0]);
}

function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

function findConstellation({ raDeg, decDeg }: CatalogEntry): string {
  const { symbol, name } = Constellation(raDeg / 15, decDeg);
  return CONSTELLATION_NAME_BY_SYMBOL[symbol] ?? name;
}

function selectTier(entry: CatalogEntry, mag: number | null): Tier {
  const catalogs = getObjectCatalogs(entry);
  const isBright = mag !== null && mag <= FREE_TIER_MAX_MAGNITUDE;
  const isFree = entry.isFeatured || catalogs.includes("M") || catalogs.includes("C") || isBright;
  return isFree ? "free" : "pro";
}

/** Drops the names that search cannot tell from the common name or from each other. */
function listDistinctAlternateNames({ commonName = "", alternateNames }: CatalogEntry): string[] {
  const nameByKey = new Map(alternateNames.map((name) => [normalizeSearchText(name), name]));
  nameByKey.delete(normalizeSearchText(commonName));
  return [...nameByKey.values()];
}

function createObjectRow(entry: CatalogEntry, rowIndex: number): ObjectRow {
  const [id, ...otherDesignations] = entry.designations;
  const surfaceBrightness = resolveSurfaceBrightness(entry);
  const { majArcmin = 0, minArcmin } = entry;
  const mag = entry.mag === undefined ? null : roundToDecimals(entry.mag, 1);
  return {
    rowIndex,
    id,
    catalog: getDesignationCatalog(id),
    designations: [id, ...otherDesignations.sort(compareDesignations)].join(LIST_SEPARATOR),
    commonName: entry.commonName ?? null,
    alternateNames: listDistinctAlternateNames(entry).join(LIST_SEPARATOR) || null,
    type: entry.type,
    raDeg: roundToDecimals(entry.raDeg, 5),
    decDeg: roundToDecimals(entry.decDeg, 5),
    majArcmin: roundToDecimals(majArcmin, 2),
    minArcmin: minArcmin ? roundToDecimals(Math.min(minArcmin, majArcmin), 2) : null,
    paDeg: entry.paDeg === undefined ? null : entry.paDeg % 180,
    mag,
    surfaceBrightnessMagArcsec2: roundToDecimals(surfaceBrightness.magArcsec2, 1),
    isSurfaceBrightnessEstimated: Number(surfaceBrightness.isEstimated),
    constellation: findConstellation(entry),
    distanceLy: entry.distanceLy ? Number(entry.distanceLy.toPrecision(3)) : null,
    tier: selectTier(entry, mag),
    isFeatured: entry.isFeatured ? 1 : 0,
  };
}

/** Returns the table rows in their stored order: featured objects first, then by designation. */
export function createObjectRows(entries: readonly CatalogEntry[]): ObjectRow[] {
  return [...entries].sort(compareEntries).map(createObjectRow);
}
