import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import type { EquipmentPreset } from "@/models/equipment";
import { searchEquipmentPresets } from "@/storage/equipmentPresets";
import { GUTTER, SPACING } from "@/theme/metrics";

/** In descending order of name, which puts the widely owned ZWO Seestars first. */
const SMART_TELESCOPES = searchEquipmentPresets("", "smartTelescope").reverse();

interface SmartTelescopeChipsProps {
  selectedPreset: EquipmentPreset | undefined;
  onSelect(preset: EquipmentPreset): void;
}

export function SmartTelescopeChips({
  selectedPreset,
  onSelect,
}: SmartTelescopeChipsProps): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {SMART_TELESCOPES.map((preset) => (
        <Chip
          key={preset.name}
          label={preset.model}
          isSelected={preset === selectedPreset}
          onPress={() => onSelect(preset)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GUTTER },
  chips: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
