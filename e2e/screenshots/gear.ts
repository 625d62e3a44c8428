import { test } from "../support/fixtures";

test("gear", async ({ app }) => {
  await app.launch();
  await app.openTab("Menu");
  await app.pressButton(/^Gear/);
  await app.saveScreenshot("gear-empty");

  await app.pressButton("Add a rig");
  await app.saveScreenshot("rig-form-blank");
  await app.typeText("Focal length", "20");
  await app.typeText("Pixel size", "37.6");
  await app.pressButton("Save rig");
  await app.saveScreenshot("rig-form-errors");
  await app.pressButton("Seestar S50");
  await app.saveScreenshot("rig-form-smart-telescope");
  await app.pressButton("Save rig");

  await app.pressButton("Add a rig");
  await app.pressButton("Find model of camera");
  await app.saveScreenshot("rig-presets");
  await app.typeText("Brand or model", "xyzzy");
  await app.saveScreenshot("rig-presets-no-match");
  await app.typeText("Brand or model", "2600mc");
  await app.pressButton(/^ZWO ASI2600MC Pro/);
  await app.typeText("Aperture", "67.5");
  for (const focalMm of ["135", "2800"]) {
    await app.typeText("Focal length", focalMm);
    await app.saveScreenshot(`rig-form-${focalMm}mm`);
  }
  await app.pressButton("Find model of telescope");
  await app.pressButton(/^Askar FRA400/);
  await app.pressButton("Save rig");
  await app.saveScreenshot("gear");

  await app.pressButton("Edit Seestar S50");
  await app.saveScreenshot("rig-edit");
  await app.pressButton("Delete rig");
  await app.saveScreenshot("rig-delete");
});
