import { computeNight, findNextDarkDate, type Night } from "@/astronomy/night";
import { computeTargetPath, findPeakMs } from "@/astronomy/targetPath";
import type { EquatorialPosition } from "@/models/coordinates";
import type { Interval } from "@/models/interval";
import type { ScheduleBlock, ScheduleLimits } from "@/models/schedule";
import type { Site } from "@/models/site";
import { intersectIntervals, mergeIntervals, subtractIntervals } from "@/utils/intervals";
import { forEachInChunks, runInChunks } from "@/utils/runInChunks";

import type { Horizon } from "./horizon";
import {
  addUndominated,
  computeSlotValues,
  MIN_BLOCK_SLOT_COUNT,
  scheduleBestTargets,
  scheduleEveryTarget,
  SLOT_MS,
  type ScheduleCandidate,
} from "./schedule";
import { computeVisibility } from "./visibility";

export interface ScheduleTarget extends EquatorialPosition {
  dsoId: string;
}

export interface ScheduleConditions extends ScheduleLimits {
  night: Night;
  horizon: Horizon;
  /** The time forecast as not clear. Time without a forecast counts as clear. */
  cloudIntervals: readonly Interval[];
  /** Time before this instant has passed. */
  nowMs: number;
}

const LEADING_TARGET_COUNT = 3;

/** In the order in which they apply. */
const SCHEDULE_CONSTRAINTS = ["darkness", "horizon", "clock", "cloud", "limits"] as const;

export type ScheduleConstraint = (typeof SCHEDULE_CONSTRAINTS)[number];

export function roundUpToSlot(timeMs: number): number {
  return Math.ceil(timeMs / SLOT_MS) * SLOT_MS;
}

/** Shrinks `interval` to quarter-hours of UTC, which are quarter-hours in every zone. */
function alignToSlots({ startMs, endMs }: Interval): Interval {
  return { startMs: roundUpToSlot(startMs), endMs: Math.floor(endMs / SLOT_MS) * SLOT_MS };
}

export function canHoldBlock(interval: Interval): boolean {
  const { startMs, endMs } = alignToSlots(interval);
  return endMs - startMs >= MIN_BLOCK_SLOT_COUNT * SLOT_MS;
}

/** Returns the first date after `date` whose window can hold a block. */
export function findNextSchedulableDate(site: Site, date: string): string {
  const darkDate = findNextDarkDate(site, date);
  return canHoldBlock(getSlotRange(computeNight(site, darkDate)))
    ? darkDate
    : findNextSchedulableDate(site, darkDate);
}

export function hasBlockEnded({ endMs }: Interval, nowMs: number): boolean {
  return endMs <= nowMs;
}

export function isBlockRunning({ startMs, endMs }: Interval, nowMs: number): boolean {
  return startMs < nowMs && nowMs < endMs;
}

/** Returns the whole slots of the night's window, or an empty range without a window. */
export function getSlotRange({ window }: Night): Interval {
  return window ? alignToSlots(window) : { startMs: 0, endMs: 0 };
}

/** Returns the time that is left after each constraint. Without `target` the horizon is ignored. */
function applyConstraints(
  conditions: ScheduleConditions,
  target?: EquatorialPosition,
): Record<ScheduleConstraint, Interval[]> {
  const { night, nowMs, cloudIntervals, earliestStartMs, latestEndMs } = conditions;
  const darkness = night.window ? [night.window] : [];
  const horizon = target
    ? computeVisibility(target, night, conditions.horizon).usableIntervals
    : darkness;
  const clock = intersectIntervals(horizon, [{ startMs: nowMs, endMs: Infinity }]);
  const cloud = subtractIntervals(clock, cloudIntervals);
  const limits = intersectIntervals(cloud, [
    { startMs: earliestStartMs ?? -Infinity, endMs: latestEndMs ?? Infinity },
  ]);
  return { darkness, horizon, clock, cloud, limits };
}

/** Returns the clear, dark time to come within the user's limits, and usable for `target` if given. */
export function findAvailableIntervals(
  conditions: ScheduleConditions,
  target?: EquatorialPosition,
): Interval[] {
  return applyConstraints(conditions, target).limits;
}

/** Returns what prevents a block for `target` (without one, for every target), or `undefined`. */
export function findBlockingConstraint(
  conditions: ScheduleConditions,
  target?: EquatorialPosition,
): ScheduleConstraint | undefined {
  const intervalsByConstraint = applyConstraints(conditions, target);
  return SCHEDULE_CONSTRAINTS.find(
    (constraint) => !intervalsByConstraint[constraint].some(canHoldBlock),
  );
}

/** A running block of `currentBlocks` counts its elapsed time towards the minimum length. */
function createCandidate(
  target: ScheduleTarget,
  conditions: ScheduleConditions,
  currentBlocks: readonly ScheduleBlock[] = [],
): ScheduleCandidate {
  const { night, nowMs } = conditions;
  const runningBlocks = currentBlocks.filter(
    (block) => block.dsoId === target.dsoId && isBlockRunning(block, nowMs),
  );
  const intervals = mergeIntervals([
    ...intersectIntervals(runningBlocks, [{ startMs: -Infinity, endMs: nowMs }]),
    ...findAvailableIntervals(conditions, target),
  ]);
  return {
    dsoId: target.dsoId,
    slotValues: computeSlotValues(computeTargetPath(target, night), intervals, getSlotRange(night)),
  };
}

/**
 * Keeps the first few of `rankedTargets`, and each later one that can have a block in time that
 * those before it leave empty. The scheduler weighs only altitude, so any other target could
 * displace a better one just by passing higher.
 */
export function selectLeadingTargets<Target extends EquatorialPosition>(
  rankedTargets: readonly Target[],
  conditions: ScheduleConditions,
): Promise<Target[]> {
  let emptyIntervals = findAvailableIntervals(conditions);
  let selectedCount = 0;
  return runInChunks(rankedTargets, (batch) => {
    const selectedTargets: Target[] = [];
    for (const target of batch) {
      const intervals = findAvailableIntervals(conditions, target);
      const fillsGap = intersectIntervals(intervals, emptyIntervals).some(canHoldBlock);
      if (selectedCount >= LEADING_TARGET_COUNT && !fillsGap) continue;
      selectedTargets.push(target);
      selectedCount++;
      emptyIntervals = subtractIntervals(emptyIntervals, intervals);
    }
    return selectedTargets;
  });
}

/** Chooses the best schedule among any number of `targets` without blocking a frame. */
export async function createBlocks(
  targets: readonly ScheduleTarget[],
  conditions: ScheduleConditions,
): Promise<ScheduleBlock[]> {
  let candidates: ScheduleCandidate[] = [];
  await forEachInChunks(targets, (batch) => {
    for (const target of batch)
      candidates = addUndominated(candidates, createCandidate(target, conditions));
  });
  return runInChunks([getSlotRange(conditions.night)], ([range]) =>
    scheduleBestTargets(candidates, range),
  );
}

function clipBlocks(blocks: readonly ScheduleBlock[], range: Interval): ScheduleBlock[] {
  return blocks.flatMap((block) =>
    intersectIntervals([block], [range]).map((interval) => ({ ...block, ...interval })),
  );
}

function mergeAdjacentBlocks(blocks: readonly ScheduleBlock[]): ScheduleBlock[] {
  const mergedBlocks: ScheduleBlock[] = [];
  for (const block of blocks) {
    const previous = mergedBlocks.at(-1);
    if (previous?.dsoId === block.dsoId && previous.endMs === block.startMs) {
      previous.endMs = block.endMs;
    } else {
      mergedBlocks.push({ ...block });
    }
  }
  return mergedBlocks;
}

/**
 * Shares the rest of the night among `targets`, each with a block where that is possible. The
 * elapsed part of `currentBlocks` is returned unchanged, because it records what was imaged.
 */
export function reviseBlocks(
  currentBlocks: readonly ScheduleBlock[],
  targets: readonly ScheduleTarget[],
  conditions: ScheduleConditions,
): ScheduleBlock[] {
  const candidates = targets.map((target) => createCandidate(target, conditions, currentBlocks));
  const nextBlocks = scheduleEveryTarget(candidates, getSlotRange(conditions.night));
  return mergeAdjacentBlocks([
    ...clipBlocks(currentBlocks, { startMs: -Infinity, endMs: conditions.nowMs }),
    ...clipBlocks(nextBlocks, { startMs: conditions.nowMs, endMs: Infinity }),
  ]);
}

/** True when part of `block` that is still to come is no longer usable or clear. */
export function isBlockOutdated(
  block: Interval & EquatorialPosition,
  conditions: ScheduleConditions,
): boolean {
  const remainder = intersectIntervals([block], [{ startMs: conditions.nowMs, endMs: Infinity }]);
  return subtractIntervals(remainder, findAvailableIntervals(conditions, block)).length > 0;
}

/** Returns the instant within `block` at which its target crosses the meridian, or `null`. */
export function findMeridianCrossingMs(
  block: Interval & EquatorialPosition,
  night: Night,
): number | null {
  const peakMs = findPeakMs(computeTargetPath(block, night), block);
  return peakMs > block.startMs && peakMs < block.endMs ? peakMs : null;
}

/**
 * Moves the change from `blocks[index - 1]` to `blocks[index]` by `offsetMs`. Returns `null` if
 * either block would become too short or gain time in which its target is unavailable.
 */
export function moveTargetChange<Block extends Interval & EquatorialPosition>(
  blocks: readonly Block[],
  index: number,
  offsetMs: number,
  conditions: ScheduleConditions,
): Block[] | null {
  const previousMs = blocks[index].startMs;
  const changeMs = previousMs + offsetMs;
  const before = { ...blocks[index - 1], endMs: changeMs };
  const after = { ...blocks[index], startMs: changeMs };
  const gainedTime = {
    startMs: Math.min(previousMs, changeMs),
    endMs: Math.max(previousMs, changeMs),
  };
  const availableIntervals = findAvailableIntervals(conditions, offsetMs > 0 ? before : after);
  const isValid =
    canHoldBlock(before) &&
    canHoldBlock(after) &&
    subtractIntervals([gainedTime], availableIntervals).length === 0;
  return isValid
    ? [...blocks.slice(0, index - 1), before, after, ...blocks.slice(index + 1)]
    : null;
}
