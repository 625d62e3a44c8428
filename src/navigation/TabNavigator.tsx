import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigationState } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { ConditionsScreen } from "@/screens/ConditionsScreen";
import { MenuScreen } from "@/screens/MenuScreen";
import { PlanScreen } from "@/screens/PlanScreen";
import { SkyScreen } from "@/screens/SkyScreen";
import { TonightScreen } from "@/screens/TonightScreen";
import { FreezableNightState } from "@/state/FreezableNightState";
import { SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";

import type { TabParamList } from "./routes";

const TAB_BAR_HEIGHT = 60;

const TAB_ICONS = {
  Tonight: "moon",
  Sky: "planet",
  Conditions: "cloudy-night",
  Plan: "calendar",
  Menu: "menu",
} as const satisfies Record<keyof TabParamList, IconName>;

const Tab = createBottomTabNavigator<TabParamList>();

/**
 * Only Tonight and the selected tab follow a change of site, night or forecast. The others catch up
 * in the render that selects them. `freezeOnBlur` would unmount the Sky's GL view on iOS.
 */
function TabLayout({ name, children }: PropsWithChildren<{ name: keyof TabParamList }>): ReactNode {
  const isSelected = useNavigationState(({ routes, index }) => routes[index].name === name);
  return (
    <FreezableNightState isFrozen={!isSelected && name !== "Tonight"}>
      {children}
    </FreezableNightState>
  );
}

export function TabNavigator(): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      // An attached inactive tab gets "display: none", under which FlashList mounts every row.
      detachInactiveScreens
      screenLayout={({ route, children }) => <TabLayout name={route.name}>{children}</TabLayout>}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + bottom }],
        tabBarAccessibilityLabel: `${route.name} tab`,
        tabBarLabelPosition: "below-icon",
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            size={25}
            color={focused ? "value" : "secondary"}
          />
        ),
        tabBarLabel: ({ focused }) => (
          <AppText
            variant="caption"
            color={focused ? "value" : "secondary"}
            maxFontSizeMultiplier={1}
            align="center"
            style={styles.label}
          >
            {route.name}
          </AppText>
        ),
      })}
    >
      <Tab.Screen name="Tonight" component={TonightScreen} />
      <Tab.Screen name="Sky" component={SkyScreen} />
      <Tab.Screen name="Conditions" component={ConditionsScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Menu" component={MenuScreen} />
    </Tab.Navigator>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: palette.accentFill,
    backgroundColor: palette.background,
  },
  // Wider than a fifth of the narrowest phone, so that "Conditions" does not wrap there.
  label: { width: 72 },
}));
