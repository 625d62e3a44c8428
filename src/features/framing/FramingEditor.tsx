import { useState, type ReactNode } from "react";

import { Screen, useBottomInset } from "@/components/Screen";
import { SendSheet } from "@/components/SendSheet";
import { Column } from "@/components/Stack";
import { useDiscardPrompt } from "@/components/useDiscardPrompt";
import type { Dso } from "@/models/dso";
import { isMosaic, type MosaicGrid } from "@/planning/mosaic";
import { suggestMosaicGrid } from "@/planning/rigFit";
import { useEntitlement } from "@/state/EntitlementContext";
import { GUTTER, RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";

import { AngleSheet } from "./AngleSheet";
import { FrameControls, ReadOnlyControls } from "./FrameControls";
import type { FrameDraft } from "./frameDraft";
import { FramingStage } from "./FramingStage";
import { MosaicControls } from "./MosaicControls";
import { RigSheet } from "./RigSheet";
import { useFrameEditor } from "./useFrameEditor";

interface FramingEditorProps {
  dso: Dso;
  /** Called once, for the frame to start from. */
  createDraft(): FrameDraft;
}

/** The first grid for a target that fits a single frame. */
const SMALLEST_MOSAIC_GRID: MosaicGrid = { mosaicCols: 1, mosaicRows: 2 };

export function FramingEditor({ dso, createDraft }: FramingEditorProps): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { isSubscriber } = useEntitlement();
  const editor = useFrameEditor(createDraft);
  const { store, draft, isReadOnly } = editor;
  const { discardPrompt } = useDiscardPrompt(editor.hasUnsavedChanges);
  const [tool, setTool] = useState<"angle" | "rig" | "mosaic" | "send" | null>(null);
  const closeTool = (): void => setTool(null);

  function openMosaicTool(): void {
    if (!isMosaic(draft)) {
      const suggestedGrid = suggestMosaicGrid(dso, draft, draft);
      store.commitChanges(isMosaic(suggestedGrid) ? suggestedGrid : SMALLEST_MOSAIC_GRID);
    }
    setTool("mosaic");
  }

  function renderControls(): ReactNode {
    if (isReadOnly) return <ReadOnlyControls editor={editor} onSend={() => setTool("send")} />;
    if (tool === "mosaic" && isSubscriber) {
      return <MosaicControls dso={dso} editor={editor} onDone={closeTool} />;
    }
    return (
      <FrameControls
        dso={dso}
        editor={editor}
        onEditAngle={() => setTool("angle")}
        onEditMosaic={openMosaicTool}
        onSend={() => setTool("send")}
      />
    );
  }

  return (
    <Screen isFullBleed>
      <FramingStage dso={dso} editor={editor} onSelectRig={() => setTool("rig")} />
      <Column gap="sm" style={[styles.panel, { paddingBottom: Math.max(bottomInset, SPACING.md) }]}>
        {renderControls()}
      </Column>

      {tool === "angle" && !isReadOnly && (
        <AngleSheet
          paDeg={draft.paDeg}
          onSubmit={(paDeg) => {
            store.commitChanges({ paDeg });
            closeTool();
          }}
          onClose={closeTool}
        />
      )}
      {tool === "rig" && !isReadOnly && <RigSheet dso={dso} editor={editor} onClose={closeTool} />}
      {tool === "send" && (
        <SendSheet
          targets={[
            { name: dso.designation, frame: draft, fieldOfView: draft, rigName: draft.rigName },
          ]}
          onClose={closeTool}
        />
      )}
      {discardPrompt}
    </Screen>
  );
}

const useStyles = createStylesHook((palette) => ({
  panel: {
    paddingTop: SPACING.md,
    paddingHorizontal: GUTTER,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.accentBorder,
    backgroundColor: palette.backgroundEnd,
  },
}));
