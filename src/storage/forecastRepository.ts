import type { ForecastHour } from "@/models/forecast";
import type { Site } from "@/models/site";
import type { Database, SqlExecutor } from "@/services/database";

import { upsertRow, type Table } from "./rows";

const FORECAST_HOURS_TABLE: Table<ForecastHour> = {
  name: "forecastHours",
  columns: [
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
  ],
};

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
    for (const hour of hours) await upsertRow(transaction, FORECAST_HOURS_TABLE, hour);
  });
}
