import { expect, test } from "./support/fixtures";
import { waitForTargets } from "./support/navigation";
import { countNonRedPixels } from "./support/screenAudit";

test("one tap on Tonight leaves no white, blue or green, with search open too", async ({
  app,
  page,
}) => {
  await app.launch();
  await waitForTargets(app);
  expect(await countNonRedPixels(await page.screenshot())).toBeGreaterThan(0);

  await app.pressButton("Red mode");
  expect(await countNonRedPixels(await page.screenshot())).toBe(0);

  await app.pressButton("Search");
  await app.typeText("Name or catalogue number", "orion");
  await app.getText("Orion Nebula").waitFor();
  expect(await countNonRedPixels(await page.screenshot())).toBe(0);
});
