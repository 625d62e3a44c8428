import {
  canUseGrid,
  computeProjectProgress,
  distributeHours,
  findScheduledBlocks,
  findUnloggedDate,
  listLogEntries,
} from "@/planning/projectProgress";

import {
  createBlock,
  createLoggedHours,
  createProject,
  createSchedule,
  parseNightTime,
} from "../support/projects";

/** Three panels with a goal of 4 hours each. */
const MOSAIC = {
  ...createProject({ mosaicCols: 3, goalHours: 12 }),
  log: [
    createLoggedHours({ date: "2027-10-02", hours: 5 }),
    createLoggedHours({ date: "2027-10-02", panelNumber: 3, hours: 2 }),
    createLoggedHours({ hours: 6 }),
  ],
};

describe("computeProjectProgress", () => {
  test("sums the hours of each panel", () => {
    expect(computeProjectProgress(MOSAIC)).toMatchObject({
      panelHours: [11, 0, 2],
      loggedHours: 13,
    });
  });

  test("does not count one panel's excess towards another", () => {
    expect(computeProjectProgress(MOSAIC)).toMatchObject({ remainingHours: 6, fraction: 0.5 });
  });

  test("reaches a goal that a floating-point sum misses", () => {
    const log = [
      createLoggedHours({ hours: 0.7 }),
      createLoggedHours({ date: "2027-10-02", hours: 0.1 }),
    ];
    expect(
      computeProjectProgress({ ...createProject({ goalHours: 0.8 }), log }).remainingHours,
    ).toBe(0);
  });

  test("reaches the goal when every panel has its displayed share", () => {
    const log = [1, 2, 3].map((panelNumber) => createLoggedHours({ panelNumber, hours: 3.33 }));
    expect(
      computeProjectProgress({ ...createProject({ mosaicCols: 3 }), log }).remainingHours,
    ).toBe(0);
  });

  test("has the whole goal remaining with an empty log", () => {
    expect(computeProjectProgress({ ...createProject({ mosaicCols: 3 }), log: [] })).toMatchObject({
      remainingHours: 10,
      fraction: 0,
    });
  });
});

test("listLogEntries groups panels by night", () => {
  expect(listLogEntries(MOSAIC)).toEqual([
    { date: "2027-10-02", panelHours: [5, 0, 2] },
    { date: "2027-10-01", panelHours: [6, 0, 0] },
  ]);
});

describe("distributeHours", () => {
  test("skips panels that have reached their goal", () => {
    expect(distributeHours(MOSAIC, 5)).toEqual([0, 2.5, 2.5]);
  });

  test("uses every panel once all have reached their goal", () => {
    expect(
      distributeHours({ ...createProject({ goalHours: 4 }), log: [createLoggedHours()] }, 5),
    ).toEqual([5]);
  });

  test("preserves the total when the share is rounded", () => {
    expect(distributeHours({ ...MOSAIC, log: [] }, 7)).toEqual([2.33, 2.34, 2.33]);
  });
});

describe("canUseGrid", () => {
  test("accepts any grid while the log is empty", () => {
    expect(canUseGrid({ ...MOSAIC, log: [] }, { mosaicCols: 2, mosaicRows: 2 })).toBe(true);
  });

  test("accepts the project's own grid once hours are logged", () => {
    expect(canUseGrid(MOSAIC, { mosaicCols: 3, mosaicRows: 1 })).toBe(true);
  });

  test("rejects another grid once hours are logged", () => {
    expect(canUseGrid(MOSAIC, { mosaicCols: 1, mosaicRows: 3 })).toBe(false);
  });
});

describe("findScheduledBlocks", () => {
  const key = { siteId: "boulder", date: "2027-10-07" };
  const otherSchedule = createSchedule({
    siteId: "aspen",
    blocks: [createBlock("M 31", "22:00", "23:00")],
  });

  test("prefers the schedule of the given site", () => {
    expect(findScheduledBlocks([otherSchedule, createSchedule()], "M 31", key)).toEqual(
      createSchedule().blocks,
    );
  });

  test("falls back to the schedule of another site", () => {
    expect(findScheduledBlocks([otherSchedule], "M 31", key)).toEqual(otherSchedule.blocks);
  });
});

describe("findUnloggedDate", () => {
  const project = { ...createProject(), log: [] };
  const schedules = [createSchedule()];
  const morningMs = parseNightTime("09:00");

  test("returns nothing before the block begins", () => {
    expect(
      findUnloggedDate(project, schedules, "2027-10-07", parseNightTime("20:00")),
    ).toBeUndefined();
  });

  test("returns last night on the morning after", () => {
    expect(findUnloggedDate(project, schedules, "2027-10-08", morningMs)).toBe("2027-10-07");
  });

  test("returns nothing once the night is logged", () => {
    const log = [createLoggedHours({ date: "2027-10-07" })];
    expect(
      findUnloggedDate({ ...project, log }, schedules, "2027-10-08", morningMs),
    ).toBeUndefined();
  });

  test("ignores the blocks of other targets", () => {
    expect(
      findUnloggedDate({ ...project, dsoId: "M 33" }, schedules, "2027-10-08", morningMs),
    ).toBeUndefined();
  });
});
