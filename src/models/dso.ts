import type { EquatorialPosition } from "./coordinates";

export type DsoCatalog = "M" | "NGC" | "IC" | "C" | "Sh2" | "other";

export const DSO_TYPES = [
  "galaxy",
  "galaxy group",
  "emission nebula",
  "reflection nebula",
  "dark nebula",
  "nebula",
  "planetary nebula",
  "supernova remnant",
  "open cluster",
  "globular cluster",
  "star cloud",
  "asterism",
] as const;

export type DsoType = (typeof DSO_TYPES)[number];

export type Tier = "free" | "pro";

/** A deep-sky object of the bundled catalogue. */
export interface Dso extends EquatorialPosition {
  /** Permanent identifier that user data refers to, such as "M 31" or "Sh2-155". */
  id: string;
  catalog: DsoCatalog;
  /** The designation shown first. */
  designation: string;
  /** Every designation of the object, starting with `designation`. */
  designations: string[];
  commonName?: string;
  /** Names that search accepts but titles do not show. */
  alternateNames: string[];
  type: DsoType;
  /** Major axis; 0 when no source gives a size. */
  majArcmin: number;
  minArcmin?: number;
  /** Position angle of the major axis, east of north. */
  paDeg?: number;
  mag?: number;
  surfaceBrightnessMagArcsec2?: number;
  /** True when the surface brightness comes from a brightness class or a catalogue default. */
  isSurfaceBrightnessEstimated: boolean;
  /** Full IAU name, such as "Canes Venatici". */
  constellation: string;
  distanceLy?: number;
  tier: Tier;
  isFeatured: boolean;
}
