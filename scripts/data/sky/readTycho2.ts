import { readFileSync } from "node:fs";
import path from "node:path";

import { convertVectorToEquatorial } from "@/astronomy/frames";
import { FIELD_LIMITING_MAG, NEUTRAL_COLOR_INDEX, type Star } from "@/models/star";

const INDEX_PATH =
  "astrometry-data-tycho2-07-littleendian/usr/share/astrometry/index-tycho2-07.littleendian.fits";
const STAR_COUNT = 1_871_011;
/** Seven little-endian doubles: minimum xyz, maximum xyz and scale. */
const RANGE_OFFSET = 108_823_680;
/** Little-endian uint32 xyz triples. A component is value / scale + minimum. */
const POSITIONS_OFFSET = 108_829_440;
/** Big-endian float32 magnitudes, 0 where unknown. */
const MAGNITUDES_OFFSET = 133_159_680;

/** Reads the Tycho-2 stars to `FIELD_LIMITING_MAG` from an astrometry.net index file. */
export function readTycho2Stars(sourceDirectory: string): Star[] {
  const file = readFileSync(path.join(sourceDirectory, INDEX_PATH));
  const minimums = [0, 1, 2].map((axis) => file.readDoubleLE(RANGE_OFFSET + axis * 8));
  const scale = file.readDoubleLE(RANGE_OFFSET + 6 * 8);

  const stars: Star[] = [];
  for (let id = 0; id < STAR_COUNT; id++) {
    const mag = file.readFloatBE(MAGNITUDES_OFFSET + id * 4);
    if (mag === 0 || mag > FIELD_LIMITING_MAG) continue;
    const [x, y, z] = minimums.map(
      (minimum, axis) => file.readUInt32LE(POSITIONS_OFFSET + id * 12 + axis * 4) / scale + minimum,
    );
    const position = convertVectorToEquatorial({ x, y, z });
    stars.push({ id, ...position, mag, colorIndex: NEUTRAL_COLOR_INDEX, isDomeStar: false });
  }
  return stars;
}
