import { useCallback, useMemo, useState, type PropsWithChildren, type ReactNode } from "react";

import { createLazyDatabase, type Database } from "@/services/database";
import type { BundledDatabaseName, DatabaseFiles } from "@/services/databaseFiles";
import { migrateUserDatabase } from "@/storage/userDatabase";

import { createRequiredContext } from "./createRequiredContext";
import { useServices } from "./ServicesContext";
import { useRequiredAsyncResult } from "./useAsyncResult";

type Databases = Record<`${BundledDatabaseName | "user"}Database`, Database>;

interface DatabasesState extends Databases {
  /** Increases on each `reloadUserData` call. */
  userDataRevision: number;
  /** Makes every `useUserRecords` read again, after a change across subjects such as a restore. */
  reloadUserData(): void;
}

const [DatabasesContext, useDatabases] = createRequiredContext<DatabasesState>("Databases");
export { useDatabases };

async function openDatabases(files: DatabaseFiles): Promise<Databases> {
  const userDatabase = await files.openUserDatabase();
  await migrateUserDatabase(userDatabase);
  return {
    userDatabase,
    catalogDatabase: createLazyDatabase(() => files.openBundledDatabase("catalog")),
    placesDatabase: createLazyDatabase(() => files.openBundledDatabase("places")),
    starsDatabase: createLazyDatabase(() => files.openBundledDatabase("stars")),
  };
}

export function DatabasesProvider({ children }: PropsWithChildren): ReactNode {
  const { databaseFiles } = useServices();
  const { value: databases } = useRequiredAsyncResult(
    useCallback(() => openDatabases(databaseFiles), [databaseFiles]),
  );
  const [userDataRevision, setUserDataRevision] = useState(0);

  const state = useMemo(
    () =>
      databases && {
        ...databases,
        userDataRevision,
        reloadUserData: () => setUserDataRevision((revision) => revision + 1),
      },
    [databases, userDataRevision],
  );

  return state && <DatabasesContext value={state}>{children}</DatabasesContext>;
}
