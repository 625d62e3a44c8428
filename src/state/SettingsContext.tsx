import { useCallback, useMemo, useRef, type PropsWithChildren, type ReactNode } from "react";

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

  // A caller such as a toast can hold `updateSettings` long after the render that gave it.
  const latestSettingsRef = useRef<Settings>(undefined);

  const updateSettings = useCallback(
    async (changes: Partial<Settings>) => {
      const latestSettings = latestSettingsRef.current ?? settings;
      if (!latestSettings) return;
      latestSettingsRef.current = { ...latestSettings, ...changes };
      await storeSettings(latestSettingsRef.current);
    },
    [settings, storeSettings],
  );
  const state = useMemo(
    () => (settings ? { settings, updateSettings } : null),
    [settings, updateSettings],
  );

  return settings && <SettingsContext value={state}>{children}</SettingsContext>;
}
