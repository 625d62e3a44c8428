import type { ReactNode } from "react";

import type { MappedObject } from "@/astronomy/universeMap";
import { AppText, Strong } from "@/components/AppText";
import { ChipGroup } from "@/components/Chip";
import { GlassPanel } from "@/components/GlassPanel";
import { Column } from "@/components/Stack";
import { formatDistance } from "@/formats/objectText";
import { formatInteger } from "@/formats/quantities";
import { useCatalog } from "@/state/CatalogContext";

import { GroupLegend } from "./GroupLegend";
import { countObjectsInScale, SCALES, type Scale } from "./scales";

const SCALE_OPTIONS = SCALES.map((scale) => ({ value: scale, label: scale.label }));

interface ScalePanelProps {
  objects: readonly MappedObject[];
  scale: Scale;
  onSelectScale(scale: Scale): void;
}

export function ScalePanel({ objects, scale, onSelectScale }: ScalePanelProps): ReactNode {
  const omittedCount = useCatalog().objects.length - objects.length;
  return (
    <GlassPanel>
      <Column>
        <AppText variant="detail" aria-live="polite">
          <Strong>{formatInteger(countObjectsInScale(objects, scale))}</Strong> objects within{" "}
          <Strong>{formatDistance(scale.maxDistanceLy)}</Strong>
        </AppText>
        <AppText variant="caption">
          {formatInteger(omittedCount)} without a distance are left out
        </AppText>
      </Column>
      <GroupLegend />
      <ChipGroup options={SCALE_OPTIONS} value={scale} onChange={onSelectScale} isSegmented />
    </GlassPanel>
  );
}
