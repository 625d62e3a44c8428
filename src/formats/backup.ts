import { z } from "zod";

import type { Settings } from "@/models/settings";
import type { Site } from "@/models/site";
import type { UserData } from "@/models/userData";

import { isSupportedTimeZone } from "./siteForm";
import { userDataSchema } from "./userDataSchema";

const BACKUP_FORMAT = "alidade-backup";
const BACKUP_VERSION = 1;
const MAX_BACKUP_MB = 20;

/** Never holds the entitlement, so that a file cannot grant a subscription. */
export interface Backup extends UserData {
  /** ISO 8601 instant in UTC. */
  createdAt: string;
  settings: Settings;
}

/** Its message is written for the user. */
export class BackupError extends Error {}

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

const backupSchema = userDataSchema.extend({
  createdAt: z.iso.datetime(),
  settings: z.object({
    isRedMode: z.boolean(),
    units: z.enum(["metric", "imperial"]),
    is24HourClock: z.boolean(),
    isLockNoticeDismissed: z.boolean(),
  }),
});

export function formatBackup(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
}

/** Call before reading the file. */
export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_MB * 1_000_000) {
    throw new BackupError(`This file is larger than ${MAX_BACKUP_MB} MB, the limit for a backup.`);
  }
}

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new BackupError("This file is damaged, or is not an Alidade backup.");
  }
}

function assertSupportedZone({ name, tz }: Site): void {
  if (!isSupportedTimeZone(tz)) {
    throw new BackupError(
      `This phone does not know ${tz}, the time zone of ${name}. A system update may add it.`,
    );
  }
}

/** Throws a `BackupError` that names the cause if `text` is not a valid backup. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError("This file is not an Alidade backup.");
  if (header.data.version > BACKUP_VERSION) {
    throw new BackupError("This backup is from a newer version of Alidade. Update the app first.");
  }

  const backup = backupSchema.safeParse(json);
  if (backup.success) {
    backup.data.sites.forEach(assertSupportedZone);
    return backup.data;
  }
  const location = backup.error.issues[0].path
    .map((key) => (typeof key === "number" ? `entry ${key + 1}` : String(key)))
    .join(", ");
  throw new BackupError(`This backup is damaged: a value is missing or invalid (${location}).`);
}
