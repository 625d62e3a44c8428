import { useState, type ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Section } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { IconButton } from "@/components/IconButton";
import { ListRow, RowGroup } from "@/components/ListRow";
import { useGuardedAction } from "@/components/useGuardedAction";
import { formatImagedPanels } from "@/formats/projectText";
import { formatDate, formatDateWithYear, formatExactHours } from "@/formats/time";
import type { LogEntry, ProjectWithLog } from "@/models/project";
import { listLogEntries, sumHours } from "@/planning/projectProgress";
import { useProjects } from "@/state/ProjectsContext";

import { LogNightSheet } from "./LogNightSheet";

/** The logged nights. A tap edits an entry. */
export function ProjectLog({ project }: { project: ProjectWithLog }): ReactNode {
  const { deleteLogEntry } = useProjects();
  const [sheet, setSheet] = useState<{ kind: "edit" | "delete"; entry: LogEntry }>();
  const closeSheet = (): void => setSheet(undefined);
  const deleteEntry = useGuardedAction((date: string) =>
    deleteLogEntry(project.id, date).then(closeSheet),
  );

  return (
    <Section title="Log">
      <RowGroup>
        {project.log.length === 0 && (
          <ListRow
            icon="moon-outline"
            title="No nights yet"
            detail="Log each night’s hours to watch the goal come closer."
          />
        )}
        {listLogEntries(project).map((entry) => (
          <ListRow
            key={entry.date}
            title={formatDateWithYear(entry.date)}
            detail={entry.panelHours.length > 1 ? formatImagedPanels(entry) : undefined}
            trailing={
              <AppText variant="bodyStrong" color="value">
                {formatExactHours(sumHours(entry.panelHours))}
              </AppText>
            }
            control={
              <IconButton
                icon="trash-outline"
                label={`Delete entry of ${formatDate(entry.date)}`}
                variant="plain"
                onPress={() => setSheet({ kind: "delete", entry })}
              />
            }
            onPress={() => setSheet({ kind: "edit", entry })}
          />
        ))}
      </RowGroup>
      {sheet?.kind === "edit" && (
        <LogNightSheet project={project} editedEntry={sheet.entry} onClose={closeSheet} />
      )}
      {sheet?.kind === "delete" && (
        <ConfirmSheet
          title="Delete this entry?"
          message={`The ${formatExactHours(sumHours(sheet.entry.panelHours))} of ${formatDate(sheet.entry.date)} will no longer count towards the goal.`}
          confirmLabel="Delete entry"
          onConfirm={() => deleteEntry(sheet.entry.date)}
          onCancel={closeSheet}
        />
      )}
    </Section>
  );
}
