import type { ReactNode } from "react";

import { Section } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { ListRow, RowGroup } from "@/components/ListRow";
import { ScrollScreen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { MenuFooter } from "@/features/menu/MenuFooter";
import { useMenuStatuses } from "@/features/menu/useMenuStatuses";
import type { TabScreenProps } from "@/navigation/routes";

type MenuRoute = "Sites" | "Gear" | "HorizonEditor" | "Subscription" | "Settings" | "Credits";

export function MenuScreen({ navigation }: TabScreenProps<"Menu">): ReactNode {
  const statuses = useMenuStatuses();

  function renderRow(route: MenuRoute, icon: IconName, title: string, detail: string): ReactNode {
    return (
      <ListRow
        icon={icon}
        title={title}
        detail={detail}
        onPress={() => navigation.navigate(route)}
      />
    );
  }

  return (
    <ScrollScreen header={<ScreenHeader title="Menu" />}>
      <Section title="Your setup">
        <RowGroup>
          {renderRow("Sites", "location-outline", "Sites", statuses.sites)}
          {renderRow("Gear", "telescope-outline", "Gear", statuses.gear)}
          {renderRow("HorizonEditor", "analytics-outline", "Horizon", statuses.horizon)}
        </RowGroup>
      </Section>
      <Section title="The app">
        <RowGroup>
          {renderRow("Subscription", "sparkles-outline", "Subscription", statuses.subscription)}
          {renderRow("Settings", "settings-outline", "Settings", statuses.settings)}
          {renderRow("Credits", "ribbon-outline", "Credits", "Data, pictures and licences")}
        </RowGroup>
      </Section>
      <MenuFooter />
    </ScrollScreen>
  );
}
