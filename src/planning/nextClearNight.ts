import { computeNight } from "@/astronomy/night";
import type { ForecastHour } from "@/models/forecast";
import type { Site } from "@/models/site";
import { addDays } from "@/utils/civilDate";

import { MAX_FORECAST_DAY_COUNT } from "./forecastCoverage";
import { computeNightOutlook } from "./nightOutlook";
import { canHoldBlock } from "./nightSchedule";

export interface ClearNight {
  date: string;
  clearHours: number;
}

/** Returns the first night after `date` that is forecast clear for long enough to hold a block. */
export function findNextClearNight(
  site: Site,
  date: string,
  hours: readonly ForecastHour[],
): ClearNight | null {
  for (let dayCount = 1; dayCount < MAX_FORECAST_DAY_COUNT; dayCount++) {
    const night = computeNight(site, addDays(date, dayCount));
    const outlook = night.window && computeNightOutlook(night.window, hours);
    if (outlook?.clearIntervals.some(canHoldBlock))
      return { date: night.date, clearHours: outlook.clearHours };
  }
  return null;
}
