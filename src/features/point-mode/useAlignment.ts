import { useMemo, useState } from "react";

import { computeElevationDeg } from "@/astronomy/frames";
import { getTargetHorizontalPosition, type SkySnapshot } from "@/astronomy/solarSystem";
import { getTargetTitle } from "@/formats/skyTargetText";
import type { SkyTarget } from "@/models/skyTarget";
import { useActiveSite } from "@/state/NightContext";
import { useStarChart } from "@/state/useStarChart";

import { isMoon, listAlignmentTargets } from "./alignmentTargets";
import type { Pointing } from "./usePointing";

/** Altitude comes from gravity, so a greater error means that the crosshair is on another object. */
const MAX_ALT_ERROR_DEG = 8;

export interface Alignment {
  /** Best first. Empty by day while the Moon is down. */
  candidates: SkyTarget[];
  /** What the user is centring; null unless an alignment is in progress. */
  target: SkyTarget | null;
  /** Why the latest confirmation was refused. */
  errorMessage: string | null;
  /** Starts an alignment, or cancels it when given `null`. */
  selectTarget(target: SkyTarget | null): void;
  confirmAlignment(): void;
}

/** Names `target` inside a sentence: "the Moon", "Vega". */
export function formatAlignmentName(target: SkyTarget): string {
  return isMoon(target) ? "the Moon" : getTargetTitle(target);
}

export function useAlignment(pointing: Pointing, snapshot: SkySnapshot): Alignment {
  const { horizonAltitudesDeg } = useActiveSite();
  const starChart = useStarChart();
  const [target, setTarget] = useState<SkyTarget | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const candidates = useMemo(
    () => listAlignmentTargets(snapshot, starChart?.namedStars ?? [], horizonAltitudesDeg),
    [snapshot, starChart, horizonAltitudesDeg],
  );

  function selectTarget(nextTarget: SkyTarget | null): void {
    setTarget(nextTarget);
    setErrorMessage(null);
  }

  function confirmAlignment(): void {
    if (!target) return;
    const { azDeg, altDeg } = getTargetHorizontalPosition(target, snapshot);
    const altErrorDeg = altDeg - computeElevationDeg(pointing.skyCamera.getDirection());
    if (Math.abs(altErrorDeg) > MAX_ALT_ERROR_DEG) {
      const advice = altErrorDeg > 0 ? "higher" : "lower";
      setErrorMessage(`That is not ${formatAlignmentName(target)}. Aim ${advice} and tap again.`);
      return;
    }
    pointing.alignHeading(azDeg);
    selectTarget(null);
  }

  return { candidates, target, errorMessage, selectTarget, confirmAlignment };
}
