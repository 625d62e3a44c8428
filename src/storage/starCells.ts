import { convertEquatorialToVector } from "@/astronomy/frames";
import type { EquatorialPosition } from "@/models/coordinates";
import { NEUTRAL_COLOR_INDEX, type Star } from "@/models/star";
import { clamp, DEGREES_PER_RADIAN, normalizeDegrees, RADIANS_PER_DEGREE } from "@/utils/math";

// Field stars are stored as one blob per 5° × 5° cell of right ascension and declination, brightest
// first. A record is two little-endian uint16 offsets from the cell's corner (0.27″ per unit), a
// uint8 magnitude and a uint8 colour index.

const CELL_SIZE_DEG = 5;
const COLUMN_COUNT = 360 / CELL_SIZE_DEG;
const ROW_COUNT = 180 / CELL_SIZE_DEG;
const RECORD_BYTE_COUNT = 6;
const DEGREES_PER_UNIT = CELL_SIZE_DEG / 0xffff;
const MINIMUM_MAG = -1.5;
const MAG_UNITS_PER_MAG = 20;
const MINIMUM_COLOR_INDEX = -0.5;
const COLOR_UNITS_PER_MAG = 50;
/** The colour byte of a Tycho-2 star: the source has no colours. */
const TYCHO_COLOR_BYTE = 0xff;
const STAR_IDS_PER_CELL = 10_000;

function getRowIndex(decDeg: number): number {
  return clamp(Math.floor((decDeg + 90) / CELL_SIZE_DEG), 0, ROW_COUNT - 1);
}

function getCellCorner(cellIndex: number): EquatorialPosition {
  return {
    raDeg: (cellIndex % COLUMN_COUNT) * CELL_SIZE_DEG,
    decDeg: Math.floor(cellIndex / COLUMN_COUNT) * CELL_SIZE_DEG - 90,
  };
}

export function getCellIndex({ raDeg, decDeg }: EquatorialPosition): number {
  return getRowIndex(decDeg) * COLUMN_COUNT + Math.floor(normalizeDegrees(raDeg) / CELL_SIZE_DEG);
}

/** Returns the half-extent in right ascension of a circle, which is 180° if it contains a pole. */
function computeRaHalfExtentDeg(decDeg: number, radiusDeg: number): number {
  if (Math.abs(decDeg) + radiusDeg >= 90) return 180;
  const sine = Math.sin(radiusDeg * RADIANS_PER_DEGREE) / Math.cos(decDeg * RADIANS_PER_DEGREE);
  return Math.asin(sine) * DEGREES_PER_RADIAN;
}

/** Returns the indexes of the cells that the bounding box of a circle touches. */
export function listCellIndexes(center: EquatorialPosition, radiusDeg: number): number[] {
  const halfExtentDeg = computeRaHalfExtentDeg(center.decDeg, radiusDeg);
  const startRaDeg = normalizeDegrees(center.raDeg - halfExtentDeg);
  const firstColumn = Math.floor(startRaDeg / CELL_SIZE_DEG);
  const lastColumn = Math.min(
    Math.floor((startRaDeg + 2 * halfExtentDeg) / CELL_SIZE_DEG),
    firstColumn + COLUMN_COUNT - 1,
  );
  const lastRow = getRowIndex(center.decDeg + radiusDeg);

  const cellIndexes: number[] = [];
  for (let row = getRowIndex(center.decDeg - radiusDeg); row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      cellIndexes.push(row * COLUMN_COUNT + (column % COLUMN_COUNT));
    }
  }
  return cellIndexes;
}

/** Encodes `stars`, which must lie in the cell and be sorted brightest first. */
export function encodeCell(cellIndex: number, stars: readonly Omit<Star, "id">[]): Uint8Array {
  const corner = getCellCorner(cellIndex);
  const records = new DataView(new ArrayBuffer(stars.length * RECORD_BYTE_COUNT));
  stars.forEach((star, starIndex) => {
    const offset = starIndex * RECORD_BYTE_COUNT;
    const colorUnits = Math.round((star.colorIndex - MINIMUM_COLOR_INDEX) * COLOR_UNITS_PER_MAG);
    records.setUint16(offset, Math.round((star.raDeg - corner.raDeg) / DEGREES_PER_UNIT), true);
    records.setUint16(
      offset + 2,
      Math.round((star.decDeg - corner.decDeg) / DEGREES_PER_UNIT),
      true,
    );
    records.setUint8(offset + 4, Math.round((star.mag - MINIMUM_MAG) * MAG_UNITS_PER_MAG));
    records.setUint8(
      offset + 5,
      star.isDomeStar ? clamp(colorUnits, 0, TYCHO_COLOR_BYTE - 1) : TYCHO_COLOR_BYTE,
    );
  });
  return new Uint8Array(records.buffer);
}

/** Decodes the stars of a cell down to `limitingMag`, brightest first. */
export function decodeCell(cellIndex: number, bytes: Uint8Array, limitingMag: number): Star[] {
  const corner = getCellCorner(cellIndex);
  const stars: Star[] = [];
  for (let offset = 0; offset < bytes.length; offset += RECORD_BYTE_COUNT) {
    const mag = bytes[offset + 4] / MAG_UNITS_PER_MAG + MINIMUM_MAG;
    if (mag > limitingMag) break;
    const colorByte = bytes[offset + 5];
    const isDomeStar = colorByte !== TYCHO_COLOR_BYTE;
    stars.push({
      id: cellIndex * STAR_IDS_PER_CELL + stars.length,
      raDeg: corner.raDeg + (bytes[offset] | (bytes[offset + 1] << 8)) * DEGREES_PER_UNIT,
      decDeg: corner.decDeg + (bytes[offset + 2] | (bytes[offset + 3] << 8)) * DEGREES_PER_UNIT,
      mag,
      colorIndex: isDomeStar
        ? colorByte / COLOR_UNITS_PER_MAG + MINIMUM_COLOR_INDEX
        : NEUTRAL_COLOR_INDEX,
      isDomeStar,
    });
  }
  return stars;
}

/** Returns the values of `stars` in the layout of `PackedStars`. */
export function packStars(stars: readonly Star[]): number[] {
  return stars.flatMap((star) => {
    const { x, y, z } = convertEquatorialToVector(star);
    return [x, y, z, star.mag, star.colorIndex];
  });
}
