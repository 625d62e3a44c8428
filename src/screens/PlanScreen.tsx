import { useState, type ReactElement, type ReactNode } from "react";

import { Section } from "@/components/Card";
import { LoadingState } from "@/components/EmptyState";
import { ListRow, RowGroup } from "@/components/ListRow";
import { NightStepper } from "@/components/NightStepper";
import { ObjectSearchSheet } from "@/components/ObjectSearchSheet";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Column } from "@/components/Stack";
import { SubscriberGate } from "@/components/SubscriberGate";
import { LogNightSheet } from "@/features/projects/LogNightSheet";
import { NewProjectSheet } from "@/features/projects/NewProjectSheet";
import { ProjectRow } from "@/features/projects/ProjectRow";
import { DeleteFrameSheet } from "@/features/saved/DeleteFrameSheet";
import { GroupedList, type Group } from "@/features/saved/GroupedList";
import { FavouriteRow, FrameRow, UsableHours } from "@/features/saved/SavedRows";
import { useAreSavedObjectsLoaded } from "@/features/saved/useAreSavedObjectsLoaded";
import { useSavedItems, type SavedItem } from "@/features/saved/useSavedItems";
import { ScheduleCard } from "@/features/schedule/ScheduleCard";
import type { Dso } from "@/models/dso";
import type { SavedFrame } from "@/models/frame";
import type { ProjectWithLog } from "@/models/project";
import type { TabScreenProps } from "@/navigation/routes";
import { useActiveSite } from "@/state/NightContext";

const PLANNER_DESCRIPTION = "The best months and nights for any target";

type OpenSheet =
  | { kind: "projectPicker" | "plannerPicker" }
  | { kind: "newProject"; dso: Dso }
  | { kind: "log"; project: ProjectWithLog }
  | { kind: "deleteFrame"; frame: SavedFrame };

export function PlanScreen({ navigation }: TabScreenProps<"Plan">): ReactNode {
  const { site } = useActiveSite();
  const isLoaded = useAreSavedObjectsLoaded();
  const { projects, frames, favourites, finishedProjects } = useSavedItems();
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = (): void => setSheet(undefined);
  const ownObjects = [...new Set([...projects, ...frames, ...favourites].map(({ dso }) => dso))];

  const groups: Group[] = [
    {
      title: "Projects",
      items: projects,
      lastRow: (
        <ListRow
          icon="flag-outline"
          title="Start a project"
          detail={projects.length > 0 ? undefined : "Set a goal and log your hours"}
          onPress={() => setSheet({ kind: "projectPicker" })}
        />
      ),
    },
    {
      title: "Saved frames",
      items: frames,
      lastRow: frames.length === 0 && (
        <ListRow
          icon="scan-outline"
          title="No saved frames yet"
          detail="Frame a target, then tap Save"
          onPress={() => navigation.navigate("Tonight")}
        />
      ),
    },
    {
      title: "Favourites",
      items: favourites,
      lastRow: favourites.length === 0 && (
        <ListRow
          icon="heart-outline"
          title="No favourites yet"
          detail="Tap the heart on any target"
          onPress={() => navigation.navigate("Tonight")}
        />
      ),
    },
    { title: "Finished projects", items: finishedProjects },
  ];

  function renderItem(item: SavedItem): ReactElement {
    const { dso, project, frame, usableHours } = item;
    if (frame)
      return (
        <FrameRow
          item={item}
          frame={frame}
          onDelete={() => setSheet({ kind: "deleteFrame", frame })}
        />
      );
    if (!project) return <FavouriteRow item={item} />;
    return (
      <ProjectRow
        project={project}
        dso={dso}
        trailing={!project.finishedAt && <UsableHours hours={usableHours} />}
        onLog={() => setSheet({ kind: "log", project })}
      />
    );
  }

  return (
    <Screen>
      <GroupedList
        header={
          <Column gap="md">
            <ScreenHeader eyebrow={site.name} title="Plan" trailing={<NightStepper />} />
            {isLoaded ? <ScheduleCard /> : <LoadingState message="Opening the catalogue…" />}
          </Column>
        }
        groups={isLoaded ? groups : []}
        renderItem={renderItem}
        footer={
          <Section title="The year ahead">
            <SubscriberGate label="Twelve-month planner" description={PLANNER_DESCRIPTION}>
              <RowGroup>
                <ListRow
                  icon="calendar-outline"
                  title="Twelve-month planner"
                  detail={PLANNER_DESCRIPTION}
                  onPress={() => setSheet({ kind: "plannerPicker" })}
                />
              </RowGroup>
            </SubscriberGate>
          </Section>
        }
      />
      {sheet?.kind === "projectPicker" && (
        <ObjectSearchSheet
          title="Start a project"
          suggestions={ownObjects}
          onSelect={(dso) => setSheet({ kind: "newProject", dso })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === "plannerPicker" && (
        <ObjectSearchSheet
          title="Plan a year of"
          suggestions={ownObjects}
          onSelect={(dso) => navigation.navigate("Planner", { dsoId: dso.id })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === "newProject" && <NewProjectSheet dso={sheet.dso} onClose={closeSheet} />}
      {sheet?.kind === "log" && <LogNightSheet project={sheet.project} onClose={closeSheet} />}
      {sheet?.kind === "deleteFrame" && (
        <DeleteFrameSheet frame={sheet.frame} onClose={closeSheet} />
      )}
    </Screen>
  );
}
