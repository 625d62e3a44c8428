import { computeNight, type Night } from "@/astronomy/night";
import type { EquatorialPosition } from "@/models/coordinates";
import type { Site } from "@/models/site";
import { addDays } from "@/utils/civilDate";
import { subtractIntervals, sumDurationHours } from "@/utils/intervals";
import { type ChunkOptions, runInChunks } from "@/utils/runInChunks";

import type { Horizon } from "./horizon";
import { computeVisibility } from "./visibility";

export const YEAR_NIGHT_COUNT = 365;

export interface YearPlanNight {
  date: string;
  usableHours: number;
  /** The usable hours with the Moon below the horizon. */
  moonFreeHours: number;
  /** True when the Sun passes -12 degrees but never -18 degrees. */
  isNauticalOnly: boolean;
}

export interface YearPlan {
  nights: YearPlanNight[];
}

/** Computes the 365 nights from `startDate` without blocking a frame. All targets share them. */
export function computeYearNights(
  site: Site,
  startDate: string,
  options?: ChunkOptions,
): Promise<Night[]> {
  const dayOffsets = Array.from({ length: YEAR_NIGHT_COUNT }, (_, index) => index);
  return runInChunks(
    dayOffsets,
    (batch) => batch.map((dayOffset) => computeNight(site, addDays(startDate, dayOffset))),
    options,
  );
}

/** Computes the usable time of `target` on each of `nights`, from geometry alone. */
export function computeYearPlan(
  target: EquatorialPosition,
  nights: readonly Night[],
  horizon: Horizon,
): YearPlan {
  return {
    nights: nights.map((night) => {
      const { usableHours, usableIntervals } = computeVisibility(target, night, horizon);
      return {
        date: night.date,
        usableHours,
        moonFreeHours: sumDurationHours(subtractIntervals(usableIntervals, night.moonUpIntervals)),
        isNauticalOnly: night.window?.kind === "nautical",
      };
    }),
  };
}
