import { computeNight, type Night } from "@/astronomy/night";
import { getMoonReportRange } from "@/formats/moonText";
import { formatHours } from "@/formats/time";
import type { Site } from "@/models/site";
import { addDays } from "@/utils/civilDate";
import { subtractIntervals, sumDurationHours } from "@/utils/intervals";

import { sampleBodyAltitudes } from "./bodyAltitudes";

interface MoonEvent {
  name: "Moonrise" | "Moonset";
  timeMs: number;
}

/**
 * Returns moonrise and moonset in time order. A lunar day is longer than 24 h, so near each quarter
 * one of the two falls just outside `night` and is taken from the adjacent night.
 */
export function listMoonEvents(site: Site, night: Night): MoonEvent[] {
  if (night.moonriseMs === null && night.moonsetMs === null) return [];
  const moonriseMs = night.moonriseMs ?? computeNight(site, addDays(night.date, -1)).moonriseMs;
  const moonsetMs = night.moonsetMs ?? computeNight(site, addDays(night.date, 1)).moonsetMs;
  const events: MoonEvent[] = [];
  if (moonriseMs !== null) events.push({ name: "Moonrise", timeMs: moonriseMs });
  if (moonsetMs !== null) events.push({ name: "Moonset", timeMs: moonsetMs });
  return events.sort((a, b) => a.timeMs - b.timeMs);
}

/** Says how much of the imaging window is free of the Moon; `null` without a window. */
export function describeMoonFreeTime({ window, moonUpIntervals }: Night): string | null {
  if (!window) return null;
  const moonFreeHours = sumDurationHours(subtractIntervals([window], moonUpIntervals));
  return `${moonFreeHours > 0 ? `${formatHours(moonFreeHours)} of` : "No"} Moon-free darkness`;
}

/** Excludes daylight, so that a Moon that is "down all night" has no positive peak. */
export function findMoonPeakAltDeg(night: Night): number {
  const samples = sampleBodyAltitudes(night, "moon", getMoonReportRange(night));
  return Math.max(...samples.map(({ altDeg }) => altDeg));
}
