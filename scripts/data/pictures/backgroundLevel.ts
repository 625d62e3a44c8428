import sharp from "sharp";

/** Small enough for faint stars to merge into the background, as they do in a wide view. */
const SAMPLE_SIDE_PX = 64;
const CHANNEL_COUNT = 3;

/** The sampled ring, in fractions of half the picture's side. */
const MIN_RING_RADIUS = 0.75;
const MAX_RING_RADIUS = 0.95;

/** Returns the median of the brightest channel, 0 to 1, in a ring near the edge of `jpeg`. */
export async function measureBackgroundLevel(jpeg: Buffer): Promise<number> {
  const pixels = await sharp(jpeg).resize(SAMPLE_SIDE_PX).raw().toBuffer();
  const halfSidePx = SAMPLE_SIDE_PX / 2;
  const levels: number[] = [];
  for (let row = 0; row < SAMPLE_SIDE_PX; row++) {
    for (let column = 0; column < SAMPLE_SIDE_PX; column++) {
      const radius = Math.hypot(column + 0.5 - halfSidePx, row + 0.5 - halfSidePx) / halfSidePx;
      if (radius < MIN_RING_RADIUS || radius > MAX_RING_RADIUS) continue;
      const index = (row * SAMPLE_SIDE_PX + column) * CHANNEL_COUNT;
      levels.push(Math.max(...pixels.subarray(index, index + CHANNEL_COUNT)) / 255);
    }
  }
  return levels.sort((a, b) => a - b)[Math.floor(levels.length / 2)];
}
