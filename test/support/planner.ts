import { screen } from "@testing-library/react-native";

import { pressButton, renderApp } from "./renderApp";
import { openObject } from "./tonight";
import type { Scenario } from "../../dev/scenario";

export const YEAR_CHART_LABEL = /^Usable hours on each of the next 365 nights/;

/** Launches the app as a subscriber, opens the planner for the object `title` and returns the fakes. */
export async function openPlanner(title: string, scenario: Scenario = {}) {
  const services = await renderApp({ states: { billing: "active" }, ...scenario });
  await openObject(title);
  await pressButton("Plan year");
  return services;
}

export function findYearChart() {
  return screen.findByLabelText(YEAR_CHART_LABEL);
}
