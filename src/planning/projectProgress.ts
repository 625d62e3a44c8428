import type { LogEntry, LoggedHours, ProjectWithLog } from "@/models/project";
import type { Schedule, ScheduleBlock } from "@/models/schedule";
import { addDays } from "@/utils/civilDate";
import { groupByKey } from "@/utils/groupByKey";

import type { MosaicGrid } from "./mosaic";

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

export function countGridPanels({ mosaicCols, mosaicRows }: MosaicGrid): number {
  return mosaicCols * mosaicRows;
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

/** Returns the blocks of `dsoId` on the night of `date`, from the first schedule that has any. */
export function findScheduledBlocks(
  schedules: readonly Schedule[],
  dsoId: string,
  date: string,
): ScheduleBlock[] {
  const blocksPerSite = schedules
    .filter((schedule) => schedule.date === date)
    .map(({ blocks }) => blocks.filter((block) => block.dsoId === dsoId));
  return blocksPerSite.find((blocks) => blocks.length > 0) ?? [];
}

/** Returns tonight or last night if the project had a block that has begun and is not logged. */
export function findUnloggedDate(
  project: ProjectWithLog,
  schedules: readonly Schedule[],
  tonightDate: string,
  nowMs: number,
): string | undefined {
  return [tonightDate, addDays(tonightDate, -1)].find(
    (date) =>
      !isNightLogged(project, date) &&
      findScheduledBlocks(schedules, project.dsoId, date).some(({ startMs }) => startMs <= nowMs),
  );
}
