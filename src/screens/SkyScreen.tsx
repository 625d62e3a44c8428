import { useEffect, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { computeSkySnapshot } from "@/astronomy/solarSystem";
import { Column } from "@/components/Stack";
import { useAsyncAction } from "@/components/useAsyncAction";
import { DomeLayers } from "@/features/sky/DomeLayers";
import { LAYER_SETTINGS_RECORD } from "@/features/sky/layerSettings";
import { LayersSheet } from "@/features/sky/LayersSheet";
import { SelectionCard } from "@/features/sky/SelectionCard";
import { SkyTopBar } from "@/features/sky/SkyTopBar";
import { TargetSearchSheet } from "@/features/sky/TargetSearchSheet";
import { TimePanel } from "@/features/sky/TimePanel";
import { useDomeCamera } from "@/features/sky/useDomeCamera";
import { useSkySelection } from "@/features/sky/useSkySelection";
import type { TabScreenProps } from "@/navigation/routes";
import { SkyView } from "@/renderer/SkyView";
import { useObstacles } from "@/renderer/useObstacles";
import { useCatalog } from "@/state/CatalogContext";
import { useActiveSite } from "@/state/NightContext";
import { useNowMs } from "@/state/useClock";
import { useStoredRecord } from "@/state/useStoredRecord";
import { SPACING } from "@/theme/metrics";

export function SkyScreen({ navigation, route }: TabScreenProps<"Sky">): ReactNode {
  const { top } = useSafeAreaInsets();
  const { site } = useActiveSite();
  const { obstacles, trackObstacle } = useObstacles();
  const [openSheet, setOpenSheet] = useState<"search" | "layers" | null>(null);
  const [layers, storeLayers] = useStoredRecord(LAYER_SETTINGS_RECORD);
  const [saveLayers] = useAsyncAction(storeLayers);

  const nowMs = useNowMs();
  const [pickedTimeMs, setPickedTimeMs] = useState<number | null>(null);
  const timeMs = pickedTimeMs ?? nowMs;
  const snapshot = useMemo(() => computeSkySnapshot(site, timeMs), [site, timeMs]);

  const camera = useDomeCamera();
  const { selection, selectTarget, flyToTarget } = useSkySelection(camera, snapshot, timeMs);
  const selectedDsoId = selection?.target.kind === "dso" ? selection.target.dso.id : undefined;

  const requestedDso = useCatalog().findObject(route.params?.dsoId ?? "");
  useEffect(() => {
    if (!requestedDso) return;
    flyToTarget({ kind: "dso", dso: requestedDso });
    navigation.setParams({ dsoId: undefined });
  }, [requestedDso, flyToTarget, navigation]);

  return (
    <Column isFlexible justify="space-between">
      {layers && (
        <SkyView
          label={`The sky above ${site.name}. Use search to find an object.`}
          camera={camera}
          snapshot={snapshot}
          hasDaylight={layers.hasDaylight}
          obstacles={obstacles}
          onSelectTarget={selectTarget}
        >
          <DomeLayers layers={layers} selection={selection} />
        </SkyView>
      )}
      <View onLayout={trackObstacle("top")} style={[styles.edge, { paddingTop: top + SPACING.md }]}>
        <SkyTopBar
          onOpenSearch={() => setOpenSheet("search")}
          onOpenLayers={() => setOpenSheet("layers")}
          onOpenPointMode={() => navigation.navigate("PointMode", { dsoId: selectedDsoId })}
        />
      </View>
      <Column gap="sm" onLayout={trackObstacle("bottom")} style={[styles.edge, styles.bottom]}>
        {selection && (
          <SelectionCard
            selection={selection}
            snapshot={snapshot}
            timeMs={timeMs}
            onCenter={() => flyToTarget(selection.target)}
            onClose={() => selectTarget(null)}
          />
        )}
        <TimePanel
          timeMs={timeMs}
          isNow={pickedTimeMs === null}
          isCollapsible={selection !== null}
          onChange={setPickedTimeMs}
        />
      </Column>

      {openSheet === "search" && (
        <TargetSearchSheet
          snapshot={snapshot}
          onSelect={(target) => {
            setOpenSheet(null);
            flyToTarget(target);
          }}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "layers" && layers && (
        <LayersSheet
          layers={layers}
          onChange={saveLayers}
          onOpenUniverse={() => {
            setOpenSheet(null);
            navigation.navigate("Universe");
          }}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  edge: { paddingHorizontal: SPACING.md, pointerEvents: "box-none" },
  bottom: { paddingBottom: SPACING.md },
});
