import type { Database } from "@/services/database";

import { INITIAL_SCHEMA } from "./migrations/001-initialSchema";
import { PROJECTS_AND_SCHEDULES } from "./migrations/002-projectsAndSchedules";

/** Element `n` upgrades `user_version` from `n` to `n + 1`. A released migration never changes. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA, PROJECTS_AND_SCHEDULES];

/** The database was written by a later release. It is left untouched. */
export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version is ${storedVersion}, the newest supported is ${supportedVersion}`);
  }
}

/** Enables foreign keys and applies each pending migration in its own transaction. */
export async function migrateUserDatabase(
  database: Database,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [{ user_version: storedVersion }] = await database.queryRows<{ user_version: number }>(
    "PRAGMA user_version",
  );
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }

  await database.executeScript("PRAGMA foreign_keys = ON");
  for (let version = storedVersion; version < migrations.length; version++) {
    await database.runTransaction(async (transaction) => {
      await transaction.executeScript(migrations[version]);
      await transaction.executeScript(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
