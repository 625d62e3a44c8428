import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";

import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";

interface MenuRowProps {
  route: "Sites" | "Gear" | "HorizonEditor" | "Subscription" | "Settings" | "Credits";
  icon: IconName;
  title: string;
  detail: string;
}

export const MenuRow = memo(function MenuRow({ route, ...rowProps }: MenuRowProps): ReactNode {
  const navigation = useNavigation();
  return <ListRow {...rowProps} onPress={() => navigation.navigate(route)} />;
});
