import { createRig } from "../../test/support/rigs";
import { test, type AppDriver } from "../support/fixtures";
import { openFraming } from "../support/framing";

const RIGS = [
  createRig(),
  createRig({ id: "lens", name: "Samyang 135", focalMm: 135, apertureMm: 67, isActive: false }),
  createRig({
    id: "sct",
    name: "EdgeHD 11 + ASI2600MC Pro",
    focalMm: 2800,
    apertureMm: 280,
    isActive: false,
  }),
];

async function selectRig(app: AppDriver, name: RegExp) {
  await app.pressButton(/^Change rig/);
  await app.page.getByRole("dialog").getByRole("button", { name }).tap();
  await app.page.waitForTimeout(2500);
}

test("framing with a photograph", async ({ app }) => {
  await app.launch({ rows: { rigs: RIGS } });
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
  await selectRig(app, /Samyang/);
  await app.saveScreenshot("framing-135mm");
  await selectRig(app, /EdgeHD/);
  await app.saveScreenshot("framing-2800mm");
  await app.pressButton(/^Change rig/);
  await app.saveScreenshot("framing-rigs");
});
