import { useCallback, type ReactNode } from "react";

import { ObjectSearchSheet } from "@/components/ObjectSearchSheet";
import { getObjectShortName } from "@/formats/objectText";
import type { Dso } from "@/models/dso";
import type { ScheduleConditions } from "@/planning/nightSchedule";
import { useRequiredAsyncResult } from "@/state/useAsyncResult";

import type { ScheduleEditor } from "./useScheduleEditor";
import { useTargetSources } from "./useTargetSources";

interface TargetPickerSheetProps {
  editor: ScheduleEditor;
  conditions: ScheduleConditions;
  /** The target to swap out. Without it, the picked target is added. */
  replacedDso?: Dso;
  onClose(): void;
}

/** Suggests the unscheduled targets that can have a block, the user's own first. */
export function TargetPickerSheet({
  editor: { targets, addTarget },
  conditions,
  replacedDso,
  onClose,
}: TargetPickerSheetProps): ReactNode {
  const { listOwnTargets, listTopTargets } = useTargetSources(conditions);
  const listSuggestions = useCallback(async () => {
    const objects = new Set(
      [...(await listOwnTargets()), ...(await listTopTargets())].map(({ dso }) => dso),
    );
    for (const { dso } of targets) objects.delete(dso);
    return [...objects];
  }, [listOwnTargets, listTopTargets, targets]);
  const { latestValue: suggestions } = useRequiredAsyncResult(listSuggestions);

  return (
    suggestions && (
      <ObjectSearchSheet
        title={replacedDso ? `Swap ${getObjectShortName(replacedDso)} for` : "Add a target"}
        suggestions={suggestions}
        onSelect={(dso) => addTarget(dso, replacedDso?.id)}
        onClose={onClose}
      />
    )
  );
}
