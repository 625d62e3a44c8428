import { Body, DefineStar, Equator, Horizon, Observer } from "astronomy-engine";

import { expect, test } from "./support/fixtures";
import { computeCentroid, readPixels } from "./support/pixels";
import {
  flyToResult,
  getSkyCenter,
  loseContext,
  openSky,
  pinchSky,
  readCounters,
  setClock,
  waitUntilIdle,
} from "./support/sky";
import { performDrag } from "./support/touch";
import { createSite } from "../test/support/sites";

const WINTER_NIGHT = "2027-01-09T22:30:00-07:00";
const FULL_MOON_NIGHT = "2027-06-19T00:00:00-06:00";
const SIRIUS = Body.Star1;
DefineStar(SIRIUS, 6.75248, -16.7161, 8.6);

test.use({ contextOptions: { reducedMotion: "reduce" } });

/**
 * Computes a body's pixel in the opening view (south, 30° up, 70° wide) with none of the app's code,
 * from the textbook formulae of the oblique stereographic projection.
 */
async function computeExpectedPoint(page, body, isoTime) {
  const { lat, lon } = createSite();
  const observer = new Observer(lat, lon, 0);
  const { ra, dec } = Equator(body, new Date(isoTime), observer, true, true);
  const { altitude, azimuth } = Horizon(new Date(isoTime), observer, ra, dec);
  const [alt, az, centerAlt, fov] = [altitude, azimuth - 180, 30, 70].map(
    (deg) => (deg * Math.PI) / 180,
  );
  const { sin, cos, tan } = Math;
  const center = await getSkyCenter(page);
  const factor =
    center.x / tan(fov / 4) / (1 + sin(centerAlt) * sin(alt) + cos(centerAlt) * cos(alt) * cos(az));
  return {
    x: center.x + factor * cos(alt) * sin(az),
    y: center.y - factor * (cos(centerAlt) * sin(alt) - sin(centerAlt) * cos(alt) * cos(az)),
  };
}

/** Returns the distance from `point` to the centroid of the bright pixels around it, or NaN. */
async function measureOffset(page, point) {
  const pixels = await readPixels(page, point, 16);
  const centroid = computeCentroid(
    pixels.filter(({ red, blue }) => Math.min(red, blue) > 120 && blue > 0.9 * red),
  );
  return Math.hypot(centroid.x - point.x, centroid.y - point.y);
}

async function tapNearSirius(page) {
  const { x, y } = await computeExpectedPoint(page, SIRIUS, WINTER_NIGHT);
  await page.touchscreen.tap(x - 8, y + 8);
}

/** Leaves the Sky tab, returns to it and waits until it has drawn a frame. */
async function reopenSky(page) {
  // A dispatched click skips the checks for a stable layout, each of which waits for frames.
  await page.getByLabel("Menu tab").dispatchEvent("click");
  const { frameCount } = await readCounters(page);
  await page.getByLabel("Sky tab").dispatchEvent("click");
  await page.waitForFunction((count) => globalThis.glCounters.frameCount > count, frameCount);
}

async function toggleLayer(app, name) {
  await app.pressButton("Layers");
  await app.page.getByRole("switch", { name }).tap();
  await app.pressButton("Close");
  await waitUntilIdle(app.page);
}

test("draws Sirius, in the south-east, left of centre and within 2 px", async ({ app, page }) => {
  await openSky(app, { now: WINTER_NIGHT });
  const expectedPoint = await computeExpectedPoint(page, SIRIUS, WINTER_NIGHT);
  expect(expectedPoint.x).toBeLessThan((await getSkyCenter(page)).x - 50);
  expect(await measureOffset(page, expectedPoint)).toBeLessThan(2);
});

test("draws the Moon within 2 px of its computed position", async ({ app, page }) => {
  await openSky(app, { now: FULL_MOON_NIGHT });
  const expectedPoint = await computeExpectedPoint(page, Body.Moon, FULL_MOON_NIGHT);
  expect(await measureOffset(page, expectedPoint)).toBeLessThan(2);
});

test("lights the western half of the first-quarter Moon", async ({ app, page }) => {
  await openSky(app, { now: "2027-10-07T20:00:00-06:00" });
  await flyToResult(app, "Moon");
  const center = await getSkyCenter(page);
  const litPixels = (await readPixels(page, center, 60)).filter(({ red }) => red > 100);
  expect(computeCentroid(litPixels).x).toBeGreaterThan(center.x + 20);
});

test("aligns the stars of a picture with the catalogue stars within 2 px", async ({
  app,
  page,
}) => {
  const halfSize = 70;
  await openSky(app, { now: WINTER_NIGHT });
  await flyToResult(app, "m44", "Beehive Cluster");
  const center = await getSkyCenter(page);
  const withPicture = await readPixels(page, center, halfSize);
  await toggleLayer(app, "Photographs");
  const starsOnly = await readPixels(page, center, halfSize);

  // A catalogue star saturates its own pixels, so the picture's star shows as a ring around it.
  const pictureLight = starsOnly.map(({ blue }, index) =>
    Math.max(withPicture[index].blue - blue, 0),
  );
  const starCores = starsOnly.filter(({ red, blue }) => Math.min(red, blue) > 220);
  const maskIndexes = starsOnly.flatMap(({ x, y }, index) =>
    starCores.some((core) => Math.hypot(core.x - x, core.y - y) <= 3) ? index : [],
  );
  const shifts = Array.from({ length: 31 }, (_, index) => index - 15);
  const matches = shifts
    .flatMap((x) => shifts.map((y) => ({ x, y })))
    .map(({ x, y }) => ({
      distance: Math.hypot(x, y),
      score: maskIndexes.reduce(
        (sum, index) => sum + (pictureLight[index + x + y * 2 * halfSize] ?? 0),
        0,
      ),
    }))
    .sort((a, b) => b.score - a.score);
  const medianScore = matches[Math.floor(matches.length / 2)].score;
  expect(matches[0].score).toBeGreaterThan(2 * medianScore);
  expect(matches[0].distance).toBeLessThanOrEqual(2);
});

test("selects the star under a tap", async ({ app, page }) => {
  await openSky(app, { now: WINTER_NIGHT });
  await tapNearSirius(page);
  await expect(page.getByRole("heading", { name: "Sirius" })).toBeVisible();
});

test("centres the object that Object detail asks to show", async ({ app, page }) => {
  await openSky(app, { now: WINTER_NIGHT });
  await flyToResult(app, "m42", "Orion Nebula");
  await performDrag(page, { x: 50, y: 200 }, { x: 350, y: 450 }, 3);
  await app.pressButton("Details");
  await app.pressButton("Show in sky");
  await waitUntilIdle(page);
  const [centerPixel] = await readPixels(page, await getSkyCenter(page), 1);
  expect(centerPixel.red).toBeGreaterThan(150);
});

test("drags with no React commit and at most 40 draw calls per frame", async ({ app, page }) => {
  await openSky(app, { now: WINTER_NIGHT, states: { billing: "active" } });
  await flyToResult(app, "m42", "Orion Nebula");
  const before = await readCounters(page);
  await performDrag(page, { x: 100, y: 150 }, { x: 200, y: 450 }, 10);
  const after = await readCounters(page);
  expect(after.frameCount).toBeGreaterThan(before.frameCount + 5);
  expect(before.reactCommitCount).toBeGreaterThan(0);
  expect(after.reactCommitCount).toBe(before.reactCommitCount);
  expect(after.maxDrawCallCount).toBeLessThanOrEqual(40);
});

test("draws no frame while idle", async ({ app, page }) => {
  await openSky(app, { now: WINTER_NIGHT });
  await tapNearSirius(page);
  await page.getByRole("heading", { name: "Sirius" }).waitFor();
  await waitUntilIdle(page);
  const { frameCount } = await readCounters(page);
  await page.waitForTimeout(1500);
  expect(await readCounters(page)).toMatchObject({ frameCount });
});

test("draws no frame for a clock change while another tab has focus", async ({ app, page }) => {
  await openSky(app, { now: WINTER_NIGHT });
  await app.openTab("Menu");
  const { frameCount } = await readCounters(page);
  await setClock(page, FULL_MOON_NIGHT);
  expect(await readCounters(page)).toMatchObject({ frameCount });
});

test("holds the same textures after 20 openings", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openSky(app, { now: WINTER_NIGHT });
  const { textureBytes } = await readCounters(page);
  for (let openingCount = 0; openingCount < 20; openingCount++) await reopenSky(page);
  await waitUntilIdle(page);
  expect(await readCounters(page)).toMatchObject({ textureBytes });
});

test("evicts pictures to keep textures under 64 MB", async ({ app, page }) => {
  test.slow();
  await openSky(app, { now: WINTER_NIGHT });
  for (const starName of ["Alnitak", "Sadr", "Mirach", "Alcyone", "Antares", "Miaplacidus"]) {
    await flyToResult(app, starName);
    await pinchSky(page, 30, 300);
  }
  const { uploadedBytes, maxTextureBytes } = await readCounters(page);
  expect(uploadedBytes).toBeGreaterThan(64e6);
  expect(maxTextureBytes).toBeLessThan(64e6);
});

test("draws no green or blue in red mode", async ({ app, page }) => {
  await openSky(app, { now: WINTER_NIGHT, settings: { isRedMode: true } });
  await flyToResult(app, "m42", "Orion Nebula");
  const pixels = await readPixels(page, await getSkyCenter(page), 140);
  expect(pixels.some(({ red }) => red > 200)).toBe(true);
  expect(pixels.filter(({ green, blue }) => green + blue > 0)).toHaveLength(0);
});

test("redraws the sky after a lost context and Try again", async ({ app, page }) => {
  await openSky(app, { now: FULL_MOON_NIGHT });
  await loseContext(page);
  await setClock(page, WINTER_NIGHT);
  await app.pressButton("Try again");
  await waitUntilIdle(page);
  const expectedPoint = await computeExpectedPoint(page, SIRIUS, WINTER_NIGHT);
  expect(await measureOffset(page, expectedPoint)).toBeLessThan(2);
});
