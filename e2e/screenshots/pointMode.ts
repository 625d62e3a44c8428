import { MOONLESS_NIGHT } from "../../test/support/pointingScenario";
import { test } from "../support/fixtures";
import { findTarget, openPointMode, openTraceHorizon, turnDevice } from "../support/motion";

test("Point mode", async ({ app, page }) => {
  await openPointMode(app);
  await app.getText("North found").waitFor();
  await app.saveScreenshot("point-mode");

  await app.pressButton("Tap the Moon");
  await app.saveScreenshot("point-mode-align");
  await turnDevice(app, 196, 22);
  await app.pressButton("It is centred");
  await app.saveScreenshot("point-mode-aligned");
  await app.pressButton("Recalibrate");

  await findTarget(app, "Andromeda Galaxy");
  await turnDevice(app, 110, 35);
  await app.saveScreenshot("point-mode-arrow");
  await turnDevice(app, 70, 49);
  await app.saveScreenshot("point-mode-on-target");

  await page.evaluate(() => devServices.motion.setDisturbance(40));
  await app.getText("Ignoring compass").waitFor();
  await app.saveScreenshot("point-mode-interference");
});

test("Point mode camera and fallbacks", async ({ app, page }) => {
  await openPointMode(app, { now: MOONLESS_NIGHT.now, states: { camera: "blocked" } });
  await app.getText("North found").waitFor();
  await app.pressButton("Camera background");
  await app.saveScreenshot("point-mode-camera-blocked");
  await page.evaluate(() => devServices.camera.setState("granted"));
  await app.pressButton("Camera background");
  await app.saveScreenshot("point-mode-camera");

  for (const state of ["blocked", "unavailable"] as const) {
    await app.pressButton("Back");
    await page.evaluate((motionState) => devServices.motion.setState(motionState), state);
    await app.pressButton("Point mode");
    await app.getText("Drag only").waitFor();
    await app.saveScreenshot(`point-mode-motion-${state}`);
  }
});

test("Trace my horizon", async ({ app, page }) => {
  await openTraceHorizon(app);
  await app.getText("North found").waitFor();
  await turnDevice(app, 180, 12);
  await app.saveScreenshot("trace-start");

  await app.pressButton("Start tracing");
  for (const [azDeg, altDeg] of [
    [215, 10],
    [235, 32],
    [255, 30],
    [270, 16],
    [285, 22],
  ]) {
    await turnDevice(app, azDeg, altDeg);
  }
  await app.saveScreenshot("trace-recording");
  for (const [azDeg, altDeg] of [
    [20, 6],
    [80, 25],
    [190, 12],
  ]) {
    await turnDevice(app, azDeg, altDeg);
  }
  await app.saveScreenshot("trace-complete");

  await app.pressButton("Review");
  await page.evaluate(() => devServices.motion.setState("unavailable"));
  await app.pressButton(/Trace my horizon/);
  await app.saveScreenshot("trace-unavailable");
});
