import type { ReactNode } from "react";
import { Linking } from "react-native";

import { Touchable, type TouchableProps } from "./Touchable";
import { useGuardedAction } from "./useGuardedAction";

/** Returns a function that opens a URL in the browser and reports a failure. */
export function useOpenUrl(): (url: string) => void {
  const openUrl = useGuardedAction(
    (url: string) => Linking.openURL(url),
    "That link could not be opened.",
  );
  return openUrl;
}

/** Makes its children a link to a web page. */
export function ExternalLink({
  url,
  ...touchableProps
}: Omit<TouchableProps, "onPress"> & { url: string }): ReactNode {
  const openUrl = useOpenUrl();
  return <Touchable role="link" onPress={() => openUrl(url)} {...touchableProps} />;
}
