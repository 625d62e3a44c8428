import type { Favourite } from "@/models/favourite";
import type { SqlExecutor } from "@/services/database";

import { upsertRow, type Table } from "./rows";

export const FAVOURITES_TABLE: Table<Favourite> = {
  name: "favourites",
  columns: ["dsoId", "addedAt"],
};

/** Returns the favourites, newest first. */
export function listFavourites(executor: SqlExecutor): Promise<Favourite[]> {
  return executor.queryRows("SELECT * FROM favourites ORDER BY addedAt DESC, dsoId");
}

export function saveFavourite(executor: SqlExecutor, favourite: Favourite): Promise<void> {
  return upsertRow(executor, FAVOURITES_TABLE, favourite);
}

export function deleteFavourite(executor: SqlExecutor, dsoId: string): Promise<void> {
  return executor.runStatement("DELETE FROM favourites WHERE dsoId = ?", [dsoId]);
}
