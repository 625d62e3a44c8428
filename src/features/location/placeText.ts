import { isSupportedTimeZone } from "@/formats/siteForm";
import { formatTimeZone } from "@/formats/time";
import type { Place } from "@/models/place";

/** Formats as "Colorado, United States", or as the country alone where there is no region. */
export function formatPlaceRegion({ region, country }: Place): string {
  return region ? `${region}, ${country}` : country;
}

/** Names zone `tz` with its offset, or returns the identifier if the phone lacks that zone. */
export function describeTimeZone(tz: string, timeMs: number): string {
  return isSupportedTimeZone(tz) ? formatTimeZone(tz, timeMs) : tz;
}
