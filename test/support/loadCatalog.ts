import { readFileSync } from "node:fs";

import type { Dso } from "@/models/dso";
import type { Database } from "@/services/database";
import { loadAllObjects } from "@/storage/catalogRepository";

import { openSqlJsDatabase } from "./sqlJsDatabase";

/** Opens the bundled catalogue. The working directory must be the project root. */
export function openCatalogDatabase(): Promise<Database> {
  return openSqlJsDatabase(readFileSync("assets/data/catalog-v1.db"));
}

export async function loadCatalog(): Promise<Dso[]> {
  return loadAllObjects(await openCatalogDatabase());
}
