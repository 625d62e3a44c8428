import sharp from "sharp";

import { expect, test } from "./support/fixtures";
import { getCanvasCenter, launchWithRigs, openFraming } from "./support/framing";
import { readCounters, waitUntilIdle } from "./support/sky";
import { performDrag, performGesture } from "./support/touch";
import { skyColors } from "../src/theme/skyColors";

/** Returns the point at `radius` from `center`, `angleDeg` anticlockwise from straight up. */
function getPolarPoint(center, radius, angleDeg) {
  const angleRad = (angleDeg * Math.PI) / 180;
  return { x: center.x - radius * Math.sin(angleRad), y: center.y - radius * Math.cos(angleRad) };
}

/** Turns two opposite fingers anticlockwise by `twistDeg` while their distance grows by `zoomFactor`. */
async function performTwist(page, twistDeg, zoomFactor = 1) {
  const center = await getCanvasCenter(page);
  await performGesture(page, (fraction) =>
    [60, 240].map((startDeg) =>
      getPolarPoint(center, 70 * zoomFactor ** fraction, startDeg + twistDeg * fraction),
    ),
  );
}

/** Tests whether any pixel within two points of `point` has the frame's colour. */
async function hasFrameColor(page, { x, y }) {
  const image = await page.screenshot({ clip: { x: x - 2, y: y - 2, width: 5, height: 5 } });
  const pixels = await sharp(image).removeAlpha().raw().toBuffer();
  return pixels.includes(skyColors.selection.slice(1), 0, "hex");
}

test.beforeEach(async ({ app }) => {
  await launchWithRigs(app);
  await openFraming(app, "Andromeda Galaxy");
});

test("a 30° anticlockwise twist leans the frame left and exports PA 30", async ({ app, page }) => {
  await performTwist(page, 30);
  await expect(app.getButton("Position angle: 30°")).toBeVisible();
  await waitUntilIdle(page);

  // The frame is 311 × 208 points, and the knob is 26 points beyond its top edge.
  const center = await getCanvasCenter(page);
  expect(await hasFrameColor(page, getPolarPoint(center, 130, 30))).toBe(true);
  expect(await hasFrameColor(page, getPolarPoint(center, 155.5, 120))).toBe(true);
  expect(await hasFrameColor(page, getPolarPoint(center, 130, -30))).toBe(false);

  await app.pressButton("Send");
  await expect(app.getText(/PA 30°/)).toBeVisible();
});

test("a pinch with a slight twist zooms and keeps the angle", async ({ app, page }) => {
  await expect(page.getByLabel("Scale bar: 30′")).toBeVisible();
  await performTwist(page, 7, 2);
  await expect(page.getByLabel("Scale bar: 20′")).toBeVisible();
  await expect(app.getButton("Position angle: 0°")).toBeVisible();
});

test("dragging the handle to the left sets position angle 90", async ({ app, page }) => {
  const center = await getCanvasCenter(page);
  await performDrag(page, getPolarPoint(center, 130, 0), getPolarPoint(center, 130, 90));
  await expect(app.getButton("Position angle: 90°")).toBeVisible();
});

test("dragging the frame up moves its centre north", async ({ page }) => {
  const center = await getCanvasCenter(page);
  await performDrag(page, center, getPolarPoint(center, 100, 0));
  await expect(page.getByLabel(/^Dec: \+42°/)).toBeVisible();
});

test("dragging outside the frame moves the view without React renders", async ({ page }) => {
  const center = await getCanvasCenter(page);
  const initialCounters = await readCounters(page);
  await performDrag(page, getPolarPoint(center, 170, 160), getPolarPoint(center, 60, 200), 30);
  const counters = await readCounters(page);
  await expect(page.getByLabel("RA (J2000): 00h 42m 44s").last()).toBeVisible();
  expect(counters.frameCount - initialCounters.frameCount).toBeGreaterThan(15);
  expect(counters.reactCommitCount - initialCounters.reactCommitCount).toBeLessThan(5);
});
