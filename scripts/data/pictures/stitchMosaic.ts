import sharp, { type Sharp } from "sharp";

import { computeSeparationDeg, convertEquatorialToVector } from "@/astronomy/frames";
import { createPictureProjection, type PictureProjection } from "@/astronomy/pictureProjection";
import { projectToTangentPlane, unprojectFromTangentPlane } from "@/astronomy/tangentPlane";
import type { Vector } from "@/astronomy/vector";
import type { EquatorialPosition } from "@/models/coordinates";
import type { PictureCorners } from "@/models/picture";
import { clamp, interpolateLinear } from "@/utils/math";

import { computeMeanPosition, openSourceImage, type SourceImage } from "./sourceImages";

const CHANNEL_COUNT = 3;
const MAX_SIDE_PX = 2048;

/** Extends each tile, to close the gaps that the rounding of corner coordinates leaves. */
const TILE_MARGIN_PX = 2;

interface SkyImage {
  image: Sharp;
  corners: PictureCorners;
}

interface Tile {
  pixels: Uint8Array;
  sidePx: number;
  projectDirection: PictureProjection;
}

/** A square on the tangent plane at `center`, north up and east left. */
interface MosaicFrame {
  center: EquatorialPosition;
  sideDeg: number;
  sidePx: number;
}

function computeMosaicFrame(images: SourceImage[]): MosaicFrame {
  const corners = images.flatMap((image) => image.corners);
  const center = computeMeanPosition(corners);
  const offsetsDeg = corners
    .flatMap((corner) => projectToTangentPlane(center, corner) ?? [])
    .flatMap(({ eastDeg, northDeg }) => [Math.abs(eastDeg), Math.abs(northDeg)]);
  const sideDeg = 2 * Math.max(...offsetsDeg);
  const pixelsPerDegree = images[0].widthPx / computeSeparationDeg(corners[0], corners[1]);
  return { center, sideDeg, sidePx: Math.min(MAX_SIDE_PX, Math.round(sideDeg * pixelsPerDegree)) };
}

/** `x` and `y` are fractions of the frame's side from its top-left corner. */
function unprojectFromFrame(frame: MosaicFrame, x: number, y: number): EquatorialPosition {
  return unprojectFromTangentPlane(frame.center, {
    eastDeg: (0.5 - x) * frame.sideDeg,
    northDeg: (0.5 - y) * frame.sideDeg,
  });
}

function sampleBilinear(
  { pixels, sidePx }: Tile,
  column: number,
  row: number,
  channel: number,
): number {
  const left = clamp(Math.floor(column), 0, sidePx - 2);
  const top = clamp(Math.floor(row), 0, sidePx - 2);
  const [upperValue, lowerValue] = [top, top + 1].map((rowIndex) => {
    const index = (rowIndex * sidePx + left) * CHANNEL_COUNT + channel;
    return interpolateLinear(
      pixels[index],
      pixels[index + CHANNEL_COUNT],
      clamp(column - left, 0, 1),
    );
  });
  return interpolateLinear(upperValue, lowerValue, clamp(row - top, 0, 1));
}

/** Keeps the brighter value in `pixel`, which hides the faded edges of overlapping tiles. */
function blendTile(tile: Tile, direction: Vector, pixel: Uint8ClampedArray): void {
  const { x, y } = tile.projectDirection(direction);
  const maxOffset = 0.5 + TILE_MARGIN_PX / tile.sidePx;
  if (Math.abs(x - 0.5) > maxOffset || Math.abs(y - 0.5) > maxOffset) return;
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const value = sampleBilinear(tile, x * tile.sidePx - 0.5, y * tile.sidePx - 0.5, channel);
    pixel[channel] = Math.max(pixel[channel], value);
  }
}

function renderMosaic(frame: MosaicFrame, tiles: Tile[]): Sharp {
  const { sidePx } = frame;
  const pixels = new Uint8ClampedArray(sidePx * sidePx * CHANNEL_COUNT);
  for (let row = 0; row < sidePx; row++) {
    for (let column = 0; column < sidePx; column++) {
      const position = unprojectFromFrame(frame, (column + 0.5) / sidePx, (row + 0.5) / sidePx);
      const direction = convertEquatorialToVector(position);
      const index = (row * sidePx + column) * CHANNEL_COUNT;
      const pixel = pixels.subarray(index, index + CHANNEL_COUNT);
      for (const tile of tiles) blendTile(tile, direction, pixel);
    }
  }
  return sharp(pixels, { raw: { width: sidePx, height: sidePx, channels: CHANNEL_COUNT } });
}

/**
 * Reprojects the tiles of one photograph into a single image. Separate tiles could not give a
 * thumbnail of the whole object, and their feathered edges would show as seams on the sky.
 */
export async function stitchMosaic(
  sourceDirectory: string,
  images: SourceImage[],
): Promise<SkyImage> {
  const frame = computeMosaicFrame(images);
  const tiles = await Promise.all(
    images.map(async (image) => ({
      pixels: await openSourceImage(sourceDirectory, image).raw().toBuffer(),
      sidePx: image.widthPx,
      projectDirection: createPictureProjection(image.corners),
    })),
  );
  return {
    image: renderMosaic(frame, tiles),
    corners: [
      unprojectFromFrame(frame, 0, 1),
      unprojectFromFrame(frame, 1, 1),
      unprojectFromFrame(frame, 1, 0),
      unprojectFromFrame(frame, 0, 0),
    ],
  };
}
