import type { Page } from "@playwright/test";

import type { AppDriver } from "./fixtures";
import { openObject } from "./navigation";
import { installCounters, readCounters, waitUntilIdle } from "./sky";
import type { Scenario } from "../../dev/scenario";
import { createRig } from "../../test/support/rigs";

const RIGS = [
  createRig(),
  createRig({ id: "lens", name: "Samyang 135", focalMm: 135, apertureMm: 67, isActive: false }),
  createRig({
    id: "sct",
    name: "EdgeHD 11 + ASI2600MC Pro",
    focalMm: 2800,
    apertureMm: 280,
    isActive: false,
  }),
];

/** Launches the app with the GL counters and three rigs. The 400 mm one is active. */
export async function launchWithRigs(app: AppDriver, states?: Scenario["states"]) {
  await app.page.addInitScript(installCounters);
  await app.launch({ states, rows: { rigs: RIGS } });
}

/** Waits until the sky is idle and the screens beneath it have stopped loading and rendering. */
async function waitUntilSettled(page: Page) {
  const { reactCommitCount } = await readCounters(page);
  await waitUntilIdle(page);
  if ((await readCounters(page)).reactCommitCount > reactCommitCount) await waitUntilSettled(page);
}

export async function openFraming(app: AppDriver, title: string) {
  await openObject(app, title);
  await app.pressButton("Frame");
  await app.getButton("Send").waitFor();
  await waitUntilSettled(app.page);
}

export async function selectRig(app: AppDriver, name: string) {
  await app.pressButton(/^Change rig/);
  await app.page.getByRole("dialog").getByRole("button", { name }).tap();
  await waitUntilIdle(app.page);
}

/** Returns the centre of the canvas, where the frame is until it is dragged. */
export async function getCanvasCenter(page: Page) {
  const { width, height } = await page.getByRole("img", { name: /with your frame/ }).boundingBox();
  return { x: width / 2, y: height / 2 };
}
