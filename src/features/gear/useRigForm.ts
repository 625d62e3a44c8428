import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import {
  createRigFormInput,
  rigFormSchema,
  type RigFormInput,
  type RigFormOutput,
} from "@/formats/rigForm";
import type { EquipmentCategory, EquipmentPreset } from "@/models/equipment";
import type { Rig } from "@/models/rig";

type PresetSelection = Partial<Record<EquipmentCategory, EquipmentPreset>>;

export interface RigForm {
  form: UseFormReturn<RigFormInput, unknown, RigFormOutput>;
  presets: PresetSelection;
  /** Fills the fields that `preset` has, and the name unless the user has given one. */
  applyPreset(preset: EquipmentPreset): void;
}

/** A smart telescope replaces both parts, and either part replaces a smart telescope. */
function addPreset(
  { telescope, camera }: PresetSelection,
  preset: EquipmentPreset,
): PresetSelection {
  return preset.category === "smartTelescope"
    ? { smartTelescope: preset }
    : { telescope, camera, [preset.category]: preset };
}

function suggestRigName({ smartTelescope, telescope, camera }: PresetSelection): string {
  return [smartTelescope, telescope, camera].flatMap((preset) => preset?.model ?? []).join(" + ");
}

export function useRigForm(storedRig: Rig | undefined): RigForm {
  const [presets, setPresets] = useState<PresetSelection>({});
  const form = useForm({
    resolver: zodResolver(rigFormSchema),
    defaultValues: createRigFormInput(storedRig),
    mode: "onTouched",
  });

  function applyPreset(preset: EquipmentPreset): void {
    const nextPresets = addPreset(presets, preset);
    const values: Partial<RigFormOutput> = { ...preset.optics, ...preset.sensor };
    if (preset.category === "smartTelescope") values.reducer = 1;
    if (["", suggestRigName(presets)].includes(form.getValues("name").trim())) {
      values.name = suggestRigName(nextPresets);
    }
    for (const [field, value] of Object.entries(values)) {
      form.setValue(field as keyof RigFormInput, String(value), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
    setPresets(nextPresets);
  }

  return { form, presets, applyPreset };
}
