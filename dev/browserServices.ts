import { Asset } from "expo-asset";
import { getDocumentAsync } from "expo-document-picker";
import { deserializeDatabaseAsync } from "expo-sqlite";
import initSqlJs from "sql.js/dist/sql-wasm-browser.js";
import sqlJsWasm from "sql.js/dist/sql-wasm-browser.wasm";

import type { Database } from "@/services/database";
import {
  BUNDLED_DATABASE_ASSETS,
  createDeviceDatabaseFiles,
  wrapSqliteConnection,
  type DatabaseFiles,
} from "@/services/databaseFiles";
import type { FileExchange } from "@/services/fileExchange";

import { wrapSqlJsConnection } from "./sqlJsConnection";

/**
 * In a browser, expo-sqlite returns a blob as a view of its whole WebAssembly memory. The next row
 * can overwrite it, and each query copies all of that memory out of the worker.
 */
async function openDatabaseWithBlobs(fileBytes: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqlJsWasm).uri });
  return wrapSqlJsConnection(new sqlJs.Database(fileBytes));
}

export function createBrowserDatabaseFiles(): DatabaseFiles {
  return {
    async openUserDatabase() {
      const database = await createDeviceDatabaseFiles().openUserDatabase();
      // Flushing browser storage is slow, and a write-ahead log needs one flush per commit.
      // Without shared memory, it requires the exclusive locking mode.
      await database.executeScript(
        "PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL",
      );
      return database;
    },
    // A browser has no file system to copy a bundled database to, so it opens one in memory.
    async openBundledDatabase(name) {
      const response = await fetch(Asset.fromModule(BUNDLED_DATABASE_ASSETS[name]).uri);
      const fileBytes = new Uint8Array(await response.arrayBuffer());
      return name === "stars"
        ? openDatabaseWithBlobs(fileBytes)
        : wrapSqliteConnection(await deserializeDatabaseAsync(fileBytes));
    },
  };
}

/** A browser has no share sheet, so a shared file is downloaded. */
export function createBrowserFileExchange(): FileExchange {
  return {
    async shareFile({ fileName, text, mimeType }) {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = fileName;
      link.click();
    },
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
      return file
        ? { fileName: file.name, sizeBytes: file.size, readText: () => file.text() }
        : null;
    },
  };
}
