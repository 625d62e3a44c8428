import type { Page } from "@playwright/test";

export interface TouchPoint {
  x: number;
  y: number;
}

/** Performs a touch gesture. `getPoints` gives each finger's position as `fraction` goes from 0 to 1. */
export async function performGesture(
  page: Page,
  getPoints: (fraction: number) => TouchPoint[],
  stepCount = 20,
  holdMs = 0,
) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step++) {
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: getPoints(step / stepCount).map((point, id) => ({ ...point, id })),
    });
  }
  if (holdMs > 0) await page.waitForTimeout(holdMs);
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}

export function performDrag(
  page: Page,
  start: TouchPoint,
  end: TouchPoint,
  stepCount?: number,
  holdMs?: number,
) {
  return performGesture(
    page,
    (fraction) => [
      { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction },
    ],
    stepCount,
    holdMs,
  );
}
