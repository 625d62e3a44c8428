import type { ReactNode } from "react";

import { useSettings } from "@/state/SettingsContext";

import { IconButton } from "./IconButton";
import { useGuardedAction } from "./useGuardedAction";

export function RedModeButton(): ReactNode {
  const { settings, updateSettings } = useSettings();
  const toggleRedMode = useGuardedAction(() => updateSettings({ isRedMode: !settings.isRedMode }));
  return (
    <IconButton
      icon={settings.isRedMode ? "eye" : "eye-outline"}
      label="Red mode"
      variant="plain"
      hasHaptic
      isSelected={settings.isRedMode}
      onPress={toggleRedMode}
    />
  );
}
