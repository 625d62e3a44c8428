import type { SkySnapshot } from "@/astronomy/solarSystem";
import type { HorizontalPosition } from "@/models/coordinates";
import type { SkyTarget } from "@/models/skyTarget";

import { formatCompassPoint } from "./compass";
import { formatObjectSubtitle, getObjectTitle } from "./objectText";
import { formatDegrees, formatPercent } from "./quantities";

function formatMagnitude(mag: number): string {
  return `mag ${(Math.round(mag * 10) / 10).toFixed(1).replace("-", "−")}`;
}

/** Formats an altitude and a compass point: "62° SW". */
export function formatSkyPosition({ altDeg, azDeg }: HorizontalPosition): string {
  return `${formatDegrees(altDeg)} ${formatCompassPoint(azDeg)}`;
}

export function getTargetTitle(target: SkyTarget): string {
  if (target.kind === "body") return target.name;
  return target.kind === "dso" ? getObjectTitle(target.dso) : target.star.name;
}

export function formatTargetSubtitle(target: SkyTarget, snapshot: SkySnapshot): string {
  if (target.kind === "dso") return formatObjectSubtitle(target.dso);
  if (target.kind === "star") {
    return `Star in ${target.star.constellation} · ${formatMagnitude(target.star.mag)}`;
  }
  const { mag, illuminatedFraction } = snapshot.bodies[target.name];
  if (target.name === "Sun") return "Never observe it without a solar filter";
  if (target.name === "Moon") return `${formatPercent(illuminatedFraction)} lit`;
  return `Planet · ${formatMagnitude(mag)}`;
}
