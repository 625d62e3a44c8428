import type { Page } from "@playwright/test";

import { test } from "../support/fixtures";

const SEARCH_LABEL = "Town, city or coordinates";

/** Returns the time from the input event of `performAction` until the page has `expectedText`. */
async function measureResponseMs(
  page: Page,
  performAction: () => Promise<void>,
  expectedText: string,
) {
  const measurement = await page.evaluateHandle((text) => {
    let startMs = 0;
    for (const eventName of ["click", "input"]) {
      addEventListener(eventName, () => (startMs = performance.now()), {
        capture: true,
        once: true,
      });
    }
    const durationMs = new Promise<number>((resolve) => {
      new MutationObserver((_, observer) => {
        if (!document.body.textContent.includes(text)) return;
        observer.disconnect();
        resolve(Math.round(performance.now() - startMs));
      }).observe(document.body, { subtree: true, childList: true, characterData: true });
    });
    return { durationMs };
  }, expectedText);
  await performAction();
  return measurement.evaluate(({ durationMs }) => durationMs);
}

test("response times from first launch to a rig", async ({ app, page }) => {
  const measureTyping = (label: string, text: string, expectedText: string) =>
    measureResponseMs(page, () => app.typeText(label, text), expectedText);
  const measurePress = (name: string | RegExp, expectedText: string) =>
    measureResponseMs(page, () => app.pressButton(name), expectedText);
  const timesMs: Record<string, number> = {};

  await app.launch({ rows: { sites: [] } });
  await app.pressButton("Search for a place");
  timesMs.firstSearch = await measureTyping(SEARCH_LABEL, "tromso", "Norway");
  timesMs.oneLetterSearch = await measureTyping(SEARCH_LABEL, "s", "Shanghai");
  timesMs.nameSearch = await measureTyping(SEARCH_LABEL, "stuttgart", "Germany");
  timesMs.selectPlace = await measurePress(/^Stuttgart/, "Confirm your site");
  timesMs.openTimeZones = await measurePress(/Time zone/, "Afghanistan");
  await app.pressButton("Close");
  timesMs.saveSiteToTargets = await measurePress("Save site", "usable");

  await app.openTab("Menu");
  await app.pressButton(/^Gear/);
  timesMs.openRigForm = await measurePress("Add a rig", "Seestar S50");
  timesMs.applyPreset = await measurePress("Seestar S50", "2.39″/px");
  timesMs.typeFocalLength = await measureTyping("Focal length", "500", "1.20″/px");
  console.log(timesMs);
});
