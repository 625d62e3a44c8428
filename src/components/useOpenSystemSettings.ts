import { Linking } from "react-native";

import { useAsyncAction } from "./useAsyncAction";

/** Returns a function that opens the app's page in the system settings and reports a failure. */
export function useOpenSystemSettings(): () => void {
  const [openSettings] = useAsyncAction(
    () => Linking.openSettings(),
    "Settings could not be opened. Open it from your home screen.",
  );
  return openSettings;
}
