import { screen } from "@testing-library/react-native";

import { listFavourites } from "@/storage/favouriteRepository";

import { pressButton, renderApp } from "../support/renderApp";
import { createRig } from "../support/rigs";
import { openObject } from "../support/tonight";

test("credits the photograph", async () => {
  await renderApp();

  await openObject("Andromeda Galaxy");

  expect(await screen.findByText("Photo: LEE ang HG731GZ")).toBeOnTheScreen();
});

test("labels the image of an object without a photograph as a chart", async () => {
  await renderApp();

  await openObject("Whirlpool Galaxy");

  expect(await screen.findByText(/^Chart from catalogue data/)).toBeOnTheScreen();
});

test("shows no score for an object that never rises", async () => {
  await renderApp();

  await openObject("Carina Nebula");

  expect(await screen.findByText("Why it is not listed")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Score/)).not.toBeOnTheScreen();
});

test("describes how the target fits the active rig", async () => {
  await renderApp({ rows: { rigs: [createRig()] } });

  await openObject("Andromeda Galaxy");

  expect(await screen.findByText("Fills 94% of your frame")).toBeOnTheScreen();
});

test("stores a favourite", async () => {
  const { userDatabase } = await renderApp();
  await openObject("Andromeda Galaxy");

  await pressButton("Add to favourites");

  expect(await listFavourites(userDatabase)).toEqual([
    { dsoId: "M 31", addedAt: "2027-10-07T23:00:00.000Z" },
  ]);
});

test("reports a favourite that could not be stored", async () => {
  const { userDatabase } = await renderApp();
  await openObject("Andromeda Galaxy");
  await userDatabase.executeScript("PRAGMA query_only = ON");

  await pressButton("Add to favourites");

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add to favourites" })).toBeOnTheScreen();
});

test("states that the panel count of an elongated target assumes the best angle", async () => {
  await renderApp({ rows: { rigs: [createRig({ focalMm: 1000 })] } });

  await openObject("Andromeda Galaxy");

  expect(await screen.findByText(/^Needs \d × \d panels at the best angle$/)).toBeOnTheScreen();
});
