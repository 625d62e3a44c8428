import { createHorizonRow } from "../../test/support/sites";
import { test } from "../support/fixtures";
import {
  flyToResult,
  loseContext,
  openSky,
  pinchSky,
  setClock,
  waitUntilIdle,
} from "../support/sky";
import { performDrag } from "../support/touch";

const HILLY_HORIZON_DEG = [
  8, 8, 9, 10, 9, 7, 5, 4, 3, 3, 4, 6, 9, 11, 11, 9, 6, 5, 5, 6, 6, 7, 9, 11, 12, 11, 10, 11, 14,
  19, 21, 18, 13, 10, 9, 8,
];

test.use({ contextOptions: { reducedMotion: "reduce" } });

async function turnFromSouthToWest(page) {
  const { width } = page.viewportSize();
  for (let dragCount = 0; dragCount < 2; dragCount++) {
    await performDrag(page, { x: 0.9 * width, y: 200 }, { x: 0.25 * width, y: 200 }, 4);
  }
}

test("sky through the day", async ({ app, page }) => {
  await openSky(app, { now: "2027-10-07T14:00:00-06:00" });
  await app.saveScreenshot("sky-day");
  await turnFromSouthToWest(page);
  await setClock(page, "2028-02-28T18:12:00-07:00");
  await app.saveScreenshot("sky-dusk");
  await setClock(page, "2027-10-07T18:55:00-06:00");
  await flyToResult(app, "Moon");
  await app.saveScreenshot("sky-moon");
  await flyToResult(app, "m45", "Pleiades");
  await app.saveScreenshot("sky-below-horizon");
});

test("sky at night", async ({ app, page }) => {
  const rows = { horizons: [createHorizonRow(HILLY_HORIZON_DEG)] };
  await openSky(app, { now: "2027-07-04T00:00:00-06:00", rows });
  await app.saveScreenshot("sky-midnight");
  await setClock(page, "2027-10-07T23:50:00-06:00");
  await flyToResult(app, "Albireo");
  await app.saveScreenshot("sky-selection");
  await app.pressButton("Clear selection");
  await waitUntilIdle(page);
  await app.saveScreenshot("sky-cygnus");
});

test("sky on Orion", async ({ app, page }) => {
  await openSky(app, { now: "2027-01-09T22:30:00-07:00", states: { billing: "active" } });
  await app.saveScreenshot("sky-winter");
  await flyToResult(app, "Alnitak");
  await app.pressButton("Clear selection");
  await pinchSky(page, 30, 300);
  await app.saveScreenshot("sky-orion");
  await flyToResult(app, "m42", "Orion Nebula");
  await app.saveScreenshot("sky-orion-nebula");
});

test("sky sheets and failure", async ({ app, page }) => {
  await openSky(app, { now: "2027-10-07T22:00:00-06:00" });
  await app.pressButton("Search the sky");
  await app.saveScreenshot("sky-search-suggestions");
  await app.typeText("Name or catalogue number", "al");
  await app.saveScreenshot("sky-search-results");
  await app.typeText("Name or catalogue number", "xyzzy");
  await app.saveScreenshot("sky-search-empty");
  await app.pressButton("Close");
  await app.pressButton("Layers");
  await app.saveScreenshot("sky-layers");
  await page.getByRole("switch", { name: "RA and Dec grid" }).tap();
  await app.pressButton("Close");
  await waitUntilIdle(page);
  await app.saveScreenshot("sky-grid");
  await loseContext(page);
  await app.pressButton("Forward one hour");
  await app.saveScreenshot("sky-failure");
});
