import { useState, type ReactNode } from "react";

import { Section } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { FormField } from "@/components/FormField";
import { Row } from "@/components/Stack";
import { useIsCompact } from "@/components/useIsCompact";
import { RIG_NUMBER_FIELDS } from "@/formats/rigForm";
import type { EquipmentCategory } from "@/models/equipment";

import { PresetSheet } from "./PresetSheet";
import type { RigForm } from "./useRigForm";

type NumberFieldName = keyof typeof RIG_NUMBER_FIELDS;

export function RigFields({ form, applyPreset }: Omit<RigForm, "presets">): ReactNode {
  const isCompact = useIsCompact();
  const [sheetCategory, setSheetCategory] = useState<EquipmentCategory | null>(null);

  function renderNumberField(name: NumberFieldName): ReactNode {
    const options = RIG_NUMBER_FIELDS[name];
    return (
      <FormField
        key={name}
        control={form.control}
        name={name}
        label={options.label}
        unit={options.unit}
        keyboardType={"isInteger" in options ? "number-pad" : "decimal-pad"}
        isFlexible
      />
    );
  }

  function renderFieldRows(names: NumberFieldName[]): ReactNode {
    const rows = isCompact ? [names.slice(0, 2), names.slice(2)] : [names];
    return rows.map((rowNames) => (
      <Row key={rowNames[0]} gap="sm" align="flex-start">
        {rowNames.map(renderNumberField)}
      </Row>
    ));
  }

  function renderPresetButton(category: "telescope" | "camera"): ReactNode {
    return (
      <Chip
        label="Find model"
        aria-label={`Find model of ${category}`}
        icon="search-outline"
        onPress={() => setSheetCategory(category)}
      />
    );
  }

  return (
    <>
      <Section title="Telescope" trailing={renderPresetButton("telescope")}>
        {renderFieldRows(["focalMm", "apertureMm", "reducer"])}
      </Section>
      <Section title="Camera" trailing={renderPresetButton("camera")}>
        {renderFieldRows(["sensorWpx", "sensorHpx", "pixelUm"])}
      </Section>
      <FormField control={form.control} name="name" label="Rig name" returnKeyType="done" />
      {sheetCategory && (
        <PresetSheet
          category={sheetCategory}
          onSelect={(preset) => {
            applyPreset(preset);
            setSheetCategory(null);
          }}
          onClose={() => setSheetCategory(null)}
        />
      )}
    </>
  );
}
