import { useMemo } from "react";

import { computeSkySnapshot, type SkySnapshot } from "@/astronomy/solarSystem";
import { useActiveSite } from "@/state/NightContext";
import { useNowMs } from "@/state/useClock";
import { MS_PER_MINUTE } from "@/utils/time";

/** Returns the sky at the middle of the current minute, within 0.125 degrees of the real one. */
export function useCurrentSnapshot(): SkySnapshot {
  const { site } = useActiveSite();
  const nowMs = useNowMs();
  return useMemo(() => computeSkySnapshot(site, nowMs + MS_PER_MINUTE / 2), [site, nowMs]);
}
