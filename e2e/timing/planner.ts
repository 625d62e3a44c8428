import type { Locator } from "@playwright/test";

import { test } from "../support/fixtures";
import { openObject } from "../support/navigation";
import { reportDragTiming } from "../support/sky";
import { jumpToScale, openUniverse } from "../support/universe";

/** Returns the time from a click until an element whose accessible name starts with `label` exists. */
function measureUntilLabelMs(locator: Locator, label: string) {
  return locator.evaluate(async (element: HTMLElement, selector) => {
    const startMs = performance.now();
    element.click();
    while (!document.querySelector(selector)) await new Promise((resolve) => setTimeout(resolve));
    return Math.round(performance.now() - startMs);
  }, `[aria-label^="${label}"]`);
}

test("time to open the planner, before and after the nights are cached", async ({ app }) => {
  await app.launch({ states: { billing: "active" } });
  for (const title of ["Andromeda Galaxy", "Orion Nebula"]) {
    await openObject(app, title);
    const openMs = await measureUntilLabelMs(app.getButton("Plan year"), "Usable hours on each");
    console.log(`Plan ${title}: ${openMs} ms`);
    await app.pressButton("Back");
    await app.pressButton("Back");
  }
});

test("script time per Universe view frame while orbiting", async ({ app, page }) => {
  await openUniverse(app);
  for (const label of ["Nearby", "Milky Way", "Galaxies"]) {
    await jumpToScale(app, label);
    await reportDragTiming(page, label);
  }
});
