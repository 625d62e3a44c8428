import type { EquatorialPosition, HorizontalPosition } from "@/models/coordinates";
import type { Interval } from "@/models/interval";
import { clamp, DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from "@/utils/math";

import { getDateToHorizontalRotation, MS_PER_SIDEREAL_DEGREE } from "./ephemeris";
import { convertEquatorialToVector, convertVectorToHorizontal } from "./frames";
import type { Night } from "./night";
import { rotateVector, type Vector } from "./vector";

export const MS_PER_SIDEREAL_DAY = 360 * MS_PER_SIDEREAL_DEGREE;
const SIDEREAL_RADIANS_PER_MS = RADIANS_PER_DEGREE / MS_PER_SIDEREAL_DEGREE;

/**
 * The circle of constant declination that a fixed target follows on one night. Along it,
 * sin(altitude) = `sinAltMean` + `sinAltAmplitude` * cos(hour angle).
 */
export interface TargetPath {
  /** Unit vector of the apparent place of date: with precession, nutation and aberration. */
  direction: Vector;
  /** Apparent declination of date. */
  decDeg: number;
  /** The upper transit nearest to solar midnight. */
  transitMs: number;
  sinAltMean: number;
  sinAltAmplitude: number;
}

function findNearestTransitMs(transitMs: number, timeMs: number): number {
  return transitMs + Math.round((timeMs - transitMs) / MS_PER_SIDEREAL_DAY) * MS_PER_SIDEREAL_DAY;
}

/**
 * This runs once per object of a ranking. It works on components because, without a JIT, the calls
 * and intermediate objects of the general vector functions more than double its cost.
 */
export function computeTargetPath(target: EquatorialPosition, night: Night): TargetPath {
  const { ephemeris } = night;
  const { j2000ToDate, aberration } = ephemeris;
  const { 0: xAxis, 1: yAxis, 2: zAxis } = j2000ToDate;
  const { x: x2000, y: y2000, z: z2000 } = convertEquatorialToVector(target);
  const x = xAxis.x * x2000 + xAxis.y * y2000 + xAxis.z * z2000 + aberration.x;
  const y = yAxis.x * x2000 + yAxis.y * y2000 + yAxis.z * z2000 + aberration.y;
  const z = zAxis.x * x2000 + zAxis.y * y2000 + zAxis.z * z2000 + aberration.z;
  const length = Math.sqrt(x * x + y * y + z * z);
  const direction = { x: x / length, y: y / length, z: z / length };

  const decRad = Math.asin(direction.z);
  const raDeg = Math.atan2(y, x) * DEGREES_PER_RADIAN;
  const transitMs =
    ephemeris.startMs + (raDeg - ephemeris.startSiderealTimeDeg) * MS_PER_SIDEREAL_DEGREE;
  return {
    direction,
    decDeg: decRad * DEGREES_PER_RADIAN,
    transitMs: Math.round(findNearestTransitMs(transitMs, night.solarMidnightMs)),
    sinAltMean: ephemeris.sinLat * direction.z,
    sinAltAmplitude: ephemeris.cosLat * Math.cos(decRad),
  };
}

export function getPathAltitudeDeg(path: TargetPath, timeMs: number): number {
  const cosHourAngle = Math.cos((timeMs - path.transitMs) * SIDEREAL_RADIANS_PER_MS);
  const sinAlt = path.sinAltMean + path.sinAltAmplitude * cosHourAngle;
  return Math.asin(clamp(sinAlt, -1, 1)) * DEGREES_PER_RADIAN;
}

export function getPathPosition(
  path: TargetPath,
  night: Night,
  timeMs: number,
): HorizontalPosition {
  const rotation = getDateToHorizontalRotation(night.ephemeris, timeMs);
  return convertVectorToHorizontal(rotateVector(rotation, path.direction));
}

/** Returns the instant within `interval` at which the target is highest. */
export function findPeakMs(path: TargetPath, { startMs, endMs }: Interval): number {
  return clamp(findNearestTransitMs(path.transitMs, (startMs + endMs) / 2), startMs, endMs);
}
