import type { Page } from "@playwright/test";
import sharp from "sharp";

import type { TouchPoint } from "./touch";

export interface Pixel extends TouchPoint {
  red: number;
  green: number;
  blue: number;
}

/** Returns the pixels of a square of the page, row by row. */
export async function readPixels(
  page: Page,
  center: TouchPoint,
  halfSize: number,
): Promise<Pixel[]> {
  const size = 2 * halfSize;
  const clip = {
    x: Math.round(center.x) - halfSize,
    y: Math.round(center.y) - halfSize,
    width: size,
    height: size,
  };
  const bytes = await sharp(await page.screenshot({ clip }))
    .removeAlpha()
    .raw()
    .toBuffer();
  return Array.from({ length: size * size }, (_, index) => ({
    x: clip.x + (index % size) + 0.5,
    y: clip.y + Math.floor(index / size) + 0.5,
    red: bytes[index * 3],
    green: bytes[index * 3 + 1],
    blue: bytes[index * 3 + 2],
  }));
}

export function computeCentroid(points: TouchPoint[]): TouchPoint {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}
