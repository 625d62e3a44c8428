import { useCallback, useEffect, useState } from "react";

import type { Database } from "@/services/database";

import { useDatabases } from "./DatabasesContext";

/** Runs `write` on `user.db`, then reads the records again. Rejects if `write` does. */
export type ApplyWrite = (write: (database: Database) => Promise<void>) => Promise<void>;

/**
 * Mirrors the result of `loadRecords` in React state; `undefined` until the first read ends.
 * `user.db` stays the only source of truth: the state changes only after a write has succeeded.
 */
export function useUserRecords<Records>(
  loadRecords: (database: Database) => Promise<Records>,
): [Records | undefined, ApplyWrite] {
  const { userDatabase, userDataRevision } = useDatabases();
  const [records, setRecords] = useState<Records>();
  const [loadError, setLoadError] = useState<unknown>();

  useEffect(() => {
    loadRecords(userDatabase).then(setRecords, setLoadError);
  }, [loadRecords, userDatabase, userDataRevision]);

  const applyWrite = useCallback<ApplyWrite>(
    async (write) => {
      await write(userDatabase);
      setRecords(await loadRecords(userDatabase));
    },
    [loadRecords, userDatabase],
  );

  if (loadError) throw loadError;
  return [records, applyWrite];
}
