import type { Interval } from "@/models/interval";
import { subtractIntervals } from "@/utils/intervals";

/** From brightest to darkest. */
const TWILIGHT_STAGES = ["day", "civil", "nautical", "astronomical", "night"] as const;

/** The geometric altitude of the Sun's centre at the dark end of each twilight. */
export const TWILIGHT_ALTITUDES_DEG = { civil: -6, nautical: -12, astronomical: -18 } as const;

export type TwilightStage = (typeof TWILIGHT_STAGES)[number];

export interface TwilightBand extends Interval {
  stage: TwilightStage;
}

/**
 * Returns the stages in time order. `cumulativeIntervals` gives, for each stage, the time in that
 * stage or a brighter one.
 */
export function createTwilightBands(
  cumulativeIntervals: Record<TwilightStage, Interval[]>,
): TwilightBand[] {
  return TWILIGHT_STAGES.flatMap((stage, index) => {
    const brighter = index === 0 ? [] : cumulativeIntervals[TWILIGHT_STAGES[index - 1]];
    const intervals = subtractIntervals(cumulativeIntervals[stage], brighter);
    return intervals.map((interval) => ({ stage, ...interval }));
  }).sort((a, b) => a.startMs - b.startMs);
}
