import type { ReactNode } from "react";

import { Notice } from "@/components/Notice";
import {
  findBlockingConstraint,
  isBlockOutdated,
  type ScheduleConditions,
} from "@/planning/nightSchedule";

import type { ScheduleEditor } from "./useScheduleEditor";

interface OutdatedNoticeProps {
  editor: ScheduleEditor;
  conditions: ScheduleConditions;
}

/** Warns of a block that is no longer possible. Offers no update that would leave no block. */
export function OutdatedNotice({ editor, conditions }: OutdatedNoticeProps): ReactNode {
  if (!editor.blocks.some((block) => isBlockOutdated(block, conditions))) return null;
  const canUpdate = editor.targets.some((target) => !findBlockingConstraint(conditions, target));
  return (
    <Notice
      icon="alert-circle-outline"
      color="caution"
      message={
        canUpdate
          ? "Part of this schedule is no longer clear or above your horizon."
          : "Nothing scheduled has a clear hour left above your horizon. The schedule is kept in case that changes."
      }
      action={canUpdate ? { label: "Update", onPress: editor.updateBlocks } : undefined}
    />
  );
}
