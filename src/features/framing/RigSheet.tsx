import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { ListRow, RowGroup } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { formatFieldOfView, formatRigFit } from "@/formats/rigText";
import type { Dso } from "@/models/dso";
import { computeFieldOfView } from "@/planning/optics";
import { computeRigFit } from "@/planning/rigFit";
import { useRigs } from "@/state/RigsContext";

import { createRigField, findMatchingRig, type RigField } from "./frameDraft";
import type { FrameEditor } from "./useFrameEditor";

interface RigSheetProps {
  dso: Dso;
  editor: FrameEditor;
  onClose(): void;
}

/** Selects the rig of this frame, without activating it. */
export function RigSheet({ dso, editor, onClose }: RigSheetProps): ReactNode {
  const navigation = useNavigation();
  const { rigs } = useRigs();
  const { store, draft, savedFrame } = editor;
  const selectedRig = findMatchingRig(draft, rigs);

  function selectField({ rigId, rigName, widthArcmin, heightArcmin }: RigField): void {
    store.commitChanges({ rigId, rigName, widthArcmin, heightArcmin });
    onClose();
  }

  return (
    <Sheet
      title="Frame with"
      onClose={onClose}
      footer={
        <Button
          label="Add a rig"
          icon="add"
          variant="secondary"
          onPress={() => navigation.navigate("RigForm")}
        />
      }
    >
      <RowGroup>
        {savedFrame && !findMatchingRig(savedFrame, rigs) && (
          <ListRow
            icon="bookmark-outline"
            title={savedFrame.rigName}
            detail={`${formatFieldOfView(savedFrame)} · As saved with this frame`}
            isSelected={!selectedRig}
            onPress={() => selectField(savedFrame)}
          />
        )}
        {rigs.map((rig) => (
          <ListRow
            key={rig.id}
            icon="telescope-outline"
            title={rig.name}
            detail={`${formatFieldOfView(computeFieldOfView(rig))} · ${formatRigFit(computeRigFit(dso, rig))}`}
            isSelected={rig === selectedRig}
            onPress={() => selectField(createRigField(rig))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
