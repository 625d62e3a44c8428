import type { UnitSystem } from "@/models/settings";

import { formatDegrees } from "./quantities";

const KM_PER_MILE = 1.609344;

export const TEMPERATURE_UNITS: Record<UnitSystem, string> = { metric: "°C", imperial: "°F" };

/** Formats a temperature in whole degrees of the user's scale, without its letter: "−4°". */
export function formatTemperature(tempC: number, units: UnitSystem): string {
  return formatDegrees(units === "metric" ? tempC : tempC * 1.8 + 32);
}

/** Formats a speed as "12 km/h" or "7 mph". */
export function formatSpeed(speedKmh: number, units: UnitSystem): string {
  return units === "metric"
    ? `${Math.round(speedKmh)} km/h`
    : `${Math.round(speedKmh / KM_PER_MILE)} mph`;
}
