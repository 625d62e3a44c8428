import type { LogEntry, LoggedHours, Project, ProjectWithLog } from "@/models/project";
import type { Database, SqlExecutor } from "@/services/database";
import { groupByKey } from "@/utils/groupByKey";

import { upsertRow, type Table } from "./rows";

export const PROJECTS_TABLE: Table<Project> = {
  name: "projects",
  columns: [
    "id",
    "dsoId",
    "frameId",
    "mosaicCols",
    "mosaicRows",
    "goalHours",
    "createdAt",
    "finishedAt",
  ],
};

export const LOGGED_HOURS_TABLE: Table<LoggedHours> = {
  name: "loggedHours",
  columns: ["projectId", "date", "panelNumber", "hours"],
};

/** Returns every project with its log, newest project first. */
export async function listProjects(executor: SqlExecutor): Promise<ProjectWithLog[]> {
  const [projects, loggedHours] = await Promise.all([
    executor.queryRows<Project>("SELECT * FROM projects ORDER BY createdAt DESC, id"),
    executor.queryRows<LoggedHours>("SELECT * FROM loggedHours ORDER BY date DESC, panelNumber"),
  ]);
  const logsByProjectId = groupByKey(loggedHours, (row) => row.projectId);
  return projects.map((project) => ({ ...project, log: logsByProjectId.get(project.id) ?? [] }));
}

/** Inserts or updates `project`. Its log is unchanged. */
export function saveProject(executor: SqlExecutor, project: Project): Promise<void> {
  return upsertRow(executor, PROJECTS_TABLE, project);
}

/** Deletes a project with its log. */
export function deleteProject(executor: SqlExecutor, projectId: string): Promise<void> {
  return executor.runStatement("DELETE FROM projects WHERE id = ?", [projectId]);
}

/** Stores `entry` in place of the entry of `replacedDate`, which differs when the date was edited. */
export function saveLogEntry(
  database: Database,
  projectId: string,
  { date, panelHours }: LogEntry,
  replacedDate: string = date,
): Promise<void> {
  const rows = panelHours
    .map((hours, index) => ({ projectId, date, panelNumber: index + 1, hours }))
    .filter(({ hours }) => hours > 0);
  return database.runTransaction(async (transaction) => {
    await deleteLogEntry(transaction, projectId, replacedDate);
    for (const row of rows) await upsertRow(transaction, LOGGED_HOURS_TABLE, row);
  });
}

export function deleteLogEntry(
  executor: SqlExecutor,
  projectId: string,
  date: string,
): Promise<void> {
  return executor.runStatement("DELETE FROM loggedHours WHERE projectId = ? AND date = ?", [
    projectId,
    date,
  ]);
}
