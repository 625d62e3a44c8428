import { test } from "../support/fixtures";
import { reportDragTiming } from "../support/sky";
import { jumpToScale, openUniverse } from "../support/universe";

test("script time per Universe view frame while orbiting", async ({ app, page }) => {
  await openUniverse(app);
  for (const label of ["Nearby", "Milky Way", "Galaxies"]) {
    await jumpToScale(app, label);
    await reportDragTiming(page, label);
  }
});
