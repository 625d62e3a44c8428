import { Rotation_EQJ_EQD, SiderealTime } from "astronomy-engine";

import type {
  EquatorialPosition,
  GeographicPosition,
  HorizontalPosition,
} from "@/models/coordinates";
import { DEGREES_PER_RADIAN, normalizeDegrees, RADIANS_PER_DEGREE } from "@/utils/math";

import {
  combineRotations,
  computeAngleDeg,
  invertRotation,
  type Rotation,
  type Vector,
} from "./vector";

// All frames are right-handed.
//   J2000:      x to RA 0, y to RA 90 degrees, z to the north celestial pole.
//   Of date:    the same axes on the true equator and equinox of an instant.
//   Horizontal: x east, y north, z up.
// The conversions include precession and nutation. They omit refraction, and aberration, which is
// at most 0.006 degrees.

export const DEGREES_PER_HOUR = 15;

export function convertEquatorialToVector({ raDeg, decDeg }: EquatorialPosition): Vector {
  const raRad = raDeg * RADIANS_PER_DEGREE;
  const decRad = decDeg * RADIANS_PER_DEGREE;
  const cosDec = Math.cos(decRad);
  return { x: cosDec * Math.cos(raRad), y: cosDec * Math.sin(raRad), z: Math.sin(decRad) };
}

/** Returns the angle between a vector of any length and the xy plane: altitude or declination. */
export function computeElevationDeg({ x, y, z }: Vector): number {
  return Math.atan2(z, Math.sqrt(x * x + y * y)) * DEGREES_PER_RADIAN;
}

export function convertVectorToEquatorial(vector: Vector): EquatorialPosition {
  return {
    raDeg: normalizeDegrees(Math.atan2(vector.y, vector.x) * DEGREES_PER_RADIAN),
    decDeg: computeElevationDeg(vector),
  };
}

export function convertHorizontalToVector({ altDeg, azDeg }: HorizontalPosition): Vector {
  return convertEquatorialToVector({ raDeg: 90 - azDeg, decDeg: altDeg });
}

export function convertVectorToHorizontal(vector: Vector): HorizontalPosition {
  return {
    altDeg: computeElevationDeg(vector),
    azDeg: normalizeDegrees(Math.atan2(vector.x, vector.y) * DEGREES_PER_RADIAN),
  };
}

/** Returns the local apparent sidereal time: the right ascension of date on the meridian. */
export function computeSiderealTimeDeg(lonDeg: number, timeMs: number): number {
  return normalizeDegrees(SiderealTime(new Date(timeMs)) * DEGREES_PER_HOUR + lonDeg);
}

export function computeJ2000ToDateRotation(timeMs: number): Rotation {
  // astronomy-engine stores a matrix by columns.
  const columns = Rotation_EQJ_EQD(new Date(timeMs)).rot.map(([x, y, z]) => ({ x, y, z }));
  return invertRotation([columns[0], columns[1], columns[2]]);
}

export function computeDateToHorizontalRotation(latDeg: number, siderealTimeDeg: number): Rotation {
  const sinLat = Math.sin(latDeg * RADIANS_PER_DEGREE);
  const cosLat = Math.cos(latDeg * RADIANS_PER_DEGREE);
  const sinTime = Math.sin(siderealTimeDeg * RADIANS_PER_DEGREE);
  const cosTime = Math.cos(siderealTimeDeg * RADIANS_PER_DEGREE);
  return [
    { x: -sinTime, y: cosTime, z: 0 },
    { x: -sinLat * cosTime, y: -sinLat * sinTime, z: cosLat },
    { x: cosLat * cosTime, y: cosLat * sinTime, z: sinLat },
  ];
}

export function computeJ2000ToHorizontalRotation(
  site: GeographicPosition,
  timeMs: number,
): Rotation {
  return combineRotations(
    computeJ2000ToDateRotation(timeMs),
    computeDateToHorizontalRotation(site.lat, computeSiderealTimeDeg(site.lon, timeMs)),
  );
}

export function computeSeparationDeg(a: EquatorialPosition, b: EquatorialPosition): number {
  return computeAngleDeg(convertEquatorialToVector(a), convertEquatorialToVector(b));
}
