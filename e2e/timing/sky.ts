import { test } from "../support/fixtures";
import { flyToResult, openSky, pinchSky, reportDragTiming } from "../support/sky";

test("script time per sky frame while dragging, with the whole catalogue", async ({
  app,
  page,
}) => {
  await openSky(app, { now: "2027-02-09T23:00:00-07:00", states: { billing: "active" } });
  await reportDragTiming(page, "Opening view");
  await flyToResult(app, "m42", "Orion Nebula");
  await reportDragTiming(page, "Orion Nebula");
  await flyToResult(app, "Vindemiatrix");
  await pinchSky(page, 30, 300);
  await reportDragTiming(page, "Virgo galaxies");
});
