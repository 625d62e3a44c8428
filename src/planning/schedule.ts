import { getPathAltitudeDeg, type TargetPath } from "@/astronomy/targetPath";
import type { Interval } from "@/models/interval";
import type { ScheduleBlock } from "@/models/schedule";
import { RADIANS_PER_DEGREE } from "@/utils/math";
import { MS_PER_MINUTE } from "@/utils/time";

// The value of a schedule is the sum of sin(altitude) over its slots, less `TARGET_CHANGE_COST` per
// change of target. Boundary `i` is the start of slot `i`.

export const SLOT_MS = 15 * MS_PER_MINUTE;
export const MIN_BLOCK_SLOT_COUNT = 4;
export const MAX_BLOCK_COUNT = 4;
/** The value of one slot at the zenith. */
const TARGET_CHANGE_COST = 1;

export interface ScheduleCandidate {
  dsoId: string;
  /** sin(altitude) in the middle of each slot; `-Infinity` where the target is unavailable. */
  slotValues: number[];
}

/** A linked list of blocks, last block first. `value` covers the whole list. */
interface Sequence {
  value: number;
  last?: { dsoId: string; startIndex: number; endIndex: number; previous: Sequence };
}

const EMPTY: Sequence = { value: 0 };
const INFEASIBLE: Sequence = { value: -Infinity };

/** Samples `path` over the slots of `range`. A slot must lie wholly inside `availableIntervals`. */
export function computeSlotValues(
  path: TargetPath,
  availableIntervals: readonly Interval[],
  range: Interval,
): number[] {
  const slotValues: number[] = [];
  for (let timeMs = range.startMs; timeMs + SLOT_MS <= range.endMs; timeMs += SLOT_MS) {
    const isAvailable = availableIntervals.some(
      ({ startMs, endMs }) => startMs <= timeMs && timeMs + SLOT_MS <= endMs,
    );
    const altDeg = getPathAltitudeDeg(path, timeMs + SLOT_MS / 2);
    // Single-precision values sum exactly, so a rounding error never splits a block in two.
    slotValues.push(isAvailable ? Math.fround(Math.sin(altDeg * RADIANS_PER_DEGREE)) : -Infinity);
  }
  return slotValues;
}

function isDominatedBy(candidate: ScheduleCandidate, { slotValues }: ScheduleCandidate): boolean {
  return candidate.slotValues.every((value, index) => value <= slotValues[index]);
}

/**
 * Adds `candidate` to the Pareto set `kept`. A candidate that another equals or beats in every slot
 * cannot improve a schedule, and few of several hundred candidates escape that.
 */
export function addUndominated(
  kept: ScheduleCandidate[],
  candidate: ScheduleCandidate,
): ScheduleCandidate[] {
  if (kept.some((other) => isDominatedBy(candidate, other))) return kept;
  return [...kept.filter((other) => !isDominatedBy(other, candidate)), candidate];
}

/** Returns the value of `sequence`, less the cost of changing from its last target to `dsoId`. */
function getValueBefore({ value, last }: Sequence, dsoId: string): number {
  return last && last.dsoId !== dsoId ? value - TARGET_CHANGE_COST : value;
}

/** Returns, per boundary, the best of `predecessors` plus a block of the candidate that ends by it. */
function appendBlock(
  predecessors: Sequence[],
  { dsoId, slotValues }: ScheduleCandidate,
): Sequence[] {
  const sequences = Array<Sequence>(predecessors.length).fill(INFEASIBLE);
  let value = -Infinity;
  let startIndex = 0;
  for (let endIndex = MIN_BLOCK_SLOT_COUNT; endIndex < sequences.length; endIndex++) {
    // The best block that ends exactly here extends the previous one or has the minimum length.
    value += slotValues[endIndex - 1];
    const restartIndex = endIndex - MIN_BLOCK_SLOT_COUNT;
    let restartValue = getValueBefore(predecessors[restartIndex], dsoId);
    for (let index = restartIndex; index < endIndex; index++) restartValue += slotValues[index];
    if (restartValue > value) {
      value = restartValue;
      startIndex = restartIndex;
    }
    const earlier = sequences[endIndex - 1];
    sequences[endIndex] =
      value > earlier.value
        ? { value, last: { dsoId, startIndex, endIndex, previous: predecessors[startIndex] } }
        : earlier;
  }
  return sequences;
}

function createEmptySequences(range: Interval): Sequence[] {
  return Array(Math.max(0, Math.floor((range.endMs - range.startMs) / SLOT_MS)) + 1).fill(EMPTY);
}

function listBlocks({ last }: Sequence, range: Interval): ScheduleBlock[] {
  if (!last) return [];
  const startMs = range.startMs + last.startIndex * SLOT_MS;
  const endMs = range.startMs + last.endIndex * SLOT_MS;
  return [...listBlocks(last.previous, range), { dsoId: last.dsoId, startMs, endMs }];
}

/** Returns the schedule of greatest value. Of equal ones, it returns the one with fewest blocks. */
export function scheduleBestTargets(
  candidates: readonly ScheduleCandidate[],
  range: Interval,
): ScheduleBlock[] {
  // The best sequence per boundary: overall, and for each candidate as the last target.
  const overall = createEmptySequences(range);
  let byCandidate = candidates.map(() => overall);
  for (let blockCount = 1; blockCount <= MAX_BLOCK_COUNT; blockCount++) {
    byCandidate = candidates.map((candidate, candidateIndex) => {
      const predecessors = byCandidate[candidateIndex].map((own, index) =>
        own.value >= getValueBefore(overall[index], candidate.dsoId) ? own : overall[index],
      );
      return appendBlock(predecessors, candidate);
    });
    for (const sequences of byCandidate) {
      for (let index = 0; index < overall.length; index++) {
        if (sequences[index].value > overall[index].value) overall[index] = sequences[index];
      }
    }
  }
  return listBlocks(overall[overall.length - 1], range);
}

/**
 * Returns the schedule of greatest value among those that include the most `candidates`. It tries
 * every order of targets, so it is for about `MAX_BLOCK_COUNT` candidates.
 */
export function scheduleEveryTarget(
  candidates: readonly ScheduleCandidate[],
  range: Interval,
): ScheduleBlock[] {
  let best = { sequence: EMPTY, targetCount: 0 };
  let orders = [{ dsoIds: [] as string[], sequences: createEmptySequences(range) }];
  for (let blockCount = 1; blockCount <= MAX_BLOCK_COUNT; blockCount++) {
    orders = orders.flatMap(({ dsoIds, sequences }) =>
      candidates.map((candidate) => ({
        dsoIds: [...dsoIds, candidate.dsoId],
        sequences: appendBlock(sequences, candidate),
      })),
    );
    orders = orders.filter(({ sequences }) => sequences[sequences.length - 1] !== INFEASIBLE);
    for (const { dsoIds, sequences } of orders) {
      const sequence = sequences[sequences.length - 1];
      const targetCount = new Set(dsoIds).size;
      const gain = targetCount - best.targetCount || sequence.value - best.sequence.value;
      if (gain > 0) best = { sequence, targetCount };
    }
  }
  return listBlocks(best.sequence, range);
}
