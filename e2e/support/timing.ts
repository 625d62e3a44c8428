import { expect, type Locator, type Page } from "@playwright/test";

import { readCounters, waitUntilIdle } from "./sky";

/** Lets background work from the previous step end before the next is timed. */
const SETTLE_MS = 600;

/**
 * Prints the time from the input event of `performAction` until the page's text matches
 * `expectedText`, which it must not match before.
 */
export async function reportResponseTime(
  page: Page,
  stepName: string,
  performAction: () => Promise<void>,
  expectedText: RegExp,
) {
  await page.waitForTimeout(SETTLE_MS);
  const measurement = await page.evaluateHandle((pattern) => {
    if (pattern.test(document.body.textContent)) throw new Error(`${pattern} already matches`);
    let startMs = 0;
    for (const eventName of ["click", "input"]) {
      addEventListener(eventName, () => (startMs = performance.now()), {
        capture: true,
        once: true,
      });
    }
    const durationMs = new Promise<number>((resolve) => {
      new MutationObserver((_, observer) => {
        if (!pattern.test(document.body.textContent)) return;
        observer.disconnect();
        resolve(Math.round(performance.now() - startMs));
      }).observe(document.body, { subtree: true, childList: true, characterData: true });
    });
    return { durationMs };
  }, expectedText);
  await performAction();
  await page.waitForTimeout(SETTLE_MS);
  await expect(page.locator("body")).toContainText(expectedText);
  console.log(`${stepName}: ${await measurement.evaluate(({ durationMs }) => durationMs)} ms`);
}

/** Runs in the page. Resolves with the times since the next click that `reportListUpdateTimes` prints. */
function observeListUpdate() {
  const list = document.querySelector("[data-testid=target-list]");
  let startMs = 0;
  addEventListener("click", () => (startMs = performance.now()), { capture: true, once: true });
  const getElapsedMs = () => Math.round(performance.now() - startMs);

  function readVisibleCardText() {
    const viewport = list.getBoundingClientRect();
    return [...list.querySelectorAll("[data-testid=target-card]")]
      .filter((card) => {
        const { top, bottom } = card.getBoundingClientRect();
        return bottom > viewport.top && top < viewport.bottom;
      })
      .map((card) => card.textContent)
      .join();
  }

  async function waitUntil(predicate: () => boolean) {
    while (!predicate()) {
      await new Promise((resolve) => {
        const options = { subtree: true, childList: true, characterData: true, attributes: true };
        new MutationObserver((_, observer) => resolve(observer.disconnect())).observe(
          list,
          options,
        );
      });
    }
  }

  async function measureTimes() {
    const previousText = readVisibleCardText();
    await waitUntil(() => !["", previousText].includes(readVisibleCardText()));
    const updateMs = getElapsedMs();
    await new Promise(requestAnimationFrame);
    const paintMs = await scheduler.postTask(getElapsedMs, { priority: "user-blocking" });
    await waitUntil(() => !list.querySelector("[aria-busy=true]"));
    return { updateMs, paintMs, rankingMs: getElapsedMs() };
  }

  return { times: measureTimes() };
}

/**
 * Prints the times from the click of `performAction` until the cards in Tonight's viewport have
 * other text, until the next frame is painted, and until the whole list is ranked.
 */
export async function reportListUpdateTimes(
  page: Page,
  stepName: string,
  performAction: () => Promise<void>,
) {
  await page.waitForTimeout(SETTLE_MS);
  const measurement = await page.evaluateHandle(observeListUpdate);
  await performAction();
  const { updateMs, paintMs, rankingMs } = await measurement.evaluate(({ times }) => times);
  console.log(
    `${stepName}: ${updateMs} ms, painted after ${paintMs} ms, ranked after ${rankingMs} ms`,
  );
}

/**
 * Clicks `button` and prints the time until a GL frame has been drawn, and until the last frame that
 * adds a shader or a texture, after which nothing is missing from the view. Needs `installCounters`.
 */
export async function reportFrameTimes(stepName: string, button: Locator) {
  const page = button.page();
  await page.waitForTimeout(SETTLE_MS);
  const startMs = await button.evaluate((element) => {
    const clickMs = performance.now();
    element.click();
    return clickMs;
  });
  await page.waitForFunction((ms) => globalThis.glCounters.loadingFrameEndsMs.at(-1) > ms, startMs);
  await waitUntilIdle(page);
  const timesMs = (await readCounters(page)).loadingFrameEndsMs
    .filter((endMs) => endMs > startMs)
    .map((endMs) => Math.round(endMs - startMs));
  console.log(`${stepName}: ${timesMs[0]} ms, complete after ${timesMs.at(-1)} ms`);
}

/** Reloads the page and prints the time until Tonight's first card. */
export async function reportLaunchTime(page: Page) {
  await page.waitForTimeout(SETTLE_MS);
  await page.reload({ waitUntil: "commit" });
  const launchMs = await page.waitForFunction(
    () => document.querySelector("[data-testid=target-card]") && Math.round(performance.now()),
  );
  console.log(`Launch to the first card: ${await launchMs.jsonValue()} ms`);
}
