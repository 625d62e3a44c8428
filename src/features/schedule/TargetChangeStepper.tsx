import type { ReactNode } from "react";

import { AppText, Strong } from "@/components/AppText";
import type { IconName } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Stack";
import { getObjectTitle } from "@/formats/objectText";
import { moveTargetChange, type ScheduleConditions } from "@/planning/nightSchedule";
import { SLOT_MS } from "@/planning/schedule";
import { useTimeFormat } from "@/state/useTimeFormat";
import { RADIUS } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";

import type { ScheduleEditor } from "./useScheduleEditor";

interface TargetChangeStepperProps {
  editor: ScheduleEditor;
  conditions: ScheduleConditions;
  /** The block that begins where the previous one ends. */
  blockIndex: number;
}

/** Moves the change between two adjacent blocks by one slot at a time. */
export function TargetChangeStepper({
  editor,
  conditions,
  blockIndex,
}: TargetChangeStepperProps): ReactNode {
  const styles = useStyles();
  const { formatTime } = useTimeFormat();
  const { dso, startMs } = editor.blocks[blockIndex];

  function renderButton(icon: IconName, direction: string, offsetMs: number): ReactNode {
    const movedBlocks = moveTargetChange(editor.blocks, blockIndex, offsetMs, conditions);
    return (
      <IconButton
        icon={icon}
        label={`Change to ${getObjectTitle(dso)} ${direction}`}
        variant="plain"
        hasHaptic
        disabled={!movedBlocks}
        onPress={() => movedBlocks && editor.setBlocks(movedBlocks)}
      />
    );
  }

  return (
    <Row justify="space-between" style={styles.stepper}>
      {renderButton("chevron-back", "earlier", -SLOT_MS)}
      <AppText variant="detail">
        Change at <Strong>{formatTime(startMs)}</Strong>
      </AppText>
      {renderButton("chevron-forward", "later", SLOT_MS)}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  stepper: { borderRadius: RADIUS.control, backgroundColor: palette.card },
}));
