import { useCallback, useEffect, useMemo, useState } from "react";

import { convertHorizontalToVector } from "@/astronomy/frames";
import { getTargetHorizontalPosition, type SkySnapshot } from "@/astronomy/solarSystem";
import { isInTier } from "@/catalog/tiers";
import type { HorizontalPosition } from "@/models/coordinates";
import type { SkyTarget } from "@/models/skyTarget";
import { computeClearanceDeg, computeTargetPass, type TargetPass } from "@/planning/targetPass";
import type { SkyCamera } from "@/renderer/skyCamera";
import { useEntitlement } from "@/state/EntitlementContext";
import { useActiveSite } from "@/state/NightContext";
import { ARCMIN_PER_DEGREE, clamp } from "@/utils/math";
import { MS_PER_HOUR } from "@/utils/time";

export interface SkySelection {
  target: SkyTarget;
  position: HorizontalPosition;
  isBelowHorizon: boolean;
  pass: TargetPass;
}

interface SkySelectionState {
  selection: SkySelection | null;
  selectTarget(target: SkyTarget | null): void;
  /** Selects `target`, flies to it and follows it through time until the user drags the sky. */
  flyToTarget(target: SkyTarget): void;
}

const CONSTELLATION_FOV_DEG = 45;
const MOON_FOV_DEG = 1.1;
const MIN_OBJECT_FOV_DEG = 0.7;
const FOV_PER_OBJECT_SIZE = 1.9;

function selectFieldOfView(target: SkyTarget): number {
  if (target.kind === "dso") {
    const fovDeg = (FOV_PER_OBJECT_SIZE * target.dso.majArcmin) / ARCMIN_PER_DEGREE;
    return clamp(fovDeg, MIN_OBJECT_FOV_DEG, CONSTELLATION_FOV_DEG);
  }
  return target.kind === "body" && target.name === "Moon" ? MOON_FOV_DEG : CONSTELLATION_FOV_DEG;
}

export function useSkySelection(
  camera: SkyCamera,
  snapshot: SkySnapshot,
  timeMs: number,
): SkySelectionState {
  const { site, horizonAltitudesDeg } = useActiveSite();
  const { isSubscriber } = useEntitlement();
  const [selectedTarget, setSelectedTarget] = useState<SkyTarget | null>(null);
  const isLocked = selectedTarget?.kind === "dso" && !isInTier(selectedTarget.dso, isSubscriber);
  const target = isLocked ? null : selectedTarget;

  // A pass covers more than a day, so scrubbing within an hour does not recompute it.
  const hourStartMs = Math.floor(timeMs / MS_PER_HOUR) * MS_PER_HOUR;
  const pass = useMemo(
    () => target && computeTargetPass(target, site, horizonAltitudesDeg, hourStartMs),
    [target, site, horizonAltitudesDeg, hourStartMs],
  );
  const locateTarget = useCallback(
    (anyTarget: SkyTarget) => {
      const position = getTargetHorizontalPosition(anyTarget, snapshot);
      return { position, isBelowHorizon: computeClearanceDeg(position, horizonAltitudesDeg) < 0 };
    },
    [snapshot, horizonAltitudesDeg],
  );

  useEffect(() => {
    if (target)
      camera.updateTrackedDirection(convertHorizontalToVector(locateTarget(target).position));
  }, [camera, target, locateTarget]);

  const selectTarget = useCallback(
    (nextTarget: SkyTarget | null) => {
      camera.stopTracking();
      setSelectedTarget(nextTarget);
    },
    [camera],
  );

  const flyToTarget = useCallback(
    (nextTarget: SkyTarget) => {
      const { position, isBelowHorizon } = locateTarget(nextTarget);
      const fovDeg = isBelowHorizon ? CONSTELLATION_FOV_DEG : selectFieldOfView(nextTarget);
      camera.flyTo(convertHorizontalToVector(position), fovDeg);
      setSelectedTarget(nextTarget);
    },
    [camera, locateTarget],
  );

  const selection = target && pass && { target, pass, ...locateTarget(target) };
  return { selection, selectTarget, flyToTarget };
}
