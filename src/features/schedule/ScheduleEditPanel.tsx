import { Fragment, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { IconButton } from "@/components/IconButton";
import { Divider } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { Column, Row } from "@/components/Stack";
import { getObjectTitle } from "@/formats/objectText";
import type { Dso } from "@/models/dso";
import { hasBlockEnded, type ScheduleConditions } from "@/planning/nightSchedule";
import { MAX_BLOCK_COUNT } from "@/planning/schedule";

import { BlockRow } from "./BlockRow";
import { LimitsSheet } from "./LimitsSheet";
import { TargetChangeStepper } from "./TargetChangeStepper";
import { TargetPickerSheet } from "./TargetPickerSheet";
import type { ScheduleEditor } from "./useScheduleEditor";

type OpenSheet = { kind: "limits" | "delete" } | { kind: "picker"; replacedDso?: Dso };

interface ScheduleEditPanelProps {
  editor: ScheduleEditor;
  conditions: ScheduleConditions;
  onDone(): void;
}

/** The blocks with their edit controls. Each change is stored at once. */
export function ScheduleEditPanel({
  editor,
  conditions,
  onDone,
}: ScheduleEditPanelProps): ReactNode {
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = (): void => setSheet(undefined);
  const sheetProps = { editor, conditions, onClose: closeSheet };
  const isFull = editor.targets.length >= MAX_BLOCK_COUNT;

  return (
    <>
      <Column>
        {editor.blocks.map((block, index) => (
          <Fragment key={index}>
            {editor.blocks[index - 1]?.endMs === block.startMs ? (
              <TargetChangeStepper editor={editor} conditions={conditions} blockIndex={index} />
            ) : (
              <Divider />
            )}
            <BlockRow
              block={block}
              control={
                !hasBlockEnded(block, conditions.nowMs) && (
                  <Row>
                    <IconButton
                      icon="swap-horizontal"
                      label={`Swap ${getObjectTitle(block.dso)}`}
                      variant="plain"
                      onPress={() => setSheet({ kind: "picker", replacedDso: block.dso })}
                    />
                    <IconButton
                      icon="remove-circle-outline"
                      label={`Remove ${getObjectTitle(block.dso)}`}
                      variant="plain"
                      onPress={() => editor.removeTarget(block.dsoId)}
                    />
                  </Row>
                )
              }
            />
          </Fragment>
        ))}
      </Column>
      {editor.refusalText && (
        <Notice icon="alert-circle-outline" color="caution" message={editor.refusalText} />
      )}
      {isFull && (
        <AppText variant="caption">
          A night holds {MAX_BLOCK_COUNT} targets. Swap or remove one to add another.
        </AppText>
      )}
      <Column gap="sm">
        <Row gap="sm" align="stretch">
          <Button
            label="Add"
            aria-label="Add target"
            icon="add"
            variant="secondary"
            style={styles.button}
            disabled={isFull}
            onPress={() => setSheet({ kind: "picker" })}
          />
          <Button
            label="Times"
            icon="time-outline"
            variant="secondary"
            style={styles.button}
            onPress={() => setSheet({ kind: "limits" })}
          />
        </Row>
        <Row gap="sm" align="stretch">
          <Button
            label="Delete"
            aria-label="Delete this schedule"
            variant="destructive"
            style={styles.button}
            onPress={() => setSheet({ kind: "delete" })}
          />
          <Button label="Done" icon="checkmark" style={styles.button} onPress={onDone} />
        </Row>
      </Column>
      {sheet?.kind === "picker" && (
        <TargetPickerSheet {...sheetProps} replacedDso={sheet.replacedDso} />
      )}
      {sheet?.kind === "limits" && <LimitsSheet {...sheetProps} />}
      {sheet?.kind === "delete" && (
        <ConfirmSheet
          title="Delete this schedule?"
          message="Its targets and times will be deleted. Logged hours are kept."
          confirmLabel="Delete schedule"
          onConfirm={() => {
            closeSheet();
            editor.deleteSchedule();
          }}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
