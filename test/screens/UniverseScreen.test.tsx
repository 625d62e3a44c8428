import { act, screen } from "@testing-library/react-native";

import { formatInteger } from "@/formats/quantities";
import { UniverseScreen } from "@/screens/UniverseScreen";

import { loadCatalog } from "../support/loadCatalog";
import { createTestServices, pressButton } from "../support/renderApp";
import { renderScreen } from "../support/renderScreen";

const MAP_LABEL = /^A map of/;

async function renderUniverse() {
  const services = await createTestServices({ states: { billing: "active" } });
  await renderScreen(UniverseScreen, services);
  await screen.findByLabelText(MAP_LABEL);
  return services;
}

test("states how many objects have no distance", async () => {
  const omittedCount = (await loadCatalog()).filter((dso) => dso.distanceLy === undefined).length;

  await renderUniverse();

  const expectedText = `${formatInteger(omittedCount)} without a distance are left out`;
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("names the scale after a jump", async () => {
  await renderUniverse();

  await pressButton("Galaxies");

  expect(screen.getByRole("heading", { name: "The galaxies" })).toBeOnTheScreen();
  expect(screen.getByText(/objects within 3 billion light-years$/)).toBeOnTheScreen();
});

test("a lapse replaces the map with the lock", async () => {
  const { billing } = await renderUniverse();

  await act(async () => billing.setState("lapsed"));

  expect(screen.getByLabelText("Universe view, locked, for subscribers")).toBeOnTheScreen();
  expect(screen.queryByLabelText(MAP_LABEL)).not.toBeOnTheScreen();
});
