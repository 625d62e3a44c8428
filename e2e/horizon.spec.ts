import { expect, test } from "./support/fixtures";
import { performDrag } from "./support/touch";

test("a finger draws the skyline between the azimuths that it crosses", async ({ app, page }) => {
  await app.launch();
  await app.openTab("Menu");
  await app.pressButton(/^Horizon/);
  const { x, y, width, height } = (await page.getByTestId("panorama").boundingBox())!;

  await performDrag(
    page,
    { x: x + width / 4, y: y + height / 2 },
    { x: x + width / 2, y: y + height / 3 },
  );

  await expect(page.getByLabel(/^Skyline: from 0° up to (59|60|61)° in the S$/)).toBeVisible();
});
