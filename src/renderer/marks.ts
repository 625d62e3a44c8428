import type { BodyState } from "@/astronomy/solarSystem";
import type { Dso } from "@/models/dso";
import { ARCMIN_PER_DEGREE, clamp } from "@/utils/math";

// A mark has its true size once that exceeds a minimum that keeps it visible. Radii are in points.

const MIN_DSO_RADIUS = 5.5;
const MIN_DISC_RADIUS = 13;

/** Returns half of the major axis of `dso`. */
export function getRadiusDeg(dso: Dso): number {
  return dso.majArcmin / 2 / ARCMIN_PER_DEGREE;
}

export function computeDsoRadius(dso: Dso, pointsPerDegree: number): number {
  return Math.max(getRadiusDeg(dso) * pointsPerDegree, MIN_DSO_RADIUS);
}

export function computeBodyRadius(body: BodyState, pointsPerDegree: number): number {
  const isDisc = body.name === "Sun" || body.name === "Moon";
  const minRadius = isDisc ? MIN_DISC_RADIUS : clamp(3.2 - 0.35 * body.mag, 1.5, 5);
  return Math.max(body.radiusDeg * pointsPerDegree, minRadius);
}
