import type { HorizontalPosition } from "@/models/coordinates";

import { parseCell, parseRequiredCell, type Line } from "./lines";
import { HorizonFileError, isAzimuthInRange, validatePoint } from "./validation";

interface ColumnLayout {
  azimuthIndex: number;
  altitudeIndex: number;
  columnCount: number;
}

/** Azimuth, altitude and an optional upper limit or light dome. */
const DEFAULT_LAYOUT: ColumnLayout = { azimuthIndex: 0, altitudeIndex: 1, columnCount: 3 };

/** Bounds the search for the first point, so that an unrelated text file is refused quickly. */
const MAX_PREAMBLE_LINE_COUNT = 1000;

const WHITESPACE = /\s+/;
const WORD = /\p{L}{2}/u;

/** In order of precedence. A bare comma is last, because it can be a decimal separator. */
const DELIMITERS = [/[;|]/, /\t+/, /,\s|\s,/, WHITESPACE, /,/];

const AZIMUTH_HEADING = /\b(?:az|heading|bearing)/i;
const ALTITUDE_HEADING = /\b(?:(?:min_?)?alt|el\b|elev|lower)/i;

/** The line that starts a region of a KStars export. */
const REGION_HEADING = /^(?:Horizon|Ceiling)\b/i;
const CEILING_HEADING = /^Ceiling\b/i;

function countNumbers(cells: string[]): number {
  return cells.filter((cell) => parseCell(cell) !== null).length;
}

/** Detected for each line, because N.I.N.A. accepts files that mix delimiters. */
function detectDelimiter({ content }: Line): RegExp {
  const candidates = DELIMITERS.filter((delimiter) => delimiter.test(content));
  if (candidates.length === 1) return candidates[0];
  const delimiter = candidates.find((candidate) => countNumbers(content.split(candidate)) >= 2);
  return delimiter ?? candidates[0] ?? WHITESPACE;
}

function splitCells(line: Line): string[] {
  return line.content.split(detectDelimiter(line));
}

/** Returns the headings for the cells of `row`, or none if `header` is prose. */
function splitHeader(header: string, row: Line): string[] {
  const headerWithoutUnits = header.replace(/[([][^()[\]]*[)\]]/g, "").trim();
  const delimiter = detectDelimiter(row);
  if (delimiter !== WHITESPACE && delimiter.test(headerWithoutUnits)) {
    return headerWithoutUnits.split(delimiter);
  }
  // A header added by hand can have another delimiter than the rows.
  const words = headerWithoutUnits.split(/\s*[,;|]\s*|\s+/);
  return words.length === splitCells(row).length ? words : [];
}

/** Returns the layout that `header` gives to `row`, or the default if it names no such columns. */
function resolveLayout(header: string, row: Line): ColumnLayout {
  const headings = splitHeader(header, row);
  const azimuthIndex = headings.findIndex((heading) => AZIMUTH_HEADING.test(heading));
  const altitudeIndex = headings.findIndex((heading) => ALTITUDE_HEADING.test(heading));

  const hasBothColumns = azimuthIndex >= 0 && altitudeIndex >= 0 && azimuthIndex !== altitudeIndex;
  return hasBothColumns
    ? { azimuthIndex, altitudeIndex, columnCount: headings.length }
    : DEFAULT_LAYOUT;
}

/** True for a malformed point too, so that it is reported. False for "Pier 2" or "2026 survey". */
function isDataRow(line: Line, layout: ColumnLayout): boolean {
  const cells = splitCells(line);
  const azimuthCell = cells[layout.azimuthIndex] ?? "";
  if (parseCell(cells[layout.altitudeIndex]) !== null) return !WORD.test(azimuthCell);
  const azDeg = parseCell(azimuthCell);
  return azDeg !== null && isAzimuthInRange(azDeg);
}

/** Skips titles up to the first data row. The header, if any, can be a row or a comment. */
function findTable(lines: Line[]): { rows: Line[]; layout: ColumnLayout } {
  let header = "";
  for (const [index, line] of lines.slice(0, MAX_PREAMBLE_LINE_COUNT).entries()) {
    if (CEILING_HEADING.test(line.content)) {
      throw new HorizonFileError(`${line.location}: a ceiling is not supported, only a skyline.`);
    }
    const layout = resolveLayout(header, line);
    if (isDataRow(line, layout)) {
      return { rows: lines.slice(index).filter((row) => row.content !== ""), layout };
    }
    const text = line.content || line.comment;
    if (AZIMUTH_HEADING.test(text) && ALTITUDE_HEADING.test(text)) header = text;
  }
  return { rows: [], layout: DEFAULT_LAYOUT };
}

function parseRow(row: Line, layout: ColumnLayout): HorizontalPosition {
  if (REGION_HEADING.test(row.content)) {
    throw new HorizonFileError(
      `${row.location}: a second region starts here. Export one horizon at a time.`,
    );
  }
  const cells = splitCells(row);
  if (countNumbers(cells.slice(layout.columnCount)) > 0) {
    throw new HorizonFileError(
      `${row.location}: there are too many numbers. Each line needs an azimuth and an altitude.`,
    );
  }
  const azDeg = parseRequiredCell(row, "azimuth", cells[layout.azimuthIndex]);
  const altDeg = parseRequiredCell(row, "altitude", cells[layout.altitudeIndex]);
  return validatePoint({ azDeg, altDeg }, row.location);
}

/** Rejects a flat skyline with upper limits, which would otherwise import as open sky. */
function assertNoUpperLimits(rows: Line[], layout: ColumnLayout): void {
  const limitIndex = Math.max(layout.azimuthIndex, layout.altitudeIndex) + 1;
  const limitRow = rows.find((row) => (parseCell(splitCells(row)[limitIndex]) ?? 0) > 0);
  if (limitRow) {
    throw new HorizonFileError(
      `${limitRow.location}: the third column, a ceiling or light dome, is not supported, and the skyline in this file is 0° all round.`,
    );
  }
}

/** Parses delimited text with one point per line. */
export function parsePointTable(lines: Line[]): HorizontalPosition[] {
  const { rows, layout } = findTable(lines);
  const points = rows.map((row) => parseRow(row, layout));
  if (points.every((point) => point.altDeg === 0)) assertNoUpperLimits(rows, layout);
  return points;
}
