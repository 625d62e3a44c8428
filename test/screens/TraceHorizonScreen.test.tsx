import { screen } from "@testing-library/react-native";

import { listHorizonProfiles } from "@/storage/siteRepository";

import { startSensors, turnDevice } from "../support/pointing";
import { openTab, pressButton, renderApp } from "../support/renderApp";

async function openTraceHorizon(scenario) {
  const services = await renderApp(scenario);
  await openTab("Menu");
  await pressButton(/^Horizon/);
  await startSensors(/Trace my horizon/);
  return services;
}

async function traceSkyline(services, altDeg, [startAzDeg, ...azimuthsDeg]) {
  await turnDevice(services, { azDeg: startAzDeg, altDeg });
  await pressButton("Start tracing");
  for (const azDeg of azimuthsDeg) await turnDevice(services, { azDeg, altDeg });
}

async function saveTrace({ userDatabase }) {
  await pressButton("Review");
  await pressButton("Save horizon");
  const [profile] = await listHorizonProfiles(userDatabase);
  return profile.altitudesDeg;
}

test("a full turn fills the 36 values, which the Horizon editor saves", async () => {
  const services = await openTraceHorizon();

  await traceSkyline(services, 25, [5, 125, 245, 5]);

  expect(await saveTrace(services)).toEqual(Array(36).fill(25));
});

test("a partial sweep leaves the other directions unchanged", async () => {
  const services = await openTraceHorizon();

  await traceSkyline(services, 30, [15, 45]);

  expect(screen.getByText("3 of 36 traced")).toBeOnTheScreen();
  expect(await saveTrace(services)).toEqual([0, 0, 30, 30, 30, ...Array(31).fill(0)]);
});

test("records nothing while paused", async () => {
  const services = await openTraceHorizon();
  await traceSkyline(services, 30, [15, 45]);

  await pressButton("Pause");
  await turnDevice(services, { azDeg: 150, altDeg: 30 });

  expect(screen.getByText("3 of 36 traced")).toBeOnTheScreen();
});

test("asks before discarding a trace", async () => {
  const services = await openTraceHorizon();
  await traceSkyline(services, 30, [15, 45]);

  await pressButton("Back");

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

test("offers the Horizon editor instead on a device without sensors", async () => {
  await openTraceHorizon({ states: { motion: "unavailable" } });

  expect(screen.queryByRole("button", { name: "Start tracing" })).toBeNull();
  expect(screen.getByRole("button", { name: "Set it by hand" })).toBeOnTheScreen();
});
