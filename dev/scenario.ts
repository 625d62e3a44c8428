import type { Settings } from "@/models/settings";
import type { Database, SqlValue } from "@/services/database";
import { upsertRow } from "@/storage/rows";
import { SETTINGS_RECORD } from "@/storage/settingsRecord";
import { loadRecord, saveRecord } from "@/storage/storedRecord";
import { migrateUserDatabase } from "@/storage/userDatabase";

import type { FakeServices } from "./fakeServices";

/** The state of each fake that has a `setState` method. */
export type FakeStates = {
  [Name in keyof FakeServices]?: FakeServices[Name] extends { setState(state: infer State): void }
    ? State
    : never;
};

/** The starting conditions of a screen test, a browser test or a screenshot. */
export interface Scenario {
  /** ISO 8601 instant at which the clock stands. */
  now?: string;
  phoneTimeZone?: string;
  settings?: Partial<Settings>;
  states?: FakeStates;
  /** Rows of `user.db` by table name, inserted in key order. */
  rows?: Record<string, readonly object[]>;
}

async function insertRows(
  database: Database,
  rowsByTable: NonNullable<Scenario["rows"]>,
): Promise<void> {
  await migrateUserDatabase(database);
  await database.runTransaction(async (transaction) => {
    for (const [name, rows] of Object.entries(rowsByTable)) {
      for (const row of rows) {
        await upsertRow(
          transaction,
          { name, columns: Object.keys(row) },
          row as Record<string, SqlValue>,
        );
      }
    }
  });
}

export function setFakeStates(services: FakeServices, states: FakeStates): void {
  for (const [name, state] of Object.entries(states)) {
    (services[name as keyof FakeStates] as { setState(state: string): void }).setState(state);
  }
}

export async function applyScenario(services: FakeServices, scenario: Scenario): Promise<void> {
  const { now, phoneTimeZone, settings, states, rows } = scenario;
  if (now) services.clock.setNow(now);
  if (phoneTimeZone) services.clock.setTimeZone(phoneTimeZone);
  if (states) setFakeStates(services, states);
  if (settings)
    await saveRecord(SETTINGS_RECORD, { ...(await loadRecord(SETTINGS_RECORD)), ...settings });
  if (rows) await insertRows(await services.databaseFiles.openUserDatabase(), rows);
}
