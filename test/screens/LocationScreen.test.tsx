import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import type { LocationResult } from "@/services/location";
import { listSites } from "@/storage/siteRepository";

import { fillFields } from "../support/formActions";
import {
  createTestServices,
  launchApp,
  pressButton,
  renderApp,
  typeText,
} from "../support/renderApp";

const FRESH_INSTALL = { rows: { sites: [] } };
const SEARCH_LABEL = "Town, city or coordinates";

describe("device position", () => {
  test("is not requested at launch", async () => {
    const services = await createTestServices(FRESH_INSTALL);
    const requestPosition = jest.spyOn(services.location, "requestPosition");

    await launchApp(services);
    await screen.findByText("Know what to shoot tonight");

    expect(requestPosition).not.toHaveBeenCalled();
  });

  test("is saved with the nearest place's name and the zone of the position", async () => {
    const { userDatabase } = await renderApp({ ...FRESH_INSTALL, phoneTimeZone: "Europe/Rome" });

    await pressButton("Use my location");
    await pressButton("Save site");

    expect(await listSites(userDatabase)).toMatchObject([
      { name: "Boulder", lat: 40.015, lon: -105.2705, elevationM: 1624, tz: "America/Denver" },
    ]);
  });

  test.each([
    ["denied", "Location not shared"],
    ["blocked", "Location access is off"],
    ["servicesOff", "Location services are off"],
    ["timeout", "No position yet"],
    ["unavailable", "Position unavailable"],
  ] as const)("shows the %s state and saves no site", async (location, expectedTitle) => {
    const { userDatabase } = await renderApp({ ...FRESH_INSTALL, states: { location } });

    await pressButton("Use my location");

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(await listSites(userDatabase)).toEqual([]);
  });

  test("offers the system settings after a permanent denial", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    await renderApp({ ...FRESH_INSTALL, states: { location: "blocked" } });
    await pressButton("Use my location");

    await pressButton("Open settings");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test("is discarded when it arrives after the user has opened search", async () => {
    const { location } = await renderApp(FRESH_INSTALL);
    let resolveRequest: (result: LocationResult) => void;
    jest
      .spyOn(location, "requestPosition")
      .mockReturnValue(new Promise((resolve) => (resolveRequest = resolve)));
    await pressButton("Use my location");
    await pressButton("Search for a place");

    await act(async () =>
      resolveRequest({ status: "found", position: { lat: 40, lon: -105 }, elevationM: 0 }),
    );

    expect(screen.queryByText("Confirm your site")).not.toBeOnTheScreen();
  });
});

describe("place search", () => {
  test("accepts a pasted coordinate pair", async () => {
    const { userDatabase } = await renderApp(FRESH_INSTALL);
    await pressButton("Search for a place");

    await typeText(SEARCH_LABEL, "40.02 N 105.27 W");
    await pressButton(/Use these coordinates/);
    await pressButton("Save site");

    expect(await listSites(userDatabase)).toMatchObject([{ lat: 40.02, lon: -105.27 }]);
  });

  test("shows the no-match state", async () => {
    await renderApp(FRESH_INSTALL);
    await pressButton("Search for a place");

    await typeText(SEARCH_LABEL, "xyzzy");

    expect(await screen.findByText("No place found")).toBeOnTheScreen();
  });

  test("reports a gazetteer that fails to open", async () => {
    const { databaseFiles } = await renderApp(FRESH_INSTALL);
    await pressButton("Search for a place");
    jest.spyOn(databaseFiles, "openBundledDatabase").mockRejectedValue(new Error("disk is full"));

    await typeText(SEARCH_LABEL, "boulder");

    expect(await screen.findByText("Places did not load")).toBeOnTheScreen();
  });
});

describe("typed coordinates", () => {
  const SANTIAGO = { lat: -33.45, lon: -70.67, tz: "America/Santiago" };

  test.each([
    ["decimal commas", "52,23", "21,01", [], { lat: 52.23, lon: 21.01, tz: "Europe/Warsaw" }],
    ["minus signs", "-33.45", "-70.67", [], SANTIAGO],
    ["the hemisphere controls", "33.45", "70.67", ["South", "West"], SANTIAGO],
  ])("are saved from %s", async (_, latText, lonText, hemispheres, expectedSite) => {
    const { userDatabase } = await renderApp(FRESH_INSTALL);
    await pressButton("Enter coordinates");

    await fillFields({ Latitude: latText, Longitude: lonText });
    for (const hemisphere of hemispheres) await pressButton(hemisphere);
    await pressButton("Continue");
    await pressButton("Save site");

    expect(await listSites(userDatabase)).toMatchObject([expectedSite]);
  });

  test("show their time zone when no town is near", async () => {
    await renderApp(FRESH_INSTALL);
    await pressButton("Enter coordinates");

    await fillFields({ Latitude: "37.6", Longitude: "110" });

    expect(await screen.findByText("Remote, on Shanghai time (UTC+8)")).toBeOnTheScreen();
  });

  test("are required, so blank fields never become 0, 0", async () => {
    await renderApp(FRESH_INSTALL);
    await pressButton("Enter coordinates");

    await pressButton("Continue");

    expect(screen.getByText("Enter a latitude from 0 to 90°")).toBeOnTheScreen();
    expect(screen.getByText("Enter a longitude from 0 to 180°")).toBeOnTheScreen();
  });
});
