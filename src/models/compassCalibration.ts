export interface CompassCalibration {
  /** Added to every azimuth, after the magnetic declination. */
  offsetDeg: number;
  /** ISO 8601. */
  setAt: string;
  /** "moon" is an alignment by the user, on the Moon or on the star or planet offered instead. */
  source: "auto" | "moon";
}
