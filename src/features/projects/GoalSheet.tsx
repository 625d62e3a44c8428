import { zodResolver } from "@hookform/resolvers/zod";
import type { PropsWithChildren, ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ChipGroup } from "@/components/Chip";
import { FormField } from "@/components/FormField";
import { Sheet } from "@/components/Sheet";
import { useAsyncAction } from "@/components/useAsyncAction";
import { goalFormSchema } from "@/formats/projectForms";
import { formatExactHours } from "@/formats/time";

const GOAL_OPTIONS = [5, 10, 20, 40].map((hours) => ({
  value: hours,
  label: formatExactHours(hours),
}));

interface GoalSheetProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  initialGoalHours: number;
  panelCount: number;
  /** The sheet closes when this resolves, and keeps what was typed when it rejects. */
  onSubmit(goalHours: number): Promise<void>;
  onClose(): void;
}

/** Asks for a goal in hours, below `children`. */
export function GoalSheet({
  title,
  submitLabel,
  initialGoalHours,
  panelCount,
  onSubmit,
  onClose,
  children,
}: GoalSheetProps): ReactNode {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(goalFormSchema),
    defaultValues: { goalHours: String(initialGoalHours) },
  });
  const goalHours = goalFormSchema.safeParse(useWatch({ control })).data?.goalHours;
  const [submitGoal, isSaving] = useAsyncAction(
    handleSubmit(async (values) => {
      await onSubmit(values.goalHours);
      onClose();
    }),
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={submitLabel} isBusy={isSaving} onPress={submitGoal} />}
    >
      {children}
      <FormField
        control={control}
        name="goalHours"
        label="Goal"
        unit="hours"
        keyboardType="decimal-pad"
        selectTextOnFocus
      />
      <ChipGroup
        options={GOAL_OPTIONS}
        value={goalHours}
        onChange={(hours) => setValue("goalHours", String(hours), { shouldValidate: true })}
        isSegmented
      />
      {panelCount > 1 && goalHours !== undefined && (
        <AppText variant="detail">
          That is {formatExactHours(goalHours / panelCount)} for each of the {panelCount} panels.
        </AppText>
      )}
    </Sheet>
  );
}
