import { Rotation_GAL_EQJ } from "astronomy-engine";

import type { Dso } from "@/models/dso";

import { convertEquatorialToVector } from "./frames";
import { rotateVector, scaleVector, type Rotation, type Vector } from "./vector";

// The map is centred on the Sun, with x towards the galactic centre and z towards the north galactic
// pole. Directions are true. The radius grows by one unit for each tenfold increase in distance.

/** Below this distance the scale becomes linear, which puts the Sun at radius 0. */
export const LINEAR_DISTANCE_LY = 100;

export interface MappedObject {
  dso: Dso;
  position: Vector;
  /** The length of `position`. */
  radius: number;
}

// astronomy-engine stores a matrix by columns, so these are the rows of the inverse rotation.
const [X_AXIS, Y_AXIS, Z_AXIS] = Rotation_GAL_EQJ().rot.map(([x, y, z]) => ({ x, y, z }));
const J2000_TO_GALACTIC: Rotation = [X_AXIS, Y_AXIS, Z_AXIS];

export function computeMapRadius(distanceLy: number): number {
  return Math.log10(1 + distanceLy / LINEAR_DISTANCE_LY);
}

/** Positions `objects` on the map, omitting those without a distance. */
export function mapObjects(objects: readonly Dso[]): MappedObject[] {
  return objects.flatMap((dso) => {
    if (dso.distanceLy === undefined) return [];
    const radius = computeMapRadius(dso.distanceLy);
    const direction = rotateVector(J2000_TO_GALACTIC, convertEquatorialToVector(dso));
    return { dso, position: scaleVector(direction, radius), radius };
  });
}
