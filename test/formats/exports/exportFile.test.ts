import { createExportFile, EXPORT_FORMAT_IDS } from "@/formats/exports/exportFile";
import { createRigFormInput, rigFormSchema } from "@/formats/rigForm";
import { computeFieldOfView } from "@/planning/optics";

import { createRig, createSavedFrame } from "../../support/rigs";

const PANE_HEADER =
  "Pane, RA, DEC, Position Angle (East), Pane width (arcmins), Pane height (arcmins), Overlap, Row, Column";

function createTarget(frameOverrides = {}) {
  return {
    name: "M 42",
    frame: createSavedFrame({
      centerRa: 83.820833,
      centerDec: -5.391111,
      paDeg: 45,
      ...frameOverrides,
    }),
    fieldOfView: { widthArcmin: 126.2, heightArcmin: 84.35 },
  };
}

function exportText(formatId, ...targets) {
  return createExportFile(formatId, targets).text;
}

function exportLines(formatId, ...targets) {
  return exportText(formatId, ...targets)
    .trimEnd()
    .split("\n");
}

/** Splits the rows after the header at every comma, as the programs do. */
function exportRows(formatId, ...targets) {
  return exportLines(formatId, ...targets)
    .slice(1)
    .map((line) => line.split(/, ?/));
}

describe("N.I.N.A. export", () => {
  it("writes one row per panel and no Center row", () => {
    expect(exportLines("nina", createTarget({ mosaicCols: 2 }))).toEqual([
      PANE_HEADER,
      `M 42 Panel 1, 05hr 37' 41", -05º 59' 09", 44.94, 126.20, 84.35, 20%, 1, 1`,
      `M 42 Panel 2, 05hr 32' 54", -04º 47' 45", 45.05, 126.20, 84.35, 20%, 1, 2`,
    ]);
  });

  it("writes each target with its own position angle", () => {
    const rows = exportRows("nina", createTarget({ paDeg: 90 }), createTarget({ paDeg: 0 }));
    expect(rows.map((row) => row[3])).toEqual(["90.00", "0.00"]);
  });
});

describe("KStars export", () => {
  it("writes a Center row and transposes Row and Column", () => {
    expect(exportLines("kstars", createTarget({ mosaicCols: 2 }))).toEqual([
      PANE_HEADER,
      `Center, 05hr 35' 17", -05º 23' 28", 45.00, 126.20, 84.35, 20%, -, -`,
      `Pane 1, 05hr 37' 41", -05º 59' 09", 44.94, 126.20, 84.35, 20%, 1, 1`,
      `Pane 2, 05hr 32' 54", -04º 47' 45", 45.05, 126.20, 84.35, 20%, 2, 1`,
    ]);
  });

  it("pads a one-digit overlap", () => {
    expect(exportRows("kstars", createTarget({ overlapPct: 5 }))[0][6]).toBe("05%");
  });

  it("throws for several targets", () => {
    expect(() => exportText("kstars", createTarget(), createTarget())).toThrow(
      'format "kstars" cannot hold 2 targets',
    );
  });
});

describe.each(["nina", "kstars"])("%s pane row", (formatId) => {
  it.each([
    [30, "30.00"],
    [-30, "330.00"],
    [359.999, "0.00"],
  ])("writes paDeg %d as %s", (paDeg, expected) => {
    expect(exportRows(formatId, createTarget({ paDeg }))[0][3]).toBe(expected);
  });

  it("writes decimal points for a rig typed with decimal commas", () => {
    const rig = rigFormSchema.parse({
      ...createRigFormInput(createRig()),
      focalMm: "800",
      reducer: "0,8",
      pixelUm: "3,76",
    });
    const [row] = exportRows(formatId, { ...createTarget(), fieldOfView: computeFieldOfView(rig) });
    expect(row.slice(3, 6)).toEqual(["45.00", "126.20", "84.35"]);
  });
});

describe("ASIAIR export", () => {
  it("writes prime marks and an empty Angle", () => {
    expect(exportLines("asiair", createTarget())).toEqual([
      "Name,RA,DEC,Angle",
      "M 42,05h 35m 17s,-05° 23′ 28″,",
    ]);
  });

  it("lists the panels of every target in order", () => {
    const rows = exportRows("asiair", createTarget({ mosaicRows: 2 }), {
      ...createTarget(),
      name: "M 43",
    });
    expect(rows.map(([name]) => name)).toEqual(["M 42 Panel 1", "M 42 Panel 2", "M 43"]);
  });
});

describe("plain text export", () => {
  it("writes the time range, J2000 centre, position angle, rig and field", () => {
    expect(
      exportLines("text", { ...createTarget(), rigName: `8" f/4`, timeRange: "20:10–01:10" }),
    ).toEqual([
      "Target: M 42",
      "Time: 20:10–01:10",
      "Centre (J2000): RA 05h 35m 17s, Dec -05° 23′ 28″, PA 45°",
      `Rig: 8" f/4`,
      "Field: 2.10° × 1.41°",
    ]);
  });

  it("lists the grid, total field and panels of a mosaic", () => {
    expect(exportLines("text", createTarget({ mosaicCols: 2 })).slice(3)).toEqual([
      "Mosaic: 2 × 1 panels, 20% overlap",
      "Total field: 3.79° × 1.41°",
      "Panel 1: RA 05h 37m 41s, Dec -05° 59′ 09″, PA 44.9°",
      "Panel 2: RA 05h 32m 54s, Dec -04° 47′ 45″, PA 45.1°",
    ]);
  });

  it("omits the field of a target without a rig", () => {
    const target = { ...createTarget(), fieldOfView: { widthArcmin: 0, heightArcmin: 0 } };
    expect(exportText("text", target)).not.toContain("Field");
  });

  it("separates targets with a blank line", () => {
    expect(exportText("text", createTarget(), createTarget()).split("\n\n")).toHaveLength(2);
  });

  it("starts no line with a formula from the rig name", () => {
    expect(exportLines("text", { ...createTarget(), rigName: "=A1\n=A2" })).toContain(
      "Rig: =A1 =A2",
    );
  });
});

describe.each(EXPORT_FORMAT_IDS)("%s coordinates", (formatId) => {
  it.each([
    [-0.82331, /-00. 49. 24/],
    [-0.01328, /-00. 00. 48/],
    [-1.00833, /-01. 00. 30/],
  ])("keeps an ASCII minus on declination %d", (centerDec, expected) => {
    expect(exportText(formatId, createTarget({ centerDec }))).toMatch(expected);
  });

  it("carries seconds that round to 60", () => {
    const target = createTarget({ centerRa: 359.999875, centerDec: 10.999917 });
    expect(exportText(formatId, target)).toMatch(/00hr? 00. 00.,.*11. 00. 00/);
  });

  it("does not depend on the current date", () => {
    const expected = exportText(formatId, createTarget());
    jest.useFakeTimers({ now: Date.parse("2047-01-09") });
    const text = exportText(formatId, createTarget());
    jest.useRealTimers();
    expect(text).toBe(expected);
  });
});

describe.each(["nina", "asiair"])("%s target name", (formatId) => {
  it.each([
    ['Heart, "Soul"', "Heart Soul"],
    ["NGC 869/884", "NGC 869 884"],
    [' "=SUM(A1)"', "SUM(A1)"],
    ["+-@M 1;=A1", "M 1 =A1"],
    ["M 81\r\nM 82", "M 81 M 82"],
    ["Bode’s Galaxy", "Bode’s Galaxy"],
    [",,", "Target"],
  ])("writes %j as %j", (name, expected) => {
    expect(exportRows(formatId, { ...createTarget(), name }).map((row) => row[0])).toEqual([
      expected,
    ]);
  });
});

describe("export file name", () => {
  it.each([
    ["M 42", "m-42-nina.csv"],
    ['=../"Heart", Soul\\', "heart-soul-nina.csv"],
    ["///", "target-nina.csv"],
  ])("converts %j to %s", (name, expected) => {
    expect(createExportFile("nina", [{ ...createTarget(), name }]).fileName).toBe(expected);
  });

  it("uses title when given", () => {
    expect(createExportFile("text", [createTarget()], "Schedule 2027-01-09").fileName).toBe(
      "schedule-2027-01-09-text.txt",
    );
  });

  it("stays under 255 bytes", () => {
    const { fileName } = createExportFile("kstars", [createTarget()], "𠮷".repeat(300));
    expect(Buffer.byteLength(fileName)).toBeLessThan(255);
  });
});
