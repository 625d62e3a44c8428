import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { Section } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { FontScaleLimit } from "@/components/FontScaleLimit";
import { ScrollScreen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Row } from "@/components/Stack";
import { useAsyncAction } from "@/components/useAsyncAction";
import { useDiscardPrompt } from "@/components/useDiscardPrompt";
import { useGuardedAction } from "@/components/useGuardedAction";
import { LiveFieldPreview, LiveOpticsReadout } from "@/features/gear/LiveOptics";
import { RigFields } from "@/features/gear/RigFields";
import { SmartTelescopeChips } from "@/features/gear/SmartTelescopeChips";
import { useRigForm } from "@/features/gear/useRigForm";
import type { RigFormOutput } from "@/formats/rigForm";
import type { StackScreenProps } from "@/navigation/routes";
import { useRigs } from "@/state/RigsContext";

export function RigFormScreen({ navigation, route }: StackScreenProps<"RigForm">): ReactNode {
  const { rigId: editedRigId, frameDsoId } = route.params ?? {};
  const { rigs, saveRig, deleteRig } = useRigs();
  const storedRig = rigs.find(({ id }) => id === editedRigId);
  // One id for the life of the form makes a repeated save an update, not a duplicate.
  const [rigId] = useState(() => editedRigId ?? randomUUID());
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const { form, presets, applyPreset } = useRigForm(storedRig);
  const { discardPrompt, allowLeaving } = useDiscardPrompt(form.formState.isDirty);

  const [submitRig, isSaving] = useAsyncAction(async (values: RigFormOutput) => {
    await saveRig({ ...values, id: rigId, isActive: storedRig?.isActive ?? true });
    allowLeaving();
    if (frameDsoId) navigation.replace("Framing", { dsoId: frameDsoId });
    else navigation.goBack();
  });

  const confirmDeletion = useGuardedAction(async () => {
    await deleteRig(rigId);
    allowLeaving();
    navigation.goBack();
  }, "The rig could not be deleted. Try again.");

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          eyebrow={frameDsoId && "Before you frame"}
          title={editedRigId ? "Edit rig" : "Add your rig"}
          hasBackButton
        />
      }
      footer={
        <FontScaleLimit>
          <Row gap="md">
            <LiveOpticsReadout form={form} />
            <Button
              label="Save rig"
              icon="checkmark"
              isBusy={isSaving}
              onPress={form.handleSubmit(submitRig)}
            />
          </Row>
        </FontScaleLimit>
      }
    >
      {!editedRigId && (
        <Section title="Smart telescopes">
          <SmartTelescopeChips selectedPreset={presets.smartTelescope} onSelect={applyPreset} />
        </Section>
      )}
      <LiveFieldPreview form={form} />
      <RigFields form={form} applyPreset={applyPreset} />
      {storedRig && (
        <Button
          label="Delete rig"
          variant="destructive"
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      )}
      {storedRig && isDeleteSheetOpen && (
        <ConfirmSheet
          title={`Delete ${storedRig.name}?`}
          message="The frames that you saved with this rig stay in Plan."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setIsDeleteSheetOpen(false)}
        />
      )}
      {discardPrompt}
    </ScrollScreen>
  );
}
