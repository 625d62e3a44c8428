import type { ReactNode } from "react";

import { ConfirmSheet } from "@/components/ConfirmSheet";
import { useGuardedAction } from "@/components/useGuardedAction";
import { formatFrameSummary } from "@/formats/projectText";
import type { SavedFrame } from "@/models/frame";
import { useFrames } from "@/state/FramesContext";
import { useProjects } from "@/state/ProjectsContext";

export function DeleteFrameSheet({
  frame,
  onClose,
}: {
  frame: SavedFrame;
  onClose(): void;
}): ReactNode {
  const { deleteFrame } = useFrames();
  const hasProject = useProjects().projects.some(({ frameId }) => frameId === frame.id);
  const confirmDeletion = useGuardedAction(() => deleteFrame(frame.id).then(onClose));
  const projectText = hasProject ? " Its project and logged hours are kept." : "";
  return (
    <ConfirmSheet
      title="Delete this frame?"
      message={`The frame of ${frame.dsoId} (${formatFrameSummary(frame)}) will be deleted.${projectText}`}
      confirmLabel="Delete frame"
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
