import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";

import { ListRow, RowGroup } from "@/components/ListRow";
import { getObjectShortName } from "@/formats/objectText";
import type { Dso } from "@/models/dso";
import { countGridPanels, SINGLE_PANEL_GRID } from "@/planning/mosaic";
import { useFrames } from "@/state/FramesContext";
import { useProjects } from "@/state/ProjectsContext";
import { useServices } from "@/state/ServicesContext";

import { FrameOption } from "./FrameOption";
import { GoalSheet } from "./GoalSheet";

const DEFAULT_GOAL_HOURS = 10;

/** Starts a project on `dso` or on one of its saved frames, then opens it. */
export function NewProjectSheet({ dso, onClose }: { dso: Dso; onClose(): void }): ReactNode {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { saveProject } = useProjects();
  const frames = useFrames().frames.filter((frame) => frame.dsoId === dso.id);
  const [selectedFrame, setSelectedFrame] = useState(frames.at(0));
  const grid = selectedFrame ?? SINGLE_PANEL_GRID;

  async function startProject(goalHours: number): Promise<void> {
    const id = randomUUID();
    await saveProject({
      id,
      dsoId: dso.id,
      frameId: selectedFrame?.id ?? null,
      mosaicCols: grid.mosaicCols,
      mosaicRows: grid.mosaicRows,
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
            <FrameOption
              key={frame.id}
              frame={frame}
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
