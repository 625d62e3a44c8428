import { formatOmittedProjects, formatScheduleSummary } from "@/formats/scheduleText";

const HEART = { designation: "IC 1805", commonName: "Heart Nebula" };
const ROSETTE = { designation: "NGC 2237", commonName: "Rosette Nebula" };
const FIRST_BLOCK = { dso: HEART, startMs: 1, endMs: 2 };

describe("formatScheduleSummary", () => {
  test("gives only the end of a block that follows without a gap", () => {
    expect(
      formatScheduleSummary([FIRST_BLOCK, { dso: ROSETTE, startMs: 2, endMs: 5 }], String),
    ).toBe("Heart 1–\u20602, then Rosette until\u00a05");
  });

  test("gives the start of a block that follows a gap", () => {
    expect(
      formatScheduleSummary([FIRST_BLOCK, { dso: ROSETTE, startMs: 3, endMs: 5 }], String),
    ).toBe("Heart 1–\u20602, then Rosette 3–\u20605");
  });
});

test("formatOmittedProjects names two projects and counts the rest", () => {
  expect(formatOmittedProjects([HEART, ROSETTE, HEART, ROSETTE])).toContain(
    "Heart, Rosette and 2 other projects",
  );
});
