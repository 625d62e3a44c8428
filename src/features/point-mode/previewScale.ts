import type { Viewport } from "@/astronomy/projection";
import { DEGREES_PER_RADIAN } from "@/utils/math";

// expo-camera reports no field of view, so these describe a typical main camera, in 35 mm terms.
const FOCAL_LENGTH_MM = 26;
const SENSOR_LONG_SIDE_MM = 34.6;

/**
 * Returns the angle across the width of a portrait camera preview. The preview is cropped to fill
 * `viewport`, so on a phone its height shows the sensor's whole long side.
 */
export function computePreviewFovDeg({ width, height }: Viewport): number {
  const visibleWidthMm = (SENSOR_LONG_SIDE_MM * width) / height;
  return 2 * Math.atan(visibleWidthMm / (2 * FOCAL_LENGTH_MM)) * DEGREES_PER_RADIAN;
}
