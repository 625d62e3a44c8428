import type { DsoType } from "@/models/dso";

import { RED_PALETTE } from "./palettes";
import { useIsRedMode } from "./usePalette";

export interface ObjectColors {
  core: string;
  halo: string;
}

const GALAXY = { core: "#FFEBC8", halo: "#7FA6F5" };
const HYDROGEN = { core: "#FFB8C6", halo: "#E8466B" };
const YOUNG_STARS = { core: "#EAF2FF", halo: "#9FC3FF" };

/** The colours that each type has in photographs. */
const COLORS_BY_TYPE: Record<DsoType, ObjectColors> = {
  galaxy: GALAXY,
  "galaxy group": GALAXY,
  "emission nebula": HYDROGEN,
  nebula: HYDROGEN,
  "reflection nebula": { core: "#D6E8FF", halo: "#4F8DF7" },
  "dark nebula": { core: "#05060C", halo: "#B08A62" },
  "planetary nebula": { core: "#5FE3DA", halo: "#FF7A66" },
  "supernova remnant": { core: "#6FC8F0", halo: "#F2607A" },
  "open cluster": YOUNG_STARS,
  "globular cluster": { core: "#FFF6DC", halo: "#F0BE6A" },
  "star cloud": { core: "#FFF1D2", halo: "#D8B98A" },
  asterism: YOUNG_STARS,
};

const RED_COLORS = { core: RED_PALETTE.title, halo: RED_PALETTE.moonLit };

export function useObjectColors(type: DsoType): ObjectColors {
  return useIsRedMode() ? RED_COLORS : COLORS_BY_TYPE[type];
}
