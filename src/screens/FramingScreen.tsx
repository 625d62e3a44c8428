import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";

import { FontScaleLimit } from "@/components/FontScaleLimit";
import { PendingObjectScreen } from "@/components/PendingObjectScreen";
import { createFrameDraft } from "@/features/framing/frameDraft";
import { FramingEditor } from "@/features/framing/FramingEditor";
import type { StackScreenProps } from "@/navigation/routes";
import { useCatalog } from "@/state/CatalogContext";
import { useFrames } from "@/state/FramesContext";
import { useRigs } from "@/state/RigsContext";

export function FramingScreen({ route }: StackScreenProps<"Framing">): ReactNode {
  const { dsoId, frameId } = route.params;
  const { activeRig } = useRigs();
  const savedFrame = useFrames().frames.find(({ id }) => id === frameId);
  const dso = useCatalog().findObject(dsoId);

  if (!dso) return <PendingObjectScreen dsoId={dsoId} />;
  // The keys give each frame its own editor, so no angle carries over when the parameters change.
  // A new frame always has a rig, because `useOpenFraming` opens the rig form when there is none.
  return (
    <FontScaleLimit>
      {savedFrame && <FramingEditor key={frameId} dso={dso} createDraft={() => savedFrame} />}
      {!savedFrame && activeRig && (
        <FramingEditor
          key={dsoId}
          dso={dso}
          createDraft={() => createFrameDraft(randomUUID(), dso, activeRig)}
        />
      )}
    </FontScaleLimit>
  );
}
