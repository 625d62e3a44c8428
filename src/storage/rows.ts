import type { SqlExecutor, SqlValue } from "@/services/database";

/** Describes a table whose column names equal the field names of `Row`. */
export interface Table<Row> {
  name: string;
  columns: readonly (keyof Row & string)[];
}

/** SQLite stores a boolean as 0 or 1. */
type StoredActiveFlag<Row> = Omit<Row, "isActive"> & { isActive: number };

/** Inserts `row`, or updates the row with the same primary key without deleting its children. */
export function upsertRow<Row extends Record<keyof Row, SqlValue | boolean>>(
  executor: SqlExecutor,
  { name, columns }: Table<Row>,
  row: Row,
): Promise<void> {
  const placeholders = columns.map(() => "?");
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  const values = columns.map((column): SqlValue | boolean => row[column]);
  return executor.runStatement(
    `INSERT INTO ${name} (${columns.join()}) VALUES (${placeholders.join()})
     ON CONFLICT DO UPDATE SET ${assignments.join()}`,
    values.map((value) => (typeof value === "boolean" ? Number(value) : value)),
  );
}

/** Inserts `rows` in order with one statement. A repeated primary key rejects. */
export function insertRows<Row>(
  executor: SqlExecutor,
  { name, columns }: Table<Row>,
  rows: readonly NoInfer<Row>[],
): Promise<void> {
  const values = columns.map((column) => `value ->> '${column}'`);
  return executor.runStatement(
    `INSERT INTO ${name} (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

/** Reads a table that has an `isActive` column, in insertion order. */
export async function listRowsWithActiveFlag<Row extends { isActive: boolean }>(
  executor: SqlExecutor,
  table: Table<Row>,
): Promise<Row[]> {
  const rows = await executor.queryRows<StoredActiveFlag<Row>>(
    `SELECT * FROM ${table.name} ORDER BY rowid`,
  );
  return rows.map((row) => ({ ...row, isActive: row.isActive === 1 }) as Row);
}

/** Makes the row with `id` the only active row of `table`. */
export function activateRow<Row extends { isActive: boolean }>(
  executor: SqlExecutor,
  table: Table<Row>,
  id: string,
): Promise<void> {
  return executor.runStatement(`UPDATE ${table.name} SET isActive = (id = ?)`, [id]);
}
