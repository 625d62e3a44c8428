import { fireEvent, screen } from "@testing-library/react-native";

import { formatDateWithYear } from "@/formats/time";
import { FLAT_HORIZON_ALTITUDES_DEG } from "@/models/site";
import { createHorizon } from "@/planning/horizon";
import { computeYearNights, computeYearPlan } from "@/planning/yearPlan";

import { findYearChart, openPlanner, YEAR_CHART_LABEL } from "../support/planner";
import { openTab, pressButton, renderApp, restartApp } from "../support/renderApp";
import { createSite } from "../support/sites";

const M31 = { raDeg: 10.6847, decDeg: 41.269 };
const PLAN_YEAR_LOCK = "Plan year, locked, for subscribers";
const USABLE_NIGHT_LABEL = /^\w{3} \d+ \w{3} \d{4}: [\d.]+ (h|min) usable/;

function expectNoPrompt() {
  expect(screen.queryByText(/included with the subscription/)).not.toBeOnTheScreen();
  expect(screen.queryByText("See subscription")).not.toBeOnTheScreen();
}

/** Finds the lock by its label, because a dismissed lock has no button role. */
async function pressLock(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
}

async function pressPlanYearLock() {
  await pressButton(/Andromeda Galaxy/);
  await pressLock(PLAN_YEAR_LOCK);
}

async function listUsableDates() {
  const site = createSite();
  const nights = await computeYearNights(site, "2027-10-07");
  return computeYearPlan(M31, nights, createHorizon(site, FLAT_HORIZON_ALTITUDES_DEG))
    .nights.filter(({ usableHours }) => usableHours > 0)
    .map(({ date }) => formatDateWithYear(date));
}

test("acceptance check 8: Plan year shows a free user a lock with one link", async () => {
  await renderApp();
  await pressButton(/Andromeda Galaxy/);
  await screen.findByLabelText(PLAN_YEAR_LOCK);
  const initialLinks = screen.queryAllByRole("link");

  await pressButton(PLAN_YEAR_LOCK);

  const addedLinks = screen.getAllByRole("link").filter((link) => !initialLinks.includes(link));
  expect(addedLinks).toHaveLength(1);
  expect(addedLinks[0]).toHaveTextContent("See subscription");
  expect(screen.queryByLabelText(YEAR_CHART_LABEL)).not.toBeOnTheScreen();
  expect(screen.queryByText(/£/)).not.toBeOnTheScreen();
});

test("acceptance check 8: after Dismiss no lock prompts again", async () => {
  await renderApp();
  await pressPlanYearLock();

  await pressButton("Dismiss");

  await pressLock(PLAN_YEAR_LOCK);
  expectNoPrompt();
  await pressButton("Back");
  await openTab("Conditions");
  await pressLock(/locked, for subscribers$/);
  expectNoPrompt();
});

test("acceptance check 8: the dismissal survives a restart", async () => {
  const services = await renderApp();
  await pressPlanYearLock();
  await pressButton("Dismiss");

  await restartApp(services);
  await pressPlanYearLock();

  expectNoPrompt();
});

test("acceptance check 9: the planner shows a subscriber a twelve-month chart", async () => {
  await openPlanner("Andromeda Galaxy");

  const chart = await findYearChart();
  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 324 } } });

  const labels = chart.findAllByType("RNSVGTSpan").map(({ props }) => props.content);
  expect(labels).toEqual(["0 h", "4 h", "8 h", ..."ONDJFMAMJJAS"]);
});

test("acceptance check 9: every night with usable hours can be tapped", async () => {
  const expectedDates = await listUsableDates();
  await openPlanner("Andromeda Galaxy");
  await findYearChart();

  const buttonDates = [];
  for (let monthIndex = 0; monthIndex < 13; monthIndex++) {
    for (const button of screen.queryAllByLabelText(USABLE_NIGHT_LABEL)) {
      expect(button).toHaveProp("role", "button");
      expect(button).toBeEnabled();
      buttonDates.push(button.props.accessibilityLabel.split(":")[0]);
    }
    fireEvent.press(screen.getByLabelText("Next month"));
  }
  await pressButton(/^Thu 5 Oct 2028:/);

  expect(buttonDates).toEqual(expectedDates);
  expect(await screen.findByRole("heading", { name: "Thu 5 Oct 2028" })).toBeOnTheScreen();
  expect(screen.getByTestId("altitude-chart")).toHaveTextContent(/Usable 20:0\d–05:3\d/);
});
