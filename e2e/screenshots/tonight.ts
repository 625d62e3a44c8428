import { test } from "../support/fixtures";

test("tonight", async ({ app }) => {
  await app.launch();
  await app.saveScreenshot("tonight");
});
