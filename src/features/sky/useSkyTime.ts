import { useState } from "react";

import type { Night } from "@/astronomy/night";
import { computeTargetPath, findPeakMs } from "@/astronomy/targetPath";
import type { Dso } from "@/models/dso";
import { useNight } from "@/state/NightContext";
import { useNowMs } from "@/state/useClock";

interface SkyTime {
  timeMs: number;
  /** True while the sky follows the clock. */
  isNow: boolean;
  /** `null` returns to the clock. */
  pickTime(timeMs: number | null): void;
}

function findBestTimeMs(dso: Dso, night: Night): number {
  if (!night.window) return night.solarMidnightMs;
  return findPeakMs(computeTargetPath(dso, night), night.window);
}

/**
 * Returns the time that the sky shows. A `requestedDso` moves it to the selected night: to the clock
 * after dusk tonight, otherwise to the object's highest point in the dark.
 */
export function useSkyTime(requestedDso: Dso | undefined): SkyTime {
  const nowMs = useNowMs();
  const { night, isTonight } = useNight();
  const [pickedTimeMs, pickTime] = useState<number | null>(null);

  // Set during rendering, so that the flight to the object starts from the new sky.
  if (requestedDso) {
    const isAfterDusk = isTonight && nowMs >= (night.civilDuskMs ?? night.startMs);
    const requestedTimeMs = isAfterDusk ? null : findBestTimeMs(requestedDso, night);
    if (requestedTimeMs !== pickedTimeMs) pickTime(requestedTimeMs);
  }

  return { timeMs: pickedTimeMs ?? nowMs, isNow: pickedTimeMs === null, pickTime };
}
