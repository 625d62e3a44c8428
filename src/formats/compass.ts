/** Evenly spaced from north through east. */
export const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"] as const;

export const DEGREES_PER_COMPASS_POINT = 360 / COMPASS_POINTS.length;

/** Returns the compass point nearest to `azDeg`, which is from 0 to 360. */
export function formatCompassPoint(azDeg: number): string {
  return COMPASS_POINTS[Math.round(azDeg / DEGREES_PER_COMPASS_POINT) % COMPASS_POINTS.length];
}
