// Positions straight from astronomy-engine, as expected values for the app's faster methods.
import { Body, DefineStar, Equator, Horizon, Observer } from "astronomy-engine";

import type {
  EquatorialPosition,
  GeographicPosition,
  HorizontalPosition,
} from "@/models/coordinates";

const STAR_DISTANCE_LY = 1e6;

/** Fixes the apparent place of `body` at `epochMs`, and returns its position by time. */
function createBodyTracker(body: Body, site: GeographicPosition, epochMs: number) {
  const observer = new Observer(site.lat, site.lon, 0);
  const { ra, dec } = Equator(body, new Date(epochMs), observer, true, true);
  return (timeMs: number): HorizontalPosition => {
    const { altitude, azimuth } = Horizon(new Date(timeMs), observer, ra, dec);
    return { altDeg: altitude, azDeg: azimuth };
  };
}

export function computeLibraryBodyPosition(body: Body, site: GeographicPosition, timeMs: number) {
  return createBodyTracker(body, site, timeMs)(timeMs);
}

export function createLibraryTargetTracker(
  target: EquatorialPosition,
  site: GeographicPosition,
  epochMs: number,
) {
  DefineStar(Body.Star1, target.raDeg / 15, target.decDeg, STAR_DISTANCE_LY);
  return createBodyTracker(Body.Star1, site, epochMs);
}
