import { useMemo, type ReactNode } from "react";

import { AtmosphereLayer } from "@/renderer/layers/AtmosphereLayer";
import { ConstellationLayer } from "@/renderer/layers/ConstellationLayer";
import { DeepSkyLayer } from "@/renderer/layers/DeepSkyLayer";
import { FieldStarLayer } from "@/renderer/layers/FieldStarLayer";
import { GridLayer } from "@/renderer/layers/GridLayer";
import { GroundLayer, TRANSLUCENT_GROUND_OPACITY } from "@/renderer/layers/GroundLayer";
import { MilkyWayLayer } from "@/renderer/layers/MilkyWayLayer";
import { PictureLayer } from "@/renderer/layers/PictureLayer";
import { SelectionLayer } from "@/renderer/layers/SelectionLayer";
import { SolarSystemLayer } from "@/renderer/layers/SolarSystemLayer";
import { StarLayer } from "@/renderer/layers/StarLayer";
import { TrackLayer } from "@/renderer/layers/TrackLayer";
import { useCatalog } from "@/state/CatalogContext";
import { useActiveSite } from "@/state/NightContext";

import { filterObjectsByCatalog, type LayerSettings } from "./layerSettings";
import type { SkySelection } from "./useSkySelection";

interface DomeLayersProps {
  layers: LayerSettings;
  selection: SkySelection | null;
}

export function DomeLayers({ layers, selection }: DomeLayersProps): ReactNode {
  const { horizonAltitudesDeg } = useActiveSite();
  const { objects } = useCatalog();
  const shownObjects = useMemo(
    () => filterObjectsByCatalog(objects, layers.catalogs),
    [objects, layers.catalogs],
  );
  const groundOpacity = selection?.isBelowHorizon ? TRANSLUCENT_GROUND_OPACITY : 1;

  return (
    <>
      <AtmosphereLayer />
      {layers.hasMilkyWay && <MilkyWayLayer />}
      {layers.hasPictures && <PictureLayer />}
      {layers.hasHorizontalGrid && <GridLayer frame="horizontal" />}
      {layers.hasEquatorialGrid && <GridLayer frame="j2000" />}
      {layers.hasConstellations && <ConstellationLayer />}
      <StarLayer />
      <FieldStarLayer />
      <DeepSkyLayer objects={shownObjects} />
      <SolarSystemLayer />
      <GroundLayer
        altitudesDeg={horizonAltitudesDeg}
        opacity={layers.hasGround ? groundOpacity : 0}
      />
      {selection && <TrackLayer track={selection.pass.track} />}
      {selection && <SelectionLayer target={selection.target} />}
    </>
  );
}
