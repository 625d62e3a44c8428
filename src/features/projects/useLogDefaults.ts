import type { LogEntry, ProjectWithLog } from "@/models/project";
import { distributeHours, findScheduledBlocks } from "@/planning/projectProgress";
import { useActiveSite } from "@/state/NightContext";
import { useSchedules } from "@/state/SchedulesContext";
import { useClockValue } from "@/state/useClock";
import { getCivilDate } from "@/utils/civilDate";
import { sumDurationHours } from "@/utils/intervals";
import { MS_PER_HOUR } from "@/utils/time";

import { useUnloggedDate } from "./useProjectOutlook";

/** Before this hour of the day, a new entry is for the previous evening's night. */
const EVENING_HOUR = 18;

interface LogDefaults {
  defaultDate: string;
  /** Returns the hours that the project's target was scheduled for on `date`; zeros without any. */
  createScheduledEntry(date: string): LogEntry;
}

export function useLogDefaults(project: ProjectWithLog): LogDefaults {
  const { id: siteId, tz } = useActiveSite().site;
  const { schedules } = useSchedules();
  const latestEveningDate = useClockValue((nowMs) =>
    getCivilDate(nowMs - EVENING_HOUR * MS_PER_HOUR, tz),
  );
  return {
    defaultDate: useUnloggedDate(project) ?? latestEveningDate,
    createScheduledEntry(date) {
      const hours = sumDurationHours(
        findScheduledBlocks(schedules, project.dsoId, { siteId, date }),
      );
      return { date, panelHours: distributeHours(project, hours) };
    },
  };
}
