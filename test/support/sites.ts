import type { Site } from "@/models/site";

/** Returns Boulder, Colorado as the active site, with `overrides` applied. */
export function createSite(overrides: Partial<Site> = {}): Site {
  return {
    id: "boulder",
    name: "Boulder",
    lat: 40.015,
    lon: -105.2705,
    elevationM: 1624,
    bortle: 5,
    tz: "America/Denver",
    isActive: true,
    ...overrides,
  };
}

/** Returns a row of the `horizons` table, for a scenario. */
export function createHorizonRow(altitudesDeg: readonly number[], siteId = "boulder") {
  return { siteId, altitudesJson: JSON.stringify(altitudesDeg) };
}

/** Has only nautical darkness in June. */
export const FRANKFURT = { name: "Frankfurt am Main", lat: 50.1, lon: 8.7, tz: "Europe/Berlin" };

/** Has midnight sun in July and polar night in December. */
export const TROMSO = { name: "Tromsø", lat: 69.66, lon: 18.82, tz: "Europe/Oslo" };

/** Shares few top targets with Boulder. */
export const SYDNEY = { name: "Sydney", lat: -33.87, lon: 151.21, tz: "Australia/Sydney" };
