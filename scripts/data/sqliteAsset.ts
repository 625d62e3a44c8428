import { mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";

import initSqlJs, { type Database, type SqlValue } from "sql.js";

/** Creates an empty database, passes it to `populate` and writes it compacted to `outputPath`. */
export async function writeSqliteAsset(
  outputPath: string,
  populate: (database: Database) => void,
): Promise<void> {
  const sqlite = await initSqlJs();
  const database = new sqlite.Database();
  database.run("PRAGMA page_size = 65536");
  database.run("BEGIN");
  populate(database);
  database.run("COMMIT");
  database.run("VACUUM");
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, database.export());
  database.close();
}

/** Inserts `rows` into `tableName`. The keys of the first row name the columns. */
export function insertRows<Row extends Record<keyof Row, SqlValue>>(
  database: Database,
  tableName: string,
  rows: readonly Row[],
): void {
  const columns = Object.keys(rows[0]) as (keyof Row & string)[];
  const placeholders = columns.map(() => "?");
  const statement = database.prepare(
    `INSERT INTO ${tableName} (${columns.join()}) VALUES (${placeholders.join()})`,
  );
  for (const row of rows) statement.run(columns.map((column) => row[column]));
  statement.free();
}
