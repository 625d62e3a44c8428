import { useEffect, useMemo, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { computeSkySnapshot } from "@/astronomy/solarSystem";
import { Column } from "@/components/Stack";
import { useGuardedAction } from "@/components/useGuardedAction";
import { DarknessShortcut } from "@/features/sky/DarknessShortcut";
import { DomeLayers } from "@/features/sky/DomeLayers";
import { LAYER_SETTINGS_RECORD } from "@/features/sky/layerSettings";
import { LayersSheet } from "@/features/sky/LayersSheet";
import { SelectionCard } from "@/features/sky/SelectionCard";
import { SkyTopBar } from "@/features/sky/SkyTopBar";
import { TargetSearchSheet } from "@/features/sky/TargetSearchSheet";
import { TimePanel } from "@/features/sky/TimePanel";
import { useDomeCamera } from "@/features/sky/useDomeCamera";
import { useSkySelection } from "@/features/sky/useSkySelection";
import { useSkyTime } from "@/features/sky/useSkyTime";
import type { TabScreenProps } from "@/navigation/routes";
import { SkyView } from "@/renderer/SkyView";
import { useObstacles } from "@/renderer/useObstacles";
import { useCatalog } from "@/state/CatalogContext";
import { useActiveSite } from "@/state/NightContext";
import { useStoredRecord } from "@/state/useStoredRecord";
import { SPACING } from "@/theme/metrics";

export function SkyScreen({ navigation, route }: TabScreenProps<"Sky">): ReactNode {
  const { top } = useSafeAreaInsets();
  const { site } = useActiveSite();
  const { obstacles, trackObstacle } = useObstacles();
  const [openSheet, setOpenSheet] = useState<"search" | "layers" | null>(null);
  const [hasCanvasFailed, setHasCanvasFailed] = useState(false);
  const [layers, storeLayers] = useStoredRecord(LAYER_SETTINGS_RECORD);
  const saveLayers = useGuardedAction(storeLayers);

  const requestedDso = useCatalog().findObject(route.params?.dsoId ?? "");
  const { timeMs, isNow, pickTime } = useSkyTime(requestedDso);
  const snapshot = useMemo(() => computeSkySnapshot(site, timeMs), [site, timeMs]);

  const camera = useDomeCamera();
  const { selection, selectTarget, flyToTarget } = useSkySelection(camera, snapshot, timeMs);
  const selectedDsoId = selection?.target.kind === "dso" ? selection.target.dso.id : undefined;

  useEffect(() => {
    if (!requestedDso) return;
    flyToTarget({ kind: "dso", dso: requestedDso });
    navigation.setParams({ dsoId: undefined });
  }, [requestedDso, flyToTarget, navigation]);

  const edgeStyle = [styles.edge, hasCanvasFailed && styles.hidden];

  function openUniverse(): void {
    setOpenSheet(null);
    navigation.navigate("Universe");
  }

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
          onFailureChange={setHasCanvasFailed}
        >
          <DomeLayers layers={layers} selection={selection} />
        </SkyView>
      )}
      <Column
        gap="sm"
        onLayout={trackObstacle("top")}
        style={[edgeStyle, { paddingTop: top + SPACING.md }]}
      >
        <SkyTopBar
          onOpenSearch={() => setOpenSheet("search")}
          onOpenLayers={() => setOpenSheet("layers")}
          onOpenPointMode={() => navigation.navigate("PointMode", { dsoId: selectedDsoId })}
          onOpenUniverse={openUniverse}
        />
        {isNow && !selection && <DarknessShortcut nowMs={timeMs} onPickTime={pickTime} />}
      </Column>
      <Column gap="sm" onLayout={trackObstacle("bottom")} style={[edgeStyle, styles.bottom]}>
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
          isNow={isNow}
          isCollapsible={selection !== null}
          onChange={pickTime}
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
          onOpenUniverse={openUniverse}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  edge: { paddingHorizontal: SPACING.md, pointerEvents: "box-none" },
  hidden: { display: "none" },
  bottom: { paddingBottom: SPACING.md },
});
