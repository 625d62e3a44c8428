import Constants from "expo-constants";
import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { ScrollScreen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { BackupSection } from "@/features/backup/BackupSection";
import { DisplaySections } from "@/features/settings/DisplaySections";
import { PrivacySection } from "@/features/settings/PrivacySection";

export function SettingsScreen(): ReactNode {
  return (
    <ScrollScreen header={<ScreenHeader title="Settings" hasBackButton />}>
      <DisplaySections />
      <BackupSection />
      <PrivacySection />
      <AppText variant="caption" align="center">
        Alidade version {Constants.expoConfig?.version}
      </AppText>
    </ScrollScreen>
  );
}
