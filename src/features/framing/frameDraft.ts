import type { Dso } from "@/models/dso";
import type { SavedFrame } from "@/models/frame";
import type { Rig } from "@/models/rig";
import { DEFAULT_OVERLAP_PCT, SINGLE_PANEL_GRID } from "@/planning/mosaic";
import { computeFieldOfView } from "@/planning/optics";

export type FrameDraft = Omit<SavedFrame, "savedAt">;

/** What a frame keeps of its rig. */
export type RigField = Pick<FrameDraft, "rigId" | "rigName" | "widthArcmin" | "heightArcmin">;

/** The precision of a field size in an export. */
const FIELD_TOLERANCE_ARCMIN = 0.01;

export function createRigField(rig: Rig): RigField {
  return { rigId: rig.id, rigName: rig.name, ...computeFieldOfView(rig) };
}

/** Returns a single frame centred on `dso`, with north at its top. */
export function createFrameDraft(id: string, dso: Dso, rig: Rig): FrameDraft {
  return {
    id,
    dsoId: dso.id,
    ...createRigField(rig),
    centerRa: dso.raDeg,
    centerDec: dso.decDeg,
    paDeg: 0,
    ...SINGLE_PANEL_GRID,
    overlapPct: DEFAULT_OVERLAP_PCT,
  };
}

/** Returns the rig of `field`, unless it has been deleted or now has another field of view. */
export function findMatchingRig(field: RigField, rigs: readonly Rig[]): Rig | undefined {
  return rigs.find((rig) => {
    const { widthArcmin, heightArcmin } = computeFieldOfView(rig);
    return (
      rig.id === field.rigId &&
      Math.abs(widthArcmin - field.widthArcmin) < FIELD_TOLERANCE_ARCMIN &&
      Math.abs(heightArcmin - field.heightArcmin) < FIELD_TOLERANCE_ARCMIN
    );
  });
}

const EDITABLE_KEYS = [
  "rigId",
  "widthArcmin",
  "heightArcmin",
  "centerRa",
  "centerDec",
  "paDeg",
  "mosaicCols",
  "mosaicRows",
  "overlapPct",
] as const;

export function areDraftsEqual(a: FrameDraft, b: FrameDraft): boolean {
  return EDITABLE_KEYS.every((key) => a[key] === b[key]);
}
