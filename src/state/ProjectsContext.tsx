import { useMemo, type PropsWithChildren, type ReactNode } from "react";

import type { LogEntry, Project, ProjectWithLog } from "@/models/project";
import * as repository from "@/storage/projectRepository";

import { createRequiredContext } from "./createRequiredContext";
import { useFrames } from "./FramesContext";
import { useUserRecords } from "./useUserRecords";

interface ProjectsState {
  /** Open and finished projects, newest first. */
  projects: readonly ProjectWithLog[];
  saveProject(project: Project): Promise<void>;
  deleteProject(projectId: string): Promise<void>;
  saveLogEntry(projectId: string, entry: LogEntry, replacedDate?: string): Promise<void>;
  deleteLogEntry(projectId: string, date: string): Promise<void>;
}

const [ProjectsContext, useProjects] = createRequiredContext<ProjectsState>("Projects");
export { useProjects };

export function ProjectsProvider({ children }: PropsWithChildren): ReactNode {
  const { frames } = useFrames();
  const [projects, applyWrite] = useUserRecords(repository.listProjects);

  const state = useMemo<ProjectsState | undefined>(() => {
    if (!projects) return undefined;
    const frameIds = new Set(frames.map((frame) => frame.id));
    return {
      // Deleting a frame clears `frameId` in the database without a write through this context.
      projects: projects.map((project) =>
        project.frameId === null || frameIds.has(project.frameId)
          ? project
          : { ...project, frameId: null },
      ),
      saveProject: (project) => applyWrite((database) => repository.saveProject(database, project)),
      deleteProject: (projectId) =>
        applyWrite((database) => repository.deleteProject(database, projectId)),
      saveLogEntry: (projectId, entry, replacedDate) =>
        applyWrite((database) => repository.saveLogEntry(database, projectId, entry, replacedDate)),
      deleteLogEntry: (projectId, date) =>
        applyWrite((database) => repository.deleteLogEntry(database, projectId, date)),
    };
  }, [projects, frames, applyWrite]);

  return state && <ProjectsContext value={state}>{children}</ProjectsContext>;
}
