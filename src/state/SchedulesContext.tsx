import { useMemo, type PropsWithChildren, type ReactNode } from "react";

import type { Schedule, ScheduleKey } from "@/models/schedule";
import * as repository from "@/storage/scheduleRepository";

import { createRequiredContext } from "./createRequiredContext";
import { useSites } from "./SitesContext";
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
  const { sites } = useSites();
  const [schedules, applyWrite] = useUserRecords(repository.listSchedules);

  const state = useMemo<SchedulesState | undefined>(
    () =>
      schedules && {
        // Deleting a site deletes its schedules in the database without a write through this context.
        schedules: schedules.filter(({ siteId }) => sites.some(({ id }) => id === siteId)),
        saveSchedule: (schedule) =>
          applyWrite((database) => repository.saveSchedule(database, schedule)),
        deleteSchedule: (key) => applyWrite((database) => repository.deleteSchedule(database, key)),
      },
    [schedules, sites, applyWrite],
  );

  return state && <SchedulesContext value={state}>{children}</SchedulesContext>;
}
