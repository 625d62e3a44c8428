import type { LogEntry, LoggedHours, ProjectWithLog } from "@/models/project";
import type { Schedule, ScheduleBlock, ScheduleKey } from "@/models/schedule";
import { addDays } from "@/utils/civilDate";
import { groupByKey } from "@/utils/groupByKey";

import { countGridPanels, type MosaicGrid } from "./mosaic";

export interface ProjectProgress {
  loggedHours: number;
  panelHours: number[];
  panelGoalHours: number;
  /** Hours beyond one panel's goal do not make up for another panel. */
  remainingHours: number;
  /** 0 to 1. */
  fraction: number;
}

/** Rounds to 0.01 h, so that 0.1 + 0.2 hours reach a goal of 0.3. */
function roundHours(hours: number): number {
  return Math.round(hours * 100) / 100;
}

export function sumHours(hours: readonly number[]): number {
  return roundHours(hours.reduce((total, value) => total + value, 0));
}

function sumPanelHours(rows: readonly LoggedHours[], grid: MosaicGrid): number[] {
  const rowsByPanel = groupByKey(rows, (row) => row.panelNumber);
  return Array.from({ length: countGridPanels(grid) }, (_, index) =>
    sumHours((rowsByPanel.get(index + 1) ?? []).map((row) => row.hours)),
  );
}

export function computeProjectProgress(project: ProjectWithLog): ProjectProgress {
  const panelHours = sumPanelHours(project.log, project);
  const exactShareHours = project.goalHours / panelHours.length;
  const panelGoalHours = roundHours(exactShareHours);
  const remainingHours = sumHours(
    panelHours.map((hours) => (hours < panelGoalHours ? exactShareHours - hours : 0)),
  );
  return {
    loggedHours: sumHours(panelHours),
    panelHours,
    panelGoalHours,
    remainingHours,
    fraction: 1 - remainingHours / project.goalHours,
  };
}

/** Returns one entry per logged night, newest first. */
export function listLogEntries(project: ProjectWithLog): LogEntry[] {
  return Array.from(
    groupByKey(project.log, (row) => row.date),
    ([date, rows]) => ({ date, panelHours: sumPanelHours(rows, project) }),
  );
}

export function isNightLogged(project: ProjectWithLog, date: string): boolean {
  return project.log.some((row) => row.date === date);
}

/** Shares `hours` equally among the panels that are short of their goal, or among all if none is. */
export function distributeHours(project: ProjectWithLog, hours: number): number[] {
  const { panelHours, panelGoalHours, remainingHours } = computeProjectProgress(project);
  const isIncluded = panelHours.map((logged) => remainingHours === 0 || logged < panelGoalHours);
  let unassignedHours = hours;
  let unassignedCount = isIncluded.filter(Boolean).length;
  return isIncluded.map((isPanelIncluded) => {
    const shareHours = isPanelIncluded ? roundHours(unassignedHours / unassignedCount--) : 0;
    unassignedHours -= shareHours;
    return shareHours;
  });
}

/** True when `project` can take a frame of `grid` without renumbering a logged panel. */
export function canUseGrid(project: ProjectWithLog, grid: MosaicGrid): boolean {
  const isSameGrid =
    grid.mosaicCols === project.mosaicCols && grid.mosaicRows === project.mosaicRows;
  return isSameGrid || project.log.length === 0;
}

/** Returns the blocks of `dsoId` on the night of `date`: at `siteId`, or else at another site. */
export function findScheduledBlocks(
  schedules: readonly Schedule[],
  dsoId: string,
  { siteId, date }: ScheduleKey,
): ScheduleBlock[] {
  const isOwnBlock = (block: ScheduleBlock): boolean => block.dsoId === dsoId;
  const matches = schedules.filter(
    (schedule) => schedule.date === date && schedule.blocks.some(isOwnBlock),
  );
  const bestMatch = matches.find((schedule) => schedule.siteId === siteId) ?? matches.at(0);
  return bestMatch?.blocks.filter(isOwnBlock) ?? [];
}

/** Returns tonight or last night if the project had a block that has begun and is not logged. */
export function findUnloggedDate(
  project: ProjectWithLog,
  schedules: readonly Schedule[],
  tonightDate: string,
  nowMs: number,
): string | undefined {
  const hasBegun = ({ dsoId, startMs }: ScheduleBlock): boolean =>
    dsoId === project.dsoId && startMs <= nowMs;
  return [tonightDate, addDays(tonightDate, -1)].find(
    (date) =>
      !isNightLogged(project, date) &&
      schedules.some((schedule) => schedule.date === date && schedule.blocks.some(hasBegun)),
  );
}
