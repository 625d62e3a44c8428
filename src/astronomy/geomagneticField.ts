import { magneticField, MODEL_EPOCH, MODEL_VALID_UNTIL } from "magvar";

import type { GeographicPosition } from "@/models/coordinates";
import { clamp } from "@/utils/math";

export interface GeomagneticField {
  /** The true azimuth of magnetic north, east positive. */
  declinationDeg: number;
  strengthMicrotesla: number;
}

const MODEL_START_MS = Date.UTC(MODEL_EPOCH, 0);
const MODEL_END_MS = Date.UTC(MODEL_VALID_UNTIL, 0) - 1;
const NANOTESLA_PER_MICROTESLA = 1000;

/**
 * Evaluates the World Magnetic Model at sea level. Outside the model's five years, magvar logs a
 * warning and extrapolates without limit, so `timeMs` is clamped to them.
 */
export function computeGeomagneticField(
  { lat, lon }: GeographicPosition,
  timeMs: number,
): GeomagneticField {
  const modelDate = new Date(clamp(timeMs, MODEL_START_MS, MODEL_END_MS));
  const { declination, f } = magneticField(lat, lon, 0, modelDate);
  return { declinationDeg: declination, strengthMicrotesla: f / NANOTESLA_PER_MICROTESLA };
}
