import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Returns true while the enclosing screen has focus and the app is not in the background. */
export function useIsScreenVisible(): boolean {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return useIsFocused() && appState !== "background";
}
