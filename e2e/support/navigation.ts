import type { AppDriver } from "./fixtures";

export async function waitForTargets(app: AppDriver) {
  await app.page.getByTestId("target-card").first().waitFor();
}

/** Opens Object detail from Tonight's search. `title` is the object's name as a result shows it. */
export async function openObject(app: AppDriver, title: string) {
  await app.pressButton("Search");
  await app.typeText("Name or catalogue number", title);
  await app.page.getByRole("dialog").getByRole("button", { name: title }).first().tap();
  await app.getButton("Frame").waitFor();
}

/** Scrolls the view at the centre of the screen down by `distance` points. */
export async function scrollBy({ page }: AppDriver, distance: number) {
  await page.evaluate((offset) => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (element && getComputedStyle(element).overflowY !== "auto")
      element = element.parentElement;
    if (element) element.scrollTop += offset;
  }, distance);
}
