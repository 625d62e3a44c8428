import { useCallback, useState } from "react";

import { drawHorizonStroke } from "@/planning/horizonEditing";
import { useActiveSite } from "@/state/NightContext";

import type { StrokeHandler } from "./Panorama";

interface HorizonDraft {
  altitudesDeg: readonly number[];
  hasChanges: boolean;
  setAltitudes(altitudesDeg: readonly number[]): void;
  setAltitude(index: number, altDeg: number): void;
  drawStroke: StrokeHandler;
}

/** An unsaved copy of the active site's profile. Each new `tracedAltitudesDeg` replaces it. */
export function useHorizonDraft(tracedAltitudesDeg: readonly number[] | undefined): HorizonDraft {
  const savedAltitudesDeg = useActiveSite().horizonAltitudesDeg;
  const [altitudesDeg, setAltitudes] = useState(tracedAltitudesDeg ?? savedAltitudesDeg);
  const [appliedTrace, setAppliedTrace] = useState(tracedAltitudesDeg);
  if (tracedAltitudesDeg && tracedAltitudesDeg !== appliedTrace) {
    setAppliedTrace(tracedAltitudesDeg);
    setAltitudes(tracedAltitudesDeg);
  }

  const setAltitude = useCallback((changedIndex: number, changedAltDeg: number) => {
    setAltitudes((current) =>
      current.map((altDeg, index) => (index === changedIndex ? changedAltDeg : altDeg)),
    );
  }, []);

  return {
    altitudesDeg,
    hasChanges: altitudesDeg.some((altDeg, index) => altDeg !== savedAltitudesDeg[index]),
    setAltitudes,
    setAltitude,
    drawStroke: (start, end) => setAltitudes((current) => drawHorizonStroke(current, start, end)),
  };
}
