import { screen } from "@testing-library/react-native";

import { pressButton, renderApp } from "../support/renderApp";
import { selectSearchResult } from "../support/skySearch";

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
});
