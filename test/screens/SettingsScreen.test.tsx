import { screen } from "@testing-library/react-native";

import { listSites } from "@/storage/siteRepository";

import { BACKUP_TEXT, createBackupText } from "../support/backup";
import { openTab, pressButton, renderApp } from "../support/renderApp";
import { createSite } from "../support/sites";

async function openSettings() {
  await openTab("Menu");
  await pressButton(/Settings/);
}

test("applies the 12-hour clock to Tonight", async () => {
  await renderApp();
  await openSettings();

  await pressButton("12-hour");
  await pressButton("Back");
  await openTab("Tonight");

  expect(await screen.findByText("Dark 8:04pm–5:34am")).toBeOnTheScreen();
});

test("exports the backup that was restored on a fresh install", async () => {
  const { fileExchange } = await renderApp({ rows: { sites: [] } });
  fileExchange.setPickedFile("backup.json", BACKUP_TEXT);
  await pressButton("Restore a backup");
  await pressButton("Restore");
  await openSettings();

  await pressButton(/Export a backup/);

  expect(JSON.parse(fileExchange.sharedFiles[0].text)).toEqual(JSON.parse(BACKUP_TEXT));
});

test("shows what a backup holds before changing anything", async () => {
  const { fileExchange, userDatabase } = await renderApp();
  fileExchange.setPickedFile("backup.json", BACKUP_TEXT);
  await openSettings();

  await pressButton(/Restore a backup/);

  expect(await screen.findByLabelText("Sites: 2")).toBeOnTheScreen();
  expect(await listSites(userDatabase)).toEqual([createSite()]);
});

test("grants no subscription from a backup that claims one", async () => {
  const { fileExchange } = await renderApp({ rows: { sites: [] }, states: { billing: "error" } });
  fileExchange.setPickedFile("backup.json", createBackupText({ entitlement: { active: true } }));
  await pressButton("Restore a backup");

  await pressButton("Restore");
  await pressButton("Filters");

  expect(await screen.findByLabelText(/^Advanced filters, locked/)).toBeOnTheScreen();
});

test("refuses a backup over 20 MB", async () => {
  const { fileExchange } = await renderApp();
  fileExchange.setPickedFile("backup.json", BACKUP_TEXT, 21_000_000);
  await openSettings();

  await pressButton(/Restore a backup/);

  expect(await screen.findByText(/larger than 20 MB.*Nothing has been changed/)).toBeOnTheScreen();
});
