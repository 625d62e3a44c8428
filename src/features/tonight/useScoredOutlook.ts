import { useMemo } from "react";

import type { Interval } from "@/models/interval";
import { computeNightOutlook, type NightOutlook } from "@/planning/nightOutlook";
import { getScoredRange } from "@/planning/ranking";
import { useScoringConditions } from "@/state/useScoringConditions";

export interface ScoredOutlook extends NightOutlook {
  range: Interval;
}

/** Returns the weather outlook for the time that the list is ranked on; `null` without darkness. */
export function useScoredOutlook(): ScoredOutlook | null {
  const { night, startMs, forecastHours } = useScoringConditions();
  return useMemo(() => {
    const range = getScoredRange(night, startMs);
    return range && { range, ...computeNightOutlook(range, forecastHours) };
  }, [night, startMs, forecastHours]);
}
