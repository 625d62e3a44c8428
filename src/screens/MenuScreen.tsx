import type { ReactNode } from "react";

import { Section } from "@/components/Card";
import { RowGroup } from "@/components/ListRow";
import { ScrollScreen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { MenuFooter } from "@/features/menu/MenuFooter";
import { MenuRow } from "@/features/menu/MenuRow";
import { useMenuStatuses } from "@/features/menu/useMenuStatuses";

export function MenuScreen(): ReactNode {
  const statuses = useMenuStatuses();

  return (
    <ScrollScreen header={<ScreenHeader title="Menu" />}>
      <Section title="Your setup">
        <RowGroup>
          <MenuRow route="Sites" icon="location-outline" title="Sites" detail={statuses.sites} />
          <MenuRow route="Gear" icon="telescope-outline" title="Gear" detail={statuses.gear} />
          <MenuRow
            route="HorizonEditor"
            icon="analytics-outline"
            title="Horizon"
            detail={statuses.horizon}
          />
        </RowGroup>
      </Section>
      <Section title="The app">
        <RowGroup>
          <MenuRow
            route="Subscription"
            icon="sparkles-outline"
            title="Subscription"
            detail={statuses.subscription}
          />
          <MenuRow
            route="Settings"
            icon="settings-outline"
            title="Settings"
            detail={statuses.settings}
          />
          <MenuRow
            route="Credits"
            icon="ribbon-outline"
            title="Credits"
            detail="Data, pictures and licences"
          />
        </RowGroup>
      </Section>
      <MenuFooter />
    </ScrollScreen>
  );
}
