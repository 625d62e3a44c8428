import type { SavedFrame } from "@/models/frame";
import type { Rig } from "@/models/rig";

/** Returns a 400 mm refractor with an APS-C camera as the active rig, with `overrides` applied. */
export function createRig(overrides: Partial<Rig> = {}): Rig {
  return {
    id: "fra400",
    name: "FRA400",
    focalMm: 400,
    apertureMm: 72,
    reducer: 1,
    sensorWpx: 6248,
    sensorHpx: 4176,
    pixelUm: 3.76,
    isActive: true,
    ...overrides,
  };
}

export const SEESTAR_S50_OPTICS = {
  focalMm: 250,
  apertureMm: 50,
  sensorWpx: 1080,
  sensorHpx: 1920,
  pixelUm: 2.9,
};

/** Returns a single frame of M 31 on the rig of `createRig`, with `overrides` applied. */
export function createSavedFrame(overrides: Partial<SavedFrame> = {}): SavedFrame {
  return {
    id: "m31-frame",
    dsoId: "M 31",
    rigId: "fra400",
    rigName: "FRA400",
    widthArcmin: 201.92,
    heightArcmin: 134.96,
    centerRa: 10.6847,
    centerDec: 41.269,
    paDeg: 0,
    mosaicCols: 1,
    mosaicRows: 1,
    overlapPct: 20,
    savedAt: "2027-01-09T18:00:00.000Z",
    ...overrides,
  };
}
