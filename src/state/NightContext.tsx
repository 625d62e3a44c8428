import { useMemo, useState, type PropsWithChildren, type ReactNode } from "react";

import { computeNight, getTonightDate, type Night } from "@/astronomy/night";
import type { Site } from "@/models/site";
import { createHorizon, type Horizon } from "@/planning/horizon";

import { createRequiredContext } from "./createRequiredContext";
import { useSites } from "./SitesContext";
import { useNowMs } from "./useClock";

interface ActiveSiteState {
  site: Site;
  horizonAltitudesDeg: readonly number[];
  horizon: Horizon;
}

interface NightState {
  /** The night that Tonight, Conditions, Plan and Object detail show. */
  night: Night;
  /** The date of the night in progress, or of the coming one. Advances with the clock. */
  tonightDate: string;
  isTonight: boolean;
  /** True when the user prefers the whole window to the time that is left of it. */
  isWholeNight: boolean;
  selectDate(date: string): void;
  setIsWholeNight(isWholeNight: boolean): void;
}

// Neither context has a value before the first site is saved. Only Location is mounted until then.
const [ActiveSiteContext, useActiveSite] = createRequiredContext<ActiveSiteState>("ActiveSite");
const [NightContext, useNight] = createRequiredContext<NightState>("Night");
export { ActiveSiteContext, NightContext, useActiveSite, useNight };

export function NightProvider({ children }: PropsWithChildren): ReactNode {
  const { activeSite: site, getHorizonAltitudesDeg } = useSites();
  const nowMs = useNowMs();
  const [pickedDate, setPickedDate] = useState<string>();
  const [isWholeNight, setIsWholeNight] = useState(false);

  const activeSiteState = useMemo<ActiveSiteState | null>(() => {
    if (!site) return null;
    const horizonAltitudesDeg = getHorizonAltitudesDeg(site.id);
    return { site, horizonAltitudesDeg, horizon: createHorizon(site, horizonAltitudesDeg) };
  }, [site, getHorizonAltitudesDeg]);

  const tonightDate = useMemo(() => site && getTonightDate(site, nowMs), [site, nowMs]);
  const [previousTonightDate, setPreviousTonightDate] = useState(tonightDate);
  if (tonightDate && tonightDate !== previousTonightDate) {
    setPreviousTonightDate(tonightDate);
    setIsWholeNight(false);
    // Once the clock reaches the picked night, the selection follows the clock again.
    if (pickedDate && pickedDate <= tonightDate) setPickedDate(undefined);
  }
  const date = pickedDate ?? tonightDate;
  const night = useMemo(() => (site && date ? computeNight(site, date) : null), [site, date]);

  const nightState = useMemo<NightState | null>(() => {
    if (!night || !tonightDate) return null;
    return {
      night,
      tonightDate,
      isTonight: night.date === tonightDate,
      isWholeNight,
      // Selecting tonight clears the pick, so that the selection follows the clock again.
      selectDate: (nextDate) => setPickedDate(nextDate === tonightDate ? undefined : nextDate),
      setIsWholeNight,
    };
  }, [night, tonightDate, isWholeNight]);

  return (
    <ActiveSiteContext value={activeSiteState}>
      <NightContext value={nightState}>{children}</NightContext>
    </ActiveSiteContext>
  );
}
