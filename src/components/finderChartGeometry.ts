import { projectToTangentPlane } from "@/astronomy/tangentPlane";
import type { EquatorialPosition } from "@/models/coordinates";
import { RADIANS_PER_DEGREE } from "@/utils/math";

import type { ChartPoint } from "./chartGeometry";

/** Returns the offset of `position` from `center` in points, north up and east left. */
export function getChartPoint(
  center: EquatorialPosition,
  position: EquatorialPosition,
  pointsPerArcmin: number,
): ChartPoint {
  // No chart spans 90 degrees, so the projection always exists.
  const { eastDeg = 0, northDeg = 0 } = projectToTangentPlane(center, position) ?? {};
  return [-eastDeg * 60 * pointsPerArcmin, -northDeg * 60 * pointsPerArcmin];
}

/** Returns SVG path data for an ellipse. Many joined in one path draw faster than an element each. */
export function createEllipsePath([x, y]: ChartPoint, rx: number, ry: number = rx): string {
  const arc = `a${rx.toFixed(2)} ${ry.toFixed(2)} 0 1 0`;
  // Twice the rounded radius, so that each arc is exactly half of the ellipse.
  const width = 2 * Number(rx.toFixed(2));
  return `M${(x - rx).toFixed(1)} ${y.toFixed(1)}${arc} ${width} 0${arc} -${width} 0`;
}

/** Returns parallel chords of an ellipse round the origin, `spacing` apart and at `angleDeg` to the y axis. */
export function computeHatchChords(
  rx: number,
  ry: number,
  spacing: number,
  angleDeg: number,
): ChartPoint[][] {
  // The chords are found on the unit circle, then stretched by `rx` and `ry`.
  const normalX = rx * Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const normalY = ry * Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const normalRad = Math.atan2(normalY, normalX);
  const step = spacing / Math.hypot(normalX, normalY);
  const chordCount = Math.floor(2 / step);
  return Array.from({ length: chordCount }, (_, index) => {
    const halfArcRad = Math.acos((index - (chordCount - 1) / 2) * step);
    return [normalRad - halfArcRad, normalRad + halfArcRad].map((endRad): ChartPoint => [
      rx * Math.cos(endRad),
      ry * Math.sin(endRad),
    ]);
  });
}
