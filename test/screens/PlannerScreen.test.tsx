import { act, screen } from "@testing-library/react-native";

import { findYearChart, openPlanner, YEAR_CHART_LABEL } from "../support/planner";
import { pressButton, typeText } from "../support/renderApp";
import { createRig } from "../support/rigs";
import { createHorizonRow } from "../support/sites";

test("divides the month's Moon-free hours among the panels of the active rig", async () => {
  await openPlanner("Andromeda Galaxy", { rows: { rigs: [createRig({ focalMm: 800 })] } });

  expect(await screen.findByLabelText(/^October 2027: .*111 h Moon-free/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Panels: 3")).toBeOnTheScreen();
  expect(screen.getByLabelText("Per panel in Oct: 37 h Moon-free")).toBeOnTheScreen();
});

test("Show on Tonight selects the night on the Tonight tab", async () => {
  await openPlanner("Andromeda Galaxy");
  await pressButton(/^Sat 30 Oct 2027:/);

  await pressButton("Show on Tonight");

  expect(await screen.findByLabelText("Choose a date, Sat 30 Oct 2027")).toBeOnTheScreen();
});

test("plans a further target without computing the nights again", async () => {
  await openPlanner("Andromeda Galaxy");
  await findYearChart();

  await pressButton("Change target");
  await typeText("Name or catalogue number", "m42");
  await pressButton(/Orion Nebula/);

  expect(screen.getByRole("heading", { name: "November to January" })).toBeOnTheScreen();
});

test("offers the horizon editor when the horizon hides the target all year", async () => {
  await openPlanner("Orion Nebula", { rows: { horizons: [createHorizonRow(Array(36).fill(60))] } });

  expect(await screen.findByText("Hidden by your horizon")).toBeOnTheScreen();
  expect(screen.getByLabelText("Edit horizon")).toBeOnTheScreen();
});

test("closes the sheet of a night that has ended", async () => {
  const { clock } = await openPlanner("Andromeda Galaxy");
  await pressButton(/^Thu 7 Oct 2027:/);
  await screen.findByText("Show on Tonight");

  await act(async () => clock.setNow("2027-10-08T08:00:00-06:00"));

  expect(await screen.findByLabelText(/^October 2027: .* on 24 nights/)).toBeOnTheScreen();
  expect(screen.queryByText("Show on Tonight")).not.toBeOnTheScreen();
});

test("a lapse replaces the plan and its open sheet with the lock", async () => {
  const { billing } = await openPlanner("Andromeda Galaxy");
  await pressButton(/^Fri 8 Oct 2027:/);
  await screen.findByText("Show on Tonight");

  await act(async () => billing.setState("lapsed"));

  expect(screen.getByLabelText("Twelve-month planner, locked, for subscribers")).toBeOnTheScreen();
  expect(screen.queryByLabelText(YEAR_CHART_LABEL)).not.toBeOnTheScreen();
  expect(screen.queryByText("Show on Tonight")).not.toBeOnTheScreen();
});

test("a renewal restores the plan", async () => {
  const { billing } = await openPlanner("Andromeda Galaxy");
  await act(async () => billing.setState("lapsed"));

  await act(async () => billing.setState("active"));

  expect(await findYearChart()).toBeOnTheScreen();
});
