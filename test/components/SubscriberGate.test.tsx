import { fireEvent, screen } from "@testing-library/react-native";

import { SETTINGS_RECORD } from "@/storage/settingsRecord";
import { loadRecord } from "@/storage/storedRecord";

import { pressButton, renderApp } from "../support/renderApp";

async function showLockNotice() {
  await renderApp();
  await pressButton("Filters");
  await pressButton(/^Advanced filters/);
}

test("keeps a setting that changed while the notice was showing", async () => {
  await showLockNotice();
  await pressButton("Close");
  await pressButton("Red mode");

  await pressButton("Dismiss");

  expect(await loadRecord(SETTINGS_RECORD)).toMatchObject({
    isRedMode: true,
    isLockNoticeDismissed: true,
  });
});

test("shows no second notice after its link was followed", async () => {
  await showLockNotice();
  fireEvent.press(screen.getByRole("link", { name: "See subscription" }));
  await pressButton("Back");

  await pressButton(/^Advanced filters/);

  expect(screen.queryByText("See subscription")).not.toBeOnTheScreen();
});
