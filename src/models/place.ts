import type { GeographicPosition } from "./coordinates";

/** A populated place of the bundled gazetteer. */
export interface Place extends GeographicPosition {
  id: number;
  name: string;
  region: string | null;
  country: string;
  elevationM: number;
  /** IANA time zone identifier. */
  tz: string;
  population: number;
}
