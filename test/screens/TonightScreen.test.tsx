import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { RED_PALETTE } from "@/theme/palettes";

import { openTab, pressButton, renderApp, restartApp, typeText } from "../support/renderApp";
import { createRig } from "../support/rigs";
import { createSite, FRANKFURT, SYDNEY, TROMSO } from "../support/sites";
import { findTargetCards } from "../support/tonight";

const ROME_AT_0130 = {
  now: "2026-08-26T01:30:00+02:00",
  rows: { sites: [createSite({ lat: 41.9, lon: 12.5, tz: "Europe/Rome" })] },
};

async function expectFirstCard(expectedText: RegExp) {
  await waitFor(() =>
    expect(screen.getAllByTestId("target-card")[0]).toHaveTextContent(expectedText),
  );
}

async function applyFiltersWithoutMatches() {
  await pressButton("Filters");
  await pressButton("Planetary nebulae");
  await pressButton("1°");
  await pressButton("Show 0 targets");
}

describe("night", () => {
  test("shows the night in progress when opened after midnight", async () => {
    await renderApp(ROME_AT_0130);

    expect(await screen.findByText("Tue 25 Aug")).toBeOnTheScreen();
    expect(screen.getByText(/^Dark .*–04:4[6-9]$/)).toBeOnTheScreen();
  });

  test("ranks the remaining time until Whole night is pressed", async () => {
    await renderApp(ROME_AT_0130);
    await expectFirstCard(/3\.3 h/);

    await pressButton("Whole night");

    await expectFirstCard(/7\.2 h/);
  });

  test("advances to the coming night when the window ends", async () => {
    const { clock } = await renderApp(ROME_AT_0130);

    await act(async () => clock.setNow("2026-08-26T05:00:00+02:00"));

    expect(await screen.findByText("Wed 26 Aug")).toBeOnTheScreen();
  });

  test("leaves a picked night once it has ended", async () => {
    const { clock } = await renderApp();
    await pressButton("Next night");

    await act(async () => clock.setNow("2027-10-09T09:00:00-06:00"));

    expect(await screen.findByText("Sat 9 Oct")).toBeOnTheScreen();
  });

  test("ranks the date that the picker returns", async () => {
    await renderApp();
    await pressButton(/^Choose a date/);

    fireEvent(
      screen.UNSAFE_getByProps({ mode: "date", isVisible: true }),
      "confirm",
      new Date(2028, 3, 24, 23, 30),
    );

    expect(await screen.findByText("Night of Mon 24 Apr 2028")).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText("Andromeda Galaxy")).not.toBeOnTheScreen());
  });

  test("names the site's zone when the phone is in another", async () => {
    await renderApp({ phoneTimeZone: "Europe/London" });

    expect(await screen.findByText("Denver time (UTC−6)")).toBeOnTheScreen();
  });

  test("shows the nautical banner when the Sun stays above -18 degrees", async () => {
    await renderApp({ now: "2020-06-16T18:00:00+02:00", rows: { sites: [createSite(FRANKFURT)] } });

    expect(await screen.findByText(/uses nautical twilight/)).toBeOnTheScreen();
  });

  test("attributes an empty list to daylight under the midnight sun", async () => {
    await renderApp({ now: "2021-07-16T18:00:00+02:00", rows: { sites: [createSite(TROMSO)] } });

    expect(await screen.findByText("It stays too light")).toBeOnTheScreen();
    expect(screen.queryByText(/horizon/)).not.toBeOnTheScreen();
  });
});

describe("forecast", () => {
  test("shows clear hours beside geometric hours when they differ", async () => {
    await renderApp();

    await expectFirstCard(/7 of 9\.5 h clear/);
  });

  test("reports a cloudy night", async () => {
    await renderApp({ states: { forecast: "cloudy" } });

    expect(await screen.findByText("Cloudy night")).toBeOnTheScreen();
  });

  test("ranks on geometry with a notice once the forecast is 24 hours old", async () => {
    const { clock, forecast } = await renderApp({ states: { forecast: "cloudy" } });
    await screen.findByText("Cloudy night");

    forecast.setState("offline");
    await act(async () => clock.setNow("2027-10-08T17:30:00-06:00"));

    expect(await screen.findByText(/ranked on geometry/)).toBeOnTheScreen();
    await expectFirstCard(/h usable/);
  });
});

describe("filters", () => {
  test("lists only the selected type", async () => {
    await renderApp();

    await pressButton("Filters");
    await pressButton("Planetary nebulae");

    await expectFirstCard(/Planetary nebula/);
    for (const card of await findTargetCards()) expect(card).toHaveTextContent(/Planetary nebula/);
  });

  test("offers to clear filters that empty the list", async () => {
    await renderApp();
    await applyFiltersWithoutMatches();

    await pressButton("Clear filters");

    await expectFirstCard(/Andromeda Galaxy/);
  });

  test("excludes a target that overflows the active rig", async () => {
    await renderApp({ rows: { rigs: [createRig({ focalMm: 2000 })] } });
    await expectFirstCard(/Andromeda Galaxy/);

    await pressButton("Fits my rig");

    await expectFirstCard(/Pacman Nebula/);
  });

  test("keeps Fits my rig after a restart", async () => {
    const services = await renderApp({ rows: { rigs: [createRig({ focalMm: 2000 })] } });
    await pressButton("Fits my rig");

    await restartApp(services);

    await expectFirstCard(/Pacman Nebula/);
  });

  test("hides galaxies and dust from the notice under a full Moon", async () => {
    await renderApp({ now: "2027-10-15T17:00:00-06:00" });
    await screen.findByText("Andromeda Galaxy");

    await pressButton("Hide them");

    await waitFor(() => expect(screen.queryByText("Andromeda Galaxy")).not.toBeOnTheScreen());
    expect(screen.getByText("Heart Nebula")).toBeOnTheScreen();
  });

  test("suspends an advanced filter when the subscription lapses", async () => {
    const { billing } = await renderApp({ states: { billing: "active" } });
    await pressButton("Filters");
    await typeText("Any constellation", "trian");
    await pressButton("Triangulum");
    await expectFirstCard(/Triangulum Galaxy/);

    await act(async () => billing.setState("lapsed"));

    await expectFirstCard(/Andromeda Galaxy/);
  });
});

describe("all objects", () => {
  const findAllChip = (busy: boolean) => screen.findByRole("button", { name: "All", busy });

  /** M 32 ranks high and is not a top target, so it marks the complete list. */
  async function renderAllObjects() {
    await renderApp();
    await pressButton("All");
    await screen.findByText("M 32");
  }

  test("replaces the top targets with the whole tier", async () => {
    await renderApp();
    await findTargetCards();
    expect(screen.queryByText("M 32")).not.toBeOnTheScreen();

    await pressButton("All");

    expect(await screen.findByText("M 32")).toBeOnTheScreen();
    expect(await findAllChip(false)).toBeOnTheScreen();
  });

  test("shows the top targets and a busy chip until the ranking completes", async () => {
    await renderApp();
    await findTargetCards();

    fireEvent.press(await findAllChip(false));

    expect(screen.getByRole("button", { name: "All" })).toBeBusy();
    expect(screen.getByText("Andromeda Galaxy")).toBeOnTheScreen();
  });

  test("reports no empty result until the ranking completes", async () => {
    await renderApp();
    await applyFiltersWithoutMatches();

    fireEvent.press(await findAllChip(false));

    expect(screen.getByText("Ranking targets…")).toBeOnTheScreen();
  });

  test("withdraws an empty result as soon as the filters are cleared", async () => {
    await renderAllObjects();
    await applyFiltersWithoutMatches();

    fireEvent.press(await screen.findByRole("button", { name: "Clear filters" }));

    expect(screen.getByText("Ranking targets…")).toBeOnTheScreen();
  });

  test("shows no match count until the ranking completes", async () => {
    await renderApp();
    await pressButton("Filters");
    await pressButton("Planetary nebulae");
    await pressButton(/^Show \d+ targets/);

    fireEvent.press(await findAllChip(false));
    fireEvent.press(screen.getByRole("button", { name: "Filters" }));

    expect(screen.getByText("1 filter: counting targets…")).toBeOnTheScreen();
    expect(screen.getByText("Show targets")).toBeOnTheScreen();
  });

  test("discards its previous list while the top targets are selected", async () => {
    await renderAllObjects();
    await pressButton("Top targets");

    fireEvent.press(await findAllChip(false));

    expect(screen.queryByText("M 32")).not.toBeOnTheScreen();
  });

  test("keeps its previous list with a busy chip while another night is ranked", async () => {
    await renderAllObjects();

    fireEvent.press(screen.getByRole("button", { name: "Next night" }));

    expect(screen.getByRole("button", { name: "All" })).toBeBusy();
    expect(screen.getByText("M 32")).toBeOnTheScreen();
  });

  test("ranks again over a saved horizon", async () => {
    await renderAllObjects();
    await openTab("Menu");
    await pressButton(/^Horizon/);
    await pressButton("Set all");
    await pressButton("Set all to 30°");

    await pressButton("Save horizon");
    await openTab("Tonight");

    await findAllChip(false);
    expect(screen.getByRole("button", { name: /^Triangulum Galaxy/ })).toHaveTextContent(/9\.1 h/);
  });

  test("drops the previous site's list when the site changes", async () => {
    const sydney = createSite({ ...SYDNEY, id: "sydney", isActive: false });
    await renderApp({ rows: { sites: [createSite(), sydney] } });
    await pressButton("All");
    await screen.findByText("M 32");
    await pressButton("Site: Boulder");

    await pressButton(/^Sydney/);

    expect(screen.getByLabelText("Site: Sydney")).toBeOnTheScreen();
    expect(screen.queryByText("M 32")).not.toBeOnTheScreen();
  });
});

test("keeps red mode after a restart", async () => {
  const services = await renderApp();
  await pressButton("Red mode");

  await restartApp(services);

  expect(await screen.findByRole("heading", { name: "Tonight" })).toHaveStyle({
    color: RED_PALETTE.title,
  });
});

test("requests the system's dark keyboard and date picker", async () => {
  await renderApp({ settings: { isRedMode: true } });

  await pressButton("Search");

  expect(screen.getByLabelText("Name or catalogue number")).toHaveProp(
    "keyboardAppearance",
    "dark",
  );
  expect(screen.UNSAFE_getByProps({ mode: "date" }).props.themeVariant).toBe("dark");
});
