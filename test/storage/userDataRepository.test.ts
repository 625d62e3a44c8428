import { parseBackup } from "@/formats/backup";
import { createDatabase, type Database } from "@/services/database";
import { saveRig } from "@/storage/rigRepository";
import { saveSite } from "@/storage/siteRepository";
import { loadUserData, replaceUserData } from "@/storage/userDataRepository";

import { BACKUP_TEXT } from "../support/backup";
import { createRig } from "../support/rigs";
import { createSite } from "../support/sites";
import { createUserDatabase } from "../support/userDatabase";

const { createdAt, settings, ...userData } = parseBackup(BACKUP_TEXT);

async function createPopulatedDatabase() {
  const database = await createUserDatabase();
  await saveSite(database, createSite({ id: "earlier" }));
  await saveRig(database, createRig({ id: "earlier" }));
  return database;
}

/** Wraps `database` so that `onStatement` runs, and may throw, before each statement. */
function interceptStatements(database: Database, onStatement: () => void) {
  return createDatabase({
    ...database,
    async runStatement(sql, parameters) {
      onStatement();
      await database.runStatement(sql, parameters);
    },
  });
}

test("replaces the earlier data with identical records", async () => {
  const database = await createPopulatedDatabase();

  await replaceUserData(database, userData);

  expect(await loadUserData(database)).toEqual(userData);
});

test("keeps the earlier data when interrupted at any statement", async () => {
  const countStatement = jest.fn();
  await replaceUserData(interceptStatements(await createUserDatabase(), countStatement), userData);
  const database = await createPopulatedDatabase();
  const earlierData = await loadUserData(database);

  for (const failingIndex of countStatement.mock.calls.keys()) {
    let statementIndex = 0;
    const failingDatabase = interceptStatements(database, () => {
      if (statementIndex++ === failingIndex) throw new Error("interrupted");
    });

    await expect(replaceUserData(failingDatabase, userData)).rejects.toThrow("interrupted");
    expect(await loadUserData(database)).toEqual(earlierData);
  }
  expect.hasAssertions();
});

test("rejects a project whose frame is missing", async () => {
  await expect(
    replaceUserData(await createUserDatabase(), { ...userData, frames: [] }),
  ).rejects.toThrow("FOREIGN KEY");
});

test("rejects two rigs with one id", async () => {
  const rigs = [createRig(), createRig({ name: "Other" })];

  await expect(replaceUserData(await createUserDatabase(), { ...userData, rigs })).rejects.toThrow(
    "UNIQUE",
  );
});
