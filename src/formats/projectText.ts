import type { SavedFrame } from "@/models/frame";
import type { LogEntry, ProjectWithLog } from "@/models/project";
import { isMosaic } from "@/planning/mosaic";
import { computeProjectProgress } from "@/planning/projectProgress";

import { formatPositionAngle } from "./coordinates";
import { formatMosaicGrid } from "./rigText";
import { formatExactHours } from "./time";

/** Formats as "12.5 of 20 h". */
export function formatProjectProgress(project: ProjectWithLog): string {
  return `${computeProjectProgress(project).loggedHours} of ${formatExactHours(project.goalHours)}`;
}

/** Returns "7.5 h to go", "Goal reached" or "Finished". */
export function formatProjectStatus(project: ProjectWithLog): string {
  if (project.finishedAt) return "Finished";
  const { remainingHours } = computeProjectProgress(project);
  return remainingHours > 0 ? `${formatExactHours(remainingHours)} to go` : "Goal reached";
}

/** Formats as "PA 125° · FRA400" or "2 × 2 · PA 125° · FRA400". */
export function formatFrameSummary(frame: SavedFrame): string {
  const gridTexts = isMosaic(frame) ? [formatMosaicGrid(frame)] : [];
  return [...gridTexts, `PA ${formatPositionAngle(frame.paDeg)}`, frame.rigName].join(" · ");
}

/** Returns "Project" or "Project · 2 × 2 mosaic". */
export function formatProjectKind(project: ProjectWithLog): string {
  return isMosaic(project) ? `Project · ${formatMosaicGrid(project)} mosaic` : "Project";
}

/** Formats as "Panel 2" or "Panels 1, 2, 4". */
export function formatImagedPanels({ panelHours }: LogEntry): string {
  const panelNumbers = panelHours.flatMap((hours, index) => (hours > 0 ? index + 1 : []));
  return `${panelNumbers.length > 1 ? "Panels" : "Panel"} ${panelNumbers.join(", ")}`;
}
