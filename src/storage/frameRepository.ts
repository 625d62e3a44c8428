import type { SavedFrame } from "@/models/frame";
import type { SqlExecutor } from "@/services/database";

import { upsertRow, type Table } from "./rows";

export const FRAMES_TABLE: Table<SavedFrame> = {
  name: "frames",
  columns: [
    "id",
    "dsoId",
    "rigId",
    "rigName",
    "widthArcmin",
    "heightArcmin",
    "centerRa",
    "centerDec",
    "paDeg",
    "mosaicCols",
    "mosaicRows",
    "overlapPct",
    "savedAt",
  ],
};

/** Returns every saved frame, most recently saved first. */
export function listFrames(executor: SqlExecutor): Promise<SavedFrame[]> {
  return executor.queryRows<SavedFrame>("SELECT * FROM frames ORDER BY savedAt DESC, id");
}

/** Inserts `frame`, or replaces the frame with the same id. */
export function saveFrame(executor: SqlExecutor, frame: SavedFrame): Promise<void> {
  return upsertRow(executor, FRAMES_TABLE, frame);
}

export function deleteFrame(executor: SqlExecutor, frameId: string): Promise<void> {
  return executor.runStatement("DELETE FROM frames WHERE id = ?", [frameId]);
}
