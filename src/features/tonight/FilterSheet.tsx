import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Section } from "@/components/Card";
import { Chip, ChipGroup, type ChipOption } from "@/components/Chip";
import { Sheet } from "@/components/Sheet";
import { Row } from "@/components/Stack";
import { SubscriberGate } from "@/components/SubscriberGate";
import { formatCount } from "@/formats/quantities";
import { NO_FILTERS, type TypeGroup } from "@/planning/targetFilters";

import { AdvancedFilterSections } from "./AdvancedFilterSections";
import type { FilterControls } from "./useTargetFilters";

const TYPE_OPTIONS: ChipOption<TypeGroup>[] = [
  { value: "galaxy", label: "Galaxies" },
  { value: "emission", label: "Emission nebulae" },
  { value: "reflection", label: "Reflection nebulae" },
  { value: "dark", label: "Dark nebulae" },
  { value: "planetary", label: "Planetary nebulae" },
  { value: "remnant", label: "Supernova remnants" },
  { value: "globular", label: "Globular clusters" },
  { value: "open", label: "Open clusters" },
];

const SIZE_OPTIONS: ChipOption<number | null>[] = [
  { value: null, label: "Any" },
  { value: 5, label: "5′" },
  { value: 15, label: "15′" },
  { value: 30, label: "30′" },
  { value: 60, label: "1°" },
];

interface FilterSheetProps extends FilterControls {
  /** `undefined` while the list is loading. */
  matchCount: number | undefined;
  onClose(): void;
}

export function FilterSheet({
  filters,
  onChangeFilters,
  matchCount,
  onClose,
}: FilterSheetProps): ReactNode {
  const { typeGroups } = filters;

  function toggleTypeGroup(group: TypeGroup): void {
    onChangeFilters({
      typeGroups: typeGroups.includes(group)
        ? typeGroups.filter((other) => other !== group)
        : [...typeGroups, group],
    });
  }

  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <Row gap="sm">
          <Button
            label="Reset"
            variant="secondary"
            isFlexible
            onPress={() => onChangeFilters(NO_FILTERS)}
          />
          <Button
            label={`Show ${matchCount === undefined ? "targets" : formatCount(matchCount, "target")}`}
            isFlexible
            onPress={onClose}
          />
        </Row>
      }
    >
      <Section title="Type">
        <Row gap="sm" canWrap>
          {TYPE_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={typeGroups.includes(value)}
              onPress={() => toggleTypeGroup(value)}
            />
          ))}
        </Row>
      </Section>
      <Section title="Minimum size">
        <ChipGroup
          options={SIZE_OPTIONS}
          value={filters.minSizeArcmin}
          onChange={(minSizeArcmin) => onChangeFilters({ minSizeArcmin })}
          isSegmented
        />
      </Section>
      <SubscriberGate
        label="Advanced filters"
        description="Magnitude, surface brightness, constellation, narrowband and broadband"
      >
        <AdvancedFilterSections filters={filters} onChangeFilters={onChangeFilters} />
      </SubscriberGate>
    </Sheet>
  );
}
