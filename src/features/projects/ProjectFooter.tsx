import { useState, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { FontScaleLimit } from "@/components/FontScaleLimit";
import { Row } from "@/components/Stack";
import { useGuardedAction } from "@/components/useGuardedAction";
import type { ProjectWithLog } from "@/models/project";
import { computeProjectProgress } from "@/planning/projectProgress";
import { useProjects } from "@/state/ProjectsContext";
import { useServices } from "@/state/ServicesContext";

import { LogNightSheet } from "./LogNightSheet";

/** The main actions. Finishing becomes the primary one once the goal is reached. */
export function ProjectFooter({ project }: { project: ProjectWithLog }): ReactNode {
  const { clock } = useServices();
  const { saveProject } = useProjects();
  const [isLogging, setIsLogging] = useState(false);
  const toggleFinished = useGuardedAction(() =>
    saveProject({
      ...project,
      finishedAt: project.finishedAt ? null : new Date(clock.getNowMs()).toISOString(),
    }),
  );
  if (project.finishedAt)
    return <Button label="Reopen project" variant="secondary" onPress={toggleFinished} />;

  const isGoalReached = computeProjectProgress(project).remainingHours === 0;
  return (
    <FontScaleLimit>
      <Row gap="sm" align="stretch">
        <Button
          label="Mark finished"
          variant={isGoalReached ? "primary" : "secondary"}
          isFlexible
          onPress={toggleFinished}
        />
        <Button
          label="Log a night"
          icon="add"
          variant={isGoalReached ? "secondary" : "primary"}
          isFlexible
          onPress={() => setIsLogging(true)}
        />
        {isLogging && <LogNightSheet project={project} onClose={() => setIsLogging(false)} />}
      </Row>
    </FontScaleLimit>
  );
}
