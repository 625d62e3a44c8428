import { screen } from "@testing-library/react-native";

import { listSites } from "@/storage/siteRepository";

import { pressButton, renderApp, typeText } from "../support/renderApp";
import { createSite } from "../support/sites";
import { findTargetCards } from "../support/tonight";

async function requestActiveSiteDeletion() {
  await pressButton("Site: Boulder");
  await pressButton("Edit Boulder");
  await pressButton("Delete site");
}

test("acceptance check 1: a place chosen after a location denial gives a ranked list", async () => {
  await renderApp({ rows: { sites: [] }, states: { location: "denied" } });
  await pressButton("Use my location");
  await screen.findByText("Location not shared");

  await pressButton("Search for a place");
  await typeText("Town, city or coordinates", "flagstaff");
  await pressButton(/Arizona, United States/);
  await pressButton("Save site");

  expect(await screen.findByLabelText("Site: Flagstaff")).toBeOnTheScreen();
  expect(await findTargetCards()).not.toHaveLength(0);
});

test("acceptance check 11: deleting the active site asks for another site", async () => {
  const otherSites = ["Denver", "Pawnee"].map((name) =>
    createSite({ id: name, name, isActive: false }),
  );
  const { userDatabase } = await renderApp({ rows: { sites: [createSite(), ...otherSites] } });
  await requestActiveSiteDeletion();
  await screen.findByText("Which site instead?");

  await pressButton(/^Pawnee/);
  await pressButton("Delete and switch");

  expect(await listSites(userDatabase)).toMatchObject([
    { name: "Denver", isActive: false },
    { name: "Pawnee", isActive: true },
  ]);
});

test("acceptance check 11: deleting the only site opens Location", async () => {
  await renderApp();
  await requestActiveSiteDeletion();

  await pressButton("Delete");

  expect(await screen.findByRole("button", { name: "Use my location" })).toBeOnTheScreen();
});
