import { test } from "../support/fixtures";
import { launchWithRigs, openFraming, selectRig } from "../support/framing";
import { openObject } from "../support/navigation";
import { waitUntilIdle } from "../support/sky";

test("framing with a photograph", async ({ app }) => {
  await launchWithRigs(app);
  await openFraming(app, "Andromeda Galaxy");
  await app.saveScreenshot("framing-opened");
  await app.pressButton("Best fit");
  await app.saveScreenshot("framing");
  await app.pressButton("Send");
  await app.saveScreenshot("framing-send");
  await app.pressButton("N.I.N.A.");
  await app.page.evaluate(() => globalThis.devServices.fileExchange.setState("failing"));
  await app.pressButton("Share file");
  await app.saveScreenshot("framing-send-failed");
  await app.pressButton("Close");
  await app.pressButton(/^Position angle/);
  await app.typeText("Degrees east of north", "400");
  await app.pressButton("Set angle");
  await app.saveScreenshot("framing-angle-invalid");
  await app.pressButton("Close");
  await selectRig(app, "Samyang");
  await app.saveScreenshot("framing-135mm");
  await selectRig(app, "EdgeHD");
  await app.saveScreenshot("framing-2800mm");
  await app.pressButton(/^Change rig/);
  await app.saveScreenshot("framing-rigs");
});

test("framing without a photograph", async ({ app }) => {
  await launchWithRigs(app, { billing: "active" });
  await openFraming(app, "Sh2-119");
  await app.saveScreenshot("framing-chart");
  await selectRig(app, "Samyang");
  await app.saveScreenshot("framing-chart-135mm");
  await app.pressButton("Back");
  await app.saveScreenshot("framing-discard");
  await app.pressButton("Discard changes");
  await app.pressButton("Back");
  await openFraming(app, "NGC 5005");
  await selectRig(app, "EdgeHD");
  await app.pressButton("Best fit");
  await app.saveScreenshot("framing-chart-2800mm");
});

test("framing without a rig", async ({ app }) => {
  await app.launch();
  await openObject(app, "Andromeda Galaxy");
  await app.pressButton("Frame");
  await app.saveScreenshot("framing-no-rig");
});

test("mosaic", async ({ app }) => {
  await launchWithRigs(app, { billing: "active" });
  await openFraming(app, "North America Nebula");
  await app.pressButton("Mosaic");
  await app.pressButton("Add a column");
  await waitUntilIdle(app.page);
  await app.saveScreenshot("framing-mosaic-editor");
  await app.pressButton("Done");
  await selectRig(app, "EdgeHD");
  await app.pressButton("Mosaic");
  await app.pressButton(/^Suggested/);
  await app.pressButton("Done");
  await app.pressButton("Save");
  await app.saveScreenshot("framing-mosaic-saved");
  await app.page.evaluate(() => globalThis.devServices.billing.setState("lapsed"));
  await app.getText("Saved to the Plan tab").waitFor({ state: "hidden" });
  await app.saveScreenshot("framing-mosaic-lapsed");
});
