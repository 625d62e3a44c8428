import type { Page } from "@playwright/test";

import { expect, test, type AppDriver } from "./support/fixtures";
import { openObject, waitForTargets } from "./support/navigation";
import { countNonRedPixels } from "./support/screenAudit";
import { performDrag } from "./support/touch";

const FRESH_INSTALL = { rows: { sites: [] } };
/** A finger that lifts while moving starts a fling, during which Chromium can drop a tap. */
const STROKE_HOLD_MS = 300;

// Each journey crosses a dozen screens, several of them drawn with software WebGL.
test.slow();

async function selectPreset(app: AppDriver, category: "telescope" | "camera", model: string) {
  await app.pressButton(`Find model of ${category}`);
  await app.typeText("Brand or model", model);
  await app.pressButton(new RegExp(model));
}

async function tapSlider(page: Page, label: string, fraction: number) {
  const slider = page.getByRole("slider", { name: label });
  const { width, height } = await slider.boundingBox();
  await slider.tap({ position: { x: width * fraction, y: height / 2 } });
}

/** Draws a wall almost to the zenith from west through north to east. */
async function drawNorthWall(page: Page) {
  const { x, y, width } = await page.getByTestId("panorama").boundingBox();
  const getPoint = (azDeg: number) => ({ x: x + (width * azDeg) / 360, y: y + 4 });
  await performDrag(page, getPoint(90), getPoint(2), 20, STROKE_HOLD_MS);
  await performDrag(page, getPoint(270), getPoint(358), 20, STROKE_HOLD_MS);
}

/** Sends plain text from the current screen and returns the shared file's text. */
async function sendPlainText(app: AppDriver): Promise<string> {
  await app.pressButton("Send");
  await app.pressButton("Share file");
  const text = await app.page.waitForFunction(
    () => devServices.fileExchange.sharedFiles.pop()?.text,
  );
  return text.jsonValue();
}

test("a south-facing Bortle 8 balcony at full Moon: choose, frame and send", async ({
  app,
  page,
}) => {
  const cards = page.getByTestId("target-card");
  await app.launch({
    ...FRESH_INSTALL,
    now: "2027-10-15T17:00:00-06:00",
    states: { forecast: "clear" },
  });

  await test.step("save the site", async () => {
    await app.pressButton("Search for a place");
    await app.typeText("Town, city or coordinates", "denver");
    await app.pressButton(/^Denver/);
    await tapSlider(page, "Bortle class", 0.85);
    await expect(app.getText(/^Bortle 8$/)).toBeVisible();
    await app.pressButton("Save site");
    await expect(app.getText("Clear, moonlit")).toBeVisible();
    await expect(cards.filter({ hasText: "Heart Nebula" })).toBeVisible();
  });

  await test.step("block the northern sky", async () => {
    await app.openTab("Menu");
    await app.pressButton(/^Horizon/);
    await drawNorthWall(page);
    await app.pressButton("Save horizon");
    await app.openTab("Tonight");
    await expect(cards.filter({ hasText: "Heart Nebula" })).toBeHidden();
  });

  await test.step("filter for the rig and the Moon", async () => {
    await app.pressButton("Fits my rig");
    await selectPreset(app, "telescope", "RedCat 51");
    await selectPreset(app, "camera", "ASI2600MC Pro");
    await app.pressButton("Save rig");
    await expect(cards.filter({ hasText: "Triangulum Galaxy" })).toBeVisible();
    await app.pressButton("Hide them");
    await expect(cards.filter({ hasText: /Galaxy|Reflection|Dark nebula/ })).toHaveCount(0);
  });

  await test.step("frame a target at 45°", async () => {
    await cards.filter({ hasText: "Jellyfish Nebula" }).tap();
    await app.pressButton("Frame");
    await app.pressButton(/^Position angle/);
    await app.typeText("Degrees east of north", "45");
    await app.pressButton("Set angle");
  });

  await test.step("send the frame", async () => {
    const text = await sendPlainText(app);
    expect(text).toContain("Target: IC 443");
    expect(text).toMatch(/Centre \(J2000\): RA 06h 1\dm \d\ds, Dec \+22° .*, PA 45°/);
    expect(text).toContain("Rig: RedCat 51 + ASI2600MC Pro");
    expect(text).toContain("Field: 5.38° × 3.60°");
  });
});

test("a 30-hour 2 × 2 mosaic keeps its logged night through a lapse and a renewal", async ({
  app,
  page,
}) => {
  const projectRow = app.getButton(/^Heart Nebula · 2 × 2/);
  const savedFrameRow = app.getButton(/^Heart Nebula 2 × 2 · PA 0°/);

  async function purchaseSubscription() {
    await app.openTab("Menu");
    await app.pressButton(/^Subscription/);
    await app.pressButton(/^Subscribe for/);
    await expect(app.getText("Everything is unlocked")).toBeVisible();
    await app.pressButton("Back");
  }

  await app.launch({ ...FRESH_INSTALL, states: { forecast: "clear" } });
  await app.pressButton("Use my location");
  await app.pressButton("Save site");
  await test.step("subscribe", purchaseSubscription);

  await test.step("save the mosaic", async () => {
    await app.openTab("Tonight");
    await openObject(app, "Heart Nebula");
    await app.pressButton("Frame");
    await app.typeText("Focal length", "800");
    await app.typeText("Aperture", "200");
    await selectPreset(app, "camera", "ASI2600MC Pro");
    await app.pressButton("Save rig");
    await app.pressButton("Mosaic");
    await app.pressButton("Remove a row");
    await app.pressButton("Done");
    await app.pressButton("Save");
    await expect(app.getButton("Saved")).toBeVisible();
    await app.pressButton("Back");
  });

  await test.step("start the project", async () => {
    await app.pressButton(/^Start a project/);
    await app.typeText("Goal", "30");
    await expect(app.getText("That is 7.5 h for each of the 4 panels.")).toBeVisible();
    await app.pressButton("Start project");
    await expect(app.getText(/^Earliest finish \w+ \d+ Oct/)).toBeVisible();
    await app.pressButton("Back");
    await app.pressButton("Back");
  });

  await test.step("schedule the night and log it the next morning", async () => {
    await app.openTab("Plan");
    await app.pressButton("Schedule tonight");
    await expect(app.getText("Night schedule · 9.25 h")).toBeVisible();
    await page.evaluate(() => devServices.clock.setNow("2027-10-08T09:00:00-06:00"));
    await app.pressButton(/^Log Thu 7 Oct/);
    await app.pressButton("Save hours");
    await expect(projectRow).toContainText("9.25 of 30 h");
  });

  await test.step("lapse: the hours stay and the mosaic is read-only", async () => {
    await page.evaluate(() => devServices.billing.setState("lapsed"));
    await expect(app.getButton(/^Twelve-month planner, locked/)).toBeVisible();
    await expect(projectRow).toContainText("9.25 of 30 h");
    await savedFrameRow.tap();
    await expect(app.getText(/^2 × 2 panels/)).toBeVisible();
    await expect(app.getButton("Best fit")).toBeHidden();
    await app.pressButton("Back");
  });

  await test.step("renew: the hours stay and the mosaic is editable", async () => {
    await purchaseSubscription();
    await app.openTab("Plan");
    await expect(projectRow).toContainText("9.25 of 30 h");
    await savedFrameRow.tap();
    await expect(app.getButton("Best fit")).toBeVisible();
    expect((await sendPlainText(app)).match(/^Panel \d: RA/gm)).toHaveLength(4);
  });
});

test("a dark site without signal: typed coordinates, red mode and Point mode", async ({
  app,
  page,
}) => {
  await app.launch({
    ...FRESH_INSTALL,
    now: "2027-10-29T21:00:00-06:00",
    states: { forecast: "offline", location: "timeout" },
  });

  await test.step("turn on red mode before there is a site", async () => {
    await app.pressButton("Red mode");
    await expect.poll(async () => countNonRedPixels(await page.screenshot())).toBe(0);
  });

  await test.step("type the coordinates", async () => {
    await app.pressButton("Use my location");
    await expect(app.getText("No position yet")).toBeVisible();
    await app.pressButton("Enter coordinates");
    await app.typeText("Latitude", "37.6014");
    await app.typeText("Longitude", "110.0137");
    await app.pressButton("West");
    await expect(app.getText(/^Near Blanding, Utah/)).toBeVisible();
    await app.pressButton("Continue");
    await expect(app.getText("Bortle 1 · Estimate")).toBeVisible();
    await app.pressButton("Save site");
  });

  await test.step("rank without a forecast, also after a restart", async () => {
    await waitForTargets(app);
    await page.reload();
    await waitForTargets(app);
    await expect(app.getText("9.2 dark hours left")).toBeVisible();
    await expect(app.getText(/ranked on geometry alone/)).toBeVisible();
    expect(await countNonRedPixels(await page.screenshot())).toBe(0);
  });

  await test.step("follow Point mode to the target", async () => {
    await openObject(app, "Andromeda Galaxy");
    await app.pressButton("Show in sky");
    await app.pressButton("Point mode");
    await expect(app.getText("119° left · 31° up")).toBeVisible();
    // The fake device starts at magnetic azimuth 180° and altitude 30°.
    await page.evaluate(() =>
      devServices.motion.setDirection({ azDeg: 180 - 119, altDeg: 30 + 31 }),
    );
    await expect(app.getText("On target")).toBeVisible();
    expect(await countNonRedPixels(await page.screenshot())).toBe(0);
  });
});
