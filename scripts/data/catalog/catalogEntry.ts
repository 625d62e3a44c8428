import type { EquatorialPosition } from "@/models/coordinates";
import type { DsoType } from "@/models/dso";

export const BRIGHTNESS_CLASSES = ["bright", "moderate", "faint", "veryFaint"] as const;

export type BrightnessClass = (typeof BRIGHTNESS_CLASSES)[number];

/** An object while the sources are merged. Each build step mutates the entries in place. */
export interface CatalogEntry extends EquatorialPosition {
  /** The first designation becomes the permanent id. */
  designations: string[];
  commonName?: string;
  alternateNames: string[];
  type: DsoType;
  majArcmin?: number;
  minArcmin?: number;
  paDeg?: number;
  mag?: number;
  brightnessClass?: BrightnessClass;
  distanceLy?: number;
  isFeatured?: boolean;
}

/** Maps every designation to its entry, so an entry appears once per designation. */
export type EntryMap = Map<string, CatalogEntry>;

export function addEntry(entries: EntryMap, entry: CatalogEntry): CatalogEntry {
  for (const designation of entry.designations) entries.set(designation, entry);
  return entry;
}

/** Gives `designation` to `entry`. Another entry with that designation is merged into `entry`. */
export function addDesignation(entries: EntryMap, entry: CatalogEntry, designation: string): void {
  const duplicate = entries.get(designation);
  if (duplicate === entry) return;
  entry.designations.push(...(duplicate?.designations ?? [designation]));
  entry.alternateNames.push(...(duplicate?.alternateNames ?? []));
  addEntry(entries, entry);
}

export function listEntries(entries: EntryMap): CatalogEntry[] {
  return [...new Set(entries.values())];
}
