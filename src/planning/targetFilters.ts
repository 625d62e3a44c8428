import type { Dso, DsoType } from "@/models/dso";
import type { FieldOfView } from "@/models/rig";
import type { TargetScore } from "@/models/targetScore";

import { fitsFieldOfView } from "./rigFit";
import { computeTargetVerdicts, type VerdictContext, type Verdicts } from "./verdicts";

export type TypeGroup =
  "galaxy" | "emission" | "reflection" | "dark" | "planetary" | "remnant" | "globular" | "open";

export const TYPE_GROUPS: Record<DsoType, TypeGroup> = {
  galaxy: "galaxy",
  "galaxy group": "galaxy",
  "emission nebula": "emission",
  nebula: "emission",
  "reflection nebula": "reflection",
  "dark nebula": "dark",
  "planetary nebula": "planetary",
  "supernova remnant": "remnant",
  "globular cluster": "globular",
  "open cluster": "open",
  "star cloud": "open",
  asterism: "open",
};

/** The filters for subscribers. `null` accepts everything. */
export interface AdvancedFilters {
  maxMag: number | null;
  maxSurfaceBrightness: number | null;
  constellation: string | null;
  goodBand: keyof Verdicts | null;
}

export interface TargetFilters extends AdvancedFilters {
  /** Empty accepts every type. */
  typeGroups: readonly TypeGroup[];
  minSizeArcmin: number | null;
  mustFitRig: boolean;
}

export const NO_ADVANCED_FILTERS: AdvancedFilters = {
  maxMag: null,
  maxSurfaceBrightness: null,
  constellation: null,
  goodBand: null,
};

export const NO_FILTERS: TargetFilters = {
  ...NO_ADVANCED_FILTERS,
  typeGroups: [],
  minSizeArcmin: null,
  mustFitRig: false,
};

export interface FilterContext {
  /** The active rig's field, if there is one. */
  fieldOfView: FieldOfView | undefined;
  verdictContext: VerdictContext;
}

/** An unknown `value` fails any limit, since nothing shows that it is bright enough. */
function isWithinLimit(value: number | undefined, limit: number | null): boolean {
  return limit === null || (value !== undefined && value <= limit);
}

export function matchesFilters(
  dso: Dso,
  score: TargetScore,
  filters: TargetFilters,
  { fieldOfView, verdictContext }: FilterContext,
): boolean {
  const { typeGroups, minSizeArcmin, mustFitRig, constellation, goodBand } = filters;
  return (
    (typeGroups.length === 0 || typeGroups.includes(TYPE_GROUPS[dso.type])) &&
    dso.majArcmin >= (minSizeArcmin ?? 0) &&
    (!mustFitRig || !fieldOfView || fitsFieldOfView(dso, fieldOfView)) &&
    isWithinLimit(dso.mag, filters.maxMag) &&
    isWithinLimit(dso.surfaceBrightnessMagArcsec2, filters.maxSurfaceBrightness) &&
    (constellation === null || dso.constellation === constellation) &&
    (goodBand === null ||
      computeTargetVerdicts(dso, score, verdictContext)[goodBand].rating === "good")
  );
}
