import type { Database } from "@/services/database";
import { migrateUserDatabase } from "@/storage/userDatabase";

import { openSqlJsDatabase } from "./sqlJsDatabase";

/** Opens an empty in-memory `user.db` at the current schema version. */
export async function createUserDatabase(): Promise<Database> {
  const database = await openSqlJsDatabase();
  await migrateUserDatabase(database);
  return database;
}
