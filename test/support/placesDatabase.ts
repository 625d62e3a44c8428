import { readFileSync } from "node:fs";
import path from "node:path";

import type { Database } from "@/services/database";

import { openSqlJsDatabase } from "./sqlJsDatabase";

/** Opens the bundled gazetteer in memory. */
export function openPlacesDatabase(): Promise<Database> {
  return openSqlJsDatabase(readFileSync(path.join(__dirname, "../../assets/data/places-v1.db")));
}
