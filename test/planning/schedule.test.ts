import fc from "fast-check";

import type { ScheduleBlock } from "@/models/schedule";
import {
  addUndominated,
  scheduleBestTargets,
  scheduleEveryTarget,
  SLOT_MS,
  type ScheduleCandidate,
} from "@/planning/schedule";

const PROPERTY_OPTIONS = { seed: 7, numRuns: 60 };

function createRange(slotCount: number) {
  return { startMs: 0, endMs: slotCount * SLOT_MS };
}

function createSlotBlock(dsoId: string, startIndex: number, endIndex: number) {
  return { dsoId, startMs: startIndex * SLOT_MS, endMs: endIndex * SLOT_MS };
}

/** Repeats each of `hourValues` for four slots. */
function createCandidate(dsoId: string, hourValues: number[]) {
  return { dsoId, slotValues: hourValues.flatMap((value) => Array(4).fill(value)) };
}

/** Values are multiples of 1/16, whose sums are exact, in runs long enough to reward a change. */
const smallCaseArbitrary = fc
  .tuple(
    fc.integer({ min: 0, max: 12 }).map((reduction) => 22 - reduction),
    fc.array(
      fc.array(
        fc.tuple(fc.constantFrom(-Infinity, 5, 6, 8, 11, 15, 16), fc.integer({ min: 2, max: 6 })),
        { minLength: 11, maxLength: 11 },
      ),
      { minLength: 1, maxLength: 3 },
    ),
  )
  .map(([slotCount, runLists]) => ({
    range: createRange(slotCount),
    candidates: runLists.map((runs, index) => ({
      dsoId: String(index),
      slotValues: runs
        .flatMap(([level, length]) => Array<number>(length).fill(level / 16))
        .slice(0, slotCount),
    })),
  }));

function computeValue(blocks: ScheduleBlock[], candidates: ScheduleCandidate[]) {
  return blocks.reduce((total, { dsoId, startMs, endMs }, index) => {
    const slotValues = candidates[Number(dsoId)].slotValues.slice(
      startMs / SLOT_MS,
      endMs / SLOT_MS,
    );
    const changeCost = index > 0 && blocks[index - 1].dsoId !== dsoId ? 1 : 0;
    return slotValues.reduce((sum, value) => sum + value, total - changeCost);
  }, 0);
}

function countTargets(blocks: ScheduleBlock[]) {
  return new Set(blocks.map(({ dsoId }) => dsoId)).size;
}

/** Enumerates every valid schedule. Element `n` is the greatest value with exactly `n` targets. */
function searchExhaustively(candidates: ScheduleCandidate[]) {
  const bestValues = [0];
  function visitSchedule(blocks: ScheduleBlock[], firstFreeIndex: number) {
    const value = computeValue(blocks, candidates);
    if (value === -Infinity) return;
    bestValues[countTargets(blocks)] = Math.max(bestValues[countTargets(blocks)] ?? value, value);
    if (blocks.length === 4) return;
    for (const { dsoId, slotValues } of candidates) {
      for (let startIndex = firstFreeIndex; startIndex < slotValues.length; startIndex++) {
        for (let endIndex = startIndex + 4; endIndex <= slotValues.length; endIndex++) {
          visitSchedule([...blocks, createSlotBlock(dsoId, startIndex, endIndex)], endIndex);
        }
      }
    }
  }
  visitSchedule([], 0);
  return bestValues;
}

describe("scheduleBestTargets", () => {
  test("equals exhaustive search on small cases", () => {
    fc.assert(
      fc.property(smallCaseArbitrary, ({ candidates, range }) => {
        const value = computeValue(scheduleBestTargets(candidates, range), candidates);
        expect(value).toBe(Math.max(...searchExhaustively(candidates)));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("loses no value when dominated candidates are removed", () => {
    fc.assert(
      fc.property(smallCaseArbitrary, ({ candidates, range }) => {
        const blocks = scheduleBestTargets(candidates.reduce(addUndominated, []), range);
        expect(computeValue(blocks, candidates)).toBe(
          computeValue(scheduleBestTargets(candidates, range), candidates),
        );
      }),
      { ...PROPERTY_OPTIONS, numRuns: 1000 },
    );
  });

  test("keeps the target when a change gains less than one slot", () => {
    const candidates = [createCandidate("A", [1, 0.875]), createCandidate("B", [0.5, 1])];
    expect(scheduleBestTargets(candidates, createRange(8))).toEqual([createSlotBlock("A", 0, 8)]);
  });

  test("changes target when that gains more than one slot", () => {
    const candidates = [createCandidate("A", [1, 0.5]), createCandidate("B", [0.5, 1])];
    expect(scheduleBestTargets(candidates, createRange(8))).toEqual([
      createSlotBlock("A", 0, 4),
      createSlotBlock("B", 4, 8),
    ]);
  });

  test("returns the best four of five separate hours", () => {
    const hourValues = [1, 1, 0.5, 1, 1].flatMap((value) => [value, -Infinity]);
    const blocks = scheduleBestTargets([createCandidate("A", hourValues)], createRange(40));
    expect(blocks.map(({ startMs }) => startMs / SLOT_MS)).toEqual([0, 8, 24, 32]);
  });

  test("returns no blocks without candidates", () => {
    expect(scheduleBestTargets([], createRange(8))).toEqual([]);
  });
});

describe("scheduleEveryTarget", () => {
  test("equals exhaustive search in target count, then in value", () => {
    fc.assert(
      fc.property(smallCaseArbitrary, ({ candidates, range }) => {
        const blocks = scheduleEveryTarget(candidates, range);
        const bestValues = searchExhaustively(candidates);
        expect([countTargets(blocks), computeValue(blocks, candidates)]).toEqual([
          bestValues.length - 1,
          bestValues.at(-1),
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("gives a dominated target its best hour", () => {
    const candidates = [createCandidate("A", [1, 1, 1]), createCandidate("B", [0.5, 0.5, 0.75])];
    expect(scheduleEveryTarget(candidates, createRange(12))).toEqual([
      createSlotBlock("A", 0, 8),
      createSlotBlock("B", 8, 12),
    ]);
  });
});
