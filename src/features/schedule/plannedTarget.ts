import type { ExportTarget } from "@/formats/exports/target";
import type { Dso } from "@/models/dso";
import type { SavedFrame } from "@/models/frame";
import type { Project } from "@/models/project";
import type { Rig } from "@/models/rig";
import type { ScheduleBlock } from "@/models/schedule";
import { DEFAULT_OVERLAP_PCT, SINGLE_PANEL_GRID } from "@/planning/mosaic";
import type { ScheduleTarget } from "@/planning/nightSchedule";
import { computeFieldOfView } from "@/planning/optics";
import type { ColorName } from "@/theme/palettes";

const TARGET_COLORS: readonly ColorName[] = ["accent", "deepSky"];

/** Its position is the centre of `frame` where there is one, because the telescope points there. */
export interface PlannedTarget extends ScheduleTarget {
  dso: Dso;
  frame: SavedFrame | undefined;
}

export interface PlannedBlock extends PlannedTarget, ScheduleBlock {
  color: ColorName;
}

/** Pairs `dso` with the frame of its open project, or else with its most recently saved frame. */
export function createPlannedTarget(
  dso: Dso,
  frames: readonly SavedFrame[],
  projects: readonly Project[],
): PlannedTarget {
  const ownFrames = frames.filter(({ dsoId }) => dsoId === dso.id);
  const frame =
    ownFrames.find(({ id }) =>
      projects.some((project) => project.frameId === id && !project.finishedAt),
    ) ?? ownFrames.at(0);
  return {
    dsoId: dso.id,
    raDeg: frame?.centerRa ?? dso.raDeg,
    decDeg: frame?.centerDec ?? dso.decDeg,
    dso,
    frame,
  };
}

/** Joins each block to its target. A block whose target is not in `targets` is left out. */
export function createPlannedBlocks(
  blocks: readonly ScheduleBlock[],
  targets: readonly PlannedTarget[],
): PlannedBlock[] {
  const dsoIds = [...new Set(blocks.map(({ dsoId }) => dsoId))];
  return blocks.flatMap((block) => {
    const target = targets.find(({ dsoId }) => dsoId === block.dsoId);
    const color = TARGET_COLORS[dsoIds.indexOf(block.dsoId) % TARGET_COLORS.length];
    return target ? { ...target, ...block, color } : [];
  });
}

/** A block without a saved frame is exported centred on its target, north up. */
export function createExportTarget(
  { dso, frame }: PlannedTarget,
  rig: Rig | undefined,
): ExportTarget {
  // Capture software files exposures by target name, so this must equal the name that Framing sends.
  const name = dso.designation;
  if (frame) return { name, frame, fieldOfView: frame, rigName: frame.rigName };
  return {
    name,
    frame: {
      centerRa: dso.raDeg,
      centerDec: dso.decDeg,
      paDeg: 0,
      ...SINGLE_PANEL_GRID,
      overlapPct: DEFAULT_OVERLAP_PCT,
    },
    fieldOfView: rig ? computeFieldOfView(rig) : { widthArcmin: 0, heightArcmin: 0 },
    rigName: rig?.name,
  };
}
