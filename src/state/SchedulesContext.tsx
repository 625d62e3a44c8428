import { useMemo, type PropsWithChildren, type ReactNode } from "react";

import type { Schedule, ScheduleKey } from "@/models/schedule";
import type { Site } from "@/models/site";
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

/**
 * Deleting a site deletes its schedules in the database without a write through this context.
 * Without orphans it returns `schedules` itself, so that switching site renders no consumer.
 */
function omitOrphanedSchedules(
  schedules: readonly Schedule[],
  sites: readonly Site[],
): readonly Schedule[] {
  const hasSite = ({ siteId }: Schedule): boolean => sites.some(({ id }) => id === siteId);
  return schedules.every(hasSite) ? schedules : schedules.filter(hasSite);
}

export function SchedulesProvider({ children }: PropsWithChildren): ReactNode {
  const { sites } = useSites();
  const [storedSchedules, applyWrite] = useUserRecords(repository.listSchedules);
  const schedules = useMemo(
    () => storedSchedules && omitOrphanedSchedules(storedSchedules, sites),
    [storedSchedules, sites],
  );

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
