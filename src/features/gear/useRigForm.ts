import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useRef, useState } from "react";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";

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
  /** Fills the fields that `preset` has. */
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

function suggestRigName(
  { smartTelescope, telescope, camera }: PresetSelection,
  focalText: string,
): string {
  if (smartTelescope) return smartTelescope.model;
  const focalMm = rigFormSchema.shape.focalMm.safeParse(focalText).data;
  const telescopeName = telescope?.model ?? (focalMm && `${focalMm} mm`);
  return [telescopeName, camera?.model].filter(Boolean).join(" + ");
}

/** Keeps the name field on the suggested name until the user types another. */
function useSuggestedName(form: RigForm["form"], presets: PresetSelection): void {
  const { control, getValues, setValue } = form;
  const suggestedName = suggestRigName(presets, useWatch({ control, name: "focalMm" }));
  const previousSuggestionRef = useRef(suggestedName);

  useEffect(() => {
    if (["", previousSuggestionRef.current].includes(getValues("name").trim())) {
      setValue("name", suggestedName, { shouldDirty: true, shouldValidate: suggestedName !== "" });
    }
    previousSuggestionRef.current = suggestedName;
  }, [getValues, setValue, suggestedName]);
}

export function useRigForm(storedRig: Rig | undefined): RigForm {
  const [presets, setPresets] = useState<PresetSelection>({});
  const form = useForm({
    resolver: zodResolver(rigFormSchema),
    defaultValues: createRigFormInput(storedRig),
    mode: "onTouched",
  });
  useSuggestedName(form, presets);

  function applyPreset(preset: EquipmentPreset): void {
    const values: Partial<RigFormOutput> = { ...preset.optics, ...preset.sensor };
    if (preset.category === "smartTelescope") values.reducer = 1;
    for (const [field, value] of Object.entries(values)) {
      form.setValue(field as keyof RigFormInput, String(value), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
    setPresets(addPreset(presets, preset));
  }

  return { form, presets, applyPreset };
}
