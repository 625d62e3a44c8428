import type { ReactNode } from "react";

import type { HorizontalPosition } from "@/models/coordinates";
import type { SkyTarget } from "@/models/skyTarget";
import { computeClearanceDeg } from "@/planning/targetPass";
import { ConstellationLayer } from "@/renderer/layers/ConstellationLayer";
import { DeepSkyLayer } from "@/renderer/layers/DeepSkyLayer";
import { GroundLayer, TRANSLUCENT_GROUND_OPACITY } from "@/renderer/layers/GroundLayer";
import { PictureLayer } from "@/renderer/layers/PictureLayer";
import { SelectionLayer } from "@/renderer/layers/SelectionLayer";
import { useCatalog } from "@/state/CatalogContext";
import { useActiveSite } from "@/state/NightContext";

interface TargetLayersProps {
  target: SkyTarget | null;
  position: HorizontalPosition | null;
  isOverCamera: boolean;
}

export function TargetLayers({ target, position, isOverCamera }: TargetLayersProps): ReactNode {
  const { horizonAltitudesDeg } = useActiveSite();
  const { objects } = useCatalog();
  const isBelowHorizon =
    position !== null && computeClearanceDeg(position, horizonAltitudesDeg) < 0;
  const groundOpacity = isBelowHorizon ? TRANSLUCENT_GROUND_OPACITY : 1;
  return (
    <>
      {!isOverCamera && <PictureLayer />}
      <ConstellationLayer />
      <DeepSkyLayer objects={objects} />
      <GroundLayer altitudesDeg={horizonAltitudesDeg} opacity={isOverCamera ? 0 : groundOpacity} />
      {target && <SelectionLayer target={target} />}
    </>
  );
}
