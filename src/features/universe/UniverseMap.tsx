import { LinearGradient } from "expo-linear-gradient";
import { useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { MappedObject } from "@/astronomy/universeMap";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { formatCount } from "@/formats/quantities";
import type { Dso } from "@/models/dso";
import { GlCanvas } from "@/renderer/GlCanvas";
import { createPanGesture, createPinchGesture, TOUCH_SLOP } from "@/renderer/skyGestures";
import { GUTTER, SPACING } from "@/theme/metrics";
import { applyOpacity } from "@/theme/palettes";
import { usePalette } from "@/theme/usePalette";

import { GuideSheet } from "./GuideSheet";
import { OrbitCamera } from "./orbitCamera";
import { ScalePanel } from "./ScalePanel";
import { findNearestScale, INITIAL_POSE } from "./scales";
import { UniverseScene } from "./universeScene";

interface UniverseMapProps {
  objects: readonly MappedObject[];
  onSelectObject(dso: Dso): void;
}

export function UniverseMap({ objects, onSelectObject }: UniverseMapProps): ReactNode {
  const { background } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [camera] = useState(() => new OrbitCamera(INITIAL_POSE, isMotionReduced));
  const scene = useMemo(() => new UniverseScene(camera, objects), [camera, objects]);
  const scale = useSyncExternalStore(camera.subscribe, () =>
    findNearestScale(camera.getFinalViewRadius()),
  );
  useEffect(() => camera.subscribe(scene.requestRender), [camera, scene]);

  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Simultaneous(createPanGesture(camera), createPinchGesture(camera)),
        Gesture.Tap()
          .runOnJS(true)
          .maxDistance(TOUCH_SLOP)
          .onStart((point) => {
            const dso = scene.findObject(point);
            if (dso) onSelectObject(dso);
          }),
      ),
    [camera, scene, onSelectObject],
  );

  return (
    <Screen isFullBleed>
      <GlCanvas
        scene={scene}
        gesture={gesture}
        onFailureChange={setHasFailed}
        label={`A map of ${formatCount(objects.length, "object")} by their distance from the Sun`}
      />
      <LinearGradient
        colors={[background, applyOpacity(background, 0.75), applyOpacity(background, 0)]}
        locations={[0, 0.7, 1]}
        style={[styles.header, { paddingTop: top }]}
      >
        <ScreenHeader
          eyebrow="Universe view"
          title={scale.title}
          hasBackButton
          trailing={
            <IconButton
              icon="help-outline"
              label="Reading this view"
              onPress={() => setIsGuideOpen(true)}
            />
          }
        />
      </LinearGradient>
      <View
        testID="universe-stage"
        style={styles.stage}
        onLayout={({ nativeEvent }) => scene.setStage(nativeEvent.layout)}
      />
      <View style={[styles.panel, { paddingBottom: Math.max(bottom, SPACING.md) }]}>
        {!hasFailed && (
          <ScalePanel
            objects={objects}
            scale={scale}
            onSelectScale={(nextScale) => camera.flyTo(nextScale)}
          />
        )}
      </View>
      {isGuideOpen && <GuideSheet onClose={() => setIsGuideOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  stage: { flex: 1, pointerEvents: "none" },
  panel: { paddingHorizontal: SPACING.md },
});
