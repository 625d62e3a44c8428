import type { ReactNode } from "react";

import { ActiveItemList } from "@/components/ActiveItemList";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { ScrollScreen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useGuardedAction } from "@/components/useGuardedAction";
import { SiteSummary } from "@/features/location/SiteSummary";
import { formatBortleClass } from "@/formats/bortleText";
import type { StackScreenProps } from "@/navigation/routes";
import { useActiveSite } from "@/state/NightContext";
import { useSites } from "@/state/SitesContext";

export function SitesScreen({ navigation }: StackScreenProps<"Sites">): ReactNode {
  const { sites, activateSite } = useSites();
  const { site: activeSite } = useActiveSite();
  const switchSite = useGuardedAction(async (siteId: string) => {
    await activateSite(siteId);
    navigation.popTo("Tabs");
  });

  return (
    <ScrollScreen
      header={<ScreenHeader title="Sites" hasBackButton />}
      footer={
        <Button label="Add a site" icon="add" onPress={() => navigation.navigate("Location")} />
      }
    >
      <ActiveItemList
        items={sites}
        activeItem={activeSite}
        activeLabel="Active site"
        icon="location-outline"
        describeItem={(site) => formatBortleClass(site.bortle)}
        onActivate={switchSite}
        onEdit={(siteId) => navigation.navigate("SiteForm", { siteId })}
      >
        <SiteSummary site={activeSite} />
      </ActiveItemList>
      {sites.length === 1 && (
        <Notice
          icon="car-outline"
          message="Travel to darker skies? Add each place where you set up, then switch in one tap."
        />
      )}
    </ScrollScreen>
  );
}
