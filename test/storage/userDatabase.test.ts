import type { Database } from "@/services/database";
import { saveFavourite } from "@/storage/favouriteRepository";
import { saveFrame } from "@/storage/frameRepository";
import { listProjects, saveProject } from "@/storage/projectRepository";
import { saveRig } from "@/storage/rigRepository";
import { saveHorizonProfile, saveSite } from "@/storage/siteRepository";
import { migrateUserDatabase, MIGRATIONS, NewerDatabaseError } from "@/storage/userDatabase";

import { createFavourites, createProject } from "../support/projects";
import { createRig, createSavedFrame } from "../support/rigs";
import { createSite } from "../support/sites";
import { openSqlJsDatabase } from "../support/sqlJsDatabase";

/** Returns a database at version 1 with a row in each of its tables. */
async function createVersionOneDatabase() {
  const database = await openSqlJsDatabase();
  await migrateUserDatabase(database, MIGRATIONS.slice(0, 1));
  await saveSite(database, createSite());
  await saveHorizonProfile(database, { siteId: "boulder", altitudesDeg: Array(36).fill(12) });
  await saveRig(database, createRig());
  await saveFrame(database, createSavedFrame());
  await saveFavourite(database, createFavourites(["M 31"])[0]);
  await database.runStatement(
    `INSERT INTO forecastHours (siteId, time, cloudTotal, fetchedAt)
     VALUES ('boulder', '2027-10-08T03:00:00.000Z', 18, '2027-10-07T23:00:00.000Z')`,
  );
  return database;
}

async function readContents(database: Database) {
  const tables: Record<string, unknown[]> = {};
  for (const { name } of await database.queryRows<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  )) {
    tables[name] = await database.queryRows(`SELECT * FROM ${name}`);
  }
  const [{ user_version: version }] = await database.queryRows<{ user_version: number }>(
    "PRAGMA user_version",
  );
  return { version, tables };
}

describe("migrateUserDatabase", () => {
  test("brings an empty database to the newest version", async () => {
    const database = await openSqlJsDatabase();
    await migrateUserDatabase(database);
    expect((await readContents(database)).version).toBe(MIGRATIONS.length);
  });

  test("keeps every row of a version 1 database", async () => {
    const database = await createVersionOneDatabase();
    const { tables } = await readContents(database);
    expect(Object.values(tables).map((rows) => rows.length)).toEqual([1, 1, 1, 1, 1, 1]);

    await migrateUserDatabase(database);
    expect((await readContents(database)).tables).toMatchObject(tables);
  });

  test("lets a project refer to a frame saved at version 1", async () => {
    const database = await createVersionOneDatabase();
    await migrateUserDatabase(database);
    await saveProject(database, createProject({ frameId: "m31-frame" }));
    expect(await listProjects(database)).toMatchObject([{ frameId: "m31-frame" }]);
  });

  test("changes nothing in a database at the newest version", async () => {
    const database = await createVersionOneDatabase();
    await migrateUserDatabase(database);
    const contents = await readContents(database);
    await migrateUserDatabase(database);
    expect(await readContents(database)).toEqual(contents);
  });

  test("rolls back a migration that fails part-way", async () => {
    const database = await createVersionOneDatabase();
    const contents = await readContents(database);
    const failingMigration = `${MIGRATIONS[1]} DELETE FROM sites; SELECT * FROM missingTable;`;
    await expect(migrateUserDatabase(database, [MIGRATIONS[0], failingMigration])).rejects.toThrow(
      "missingTable",
    );
    expect(await readContents(database)).toEqual(contents);
  });

  test("rejects a database from a newer version and leaves it unchanged", async () => {
    const database = await createVersionOneDatabase();
    await database.executeScript(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    const contents = await readContents(database);
    await expect(migrateUserDatabase(database)).rejects.toThrow(NewerDatabaseError);
    expect(await readContents(database)).toEqual(contents);
  });
});
