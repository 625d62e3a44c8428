import type { GeographicPosition } from "./coordinates";

/** A number of inhabitants concentrated at one position. */
export interface PopulationCenter extends GeographicPosition {
  population: number;
}

/** A populated place of the bundled gazetteer. */
export interface Place extends PopulationCenter {
  /** Rank by population. It changes with the gazetteer, so user data must not refer to it. */
  id: number;
  name: string;
  region: string | null;
  country: string;
  elevationM: number;
  /** IANA time zone identifier. */
  tz: string;
}
