import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { Row } from "@/components/Stack";
import { SubscriberGate } from "@/components/SubscriberGate";
import { useShowToast } from "@/components/Toast";
import { roundPositionAngle } from "@/formats/coordinates";
import { formatMosaicGrid } from "@/formats/rigText";
import type { Dso } from "@/models/dso";
import { isMosaic, SINGLE_PANEL_GRID } from "@/planning/mosaic";
import { computeBestFitPaDeg } from "@/planning/rigFit";
import { SPACING } from "@/theme/metrics";

import { AngleSlider } from "./AngleSlider";
import { PoseReadout } from "./PoseReadout";
import { SmartTelescopeNote } from "./SmartTelescopeNote";
import type { FrameEditor } from "./useFrameEditor";

interface FrameControlsProps {
  dso: Dso;
  editor: FrameEditor;
  onEditAngle(): void;
  onEditMosaic(): void;
  onSend(): void;
}

export function FrameControls({
  dso,
  editor,
  onEditAngle,
  onEditMosaic,
  onSend,
}: FrameControlsProps): ReactNode {
  const showToast = useShowToast();
  const { store, draft } = editor;
  const isSaved = editor.savedFrame !== undefined && !editor.hasUnsavedChanges;

  function applyBestFit(): void {
    const paDeg = computeBestFitPaDeg(dso, draft);
    if (paDeg !== null) return store.commitChanges({ paDeg: roundPositionAngle(paDeg, 1) });
    showToast({
      message: "The catalogue gives no long axis for this object. Rotate the frame by eye.",
      icon: "information-circle-outline",
      color: "accent",
    });
  }

  return (
    <>
      <PoseReadout store={store} onEditAngle={onEditAngle} />
      <AngleSlider store={store} paDeg={draft.paDeg} />
      <SmartTelescopeNote field={draft} />
      <Row gap="sm" align="stretch" canWrap>
        <Chip
          label="Single"
          isSelected={!isMosaic(draft)}
          onPress={() => store.commitChanges(SINGLE_PANEL_GRID)}
          style={styles.chip}
        />
        <SubscriberGate label="Mosaic" style={styles.chip}>
          <Chip
            label={isMosaic(draft) ? formatMosaicGrid(draft) : "Mosaic"}
            aria-label="Mosaic"
            icon="grid-outline"
            isSelected={isMosaic(draft)}
            onPress={onEditMosaic}
            style={styles.chip}
          />
        </SubscriberGate>
        <Chip label="Best fit" icon="sparkles-outline" onPress={applyBestFit} style={styles.chip} />
      </Row>
      <Row gap="sm" align="stretch">
        <Button
          label={isSaved ? "Saved" : "Save"}
          icon={isSaved ? "checkmark" : "bookmark-outline"}
          variant="secondary"
          isFlexible
          isBusy={editor.isSaving}
          disabled={isSaved}
          onPress={editor.saveDraft}
        />
        <Button label="Send" icon="share-outline" onPress={onSend} style={styles.sendButton} />
      </Row>
    </>
  );
}

/** Replaces `FrameControls` for a mosaic after the subscription has lapsed. */
export function ReadOnlyControls({
  editor,
  onSend,
}: Pick<FrameControlsProps, "editor" | "onSend">): ReactNode {
  return (
    <>
      <PoseReadout store={editor.store} />
      <SubscriberGate label="Edit mosaic" description="You can still send it." />
      <Row gap="sm" align="stretch">
        <Button
          label="New single frame"
          variant="secondary"
          isFlexible
          onPress={editor.copyAsSingleFrame}
        />
        <Button label="Send" icon="share-outline" onPress={onSend} style={styles.sendButton} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  sendButton: { flexGrow: 3 },
});
