import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { PendingObjectScreen } from "@/components/PendingObjectScreen";
import { ScrollScreen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { createFrameDraft } from "@/features/framing/frameDraft";
import { FramingEditor } from "@/features/framing/FramingEditor";
import { getObjectTitle } from "@/formats/objectText";
import type { StackScreenProps } from "@/navigation/routes";
import { useCatalog } from "@/state/CatalogContext";
import { useFrames } from "@/state/FramesContext";
import { useRigs } from "@/state/RigsContext";

export function FramingScreen({ navigation, route }: StackScreenProps<"Framing">): ReactNode {
  const { dsoId, frameId } = route.params;
  const { activeRig } = useRigs();
  const savedFrame = useFrames().frames.find(({ id }) => id === frameId);
  const dso = useCatalog().findObject(dsoId);

  if (!dso) return <PendingObjectScreen dsoId={dsoId} />;
  // The keys give each frame its own editor, so no angle carries over when the parameters change.
  if (savedFrame) return <FramingEditor key={frameId} dso={dso} createDraft={() => savedFrame} />;
  if (activeRig) {
    return (
      <FramingEditor
        key={dsoId}
        dso={dso}
        createDraft={() => createFrameDraft(randomUUID(), dso, activeRig)}
      />
    );
  }
  return (
    <ScrollScreen
      header={<ScreenHeader eyebrow="Framing" title={getObjectTitle(dso)} hasBackButton />}
    >
      <EmptyState
        icon="telescope-outline"
        title="What do you shoot with?"
        message="Add your telescope and camera to see this target as they frame it."
      >
        <Button label="Add a rig" onPress={() => navigation.navigate("RigForm")} />
      </EmptyState>
    </ScrollScreen>
  );
}
