import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FactRow } from "@/components/Fact";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { useShowToast } from "@/components/Toast";
import { useAsyncAction } from "@/components/useAsyncAction";
import { useGuardedAction } from "@/components/useGuardedAction";
import type { Backup } from "@/formats/backup";
import { formatInteger } from "@/formats/quantities";
import { formatDateWithYear } from "@/formats/time";
import type { UserData } from "@/models/userData";
import { useDatabases } from "@/state/DatabasesContext";
import { useServices } from "@/state/ServicesContext";
import { useSettings } from "@/state/SettingsContext";
import { useSites } from "@/state/SitesContext";
import { replaceUserData } from "@/storage/userDataRepository";
import { getCivilDate } from "@/utils/civilDate";

const SUBJECTS: readonly { key: keyof UserData; label: string }[] = [
  { key: "sites", label: "Sites" },
  { key: "horizons", label: "Horizons" },
  { key: "rigs", label: "Rigs" },
  { key: "frames", label: "Saved frames" },
  { key: "favourites", label: "Favourites" },
  { key: "projects", label: "Projects" },
  { key: "schedules", label: "Night schedules" },
];

/** Shows what `backup` holds, and restores it on confirmation. */
export function RestoreSheet({ backup, onClose }: { backup: Backup; onClose(): void }): ReactNode {
  const showToast = useShowToast();
  const { clock } = useServices();
  const { userDatabase, reloadUserData } = useDatabases();
  const { settings, updateSettings } = useSettings();
  const hasUserData = useSites().sites.length > 0;
  const createdDate = getCivilDate(Date.parse(backup.createdAt), clock.getTimeZone());

  const restoreSettings = useGuardedAction(
    () =>
      updateSettings({
        ...backup.settings,
        // An older file must not bring a dismissed notice back.
        isLockNoticeDismissed:
          settings.isLockNoticeDismissed || backup.settings.isLockNoticeDismissed,
      }),
    "Your data was restored, but the display settings could not be saved.",
  );

  const [restoreBackup, isRestoring] = useAsyncAction(async () => {
    await replaceUserData(userDatabase, backup);
    reloadUserData();
    onClose();
    showToast({ message: "Backup restored" });
    await restoreSettings();
  }, "The backup could not be restored: it is damaged, or the phone is full. Nothing has been changed.");

  return (
    <Sheet
      title="Restore this backup?"
      onClose={onClose}
      footer={
        <Button
          label={hasUserData ? "Replace my data" : "Restore"}
          variant={hasUserData ? "destructive" : "primary"}
          icon={hasUserData ? "warning-outline" : undefined}
          isBusy={isRestoring}
          onPress={restoreBackup}
        />
      }
    >
      {hasUserData && (
        <Notice
          icon="warning-outline"
          color="caution"
          message="It replaces everything that you have saved on this phone."
        />
      )}
      <Card>
        <FactRow label="Made on" value={formatDateWithYear(createdDate)} />
        {SUBJECTS.map(({ key, label }) => (
          <FactRow key={key} label={label} value={formatInteger(backup[key].length)} />
        ))}
      </Card>
    </Sheet>
  );
}
