import type { EquatorialPosition } from "@/models/coordinates";
import { computeMosaicPanels, type MosaicPanel } from "@/planning/mosaic";

import { formatDeclination, formatRightAscension, roundPositionAngle } from "../coordinates";
import type { ExportTarget } from "./target";

// These layouts are not RFC 4180: the arcsecond mark is an unescaped quote, and no cell is quoted.

interface PaneRow extends EquatorialPosition {
  name: string;
  paDeg: number;
  row: number | "-";
  column: number | "-";
}

/** The mosaic layout of Telescopius, which N.I.N.A. reads by heading and KStars by position. */
const PANE_HEADER =
  "Pane, RA, DEC, Position Angle (East), Pane width (arcmins), Pane height (arcmins), Overlap, Row, Column";

const ASIAIR_HEADER = "Name,RA,DEC,Angle";

/** Delimiters, quotes, and characters that break the file paths built from a target's name. */
const UNSAFE_CHARACTERS = /[\s\p{Cc},;"“”/\\:*?<>|]+/gu;

/** Characters that start a spreadsheet formula, a comment or a quoted cell. */
const UNSAFE_PREFIX = /^[ =+\-@#']+/;

function sanitizeName(name: string): string {
  return name.replace(UNSAFE_CHARACTERS, " ").replace(UNSAFE_PREFIX, "").trim() || "Target";
}

function listNamedPanels(target: ExportTarget): (MosaicPanel & { name: string })[] {
  const name = sanitizeName(target.name);
  const panels = computeMosaicPanels(target.frame, target.fieldOfView);
  return panels.map((panel, index) => ({
    ...panel,
    name: panels.length === 1 ? name : `${name} Panel ${index + 1}`,
  }));
}

function formatPaneRow(pane: PaneRow, { frame, fieldOfView }: ExportTarget): string {
  return [
    pane.name,
    formatRightAscension(pane.raDeg, ["hr", "'", '"']),
    formatDeclination(pane.decDeg, ["º", "'", '"']).replace("+", ""),
    roundPositionAngle(pane.paDeg, 2).toFixed(2),
    fieldOfView.widthArcmin.toFixed(2),
    fieldOfView.heightArcmin.toFixed(2),
    // KStars converts the first two characters, and reads "5%" as 0.
    `${frame.overlapPct.toFixed(0).padStart(2, "0")}%`,
    pane.row,
    pane.column,
  ].join(", ");
}

/** One row per panel. There is no `Center` row, which N.I.N.A. would import as another target. */
export function formatNinaCsv(targets: readonly ExportTarget[]): string {
  const rows = targets.flatMap((target) =>
    listNamedPanels(target).map((panel) => formatPaneRow(panel, target)),
  );
  return [PANE_HEADER, ...rows].join("\n");
}

/**
 * KStars takes the position, angle and overlap from the `Center` row. It reads the largest `Row` as
 * the grid's width and the largest `Column` as its height, so the two are transposed.
 */
export function formatKStarsCsv([target]: readonly ExportTarget[]): string {
  const { centerRa, centerDec, paDeg } = target.frame;
  const panes: PaneRow[] = [
    { name: "Center", raDeg: centerRa, decDeg: centerDec, paDeg, row: "-", column: "-" },
    ...computeMosaicPanels(target.frame, target.fieldOfView).map((panel, index) => ({
      ...panel,
      name: `Pane ${index + 1}`,
      row: panel.column,
      column: panel.row,
    })),
  ];
  return [PANE_HEADER, ...panes.map((pane) => formatPaneRow(pane, target))].join("\n");
}

/** The ASIAIR app's own plan layout. `Angle` stays empty, since a pasted target stores none. */
export function formatAsiairCsv(targets: readonly ExportTarget[]): string {
  const rows = targets
    .flatMap(listNamedPanels)
    .map(
      ({ name, raDeg, decDeg }) =>
        `${name},${formatRightAscension(raDeg)},${formatDeclination(decDeg)},`,
    );
  return [ASIAIR_HEADER, ...rows].join("\n");
}
