import {
  deleteSite,
  listHorizonProfiles,
  listSites,
  saveHorizonProfile,
  saveSite,
} from "@/storage/siteRepository";

import { createSite } from "../support/sites";
import { createUserDatabase } from "../support/userDatabase";

const PROFILE = { siteId: "boulder", altitudesDeg: Array(36).fill(12.5) };

async function createDatabaseWithSite() {
  const database = await createUserDatabase();
  await saveSite(database, createSite());
  await saveHorizonProfile(database, PROFILE);
  return database;
}

test("keeps one active site", async () => {
  const database = await createDatabaseWithSite();

  await saveSite(database, createSite({ id: "cabin" }));

  expect((await listSites(database)).map((site) => site.isActive)).toEqual([false, true]);
});

test("stores a name with SQL syntax as text", async () => {
  const database = await createUserDatabase();
  const site = createSite({ name: "O'Neil'); DROP TABLE sites; --" });

  await saveSite(database, site);

  expect(await listSites(database)).toEqual([site]);
});

test("keeps the horizon of an edited site", async () => {
  const database = await createDatabaseWithSite();

  await saveSite(database, createSite({ name: "Garden" }));

  expect(await listHorizonProfiles(database)).toEqual([PROFILE]);
});

test("deletes the horizon with its site", async () => {
  const database = await createDatabaseWithSite();

  await deleteSite(database, "boulder");

  expect(await listHorizonProfiles(database)).toEqual([]);
});
