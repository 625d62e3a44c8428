import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";

import { PendingObjectScreen } from "@/components/PendingObjectScreen";
import { Screen, ScrollScreen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { PanelProgress } from "@/features/projects/PanelProgress";
import { ProjectActions } from "@/features/projects/ProjectActions";
import { ProjectFooter } from "@/features/projects/ProjectFooter";
import { ProjectLeadCard } from "@/features/projects/ProjectLeadCard";
import { ProjectLog } from "@/features/projects/ProjectLog";
import { ProjectOutlook } from "@/features/projects/ProjectOutlook";
import { getObjectTitle } from "@/formats/objectText";
import { formatProjectKind } from "@/formats/projectText";
import type { StackScreenProps } from "@/navigation/routes";
import { isMosaic } from "@/planning/mosaic";
import { useCatalog } from "@/state/CatalogContext";
import { useProjects } from "@/state/ProjectsContext";

export function ProjectScreen({ navigation, route }: StackScreenProps<"Project">): ReactNode {
  const { findObject } = useCatalog();
  const project = useProjects().projects.find(({ id }) => id === route.params.projectId);

  // The stack can hold the same project twice, so each screen leaves when it finds it deleted.
  const shouldLeave = useIsFocused() && !project;
  useEffect(() => {
    if (shouldLeave) navigation.goBack();
  }, [shouldLeave, navigation]);

  if (!project) return <Screen />;
  const dso = findObject(project.dsoId);
  if (!dso) return <PendingObjectScreen dsoId={project.dsoId} />;

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          eyebrow={formatProjectKind(project)}
          title={getObjectTitle(dso)}
          hasBackButton
        />
      }
      footer={<ProjectFooter project={project} />}
    >
      <ProjectLeadCard project={project} dso={dso} />
      {!project.finishedAt && <ProjectOutlook project={project} dso={dso} />}
      {isMosaic(project) && <PanelProgress project={project} />}
      <ProjectLog project={project} />
      <ProjectActions project={project} dso={dso} />
    </ScrollScreen>
  );
}
