import type { ReactNode } from "react";

import { TextButton } from "@/components/TextButton";

import { useRestoreFlow } from "./useRestoreFlow";

/** Restores a backup on a fresh install, where Settings cannot be reached yet. */
export function RestoreLink(): ReactNode {
  const { pickBackup, restoreSheet } = useRestoreFlow();
  return (
    <>
      <TextButton label="Restore a backup" onPress={pickBackup} />
      {restoreSheet}
    </>
  );
}
