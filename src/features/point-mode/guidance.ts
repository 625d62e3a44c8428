import { convertHorizontalToVector } from "@/astronomy/frames";
import { computeAngleDeg } from "@/astronomy/vector";
import { formatDegrees } from "@/formats/quantities";
import type { HorizontalPosition } from "@/models/coordinates";
import { normalizeSignedDegrees } from "@/utils/math";

const ON_TARGET_RADIUS_DEG = 2.5;

export function isOnTarget(view: HorizontalPosition, target: HorizontalPosition): boolean {
  const separationDeg = computeAngleDeg(
    convertHorizontalToVector(view),
    convertHorizontalToVector(target),
  );
  return separationDeg <= ON_TARGET_RADIUS_DEG;
}

/** Describes the shortest turn from `view` to `target`: "40° left · 12° up", or "On target". */
export function formatGuidance(view: HorizontalPosition, target: HorizontalPosition): string {
  if (isOnTarget(view, target)) return "On target";
  const rightDeg = Math.round(normalizeSignedDegrees(target.azDeg - view.azDeg));
  const upDeg = Math.round(target.altDeg - view.altDeg);
  return [
    rightDeg !== 0 && `${formatDegrees(Math.abs(rightDeg))} ${rightDeg > 0 ? "right" : "left"}`,
    upDeg !== 0 && `${formatDegrees(Math.abs(upDeg))} ${upDeg > 0 ? "up" : "down"}`,
  ]
    .filter(Boolean)
    .join(" · ");
}
