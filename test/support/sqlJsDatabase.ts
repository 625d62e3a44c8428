import initSqlJs from "sql.js";

import type { Database } from "@/services/database";

import { wrapSqlJsConnection } from "../../dev/sqlJsConnection";

/** Opens an in-memory SQLite database, empty or loaded from the bytes of a database file. */
export async function openSqlJsDatabase(fileBytes?: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs();
  return wrapSqlJsConnection(new sqlJs.Database(fileBytes));
}
