import {
  Body,
  Equator,
  Illumination,
  KM_PER_AU,
  MakeTime,
  Observer,
  RotationAxis,
} from "astronomy-engine";

import type {
  EquatorialPosition,
  GeographicPosition,
  HorizontalPosition,
} from "@/models/coordinates";
import { BODY_NAMES, type BodyName, type SkyTarget } from "@/models/skyTarget";
import { DEGREES_PER_RADIAN } from "@/utils/math";
import { MS_PER_HOUR } from "@/utils/time";

import {
  computeJ2000ToHorizontalRotation,
  convertEquatorialToVector,
  convertVectorToHorizontal,
  DEGREES_PER_HOUR,
} from "./frames";
import { interpolatePosition } from "./interpolatePosition";
import { computeJ2000ToTangentRotation } from "./tangentPlane";
import { combineRotations, rotateVector, type Rotation, type Vector } from "./vector";

const SAMPLE_STEP_MS = 2 * MS_PER_HOUR;

export const BODY_RADII_KM: Record<BodyName, number> = {
  Sun: 695_700,
  Moon: 1737.4,
  Mercury: 2440,
  Venus: 6052,
  Mars: 3390,
  Jupiter: 69_911,
  Saturn: 58_232,
  Uranus: 25_362,
  Neptune: 24_622,
};

/** A body as seen from a site: topocentric, J2000, without refraction. */
export interface BodyState extends EquatorialPosition {
  name: BodyName;
  mag: number;
  radiusDeg: number;
  illuminatedFraction: number;
}

/** Everything about the sky of one site that depends on the time. */
export interface SkySnapshot {
  j2000ToHorizontal: Rotation;
  /** To the Moon's own frame: x to longitude 0 on its equator, z to its north pole. */
  j2000ToSelenographic: Rotation;
  bodies: Record<BodyName, BodyState>;
}

/** Omits aberration, as the catalogues do, so that the body lies correctly among the stars. */
function computeBodyPosition(
  name: BodyName,
  site: GeographicPosition,
  timeMs: number,
): EquatorialPosition & { distanceAu: number } {
  const observer = new Observer(site.lat, site.lon, 0);
  const { ra, dec, dist } = Equator(Body[name], new Date(timeMs), observer, false, false);
  return { raDeg: ra * DEGREES_PER_HOUR, decDeg: dec, distanceAu: dist };
}

/**
 * Returns a body's position as a function of time, for many instants of one night. It interpolates
 * between library positions, to within 0.03° for the Moon.
 */
export function createBodyInterpolator(
  name: BodyName,
  site: GeographicPosition,
): (timeMs: number) => EquatorialPosition {
  const samplesByIndex = new Map<number, EquatorialPosition>();
  function getSample(index: number): EquatorialPosition {
    const sample =
      samplesByIndex.get(index) ?? computeBodyPosition(name, site, index * SAMPLE_STEP_MS);
    samplesByIndex.set(index, sample);
    return sample;
  }

  return (timeMs) => {
    const index = Math.floor(timeMs / SAMPLE_STEP_MS);
    return interpolatePosition(
      getSample(index),
      getSample(index + 1),
      timeMs / SAMPLE_STEP_MS - index,
    );
  };
}

function computeBodyState(name: BodyName, site: GeographicPosition, timeMs: number): BodyState {
  const { distanceAu, ...position } = computeBodyPosition(name, site, timeMs);
  const illumination = Illumination(Body[name], new Date(timeMs));
  return {
    name,
    ...position,
    mag: illumination.mag,
    radiusDeg: (BODY_RADII_KM[name] / (distanceAu * KM_PER_AU)) * DEGREES_PER_RADIAN,
    illuminatedFraction: illumination.phase_fraction,
  };
}

/** IAU rotation model: the prime meridian is `spin` degrees from the node on the J2000 equator. */
function computeJ2000ToSelenographicRotation(timeMs: number): Rotation {
  const { ra, dec, spin } = RotationAxis(Body.Moon, MakeTime(new Date(timeMs)));
  const j2000ToNode = computeJ2000ToTangentRotation({ raDeg: ra * DEGREES_PER_HOUR, decDeg: dec });
  return combineRotations(j2000ToNode, [
    convertEquatorialToVector({ raDeg: spin, decDeg: 0 }),
    convertEquatorialToVector({ raDeg: spin + 90, decDeg: 0 }),
    { x: 0, y: 0, z: 1 },
  ]);
}

export function computeSkySnapshot(site: GeographicPosition, timeMs: number): SkySnapshot {
  const bodyEntries = BODY_NAMES.map((name) => [name, computeBodyState(name, site, timeMs)]);
  return {
    j2000ToHorizontal: computeJ2000ToHorizontalRotation(site, timeMs),
    j2000ToSelenographic: computeJ2000ToSelenographicRotation(timeMs),
    bodies: Object.fromEntries(bodyEntries),
  };
}

export function getTargetPosition(target: SkyTarget, snapshot: SkySnapshot): EquatorialPosition {
  if (target.kind === "body") return snapshot.bodies[target.name];
  return target.kind === "dso" ? target.dso : target.star;
}

/** Returns the unit vector towards `position` in the horizontal frame. */
export function getHorizontalDirection(
  position: EquatorialPosition,
  snapshot: SkySnapshot,
): Vector {
  return rotateVector(snapshot.j2000ToHorizontal, convertEquatorialToVector(position));
}

export function getTargetHorizontalPosition(
  target: SkyTarget,
  snapshot: SkySnapshot,
): HorizontalPosition {
  const position = getTargetPosition(target, snapshot);
  return convertVectorToHorizontal(getHorizontalDirection(position, snapshot));
}
