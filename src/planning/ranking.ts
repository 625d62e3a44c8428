import type { Night } from "@/astronomy/night";
import type { Dso } from "@/models/dso";
import type { Interval } from "@/models/interval";
import type { TargetScore } from "@/models/targetScore";
import { type ChunkOptions, runInChunks } from "@/utils/runInChunks";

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

/** Scores, in input order, the objects that clear the horizon profile in the scored time. */
export function scoreTargets(input: RankingInput): TargetScore[] {
  const range = getScoredRange(input.night, input.startMs);
  if (!range) return [];
  const scoreObject = createTargetScorer(input, range, { skipsBelowHorizon: true });
  // Declination alone rejects an object whose transit is below the lowest point of the profile.
  const { latDeg, maxDeclinationShiftDeg } = input.night.ephemeris;
  const maxZenithDistanceDeg = 90 - input.horizon.minAltDeg + maxDeclinationShiftDeg;

  const scores: TargetScore[] = [];
  input.objects.forEach((dso) => {
    if (Math.abs(dso.decDeg - latDeg) > maxZenithDistanceDeg) return;
    const score = scoreObject(dso);
    if (score) scores.push(score);
  });
  return scores;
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
  // One sort of the whole catalogue would take several frames, so each score is sorted on its own.
  const groupsByScore = Array.from({ length: MAX_SCORE + 1 }, (): TargetScore[] => []);
  const scores = await runInChunks(
    input.objects,
    (objects) => scoreTargets({ ...input, objects }),
    options,
  );
  scores.forEach((score) => groupsByScore[score.score].push(score));
  return runInChunks(groupsByScore.reverse(), ([group]) => group.sort(compareTargetScores), {
    signal: options.signal,
    maxBatchSize: 1,
  });
}
