import { useMemo } from "react";

import type { Night } from "@/astronomy/night";
import type { Dso } from "@/models/dso";
import { computeYearPlan } from "@/planning/yearPlan";
import { summarizeYear, type YearSummary } from "@/planning/yearSummary";
import { useActiveSite } from "@/state/NightContext";
import { useYearNights } from "@/state/useYearNights";

export interface TargetYear {
  dso: Dso;
  /** The Sun and the Moon on each night, with the same indices as `summary.nights`. */
  nights: readonly Night[];
  summary: YearSummary;
}

/** Returns the year of `dso` at the active site, or `undefined` while its nights are computed. */
export function useTargetYear(dso: Dso): TargetYear | undefined {
  const { horizon } = useActiveSite();
  const { nights } = useYearNights();
  return useMemo(
    () =>
      nights && {
        dso,
        nights,
        summary: summarizeYear(computeYearPlan(dso, nights, horizon).nights),
      },
    [dso, nights, horizon],
  );
}
