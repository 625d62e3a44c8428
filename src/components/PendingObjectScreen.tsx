import type { ReactNode } from "react";

import { useCatalog } from "@/state/CatalogContext";

import { EmptyState, LoadingState } from "./EmptyState";
import { ScrollScreen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";

/** Takes the place of a screen whose object has not loaded yet, or is not in the catalogue. */
export function PendingObjectScreen({ dsoId }: { dsoId: string }): ReactNode {
  return (
    <ScrollScreen header={<ScreenHeader title={dsoId} hasBackButton />}>
      {useCatalog().isComplete ? (
        <EmptyState
          icon="help-outline"
          title="Not in the catalogue"
          message="A newer version of Alidade may include this object."
        />
      ) : (
        <LoadingState message="Opening the catalogue…" />
      )}
    </ScrollScreen>
  );
}
