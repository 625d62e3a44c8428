import { computeSeparationDeg } from "@/astronomy/frames";
import type { GeographicPosition } from "@/models/coordinates";
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from "@/utils/math";

const EARTH_RADIUS_KM = 6371;

/** Returns the great-circle distance. */
export function computeDistanceKm(first: GeographicPosition, second: GeographicPosition): number {
  const separationDeg = computeSeparationDeg(
    { raDeg: first.lon, decDeg: first.lat },
    { raDeg: second.lon, decDeg: second.lat },
  );
  return separationDeg * RADIANS_PER_DEGREE * EARTH_RADIUS_KM;
}

/**
 * Returns the largest latitude and longitude differences between `center` and any position within
 * `radiusKm` of it. A circle that contains a pole spans every longitude.
 */
export function computeCoordinateRange(
  center: GeographicPosition,
  radiusKm: number,
): { latRangeDeg: number; lonRangeDeg: number } {
  const radiusRad = radiusKm / EARTH_RADIUS_KM;
  const sinLonRange = Math.sin(radiusRad) / Math.cos(center.lat * RADIANS_PER_DEGREE);
  return {
    latRangeDeg: radiusRad * DEGREES_PER_RADIAN,
    lonRangeDeg: sinLonRange < 1 ? Math.asin(sinLonRange) * DEGREES_PER_RADIAN : 180,
  };
}
