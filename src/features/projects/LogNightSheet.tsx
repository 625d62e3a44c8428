import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { DateStepper } from "@/components/NightStepper";
import { Sheet } from "@/components/Sheet";
import { Row } from "@/components/Stack";
import { useAsyncAction } from "@/components/useAsyncAction";
import { createLogFormInput, logFormSchema } from "@/formats/projectForms";
import { formatExactHours } from "@/formats/time";
import type { LogEntry, ProjectWithLog } from "@/models/project";
import { isMosaic } from "@/planning/mosaic";
import { isNightLogged, sumHours } from "@/planning/projectProgress";
import { useNight } from "@/state/NightContext";
import { useProjects } from "@/state/ProjectsContext";

import { PanelGrid } from "./PanelGrid";
import { useLogDefaults } from "./useLogDefaults";

interface LogNightSheetProps {
  project: ProjectWithLog;
  /** Without it, a new entry is prefilled from the schedule. */
  editedEntry?: LogEntry;
  onClose(): void;
}

export function LogNightSheet({ project, editedEntry, onClose }: LogNightSheetProps): ReactNode {
  const { tonightDate } = useNight();
  const { saveLogEntry } = useProjects();
  const { defaultDate, createScheduledEntry } = useLogDefaults(project);
  const [date, setDate] = useState(editedEntry?.date ?? defaultDate);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const scheduledEntry = createScheduledEntry(date);
  const scheduledHours = sumHours(scheduledEntry.panelHours);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(logFormSchema),
    defaultValues: createLogFormInput((editedEntry ?? scheduledEntry).panelHours),
  });
  const { isDirty } = formState;
  const [submitEntry, isSaving] = useAsyncAction(
    handleSubmit(({ panelHours }) =>
      saveLogEntry(project.id, { date, panelHours }, editedEntry?.date).then(onClose),
    ),
  );

  function selectDate(nextDate: string): void {
    setDate(nextDate);
    if (!editedEntry && !isDirty)
      reset(createLogFormInput(createScheduledEntry(nextDate).panelHours));
  }

  function findDateError(): string | undefined {
    if (date === editedEntry?.date || isSaving) return undefined;
    if (date > tonightDate) return "That night is still to come.";
    return isNightLogged(project, date)
      ? "That night is already in the log. Choose another, or edit its entry."
      : undefined;
  }

  const dateError = findDateError();
  const hasUnitInFields = project.mosaicCols <= 3;
  const footer = isConfirmingDiscard ? (
    <>
      <Button label="Discard changes" variant="destructive" onPress={onClose} />
      <Button
        label="Keep editing"
        variant="secondary"
        onPress={() => setIsConfirmingDiscard(false)}
      />
    </>
  ) : (
    <Button
      label="Save hours"
      disabled={dateError !== undefined}
      isBusy={isSaving}
      onPress={submitEntry}
    />
  );

  return (
    <Sheet
      title={editedEntry ? "Edit entry" : "Log a night"}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={footer}
    >
      <Row justify="space-between" gap="sm">
        <AppText variant="detail" color="secondary">
          Evening of
        </AppText>
        <DateStepper date={date} onChange={selectDate} />
      </Row>
      {dateError && (
        <AppText variant="caption" color="bad" role="alert">
          {dateError}
        </AppText>
      )}
      {!hasUnitInFields && <AppText variant="detail">Hours imaged on each panel</AppText>}
      <PanelGrid
        grid={project}
        renderPanel={(index) => (
          <FormField
            control={control}
            name={`panelHours.${index}`}
            label={isMosaic(project) ? `Panel ${index + 1}` : "Hours imaged"}
            unit={hasUnitInFields ? "h" : undefined}
            keyboardType="decimal-pad"
            selectTextOnFocus
          />
        )}
      />
      {scheduledHours > 0 && (
        <AppText variant="caption">
          You scheduled {formatExactHours(scheduledHours)} on this night.
        </AppText>
      )}
    </Sheet>
  );
}
