import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Fact } from "@/components/Fact";
import { IconButton } from "@/components/IconButton";
import { Slider } from "@/components/Slider";
import { Column, Row } from "@/components/Stack";
import { formatCount } from "@/formats/quantities";
import { formatFieldOfView, formatMosaicGrid } from "@/formats/rigText";
import type { Dso } from "@/models/dso";
import {
  computeMosaicFieldOfView,
  countGridPanels,
  OVERLAP_PCT_LIMITS,
  PANEL_COUNT_LIMITS,
} from "@/planning/mosaic";
import { suggestMosaicGrid } from "@/planning/rigFit";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";

import type { FrameEditor } from "./useFrameEditor";

interface MosaicControlsProps {
  dso: Dso;
  editor: FrameEditor;
  onDone(): void;
}

const OVERLAP_STEP_PCT = 5;

export function MosaicControls({
  dso,
  editor: { store, draft },
  onDone,
}: MosaicControlsProps): ReactNode {
  const styles = useStyles();
  const suggestedGrid = suggestMosaicGrid(dso, draft, draft);
  return (
    <>
      <Row justify="space-between" gap="xs" canWrap style={styles.facts}>
        <Fact label="Mosaic" value={formatCount(countGridPanels(draft), "panel")} />
        <Fact
          label="Total field"
          value={formatFieldOfView(computeMosaicFieldOfView(draft, draft))}
        />
      </Row>
      <Row gap="sm" style={styles.overlapRow}>
        <AppText variant="caption" aria-hidden>
          Overlap
        </AppText>
        <Slider
          label="Overlap"
          valueText={`${draft.overlapPct}%`}
          minimumValue={OVERLAP_PCT_LIMITS.minimum}
          maximumValue={OVERLAP_PCT_LIMITS.maximum}
          step={OVERLAP_STEP_PCT}
          value={draft.overlapPct}
          onValueChange={(overlapPct) => store.commitChanges({ overlapPct })}
          style={styles.slider}
        />
        <AppText variant="bodyStrong" color="value" align="right" style={styles.overlapValue}>
          {draft.overlapPct}%
        </AppText>
      </Row>
      <Row gap="sm" canWrap>
        <PanelStepper
          noun="column"
          count={draft.mosaicCols}
          onChange={(mosaicCols) => store.commitChanges({ mosaicCols })}
        />
        <PanelStepper
          noun="row"
          count={draft.mosaicRows}
          onChange={(mosaicRows) => store.commitChanges({ mosaicRows })}
        />
      </Row>
      <Row gap="sm" align="stretch">
        <Button
          label={`Suggested: ${formatMosaicGrid(suggestedGrid)}`}
          icon="sparkles-outline"
          variant="secondary"
          isFlexible
          hasHaptic
          onPress={() => store.commitChanges(suggestedGrid)}
        />
        <Button label="Done" isFlexible onPress={onDone} />
      </Row>
    </>
  );
}

interface PanelStepperProps {
  noun: "column" | "row";
  count: number;
  onChange(count: number): void;
}

function PanelStepper({ noun, count, onChange }: PanelStepperProps): ReactNode {
  const styles = useStyles();
  return (
    <Row justify="space-between" style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Remove a ${noun}`}
        variant="plain"
        hasHaptic
        disabled={count <= PANEL_COUNT_LIMITS.minimum}
        onPress={() => onChange(count - 1)}
      />
      <Column accessible aria-label={formatCount(count, noun)} aria-live="polite" align="center">
        <AppText variant="bodyStrong" color="value">
          {count}
        </AppText>
        <AppText variant="caption">{count === 1 ? noun : `${noun}s`}</AppText>
      </Column>
      <IconButton
        icon="add"
        label={`Add a ${noun}`}
        variant="plain"
        hasHaptic
        disabled={count >= PANEL_COUNT_LIMITS.maximum}
        onPress={() => onChange(count + 1)}
      />
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  // With this the panel is as tall as with `FrameControls`, so the sky does not move.
  facts: { minHeight: 42 },
  overlapRow: { marginVertical: -SPACING.sm },
  slider: { flex: 1 },
  overlapValue: { minWidth: 36 },
  stepper: {
    flexGrow: 1,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.card,
  },
}));
