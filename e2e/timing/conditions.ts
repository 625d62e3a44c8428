import type { Locator } from "@playwright/test";

import { test } from "../support/fixtures";
import { waitForTargets } from "../support/navigation";

/** Returns the script time from a click until React has committed its result. */
function measureClickMs(locator: Locator) {
  return locator.evaluate(async (element: HTMLElement) => {
    const startMs = performance.now();
    element.click();
    await Promise.resolve();
    return Math.round(performance.now() - startMs);
  });
}

test("script time to open Conditions and to select each night", async ({ app, page }) => {
  await app.launch({ states: { billing: "active" } });
  await waitForTargets(app);
  const openMs = await measureClickMs(page.getByLabel("Conditions tab"));
  const nightCells = page.getByRole("button", { name: /: [\d.]+ h clear and dark$/ });
  const selectMs: number[] = [];
  for (const index of [6, 5, 4, 3, 2, 1, 0])
    selectMs.push(await measureClickMs(nightCells.nth(index)));
  console.log(`Open Conditions: ${openMs} ms. Select a night: ${selectMs.join(", ")} ms`);
});
