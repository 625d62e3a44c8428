import { createRig } from "../../test/support/rigs";
import { createHorizonRow, createSite, FRANKFURT } from "../../test/support/sites";
import { test } from "../support/fixtures";
import { openObject, scrollBy } from "../support/navigation";
import { changeTarget, openPlanner } from "../support/planner";

test("planner with a rig", async ({ app, page }) => {
  await app.launch({
    states: { billing: "active" },
    rows: { rigs: [createRig({ focalMm: 800, name: "Newton 200" })] },
  });
  await openPlanner(app, "Andromeda Galaxy");
  await app.saveScreenshot("planner");
  await app.pressButton(/^Fri 8 Oct 2027/);
  await app.saveScreenshot("planner-night");
  await app.pressButton("Close");
  await page
    .getByRole("heading", { name: "Next best nights" })
    .evaluate((heading) => heading.scrollIntoView());
  await app.saveScreenshot("planner-best-nights");
  await scrollBy(app, 2000);
  await app.saveScreenshot("planner-months");
  await app.pressButton(/^January 2028/);
  await app.saveScreenshot("planner-calendar");
  await changeTarget(app, "Carina Nebula");
  await app.saveScreenshot("planner-never-rises");
  await page.evaluate(() => globalThis.devServices.billing.setState("lapsed"));
  await app.saveScreenshot("planner-locked");
});

test("planner with summer twilight and a blocked south", async ({ app }) => {
  const altitudesDeg = Array.from({ length: 36 }, (_, index) =>
    index > 9 && index < 27 ? 38 : 10,
  );
  await app.launch({
    now: "2027-05-20T18:00:00+02:00",
    states: { billing: "active" },
    rows: { sites: [createSite(FRANKFURT)], horizons: [createHorizonRow(altitudesDeg)] },
  });
  await openPlanner(app, "North America Nebula");
  await app.pressButton("Next month");
  await app.saveScreenshot("planner-twilight");
  await app.pressButton(/^Sat 12 Jun 2027/);
  await app.saveScreenshot("planner-twilight-night");
  await app.pressButton("Close");
  await changeTarget(app, "Orion Nebula");
  await app.saveScreenshot("planner-behind-horizon");
});

test("planner while the nights are computed", async ({ app, page }) => {
  await app.launch({ states: { billing: "active" } });
  await openObject(app, "Andromeda Galaxy");
  // Dropping the timers past this progress value holds the computation between two chunks.
  await page.evaluate(() => {
    const setTimer = window.setTimeout;
    window.setTimeout = (...values) =>
      document.querySelector('[aria-label="Nights planned"]')?.ariaValueNow > 100
        ? 0
        : setTimer(...values);
  });
  await app.pressButton("Plan year");
  await app.saveScreenshot("planner-progress");
});
