import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { COMPASS_CALIBRATION_RECORD } from "@/storage/compassCalibrationRecord";
import { loadRecord, saveRecord } from "@/storage/storedRecord";

import { openPointMode, runSensors, turnDevice } from "../support/pointing";
import { MOONLESS_NIGHT, MOONLIT_EVENING } from "../support/pointingScenario";
import { pressButton, typeText } from "../support/renderApp";

const COMPASS_ERROR_DEG = 25;

/** Points at `position` with a compass that has been wrong since the screen opened. */
function aimWithCompassError(services, { azDeg, altDeg }) {
  return turnDevice(services, { azDeg: azDeg + COMPASS_ERROR_DEG, altDeg });
}

async function selectAndromeda() {
  await pressButton("Find a target");
  await typeText("Name or catalogue number", "m31");
  await pressButton(/Andromeda Galaxy/);
}

describe("heading", () => {
  test("corrects the compass for magnetic declination", async () => {
    const { motion } = await openPointMode();

    motion.setDirection({ azDeg: 90.4, altDeg: 40 });
    await runSensors();

    expect(screen.getByText("E 98° · Alt 40°")).toBeOnTheScreen();
    expect(screen.getByText("North found")).toBeOnTheScreen();
  });

  test("holds the heading and says so during a magnetic disturbance", async () => {
    const { motion } = await openPointMode();

    motion.setDisturbance(40);
    await runSensors();

    expect(screen.getByText("S 188° · Alt 30°")).toBeOnTheScreen();
    expect(screen.getByText("Ignoring compass")).toBeOnTheScreen();
  });
});

describe("calibration", () => {
  test("stores the offset of a Moon tap", async () => {
    const services = await openPointMode();
    await aimWithCompassError(services, MOONLIT_EVENING.moon);

    await pressButton("Tap the Moon");
    await pressButton("It is centred");

    expect(await loadRecord(COMPASS_CALIBRATION_RECORD)).toEqual({
      offsetDeg: expect.closeTo(-COMPASS_ERROR_DEG, 0),
      setAt: "2027-10-08T03:00:00.000Z",
      source: "moon",
    });
  });

  test("aligns on a bright star while the Moon is down", async () => {
    const services = await openPointMode({ now: MOONLESS_NIGHT.now });
    await aimWithCompassError(services, MOONLESS_NIGHT.capella);

    await pressButton("Tap Saturn");
    await pressButton("Capella");
    await pressButton("It is centred");
    await runSensors();

    expect(screen.getByText("NE 64° · Alt 55°")).toBeOnTheScreen();
  });

  test("keeps an alignment made while the compass was ignored when the screen reopens", async () => {
    const services = await openPointMode();
    await aimWithCompassError(services, MOONLIT_EVENING.moon);
    services.motion.setDisturbance(-COMPASS_ERROR_DEG);
    await runSensors(5000);
    await pressButton("Tap the Moon");
    await pressButton("It is centred");

    await pressButton("Back");
    await pressButton("Point mode");
    await runSensors();

    expect(screen.getByText("SW 203° · Alt 22°")).toBeOnTheScreen();
  });

  test("refuses an alignment at the wrong altitude", async () => {
    const services = await openPointMode();
    await turnDevice(services, { azDeg: 200, altDeg: 60 });

    await pressButton("Tap the Moon");
    await pressButton("It is centred");

    expect(screen.getByText("That is not the Moon. Aim lower and tap again.")).toBeOnTheScreen();
    expect(await loadRecord(COMPASS_CALIBRATION_RECORD)).toBeNull();
  });

  test.each([
    ["applies an offset stored the same night", "2027-10-08T01:00:00.000Z", "S 168° · Alt 30°"],
    [
      "ignores an offset stored on an earlier night",
      "2027-10-07T03:00:00.000Z",
      "S 188° · Alt 30°",
    ],
  ])("%s", async (_title, setAt, expectedReadout) => {
    await saveRecord(COMPASS_CALIBRATION_RECORD, { offsetDeg: -20, setAt, source: "moon" });

    await openPointMode();

    expect(screen.getByText(expectedReadout)).toBeOnTheScreen();
  });

  test("Recalibrate discards the offset and accepts an ignored compass", async () => {
    const setAt = "2027-10-08T01:00:00.000Z";
    await saveRecord(COMPASS_CALIBRATION_RECORD, { offsetDeg: -20, setAt, source: "moon" });
    const { motion } = await openPointMode();
    motion.setDisturbance(40);
    await runSensors();

    await pressButton("Recalibrate");
    await runSensors();

    expect(screen.getByText("SW 228° · Alt 30°")).toBeOnTheScreen();
    expect(await loadRecord(COMPASS_CALIBRATION_RECORD)).toMatchObject({
      offsetDeg: 0,
      source: "auto",
    });
  });
});

test("guides the user to a selected target", async () => {
  const services = await openPointMode();
  await selectAndromeda();

  await turnDevice(services, { azDeg: 109.5, altDeg: 35 });
  expect(screen.getByText("40° left · 14° up")).toBeOnTheScreen();

  await turnDevice(services, { azDeg: 70, altDeg: 49 });
  expect(screen.getByText("On target")).toBeOnTheScreen();
});

test("stops the sensors and the camera while another screen has focus", async () => {
  const { motion } = await openPointMode();
  await pressButton("Camera background");
  await selectAndromeda();

  await pressButton("Details");
  expect(motion.getSubscriberCount()).toBe(0);
  expect(screen.queryByTestId("camera-preview", { includeHiddenElements: true })).toBeNull();

  await pressButton("Back");
  expect(motion.getSubscriberCount()).toBe(1);
  expect(screen.getByTestId("camera-preview")).toBeOnTheScreen();
});

describe("fallbacks", () => {
  test.each([
    ["unavailable", /lacks the gyroscope or compass/],
    ["silent", /sensors are not responding/],
  ])("shows the drag-only dome when the sensors are %s", async (motion, expectedNotice) => {
    await openPointMode({ states: { motion } });
    await runSensors();

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
    expect(screen.getByLabelText("The sky. Drag to look around.")).toBeOnTheScreen();
  });

  test("offers the system settings when motion permission is permanently denied", async () => {
    await openPointMode({ states: { motion: "blocked" } });

    await pressButton("Settings");

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test("follows the device once a denied permission is granted", async () => {
    const { motion } = await openPointMode({ states: { motion: "denied" } });
    motion.setState("granted");

    await pressButton("Allow");
    await runSensors();

    expect(screen.getByText("North found")).toBeOnTheScreen();
  });

  test("keeps following the device when camera permission is denied", async () => {
    await openPointMode({ states: { camera: "denied" } });

    await pressButton("Camera background");

    expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();
    expect(screen.queryByTestId("camera-preview")).toBeNull();
    expect(screen.getByText("North found")).toBeOnTheScreen();
  });
});
