import type { SqlExecutor } from "@/services/database";
import { normalizeSearchText } from "@/utils/text";

import { searchPlaces } from "./placeRepository";

interface TimeZoneRow {
  /** IANA time zone identifier. */
  tz: string;
  country: string;
}

export interface TimeZoneEntry extends TimeZoneRow {
  searchKey: string;
}

const UTC_ROW: TimeZoneRow = { tz: "UTC", country: "Universal Time" };

/** Lists UTC and the zones of each country in the gazetteer, sorted by country. */
export async function listTimeZones(database: SqlExecutor): Promise<TimeZoneEntry[]> {
  // The inner DISTINCT reduces 200,000 places to a few thousand rows before the joins.
  const rows = await database.queryRows<TimeZoneRow>(
    `SELECT DISTINCT timeZones.name AS tz, country
     FROM (SELECT DISTINCT timeZoneId, regionId FROM places)
     JOIN timeZones ON timeZones.id = timeZoneId
     JOIN regions ON regions.id = regionId
     ORDER BY country, tz`,
  );
  return [UTC_ROW, ...rows].map((row) => ({
    ...row,
    searchKey: normalizeSearchText(`${row.tz} ${row.country}`),
  }));
}

/**
 * Returns the first of these that is not empty: the `entries` that contain `query` as whole words,
 * those with a word that starts with it, and the zones of the places that it names.
 */
export async function searchTimeZones(
  database: SqlExecutor,
  entries: readonly TimeZoneEntry[],
  query: string,
): Promise<TimeZoneEntry[]> {
  const queryKey = normalizeSearchText(query);
  for (const pattern of [` ${queryKey} `, ` ${queryKey}`]) {
    const nameMatches = entries.filter(({ searchKey }) => ` ${searchKey} `.includes(pattern));
    if (nameMatches.length > 0) return nameMatches;
  }

  const places = await searchPlaces(database, query);
  const placeMatches = places.flatMap(
    (place) =>
      entries.find(({ tz, country }) => tz === place.tz && country === place.country) ?? [],
  );
  return [...new Set(placeMatches)];
}
