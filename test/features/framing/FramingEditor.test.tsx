import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { listFrames } from "@/storage/frameRepository";

import {
  openSavedFrame,
  renderNewFrame,
  sendFrame,
  slideAngle,
  typeAngle,
} from "../../support/framing";
import { createProject } from "../../support/projects";
import { pressButton, renderApp } from "../../support/renderApp";
import { createRig, createSavedFrame, SEESTAR_S50_OPTICS } from "../../support/rigs";

const SAVED_MOSAIC = createSavedFrame({ mosaicCols: 2, mosaicRows: 2 });

async function renderSavedFrame(frame, { rigs = [createRig()], billing = "free" } = {}) {
  const services = await renderApp({ states: { billing }, rows: { rigs, frames: [frame] } });
  await openSavedFrame();
  return services;
}

describe("position angle", () => {
  it("accepts a typed negative angle with a decimal comma", async () => {
    const services = await renderSavedFrame(createSavedFrame());
    await typeAngle("-12,5");
    expect(await sendFrame(services)).toContain("PA 347.5°");
  });

  it("exports a slider value that changes without a slide", async () => {
    const services = await renderSavedFrame(createSavedFrame());
    await act(async () => fireEvent(screen.getByLabelText("Rotate the frame"), "valueChange", 18));
    expect(await sendFrame(services)).toContain("PA 18°");
  });

  it("follows the object's long axis after Best fit", async () => {
    await renderSavedFrame(createSavedFrame());
    await pressButton("Best fit");
    expect(screen.getByLabelText("Position angle: 125°")).toBeOnTheScreen();
  });

  it("determines the stated fit", async () => {
    await renderSavedFrame(createSavedFrame());
    expect(screen.getByText("Cropped at this angle")).toBeOnTheScreen();
    await slideAngle(125);
    expect(screen.getByText("Fills 94% of your frame")).toBeOnTheScreen();
  });

  it("has a note for a smart telescope", async () => {
    await renderNewFrame("Andromeda Galaxy", { rows: { rigs: [createRig(SEESTAR_S50_OPTICS)] } });
    expect(await screen.findByText(/^The Seestar S50’s camera is built in/)).toBeOnTheScreen();
  });

  it("is typed on a keyboard with a minus key", async () => {
    await renderSavedFrame(createSavedFrame());
    await pressButton(/^Position angle/);
    expect(await screen.findByLabelText("Degrees east of north")).toHaveProp(
      "keyboardType",
      Platform.select({ ios: "numbers-and-punctuation", android: "numeric" }),
    );
  });

  it("does not carry over to the next frame opened", async () => {
    const m33Frame = createSavedFrame({ dsoId: "M 33", centerRa: 23.46, centerDec: 30.66 });
    const services = await renderNewFrame("Andromeda Galaxy", { rows: { frames: [m33Frame] } });
    await slideAngle(90);
    await pressButton("Save");
    await pressButton("Back");
    await pressButton("Back");

    await openSavedFrame(/PA 0°/);
    expect(screen.getByLabelText("Position angle: 0°")).toBeOnTheScreen();
    expect(await sendFrame(services)).toMatch(/^Target: M 33\n.*PA 0°/);
  });
});

describe("centre", () => {
  it("returns to the object after Recentre", async () => {
    await renderSavedFrame(createSavedFrame({ centerRa: 12, centerDec: 40 }));
    await pressButton("Recentre");
    expect(screen.getByLabelText("RA (J2000): 00h 42m 44s")).toBeOnTheScreen();
  });

  it("exports the same J2000 coordinates ten years later", async () => {
    const services = await renderNewFrame("Orion Nebula");
    const text = await sendFrame(services);
    await act(async () => services.clock.setNow("2037-10-07T17:00:00-06:00"));
    expect(text).toContain("Centre (J2000): RA 05h 35m");
    expect(await sendFrame(services)).toBe(text);
  });
});

describe("saving", () => {
  it("updates the same frame on a second save", async () => {
    const { userDatabase } = await renderNewFrame("Andromeda Galaxy");
    await pressButton("Save");
    await slideAngle(30);
    await pressButton("Save");
    expect(await listFrames(userDatabase)).toMatchObject([{ dsoId: "M 31", paDeg: 30 }]);
  });

  it("stores a changed grid as a new frame when a project uses the old one", async () => {
    const project = createProject({ frameId: SAVED_MOSAIC.id, mosaicCols: 2, mosaicRows: 2 });
    const { userDatabase } = await renderApp({
      states: { billing: "active" },
      rows: { frames: [SAVED_MOSAIC], projects: [project] },
    });
    await openSavedFrame();
    await pressButton("Single");
    await pressButton("Save");
    expect(await listFrames(userDatabase)).toMatchObject([{ mosaicCols: 1 }, SAVED_MOSAIC]);
  });

  it("asks before leaving with unsaved changes", async () => {
    await renderSavedFrame(createSavedFrame());
    await slideAngle(30);
    await pressButton("Back");
    expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
  });

  it("keeps the changes when the write fails", async () => {
    const { userDatabase } = await renderSavedFrame(createSavedFrame());
    await slideAngle(30);
    await userDatabase.executeScript("PRAGMA query_only = ON");
    await pressButton("Save");
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Position angle: 30°")).toBeOnTheScreen();
  });
});

describe("rig", () => {
  it.each([
    ["deleted", []],
    ["edited", [createRig({ focalMm: 800 })]],
  ])("keeps the saved field when the rig was %s", async (_, rigs) => {
    const services = await renderSavedFrame(createSavedFrame(), { rigs });
    expect(await sendFrame(services)).toContain("Rig: FRA400\nField: 3.37° × 2.25°");
  });

  it("exports the field of the rig chosen for the frame", async () => {
    const lens = createRig({ id: "lens", name: "Lens", focalMm: 135, isActive: false });
    const services = await renderSavedFrame(createSavedFrame(), { rigs: [createRig(), lens] });
    await pressButton(/^Change rig/);
    await pressButton(/Lens/);
    expect(await sendFrame(services)).toContain("Rig: Lens\nField: 9.97° × 6.66°");
  });
});

describe("mosaics", () => {
  it("are locked for a free user", async () => {
    await renderSavedFrame(createSavedFrame());
    expect(screen.getByLabelText("Mosaic, locked, for subscribers")).toBeOnTheScreen();
  });

  it("export the edited grid and overlap", async () => {
    const services = await renderSavedFrame(SAVED_MOSAIC, { billing: "active" });
    await pressButton("Mosaic");
    await pressButton("Add a column");
    await act(async () => fireEvent(screen.getByLabelText("Overlap"), "valueChange", 10));
    await pressButton("Done");
    expect(await sendFrame(services)).toContain("Mosaic: 3 × 2 panels, 10% overlap");
  });

  it("can be sent but not edited after a lapse", async () => {
    const services = await renderSavedFrame(SAVED_MOSAIC, { billing: "lapsed" });
    expect(screen.queryByLabelText(/^(Rotate the frame|Change rig.*|Saved?)$/)).toBeNull();
    expect(await sendFrame(services)).toContain("Mosaic: 2 × 2 panels");
  });

  it("lock while open on a lapse, and keep their edits for the renewal", async () => {
    const { billing } = await renderSavedFrame(SAVED_MOSAIC, { billing: "active" });
    await pressButton("Mosaic");
    await pressButton("Add a column");

    await act(async () => billing.setState("lapsed"));
    expect(screen.queryByLabelText("Add a column")).toBeNull();
    await act(async () => billing.setState("active"));
    expect(screen.getByLabelText("3 columns")).toBeOnTheScreen();
  });

  it("stay unchanged when a single frame is saved from them after a lapse", async () => {
    const { userDatabase } = await renderSavedFrame(SAVED_MOSAIC, { billing: "lapsed" });
    await pressButton("New single frame");
    await pressButton("Save");
    expect(await listFrames(userDatabase)).toMatchObject([{ mosaicCols: 1 }, SAVED_MOSAIC]);
  });
});
