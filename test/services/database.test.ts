import { createLazyDatabase } from "@/services/database";

import { openSqlJsDatabase } from "../support/sqlJsDatabase";

async function createNumberDatabase() {
  const database = await openSqlJsDatabase();
  await database.executeScript("CREATE TABLE numbers (value INTEGER)");
  return database;
}

test("rolls back a failed transaction without losing a concurrent statement", async () => {
  const database = await createNumberDatabase();

  const failedTransaction = database.runTransaction(async (transaction) => {
    await transaction.runStatement("INSERT INTO numbers VALUES (1)");
    throw new Error("interrupted");
  });
  await database.runStatement("INSERT INTO numbers VALUES (2)");

  await expect(failedTransaction).rejects.toThrow("interrupted");
  expect(await database.queryRows("SELECT value FROM numbers")).toEqual([{ value: 2 }]);
});

test("opens a lazy database once for concurrent queries", async () => {
  const openDatabase = jest.fn(createNumberDatabase);
  const database = createLazyDatabase(openDatabase);

  await Promise.all([database.queryRows("SELECT 1"), database.queryRows("SELECT 2")]);

  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test("opens a lazy database again after a failure to open", async () => {
  const database = createLazyDatabase(
    jest.fn(createNumberDatabase).mockRejectedValueOnce(new Error("disk full")),
  );
  await expect(database.queryRows("SELECT 1 AS value")).rejects.toThrow("disk full");

  expect(await database.queryRows("SELECT 1 AS value")).toEqual([{ value: 1 }]);
});
