import { useMemo, type PropsWithChildren, type ReactNode } from "react";

import type { Schedule, ScheduleKey } from "@/models/schedule";
import * as repository from "@/storage/scheduleRepository";

import { createRequiredContext } from "./createRequiredContext";
import { useUserRecords } from "./useUserRecords";

interface SchedulesState {
  /** The schedules of every site, latest night first. */
  schedules: readonly Schedule[];
  saveSchedule(schedule: Schedule): Promise<void>;
  deleteSchedule(key: ScheduleKey): Promise<void>;
}

const [SchedulesContext, useSchedules] = createRequiredContext<SchedulesState>("Schedules");
export { useSchedules };

export function SchedulesProvider({ children }: PropsWithChildren): ReactNode {
  const [schedules, applyWrite] = useUserRecords(repository.listSchedules);

  const state = useMemo<SchedulesState | undefined>(
    () =>
      schedules && {
        schedules,
        saveSchedule: (schedule) =>
          applyWrite((database) => repository.saveSchedule(database, schedule)),
        deleteSchedule: (key) => applyWrite((database) => repository.deleteSchedule(database, key)),
      },
    [schedules, applyWrite],
  );

  return state && <SchedulesContext value={state}>{children}</SchedulesContext>;
}
