import { Linking } from "react-native";

import { useGuardedAction } from "./useGuardedAction";

/** Returns a function that opens the app's page in the system settings and reports a failure. */
export function useOpenSystemSettings(): () => void {
  const openSettings = useGuardedAction(
    () => Linking.openSettings(),
    "Settings could not be opened. Open it from your home screen.",
  );
  return openSettings;
}
