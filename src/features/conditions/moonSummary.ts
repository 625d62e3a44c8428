import { computeNight, type Night } from "@/astronomy/night";
import { formatHours } from "@/formats/time";
import type { Site } from "@/models/site";
import { addDays } from "@/utils/civilDate";
import { subtractIntervals, sumDurationHours } from "@/utils/intervals";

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
