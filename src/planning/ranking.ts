import type { Night } from "@/astronomy/night";
import type { Dso } from "@/models/dso";
import type { Interval } from "@/models/interval";
import type { TargetScore } from "@/models/targetScore";
import { type ChunkOptions, forEachInChunks, runInChunks } from "@/utils/runInChunks";

import { MAX_SCORE } from "./scoreFactors";
import { createTargetScorer, type ScoringConditions } from "./targetScorer";

export type { ScoringConditions };

export interface RankingInput extends ScoringConditions {
  objects: readonly Dso[];
}

/** Returns the window from `startMs` on, or `null` if the night has none or it has ended. */
export function getScoredRange({ window }: Night, startMs: number = -Infinity): Interval | null {
  if (!window || startMs >= window.endMs) return null;
  return { startMs: Math.max(startMs, window.startMs), endMs: window.endMs };
}

/** Scores `dso` even if it never clears the horizon. Returns `null` without any time to score. */
export function scoreTarget(dso: Dso, conditions: ScoringConditions): TargetScore | null {
  const range = getScoredRange(conditions.night, conditions.startMs);
  return range && createTargetScorer(conditions, range, { skipsBelowHorizon: false })(dso);
}

/** Returns `scoreTargets` bound to `conditions`. */
function createBatchScorer(
  conditions: ScoringConditions,
): (objects: readonly Dso[]) => TargetScore[] {
  const { night, horizon, startMs } = conditions;
  const range = getScoredRange(night, startMs);
  if (!range) return () => [];
  const scoreObject = createTargetScorer(conditions, range, { skipsBelowHorizon: true });
  // Declination alone rejects an object whose transit is below the lowest point of the profile.
  const { latDeg, maxDeclinationShiftDeg } = night.ephemeris;
  const maxZenithDistanceDeg = 90 - horizon.minAltDeg + maxDeclinationShiftDeg;
  const minDecDeg = latDeg - maxZenithDistanceDeg;
  const maxDecDeg = latDeg + maxZenithDistanceDeg;

  return (objects) => {
    const scores: TargetScore[] = [];
    for (let index = 0; index < objects.length; index++) {
      const dso = objects[index];
      const { decDeg } = dso;
      const score = decDeg > minDecDeg && decDeg < maxDecDeg ? scoreObject(dso) : null;
      if (score) scores.push(score);
    }
    return scores;
  };
}

/** Scores, in input order, the objects that clear the horizon profile in the scored time. */
export function scoreTargets(input: RankingInput): TargetScore[] {
  return createBatchScorer(input)(input.objects);
}

/** Orders by descending score, then by descending peak altitude, then by id. */
export function compareTargetScores(a: TargetScore, b: TargetScore): number {
  const difference = b.score - a.score || b.peakAltDeg - a.peakAltDeg;
  if (difference !== 0 || a.dsoId === b.dsoId) return difference;
  return a.dsoId < b.dsoId ? -1 : 1;
}

export function rankTargets(input: RankingInput): TargetScore[] {
  return scoreTargets(input).sort(compareTargetScores);
}

/** Gives the result of `rankTargets` without blocking a frame. Progress covers the scoring. */
export async function rankTargetsInChunks(
  input: RankingInput,
  options: ChunkOptions = {},
): Promise<TargetScore[]> {
  // One sort of the whole catalogue can outlast a frame, so each score value is sorted separately.
  const groupsByScore = Array.from({ length: MAX_SCORE + 1 }, (): TargetScore[] => []);
  const scoreBatch = createBatchScorer(input);
  await forEachInChunks(
    input.objects,
    (objects) => scoreBatch(objects).forEach((score) => groupsByScore[score.score].push(score)),
    options,
  );
  return runInChunks(groupsByScore.reverse(), ([group]) => group.sort(compareTargetScores), {
    signal: options.signal,
    maxBatchSize: 1,
  });
}
