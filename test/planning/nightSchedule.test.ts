import fc from "fast-check";

import { computeNight } from "@/astronomy/night";
import type { ScheduleBlock } from "@/models/schedule";
import { FLAT_HORIZON_ALTITUDES_DEG } from "@/models/site";
import { createHorizon } from "@/planning/horizon";
import {
  createBlocks,
  findBlockingConstraint,
  findMeridianCrossingMs,
  findNextSchedulableDate,
  isBlockOutdated,
  moveTargetChange,
  reviseBlocks,
  selectLeadingTargets,
  type ScheduleConditions,
  type ScheduleTarget,
} from "@/planning/nightSchedule";
import { computeVisibility } from "@/planning/visibility";
import { addDays } from "@/utils/civilDate";
import { intersectIntervals, subtractIntervals } from "@/utils/intervals";
import { MS_PER_HOUR } from "@/utils/time";

import { createBlock, parseNightTime } from "../support/projects";
import { createSite } from "../support/sites";

const M31 = { dsoId: "M 31", raDeg: 10.6848, decDeg: 41.2691 };
const M16 = { dsoId: "M 16", raDeg: 274.7, decDeg: -13.807 };
const M42 = { dsoId: "M 42", raDeg: 83.8187, decDeg: -5.3897 };
const NGC7000 = { dsoId: "NGC 7000", raDeg: 314.7, decDeg: 44.33 };
const CARINA = { dsoId: "NGC 3372", raDeg: 161.2855, decDeg: -59.8667 };

const CONDITIONS: ScheduleConditions = {
  night: computeNight(createSite(), "2027-10-07"),
  horizon: createHorizon(createSite(), FLAT_HORIZON_ALTITUDES_DEG),
  cloudIntervals: [],
  nowMs: parseNightTime("17:00"),
  earliestStartMs: null,
  latestEndMs: null,
};

function createInterval(startTime: string, endTime: string) {
  return { startMs: parseNightTime(startTime), endMs: parseNightTime(endTime) };
}

const caseArbitrary = fc
  .record({
    lat: fc.integer({ min: -70, max: 80 }),
    dayOffset: fc.nat(364),
    altitudesDeg: fc.array(fc.nat(50), { minLength: 36, maxLength: 36 }),
    cloudHours: fc.uniqueArray(fc.nat(23), { maxLength: 8 }),
    startHour: fc.nat(11),
    endHour: fc.integer({ min: 13, max: 24 }),
    positions: fc.array(
      fc.record({ raDeg: fc.nat(359), decDeg: fc.integer({ min: -90, max: 90 }) }),
      { minLength: 4, maxLength: 20 },
    ),
  })
  .map(({ lat, dayOffset, altitudesDeg, cloudHours, startHour, endHour, positions }) => {
    const site = createSite({ lat });
    const night = computeNight(site, addDays("2027-01-01", dayOffset));
    const getTimeMs = (hourAfterNoon: number) => night.startMs + hourAfterNoon * MS_PER_HOUR;
    return {
      targets: positions.map((position, index) => ({ ...position, dsoId: String(index) })),
      conditions: {
        night,
        horizon: createHorizon(site, altitudesDeg),
        cloudIntervals: [...cloudHours]
          .sort((a, b) => a - b)
          .map((hour) => ({ startMs: getTimeMs(hour), endMs: getTimeMs(hour + 1) })),
        nowMs: 0,
        earliestStartMs: getTimeMs(startHour),
        latestEndMs: getTimeMs(endHour),
      },
    };
  });

const RANDOM_CASES = fc.sample(caseArbitrary, { seed: 7, numRuns: 150 });

describe.each([
  ["createBlocks", createBlocks],
  [
    "reviseBlocks",
    async (targets: ScheduleTarget[], conditions: ScheduleConditions) =>
      reviseBlocks([], targets.slice(0, 4), conditions),
  ],
])("%s on random sites, dates, horizons and forecasts", (_, computeBlocks) => {
  let results: ((typeof RANDOM_CASES)[number] & { blocks: ScheduleBlock[] })[];

  beforeAll(async () => {
    results = await Promise.all(
      RANDOM_CASES.map(async (input) => ({
        ...input,
        blocks: await computeBlocks(input.targets, input.conditions),
      })),
    );
  });

  test("returns from zero to four blocks", () => {
    expect(new Set(results.map(({ blocks }) => blocks.length))).toEqual(new Set([0, 1, 2, 3, 4]));
  });

  test("returns blocks of at least an hour", () => {
    const durationsMs = results.flatMap(({ blocks }) =>
      blocks.map(({ startMs, endMs }) => endMs - startMs),
    );
    expect(Math.min(...durationsMs)).toBe(MS_PER_HOUR);
  });

  test("returns sorted blocks without overlaps", () => {
    for (const { blocks } of results) {
      const boundariesMs = blocks.flatMap(({ startMs, endMs }) => [startMs, endMs]);
      expect(boundariesMs).toEqual([...boundariesMs].sort((a, b) => a - b));
    }
  });

  test("keeps each block within its target's usable time", () => {
    for (const { blocks, targets, conditions } of results) {
      for (const block of blocks) {
        const { usableIntervals } = computeVisibility(
          targets[Number(block.dsoId)],
          conditions.night,
          conditions.horizon,
        );
        expect(subtractIntervals([block], usableIntervals)).toEqual([]);
      }
    }
  });

  test("keeps blocks out of cloud", () => {
    for (const { blocks, conditions } of results) {
      expect(intersectIntervals(blocks, conditions.cloudIntervals)).toEqual([]);
    }
  });

  test("keeps blocks within the user's limits", () => {
    for (const { blocks, conditions } of results) {
      const limits = { startMs: conditions.earliestStartMs, endMs: conditions.latestEndMs };
      expect(subtractIntervals(blocks, [limits])).toEqual([]);
    }
  });

  test("returns the same blocks for the same input", async () => {
    const repeatedBlocks = await Promise.all(
      results.map(({ targets, conditions }) => computeBlocks(targets, conditions)),
    );
    expect(repeatedBlocks).toEqual(results.map(({ blocks }) => blocks));
  });
});

describe("createBlocks", () => {
  test("fills the whole quarter-hours of a window from 20:04 to 05:34", async () => {
    expect(await createBlocks([M31], CONDITIONS)).toEqual([createBlock("M 31", "20:15", "05:30")]);
  });

  test("starts after the current time once the window has begun", async () => {
    const blocks = await createBlocks([M31], { ...CONDITIONS, nowMs: parseNightTime("01:20") });
    expect(blocks).toEqual([createBlock("M 31", "01:30", "05:30")]);
  });
});

describe("reviseBlocks", () => {
  test("keeps elapsed time with the target that had it", () => {
    const conditions = { ...CONDITIONS, nowMs: parseNightTime("23:00") };
    expect(
      reviseBlocks([createBlock("M 31", "20:15", "05:30")], [M31, NGC7000], conditions),
    ).toEqual([
      createBlock("M 31", "20:15", "23:00"),
      createBlock("NGC 7000", "23:00", "00:00"),
      createBlock("M 31", "00:00", "05:30"),
    ]);
  });

  test.each(["22:30", "20:45"])("keeps the elapsed time of a target swapped out at %s", (time) => {
    const conditions = { ...CONDITIONS, nowMs: parseNightTime(time) };
    expect(reviseBlocks([createBlock("NGC 7000", "20:15", "00:15")], [M31], conditions)).toEqual([
      createBlock("NGC 7000", "20:15", time),
      createBlock("M 31", time, "05:30"),
    ]);
  });

  test("continues a running block that has under an hour left", () => {
    const blocks = [createBlock("M 31", "20:15", "05:30")];
    const conditions = { ...CONDITIONS, nowMs: parseNightTime("05:00") };
    expect(reviseBlocks(blocks, [M31], conditions)).toEqual(blocks);
  });

  test("gives a new block to a target whose earlier block has ended", () => {
    const blocks = [
      createBlock("NGC 7000", "20:15", "22:00"),
      createBlock("M 31", "22:00", "05:30"),
    ];
    const conditions = { ...CONDITIONS, nowMs: parseNightTime("00:00") };
    expect(reviseBlocks(blocks, [M31, NGC7000], conditions)).toContainEqual(
      createBlock("NGC 7000", "00:00", "01:00"),
    );
  });
});

test("findNextSchedulableDate skips a window that is too short for a block", () => {
  const oslo = createSite({ lat: 59.91, lon: 10.75, tz: "Europe/Oslo" });
  expect(findNextSchedulableDate(oslo, "2027-06-21")).toBe("2027-08-02");
});

describe("findBlockingConstraint", () => {
  test.each([
    [undefined, M31, {}],
    ["darkness", M31, { night: computeNight(createSite({ lat: 65 }), "2027-06-21") }],
    ["horizon", CARINA, {}],
    ["clock", M16, { nowMs: parseNightTime("23:00") }],
    ["cloud", M42, { cloudIntervals: [createInterval("02:00", "05:00")] }],
    ["limits", M42, { latestEndMs: parseNightTime("01:00") }],
  ])("returns %s", (expectedConstraint, target, overrides) => {
    expect(findBlockingConstraint({ ...CONDITIONS, ...overrides }, target)).toBe(
      expectedConstraint,
    );
  });
});

describe("isBlockOutdated", () => {
  const block = { ...M31, ...createInterval("21:00", "04:00") };
  const cloudIntervals = [createInterval("22:00", "23:00")];

  test("is true when cloud is forecast in the remaining time", () => {
    expect(isBlockOutdated(block, { ...CONDITIONS, cloudIntervals })).toBe(true);
  });

  test("ignores cloud in the elapsed time", () => {
    expect(
      isBlockOutdated(block, { ...CONDITIONS, cloudIntervals, nowMs: parseNightTime("23:00") }),
    ).toBe(false);
  });
});

describe("findMeridianCrossingMs", () => {
  const { night, horizon } = CONDITIONS;

  test("returns a transit within the block", () => {
    const block = { ...M31, ...createInterval("21:00", "04:00") };
    expect(findMeridianCrossingMs(block, night)).toBe(
      computeVisibility(M31, night, horizon).transitMs,
    );
  });

  test("returns null for a block that ends before the transit", () => {
    expect(
      findMeridianCrossingMs({ ...M31, ...createInterval("21:00", "00:30") }, night),
    ).toBeNull();
  });
});

describe("moveTargetChange", () => {
  function createAdjacentBlocks(changeTime: string) {
    return [
      { ...M31, ...createInterval("21:00", changeTime) },
      { ...M42, ...createInterval(changeTime, "05:30") },
    ];
  }

  test("moves the end of one block and the start of the next", () => {
    expect(moveTargetChange(createAdjacentBlocks("04:00"), 1, -MS_PER_HOUR, CONDITIONS)).toEqual(
      createAdjacentBlocks("03:00"),
    );
  });

  test("rejects a block of under an hour", () => {
    expect(moveTargetChange(createAdjacentBlocks("04:00"), 1, MS_PER_HOUR, CONDITIONS)).toBeNull();
  });

  test("rejects time in which the target is not usable", () => {
    expect(moveTargetChange(createAdjacentBlocks("02:00"), 1, -MS_PER_HOUR, CONDITIONS)).toBeNull();
  });

  test("rejects time that has elapsed", () => {
    const conditions = { ...CONDITIONS, nowMs: parseNightTime("03:30") };
    expect(moveTargetChange(createAdjacentBlocks("04:00"), 1, -MS_PER_HOUR, conditions)).toBeNull();
  });
});

describe("selectLeadingTargets", () => {
  test("drops a fourth target when the first three cover the night", async () => {
    const targets = await selectLeadingTargets([M31, M16, M42, NGC7000], CONDITIONS);

    expect(targets).toEqual([M31, M16, M42]);
  });

  test("keeps a fourth target that fills time after the first three have set", async () => {
    const eveningTargets = ["a", "b", "c"].map((dsoId) => ({ ...M16, dsoId }));

    const targets = await selectLeadingTargets([...eveningTargets, M31, M42], CONDITIONS);

    expect(targets).toEqual([...eveningTargets, M31]);
  });
});
