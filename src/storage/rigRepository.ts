import type { Rig } from "@/models/rig";
import type { Database, SqlExecutor } from "@/services/database";

import { activateRow, listRowsWithActiveFlag, upsertRow, type Table } from "./rows";

export const RIGS_TABLE: Table<Rig> = {
  name: "rigs",
  columns: [
    "id",
    "name",
    "focalMm",
    "apertureMm",
    "reducer",
    "sensorWpx",
    "sensorHpx",
    "pixelUm",
    "isActive",
  ],
};

/** Activates the oldest rig when none is active. */
function ensureActiveRig(executor: SqlExecutor): Promise<void> {
  return executor.runStatement(
    `UPDATE rigs SET isActive = 1
     WHERE rowid = (SELECT rowid FROM rigs ORDER BY isActive DESC, rowid LIMIT 1)`,
  );
}

export function listRigs(executor: SqlExecutor): Promise<Rig[]> {
  return listRowsWithActiveFlag(executor, RIGS_TABLE);
}

/** Inserts or updates `rig`. Exactly one rig is active afterwards: `rig`, if it is active. */
export function saveRig(database: Database, rig: Rig): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await upsertRow(transaction, RIGS_TABLE, rig);
    await (rig.isActive ? activateRig(transaction, rig.id) : ensureActiveRig(transaction));
  });
}

export function activateRig(executor: SqlExecutor, rigId: string): Promise<void> {
  return activateRow(executor, RIGS_TABLE, rigId);
}

/** Deletes a rig and keeps its frames. If it was active, the oldest remaining rig becomes active. */
export function deleteRig(database: Database, rigId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement("DELETE FROM rigs WHERE id = ?", [rigId]);
    await ensureActiveRig(transaction);
  });
}
