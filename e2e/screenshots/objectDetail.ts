import { createRig } from "../../test/support/rigs";
import { createHorizonRow } from "../../test/support/sites";
import { test } from "../support/fixtures";
import { openObject, scrollBy } from "../support/navigation";

const GARDEN_ALTITUDES_DEG = Array.from({ length: 36 }, (_, index) =>
  index > 3 && index < 8 ? 38 : 12,
);

test("detail with a photograph", async ({ app }) => {
  await app.launch({
    rows: { rigs: [createRig()], horizons: [createHorizonRow(GARDEN_ALTITUDES_DEG)] },
  });
  await openObject(app, "Andromeda Galaxy");
  await app.saveScreenshot("detail");
  await scrollBy(app, 2000);
  await app.pressButton(/^Plan year/);
  await app.saveScreenshot("detail-lock-notice");
});

test("detail of nebulae without a photograph", async ({ app }) => {
  await app.launch({ states: { billing: "active" } });
  await openObject(app, "Flying Bat Nebula");
  await app.saveScreenshot("detail-chart-emission-nebula");
  await app.pressButton("Back");
  await openObject(app, "Shark Nebula");
  await app.saveScreenshot("detail-chart-dark-nebula");
});

test("detail without a photograph", async ({ app }) => {
  await app.launch({ now: "2027-04-14T17:00:00-06:00", states: { billing: "active" } });
  await openObject(app, "Whirlpool Galaxy");
  await app.saveScreenshot("detail-chart");
  await scrollBy(app, 560);
  await app.saveScreenshot("detail-factors");
  await app.pressButton("Back");
  await openObject(app, "Carina Nebula");
  await app.saveScreenshot("detail-never-up");
});
