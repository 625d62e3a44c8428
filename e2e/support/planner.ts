import type { AppDriver } from "./fixtures";
import { openObject } from "./navigation";

export function getYearChart({ page }: AppDriver) {
  return page.getByRole("img", { name: /^Usable hours on each/ });
}

export async function openPlanner(app: AppDriver, title: string) {
  await openObject(app, title);
  await app.pressButton("Plan year");
  await getYearChart(app).waitFor();
}

export async function changeTarget(app: AppDriver, title: string) {
  await app.pressButton("Change target");
  await app.typeText("Name or catalogue number", title);
  await app.page.getByRole("dialog").getByRole("button", { name: title }).first().tap();
  await app.page.getByRole("dialog").waitFor({ state: "hidden" });
}
