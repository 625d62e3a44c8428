import type { FieldOfView, Rig } from "@/models/rig";

/** The fields of a rig that determine its field of view and image scale. */
export type Optics = Pick<Rig, "focalMm" | "reducer" | "sensorWpx" | "sensorHpx" | "pixelUm">;

/** Rounded as in the customary formula, so that results equal those of other calculators. */
const ARCMIN_PER_RADIAN = 3438;
const ARCSEC_PER_MILLIRADIAN = 206.265;
const UM_PER_MM = 1000;

function computeEffectiveFocalMm(rig: Pick<Rig, "focalMm" | "reducer">): number {
  return rig.focalMm * rig.reducer;
}

/**
 * Returns the nominal field, 3438 × sensor size ÷ effective focal length. It is the size of the
 * sensor on the tangent plane, and is the field that Gear shows and that frames store.
 */
export function computeFieldOfView(optics: Optics): FieldOfView {
  const arcminPerPixel =
    (ARCMIN_PER_RADIAN * optics.pixelUm) / UM_PER_MM / computeEffectiveFocalMm(optics);
  return {
    widthArcmin: optics.sensorWpx * arcminPerPixel,
    heightArcmin: optics.sensorHpx * arcminPerPixel,
  };
}

/** Returns arcseconds per pixel. */
export function computeImageScale(rig: Pick<Rig, "focalMm" | "reducer" | "pixelUm">): number {
  return (ARCSEC_PER_MILLIRADIAN * rig.pixelUm) / computeEffectiveFocalMm(rig);
}

export function computeFocalRatio(rig: Pick<Rig, "focalMm" | "reducer" | "apertureMm">): number {
  return computeEffectiveFocalMm(rig) / rig.apertureMm;
}
