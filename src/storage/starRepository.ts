import { convertEquatorialToVector } from "@/astronomy/frames";
import { computeDotProduct } from "@/astronomy/vector";
import type { EquatorialPosition } from "@/models/coordinates";
import {
  FIELD_LIMITING_MAG,
  type Constellation,
  type NamedStar,
  type PackedStars,
  type Star,
  type StarChart,
} from "@/models/star";
import type { SqlExecutor } from "@/services/database";
import { RADIANS_PER_DEGREE } from "@/utils/math";
import { runInChunks } from "@/utils/runInChunks";

import { decodeCell, listCellIndexes, packStars } from "./starCells";

type ConstellationRow = Omit<Constellation, "lines"> & { linesJson: string };

/** Loads what the dome draws at every zoom: its stars, their names and the constellations. */
export async function loadStarChart(database: SqlExecutor): Promise<StarChart> {
  const [{ records }] = await database.queryRows<{ records: Uint8Array }>(
    "SELECT records FROM domeStars",
  );
  const namedStars = await database.queryRows<NamedStar>("SELECT * FROM namedStars ORDER BY mag");
  const constellationRows = await database.queryRows<ConstellationRow>(
    "SELECT * FROM constellations ORDER BY rank, name",
  );
  return {
    // `slice` copies the bytes to offset 0, which a Float32Array needs for alignment.
    domeStars: new Float32Array(records.slice().buffer),
    namedStars,
    constellations: constellationRows.map(({ linesJson, ...constellation }) => ({
      ...constellation,
      lines: JSON.parse(linesJson),
    })),
  };
}

function queryCells(
  database: SqlExecutor,
  center: EquatorialPosition,
  radiusDeg: number,
): Promise<{ cellIndex: number; records: Uint8Array }[]> {
  const cellIndexes = listCellIndexes(center, radiusDeg);
  return database.queryRows(`SELECT * FROM starCells WHERE cellIndex IN (${cellIndexes.join()})`);
}

/** Loads the stars within `radiusDeg` of `center`, brightest first, from the cells in view only. */
export async function loadFieldStars(
  database: SqlExecutor,
  center: EquatorialPosition,
  radiusDeg: number,
  limitingMag: number = FIELD_LIMITING_MAG,
): Promise<Star[]> {
  const cells = await queryCells(database, center, radiusDeg);
  const centerVector = convertEquatorialToVector(center);
  const minimumCosine = Math.cos(radiusDeg * RADIANS_PER_DEGREE);
  return cells
    .flatMap(({ cellIndex, records }) => decodeCell(cellIndex, records, limitingMag))
    .filter(
      (star) => computeDotProduct(centerVector, convertEquatorialToVector(star)) >= minimumCosine,
    )
    .sort((a, b) => a.mag - b.mag);
}

/** Loads the stars that the chart lacks from every cell near `center`, without blocking a frame. */
export async function loadFaintStars(
  database: SqlExecutor,
  center: EquatorialPosition,
  radiusDeg: number,
  limitingMag: number,
): Promise<PackedStars> {
  const values = await runInChunks(
    await queryCells(database, center, radiusDeg),
    (cells) =>
      packStars(
        cells
          .flatMap(({ cellIndex, records }) => decodeCell(cellIndex, records, limitingMag))
          .filter((star) => !star.isDomeStar),
      ),
    { maxBatchSize: 2 },
  );
  return new Float32Array(values);
}
