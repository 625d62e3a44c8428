import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";
import type { ComponentType } from "react";

import { ToastProvider } from "@/components/Toast";
import type { Services } from "@/services/services";
import { ServicesContext } from "@/state/ServicesContext";
import { SettingsProvider } from "@/state/SettingsContext";
import { StateProviders } from "@/state/StateProviders";

const Stack = createNativeStackNavigator();

/** Mounts one screen on the real providers, without the cost of ranking and drawing Tonight. */
export async function renderScreen(component: ComponentType, services: Services) {
  render(
    <ServicesContext value={services}>
      <SettingsProvider>
        <StateProviders>
          <ToastProvider>
            <NavigationContainer>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="ScreenUnderTest" component={component} />
              </Stack.Navigator>
            </NavigationContainer>
          </ToastProvider>
        </StateProviders>
      </SettingsProvider>
    </ServicesContext>,
  );
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}
