import { screen } from "@testing-library/react-native";

import { createTestServices, launchApp, pressButton, renderApp } from "./support/renderApp";

test("opens on the Tonight tab when a site exists", async () => {
  await renderApp();

  expect(await screen.findByRole("heading", { name: "Tonight" })).toBeOnTheScreen();
});

test("leaves a user database from a newer version untouched", async () => {
  const services = await createTestServices();
  await services.userDatabase.executeScript("PRAGMA user_version = 999");
  jest.spyOn(console, "error").mockImplementationOnce(() => undefined);

  await launchApp(services);

  expect(await screen.findByText("Update Alidade")).toBeOnTheScreen();
  expect(await services.userDatabase.queryRows("SELECT name FROM sites")).toEqual([
    { name: "Boulder" },
  ]);
});

test("recovers on retry when the user database failed to open", async () => {
  const services = await createTestServices();
  jest
    .spyOn(services.databaseFiles, "openUserDatabase")
    .mockRejectedValueOnce(new Error("disk I/O error"));
  jest.spyOn(console, "error").mockImplementationOnce(() => undefined);
  await launchApp(services);

  await pressButton("Try again");

  expect(await screen.findByRole("heading", { name: "Tonight" })).toBeOnTheScreen();
});
