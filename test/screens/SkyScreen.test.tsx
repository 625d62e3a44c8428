import { act, screen } from "@testing-library/react-native";

import { openTab, pressButton, renderApp } from "../support/renderApp";
import { selectSearchResult } from "../support/skySearch";

const AFTERNOON = "2027-10-07T14:00:00-06:00";

describe("selection", () => {
  it("gives the rise time of a result below the horizon", async () => {
    await renderApp({ now: "2027-10-07T20:00:00-06:00" });
    await selectSearchResult("sirius", /Sirius/);
    expect(screen.getByText("Below your horizon. Rises at 01:39")).toBeOnTheScreen();
  });

  it("clears a selected pro object when the subscription lapses", async () => {
    const { billing } = await renderApp({ states: { billing: "active" } });
    await selectSearchResult("ngc 7803", /NGC 7803/);
    expect(screen.getByRole("heading", { name: "NGC 7803" })).toBeOnTheScreen();

    await act(async () => billing.setState("lapsed"));

    expect(screen.queryByRole("heading", { name: "NGC 7803" })).toBeNull();
  });
});

describe("Show in sky", () => {
  it("moves to the object's peak on the selected night", async () => {
    await renderApp({ now: AFTERNOON });
    await pressButton("Next night");
    await selectSearchResult("m31", /Andromeda Galaxy/);
    await pressButton("Details");

    await pressButton("Show in sky");

    expect(await screen.findByText("Sat 9 Oct 2027")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Altitude: 89°/)).toBeOnTheScreen();
  });

  it("moves from daylight to the object's peak tonight", async () => {
    await renderApp({ now: AFTERNOON });
    await selectSearchResult("m31", /Andromeda Galaxy/);
    await pressButton("Details");

    await pressButton("Show in sky");

    expect(await screen.findByLabelText(/^Altitude: 89°/)).toBeOnTheScreen();
  });

  it("returns from a scrubbed time to the clock after dusk", async () => {
    await renderApp({ now: "2027-10-07T21:00:00-06:00" });
    await openTab("Sky");
    await pressButton("Forward one hour");
    await selectSearchResult("m31", /Andromeda Galaxy/);
    await pressButton("Details");

    await pressButton("Show in sky");

    expect(await screen.findByRole("button", { name: "Now" })).toBeSelected();
  });
});

describe("darkness shortcut", () => {
  it("moves a daytime sky to the start of the imaging window", async () => {
    await renderApp({ now: AFTERNOON });
    await openTab("Sky");

    await pressButton(/^See tonight/);

    expect(screen.getByText("20:04")).toBeOnTheScreen();
  });

  it("is absent once the imaging window has begun", async () => {
    await renderApp({ now: "2027-10-07T22:00:00-06:00" });
    await openTab("Sky");
    await screen.findByText("22:00");
    expect(screen.queryByText(/^See tonight/)).toBeNull();
  });
});

describe("Universe view button", () => {
  it("opens Universe view for a subscriber", async () => {
    await renderApp({ states: { billing: "active" } });
    await openTab("Sky");

    await pressButton("Open Universe view");

    expect(await screen.findByLabelText(/^A map of/)).toBeOnTheScreen();
  });

  it("is absent for a free user", async () => {
    await renderApp();
    await openTab("Sky");
    await screen.findByLabelText("Layers");
    expect(screen.queryByLabelText(/Universe view/)).toBeNull();
  });
});
