import type { Locator, Page } from "@playwright/test";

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
  console.log(`${stepName}: ${await measurement.evaluate(({ durationMs }) => durationMs)} ms`);
}

/** Returns the time from a click on `button` until a GL frame is drawn. Needs `installCounters`. */
export function measureFirstFrameMs(button: Locator) {
  return button.evaluate(async (element) => {
    const { frameCount } = globalThis.glCounters;
    const startMs = performance.now();
    element.click();
    while (globalThis.glCounters.frameCount === frameCount) {
      await new Promise((resolve) => setTimeout(resolve));
    }
    return Math.round(performance.now() - startMs);
  });
}
