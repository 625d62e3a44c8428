import { useMemo } from "react";

import type { Dso } from "@/models/dso";
import type { ProjectWithLog } from "@/models/project";
import { findSeason, type Season } from "@/planning/projectOutlook";
import { findUnloggedDate } from "@/planning/projectProgress";
import { useActiveSite, useNight } from "@/state/NightContext";
import { useSchedules } from "@/state/SchedulesContext";
import { useClockValue } from "@/state/useClock";
import { useYearNights } from "@/state/useYearNights";

/** Returns the season of `dso` from tonight, or `undefined` while the nights are being computed. */
export function useSeason(dso: Dso): Season | undefined {
  const { horizon } = useActiveSite();
  const { nights } = useYearNights();
  return useMemo(() => nights && findSeason(dso, nights, horizon), [dso, nights, horizon]);
}

/** Returns the scheduled night that an open project has yet to log, if there is one. */
export function useUnloggedDate(project: ProjectWithLog): string | undefined {
  const { tonightDate } = useNight();
  const { schedules } = useSchedules();
  return useClockValue((nowMs) =>
    project.finishedAt ? undefined : findUnloggedDate(project, schedules, tonightDate, nowMs),
  );
}
