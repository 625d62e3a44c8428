import type { AppDriver } from "./fixtures";
import { openSky, waitUntilIdle } from "./sky";
import type { Scenario } from "../../dev/scenario";

export function getMap({ page }: AppDriver) {
  return page.getByRole("img", { name: /^A map of/ });
}

export async function openUniverse(app: AppDriver, scenario: Scenario = {}) {
  await openSky(app, { states: { billing: "active" }, ...scenario });
  await app.pressButton("Layers");
  await app.pressButton(/^Universe view/);
  await getMap(app).waitFor();
  await waitUntilIdle(app.page);
}

export async function jumpToScale(app: AppDriver, label: string) {
  await app.pressButton(label);
  await waitUntilIdle(app.page);
}
