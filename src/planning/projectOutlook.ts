import type { Night } from "@/astronomy/night";
import type { EquatorialPosition } from "@/models/coordinates";
import type { ProjectWithLog } from "@/models/project";

import type { Horizon } from "./horizon";
import { computeProjectProgress, isNightLogged } from "./projectProgress";
import { computeVisibility } from "./visibility";
import type { YearPlanNight } from "./yearPlan";

/** A target is in season on a night with at least this much usable time. */
const MIN_SEASON_HOURS = 1;
const WARNING_NIGHT_COUNT = 31;
/** A shorter gap is not the end of a season: it occurs where the window changes to nautical. */
const MIN_GAP_NIGHT_COUNT = 14;

export type Season =
  | { kind: "open" }
  | { kind: "ending"; lastDate: string }
  | { kind: "closed"; returnDate: string | undefined };

export interface FinishEstimate {
  date: string;
  nightCount: number;
}

/** Classifies the season on `nights[0]`. It is "ending" when its last night is within a month. */
export function findSeason(
  target: EquatorialPosition,
  nights: readonly Night[],
  horizon: Horizon,
): Season {
  const isInSeason = (night: Night): boolean =>
    computeVisibility(target, night, horizon).usableHours >= MIN_SEASON_HOURS;

  if (!isInSeason(nights[0])) return { kind: "closed", returnDate: nights.find(isInSeason)?.date };
  const lastIndex = nights
    .slice(0, WARNING_NIGHT_COUNT + MIN_GAP_NIGHT_COUNT)
    .findLastIndex(isInSeason);
  return lastIndex < WARNING_NIGHT_COUNT
    ? { kind: "ending", lastDate: nights[lastIndex].date }
    : { kind: "open" };
}

/**
 * Returns when the goal is reached if every Moon-free hour of astronomical darkness is used, or
 * `null` if not in `nights`.
 */
export function estimateFinish(
  project: ProjectWithLog,
  nights: readonly YearPlanNight[],
): FinishEstimate | null {
  let { remainingHours } = computeProjectProgress(project);
  let nightCount = 0;
  for (const { date, moonFreeHours, isNauticalOnly } of nights) {
    if (moonFreeHours === 0 || isNauticalOnly || isNightLogged(project, date)) continue;
    remainingHours -= moonFreeHours;
    nightCount++;
    if (remainingHours <= 0) return { date, nightCount };
  }
  return null;
}
