import { HORIZON_POINT_COUNT, HORIZON_STEP_DEG, type Site } from "@/models/site";
import { interpolateLinear, normalizeDegrees } from "@/utils/math";

import { createSkyBoundary, type SkyBoundary } from "./skyBoundary";

/** Time below this altitude is never usable, whatever the profile. */
export const MIN_USABLE_ALT_DEG = 20;

/** The sky turns by this angle in a quarter of a second. */
const USABLE_MAX_ERROR_DEG = 0.001;
/** Coarser, because the profile alone decides only whether an object is listed, never for how long. */
const PROFILE_MAX_ERROR_DEG = 0.005;

/** A site's horizon profile, prepared for visibility queries. It is valid for every date. */
export interface Horizon {
  altitudesDeg: readonly number[];
  minAltDeg: number;
  profileBoundary: SkyBoundary;
  /** The greater of the profile and `MIN_USABLE_ALT_DEG`. */
  usableBoundary: SkyBoundary;
}

/** Interpolates a 36-value profile linearly at any `azDeg`, wrapping at north. */
export function getHorizonAltitudeDeg(altitudesDeg: readonly number[], azDeg: number): number {
  const position = normalizeDegrees(azDeg) / HORIZON_STEP_DEG;
  const index = Math.floor(position);
  const nextIndex = (index + 1) % HORIZON_POINT_COUNT;
  return interpolateLinear(altitudesDeg[index], altitudesDeg[nextIndex], position - index);
}

export function createHorizon(site: Site, altitudesDeg: readonly number[]): Horizon {
  if (altitudesDeg.length !== HORIZON_POINT_COUNT) {
    throw new RangeError(
      `altitudesDeg must have ${HORIZON_POINT_COUNT} values, received ${altitudesDeg.length}`,
    );
  }
  const invalidIndex = altitudesDeg.findIndex((altDeg) => !(altDeg >= 0 && altDeg <= 90));
  if (invalidIndex >= 0) {
    throw new RangeError(
      `altitudesDeg[${invalidIndex}] must be from 0 to 90, received ${altitudesDeg[invalidIndex]}`,
    );
  }
  const getProfileAltDeg = (azDeg: number): number => getHorizonAltitudeDeg(altitudesDeg, azDeg);
  return {
    altitudesDeg,
    minAltDeg: Math.min(...altitudesDeg),
    profileBoundary: createSkyBoundary(site.lat, getProfileAltDeg, PROFILE_MAX_ERROR_DEG),
    usableBoundary: createSkyBoundary(
      site.lat,
      (azDeg) => Math.max(getProfileAltDeg(azDeg), MIN_USABLE_ALT_DEG),
      USABLE_MAX_ERROR_DEG,
    ),
  };
}
