import type { HorizontalPosition } from "@/models/coordinates";

/** A horizon file that cannot be imported. `message` is written for the user. */
export class HorizonFileError extends Error {
  override name = "HorizonFileError";
}

export function isAzimuthInRange(azDeg: number): boolean {
  return azDeg >= 0 && azDeg <= 360;
}

/** Returns `point` if both angles are in range. `location` starts the error, as in "Line 3". */
export function validatePoint(point: HorizontalPosition, location: string): HorizontalPosition {
  if (!isAzimuthInRange(point.azDeg)) {
    throw new HorizonFileError(`${location}: the azimuth, ${point.azDeg}°, is outside 0° to 360°.`);
  }
  if (Math.abs(point.altDeg) > 90) {
    throw new HorizonFileError(
      `${location}: the altitude, ${point.altDeg}°, is outside -90° to 90°. Are azimuth and altitude swapped?`,
    );
  }
  return point;
}
