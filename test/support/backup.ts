import { readFileSync } from "node:fs";

/** A version 1 backup with every kind of record. Every later release must still restore it. */
export const BACKUP_TEXT = readFileSync("test/fixtures/backup-v1.json", "utf8");

/** Returns `BACKUP_TEXT` with its top-level fields replaced by `overrides`. */
export function createBackupText(overrides: object) {
  return JSON.stringify({ ...JSON.parse(BACKUP_TEXT), ...overrides });
}
