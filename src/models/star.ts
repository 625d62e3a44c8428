import type { EquatorialPosition } from "./coordinates";

/** The faintest magnitude among the Hipparcos stars, which are loaded for the whole sky at once. */
export const DOME_LIMITING_MAG = 8;

/** The faintest magnitude among the Tycho-2 stars, which are loaded one field at a time. */
export const FIELD_LIMITING_MAG = 11;

/** The B−V colour index of a white star, used where the catalogue has none. */
export const NEUTRAL_COLOR_INDEX = 0.4;

export interface Star extends EquatorialPosition {
  id: number;
  mag: number;
  /** B−V, from about -0.3 (blue) to 2 (red). */
  colorIndex: number;
  /** True for a star that `StarChart.domeStars` also contains. */
  isDomeStar: boolean;
}

export interface NamedStar extends EquatorialPosition {
  /** Hipparcos number. */
  id: number;
  name: string;
  mag: number;
  /** Full IAU name, such as "Canis Major". */
  constellation: string;
}

/** `PACKED_STAR_STRIDE` values per star: J2000 unit vector, magnitude and B−V. */
export type PackedStars = Float32Array;
export const PACKED_STAR_STRIDE = 5;

/** A constellation's stick figure. The position is the anchor of its label. */
export interface Constellation extends EquatorialPosition {
  name: string;
  /** Prominence, from 1 (best known) to 3. */
  rank: number;
  lines: EquatorialPosition[][];
}

export interface StarChart {
  domeStars: PackedStars;
  /** Brightest first. */
  namedStars: NamedStar[];
  /** Most prominent first. */
  constellations: Constellation[];
}
