import { screen } from "@testing-library/react-native";

import { pressButton, renderApp } from "../support/renderApp";
import { findCardScores, findTargetCards } from "../support/tonight";

test("acceptance check 2: a new-moon night lists descending scores, each with its hours", async () => {
  await renderApp({ now: "2027-10-28T17:00:00-06:00" });

  const scores = await findCardScores();

  expect(screen.getByText(/^Moon 0%/)).toBeOnTheScreen();
  expect(new Set(scores).size).toBeGreaterThan(2);
  expect(scores).toEqual([...scores].sort((a, b) => b - a));
  for (const card of await findTargetCards()) expect(card).toHaveTextContent(/\d\.\d h/);
});

test("acceptance check 3: object detail shows the curve, transit, size, magnitude and six readings", async () => {
  await renderApp();

  await pressButton(/Andromeda Galaxy/);

  expect(await screen.findByTestId("altitude-chart")).toHaveTextContent(/Peak 89° N at 00:39/);
  expect(screen.getByLabelText("Transit: 00:39")).toBeOnTheScreen();
  expect(screen.getByLabelText("Size: 3.2° × 1.0°")).toBeOnTheScreen();
  expect(screen.getByLabelText("Magnitude: 3.4")).toBeOnTheScreen();
  expect(screen.getAllByTestId("score-factor")).toHaveLength(6);
});
