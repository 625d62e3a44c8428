import { act, fireEvent, screen } from "@testing-library/react-native";

import { openTab, pressButton, renderApp, typeText } from "./renderApp";
import { createRig } from "./rigs";
import { openObject } from "./tonight";
import type { FakeServices } from "../../dev/fakeServices";
import type { Scenario } from "../../dev/scenario";

/** Launches the app, by default with the rig of `createRig`, and frames the object named `title`. */
export async function renderNewFrame(title: string, scenario: Scenario = {}) {
  const services = await renderApp({
    ...scenario,
    rows: { rigs: [createRig()], ...scenario.rows },
  });
  await openObject(title);
  await pressButton("Frame");
  return services;
}

/** Opens the frame whose row in the Plan tab matches `summary`. */
export async function openSavedFrame(summary: RegExp = /PA \d/) {
  await openTab("Plan");
  await pressButton(summary);
}

export async function slideAngle(paDeg: number) {
  const slider = await screen.findByLabelText("Rotate the frame");
  await act(async () => {
    fireEvent(slider, "slidingStart");
    fireEvent(slider, "valueChange", paDeg);
    fireEvent(slider, "slidingComplete", paDeg);
  });
}

export async function typeAngle(text: string) {
  await pressButton(/^Position angle/);
  await typeText("Degrees east of north", text);
  await pressButton("Set angle");
}

/** Shares the open frame in the remembered format, and returns the text of the file. */
export async function sendFrame(services: FakeServices) {
  await pressButton("Send");
  await pressButton("Share file");
  await pressButton("Close");
  return services.fileExchange.sharedFiles.at(-1).text;
}
