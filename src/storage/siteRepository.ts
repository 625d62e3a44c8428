import type { HorizonProfile, Site } from "@/models/site";
import type { Database, SqlExecutor } from "@/services/database";

import { activateRow, listRowsWithActiveFlag, upsertRow, type Table } from "./rows";

interface HorizonRow {
  siteId: string;
  altitudesJson: string;
}

export const SITES_TABLE: Table<Site> = {
  name: "sites",
  columns: ["id", "name", "lat", "lon", "elevationM", "bortle", "tz", "isActive"],
};

const HORIZONS_TABLE: Table<HorizonRow> = {
  name: "horizons",
  columns: ["siteId", "altitudesJson"],
};

export function listSites(executor: SqlExecutor): Promise<Site[]> {
  return listRowsWithActiveFlag(executor, SITES_TABLE);
}

/** Inserts or updates `site`. An active `site` becomes the only active one. */
export function saveSite(database: Database, site: Site): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await upsertRow(transaction, SITES_TABLE, site);
    if (site.isActive) await activateSite(transaction, site.id);
  });
}

export function activateSite(executor: SqlExecutor, siteId: string): Promise<void> {
  return activateRow(executor, SITES_TABLE, siteId);
}

/** Deletes a site with its horizon and forecast, and activates `successorSiteId` if given. */
export function deleteSite(
  database: Database,
  siteId: string,
  successorSiteId?: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement("DELETE FROM sites WHERE id = ?", [siteId]);
    if (successorSiteId) await activateSite(transaction, successorSiteId);
  });
}

export async function listHorizonProfiles(executor: SqlExecutor): Promise<HorizonProfile[]> {
  const rows = await executor.queryRows<HorizonRow>("SELECT * FROM horizons ORDER BY rowid");
  return rows.map((row) => ({ siteId: row.siteId, altitudesDeg: JSON.parse(row.altitudesJson) }));
}

export function saveHorizonProfile(executor: SqlExecutor, profile: HorizonProfile): Promise<void> {
  return upsertRow(executor, HORIZONS_TABLE, {
    siteId: profile.siteId,
    altitudesJson: JSON.stringify(profile.altitudesDeg),
  });
}
