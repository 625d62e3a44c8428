import { test } from "../support/fixtures";
import { getCanvasCenter, launchWithRigs, openFraming, selectRig } from "../support/framing";
import { openObject } from "../support/navigation";
import { reportDragTiming } from "../support/sky";
import { reportFrameTimes } from "../support/timing";

test("time to open Framing", async ({ app }) => {
  await launchWithRigs(app, { billing: "active" });
  for (const title of ["Andromeda Galaxy", "North America Nebula", "NGC 5005"]) {
    await openObject(app, title);
    await reportFrameTimes(`Frame ${title}`, app.getButton("Frame"));
    await app.pressButton("Back");
    await app.pressButton("Back");
  }
});

test("script time per frame while dragging a 5 × 5 mosaic", async ({ app, page }) => {
  await launchWithRigs(app, { billing: "active" });
  await openFraming(app, "North America Nebula");
  await selectRig(app, "EdgeHD");
  await app.pressButton("Mosaic");
  await app.getText("25 panels").waitFor();
  await app.pressButton("Done");

  for (const rigName of ["EdgeHD", "Samyang"]) {
    await selectRig(app, rigName);
    await reportDragTiming(page, `5 × 5 mosaic, ${rigName}`, await getCanvasCenter(page));
  }
});
