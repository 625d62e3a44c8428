import initSqlJs from "sql.js";

import { createDatabase, type Database, type SqlValue } from "@/services/database";

/** Opens an in-memory SQLite database, empty or loaded from the bytes of a database file. */
export async function openSqlJsDatabase(fileBytes?: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database(fileBytes);

  return createDatabase({
    async executeScript(sql) {
      connection.exec(sql);
    },
    async runStatement(sql, parameters = []) {
      connection.run(sql, parameters);
    },
    async queryRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = connection.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
  });
}
