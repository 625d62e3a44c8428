import { test } from "../support/fixtures";
import { GARDEN_HORIZON_TEXT, setPickedHorizonFile } from "../support/horizon";

test("horizon editor", async ({ app }) => {
  await app.launch();
  await app.openTab("Menu");
  await app.pressButton(/^Horizon/);
  await app.saveScreenshot("horizon-flat");

  await setPickedHorizonFile(app, "0 10\n90 20\n180 140\n");
  await app.pressButton("Import");
  await app.saveScreenshot("horizon-import-error");
  await setPickedHorizonFile(app, GARDEN_HORIZON_TEXT);
  await app.pressButton("Choose another file");
  await app.saveScreenshot("horizon-import-preview");
  await app.pressButton("Use this horizon");
  await app.saveScreenshot("horizon");

  await app.pressButton("Set all");
  await app.saveScreenshot("horizon-set-all");
  await app.pressButton("Close");
  await app.pressButton("Discard");
  await app.saveScreenshot("horizon-discard");
});
