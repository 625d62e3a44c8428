import { screen } from "@testing-library/react-native";

import type { Rig } from "@/models/rig";
import { listRigs } from "@/storage/rigRepository";

import { doublePressButton, fillFields } from "../support/formActions";
import { openTab, pressButton, renderApp, typeText } from "../support/renderApp";
import { createRig } from "../support/rigs";

const SPARE_RIG = createRig({ id: "redcat", name: "RedCat", focalMm: 250, isActive: false });

async function openGear(rigs: Rig[]) {
  const services = await renderApp({ rows: { rigs } });
  await openTab("Menu");
  await pressButton(/^Gear/);
  return services;
}

async function openNewRigForm() {
  const services = await openGear([]);
  await pressButton("Add a rig");
  return services;
}

async function openEditForm() {
  const services = await openGear([createRig(), SPARE_RIG]);
  await pressButton("Edit FRA400");
  return services;
}

async function selectPreset(category: string, model: string) {
  await pressButton(`Find model of ${category}`);
  await typeText("Brand or model", model);
  await pressButton(new RegExp(model));
}

test("activates a rig on one press", async () => {
  const { userDatabase } = await openGear([createRig(), SPARE_RIG]);

  await pressButton(/^RedCat/);

  expect(await listRigs(userDatabase)).toMatchObject([{ isActive: false }, { isActive: true }]);
});

test("activates the remaining rig after the active one is deleted", async () => {
  const { userDatabase } = await openEditForm();

  await pressButton("Delete rig");
  await pressButton("Delete");

  expect(await listRigs(userDatabase)).toEqual([{ ...SPARE_RIG, isActive: true }]);
});

describe("presets", () => {
  test("create a named smart telescope rig without typing", async () => {
    const { userDatabase } = await openNewRigForm();

    await pressButton("Seestar S50");
    await pressButton("Save rig");

    expect(await listRigs(userDatabase)).toMatchObject([
      { name: "Seestar S50", focalMm: 250, apertureMm: 50, pixelUm: 2.9, isActive: true },
    ]);
  });

  test("name a rig after its telescope and camera", async () => {
    await openNewRigForm();

    await selectPreset("camera", "ASI533MC");
    await selectPreset("telescope", "RedCat 51");

    expect(screen.getByLabelText("Rig name")).toHaveDisplayValue("RedCat 51 + ASI533MC Pro");
  });

  test("keep a name that the user typed", async () => {
    await openNewRigForm();
    await typeText("Rig name", "Travel rig");

    await selectPreset("telescope", "RedCat 51");

    expect(screen.getByLabelText("Rig name")).toHaveDisplayValue("Travel rig");
  });
});

describe("rig form", () => {
  test("names a rig after the typed focal length", async () => {
    await openNewRigForm();
    await selectPreset("camera", "ASI533MC");

    await typeText("Focal length", "2,000");

    expect(screen.getByLabelText("Rig name")).toHaveDisplayValue("2000 mm + ASI533MC Pro");
  });

  test("shows the image scale before the other fields are valid", async () => {
    await openNewRigForm();

    await fillFields({ "Focal length": "400", "Pixel size": "3.76" });

    expect(screen.getByText(/^1\.94″\/px/)).toBeOnTheScreen();
  });

  test("shows a field's error and saves nothing", async () => {
    const { userDatabase } = await openEditForm();

    await typeText("Focal length", "49");
    await pressButton("Save rig");

    expect(screen.getByText("Focal length must be from 50 to 4000 mm")).toBeOnTheScreen();
    expect(await listRigs(userDatabase)).toEqual([createRig(), SPARE_RIG]);
  });

  test("reopens a decimal-comma pixel size with a point", async () => {
    await openEditForm();
    await typeText("Pixel size", "4,63");
    await pressButton("Save rig");

    await pressButton("Edit FRA400");

    expect(screen.getByLabelText("Pixel size")).toHaveDisplayValue("4.63");
  });

  test("saves one rig on a double press", async () => {
    const { userDatabase } = await openNewRigForm();
    await pressButton("Seestar S50");

    await doublePressButton("Save rig");

    expect(await listRigs(userDatabase)).toHaveLength(1);
  });

  test("reports a failed write and keeps the typed value", async () => {
    const { userDatabase } = await openEditForm();
    await typeText("Reducer", "0.7");
    await userDatabase.executeScript("PRAGMA query_only = ON");

    await pressButton("Save rig");

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Reducer")).toHaveDisplayValue("0.7");
  });

  test("asks before discarding changes", async () => {
    await openEditForm();
    await typeText("Reducer", "0.7");

    await pressButton("Back");

    expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
  });
});
