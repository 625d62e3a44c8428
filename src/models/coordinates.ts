/** A direction in the J2000 equatorial frame. */
export interface EquatorialPosition {
  raDeg: number;
  decDeg: number;
}

/** A direction above an observer, without refraction. Azimuth runs from north through east. */
export interface HorizontalPosition {
  altDeg: number;
  azDeg: number;
}

/** A point on Earth in degrees, north and east positive. */
export interface GeographicPosition {
  lat: number;
  lon: number;
}
