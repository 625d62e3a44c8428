import type { HorizontalPosition } from "@/models/coordinates";

import { parseCell, parseRequiredCell, type Line } from "./lines";
import { HorizonFileError, validatePoint } from "./validation";

/**
 * Parses TheSkyX's layout: a count, then that many altitudes, evenly spaced from north through
 * east. Returns null for another layout, since the format shares N.I.N.A.'s file extension.
 */
export function parseTheSkyXPoints(lines: Line[]): HorizontalPosition[] | null {
  const countIndex = lines.findIndex((line) => /^\W*\d/.test(line.content));
  if (countIndex < 0 || !/^0*[1-9]\d*$/.test(lines[countIndex].content)) return null;

  const [countLine, ...rows] = lines.slice(countIndex).filter((line) => line.content !== "");
  if (parseCell(rows[0]?.content) === null) return null;

  if (rows.length !== Number(countLine.content)) {
    throw new HorizonFileError(
      `${countLine.location}: the file should hold ${Number(countLine.content)} altitudes, but it has ${rows.length}.`,
    );
  }
  return rows.map((row, index) => {
    const altDeg = parseRequiredCell(row, "altitude", row.content);
    return validatePoint({ azDeg: (360 * index) / rows.length, altDeg }, row.location);
  });
}
