import { act, screen } from "@testing-library/react-native";

import { openTab, pressButton, renderApp, typeText } from "../support/renderApp";

async function selectSearchResult(query, resultName) {
  await openTab("Sky");
  await pressButton("Search the sky");
  await typeText("Name or catalogue number", query);
  await pressButton(resultName);
}

describe("Sky", () => {
  it("acceptance check 10: scrubbing ten years updates the date and moves the Moon", async () => {
    await renderApp({ now: "2027-10-07T20:00:00-06:00" });
    await selectSearchResult("moon", "Moon");
    expect(screen.getByLabelText("Altitude: 25° S")).toBeOnTheScreen();

    await pressButton("Time controls");
    await pressButton("Year");
    for (let yearCount = 0; yearCount < 10; yearCount++) await pressButton("Forward one year");

    expect(screen.getByText("Wed 7 Oct 2037")).toBeOnTheScreen();
    expect(screen.getByLabelText("Altitude: −20° NW")).toBeOnTheScreen();
  });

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
