import type { Database as SqlJsConnection } from "sql.js";

import { createDatabase, type Database, type SqlValue } from "@/services/database";

export function wrapSqlJsConnection(connection: SqlJsConnection): Database {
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
