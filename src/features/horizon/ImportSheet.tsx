import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";

import { SkylineCard } from "./SkylineCard";
import type { HorizonImport } from "./useHorizonFiles";

interface ImportSheetProps {
  horizonImport: HorizonImport;
  onApply(altitudesDeg: readonly number[]): void;
  onPickFile(): void;
  onClose(): void;
}

/** Previews a picked horizon file, or gives the reason that it cannot be read. */
export function ImportSheet({
  horizonImport,
  onApply,
  onPickFile,
  onClose,
}: ImportSheetProps): ReactNode {
  const fileName = (
    <AppText variant="detail" numberOfLines={1}>
      {horizonImport.fileName}
    </AppText>
  );

  if ("errorMessage" in horizonImport) {
    return (
      <Sheet
        title="File not imported"
        onClose={onClose}
        footer={<Button label="Choose another file" onPress={onPickFile} />}
      >
        {fileName}
        <Notice icon="alert-circle-outline" color="bad" message={horizonImport.errorMessage} />
        <AppText variant="caption">
          Your horizon is unchanged. Alidade reads files from N.I.N.A., Stellarium, APCC, KStars,
          Observer Pro, AstroPlanner, TheSkyX and MountWizzard4.
        </AppText>
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Import this horizon?"
      onClose={onClose}
      footer={
        <Button label="Use this horizon" onPress={() => onApply(horizonImport.altitudesDeg)} />
      }
    >
      {fileName}
      <SkylineCard altitudesDeg={horizonImport.altitudesDeg} />
    </Sheet>
  );
}
