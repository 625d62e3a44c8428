import { computeSeparationDeg } from "@/astronomy/frames";
import type { Dso } from "@/models/dso";
import { groupByKey } from "@/utils/groupByKey";

/** Objects by their declination, rounded down to whole degrees. */
type DeclinationBands = Map<number, Dso[]>;

const bandsByObjects = new WeakMap<readonly Dso[], DeclinationBands>();

function getDeclinationBands(objects: readonly Dso[]): DeclinationBands {
  const bands = bandsByObjects.get(objects) ?? groupByKey(objects, (dso) => Math.floor(dso.decDeg));
  bandsByObjects.set(objects, bands);
  return bands;
}

/** Returns the other `objects` whose centre is within `radiusDeg` of `dso`, largest first. */
export function findNeighbors(objects: readonly Dso[], dso: Dso, radiusDeg: number): Dso[] {
  const bands = getDeclinationBands(objects);
  const candidates: Dso[] = [];
  for (let decDeg = Math.floor(dso.decDeg - radiusDeg); decDeg < dso.decDeg + radiusDeg; decDeg++) {
    candidates.push(...(bands.get(decDeg) ?? []));
  }
  return candidates
    .filter((other) => other.id !== dso.id && computeSeparationDeg(other, dso) < radiusDeg)
    .sort((a, b) => b.majArcmin - a.majArcmin);
}
