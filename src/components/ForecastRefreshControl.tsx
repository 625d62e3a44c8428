import { useState, type ReactNode } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useForecast } from "@/state/ForecastContext";
import { usePalette } from "@/theme/usePalette";

/**
 * Pull to refresh, for a list's `refreshControl`. It spins only after a pull, not during an automatic
 * refresh. On Android the scroll view passes itself in as `children`, so the props are forwarded.
 */
export function ForecastRefreshControl(props: Partial<RefreshControlProps>): ReactNode {
  const palette = usePalette();
  const { refreshForecast } = useForecast();
  const [isPending, setIsPending] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsPending(true);
    await refreshForecast();
    setIsPending(false);
  }

  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={handleRefresh}
      tintColor={palette.accent}
      colors={[palette.accent]}
      progressBackgroundColor={palette.surface}
      {...props}
    />
  );
}
