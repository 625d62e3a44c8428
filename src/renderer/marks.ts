import type { BodyState } from "@/astronomy/solarSystem";
import type { Dso } from "@/models/dso";
import { clamp } from "@/utils/math";

// A mark has its true size once that exceeds a minimum that keeps it visible. Radii are in points.

const MIN_DSO_RADIUS = 5.5;
const MIN_DISC_RADIUS = 13;

export function computeDsoRadius(dso: Dso, pointsPerDegree: number): number {
  return Math.max((dso.majArcmin / 120) * pointsPerDegree, MIN_DSO_RADIUS);
}

export function computeBodyRadius(body: BodyState, pointsPerDegree: number): number {
  const isDisc = body.name === "Sun" || body.name === "Moon";
  const minRadius = isDisc ? MIN_DISC_RADIUS : clamp(3.2 - 0.35 * body.mag, 1.5, 5);
  return Math.max(body.radiusDeg * pointsPerDegree, minRadius);
}
