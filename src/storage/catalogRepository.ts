import type { Dso, DsoCatalog, DsoType, Tier } from "@/models/dso";
import type { SqlExecutor } from "@/services/database";

/** A row of the `objects` table. Booleans are 0 or 1; lists are joined by `LIST_SEPARATOR`. */
export interface ObjectRow {
  rowIndex: number;
  id: string;
  catalog: DsoCatalog;
  designations: string;
  commonName: string | null;
  alternateNames: string | null;
  type: DsoType;
  raDeg: number;
  decDeg: number;
  majArcmin: number;
  minArcmin: number | null;
  paDeg: number | null;
  mag: number | null;
  surfaceBrightnessMagArcsec2: number;
  isSurfaceBrightnessEstimated: number;
  constellation: string;
  distanceLy: number | null;
  tier: Tier;
  isFeatured: number;
}

export const LIST_SEPARATOR = "|";

/** Small enough that the JavaScript thread receives and converts one page within a frame. */
const PAGE_ROW_COUNT = 500;

function convertRow(row: ObjectRow): Dso {
  const designations = row.designations.split(LIST_SEPARATOR);
  return {
    id: row.id,
    catalog: row.catalog,
    designation: designations[0],
    designations,
    commonName: row.commonName ?? undefined,
    alternateNames: row.alternateNames?.split(LIST_SEPARATOR) ?? [],
    type: row.type,
    raDeg: row.raDeg,
    decDeg: row.decDeg,
    majArcmin: row.majArcmin,
    minArcmin: row.minArcmin ?? undefined,
    paDeg: row.paDeg ?? undefined,
    mag: row.mag ?? undefined,
    surfaceBrightnessMagArcsec2: row.surfaceBrightnessMagArcsec2,
    isSurfaceBrightnessEstimated: row.isSurfaceBrightnessEstimated === 1,
    constellation: row.constellation,
    distanceLy: row.distanceLy ?? undefined,
    tier: row.tier,
    isFeatured: row.isFeatured === 1,
  };
}

export async function loadFeaturedObjects(database: SqlExecutor): Promise<Dso[]> {
  const rows = await database.queryRows<ObjectRow>(
    "SELECT * FROM objects WHERE isFeatured = 1 ORDER BY rowIndex",
  );
  return rows.map(convertRow);
}

/** Loads the whole catalogue page by page: featured objects first, then by designation. */
export async function loadAllObjects(database: SqlExecutor): Promise<Dso[]> {
  const objects: Dso[] = [];
  let rows: ObjectRow[];
  do {
    rows = await database.queryRows<ObjectRow>(
      "SELECT * FROM objects WHERE rowIndex >= ? ORDER BY rowIndex LIMIT ?",
      [objects.length, PAGE_ROW_COUNT],
    );
    objects.push(...rows.map(convertRow));
  } while (rows.length === PAGE_ROW_COUNT);
  return objects;
}
