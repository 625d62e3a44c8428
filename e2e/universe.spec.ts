import { mapObjects } from "@/astronomy/universeMap";
import { MapView } from "@/features/universe/mapView";
import { INITIAL_POSE, SCALES } from "@/features/universe/scales";

import { expect, test } from "./support/fixtures";
import { readPixels } from "./support/pixels";
import { readCounters, waitUntilIdle } from "./support/sky";
import { performDrag, performGesture } from "./support/touch";
import { jumpToScale, openUniverse } from "./support/universe";

const M31 = { raDeg: 10.6847, decDeg: 41.269, distanceLy: 2_540_000 };
const CENTER = { x: 195, y: 380 };

async function computeObjectPoint(page, dso, pose) {
  const view = new MapView();
  view.update(pose, page.viewportSize(), await page.getByTestId("universe-stage").boundingBox());
  return view.projectPosition(mapObjects([dso])[0].position);
}

test("tapping an object opens Object detail, which gives its distance", async ({ app, page }) => {
  await openUniverse(app);
  await jumpToScale(app, "Galaxies");
  const { x, y } = await computeObjectPoint(page, M31, { ...INITIAL_POSE, ...SCALES.at(-1) });

  await page.touchscreen.tap(x, y);

  await expect(page.getByRole("heading", { name: "Andromeda Galaxy" })).toBeVisible();
  await expect(app.getText("2.5 million light-years")).toBeVisible();
});

test("pinching in changes the scale", async ({ app, page }) => {
  await openUniverse(app);

  await performGesture(page, (fraction) =>
    [-1, 1].map((side) => ({ x: CENTER.x + side * (160 - 125 * fraction), y: CENTER.y })),
  );

  await expect(page.getByRole("heading", { name: "The galaxies" })).toBeVisible();
});

test("orbiting draws frames without a React commit, and then stops drawing", async ({
  app,
  page,
}) => {
  await openUniverse(app);
  const initialCounters = await readCounters(page);

  await performDrag(page, { x: 80, y: 500 }, { x: 320, y: 440 });
  await waitUntilIdle(page);

  const { frameCount, reactCommitCount, maxDrawCallCount } = await readCounters(page);
  expect(frameCount).toBeGreaterThan(initialCounters.frameCount);
  expect(reactCommitCount).toBe(initialCounters.reactCommitCount);
  expect(maxDrawCallCount).toBeLessThanOrEqual(40);
});

test("draws no green or blue in red mode", async ({ app, page }) => {
  await openUniverse(app, { settings: { isRedMode: true } });

  const pixels = await readPixels(page, CENTER, 180);

  expect(pixels.some(({ red }) => red > 200)).toBe(true);
  expect(pixels.filter(({ green, blue }) => green + blue > 0)).toHaveLength(0);
});
