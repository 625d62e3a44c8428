import { z } from "zod";

import type { HorizontalPosition } from "@/models/coordinates";

import { HorizonFileError, validatePoint } from "./validation";

const pairSchema = z.tuple([z.number(), z.number()]);

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.trim());
  } catch {
    throw new HorizonFileError("This JSON file is damaged or cut short. Export it again.");
  }
}

/** Parses MountWizzard4's `.hpts`: a JSON array of `[altitude, azimuth]` pairs. */
export function parseMountWizzardPoints(text: string): HorizontalPosition[] {
  const entries = parseJson(text);
  if (!Array.isArray(entries)) {
    throw new HorizonFileError("This JSON file is not a list of [altitude, azimuth] points.");
  }
  return entries.map((entry: unknown, index) => {
    const location = `Point ${index + 1}`;
    const pair = pairSchema.safeParse(entry);
    if (!pair.success) {
      throw new HorizonFileError(
        `${location}: this is not a pair of numbers, [altitude, azimuth].`,
      );
    }
    const [altDeg, azDeg] = pair.data;
    return validatePoint({ azDeg, altDeg }, location);
  });
}
