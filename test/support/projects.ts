import type { LoggedHours, Project } from "@/models/project";
import type { Schedule, ScheduleBlock } from "@/models/schedule";

/** Returns an open 10-hour project on M 31 without a frame, with `overrides` applied. */
export function createProject(overrides: Partial<Project> = {}): Project {
  return {
    id: "m31-project",
    dsoId: "M 31",
    frameId: null,
    mosaicCols: 1,
    mosaicRows: 1,
    goalHours: 10,
    createdAt: "2027-09-01T18:00:00.000Z",
    finishedAt: null,
    ...overrides,
  };
}

/** Returns 4 hours on the project of `createProject`, with `overrides` applied. */
export function createLoggedHours(overrides: Partial<LoggedHours> = {}): LoggedHours {
  return { projectId: "m31-project", date: "2027-10-01", panelNumber: 1, hours: 4, ...overrides };
}

/** Returns a block on the night of 7 October 2027 in Boulder, from clock times such as "21:00". */
export function createBlock(dsoId: string, startTime: string, endTime: string): ScheduleBlock {
  return { dsoId, startMs: parseNightTime(startTime), endMs: parseNightTime(endTime) };
}

export function parseNightTime(time: string) {
  return Date.parse(`2027-10-0${time < "12:00" ? 8 : 7}T${time}:00-06:00`);
}

/** Returns Boulder's schedule for 7 October 2027, M 31 from 21:00 to 04:00, with `overrides` applied. */
export function createSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    siteId: "boulder",
    date: "2027-10-07",
    earliestStartMs: null,
    latestEndMs: null,
    blocks: [createBlock("M 31", "21:00", "04:00")],
    ...overrides,
  };
}

/** Returns the rows of `createSchedule(overrides)`, for a scenario. */
export function createScheduleRows(overrides: Partial<Schedule> = {}) {
  const { blocks, ...row } = createSchedule(overrides);
  return {
    schedules: [row],
    scheduleBlocks: blocks.map((block) => ({ siteId: row.siteId, date: row.date, ...block })),
  };
}

export function createFavourites(dsoIds: readonly string[]) {
  return dsoIds.map((dsoId) => ({ dsoId, addedAt: "2027-09-01T18:00:00.000Z" }));
}
