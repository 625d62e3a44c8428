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

/**
 * Prints the time from the click of `performAction` until the cards in Tonight's viewport have
 * other text, and until the browser has rendered the frame after that.
 */
export async function reportListUpdateTimes(
  page: Page,
  stepName: string,
  performAction: () => Promise<void>,
) {
  await page.waitForTimeout(SETTLE_MS);
  const measurement = await page.evaluateHandle(() => {
    function readVisibleCardTexts() {
      const list = document.querySelector("[data-testid=target-list]");
      const viewport = list.getBoundingClientRect();
      return [...list.querySelectorAll("[data-testid=target-card]")]
        .filter((card) => {
          const { top, bottom } = card.getBoundingClientRect();
          return bottom > viewport.top && top < viewport.bottom;
        })
        .map((card) => card.textContent);
    }

    const previousText = readVisibleCardTexts().join();
    let startMs = 0;
    addEventListener("click", () => (startMs = performance.now()), { capture: true, once: true });
    const getElapsedMs = () => Math.round(performance.now() - startMs);
    const timesMs = new Promise<number[]>((resolve, reject) => {
      setTimeout(() => reject(new Error(`Visible cards did not change: ${previousText}`)), 10_000);
      new MutationObserver((_, observer) => {
        const text = readVisibleCardTexts().join();
        if (text === "" || text === previousText) return;
        observer.disconnect();
        const updateMs = getElapsedMs();
        requestAnimationFrame(() =>
          scheduler.postTask(() => resolve([updateMs, getElapsedMs()]), {
            priority: "user-blocking",
          }),
        );
      }).observe(document.body, { subtree: true, childList: true, characterData: true });
    });
    return { timesMs };
  });
  await performAction();
  const [updateMs, frameMs] = await measurement.evaluate(({ timesMs }) => timesMs);
  console.log(`${stepName}: ${updateMs} ms, painted after ${frameMs} ms`);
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
