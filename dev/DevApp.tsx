import { useCallback, useReducer, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { App } from "@/App";
import { useRequiredAsyncResult } from "@/state/useAsyncResult";
import { NAVY_PALETTE } from "@/theme/palettes";

import { DevPanel } from "./DevPanel";
import type { FakeServices } from "./fakeServices";
import { applyScenario, type Scenario } from "./scenario";

interface DevAppProps {
  services: FakeServices;
  /** A browser test's starting conditions. They replace the panel. */
  scenario?: Scenario;
}

export function DevApp({ services, scenario }: DevAppProps): ReactNode {
  const { isPending } = useRequiredAsyncResult(
    useCallback(() => applyScenario(services, scenario ?? {}), [services, scenario]),
  );
  const [launchCount, restartApp] = useReducer((count: number) => count + 1, 0);
  return (
    <View style={styles.root}>
      {!isPending && <App key={launchCount} services={services} />}
      {!scenario && <DevPanel services={services} onRestartApp={restartApp} />}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: NAVY_PALETTE.background } });
