import { RADIANS_PER_DEGREE } from "@/utils/math";

// The model of Krisciunas and Schaefer (1991), PASP 103, 1033. Luminance is in nanolamberts, in
// which light sources add linearly.

/** V-band extinction of a lowland site. The paper's 0.172 is for Mauna Kea. */
const EXTINCTION_MAG_PER_AIRMASS = 0.3;

export interface MoonlightGeometry {
  /** 0 at full Moon, 180 at new Moon. */
  phaseAngleDeg: number;
  moonAltDeg: number;
  targetAltDeg: number;
  separationDeg: number;
}

export function convertMagArcsec2ToNanolamberts(magArcsec2: number): number {
  return 34.08 * Math.exp(20.7233 - 0.92104 * magArcsec2);
}

/** Returns the fraction of light that passes through the atmosphere at `altDeg`. */
function computeTransmission(altDeg: number): number {
  const airmass = 1 / Math.sqrt(1 - 0.96 * Math.cos(altDeg * RADIANS_PER_DEGREE) ** 2);
  return 10 ** (-0.4 * EXTINCTION_MAG_PER_AIRMASS * airmass);
}

/** Returns the luminance that scattered moonlight adds to the sky at the target. */
export function computeMoonlightNanolamberts(geometry: MoonlightGeometry): number {
  const { phaseAngleDeg, moonAltDeg, targetAltDeg, separationDeg } = geometry;
  const illuminance = 10 ** (-0.4 * (3.84 + 0.026 * phaseAngleDeg + 4e-9 * phaseAngleDeg ** 4));
  const rayleighScattering =
    10 ** 5.36 * (1.06 + Math.cos(separationDeg * RADIANS_PER_DEGREE) ** 2);
  const mieScattering = 10 ** (6.15 - separationDeg / 40);
  return (
    (rayleighScattering + mieScattering) *
    illuminance *
    computeTransmission(moonAltDeg) *
    (1 - computeTransmission(targetAltDeg))
  );
}
