export const RADIANS_PER_DEGREE = Math.PI / 180;
export const DEGREES_PER_RADIAN = 180 / Math.PI;
export const ARCMIN_PER_DEGREE = 60;
export const RADIANS_PER_ARCMIN = RADIANS_PER_DEGREE / ARCMIN_PER_DEGREE;

export function clamp(value: number, minimum: number, maximum: number): number {
  if (value < minimum) return minimum;
  return value > maximum ? maximum : value;
}

/** Linear interpolation: returns `start` at `fraction` 0 and `end` at `fraction` 1. */
export function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Wraps `angleDeg` into [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Wraps `angleDeg` into [-180, 180). */
export function normalizeSignedDegrees(angleDeg: number): number {
  return normalizeDegrees(angleDeg + 180) - 180;
}
