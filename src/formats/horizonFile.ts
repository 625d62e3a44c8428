import type { HorizontalPosition } from "@/models/coordinates";
import { HORIZON_STEP_DEG } from "@/models/site";
import { resampleHorizonPoints } from "@/planning/horizonResampling";

import { splitLines } from "./horizon/lines";
import { parseMountWizzardPoints } from "./horizon/mountWizzard";
import { parsePointTable } from "./horizon/table";
import { parseTheSkyXPoints } from "./horizon/theSkyX";
import { HorizonFileError } from "./horizon/validation";

export { HorizonFileError };

export const MAX_HORIZON_FILE_BYTES = 1024 * 1024;

const JSON_START = /^\s*(?:\{|\[\s*[[\]{])/;

function parsePoints(text: string): HorizontalPosition[] {
  if (JSON_START.test(text)) return parseMountWizzardPoints(text);
  const lines = splitLines(text);
  return parseTheSkyXPoints(lines) ?? parsePointTable(lines);
}

/** Call before reading the file, so that an oversized one is refused at once. */
export function assertHorizonFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_HORIZON_FILE_BYTES) {
    throw new HorizonFileError("This file is over 1 MB, which is too large for a horizon file.");
  }
}

/**
 * Parses a horizon file, whose format is detected from its content, to 36 altitudes.
 *
 * @throws HorizonFileError with a message for the user that names the line and the cause.
 */
export function parseHorizonFile(text: string): number[] {
  assertHorizonFileSize(text.length);
  if (text.includes("\0")) {
    throw new HorizonFileError("This is not a plain text file. Save it as text or CSV in UTF-8.");
  }
  const points = parsePoints(text);
  if (points.length < 2) {
    throw new HorizonFileError(
      "A horizon needs at least two points. Give an azimuth and an altitude on each line, such as “90 25”.",
    );
  }
  // Stellarium declares radians in a separate file, so only the values can reveal them.
  if (points.every((point) => point.azDeg < 6.3)) {
    throw new HorizonFileError(
      "Every azimuth is below 6.3, so the file seems to be in radians. Only degrees are supported.",
    );
  }
  return resampleHorizonPoints(points);
}

/** Formats a profile as a N.I.N.A. `.hrz` file, closed at 360°. Altitudes are not rounded. */
export function formatHorizonFile(altitudesDeg: readonly number[]): string {
  const rows = [...altitudesDeg, altitudesDeg[0]].map(
    (altDeg, index) => `${index * HORIZON_STEP_DEG} ${altDeg}`,
  );
  return ["# Horizon from Alidade, in degrees", "# Azimuth Altitude", ...rows, ""].join("\n");
}
