import { useMemo, type PropsWithChildren, type ReactNode } from "react";

import { FLAT_HORIZON_ALTITUDES_DEG, type HorizonProfile, type Site } from "@/models/site";
import type { Database } from "@/services/database";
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

function loadSitesAndProfiles(database: Database): Promise<[Site[], HorizonProfile[]]> {
  return Promise.all([repository.listSites(database), repository.listHorizonProfiles(database)]);
}

export function SitesProvider({ children }: PropsWithChildren): ReactNode {
  const [records, applyWrite] = useUserRecords(loadSitesAndProfiles);

  const state = useMemo<SitesState | undefined>(() => {
    if (!records) return undefined;
    const [sites, profiles] = records;
    return {
      sites,
      activeSite: sites.find((site) => site.isActive) ?? sites[0],
      getHorizonAltitudesDeg: (siteId) =>
        profiles.find((profile) => profile.siteId === siteId)?.altitudesDeg ??
        FLAT_HORIZON_ALTITUDES_DEG,
      saveSite: (site) => applyWrite((database) => repository.saveSite(database, site)),
      activateSite: (siteId) => applyWrite((database) => repository.activateSite(database, siteId)),
      deleteSite: (siteId, successorSiteId) =>
        applyWrite((database) => repository.deleteSite(database, siteId, successorSiteId)),
      saveHorizonProfile: (profile) =>
        applyWrite((database) => repository.saveHorizonProfile(database, profile)),
    };
  }, [records, applyWrite]);

  return state && <SitesContext value={state}>{children}</SitesContext>;
}
