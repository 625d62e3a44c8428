import { useMemo, type PropsWithChildren, type ReactNode } from "react";

import { FLAT_HORIZON_ALTITUDES_DEG, type HorizonProfile, type Site } from "@/models/site";
import * as repository from "@/storage/siteRepository";

import { createRequiredContext } from "./createRequiredContext";
import { useUserRecords } from "./useUserRecords";

interface SitesState {
  sites: readonly Site[];
  /** `undefined` only while there are no sites. */
  activeSite: Site | undefined;
  getHorizonAltitudesDeg(siteId: string): readonly number[];
  saveSite(site: Site): Promise<void>;
  activateSite(siteId: string): Promise<void>;
  deleteSite(siteId: string, successorSiteId?: string): Promise<void>;
  saveHorizonProfile(profile: HorizonProfile): Promise<void>;
}

const [SitesContext, useSites] = createRequiredContext<SitesState>("Sites");
export { useSites };

export function SitesProvider({ children }: PropsWithChildren): ReactNode {
  const [sites, applySiteWrite] = useUserRecords(repository.listSites);
  // Read separately, so that saving a horizon recomputes nothing that depends on the site alone.
  const [profiles, applyProfileWrite] = useUserRecords(repository.listHorizonProfiles);

  const state = useMemo<SitesState | undefined>(() => {
    if (!sites || !profiles) return undefined;
    return {
      sites,
      activeSite: sites.find((site) => site.isActive) ?? sites[0],
      getHorizonAltitudesDeg: (siteId) =>
        profiles.find((profile) => profile.siteId === siteId)?.altitudesDeg ??
        FLAT_HORIZON_ALTITUDES_DEG,
      saveSite: (site) => applySiteWrite((database) => repository.saveSite(database, site)),
      activateSite: (siteId) =>
        applySiteWrite((database) => repository.activateSite(database, siteId)),
      deleteSite: (siteId, successorSiteId) =>
        applySiteWrite((database) => repository.deleteSite(database, siteId, successorSiteId)),
      saveHorizonProfile: (profile) =>
        applyProfileWrite((database) => repository.saveHorizonProfile(database, profile)),
    };
  }, [sites, profiles, applySiteWrite, applyProfileWrite]);

  return state && <SitesContext value={state}>{children}</SitesContext>;
}
