import { computeSeparationDeg } from "@/astronomy/frames";
import type { Dso } from "@/models/dso";

/** Returns the other `objects` whose centre is within `radiusDeg` of `dso`, largest first. */
export function findNeighbors(objects: readonly Dso[], dso: Dso, radiusDeg: number): Dso[] {
  return objects
    .filter(
      (other) =>
        // The declination test rejects most of the catalogue without trigonometry.
        Math.abs(other.decDeg - dso.decDeg) < radiusDeg &&
        other.id !== dso.id &&
        computeSeparationDeg(other, dso) < radiusDeg,
    )
    .sort((a, b) => b.majArcmin - a.majArcmin);
}
