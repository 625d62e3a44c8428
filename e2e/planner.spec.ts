import { expect, test } from "./support/fixtures";
import { getYearChart, openPlanner } from "./support/planner";
import { performDrag } from "./support/touch";

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ app }) => {
  await app.launch({ states: { billing: "active" } });
  await openPlanner(app, "Andromeda Galaxy");
});

test("dragging to the end of the chart selects the thirteenth month", async ({ app, page }) => {
  const { x, y, width } = await getYearChart(app).boundingBox();

  await performDrag(page, { x: x + 50, y: y + 60 }, { x: x + width + 10, y: y + 60 });

  await expect(page.getByRole("heading", { name: "October 2028" })).toBeVisible();
});

test("a calendar night is a full touch target on the narrowest phone", async ({ app }) => {
  const { width, height } = await app.getButton(/^Fri 8 Oct 2027:/).boundingBox();

  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
});
