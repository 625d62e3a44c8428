import type { ReactNode } from "react";

import { findBlockingConstraint } from "@/planning/nightSchedule";
import { useCatalog } from "@/state/CatalogContext";
import { useActiveSite } from "@/state/NightContext";
import { useSchedules } from "@/state/SchedulesContext";

import { NewScheduleCard } from "./NewScheduleCard";
import { StoredScheduleCard } from "./StoredScheduleCard";
import { CloudyNightCard, ElapsedNightCard, NoDarknessCard } from "./UnavailableNightCards";
import { useScheduleConditions } from "./useScheduleConditions";

/** The lead card of Plan: the selected night's schedule, the offer of one, or why there is none. */
export function ScheduleCard(): ReactNode {
  const { site } = useActiveSite();
  const { findObject } = useCatalog();
  const conditions = useScheduleConditions();
  const schedule = useSchedules().schedules.find(
    ({ siteId, date }) => siteId === site.id && date === conditions.night.date,
  );
  const key = `${site.id} ${conditions.night.date}`;
  if (schedule?.blocks.some(({ dsoId }) => findObject(dsoId))) {
    return <StoredScheduleCard key={key} schedule={schedule} />;
  }

  switch (findBlockingConstraint(conditions)) {
    case "darkness":
      return <NoDarknessCard />;
    case "clock":
      return <ElapsedNightCard />;
    case "cloud":
      return <CloudyNightCard conditions={conditions} />;
    default:
      return <NewScheduleCard key={key} conditions={conditions} />;
  }
}
