import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { findTarget, openPointMode, turnDevice } from "./support/motion";
import { readPixels } from "./support/pixels";
import { installCounters, readCounters, waitUntilIdle } from "./support/sky";
import { performDrag } from "./support/touch";
import { BOULDER_DECLINATION_DEG, MOONLIT_EVENING } from "../test/support/pointingScenario";

const CENTER = { x: 195, y: 422 };

/** Returns the median red value, 0 to 255, where a centred first-quarter Moon is lit. */
async function measureCenterBrightness(page: Page) {
  const pixels = await readPixels(page, { x: CENTER.x + 6, y: CENTER.y + 2 }, 2);
  return pixels.map(({ red }) => red).sort((a, b) => a - b)[pixels.length / 2];
}

test("a tap on the sky moves the drawn Moon into the crosshair", async ({ app, page }) => {
  const compassErrorDeg = 10;
  const { azDeg, altDeg } = MOONLIT_EVENING.moon;
  await openPointMode(app);
  await page.evaluate((direction) => devServices.motion.setDirection(direction), {
    azDeg: azDeg - BOULDER_DECLINATION_DEG + compassErrorDeg,
    altDeg,
  });
  await app.getText("213° · Alt 22°").waitFor();
  await app.pressButton("Tap the Moon");
  expect(await measureCenterBrightness(page)).toBeLessThan(70);

  await page.touchscreen.tap(CENTER.x, CENTER.y);

  await expect.poll(() => measureCenterBrightness(page)).toBeGreaterThan(100);
});

test("the arrow points to a target that is off screen", async ({ app, page }) => {
  await openPointMode(app);
  await findTarget(app, "Andromeda Galaxy");

  await turnDevice(app, 120, 10);

  const arrowBox = await page.getByTestId("target-arrow").locator("path").boundingBox();
  expect(arrowBox.x + arrowBox.width).toBeLessThan(CENTER.x);
  expect(arrowBox.y + arrowBox.height).toBeLessThan(CENTER.y);
});

test("a stationary device causes no drawing and no React render", async ({ app, page }) => {
  await page.addInitScript(installCounters);
  await openPointMode(app);
  await app.getText("North found").waitFor();
  await waitUntilIdle(page);
  const { frameCount, reactCommitCount } = await readCounters(page);

  await page.waitForTimeout(1000);

  expect(await readCounters(page)).toMatchObject({ frameCount, reactCommitCount });
});

test("dragging turns the sky when motion permission is denied", async ({ app, page }) => {
  await openPointMode(app, { states: { motion: "denied" } });
  await expect(app.getText("Drag only")).toBeVisible();
  await expect(app.getText("S 180° · Alt 30°")).toBeVisible();

  await performDrag(page, { x: 330, y: 300 }, { x: 60, y: 300 });

  await expect(app.getText(/^(SW|W) \d+° · Alt 30°/)).toBeVisible();
});

test("the camera stream ends when another screen covers Point mode", async ({ app, page }) => {
  await openPointMode(app);
  await findTarget(app, "Andromeda Galaxy");
  await app.pressButton("Camera background");
  const stream = await page.waitForFunction(() => document.querySelector("video")?.srcObject);

  await app.pressButton("Details");

  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
});
