import type { ReactNode } from "react";

import { AppText, Strong } from "@/components/AppText";
import { ProgressBar } from "@/components/ProgressBar";
import { Column } from "@/components/Stack";
import { useIsCompact } from "@/components/useIsCompact";
import { formatProjectProgress, formatProjectStatus } from "@/formats/projectText";
import type { ProjectWithLog } from "@/models/project";
import { computeProjectProgress } from "@/planning/projectProgress";

/** A bar above the logged hours and the hours to go. */
export function ProjectProgressBar({ project }: { project: ProjectWithLog }): ReactNode {
  const isCompact = useIsCompact();
  const { fraction, remainingHours } = computeProjectProgress(project);
  const isComplete = remainingHours === 0 || project.finishedAt !== null;
  return (
    <Column gap="xs">
      <ProgressBar fraction={fraction} color={isComplete ? "good" : "accent"} />
      <AppText variant="caption" color={isComplete ? "good" : "secondary"}>
        <Strong>{formatProjectProgress(project)}</Strong>
        {(isComplete || !isCompact) && ` · ${formatProjectStatus(project)}`}
      </AppText>
    </Column>
  );
}
