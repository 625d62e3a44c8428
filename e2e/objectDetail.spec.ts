import { expect, test } from "./support/fixtures";
import { openObject } from "./support/navigation";
import { performDrag } from "./support/touch";

test("a drag across the altitude chart reads off the altitude and time", async ({ app, page }) => {
  await app.launch();
  await openObject(app, "Andromeda Galaxy");
  const chart = page.getByTestId("altitude-chart");
  const { x, y, width, height } = (await chart.boundingBox())!;

  await performDrag(
    page,
    { x: x + width / 2, y: y + height / 2 },
    { x: x + width * 0.75, y: y + height / 2 },
  );

  await expect(chart).toContainText(/Altitude (49|50)° W at 04:1\d/);
});
