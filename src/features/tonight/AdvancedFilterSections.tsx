import { useMemo, useState, type ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Section } from "@/components/Card";
import { Chip, ChipGroup, type ChipOption } from "@/components/Chip";
import { Row } from "@/components/Stack";
import { SearchField } from "@/components/TextField";
import type { AdvancedFilters } from "@/planning/targetFilters";
import { useCatalog } from "@/state/CatalogContext";
import { normalizeSearchText } from "@/utils/text";

import type { FilterControls } from "./useTargetFilters";

const MAX_SUGGESTION_COUNT = 6;

function createLimitOptions(limits: number[]): ChipOption<number | null>[] {
  return [
    { value: null, label: "Any" },
    ...limits.map((value) => ({ value, label: String(value) })),
  ];
}

const MAGNITUDE_OPTIONS = createLimitOptions([6, 8, 10, 12]);
const SURFACE_BRIGHTNESS_OPTIONS = createLimitOptions([21, 22, 23, 24]);

const BAND_OPTIONS: ChipOption<AdvancedFilters["goodBand"]>[] = [
  { value: null, label: "Any" },
  { value: "broadband", label: "Broadband" },
  { value: "narrowband", label: "Narrowband" },
];

function ConstellationFilter({ filters, onChangeFilters }: FilterControls): ReactNode {
  const { objects } = useCatalog();
  const [query, setQuery] = useState("");
  const names = useMemo(
    () => [...new Set(objects.map((dso) => dso.constellation))].sort(),
    [objects],
  );

  if (filters.constellation !== null) {
    return (
      <Row>
        <Chip
          icon="close"
          label={filters.constellation}
          accessibilityHint="Removes this filter"
          isSelected
          onPress={() => onChangeFilters({ constellation: null })}
        />
      </Row>
    );
  }

  const queryKey = normalizeSearchText(query);
  const options = names
    .filter((name) => ` ${normalizeSearchText(name)}`.includes(` ${queryKey}`))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((name) => ({ value: name, label: name }));
  return (
    <>
      <SearchField placeholder="Any constellation" value={query} onChangeText={setQuery} />
      {queryKey !== "" && (
        <ChipGroup
          options={options}
          value={null}
          onChange={(constellation) => onChangeFilters({ constellation })}
        />
      )}
      {options.length === 0 && (
        <AppText variant="caption">No match. Use the Latin name, such as Cygnus.</AppText>
      )}
    </>
  );
}

export function AdvancedFilterSections({ filters, onChangeFilters }: FilterControls): ReactNode {
  return (
    <>
      <Section title="Good on this night in">
        <ChipGroup
          options={BAND_OPTIONS}
          value={filters.goodBand}
          onChange={(goodBand) => onChangeFilters({ goodBand })}
          isSegmented
        />
      </Section>
      <Section title="Constellation">
        <ConstellationFilter filters={filters} onChangeFilters={onChangeFilters} />
      </Section>
      <Section title="Faintest magnitude">
        <ChipGroup
          options={MAGNITUDE_OPTIONS}
          value={filters.maxMag}
          onChange={(maxMag) => onChangeFilters({ maxMag })}
          isSegmented
        />
        <AppText variant="caption">A limit hides nebulae that have no measured magnitude.</AppText>
      </Section>
      <Section title="Faintest surface brightness">
        <ChipGroup
          options={SURFACE_BRIGHTNESS_OPTIONS}
          value={filters.maxSurfaceBrightness}
          onChange={(maxSurfaceBrightness) => onChangeFilters({ maxSurfaceBrightness })}
          isSegmented
        />
        <AppText variant="caption">
          In mag/arcsec². Orion is about 21 and the Cave about 24.
        </AppText>
      </Section>
    </>
  );
}
