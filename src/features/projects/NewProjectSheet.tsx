import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";

import { ListRow, RowGroup } from "@/components/ListRow";
import { getObjectShortName } from "@/formats/objectText";
import { formatFrameSummary } from "@/formats/projectText";
import type { Dso } from "@/models/dso";
import { isMosaic } from "@/planning/mosaic";
import { countGridPanels } from "@/planning/projectProgress";
import { useFrames } from "@/state/FramesContext";
import { useProjects } from "@/state/ProjectsContext";
import { useServices } from "@/state/ServicesContext";

import { GoalSheet } from "./GoalSheet";

const DEFAULT_GOAL_HOURS = 10;

/** Starts a project on `dso` or on one of its saved frames, then opens it. */
export function NewProjectSheet({ dso, onClose }: { dso: Dso; onClose(): void }): ReactNode {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { saveProject } = useProjects();
  const frames = useFrames().frames.filter((frame) => frame.dsoId === dso.id);
  const [selectedFrame, setSelectedFrame] = useState(frames.at(0));
  const grid = {
    mosaicCols: selectedFrame?.mosaicCols ?? 1,
    mosaicRows: selectedFrame?.mosaicRows ?? 1,
  };

  async function startProject(goalHours: number): Promise<void> {
    const id = randomUUID();
    await saveProject({
      id,
      dsoId: dso.id,
      frameId: selectedFrame?.id ?? null,
      ...grid,
      goalHours,
      createdAt: new Date(clock.getNowMs()).toISOString(),
      finishedAt: null,
    });
    navigation.navigate("Project", { projectId: id });
  }

  return (
    <GoalSheet
      title={`${getObjectShortName(dso)} project`}
      submitLabel="Start project"
      initialGoalHours={DEFAULT_GOAL_HOURS}
      panelCount={countGridPanels(grid)}
      onSubmit={startProject}
      onClose={onClose}
    >
      {frames.length > 0 && (
        <RowGroup>
          {frames.map((frame) => (
            <ListRow
              key={frame.id}
              icon={isMosaic(frame) ? "grid-outline" : "scan-outline"}
              title={isMosaic(frame) ? "Saved mosaic" : "Saved frame"}
              detail={formatFrameSummary(frame)}
              isSelected={frame.id === selectedFrame?.id}
              onPress={() => setSelectedFrame(frame)}
            />
          ))}
          <ListRow
            icon="locate-outline"
            title="No frame"
            detail="Centred on the target"
            isSelected={!selectedFrame}
            onPress={() => setSelectedFrame(undefined)}
          />
        </RowGroup>
      )}
    </GoalSheet>
  );
}
