import type { AppDriver } from "./fixtures";
import type { Scenario } from "../../dev/scenario";
import { BOULDER_DECLINATION_DEG, MOONLIT_EVENING } from "../../test/support/pointingScenario";

export async function openPointMode(app: AppDriver, scenario: Scenario = {}) {
  await app.launch({ now: MOONLIT_EVENING.now, ...scenario });
  await app.openTab("Sky");
  await app.pressButton("Point mode");
}

export async function openTraceHorizon(app: AppDriver, scenario: Scenario = {}) {
  await app.launch({ now: MOONLIT_EVENING.now, ...scenario });
  await app.openTab("Menu");
  await app.pressButton(/^Horizon/);
  await app.pressButton(/Trace my horizon/);
}

export async function findTarget(app: AppDriver, name: string) {
  await app.pressButton("Find a target");
  await app.typeText("Name or catalogue number", name);
  // A tap at coordinates could miss: the row moves when the results replace the suggestions.
  await app.getButton(new RegExp(name)).dispatchEvent("click");
}

/** Turns the fake device to whole degrees of true azimuth and altitude, and waits for the readout. */
export async function turnDevice(app: AppDriver, azDeg: number, altDeg: number) {
  await app.page.evaluate((direction) => devServices.motion.setDirection(direction), {
    azDeg: azDeg - BOULDER_DECLINATION_DEG,
    altDeg,
  });
  await app.getText(`${azDeg}° · Alt ${altDeg}°`).waitFor();
}
