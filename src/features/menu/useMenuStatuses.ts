import { formatDegrees } from "@/formats/quantities";
import { formatFieldOfView } from "@/formats/rigText";
import type { Rig } from "@/models/rig";
import type { Settings } from "@/models/settings";
import type { Site } from "@/models/site";
import { computeFieldOfView } from "@/planning/optics";
import { useEntitlement } from "@/state/EntitlementContext";
import { useActiveSite } from "@/state/NightContext";
import { useRigs } from "@/state/RigsContext";
import { useSettings } from "@/state/SettingsContext";
import { useSites } from "@/state/SitesContext";

type MenuStatuses = Record<"sites" | "gear" | "horizon" | "subscription" | "settings", string>;

function describeSites({ name, bortle }: Site, siteCount: number): string {
  const activeSiteText = `${name} · Bortle ${bortle}`;
  return siteCount > 1 ? `${activeSiteText} · ${siteCount - 1} more` : activeSiteText;
}

function describeGear(activeRig: Rig | undefined): string {
  return activeRig
    ? `${activeRig.name} · ${formatFieldOfView(computeFieldOfView(activeRig))}`
    : "Add your telescope and camera";
}

function describeHorizon(altitudesDeg: readonly number[]): string {
  const maxAltDeg = Math.max(...altitudesDeg);
  return maxAltDeg > 0
    ? `Obstructed up to ${formatDegrees(maxAltDeg)}`
    : "Flat. Add your trees and rooftops";
}

function describeSettings({ isRedMode, units, is24HourClock }: Settings): string {
  return [
    `Red mode ${isRedMode ? "on" : "off"}`,
    units === "metric" ? "Metric" : "Imperial",
    is24HourClock ? "24-hour" : "12-hour",
  ].join(" · ");
}

function useSubscriptionStatus(): string {
  const { isSubscriber, isPurchasePending, entitlement } = useEntitlement();
  if (isSubscriber) return "Active";
  if (isPurchasePending) return "Waiting for approval";
  return entitlement?.productId ? "Ended" : "Free plan";
}

/** Returns the line under each Menu row. */
export function useMenuStatuses(): MenuStatuses {
  const { site, horizonAltitudesDeg } = useActiveSite();
  return {
    sites: describeSites(site, useSites().sites.length),
    gear: describeGear(useRigs().activeRig),
    horizon: describeHorizon(horizonAltitudesDeg),
    subscription: useSubscriptionStatus(),
    settings: describeSettings(useSettings().settings),
  };
}
