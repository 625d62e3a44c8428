import { readFileSync } from "node:fs";

import { parse } from "csv-parse/sync";
import { z } from "zod";

/**
 * Reads a CSV file with a header line and validates each record against `rowSchema`. An empty
 * cell reaches the schema as `undefined`. Lines that start with `#` are comments.
 */
export function readCsvFile<Row>(path: string, rowSchema: z.ZodType<Row>): Row[] {
  const records: unknown[] = parse(readFileSync(path), {
    columns: true,
    comment: "#",
    comment_no_infix: true,
    skip_empty_lines: true,
    cast: (cell) => (cell === "" ? undefined : cell),
  });
  return records.map((record) => {
    const result = rowSchema.safeParse(record);
    if (result.success) return result.data;
    throw new Error(
      `Invalid record in ${path}: ${JSON.stringify(record)}\n${z.prettifyError(result.error)}`,
    );
  });
}
