import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { Section } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { ListRow, RowGroup } from "@/components/ListRow";
import { useGuardedAction } from "@/components/useGuardedAction";
import { formatObjectSubtitle } from "@/formats/objectText";
import { formatFrameSummary } from "@/formats/projectText";
import { formatExactHours } from "@/formats/time";
import type { Dso } from "@/models/dso";
import type { ProjectWithLog } from "@/models/project";
import { countGridPanels } from "@/planning/mosaic";
import { canUseGrid } from "@/planning/projectProgress";
import { useFrames } from "@/state/FramesContext";
import { useProjects } from "@/state/ProjectsContext";

import { GoalSheet } from "./GoalSheet";
import { ProjectFrameSheet } from "./ProjectFrameSheet";

/** Links to the project's target and frame, and the actions that change or delete it. */
export function ProjectActions({ project, dso }: { project: ProjectWithLog; dso: Dso }): ReactNode {
  const navigation = useNavigation();
  const { saveProject, deleteProject } = useProjects();
  const frames = useFrames().frames.filter(({ dsoId }) => dsoId === dso.id);
  const frame = frames.find(({ id }) => id === project.frameId);
  const usableFrames = frames.filter((candidate) => canUseGrid(project, candidate));
  const [openSheet, setOpenSheet] = useState<"goal" | "frame" | "delete">();
  const closeSheet = (): void => setOpenSheet(undefined);
  const confirmDeletion = useGuardedAction(() => {
    closeSheet();
    return deleteProject(project.id);
  });

  return (
    <Section title="Details">
      <RowGroup>
        <ListRow
          icon="flag-outline"
          title="Change goal"
          detail={formatExactHours(project.goalHours)}
          onPress={() => setOpenSheet("goal")}
        />
        <ListRow
          icon="telescope-outline"
          title="Target"
          detail={formatObjectSubtitle(dso)}
          onPress={() => navigation.navigate("ObjectDetail", { dsoId: dso.id })}
        />
        {frame && (
          <ListRow
            icon="scan-outline"
            title="Saved frame"
            detail={formatFrameSummary(frame)}
            onPress={() => navigation.navigate("Framing", { dsoId: dso.id, frameId: frame.id })}
          />
        )}
        {usableFrames.some(({ id }) => id !== project.frameId) && (
          <ListRow
            icon={frame ? "swap-horizontal" : "scan-outline"}
            title={frame ? "Use another frame" : "Use a saved frame"}
            onPress={() => setOpenSheet("frame")}
          />
        )}
      </RowGroup>
      <Button label="Delete project" variant="destructive" onPress={() => setOpenSheet("delete")} />
      {openSheet === "goal" && (
        <GoalSheet
          title="Change goal"
          submitLabel="Save goal"
          initialGoalHours={project.goalHours}
          panelCount={countGridPanels(project)}
          onSubmit={(goalHours) => saveProject({ ...project, goalHours })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "frame" && (
        <ProjectFrameSheet project={project} frames={usableFrames} onClose={closeSheet} />
      )}
      {openSheet === "delete" && (
        <ConfirmSheet
          title="Delete this project?"
          message="Its log is deleted with it. To keep the log, mark the project finished instead."
          confirmLabel="Delete project and log"
          onConfirm={confirmDeletion}
          onCancel={closeSheet}
        />
      )}
    </Section>
  );
}
