/** A telescope, reducer and camera combination. */
export interface Rig {
  id: string;
  name: string;
  focalMm: number;
  apertureMm: number;
  /** Focal length multiplier: below 1 for a reducer, above 1 for a Barlow lens. */
  reducer: number;
  sensorWpx: number;
  sensorHpx: number;
  pixelUm: number;
  isActive: boolean;
}

export interface FieldOfView {
  widthArcmin: number;
  heightArcmin: number;
}
