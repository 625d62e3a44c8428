import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { AppState, type AppStateStatus } from "react-native";

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

export function useAppState(): AppStateStatus {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
}

/** Returns true while the enclosing screen has focus and the app is not in the background. */
export function useIsScreenVisible(): boolean {
  const appState = useAppState();
  return useIsFocused() && appState !== "background";
}
