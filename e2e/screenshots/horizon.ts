import { test } from "../support/fixtures";

const GARDEN_FILE =
  "0 34\n20 41\n40 34\n50 12\n80 14\n100 38\n110 46\n120 36\n140 10\n220 8\n250 26\n280 24\n300 14\n340 15\n";

test("horizon editor", async ({ app }) => {
  const setPickedFile = (text: string) =>
    app.page.evaluate(
      (fileText) => devServices.fileExchange.setPickedFile("garden.hrz", fileText),
      text,
    );

  await app.launch();
  await app.openTab("Menu");
  await app.pressButton(/^Horizon/);
  await app.saveScreenshot("horizon-flat");

  await setPickedFile("0 10\n90 20\n180 140\n");
  await app.pressButton("Import");
  await app.saveScreenshot("horizon-import-error");
  await setPickedFile(GARDEN_FILE);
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
