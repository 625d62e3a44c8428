import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { RowGroup } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { useGuardedAction } from "@/components/useGuardedAction";
import type { SavedFrame } from "@/models/frame";
import type { ProjectWithLog } from "@/models/project";
import { useProjects } from "@/state/ProjectsContext";

import { FrameOption } from "./FrameOption";

interface ProjectFrameSheetProps {
  project: ProjectWithLog;
  frames: readonly SavedFrame[];
  onClose(): void;
}

/** Gives `project` one of `frames`, with its grid. */
export function ProjectFrameSheet({ project, frames, onClose }: ProjectFrameSheetProps): ReactNode {
  const { saveProject } = useProjects();
  const selectFrame = useGuardedAction(({ id: frameId, mosaicCols, mosaicRows }: SavedFrame) =>
    saveProject({ ...project, frameId, mosaicCols, mosaicRows }).then(onClose),
  );

  return (
    <Sheet title="Choose a frame" onClose={onClose}>
      <RowGroup>
        {frames.map((frame) => (
          <FrameOption
            key={frame.id}
            frame={frame}
            isSelected={frame.id === project.frameId}
            onPress={() => selectFrame(frame)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption">
        {project.log.length > 0
          ? "Hours are already logged, so only frames with the same panels are listed."
          : "Schedules send this frame. A mosaic’s panels share the goal equally."}
      </AppText>
    </Sheet>
  );
}
