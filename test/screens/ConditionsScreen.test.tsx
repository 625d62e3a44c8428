import { act, fireEvent, screen } from "@testing-library/react-native";
import { useEffect } from "react";
import { RefreshControl } from "react-native";

import { ConditionsScreen } from "@/screens/ConditionsScreen";
import type { ForecastReading } from "@/services/forecastSource";
import { parseForecastResponse } from "@/services/openMeteoResponse";
import { useNight } from "@/state/NightContext";

import type { Scenario } from "../../dev/scenario";
import { createHourSequence } from "../support/forecastHours";
import { createResponseBody } from "../support/forecastServer";
import {
  createTestServices,
  launchApp,
  openTab,
  pressButton,
  renderApp,
} from "../support/renderApp";
import { renderScreen } from "../support/renderScreen";
import { createSite } from "../support/sites";

const TROMSO = createSite({ lat: 69.66, lon: 18.82, tz: "Europe/Oslo" });

async function openConditions(scenario?: Scenario, fixedReadings: ForecastReading[] | null = null) {
  const services = await createTestServices(scenario);
  services.forecast.setFixedReadings(fixedReadings);
  await renderScreen(ConditionsScreen, services);
  return services;
}

/** Parses a three-day response in which each element's cloud cover is the hour of its label. */
function createLabelledReadings(firstDate: string, offsetSeconds: number) {
  const cloudPct = Array.from({ length: 72 }, (_, index) => index % 24);
  return parseForecastResponse(
    createResponseBody(`${firstDate}T00:00`, 72, offsetSeconds, { cloud_cover: cloudPct }),
    0,
  );
}

describe("forecast", () => {
  test("leads with the clear window", async () => {
    await openConditions();

    expect(await screen.findByText("21:00 – 04:00")).toBeOnTheScreen();
  });

  test("shows a null value as unknown", async () => {
    await openConditions({}, createHourSequence([{}, {}, {}, { precipProb: null }]));

    expect(await screen.findByLabelText(/^21:00: sky unknown, .*rain unknown/)).toBeOnTheScreen();
  });

  test("uses the units and clock of the settings", async () => {
    await openConditions(
      { settings: { units: "imperial", is24HourClock: false } },
      createHourSequence([{}, {}, {}]),
    );

    expect(await screen.findByLabelText(/^8pm: .*temperature 50°$/)).toBeOnTheScreen();
    expect(screen.getByText("Gusts up to 5 mph")).toBeOnTheScreen();
  });

  test("selects the night of the whole app from the week strip", async () => {
    await renderApp();
    await openTab("Conditions");

    await pressButton("Sun 10 Oct: 0.0 h clear and dark");

    expect(screen.getByText("Cloudy night")).toBeOnTheScreen();
    await openTab("Tonight");
    expect(await screen.findByText("Night of Sun 10 Oct 2027")).toBeOnTheScreen();
  });

  test("links to a source that has a URL", async () => {
    const services = await createTestServices();
    const attribution = { prefix: "Weather data by", name: "Example", url: "https://example.com/" };
    jest.spyOn(services.forecast, "getAttribution").mockReturnValue(attribution);

    await renderScreen(ConditionsScreen, services);

    expect(await screen.findByRole("link", { name: "Weather data by Example" })).toBeOnTheScreen();
  });
});

describe("refresh", () => {
  test("requests eight days only once the week is shown", async () => {
    const services = await createTestServices();
    const fetchForecast = jest.spyOn(services.forecast, "fetchForecast");
    await launchApp(services);

    await openTab("Conditions");

    expect(fetchForecast.mock.calls.map(([, dayCount]) => dayCount)).toEqual([2, 8]);
  });

  test("refreshes a fresh forecast on a pull", async () => {
    const { forecast } = await openConditions();
    forecast.setState("cloudy");

    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh"));

    expect(await screen.findByText("Cloudy night")).toBeOnTheScreen();
  });

  test("refreshes on the first clock tick at which the cache is an hour old", async () => {
    const { forecast, clock } = await openConditions();
    forecast.setState("cloudy");

    await act(async () => clock.setNow("2027-10-07T18:00:00-06:00"));

    expect(await screen.findByText("Cloudy night")).toBeOnTheScreen();
  });

  test("loads the forecast on Retry", async () => {
    const { forecast } = await openConditions({ states: { forecast: "empty" } });
    forecast.setState("sample");

    await pressButton("Retry");

    expect(await screen.findByText("21:00 – 04:00")).toBeOnTheScreen();
  });
});

describe("missing and old forecasts", () => {
  test("shows the Moon while the request is pending", async () => {
    const services = await createTestServices();
    jest.spyOn(services.forecast, "fetchForecast").mockReturnValue(new Promise(() => undefined));

    await renderScreen(ConditionsScreen, services);

    expect(screen.getByRole("progressbar", { name: "Loading the forecast" })).toBeOnTheScreen();
    expect(screen.getByText("58% lit, sets 00:12")).toBeOnTheScreen();
  });

  test("shows twilight when offline without a cache", async () => {
    await openConditions({ states: { forecast: "offline" } });

    expect(await screen.findByText("The forecast did not load")).toBeOnTheScreen();
    expect(
      screen.getByLabelText("Astronomical dusk: 20:04. Astronomical dawn: 05:34"),
    ).toBeOnTheScreen();
  });

  test("keeps showing hours that are 24 h old, with the geometry notice", async () => {
    const { forecast, clock } = await openConditions();
    forecast.setState("offline");

    await act(async () => clock.setNow("2027-10-08T17:00:00-06:00"));

    expect(screen.getByText(/from 1 day ago, so targets are ranked on geometry/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^22:00: clear/)).toBeOnTheScreen();
  });

  test("reports a date beyond the forecast", async () => {
    function LaterNightConditions() {
      const { selectDate } = useNight();
      useEffect(() => selectDate("2027-10-15"), [selectDate]);
      return <ConditionsScreen />;
    }

    await renderScreen(LaterNightConditions, await createTestServices());

    expect(await screen.findByText("Too far ahead")).toBeOnTheScreen();
  });
});

describe("time zones", () => {
  test("shows a label after a clock change at the new wall-clock time", async () => {
    const site = createSite({ lat: 48.85, lon: 2.35, tz: "Europe/Paris" });
    const scenario = { now: "2023-03-25T17:00:00+01:00", rows: { sites: [site] } };

    await openConditions(scenario, createLabelledReadings("2023-03-24", 3600));

    expect(await screen.findByLabelText(/^05:00: clear, cloud 4%/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^02:00: /)).toBeNull();
  });

  test("shows the element labelled 22:00 at 22:30 in India", async () => {
    const site = createSite({ lat: 28.61, lon: 77.21, tz: "Asia/Kolkata" });
    const scenario = { now: "2027-10-07T17:00:00+05:30", rows: { sites: [site] } };

    await openConditions(scenario, createLabelledReadings("2027-10-06", 19_800));

    expect(await screen.findByLabelText(/^22:30: clear, cloud 22%/)).toBeOnTheScreen();
  });

  test("shows the night in progress, evening included, after a launch at 01:30", async () => {
    await openConditions(
      { now: "2027-10-08T01:30:00-06:00" },
      createLabelledReadings("2027-10-07", -21_600),
    );

    expect(await screen.findByText("Now – 05:34")).toBeOnTheScreen();
    expect(screen.getByText("Tonight, Thu 7 Oct")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^18:00: clear, cloud 18%/)).toBeOnTheScreen();
  });

  test("names the site's zone when the phone's differs", async () => {
    await openConditions({ phoneTimeZone: "America/New_York" });

    expect(screen.getByText("Times are in Denver time (UTC−6)")).toBeOnTheScreen();
  });
});

describe("Moon and twilight", () => {
  test("dates a moonrise that falls after midnight", async () => {
    const site = createSite({ lat: 40.42, lon: -3.7, elevationM: 0, tz: "Europe/Madrid" });

    await openConditions({ now: "2019-01-26T17:00:00+01:00", rows: { sites: [site] } });

    expect(screen.getByLabelText("Moonrise: Sun 00:52")).toBeOnTheScreen();
  });

  test("uses the nautical window when there is no astronomical night", async () => {
    const site = createSite({ lat: 50.1, lon: 8.7, tz: "Europe/Berlin" });

    await openConditions({ now: "2020-06-16T17:00:00+02:00", rows: { sites: [site] } });

    expect(screen.getByText(/window uses nautical twilight/)).toBeOnTheScreen();
    expect(
      screen.getByLabelText("Astronomical dusk: None. Astronomical dawn: None"),
    ).toBeOnTheScreen();
  });

  test("gives the next dark date under the midnight Sun", async () => {
    await openConditions({ now: "2021-07-16T17:00:00+02:00", rows: { sites: [TROMSO] } });

    expect(await screen.findByText("Too light all night")).toBeOnTheScreen();
    expect(screen.getByText(/next night dark enough .* is Tue 31 Aug\.$/)).toBeOnTheScreen();
  });

  test("reports polar night", async () => {
    await openConditions({ now: "2027-12-14T15:00:00+01:00", rows: { sites: [TROMSO] } });

    expect(screen.getByText("Polar night: the Sun does not rise")).toBeOnTheScreen();
  });
});

describe("subscription", () => {
  test("shows one lock in place of verdicts and transparency to a free user", async () => {
    await openConditions();

    expect(screen.getAllByRole("button", { name: /locked/ })).toHaveLength(1);
    expect(screen.queryByLabelText(/^Broadband: /)).toBeNull();
    expect(screen.queryByText("Transparency (estimate)")).toBeNull();
  });

  test("rates narrowband above broadband at full Moon for a subscriber", async () => {
    await openConditions({ now: "2027-10-15T17:00:00-06:00", states: { billing: "active" } });

    expect(await screen.findByLabelText(/^Broadband: (Fair|Poor)\. Moonlight/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Narrowband: Good/)).toBeOnTheScreen();
  });

  test("shows transparency as unknown where an input is missing", async () => {
    await openConditions(
      { states: { billing: "active" } },
      createHourSequence([{}, {}, { visibilityM: null }]),
    );

    expect(await screen.findByLabelText("Good: 18:00–20:00")).toBeOnTheScreen();
    expect(screen.getByLabelText("Unknown: 20:00–08:00")).toBeOnTheScreen();
  });
});

test("counts only the remaining time of the night in progress in the week strip", async () => {
  await openConditions({ now: "2027-10-08T01:30:00-06:00", states: { forecast: "clear" } });

  expect(await screen.findByLabelText("Thu 7 Oct: 4.1 h clear and dark")).toBeOnTheScreen();
});
