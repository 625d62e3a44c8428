import { MS_PER_MINUTE } from "@/utils/time";

import { createRig } from "../../test/support/rigs";
import { createHorizonRow, createSite, FRANKFURT, TROMSO } from "../../test/support/sites";
import { expect, test } from "../support/fixtures";
import { scrollBy, waitForTargets } from "../support/navigation";

test("tonight list", async ({ app }) => {
  await app.launch();
  await waitForTargets(app);
  await app.saveScreenshot("tonight");

  await app.pressButton("Search");
  await app.typeText("Name or catalogue number", "m 5");
  await app.saveScreenshot("tonight-search");
  await app.typeText("Name or catalogue number", "zzz");
  await app.saveScreenshot("tonight-search-no-match");
  await app.pressButton("Close");

  await app.pressButton("Filters");
  await app.pressButton("Planetary nebulae");
  await app.saveScreenshot("tonight-filters");
  await app.pressButton("Close");
  await app.saveScreenshot("tonight-filtered");

  await app.pressButton("Filters");
  await app.pressButton("1°");
  await app.pressButton("Close");
  await app.saveScreenshot("tonight-empty-filters");
});

test("tonight subscriber", async ({ app }) => {
  await app.launch({
    now: "2027-04-06T23:30:00-06:00",
    states: { billing: "active" },
    rows: { rigs: [createRig()] },
  });
  await waitForTargets(app);
  await app.saveScreenshot("tonight-time-left");
  await app.pressButton("Filters");
  await scrollBy(app, 2000);
  await app.saveScreenshot("tonight-advanced-filters");
  await app.pressButton("Close");
  await scrollBy(app, 700);
  await app.saveScreenshot("tonight-scrolled");
});

test("tonight nautical and offline", async ({ app }) => {
  await app.launch({
    now: "2027-06-16T18:00:00+02:00",
    settings: { is24HourClock: false },
    states: { forecast: "offline" },
    rows: { sites: [createSite(FRANKFURT)] },
  });
  await waitForTargets(app);
  await app.saveScreenshot("tonight-nautical-offline");
});

test("tonight without darkness", async ({ app }) => {
  await app.launch({ now: "2027-07-16T18:00:00+02:00", rows: { sites: [createSite(TROMSO)] } });
  await app.saveScreenshot("tonight-no-darkness");
  await app.pressButton(/^Go to/);
  await waitForTargets(app);
  await app.saveScreenshot("tonight-other-date");
});

test("tonight cloudy behind a closed horizon", async ({ app }) => {
  await app.launch({
    states: { forecast: "cloudy" },
    rows: { horizons: [createHorizonRow(Array(36).fill(90))] },
  });
  await app.getButton("Edit horizon").waitFor();
  await app.saveScreenshot("tonight-empty-horizon");
});

test("tonight under a full Moon", async ({ app }) => {
  await app.launch({ now: "2027-10-15T17:00:00-06:00", states: { forecast: "clear" } });
  await app.getText("Clear, moonlit").waitFor();
  await waitForTargets(app);
  await app.saveScreenshot("tonight-bright-moon");
});

test("tonight with all objects", async ({ app, page }) => {
  await page.clock.install();
  await app.launch({ states: { billing: "active" } });
  await app.getText(/of 9\.5 h clear/).waitFor();

  // The ranking yields through timers, so it cannot complete while they are paused.
  await page.clock.pauseAt(Date.now() + MS_PER_MINUTE);
  await app.pressButton("All");
  await app.saveScreenshot("tonight-all-ranking");

  await page.clock.resume();
  await expect(app.getButton("All")).toHaveAttribute("aria-busy", "false");
  await app.saveScreenshot("tonight-all");
});
