import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "@/components/ErrorBoundary";
import { ToastProvider } from "@/components/Toast";
import { RootNavigator } from "@/navigation/RootNavigator";
import { FatalErrorScreen } from "@/screens/FatalErrorScreen";
import type { Services } from "@/services/services";
import { ServicesContext } from "@/state/ServicesContext";
import { SettingsProvider } from "@/state/SettingsContext";
import { StateProviders } from "@/state/StateProviders";
import { FONT_ASSETS } from "@/theme/typography";
import { useIsRedMode } from "@/theme/usePalette";

// The navigator or the error screen hides the splash once it has rendered.
void SplashScreen.preventAutoHideAsync();

/** The system draws the status bar only in white or black, so red mode hides it. */
function ThemedStatusBar(): ReactNode {
  return <StatusBar style="light" hidden={useIsRedMode()} />;
}

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <SettingsProvider>
            <ThemedStatusBar />
            <ErrorBoundary FallbackComponent={FatalErrorScreen}>
              <StateProviders>
                <ToastProvider>
                  <RootNavigator />
                </ToastProvider>
              </StateProviders>
            </ErrorBoundary>
          </SettingsProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
