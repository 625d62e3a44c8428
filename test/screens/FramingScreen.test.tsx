import { screen } from "@testing-library/react-native";

import { openSavedFrame, renderNewFrame } from "../support/framing";
import { pressButton, renderApp } from "../support/renderApp";
import { createSavedFrame } from "../support/rigs";

describe("without a rig", () => {
  test("opens the rig form for a new frame", async () => {
    await renderNewFrame("Andromeda Galaxy", { rows: { rigs: [] } });

    expect(await screen.findByText("Before you frame")).toBeOnTheScreen();
  });

  test("opens the editor when the rig form is saved", async () => {
    await renderNewFrame("Andromeda Galaxy", { rows: { rigs: [] } });
    await pressButton("Seestar S50");

    await pressButton("Save rig");

    expect(await screen.findByLabelText("Rotate the frame")).toBeOnTheScreen();
  });

  test("opens the editor for a saved frame", async () => {
    await renderApp({ rows: { rigs: [], frames: [createSavedFrame()] } });

    await openSavedFrame();

    expect(await screen.findByLabelText("Rotate the frame")).toBeOnTheScreen();
  });
});
