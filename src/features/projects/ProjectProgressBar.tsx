import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { ProgressBar } from "@/components/ProgressBar";
import { Column, Row } from "@/components/Stack";
import { formatProjectProgress, formatProjectStatus } from "@/formats/projectText";
import type { ProjectWithLog } from "@/models/project";
import { computeProjectProgress } from "@/planning/projectProgress";

/** A bar above the logged hours and the hours to go. */
export function ProjectProgressBar({ project }: { project: ProjectWithLog }): ReactNode {
  const { fraction, remainingHours } = computeProjectProgress(project);
  const isComplete = remainingHours === 0 || project.finishedAt !== null;
  return (
    <Column gap="xs">
      <ProgressBar fraction={fraction} color={isComplete ? "good" : "accent"} />
      <Row justify="space-between" canWrap>
        <AppText variant="captionStrong">{formatProjectProgress(project)} </AppText>
        <AppText variant="caption" color={isComplete ? "good" : "secondary"}>
          {formatProjectStatus(project)}
        </AppText>
      </Row>
    </Column>
  );
}
