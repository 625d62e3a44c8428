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

  fireEvent.press(await screen.findByLabelText(/^Advanced filters/));

  expect(screen.queryByText("See subscription")).not.toBeOnTheScreen();
});

test("renders the lock without a button role after the dismissal", async () => {
  await showLockNotice();

  await pressButton("Dismiss");

  expect(screen.getByLabelText(/^Advanced filters, locked/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Advanced filters/ })).not.toBeOnTheScreen();
});
