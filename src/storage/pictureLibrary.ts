import { convertEquatorialToVector, computeSeparationDeg } from "@/astronomy/frames";
import { createPictureProjection } from "@/astronomy/pictureProjection";
import type { Dso } from "@/models/dso";
import type { ObjectPicture, Picture, PictureCrop } from "@/models/picture";
import { clamp } from "@/utils/math";
import { PICTURES } from "@assets/pictures/manifest";

import { CROP_OVERRIDES } from "./pictureCropOverrides";

const REGISTERED_PICTURES = PICTURES.filter((picture) => picture.isRegistered);

/** The side of a crop as a multiple of the object's major axis. */
const CROP_TO_OBJECT_RATIO = 1.25;
/** A crop with fewer pixels is a blur on screen. */
const MIN_CROP_PX = 176;
/** Pictures fade to black at their edges, so a crop stays inside this fraction of the side. */
const MAX_CROP_SIZE = 0.94;

/** Limits for showing an object from a picture of another subject. */
const MIN_NEIGHBOUR_PX = 56;
const MAX_NEIGHBOUR_SIZE = 1.5;
const MAX_NEIGHBOUR_OFFSET = 0.38;

/** The centre and major axis of an object in `picture`, in the units of `PictureCrop`. */
interface ObjectBounds extends PictureCrop {
  picture: Picture;
}

export function listPictures(): readonly Picture[] {
  return PICTURES;
}

/** Lists the pictures that can be drawn on the sky. */
export function listRegisteredPictures(): readonly Picture[] {
  return REGISTERED_PICTURES;
}

function isWithinRadius(dso: Dso, { center, radiusDeg }: Picture): boolean {
  // The declination test rejects nearly every picture without trigonometry.
  return (
    Math.abs(dso.decDeg - center.decDeg) < radiusDeg &&
    computeSeparationDeg(dso, center) < radiusDeg
  );
}

function locateObject(dso: Dso, picture: Picture): ObjectBounds {
  const { x, y } = createPictureProjection(picture.corners)(convertEquatorialToVector(dso));
  const [bottomLeft, bottomRight] = picture.corners;
  const sideArcmin = computeSeparationDeg(bottomLeft, bottomRight) * 60;
  return { picture, centerX: x, centerY: y, size: dso.majArcmin / sideArcmin };
}

function computeSizePx({ picture, size }: ObjectBounds): number {
  return size * picture.widthPx;
}

function isWithinNeighbourLimits(bounds: ObjectBounds): boolean {
  return (
    computeSizePx(bounds) >= MIN_NEIGHBOUR_PX &&
    bounds.size <= MAX_NEIGHBOUR_SIZE &&
    Math.hypot(bounds.centerX - 0.5, bounds.centerY - 0.5) <= MAX_NEIGHBOUR_OFFSET
  );
}

function computeCrop(bounds: ObjectBounds): PictureCrop {
  const minSize = MIN_CROP_PX / bounds.picture.widthPx;
  const size = Math.min(Math.max(bounds.size * CROP_TO_OBJECT_RATIO, minSize), MAX_CROP_SIZE);
  const maxOffset = (MAX_CROP_SIZE - size) / 2;
  return {
    centerX: clamp(bounds.centerX, 0.5 - maxOffset, 0.5 + maxOffset),
    centerY: clamp(bounds.centerY, 0.5 - maxOffset, 0.5 + maxOffset),
    size,
  };
}

function computeObjectPicture(dso: Dso): ObjectPicture | null {
  const candidates = PICTURES.filter((picture) => isWithinRadius(dso, picture))
    .map((picture) => locateObject(dso, picture))
    .sort((first, second) => computeSizePx(second) - computeSizePx(first));
  const bounds =
    candidates.find(({ picture }) => dso.designations.includes(picture.subject)) ??
    candidates.find(isWithinNeighbourLimits);
  return bounds ? { picture: bounds.picture, crop: computeCrop(bounds) } : null;
}

/**
 * Returns the picture of `dso`, or else the picture of a neighbour that shows it in most detail,
 * with a square crop round the object. Returns `null` if no picture shows it well.
 */
export function findObjectPicture(dso: Dso): ObjectPicture | null {
  const override = CROP_OVERRIDES[dso.id];
  if (override === undefined) return computeObjectPicture(dso);
  if (override === null) return null;
  const { pictureId, ...crop } = override;
  const picture = PICTURES.find(({ id }) => id === pictureId);
  return picture ? { picture, crop } : null;
}
