import type { EquatorialPosition, HorizontalPosition } from "@/models/coordinates";
import type { Interval } from "@/models/interval";
import { clamp, DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from "@/utils/math";

import {
  getDateToHorizontalRotation,
  getSiderealTimeDeg,
  MS_PER_SIDEREAL_DEGREE,
} from "./ephemeris";
import { convertEquatorialToVector, convertVectorToHorizontal } from "./frames";
import type { Night } from "./night";
import { rotateVector } from "./vector";

const { asin, atan2, cos, round, sin, sqrt } = Math;

export const MS_PER_SIDEREAL_DAY = round(360 * MS_PER_SIDEREAL_DEGREE);
const SIDEREAL_RADIANS_PER_MS = RADIANS_PER_DEGREE / MS_PER_SIDEREAL_DEGREE;

/**
 * The circle of constant declination that a fixed target follows on one night. Along it,
 * sin(altitude) = `sinAltMean` + `sinAltAmplitude` * cos(hour angle).
 */
export interface TargetPath {
  /** The apparent place of date: with precession, nutation and aberration. RA is -180 to 180. */
  raDeg: number;
  decDeg: number;
  /** The upper transit nearest to solar midnight. */
  transitMs: number;
  sinAltMean: number;
  sinAltAmplitude: number;
}

/**
 * Returns `computeTargetPath` bound to `night`. It holds the night's terms as plain numbers because,
 * without a JIT, property reads and intermediate vectors would be most of the cost of a ranking.
 */
export function createPathFunction(night: Night): (target: EquatorialPosition) => TargetPath {
  const { solarMidnightMs, ephemeris } = night;
  const [{ x: xx, y: xy, z: xz }, { x: yx, y: yy, z: yz }, { x: zx, y: zy, z: zz }] =
    ephemeris.j2000ToDate;
  const { x: aberrationX, y: aberrationY, z: aberrationZ } = ephemeris.aberration;
  const sinLat = sin(ephemeris.latDeg * RADIANS_PER_DEGREE);
  const cosLat = cos(ephemeris.latDeg * RADIANS_PER_DEGREE);
  const midnightRaDeg = getSiderealTimeDeg(ephemeris, solarMidnightMs);

  return (target) => {
    const raRad = target.raDeg * RADIANS_PER_DEGREE;
    const decRad = target.decDeg * RADIANS_PER_DEGREE;
    const cosDec = cos(decRad);
    const x2000 = cosDec * cos(raRad);
    const y2000 = cosDec * sin(raRad);
    const z2000 = sin(decRad);

    const x = xx * x2000 + xy * y2000 + xz * z2000 + aberrationX;
    const y = yx * x2000 + yy * y2000 + yz * z2000 + aberrationY;
    const z = zx * x2000 + zy * y2000 + zz * z2000 + aberrationZ;
    const equatorialLength = sqrt(x * x + y * y);
    const length = sqrt(x * x + y * y + z * z);
    const raDeg = atan2(y, x) * DEGREES_PER_RADIAN;
    const transitOffsetDays = (raDeg - midnightRaDeg) / 360;
    return {
      raDeg,
      decDeg: atan2(z, equatorialLength) * DEGREES_PER_RADIAN,
      transitMs:
        solarMidnightMs +
        round((transitOffsetDays - round(transitOffsetDays)) * MS_PER_SIDEREAL_DAY),
      sinAltMean: (sinLat * z) / length,
      sinAltAmplitude: (cosLat * equatorialLength) / length,
    };
  };
}

export function computeTargetPath(target: EquatorialPosition, night: Night): TargetPath {
  return createPathFunction(night)(target);
}

export function getPathAltitudeDeg(path: TargetPath, timeMs: number): number {
  const cosHourAngle = cos((timeMs - path.transitMs) * SIDEREAL_RADIANS_PER_MS);
  const sinAlt = path.sinAltMean + path.sinAltAmplitude * cosHourAngle;
  return asin(clamp(sinAlt, -1, 1)) * DEGREES_PER_RADIAN;
}

export function getPathPosition(
  path: TargetPath,
  night: Night,
  timeMs: number,
): HorizontalPosition {
  const rotation = getDateToHorizontalRotation(night.ephemeris, timeMs);
  return convertVectorToHorizontal(rotateVector(rotation, convertEquatorialToVector(path)));
}

/** Returns the instant within `interval` at which the target is highest. */
export function findPeakMs({ transitMs }: TargetPath, { startMs, endMs }: Interval): number {
  const dayCount = round(((startMs + endMs) / 2 - transitMs) / MS_PER_SIDEREAL_DAY);
  return clamp(transitMs + dayCount * MS_PER_SIDEREAL_DAY, startMs, endMs);
}
