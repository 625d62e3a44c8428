import type { ForecastHour } from "@/models/forecast";
import type { Interval } from "@/models/interval";
import { intersectIntervals, subtractIntervals, sumDurationHours } from "@/utils/intervals";

import { findForecastIntervals } from "./clearSky";

/** A night is good with an unbroken clear window this long, or this fraction of a short night. */
const MIN_GOOD_WINDOW_HOURS = 4;
const MIN_GOOD_WINDOW_FRACTION = 0.75;
/** A night with no clear time is called cloudy only if no more of it than this is unknown. */
const MAX_CLOUDY_UNKNOWN_FRACTION = 0.25;

export type OutlookRating = "good" | "mixed" | "cloudy" | "unknown";

export interface NightOutlook {
  rating: OutlookRating;
  clearIntervals: Interval[];
  clearHours: number;
  /** The longest of `clearIntervals`; the earliest of equals. */
  clearWindow: Interval | null;
  /** The time that the forecast does not cover, or covers without cloud or rain values. */
  unknownHours: number;
}

function rateOutlook(
  rangeHours: number,
  clearWindow: Interval | null,
  unknownHours: number,
): OutlookRating {
  if (!clearWindow) {
    return unknownHours > rangeHours * MAX_CLOUDY_UNKNOWN_FRACTION ? "unknown" : "cloudy";
  }
  const minGoodHours = Math.min(MIN_GOOD_WINDOW_HOURS, rangeHours * MIN_GOOD_WINDOW_FRACTION);
  return sumDurationHours([clearWindow]) >= minGoodHours ? "good" : "mixed";
}

/** Summarises the forecast within `range`, which is usually the imaging window. */
export function computeNightOutlook(range: Interval, hours: readonly ForecastHour[]): NightOutlook {
  const clearIntervals = intersectIntervals([range], findForecastIntervals(hours, "clear"));
  const unknownIntervals = subtractIntervals(
    subtractIntervals([range], clearIntervals),
    findForecastIntervals(hours, "notClear"),
  );
  const unknownHours = sumDurationHours(unknownIntervals);
  const [clearWindow = null] = [...clearIntervals].sort(
    (a, b) => sumDurationHours([b]) - sumDurationHours([a]),
  );
  return {
    rating: rateOutlook(sumDurationHours([range]), clearWindow, unknownHours),
    clearIntervals,
    clearHours: sumDurationHours(clearIntervals),
    clearWindow,
    unknownHours,
  };
}
