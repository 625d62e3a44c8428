import { Body, C_AUDAY, GeoMoon, HelioVector, KM_PER_AU } from "astronomy-engine";

import type { GeographicPosition } from "@/models/coordinates";
import { RADIANS_PER_DEGREE } from "@/utils/math";
import { MS_PER_DAY } from "@/utils/time";

import {
  computeDateToHorizontalRotation,
  computeElevationDeg,
  computeJ2000ToDateRotation,
  computeSiderealTimeDeg,
} from "./frames";
import { rotateVector, type Rotation, scaleVector, subtractVectors, type Vector } from "./vector";

/** Time in which the sky turns by one degree of hour angle. */
export const MS_PER_SIDEREAL_DEGREE = MS_PER_DAY / 360.98564737;

const SAMPLE_INDICES = [0, 1, 2, 3];
const SAMPLE_STEP_MS = MS_PER_DAY / 3;
const LIGHT_TIME_MS_PER_AU = MS_PER_DAY / C_AUDAY;
const MAX_ABERRATION_DEG = 0.006;
// WGS 84 ellipsoid.
const EARTH_RADIUS_AU = 6378.137 / KM_PER_AU;
const EARTH_ECCENTRICITY_SQUARED = 0.00669438;

export type EphemerisBody = "sun" | "moon";

/**
 * The sky of one site over 24 hours, as plain data. Four library positions per body and a cubic
 * through them give any instant to within 0.001 degrees of the library, at a fraction of its cost.
 */
export interface Ephemeris {
  latDeg: number;
  startMs: number;
  startSiderealTimeDeg: number;
  j2000ToDate: Rotation;
  /** Earth's velocity of date as a fraction of the speed of light. */
  aberration: Vector;
  /** The most by which an apparent declination of date differs from its J2000 value. */
  maxDeclinationShiftDeg: number;
  /** From Earth's centre to the site at sea level, in AU, in the horizontal frame. */
  siteOffset: Vector;
  /** Geocentric positions of date in AU, `SAMPLE_STEP_MS` apart from `startMs`. */
  samples: Record<EphemerisBody, Vector[]>;
}

function computeSiteOffset(latDeg: number): Vector {
  const sinLat = Math.sin(latDeg * RADIANS_PER_DEGREE);
  const cosLat = Math.cos(latDeg * RADIANS_PER_DEGREE);
  const radiusFactor = Math.sqrt(1 - EARTH_ECCENTRICITY_SQUARED * sinLat * sinLat);
  const north = (-EARTH_ECCENTRICITY_SQUARED * sinLat * cosLat) / radiusFactor;
  return scaleVector({ x: 0, y: north, z: radiusFactor }, EARTH_RADIUS_AU);
}

function computeSunJ2000Vector(timeMs: number): Vector {
  // Backdating Earth by the light time applies the Sun's aberration.
  return scaleVector(HelioVector(Body.Earth, new Date(timeMs - LIGHT_TIME_MS_PER_AU)), -1);
}

/** Creates the ephemeris of the 24 hours from `startMs`. */
export function createEphemeris(site: GeographicPosition, startMs: number): Ephemeris {
  const j2000ToDate = computeJ2000ToDateRotation(startMs + MS_PER_DAY / 2);
  const timesMs = SAMPLE_INDICES.map((index) => startMs + index * SAMPLE_STEP_MS);
  const sun = timesMs.map((timeMs) => rotateVector(j2000ToDate, computeSunJ2000Vector(timeMs)));
  const moon = timesMs.map((timeMs) => rotateVector(j2000ToDate, GeoMoon(new Date(timeMs))));
  return {
    latDeg: site.lat,
    startMs,
    startSiderealTimeDeg: computeSiderealTimeDeg(site.lon, startMs),
    j2000ToDate,
    aberration: scaleVector(subtractVectors(sun[1], sun[2]), LIGHT_TIME_MS_PER_AU / SAMPLE_STEP_MS),
    maxDeclinationShiftDeg: 90 - computeElevationDeg(j2000ToDate[2]) + MAX_ABERRATION_DEG,
    siteOffset: computeSiteOffset(site.lat),
    samples: { sun, moon },
  };
}

/** Returns the local sidereal time at `timeMs`, not wrapped to 360 degrees. */
export function getSiderealTimeDeg(ephemeris: Ephemeris, timeMs: number): number {
  return ephemeris.startSiderealTimeDeg + (timeMs - ephemeris.startMs) / MS_PER_SIDEREAL_DEGREE;
}

export function getDateToHorizontalRotation(ephemeris: Ephemeris, timeMs: number): Rotation {
  return computeDateToHorizontalRotation(ephemeris.latDeg, getSiderealTimeDeg(ephemeris, timeMs));
}

/** Returns the position of date in AU, by Lagrange interpolation. */
export function getGeocentricVector(
  ephemeris: Ephemeris,
  body: EphemerisBody,
  timeMs: number,
): Vector {
  const t = (timeMs - ephemeris.startMs) / SAMPLE_STEP_MS;
  const weights = [
    ((t - 1) * (t - 2) * (t - 3)) / -6,
    (t * (t - 2) * (t - 3)) / 2,
    (t * (t - 1) * (t - 3)) / -2,
    (t * (t - 1) * (t - 2)) / 6,
  ];
  const sum = { x: 0, y: 0, z: 0 };
  ephemeris.samples[body].forEach((sample, index) => {
    sum.x += weights[index] * sample.x;
    sum.y += weights[index] * sample.y;
    sum.z += weights[index] * sample.z;
  });
  return sum;
}

/** Returns the position from the site in AU, in the horizontal frame. */
export function getTopocentricVector(
  ephemeris: Ephemeris,
  body: EphemerisBody,
  timeMs: number,
): Vector {
  const rotation = getDateToHorizontalRotation(ephemeris, timeMs);
  const geocentric = rotateVector(rotation, getGeocentricVector(ephemeris, body, timeMs));
  return subtractVectors(geocentric, ephemeris.siteOffset);
}
