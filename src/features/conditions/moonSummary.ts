import type { Night } from "@/astronomy/night";
import { formatHours } from "@/formats/time";
import { subtractIntervals, sumDurationHours } from "@/utils/intervals";

export interface MoonEvent {
  name: "Moonrise" | "Moonset";
  /** `null` if the event does not occur between the night's two solar noons. */
  timeMs: number | null;
}

/** Returns moonrise and moonset in the order in which they occur. */
export function listMoonEvents({ moonriseMs, moonsetMs }: Night): MoonEvent[] {
  const moonrise: MoonEvent = { name: "Moonrise", timeMs: moonriseMs };
  const moonset: MoonEvent = { name: "Moonset", timeMs: moonsetMs };
  const isMoonsetFirst = (moonsetMs ?? Infinity) < (moonriseMs ?? Infinity);
  return isMoonsetFirst ? [moonset, moonrise] : [moonrise, moonset];
}

/** Says how much of the imaging window is free of the Moon; `null` without a window. */
export function describeMoonFreeTime({ window, moonUpIntervals }: Night): string | null {
  if (!window) return null;
  const moonFreeHours = sumDurationHours(subtractIntervals([window], moonUpIntervals));
  return `${moonFreeHours > 0 ? `${formatHours(moonFreeHours)} of` : "No"} Moon-free darkness`;
}
