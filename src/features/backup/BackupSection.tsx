import type { ReactNode } from "react";

import { Section } from "@/components/Card";
import { ListRow, RowGroup } from "@/components/ListRow";

import { useExportBackup } from "./useExportBackup";
import { useRestoreFlow } from "./useRestoreFlow";

export function BackupSection(): ReactNode {
  const exportBackup = useExportBackup();
  const { pickBackup, restoreSheet } = useRestoreFlow();
  return (
    <Section title="Backup">
      <RowGroup>
        <ListRow
          icon="share-outline"
          title="Export a backup"
          detail="There is no account, so this file is your only copy"
          onPress={exportBackup}
        />
        <ListRow
          icon="download-outline"
          title="Restore a backup"
          detail="See what the file holds before you restore it"
          onPress={pickBackup}
        />
      </RowGroup>
      {restoreSheet}
    </Section>
  );
}
