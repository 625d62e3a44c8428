import type { ReactNode } from "react";

import { LoadingState } from "@/components/EmptyState";
import { ScrollScreen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Column } from "@/components/Stack";
import type { Dso } from "@/models/dso";

import { INITIAL_SCALE } from "./scales";
import { UniverseMap } from "./UniverseMap";
import { useMappedObjects } from "./useMappedObjects";

export function UniverseView({ onSelectObject }: { onSelectObject(dso: Dso): void }): ReactNode {
  const objects = useMappedObjects();
  if (objects) return <UniverseMap objects={objects} onSelectObject={onSelectObject} />;
  return (
    <ScrollScreen
      header={<ScreenHeader eyebrow="Universe view" title={INITIAL_SCALE.title} hasBackButton />}
    >
      <Column isFlexible justify="center">
        <LoadingState message="Placing the catalogue in space…" />
      </Column>
    </ScrollScreen>
  );
}
