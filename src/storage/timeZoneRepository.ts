import type { SqlExecutor } from "@/services/database";
import { normalizeSearchText } from "@/utils/text";

import { searchPlaces } from "./placeRepository";

export interface TimeZoneEntry {
  /** IANA time zone identifier. */
  tz: string;
  /** The country of the zone's most populous place. */
  country: string;
}

const UTC_ENTRY: TimeZoneEntry = { tz: "UTC", country: "Universal Time" };

/** Lists UTC and the zone of every place in the gazetteer, sorted by country. */
export async function listTimeZones(database: SqlExecutor): Promise<TimeZoneEntry[]> {
  // With min(), SQLite takes the bare column regionId from the row that has the minimum.
  const entries = await database.queryRows<TimeZoneEntry>(
    `SELECT timeZones.name AS tz, country
     FROM (SELECT timeZoneId, regionId, min(id) AS rank FROM places GROUP BY timeZoneId)
     JOIN timeZones ON timeZones.id = timeZoneId
     JOIN regions ON regions.id = regionId
     ORDER BY country, rank`,
  );
  return [UTC_ENTRY, ...entries];
}

/** Keeps the `entries` whose identifier or country matches `query`, or else those of matching places. */
export async function searchTimeZones(
  database: SqlExecutor,
  entries: readonly TimeZoneEntry[],
  query: string,
): Promise<TimeZoneEntry[]> {
  const searchKey = normalizeSearchText(query);
  const nameMatches = entries.filter(({ tz, country }) =>
    ` ${normalizeSearchText(`${tz} ${country}`)}`.includes(` ${searchKey}`),
  );
  if (nameMatches.length > 0) return nameMatches;

  const places = await searchPlaces(database, query);
  const placeMatches = places.flatMap((place) => entries.find(({ tz }) => tz === place.tz) ?? []);
  return [...new Set(placeMatches)];
}
