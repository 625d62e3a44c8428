import { screen, waitFor } from "@testing-library/react-native";

import { openHorizonEditor, setAllAltitudes } from "../support/horizonEditor";
import { openTab, pressButton, renderApp } from "../support/renderApp";
import { findTargetCards } from "../support/tonight";

const PEAK_BELOW_60_PATTERN = /^Peak [1-5]\d°$/;

async function saveUniformHorizon(altDeg: number) {
  await openHorizonEditor();
  await setAllAltitudes(altDeg);
  await pressButton("Save horizon");
  await openTab("Tonight");
}

test("acceptance check 4: a 60° horizon keeps only the objects that peak above it", async () => {
  await renderApp();
  // The globular clusters are few, and peak on both sides of 60° in October.
  await pressButton("Filters");
  await pressButton("Globular clusters");
  await pressButton("Close");
  await screen.findAllByText(PEAK_BELOW_60_PATTERN);

  await saveUniformHorizon(60);

  await waitFor(() => expect(screen.queryAllByText(PEAK_BELOW_60_PATTERN).length).toBe(0));
  expect((await findTargetCards()).length).toBeGreaterThan(0);
});

test("acceptance check 4: a horizon that nothing clears shows the empty state, linked to the editor", async () => {
  await renderApp();

  await saveUniformHorizon(90);
  await screen.findByText("No targets clear your horizon tonight");
  await pressButton("Edit horizon");

  expect(await screen.findByLabelText("Skyline: 90° all round")).toBeOnTheScreen();
});
