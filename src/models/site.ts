/** An observing location. */
export interface Site {
  id: string;
  name: string;
  /** Latitude in degrees, north positive. */
  lat: number;
  /** Longitude in degrees, east positive. */
  lon: number;
  elevationM: number;
  /** Bortle class, 1 (darkest) to 9. */
  bortle: number;
  /** IANA time zone identifier. */
  tz: string;
  isActive: boolean;
}

export const HORIZON_POINT_COUNT = 36;
export const HORIZON_STEP_DEG = 360 / HORIZON_POINT_COUNT;

/** The skyline of a site: one altitude per `HORIZON_STEP_DEG` of azimuth, from north through east. */
export interface HorizonProfile {
  siteId: string;
  altitudesDeg: readonly number[];
}

export const FLAT_HORIZON_ALTITUDES_DEG: readonly number[] = Array(HORIZON_POINT_COUNT).fill(0);

/** A position that the user has chosen but not yet confirmed as a site. */
export type SiteDraft = Omit<Site, "id" | "isActive">;
