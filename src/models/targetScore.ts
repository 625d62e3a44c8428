/** The six score factors. Each is 0 to 1, and higher is better. */
export interface ScoreFactors {
  alt: number;
  moonSep: number;
  moonIllum: number;
  skyBright: number;
  windowHours: number;
  season: number;
}

/**
 * - `usable`: above both the horizon profile and 20 degrees for some time.
 * - `tooLow`: clears the profile, but only below 20 degrees.
 * - `belowHorizon`: never clears the profile. A ranking leaves these out.
 */
export type TargetStatus = "usable" | "tooLow" | "belowHorizon";

/** How well one object is placed in the scored time: one night's window, or what is left of it. */
export interface TargetScore {
  dsoId: string;
  /** Civil date of the night's evening. */
  date: string;
  status: TargetStatus;
  /** Integer from 0 to 100. */
  score: number;
  factors: ScoreFactors;
  /** The greatest altitude in the scored time, obstructed or not. */
  peakAltDeg: number;
  /** The greatest altitude in the usable time; `null` without any. */
  usablePeakAltDeg: number | null;
  /** ISO 8601 instant of the upper transit nearest to solar midnight. */
  transit: string;
  /** `transit` in epoch milliseconds. */
  transitMs: number;
  /** Geometric usable hours, before the forecast is applied. */
  hoursInWindow: number;
  /** `hoursInWindow` less the time forecast as not clear. Unknown hours stay. */
  clearHours: number;
  /** Topocentric, at solar midnight. */
  moonSeparationDeg: number;
  /** The share, 0 to 1, of the usable time (without any, of the scored time) with the Moon up. */
  moonUpFraction: number;
  /** The Moon's illuminated fraction times `moonUpFraction`. */
  effectiveMoonIllumination: number;
}
