import { normalizeSearchText } from "@/utils/text";

import { formatAsiairCsv, formatKStarsCsv, formatNinaCsv } from "./csv";
import { formatPlainText } from "./plainText";
import type { ExportTarget } from "./target";

/** In display order. Settings store these ids, so they are permanent. */
export const EXPORT_FORMAT_IDS = ["nina", "asiair", "kstars", "text"] as const;

export type ExportFormatId = (typeof EXPORT_FORMAT_IDS)[number];

export interface ExportFormat {
  label: string;
  fileExtension: string;
  mimeType: string;
  /** The uniform type identifier for the iOS share sheet. */
  uti: string;
  /** One line that tells the user how to load the export. */
  importHint: string;
  supportsMultipleTargets: boolean;
  formatTargets(targets: readonly ExportTarget[]): string;
}

export interface ExportFile {
  fileName: string;
  text: string;
}

const CSV_FILE_TYPE = {
  fileExtension: "csv",
  mimeType: "text/csv",
  uti: "public.comma-separated-values-text",
};

export const EXPORT_FORMATS: Record<ExportFormatId, ExportFormat> = {
  nina: {
    label: "N.I.N.A.",
    ...CSV_FILE_TYPE,
    importHint:
      "In the simple sequencer, choose “Import Targets from external source”. It replaces the targets there.",
    supportsMultipleTargets: true,
    formatTargets: formatNinaCsv,
  },
  asiair: {
    label: "ASIAIR",
    ...CSV_FILE_TYPE,
    importHint: "Copy, then paste into Plan → Import in ASIAIR 3. Set the camera angle yourself.",
    supportsMultipleTargets: true,
    formatTargets: formatAsiairCsv,
  },
  kstars: {
    label: "KStars/Ekos",
    ...CSV_FILE_TYPE,
    importHint: "In the Mosaic Planner, enter the same telescope and camera, then import the file.",
    supportsMultipleTargets: false,
    formatTargets: formatKStarsCsv,
  },
  text: {
    label: "Plain text",
    fileExtension: "txt",
    mimeType: "text/plain",
    uti: "public.plain-text",
    importHint:
      "Enter the J2000 coordinates and position angle in any capture program, or the target’s name in a smart telescope’s app.",
    supportsMultipleTargets: true,
    formatTargets: formatPlainText,
  },
};

/** Returns the formats that can hold `targetCount` targets, in display order. */
export function listExportFormatIds(targetCount: number): ExportFormatId[] {
  return EXPORT_FORMAT_IDS.filter((formatId) =>
    EXPORT_FORMATS[formatId].supportsMultipleTargets ? targetCount >= 1 : targetCount === 1,
  );
}

/** In code points. At four bytes each, the file name stays under the usual limit of 255 bytes. */
const MAX_FILE_STEM_LENGTH = 50;

/** Reduces `title` to lower-case letters, digits and hyphens. */
export function createFileStem(title: string): string {
  const characters = [...normalizeSearchText(title)].slice(0, MAX_FILE_STEM_LENGTH);
  return characters.join("").trim().replace(/ /g, "-") || "target";
}

/**
 * Writes `targets`, in order, in one format. The file is named after `title`, by default the first
 * target's name, and the format: "m-42-nina.csv".
 */
export function createExportFile(
  formatId: ExportFormatId,
  targets: readonly ExportTarget[],
  title?: string,
): ExportFile {
  const format = EXPORT_FORMATS[formatId];
  if (!listExportFormatIds(targets.length).includes(formatId)) {
    throw new RangeError(`format "${formatId}" cannot hold ${targets.length} targets`);
  }
  return {
    fileName: `${createFileStem(title ?? targets[0].name)}-${formatId}.${format.fileExtension}`,
    text: `${format.formatTargets(targets)}\n`,
  };
}
