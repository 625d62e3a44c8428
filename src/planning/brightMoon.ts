import type { Night } from "@/astronomy/night";
import type { Dso } from "@/models/dso";
import type { Interval } from "@/models/interval";
import { intersectIntervals, sumDurationHours } from "@/utils/intervals";

import { TYPE_GROUPS, type TypeGroup } from "./targetFilters";

/** Illuminated fraction times the share of the time with the Moon up. */
const BRIGHT_MOON_THRESHOLD = 0.6;

/** Emission-line objects, which a filter isolates from moonlight, and clusters of point sources. */
export const MOONLIGHT_TOLERANT_GROUPS: readonly TypeGroup[] = [
  "emission",
  "planetary",
  "remnant",
  "globular",
  "open",
];

export function toleratesMoonlight({ type }: Pick<Dso, "type">): boolean {
  return MOONLIGHT_TOLERANT_GROUPS.includes(TYPE_GROUPS[type]);
}

export function isMoonBright(night: Night, intervals: readonly Interval[]): boolean {
  const moonlitHours = sumDurationHours(intersectIntervals(intervals, night.moonUpIntervals));
  return (
    night.moonIlluminatedFraction * moonlitHours >
    BRIGHT_MOON_THRESHOLD * sumDurationHours(intervals)
  );
}
