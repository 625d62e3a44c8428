/** Appends `opacity` (0 to 1) to a "#RRGGBB" colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, "0")
  );
}

const WHITE = "#FFFFFF";
const GOLD = "#D9A84E";

export const NAVY_PALETTE = {
  background: "#030816",
  backgroundEnd: "#071225",
  surface: "#0B1630",
  /** Behind photographs, which fade to black. */
  space: "#000000",
  glass: applyOpacity("#050C1E", 0.86),
  scrim: applyOpacity("#000000", 0.6),

  card: applyOpacity(WHITE, 0.05),
  border: applyOpacity(WHITE, 0.08),
  controlBorder: applyOpacity(WHITE, 0.13),
  track: applyOpacity(WHITE, 0.12),

  accent: GOLD,
  onAccent: "#030816",
  leadCard: applyOpacity(GOLD, 0.07),
  accentFill: applyOpacity(GOLD, 0.16),
  accentBorder: applyOpacity(GOLD, 0.3),

  title: WHITE,
  value: "#FFF6D6",
  body: "#C0C6D4",
  secondary: "#A8AFBF",

  good: "#4ADE80",
  caution: "#EF9F27",
  bad: "#FF7878",
  deepSky: "#9FD4FF",

  daySky: "#34528F",
  civilSky: "#273F78",
  nauticalSky: "#1A2C5E",
  astronomicalSky: "#0F1D47",
  nightSky: "#04091C",
  moonLit: "#E9E5D8",
  moonShadow: "#252D42",
  cloud: "#9AA5BF",
  /** Chart marks of secondary importance, such as moonlit hours. */
  muted: "#4C5876",
};

export type Palette = typeof NAVY_PALETTE;
export type ColorName = keyof Palette;

const RED = "#FF2A1A";

/** Preserves dark adaptation. Its surfaces are near black, so that red text keeps 4.5:1 contrast. */
export const RED_PALETTE: Palette = {
  background: "#000000",
  backgroundEnd: "#050000",
  surface: "#0C0000",
  space: "#000000",
  glass: applyOpacity("#050000", 0.9),
  scrim: applyOpacity("#000000", 0.7),

  card: applyOpacity(RED, 0.05),
  border: applyOpacity(RED, 0.2),
  controlBorder: applyOpacity(RED, 0.3),
  track: applyOpacity(RED, 0.22),

  accent: RED,
  onAccent: "#000000",
  leadCard: applyOpacity(RED, 0.07),
  accentFill: applyOpacity(RED, 0.14),
  accentBorder: applyOpacity(RED, 0.45),

  title: "#FF3B2A",
  value: "#FF3B2A",
  body: RED,
  secondary: "#F52214",

  good: "#FF3B2A",
  caution: RED,
  bad: "#F52214",
  deepSky: RED,

  daySky: "#400503",
  civilSky: "#320402",
  nauticalSky: "#240201",
  astronomicalSky: "#170100",
  nightSky: "#030000",
  moonLit: "#D92214",
  moonShadow: "#2A0302",
  cloud: "#A3160C",
  muted: "#6B0D07",
};

/** SVG `feColorMatrix` values that move a picture's brightness into the red channel. */
export const RED_COLOR_MATRIX = "0.45 0.35 0.2 0 0  0 0 0 0 0  0 0 0 0 0  0 0 0 1 0";
