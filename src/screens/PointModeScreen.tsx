import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { convertHorizontalToVector } from "@/astronomy/frames";
import { getTargetHorizontalPosition } from "@/astronomy/solarSystem";
import { GlassPanel } from "@/components/GlassPanel";
import { IconButton } from "@/components/IconButton";
import { AlignmentPanel } from "@/features/point-mode/AlignmentPanel";
import { CalibrationButtons } from "@/features/point-mode/CalibrationButtons";
import { PointingNotices } from "@/features/point-mode/PointingNotices";
import { PointingView } from "@/features/point-mode/PointingView";
import { TargetLayers } from "@/features/point-mode/TargetLayers";
import { TargetSummary } from "@/features/point-mode/TargetSummary";
import { useAlignment } from "@/features/point-mode/useAlignment";
import { useCameraBackground } from "@/features/point-mode/useCameraBackground";
import { useCurrentSnapshot } from "@/features/point-mode/useCurrentSnapshot";
import { usePointing } from "@/features/point-mode/usePointing";
import { useSelectedTarget } from "@/features/point-mode/useSelectedTarget";
import { TargetSearchSheet } from "@/features/sky/TargetSearchSheet";
import type { SkyTarget } from "@/models/skyTarget";
import type { StackScreenProps } from "@/navigation/routes";

export function PointModeScreen({ route }: StackScreenProps<"PointMode">): ReactNode {
  const pointing = usePointing();
  const background = useCameraBackground();
  const snapshot = useCurrentSnapshot();
  const alignment = useAlignment(pointing, snapshot);
  const [selectedTarget, selectTarget] = useSelectedTarget(route.params?.dsoId);
  const [isSearching, setIsSearching] = useState(false);
  const target = alignment.target ?? selectedTarget;
  const position = target && getTargetHorizontalPosition(target, snapshot);

  function selectSearchResult(result: SkyTarget): void {
    setIsSearching(false);
    selectTarget(result);
    if (!pointing.failure) return;
    pointing.skyCamera.flyTo(
      convertHorizontalToVector(getTargetHorizontalPosition(result, snapshot)),
    );
  }

  return (
    <PointingView
      pointing={pointing}
      background={background}
      snapshot={snapshot}
      layers={<TargetLayers target={target} position={position} isOverCamera={background.isOn} />}
      targetPosition={position}
      onSelectTarget={alignment.target ? alignment.confirmAlignment : selectTarget}
    >
      {alignment.target ? (
        <AlignmentPanel alignment={alignment} />
      ) : (
        <>
          <IconButton
            icon="search-outline"
            label="Find a target"
            onPress={() => setIsSearching(true)}
            style={styles.searchButton}
          />
          <GlassPanel>
            {target && position && (
              <TargetSummary
                skyCamera={pointing.skyCamera}
                target={target}
                position={position}
                onClear={() => selectTarget(null)}
              />
            )}
            <PointingNotices
              pointing={pointing}
              background={background}
              fallbackAdvice="Drag to look around."
            />
            {!pointing.failure && <CalibrationButtons pointing={pointing} alignment={alignment} />}
          </GlassPanel>
        </>
      )}
      {isSearching && (
        <TargetSearchSheet
          snapshot={snapshot}
          onSelect={selectSearchResult}
          onClose={() => setIsSearching(false)}
        />
      )}
    </PointingView>
  );
}

const styles = StyleSheet.create({ searchButton: { alignSelf: "flex-end" } });
