import type { HorizontalPosition } from "@/models/coordinates";
import { clamp, DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from "@/utils/math";
import { MS_PER_MINUTE } from "@/utils/time";

import {
  type Ephemeris,
  getDateToHorizontalRotation,
  getGeocentricVector,
  getTopocentricVector,
} from "./ephemeris";
import { convertVectorToEquatorial, convertVectorToHorizontal } from "./frames";
import { computeAngleDeg, invertRotation, rotateVector, subtractVectors } from "./vector";

const { acos, cos, sin } = Math;

/** Over half a day's motion, so that each quarter names at least one night of every month. */
const QUARTER_TOLERANCE_DEG = 7.5;
/** Wider, because the Moon passes up to 5 degrees north or south of the Sun and its antipode. */
const SYZYGY_TOLERANCE_DEG = 10;

export type MoonPhaseName =
  | "New Moon"
  | "Waxing crescent"
  | "First quarter"
  | "Waxing gibbous"
  | "Full Moon"
  | "Waning gibbous"
  | "Last quarter"
  | "Waning crescent";

/** The Moon at one instant. The position is topocentric and unrefracted, the phase geocentric. */
export interface MoonState {
  moonAltDeg: number;
  moonAzDeg: number;
  /** 0 at new Moon, 1 at full Moon. */
  moonIlluminatedFraction: number;
  /** The angle Sun-Moon-Earth: 0 at full Moon, 180 at new Moon. */
  moonPhaseAngleDeg: number;
  isMoonWaxing: boolean;
}

/** Returns the Moon's topocentric, unrefracted position at any `timeMs` that `ephemeris` covers. */
export function getMoonPosition(ephemeris: Ephemeris, timeMs: number): HorizontalPosition {
  return convertVectorToHorizontal(getTopocentricVector(ephemeris, "moon", timeMs));
}

/** Returns a function that gives the topocentric Moon separation of an apparent place of date. */
export function createMoonSeparationFunction(
  ephemeris: Ephemeris,
  timeMs: number,
): (raDeg: number, decDeg: number) => number {
  const horizontalToDate = invertRotation(getDateToHorizontalRotation(ephemeris, timeMs));
  const moon = rotateVector(horizontalToDate, getTopocentricVector(ephemeris, "moon", timeMs));
  const { raDeg: moonRaDeg, decDeg: moonDecDeg } = convertVectorToEquatorial(moon);
  const sinMoonDec = sin(moonDecDeg * RADIANS_PER_DEGREE);
  const cosMoonDec = cos(moonDecDeg * RADIANS_PER_DEGREE);
  return (raDeg, decDeg) => {
    const decRad = decDeg * RADIANS_PER_DEGREE;
    const cosRaOffset = cos((raDeg - moonRaDeg) * RADIANS_PER_DEGREE);
    const cosSeparation = sinMoonDec * sin(decRad) + cosMoonDec * cos(decRad) * cosRaOffset;
    return acos(clamp(cosSeparation, -1, 1)) * DEGREES_PER_RADIAN;
  };
}

function computePhaseAngleDeg(ephemeris: Ephemeris, timeMs: number): number {
  const moon = getGeocentricVector(ephemeris, "moon", timeMs);
  const sun = getGeocentricVector(ephemeris, "sun", timeMs);
  return computeAngleDeg(moon, subtractVectors(moon, sun));
}

export function computeMoonState(ephemeris: Ephemeris, timeMs: number): MoonState {
  const { altDeg, azDeg } = getMoonPosition(ephemeris, timeMs);
  const phaseAngleDeg = computePhaseAngleDeg(ephemeris, timeMs);
  return {
    moonAltDeg: altDeg,
    moonAzDeg: azDeg,
    moonIlluminatedFraction: (1 + cos(phaseAngleDeg * RADIANS_PER_DEGREE)) / 2,
    moonPhaseAngleDeg: phaseAngleDeg,
    isMoonWaxing: computePhaseAngleDeg(ephemeris, timeMs + MS_PER_MINUTE) < phaseAngleDeg,
  };
}

export function getMoonPhaseName({ moonPhaseAngleDeg, isMoonWaxing }: MoonState): MoonPhaseName {
  if (moonPhaseAngleDeg <= SYZYGY_TOLERANCE_DEG) return "Full Moon";
  if (moonPhaseAngleDeg >= 180 - SYZYGY_TOLERANCE_DEG) return "New Moon";
  if (Math.abs(moonPhaseAngleDeg - 90) <= QUARTER_TOLERANCE_DEG) {
    return isMoonWaxing ? "First quarter" : "Last quarter";
  }
  if (moonPhaseAngleDeg > 90) return isMoonWaxing ? "Waxing crescent" : "Waning crescent";
  return isMoonWaxing ? "Waxing gibbous" : "Waning gibbous";
}
