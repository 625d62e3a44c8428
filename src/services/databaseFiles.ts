import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import catalogAsset from "@assets/data/catalog-v1.db";
import placesAsset from "@assets/data/places-v1.db";
import starsAsset from "@assets/data/stars-v1.db";

import { createDatabase, type Database } from "./database";

export const BUNDLED_DATABASE_ASSETS = {
  catalog: catalogAsset,
  places: placesAsset,
  stars: starsAsset,
};

export type BundledDatabaseName = keyof typeof BUNDLED_DATABASE_ASSETS;

export interface DatabaseFiles {
  /** Opens `user.db`, creating it on first launch. */
  openUserDatabase(): Promise<Database>;
  openBundledDatabase(name: BundledDatabaseName): Promise<Database>;
}

export function wrapSqliteConnection(connection: SQLiteDatabase): Database {
  return createDatabase({
    executeScript: (sql) => connection.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  });
}

/**
 * Copies a bundled database into the cache directory, which phone backups skip. The copy is named
 * by content hash and renamed only when complete, so an update replaces it and an interrupted copy
 * is never opened.
 */
async function installBundledDatabase(name: BundledDatabaseName): Promise<File> {
  const asset = Asset.fromModule(BUNDLED_DATABASE_ASSETS[name]);
  const directory = new Directory(Paths.cache, "databases", name);
  const installedFile = new File(directory, `${asset.hash}.db`);
  if (installedFile.exists) return installedFile;

  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`localUri of bundled database "${name}" is null`);

  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  const partialFile = new File(directory, "partial.db");
  await new File(localUri).copy(partialFile);
  partialFile.rename(installedFile.name);
  return installedFile;
}

export function createDeviceDatabaseFiles(): DatabaseFiles {
  return {
    openUserDatabase: async () => wrapSqliteConnection(await openDatabaseAsync("user.db")),
    async openBundledDatabase(name) {
      const file = await installBundledDatabase(name);
      return wrapSqliteConnection(await openDatabaseAsync(file.name, {}, file.parentDirectory.uri));
    },
  };
}
