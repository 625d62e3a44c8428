import type { ForecastHour } from "@/models/forecast";
import type { Site } from "@/models/site";
import type { Database, SqlExecutor } from "@/services/database";

const COLUMNS: readonly (keyof ForecastHour)[] = [
  "siteId",
  "time",
  "cloudTotal",
  "cloudLow",
  "cloudMid",
  "cloudHigh",
  "precipProb",
  "tempC",
  "dewPointC",
  "humidityPct",
  "gustKmh",
  "visibilityM",
  "fetchedAt",
];

/** Takes all hours as one JSON array: a statement per hour would cost hundreds of native calls. */
const REPLACE_HOURS_SQL = `
  REPLACE INTO forecastHours (${COLUMNS.join()})
  SELECT ${COLUMNS.map((column) => `value ->> '${column}'`).join()} FROM json_each(?)`;

export function listForecastHours(executor: SqlExecutor, siteId: string): Promise<ForecastHour[]> {
  return executor.queryRows("SELECT * FROM forecastHours WHERE siteId = ? ORDER BY time", [siteId]);
}

/**
 * Replaces cached hours one by one with `hours`, which are in time order, and deletes those before
 * the first. Writes nothing if `site` was moved or deleted while the request was in flight.
 */
export function saveForecastHours(
  database: Database,
  site: Site,
  hours: readonly ForecastHour[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const matchingSites = await transaction.queryRows(
      "SELECT id FROM sites WHERE id = ? AND lat = ? AND lon = ?",
      [site.id, site.lat, site.lon],
    );
    if (matchingSites.length === 0 || hours.length === 0) return;

    await transaction.runStatement("DELETE FROM forecastHours WHERE siteId = ? AND time < ?", [
      site.id,
      hours[0].time,
    ]);
    await transaction.runStatement(REPLACE_HOURS_SQL, [JSON.stringify(hours)]);
  });
}
