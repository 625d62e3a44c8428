import { fireEvent, screen } from "@testing-library/react-native";

import { parseHorizonFile } from "@/formats/horizonFile";
import { listHorizonProfiles } from "@/storage/siteRepository";

import { openHorizonEditor, setAllAltitudes } from "../support/horizonEditor";
import { pressButton, renderApp } from "../support/renderApp";
import { createHorizonRow } from "../support/sites";

const SAVED_ALTITUDES_DEG = Array(36).fill(15);

async function renderEditor() {
  const services = await renderApp({ rows: { horizons: [createHorizonRow(SAVED_ALTITUDES_DEG)] } });
  await openHorizonEditor();
  return services;
}

test("stores the value of one slider at its azimuth", async () => {
  const { userDatabase } = await renderEditor();

  fireEvent(screen.getByLabelText("Skyline height at azimuth 90°"), "valueChange", 48);
  await pressButton("Save horizon");

  const [profile] = await listHorizonProfiles(userDatabase);
  expect(profile.altitudesDeg).toEqual(SAVED_ALTITUDES_DEG.with(9, 48));
});

test("raises a slider by one step on a screen reader's increment action", async () => {
  await renderEditor();

  fireEvent(screen.getByLabelText("Skyline height at azimuth 90°"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });

  expect(screen.getByLabelText("Skyline: from 15° up to 16° in the E")).toBeOnTheScreen();
});

test("applies an imported file after its preview", async () => {
  const { fileExchange } = await renderEditor();
  fileExchange.setPickedFile("garden.hrz", "0 10\n180 40\n");

  await pressButton("Import");
  await pressButton("Use this horizon");

  expect(screen.getByLabelText("Skyline: from 10° up to 40° in the S")).toBeOnTheScreen();
});

test("names the line of a bad file and keeps the profile", async () => {
  const { fileExchange } = await renderEditor();
  fileExchange.setPickedFile("garden.hrz", "0 10\n90 20\n180 140\n");

  await pressButton("Import");

  expect(await screen.findByText(/^Line 3/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Skyline: 15° all round")).toBeOnTheScreen();
});

test("refuses a file over 1 MB by its size", async () => {
  const { fileExchange } = await renderEditor();
  fileExchange.setPickedFile("garden.hrz", "0 10\n180 40\n", 2_000_000);

  await pressButton("Import");

  expect(await screen.findByText(/1 MB/)).toBeOnTheScreen();
});

test("exports a .hrz file that imports unchanged", async () => {
  const { fileExchange } = await renderEditor();

  await pressButton("Export");

  const [{ fileName, text }] = fileExchange.sharedFiles;
  expect(fileName).toBe("boulder-horizon.hrz");
  expect(parseHorizonFile(text)).toEqual(SAVED_ALTITUDES_DEG);
});

test("stores nothing when the changes are discarded", async () => {
  const { userDatabase } = await renderEditor();
  await pressButton("Reset");

  await pressButton("Discard");
  await pressButton("Discard changes");

  expect(await screen.findByRole("heading", { name: "Menu" })).toBeOnTheScreen();
  expect((await listHorizonProfiles(userDatabase))[0].altitudesDeg).toEqual(SAVED_ALTITUDES_DEG);
});

test("keeps the draft when the write fails", async () => {
  const { userDatabase } = await renderEditor();
  await setAllAltitudes(35);
  await userDatabase.executeScript("PRAGMA query_only = ON");

  await pressButton("Save horizon");

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Skyline: 35° all round")).toBeOnTheScreen();
});
