import type { ReactNode } from "react";

import type { SkyTarget } from "@/models/skyTarget";
import { ConstellationLayer } from "@/renderer/layers/ConstellationLayer";
import { DeepSkyLayer } from "@/renderer/layers/DeepSkyLayer";
import { GroundLayer } from "@/renderer/layers/GroundLayer";
import { SelectionLayer } from "@/renderer/layers/SelectionLayer";
import { useCatalog } from "@/state/CatalogContext";
import { useActiveSite } from "@/state/NightContext";


/** Translucent, so that a target that has not risen can still be found. */
const GROUND_OPACITY = 0.75;

interface TargetLayersProps {
  target: SkyTarget | null;
  isOverCamera: boolean;
}

export function TargetLayers({ target, isOverCamera }: TargetLayersProps): ReactNode {
  const { horizonAltitudesDeg } = useActiveSite();
  const { objects } = useCatalog();
  return (
    <>
      <ConstellationLayer />
      <DeepSkyLayer objects={objects} />
      <GroundLayer altitudesDeg={horizonAltitudesDeg} opacity={isOverCamera ? 0 : GROUND_OPACITY} />
      {target && <SelectionLayer target={target} />}
    </>
  );
}
