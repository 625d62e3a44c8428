import type { Schedule, ScheduleBlock, ScheduleKey, ScheduleLimits } from "@/models/schedule";
import type { Database, SqlExecutor } from "@/services/database";
import { groupByKey } from "@/utils/groupByKey";

import { insertRows, upsertRow, type Table } from "./rows";

export type ScheduleRow = ScheduleKey & ScheduleLimits;
export type ScheduleBlockRow = ScheduleKey & ScheduleBlock;

export const SCHEDULES_TABLE: Table<ScheduleRow> = {
  name: "schedules",
  columns: ["siteId", "date", "earliestStartMs", "latestEndMs"],
};

export const SCHEDULE_BLOCKS_TABLE: Table<ScheduleBlockRow> = {
  name: "scheduleBlocks",
  columns: ["siteId", "date", "startMs", "endMs", "dsoId"],
};

function serializeKey({ siteId, date }: ScheduleKey): string {
  return `${date} ${siteId}`;
}

/** Returns the schedules of every site, latest night first. */
export async function listSchedules(executor: SqlExecutor): Promise<Schedule[]> {
  const rows = await executor.queryRows<ScheduleRow & ScheduleBlockRow>(
    `SELECT * FROM schedules JOIN scheduleBlocks USING (siteId, date)
     ORDER BY date DESC, siteId, startMs`,
  );
  return Array.from(groupByKey(rows, serializeKey).values(), (scheduleRows) => {
    const { siteId, date, earliestStartMs, latestEndMs } = scheduleRows[0];
    const blocks = scheduleRows.map(({ dsoId, startMs, endMs }) => ({ dsoId, startMs, endMs }));
    return { siteId, date, earliestStartMs, latestEndMs, blocks };
  });
}

/** Replaces the schedule of the same site and night. */
export function saveSchedule(database: Database, schedule: Schedule): Promise<void> {
  const { siteId, date, blocks } = schedule;
  const blockRows = blocks.map(({ dsoId, startMs, endMs }) => ({
    siteId,
    date,
    dsoId,
    startMs,
    endMs,
  }));
  return database.runTransaction(async (transaction) => {
    await deleteSchedule(transaction, schedule);
    await upsertRow<ScheduleRow>(transaction, SCHEDULES_TABLE, schedule);
    await insertRows(transaction, SCHEDULE_BLOCKS_TABLE, blockRows);
  });
}

export function deleteSchedule(
  executor: SqlExecutor,
  { siteId, date }: ScheduleKey,
): Promise<void> {
  return executor.runStatement("DELETE FROM schedules WHERE siteId = ? AND date = ?", [
    siteId,
    date,
  ]);
}
