import { readFileSync } from "node:fs";

import { expect, test } from "./support/fixtures";
import { openSqlJsDatabase } from "../test/support/sqlJsDatabase";

const CELLS_SQL = "SELECT records FROM starCells LIMIT 20";

test("the preview reads every blob of a query as the database file stores it", async ({
  app,
  page,
}) => {
  const database = await openSqlJsDatabase(readFileSync("assets/data/stars-v1.db"));
  const expectedRows = await database.queryRows(CELLS_SQL);
  await app.launch();

  const blobs = await page.evaluate(async (sql) => {
    const stars = await globalThis.devServices.databaseFiles.openBundledDatabase("stars");
    return (await stars.queryRows(sql)).map(({ records }) => records.join());
  }, CELLS_SQL);

  expect(blobs).toEqual(expectedRows.map(({ records }) => records.join()));
});
