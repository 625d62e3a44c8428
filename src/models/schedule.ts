import type { Interval } from "./interval";

/** Uninterrupted time on one target. */
export interface ScheduleBlock extends Interval {
  dsoId: string;
}

/** The start and end time that the user has set. `null` follows dusk or dawn. */
export interface ScheduleLimits {
  earliestStartMs: number | null;
  latestEndMs: number | null;
}

export interface ScheduleKey {
  siteId: string;
  /** Civil date of the night's evening. */
  date: string;
}

export interface Schedule extends ScheduleKey, ScheduleLimits {
  /** Sorted by time, without overlaps. */
  blocks: readonly ScheduleBlock[];
}
