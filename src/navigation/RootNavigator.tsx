import { DarkTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import * as SplashScreen from "expo-splash-screen";
import { useMemo, type ReactNode } from "react";

import { CreditsScreen } from "@/screens/CreditsScreen";
import { FramingScreen } from "@/screens/FramingScreen";
import { GearScreen } from "@/screens/GearScreen";
import { HorizonEditorScreen } from "@/screens/HorizonEditorScreen";
import { LocationScreen } from "@/screens/LocationScreen";
import { ObjectDetailScreen } from "@/screens/ObjectDetailScreen";
import { PlannerScreen } from "@/screens/PlannerScreen";
import { PointModeScreen } from "@/screens/PointModeScreen";
import { ProjectScreen } from "@/screens/ProjectScreen";
import { RigFormScreen } from "@/screens/RigFormScreen";
import { SettingsScreen } from "@/screens/SettingsScreen";
import { SiteFormScreen } from "@/screens/SiteFormScreen";
import { SitesScreen } from "@/screens/SitesScreen";
import { SubscriptionScreen } from "@/screens/SubscriptionScreen";
import { TraceHorizonScreen } from "@/screens/TraceHorizonScreen";
import { UniverseScreen } from "@/screens/UniverseScreen";
import { useSites } from "@/state/SitesContext";
import type { Palette } from "@/theme/palettes";
import { usePalette } from "@/theme/usePalette";

import type { StackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParamList>();

function createNavigationTheme(palette: Palette): Theme {
  return {
    ...DarkTheme,
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.background,
      text: palette.title,
      border: palette.border,
      notification: palette.accent,
    },
  };
}

export function RootNavigator(): ReactNode {
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const hasSite = useSites().activeSite !== undefined;

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={SplashScreen.hide}
    >
      {/* iOS 26 starts the back swipe anywhere by default, which would take drags from charts and the sky. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        {hasSite ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Location" component={LocationScreen} />
            <Stack.Screen name="Sites" component={SitesScreen} />
            <Stack.Screen name="ObjectDetail" component={ObjectDetailScreen} />
            <Stack.Screen name="HorizonEditor" component={HorizonEditorScreen} />
            <Stack.Screen name="TraceHorizon" component={TraceHorizonScreen} />
            <Stack.Screen name="PointMode" component={PointModeScreen} />
            <Stack.Screen name="Universe" component={UniverseScreen} />
            <Stack.Screen name="Gear" component={GearScreen} />
            <Stack.Screen name="RigForm" component={RigFormScreen} />
            <Stack.Screen name="Framing" component={FramingScreen} />
            <Stack.Screen name="Planner" component={PlannerScreen} />
            <Stack.Screen name="Project" component={ProjectScreen} />
            <Stack.Screen name="Subscription" component={SubscriptionScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Credits" component={CreditsScreen} />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={LocationScreen} />
        )}
        {/* The key removes the form from the stack when the first site is saved. */}
        <Stack.Screen name="SiteForm" component={SiteFormScreen} navigationKey={String(hasSite)} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
