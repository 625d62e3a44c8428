import type { FieldOfView } from "./rig";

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

/** A stored frame. It keeps its rig's name and field size, so that it outlives the rig. */
export interface SavedFrame extends Frame, FieldOfView {
  rigName: string;
  /** ISO 8601 instant in UTC. */
  savedAt: string;
}
