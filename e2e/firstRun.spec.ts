import { expect, test } from "./support/fixtures";
import { openObject, waitForTargets } from "./support/navigation";

test("place search shows its first result in the height that an open keyboard leaves", async ({
  app,
  page,
}) => {
  await app.launch({ rows: { sites: [] } });
  await app.pressButton("Search for a place");
  await page.setViewportSize({ width: 320, height: 310 });

  await app.typeText("Town, city or coordinates", "tromso");

  await expect(app.getButton(/^Tromsø/)).toBeInViewport({ ratio: 1 });
});

test("a site renamed on first run opens Tonight without the discard prompt", async ({ app }) => {
  await app.launch({ rows: { sites: [] } });
  await app.pressButton("Use my location");
  await app.typeText("Name", "Back garden");

  await app.pressButton("Save site");

  await waitForTargets(app);
  await expect(app.getButton("Site: Back garden")).toBeVisible();
});

test("Framing replaces the rig form that the Frame action opened", async ({ app }) => {
  await app.launch();
  await openObject(app, "Andromeda Galaxy");
  await app.pressButton("Frame");
  await app.pressButton("Seestar S50");

  await app.pressButton("Save rig");

  await expect(app.getButton("Send")).toBeVisible();
  await app.pressButton("Back");
  await expect(app.getButton("Frame")).toBeVisible();
});
