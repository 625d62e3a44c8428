import type { ReactNode } from "react";

import { Section } from "@/components/Card";
import { ChipGroup, type ChipOption } from "@/components/Chip";
import { RowGroup } from "@/components/ListRow";
import { SwitchRow } from "@/components/SwitchRow";
import { useGuardedAction } from "@/components/useGuardedAction";
import type { UnitSystem } from "@/models/settings";
import { useSettings } from "@/state/SettingsContext";

const UNIT_OPTIONS: ChipOption<UnitSystem>[] = [
  { value: "metric", label: "°C, km/h" },
  { value: "imperial", label: "°F, mph" },
];

const CLOCK_OPTIONS: ChipOption<boolean>[] = [
  { value: true, label: "24-hour" },
  { value: false, label: "12-hour" },
];

export function DisplaySections(): ReactNode {
  const { settings, updateSettings } = useSettings();
  const saveSettings = useGuardedAction(updateSettings);
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="eye-outline"
          title="Red mode"
          detail="Keeps your eyes adapted to the dark"
          isOn={settings.isRedMode}
          onChange={(isRedMode) => saveSettings({ isRedMode })}
        />
      </RowGroup>
      <Section title="Units">
        <ChipGroup
          options={UNIT_OPTIONS}
          value={settings.units}
          onChange={(units) => saveSettings({ units })}
          isSegmented
        />
      </Section>
      <Section title="Clock">
        <ChipGroup
          options={CLOCK_OPTIONS}
          value={settings.is24HourClock}
          onChange={(is24HourClock) => saveSettings({ is24HourClock })}
          isSegmented
        />
      </Section>
    </>
  );
}
