import { useState } from "react";

import { useGuardedAction } from "@/components/useGuardedAction";
import { createFileStem } from "@/formats/exports/exportFile";
import {
  assertHorizonFileSize,
  formatHorizonFile,
  HorizonFileError,
  parseHorizonFile,
} from "@/formats/horizonFile";
import { useActiveSite } from "@/state/NightContext";
import { useServices } from "@/state/ServicesContext";

export type HorizonImport = { fileName: string } & (
  { altitudesDeg: number[] } | { errorMessage: string }
);

interface HorizonFiles {
  /** The file that was last picked, until `clearImport`. */
  horizonImport: HorizonImport | null;
  pickFile(): void;
  clearImport(): void;
  exportFile(altitudesDeg: readonly number[]): void;
}

export function useHorizonFiles(): HorizonFiles {
  const { fileExchange } = useServices();
  const { site } = useActiveSite();
  const [horizonImport, setHorizonImport] = useState<HorizonImport | null>(null);

  const pickFile = useGuardedAction(async () => {
    const file = await fileExchange.pickFile();
    if (!file) return;
    try {
      assertHorizonFileSize(file.sizeBytes);
      setHorizonImport({
        fileName: file.fileName,
        altitudesDeg: parseHorizonFile(await file.readText()),
      });
    } catch (error) {
      if (!(error instanceof HorizonFileError)) throw error;
      setHorizonImport({ fileName: file.fileName, errorMessage: error.message });
    }
  }, "That file could not be opened as text.");

  const exportFile = useGuardedAction(
    (altitudesDeg: readonly number[]) =>
      fileExchange.shareFile({
        fileName: `${createFileStem(site.name)}-horizon.hrz`,
        text: formatHorizonFile(altitudesDeg),
        // With "text/plain", some Android apps append ".txt" to the name.
        mimeType: "application/octet-stream",
        uti: "public.data",
      }),
    "The horizon file could not be shared.",
  );

  return { horizonImport, pickFile, clearImport: () => setHorizonImport(null), exportFile };
}
