import { screen } from "@testing-library/react-native";

import type { Scenario } from "../../dev/scenario";
import { openTab, renderApp } from "../support/renderApp";
import { createRig } from "../support/rigs";
import { createHorizonRow, createSite } from "../support/sites";

const TWO_SITES = [createSite(), createSite({ id: "pawnee", isActive: false })];

test.each<[string, Scenario]>([
  ["Boulder · Bortle 5 · 1 more", { rows: { sites: TWO_SITES } }],
  ["FRA400 · 3.37° × 2.25°", { rows: { rigs: [createRig()] } }],
  ["Obstructed up to 35°", { rows: { horizons: [createHorizonRow(Array(36).fill(35))] } }],
  ["Active", { states: { billing: "active" } }],
  ["Red mode on · Metric · 12-hour", { settings: { isRedMode: true, is24HourClock: false } }],
])("shows the status %s", async (expectedStatus, scenario) => {
  await renderApp(scenario);

  await openTab("Menu");

  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
});
