import { useMemo, type PropsWithChildren, type ReactNode } from "react";

import type { Settings } from "@/models/settings";
import { SETTINGS_RECORD } from "@/storage/settingsRecord";

import { createRequiredContext } from "./createRequiredContext";
import { useStoredRecord } from "./useStoredRecord";

interface SettingsState {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

const [SettingsContext, useSettings] = createRequiredContext<SettingsState>("Settings");
export { useSettings };

export function SettingsProvider({ children }: PropsWithChildren): ReactNode {
  const [settings, storeSettings] = useStoredRecord(SETTINGS_RECORD);

  const state = useMemo<SettingsState | undefined>(
    () =>
      settings && {
        settings,
        updateSettings: (changes) => storeSettings({ ...settings, ...changes }),
      },
    [settings, storeSettings],
  );

  return state && <SettingsContext value={state}>{children}</SettingsContext>;
}
