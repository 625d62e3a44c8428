import type { DsoType } from "@/models/dso";

import { RED_PALETTE } from "./palettes";
import { useIsRedMode } from "./usePalette";

export interface ObjectColors {
  core: string;
  /** Also the colour of the outline and the hatching. */
  halo: string;
}

const GALAXY = { core: "#FFEBC8", halo: "#7FA6F5" };
const HYDROGEN = { core: "#E8365F", halo: "#FF7C99" };
const YOUNG_STARS = { core: "#EAF2FF", halo: "#9FC3FF" };

/** Each type has a colour close to the one that it has in photographs. */
const COLORS_BY_TYPE: Record<DsoType, ObjectColors> = {
  galaxy: GALAXY,
  "galaxy group": GALAXY,
  "emission nebula": HYDROGEN,
  nebula: HYDROGEN,
  "reflection nebula": { core: "#3F7DF0", halo: "#8FB9FF" },
  "dark nebula": { core: "#05060C", halo: "#B08A62" },
  "planetary nebula": { core: "#22B8B4", halo: "#7FEDE3" },
  "supernova remnant": { core: "#C94BA8", halo: "#F79AD6" },
  "open cluster": YOUNG_STARS,
  "globular cluster": { core: "#FFF6DC", halo: "#F0BE6A" },
  "star cloud": { core: "#FFF1D2", halo: "#D8B98A" },
  asterism: YOUNG_STARS,
};

const RED_COLORS = { core: RED_PALETTE.title, halo: RED_PALETTE.moonLit };
/** A dim fill keeps the hatching visible in one hue. */
const RED_NEBULA = { core: RED_PALETTE.muted, halo: RED_PALETTE.title };

const RED_COLORS_BY_TYPE: Partial<Record<DsoType, ObjectColors>> = {
  "emission nebula": RED_NEBULA,
  nebula: RED_NEBULA,
  "reflection nebula": RED_NEBULA,
  "dark nebula": { core: RED_PALETTE.space, halo: RED_PALETTE.moonLit },
  "planetary nebula": RED_NEBULA,
  "supernova remnant": RED_NEBULA,
};

export function useObjectColors(type: DsoType): ObjectColors {
  return useIsRedMode() ? (RED_COLORS_BY_TYPE[type] ?? RED_COLORS) : COLORS_BY_TYPE[type];
}

export const STAR_TINTS = ["blue", "white", "orange"] as const;
export type StarTint = (typeof STAR_TINTS)[number];

const STAR_COLORS: Record<StarTint, string> = {
  blue: "#B4CCFF",
  white: "#FFF8E6",
  orange: "#FFC58F",
};

export function useStarColor(tint: StarTint): string {
  return useIsRedMode() ? RED_PALETTE.value : STAR_COLORS[tint];
}
