import { z } from "zod";

import { EXPORT_FORMAT_IDS, type ExportFormatId } from "@/formats/exports/exportFile";

import type { StoredRecord } from "./storedRecord";

/** The format last chosen in the Send sheet. Plain text is the default: it suits any program. */
export const EXPORT_FORMAT_RECORD: StoredRecord<ExportFormatId> = {
  key: "exportFormat",
  schema: z.enum(EXPORT_FORMAT_IDS).catch("text"),
};
