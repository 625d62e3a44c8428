import { useState, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { SearchListSheet } from "@/components/SearchListSheet";
import type { EquipmentCategory, EquipmentPreset } from "@/models/equipment";
import { searchEquipmentPresets } from "@/storage/equipmentPresets";

import { formatPresetFigures } from "./equipmentText";

const CATEGORY_ICONS: Record<EquipmentCategory, IconName> = {
  telescope: "telescope-outline",
  camera: "camera-outline",
  smartTelescope: "hardware-chip-outline",
};

interface PresetSheetProps {
  /** Listed until the user types. A search covers every category. */
  category: EquipmentCategory;
  onSelect(preset: EquipmentPreset): void;
  onClose(): void;
}

export function PresetSheet({ category, onSelect, onClose }: PresetSheetProps): ReactNode {
  const [query, setQuery] = useState("");
  return (
    <SearchListSheet
      title={category === "camera" ? "Choose a camera" : "Choose a telescope"}
      placeholder="Brand or model"
      query={query}
      onChangeQuery={setQuery}
      items={searchEquipmentPresets(query, query.trim() === "" ? category : undefined)}
      renderRow={(preset) => (
        <ListRow
          icon={CATEGORY_ICONS[preset.category]}
          title={preset.name}
          detail={formatPresetFigures(preset)}
          onPress={() => onSelect(preset)}
        />
      )}
      emptyContent={
        <EmptyState
          icon={CATEGORY_ICONS[category]}
          title="Not in the list"
          message="Any model works. Its figures are on the maker’s specification page."
        >
          <Button label="Type the figures" variant="secondary" onPress={onClose} />
        </EmptyState>
      }
      onClose={onClose}
    />
  );
}
