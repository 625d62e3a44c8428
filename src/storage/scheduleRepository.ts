import type { Schedule, ScheduleBlock, ScheduleKey, ScheduleLimits } from "@/models/schedule";
import type { Database, SqlExecutor } from "@/services/database";
import { groupByKey } from "@/utils/groupByKey";

import { upsertRow, type Table } from "./rows";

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
  const [scheduleRows, blockRows] = await Promise.all([
    executor.queryRows<ScheduleRow>("SELECT * FROM schedules ORDER BY date DESC, siteId"),
    executor.queryRows<ScheduleBlockRow>("SELECT * FROM scheduleBlocks ORDER BY startMs"),
  ]);
  const blockRowsByKey = groupByKey(blockRows, serializeKey);
  return scheduleRows.map((row) => ({
    ...row,
    blocks: (blockRowsByKey.get(serializeKey(row)) ?? []).map(({ dsoId, startMs, endMs }) => ({
      dsoId,
      startMs,
      endMs,
    })),
  }));
}

/** Replaces the schedule of the same site and night. */
export function saveSchedule(database: Database, schedule: Schedule): Promise<void> {
  const { siteId, date, blocks } = schedule;
  return database.runTransaction(async (transaction) => {
    await deleteSchedule(transaction, schedule);
    await upsertRow<ScheduleRow>(transaction, SCHEDULES_TABLE, schedule);
    for (const block of blocks) {
      await upsertRow(transaction, SCHEDULE_BLOCKS_TABLE, { siteId, date, ...block });
    }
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
