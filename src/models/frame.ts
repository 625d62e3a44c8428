/** A camera frame or mosaic placed on the sky. */
export interface Frame {
  id: string;
  dsoId: string;
  rigId: string;
  /** J2000 right ascension in degrees. */
  centerRa: number;
  /** J2000 declination in degrees. */
  centerDec: number;
  /** Direction of the frame's top edge, 0 to 360 degrees east of north. */
  paDeg: number;
  mosaicCols: number;
  mosaicRows: number;
  overlapPct: number;
}
