import { useState, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { useGuardedAction } from "@/components/useGuardedAction";
import { assertBackupSize, BackupError, parseBackup, type Backup } from "@/formats/backup";
import { useServices } from "@/state/ServicesContext";

import { RestoreSheet } from "./RestoreSheet";

interface RestoreFlow {
  pickBackup(): void;
  /** Render this anywhere in the screen. */
  restoreSheet: ReactNode;
}

/** Picks a backup file, then shows what it holds or why it cannot be restored. */
export function useRestoreFlow(): RestoreFlow {
  const { fileExchange } = useServices();
  const [result, setResult] = useState<Backup | BackupError | null>(null);
  const closeSheet = (): void => setResult(null);

  const pickBackup = useGuardedAction(async () => {
    const file = await fileExchange.pickFile();
    if (!file) return;
    try {
      assertBackupSize(file.sizeBytes);
      setResult(parseBackup(await file.readText()));
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      setResult(error);
    }
  }, "That file could not be opened.");

  const restoreSheet =
    result instanceof BackupError ? (
      <Sheet
        title="Backup not restored"
        onClose={closeSheet}
        footer={<Button label="Choose another file" onPress={pickBackup} />}
      >
        <Notice
          icon="alert-circle-outline"
          color="bad"
          message={`${result.message} Nothing has been changed.`}
        />
      </Sheet>
    ) : (
      result && <RestoreSheet backup={result} onClose={closeSheet} />
    );
  return { pickBackup, restoreSheet };
}
