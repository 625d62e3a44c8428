import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { ProgressBar } from "@/components/ProgressBar";
import { Column, Row } from "@/components/Stack";
import { formatProjectProgress } from "@/formats/projectText";
import { computeProjectProgress } from "@/planning/projectProgress";
import { useProjects } from "@/state/ProjectsContext";

/** The progress of the target's newest open project. Renders nothing without one. */
export function ProjectProgressLine({ dsoId }: { dsoId: string }): ReactNode {
  const project = useProjects().projects.find(
    (candidate) => candidate.dsoId === dsoId && !candidate.finishedAt,
  );
  if (!project) return null;
  const progressText = formatProjectProgress(project);
  return (
    <Row gap="sm">
      <Icon name="flag-outline" size={14} color="accent" />
      <Column isFlexible>
        <ProgressBar fraction={computeProjectProgress(project).fraction} />
      </Column>
      <AppText variant="captionStrong" aria-label={`Project: ${progressText}`}>
        {progressText}
      </AppText>
    </Row>
  );
}
