import { useGuardedAction } from "@/components/useGuardedAction";
import { formatBackup } from "@/formats/backup";
import { useDatabases } from "@/state/DatabasesContext";
import { useServices } from "@/state/ServicesContext";
import { useSettings } from "@/state/SettingsContext";
import { loadUserData } from "@/storage/userDataRepository";
import { getCivilDate } from "@/utils/civilDate";

/** Returns an action that writes the backup file and opens the share sheet. */
export function useExportBackup(): () => void {
  const { clock, fileExchange } = useServices();
  const { userDatabase } = useDatabases();
  const { settings } = useSettings();

  const exportBackup = useGuardedAction(async () => {
    const nowMs = clock.getNowMs();
    const userData = await loadUserData(userDatabase);
    await fileExchange.shareFile({
      fileName: `alidade-backup-${getCivilDate(nowMs, clock.getTimeZone())}.json`,
      text: formatBackup({ createdAt: new Date(nowMs).toISOString(), settings, ...userData }),
      mimeType: "application/json",
      uti: "public.json",
    });
  }, "The backup could not be shared. Check that your phone has free space, then try again.");
  return exportBackup;
}
