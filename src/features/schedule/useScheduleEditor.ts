import { useMemo, useState } from "react";

import { useShowToast } from "@/components/Toast";
import { useGuardedAction } from "@/components/useGuardedAction";
import { formatDroppedTargets, formatRefusal } from "@/formats/scheduleText";
import type { Dso } from "@/models/dso";
import type { Schedule, ScheduleLimits } from "@/models/schedule";
import {
  findBlockingConstraint,
  hasBlockEnded,
  isBlockRunning,
  reviseBlocks,
  type ScheduleConditions,
} from "@/planning/nightSchedule";
import { useCatalog } from "@/state/CatalogContext";
import { useSchedules } from "@/state/SchedulesContext";

import { createPlannedBlocks, type PlannedBlock, type PlannedTarget } from "./plannedTarget";
import { useTargetSources } from "./useTargetSources";

/** The outcome of an edit, before it is stored. */
export interface Revision extends Schedule {
  blocks: PlannedBlock[];
  /** The targets that are not being imaged now and could not be given a block. */
  droppedObjects: Dso[];
}

export interface ScheduleEditor {
  /** The targets with a block that has not ended. */
  targets: PlannedTarget[];
  blocks: PlannedBlock[];
  /** Why the latest `addTarget` changed nothing. */
  refusalText: string | undefined;
  previewLimits(limits: ScheduleLimits): Revision;
  storeRevision(revision: Revision): Promise<void>;
  /** Gives `dso` a block, in place of `replacedDsoId` if given. No other target loses its block. */
  addTarget(dso: Dso, replacedDsoId?: string): void;
  removeTarget(dsoId: string): void;
  setBlocks(blocks: PlannedBlock[]): void;
  /** Fits the same targets to the current forecast and horizon. */
  updateBlocks(): void;
  deleteSchedule(): void;
}

function hasRemainingBlock(dsoId: string, blocks: Schedule["blocks"], nowMs: number): boolean {
  return blocks.some((block) => block.dsoId === dsoId && !hasBlockEnded(block, nowMs));
}

export function useScheduleEditor(
  schedule: Schedule,
  conditions: ScheduleConditions,
): ScheduleEditor {
  const showToast = useShowToast();
  const { findObject } = useCatalog();
  const { saveSchedule, deleteSchedule } = useSchedules();
  const { createTarget } = useTargetSources(conditions);
  const [refusalText, setRefusalText] = useState<string>();
  const { nowMs } = conditions;

  const { storedTargets, targets, blocks } = useMemo(() => {
    const objects = new Set(schedule.blocks.flatMap(({ dsoId }) => findObject(dsoId) ?? []));
    const allTargets = [...objects].map(createTarget);
    return {
      storedTargets: allTargets,
      targets: allTargets.filter(({ dsoId }) => hasRemainingBlock(dsoId, schedule.blocks, nowMs)),
      blocks: createPlannedBlocks(schedule.blocks, allTargets),
    };
  }, [schedule, findObject, createTarget, nowMs]);

  function createRevision(nextTargets: PlannedTarget[], limits?: ScheduleLimits): Revision {
    const nextBlocks = reviseBlocks(schedule.blocks, nextTargets, { ...conditions, ...limits });
    const runningDsoId = blocks.find((block) => isBlockRunning(block, nowMs))?.dsoId;
    const droppedObjects = nextTargets
      .map(({ dso }) => dso)
      .filter(({ id }) => id !== runningDsoId && !hasRemainingBlock(id, nextBlocks, nowMs));
    return {
      ...schedule,
      ...limits,
      blocks: createPlannedBlocks(nextBlocks, [...nextTargets, ...storedTargets]),
      droppedObjects,
    };
  }

  async function storeRevision(revision: Revision): Promise<void> {
    setRefusalText(undefined);
    await (revision.blocks.length > 0 ? saveSchedule(revision) : deleteSchedule(revision));
    if (revision.droppedObjects.length > 0) {
      showToast({
        message: formatDroppedTargets(revision.droppedObjects),
        icon: "information-circle-outline",
        color: "caution",
      });
    }
  }

  const applyRevision = useGuardedAction(storeRevision);
  const applyDeletion = useGuardedAction(() => deleteSchedule(schedule));

  function addTarget(dso: Dso, replacedDsoId?: string): void {
    const target = createTarget(dso);
    const keptTargets = targets.filter(({ dsoId }) => dsoId !== dso.id && dsoId !== replacedDsoId);
    const revision = createRevision([...keptTargets, target]);
    if (revision.droppedObjects.length > createRevision(keptTargets).droppedObjects.length) {
      setRefusalText(
        formatRefusal(dso, findBlockingConstraint(conditions, target) ?? "otherTargets"),
      );
    } else {
      void applyRevision(revision);
    }
  }

  return {
    targets,
    blocks,
    refusalText,
    previewLimits: (limits) => createRevision(targets, limits),
    storeRevision,
    addTarget,
    removeTarget: (dsoId) =>
      applyRevision(createRevision(targets.filter((target) => target.dsoId !== dsoId))),
    setBlocks: (nextBlocks) =>
      applyRevision({ ...schedule, blocks: nextBlocks, droppedObjects: [] }),
    updateBlocks: () => applyRevision(createRevision(targets)),
    deleteSchedule: applyDeletion,
  };
}
