import { act, fireEvent, screen } from "@testing-library/react-native";

import type { Site } from "@/models/site";
import { listSites } from "@/storage/siteRepository";

import { doublePressButton, fillFields } from "../support/formActions";
import { openTab, pressButton, renderApp, typeText } from "../support/renderApp";
import { createSite } from "../support/sites";

async function openFirstSiteForm() {
  const services = await renderApp({ rows: { sites: [] } });
  await pressButton("Use my location");
  return services;
}

async function openEditForm(sites: Site[] = [createSite()]) {
  const services = await renderApp({ rows: { sites } });
  await pressButton(/^Site: /);
  await pressButton("Edit Boulder");
  return services;
}

async function changeCoordinates(latText: string, lonText: string) {
  await pressButton(/Coordinates$/);
  await fillFields({ Latitude: latText, Longitude: lonText });
  await pressButton("Continue");
}

async function changeBortle(bortle: number) {
  const slider = await screen.findByLabelText("Bortle class");
  await act(async () => fireEvent(slider, "valueChange", bortle));
}

describe("new site", () => {
  test("labels the Bortle class as an estimate", async () => {
    await openFirstSiteForm();

    expect(await screen.findByText(/^Bortle \d · Estimate$/)).toBeOnTheScreen();
  });

  test("becomes active and opens Tonight when added from Menu", async () => {
    await renderApp();
    await openTab("Menu");
    await pressButton(/^Sites/);
    await pressButton("Add a site");
    await pressButton("Use my location");

    await typeText("Name", "Roof");
    await pressButton("Save site");

    expect(await screen.findByLabelText("Site: Roof")).toBeOnTheScreen();
  });

  test("derives its name, zone and Bortle class again after a relocation", async () => {
    const { userDatabase } = await openFirstSiteForm();

    await changeCoordinates("24 S", "124 E");
    await pressButton("Save site");

    expect(await listSites(userDatabase)).toMatchObject([
      { name: "My site", tz: "Australia/Perth", bortle: 1 },
    ]);
  });

  test("keeps an edited name and Bortle class after a relocation", async () => {
    const { userDatabase } = await openFirstSiteForm();
    await typeText("Name", "Camp");
    await changeBortle(3);

    await changeCoordinates("24 S", "124 E");
    await pressButton("Save site");

    expect(await listSites(userDatabase)).toMatchObject([{ name: "Camp", bortle: 3 }]);
  });

  test("is saved once on a double press", async () => {
    const { userDatabase } = await openFirstSiteForm();

    await doublePressButton("Save site");

    expect(await listSites(userDatabase)).toHaveLength(1);
  });

  test("reports a failed write and keeps the typed name", async () => {
    const { userDatabase } = await openFirstSiteForm();
    await typeText("Name", "Back garden");
    await userDatabase.executeScript("PRAGMA query_only = ON");

    await pressButton("Save site");

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Back garden");
  });
});

describe("stored site", () => {
  test("takes a time zone from the searchable list", async () => {
    const { userDatabase } = await openEditForm();

    await pressButton(/Time zone$/);
    await typeText("City or country", "phoenix");
    await pressButton(/^Phoenix time/);
    await pressButton("Save site");

    expect(await listSites(userDatabase)).toEqual([createSite({ tz: "America/Phoenix" })]);
  });

  test("keeps its zone and elevation when the position is only refined", async () => {
    const { userDatabase } = await openEditForm([createSite({ tz: "UTC" })]);

    await changeCoordinates("40.02", "105.28");
    await pressButton("Save site");

    expect(await listSites(userDatabase)).toEqual([
      createSite({ tz: "UTC", lat: 40.02, lon: -105.28 }),
    ]);
  });

  test("stays inactive when edited", async () => {
    const activeSite = createSite({ id: "pawnee", name: "Pawnee" });
    const { userDatabase } = await openEditForm([createSite({ isActive: false }), activeSite]);

    await typeText("Name", "Mum's; garden");
    await pressButton("Save site");

    expect(await listSites(userDatabase)).toEqual([
      createSite({ name: "Mum's; garden", isActive: false }),
      activeSite,
    ]);
  });

  test("is not saved with a blank name", async () => {
    const { userDatabase } = await openEditForm();

    await typeText("Name", "  ");
    await pressButton("Save site");

    expect(screen.getByText("Give this site a name")).toBeOnTheScreen();
    expect(await listSites(userDatabase)).toEqual([createSite()]);
  });
});
