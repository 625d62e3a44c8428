/** The six score factors. Each is 0 to 1, and higher is better. */
export interface ScoreFactors {
  alt: number;
  moonSep: number;
  moonIllum: number;
  skyBright: number;
  windowHours: number;
  season: number;
}

/** How well one object is placed on one night. */
export interface TargetScore {
  dsoId: string;
  /** Civil date of the night's evening. */
  date: string;
  /** Integer from 0 to 100. */
  score: number;
  factors: ScoreFactors;
  peakAltDeg: number;
  /** ISO 8601 instant of the upper transit nearest to solar midnight. */
  transit: string;
  /** Geometric usable hours, before the forecast is applied. */
  hoursInWindow: number;
}
