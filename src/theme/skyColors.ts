/** Colours that the renderer draws. In red mode its shaders convert each of them to red. */
export const skyColors = {
  outline: "#02050E",
  constellationLine: "#D9A84E",
  constellationLabel: "#E0BC78",
  starLabel: "#FFF6D6",
  deepSky: "#9FD4FF",
  selection: "#F2C261",
  compass: "#E8B95F",
  horizontalGrid: "#7FD6B0",
  equatorialGrid: "#8FAEFF",
  skyline: "#D9A84E",
  nightGround: "#03060D",
  nightGroundHaze: "#0F1A36",
  dayGround: "#0A1716",
  dayGroundHaze: "#2B4B55",
  blueStar: "#A3BFFF",
  whiteStar: "#FFFFFF",
  redStar: "#FFB36E",
  bodies: {
    Sun: "#FFF3D1",
    Moon: "#F4F1E8",
    Mercury: "#E8DCCB",
    Venus: "#FFFBEA",
    Mars: "#FFA477",
    Jupiter: "#FFEBCB",
    Saturn: "#F7E0A8",
    Uranus: "#B8F0F0",
    Neptune: "#9DB8FF",
  },
} as const;

export interface AtmosphereColors {
  sunAltDeg: number;
  zenith: string;
  horizon: string;
  /** Added near the horizon on the Sun's side. */
  glow: string;
}

/** Sorted by the Sun's altitude. The day sky is dark enough to keep labels legible. */
export const atmosphereColors: readonly AtmosphereColors[] = [
  { sunAltDeg: -18, zenith: "#050A1E", horizon: "#1B2B58", glow: "#000000" },
  { sunAltDeg: -12, zenith: "#07102C", horizon: "#1D3164", glow: "#2A2320" },
  { sunAltDeg: -6, zenith: "#0C1D4A", horizon: "#434F8C", glow: "#D0621A" },
  { sunAltDeg: -1, zenith: "#15346F", horizon: "#8482AC", glow: "#FF8A1E" },
  { sunAltDeg: 5, zenith: "#174487", horizon: "#5681B8", glow: "#C98A3A" },
  { sunAltDeg: 15, zenith: "#12428C", horizon: "#4783C4", glow: "#1C1A12" },
];
