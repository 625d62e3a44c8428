import type { AppDriver } from "./fixtures";
import { openObject } from "./navigation";

export async function openFraming(app: AppDriver, title: string) {
  await openObject(app, title);
  await app.pressButton("Frame");
  await app.page.waitForTimeout(2500);
}
