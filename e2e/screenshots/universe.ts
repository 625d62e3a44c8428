import { test } from "../support/fixtures";
import { getMap, jumpToScale, openUniverse } from "../support/universe";

test("universe view", async ({ app, page }) => {
  await openUniverse(app);
  await app.saveScreenshot("universe-milky-way");
  await jumpToScale(app, "Nearby");
  await app.saveScreenshot("universe-nearby");
  await jumpToScale(app, "Galaxies");
  await app.saveScreenshot("universe-galaxies");
  await app.pressButton("Reading this view");
  await app.saveScreenshot("universe-guide");
  await app.pressButton("Close");

  await getMap(app)
    .locator("canvas")
    .evaluate((canvas) =>
      canvas.getContext("webgl2").getExtension("WEBGL_lose_context").loseContext(),
    );
  await app.pressButton("Nearby");
  await app.getButton("Try again").waitFor();
  await app.saveScreenshot("universe-failure");

  await page.evaluate(() => globalThis.devServices.billing.setState("lapsed"));
  await app.saveScreenshot("universe-locked");

  // Without timers, the chunked mapping after the renewal never starts.
  await page.evaluate(() => {
    window.setTimeout = () => 0;
    globalThis.devServices.billing.setState("active");
  });
  await app.saveScreenshot("universe-loading");
});
