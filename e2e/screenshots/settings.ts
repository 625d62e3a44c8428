import { BACKUP_TEXT } from "../../test/support/backup";
import { test } from "../support/fixtures";
import { scrollBy } from "../support/navigation";

test("settings, backup and credits", async ({ app }) => {
  const setPickedFile = (text: string) =>
    app.page.evaluate(
      (fileText) => devServices.fileExchange.setPickedFile("backup.json", fileText),
      text,
    );

  await app.launch();
  await app.openTab("Menu");
  await app.pressButton(/^Settings/);
  await app.saveScreenshot("settings");

  await setPickedFile(BACKUP_TEXT.slice(0, 500));
  await app.pressButton(/^Restore a backup/);
  await app.saveScreenshot("settings-restore-damaged");
  await setPickedFile(BACKUP_TEXT);
  await app.pressButton("Choose another file");
  await app.saveScreenshot("settings-restore");
  await app.pressButton("Close");

  await app.pressButton("Back");
  await app.pressButton(/^Credits/);
  await app.saveScreenshot("credits");
  await scrollBy(app, 5000);
  await app.saveScreenshot("credits-pictures");
});
