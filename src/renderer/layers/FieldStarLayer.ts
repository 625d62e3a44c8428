import { useCallback } from "react";

import { convertVectorToEquatorial } from "@/astronomy/frames";
import { containsCircle, type SkyCircle } from "@/astronomy/viewCuller";
import { DOME_LIMITING_MAG, FIELD_LIMITING_MAG } from "@/models/star";
import type { SqlExecutor } from "@/services/database";
import { useDatabases } from "@/state/DatabasesContext";
import { loadFaintStars } from "@/storage/starRepository";

import type { SkyLayer } from "../skyLayer";
import type { SkyScene } from "../skyScene";
import { createStarPoints } from "../starPoints";
import { useSkyLayer } from "../useSkyLayer";

interface StarField extends SkyCircle {
  limitingMag: number;
}

/** A field is loaded larger and deeper than the view, so that small moves need no query. */
const RADIUS_MARGIN_FACTOR = 1.25;
const DEPTH_MARGIN_MAG = 0.5;
/** Stars within this many magnitudes of the limit are too dim to be worth loading. */
const INVISIBLE_EXCESS_MAG = 0.5;

function createFieldStarLayer(scene: SkyScene, database: SqlExecutor): SkyLayer {
  let loadedField: StarField | null = null;
  let pointsLayer: SkyLayer | null = null;
  let isLoading = false;
  let isDisposed = false;

  async function loadField(field: StarField): Promise<void> {
    isLoading = true;
    const center = convertVectorToEquatorial(field.direction);
    const stars = await loadFaintStars(
      database,
      center,
      field.radiusDeg,
      field.limitingMag,
    ).finally(() => (isLoading = false));
    if (isDisposed) return;
    if (pointsLayer) scene.removeLayer(pointsLayer);
    loadedField = field;
    pointsLayer = { order: "stars", objects: [createStarPoints(scene.uniforms, stars)] };
    scene.addLayer(pointsLayer);
  }

  return {
    order: "stars",
    objects: [],
    update(frame) {
      const limitingMag = Math.min(frame.limitingMag - INVISIBLE_EXCESS_MAG, FIELD_LIMITING_MAG);
      if (isLoading || limitingMag <= DOME_LIMITING_MAG) return;
      const isLoaded =
        loadedField &&
        loadedField.limitingMag >= limitingMag &&
        containsCircle(loadedField, frame.view);
      if (isLoaded) return;
      loadField({
        direction: frame.view.direction,
        radiusDeg: frame.view.radiusDeg * RADIUS_MARGIN_FACTOR,
        limitingMag: limitingMag + DEPTH_MARGIN_MAG,
      }).catch(scene.reportError);
    },
    dispose() {
      isDisposed = true;
      if (pointsLayer) scene.removeLayer(pointsLayer);
    },
  };
}

/** The stars of magnitude 8 to 11 that `StarLayer` lacks, read for the cells in view on zooming in. */
export function FieldStarLayer(): null {
  const { starsDatabase } = useDatabases();
  useSkyLayer(useCallback((scene) => createFieldStarLayer(scene, starsDatabase), [starsDatabase]));
  return null;
}
