import { useKeepAwake } from "expo-keep-awake";
import { useMemo, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { SkySnapshot } from "@/astronomy/solarSystem";
import { IconButton } from "@/components/IconButton";
import { BackButton } from "@/components/ScreenHeader";
import { Column, Row } from "@/components/Stack";
import type { HorizontalPosition } from "@/models/coordinates";
import type { SkyTarget } from "@/models/skyTarget";
import { AtmosphereLayer } from "@/renderer/layers/AtmosphereLayer";
import { MilkyWayLayer } from "@/renderer/layers/MilkyWayLayer";
import { SolarSystemLayer } from "@/renderer/layers/SolarSystemLayer";
import { StarLayer } from "@/renderer/layers/StarLayer";
import { createPanGesture } from "@/renderer/skyGestures";
import { SkyView } from "@/renderer/SkyView";
import { useIsScreenVisible } from "@/renderer/useIsScreenVisible";
import { useObstacles } from "@/renderer/useObstacles";
import { SPACING } from "@/theme/metrics";

import { CameraPreview } from "./CameraPreview";
import { Crosshair } from "./Crosshair";
import { DirectionReadout } from "./DirectionReadout";
import { TargetArrow } from "./TargetArrow";
import type { CameraBackground } from "./useCameraBackground";
import type { Pointing } from "./usePointing";

interface PointingViewProps extends PropsWithChildren {
  pointing: Pointing;
  background: CameraBackground;
  snapshot: SkySnapshot;
  /** Sky layers to draw besides the backdrop, the stars and the solar system. */
  layers: ReactNode;
  /** Where the arrow leads. */
  targetPosition?: HorizontalPosition | null;
  onSelectTarget?(target: SkyTarget | null): void;
}

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** The sky that follows the device, under a crosshair. `children` are the controls at the bottom. */
export function PointingView({
  pointing,
  background,
  snapshot,
  layers,
  targetPosition,
  onSelectTarget,
  children,
}: PointingViewProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { obstacles, trackObstacle } = useObstacles();
  const isVisible = useIsScreenVisible();
  const { skyCamera } = pointing;
  const isDragOnly = pointing.failure !== null;
  const hasPreview = background.isOn && !isDragOnly;

  // The sensors fix the direction, and the preview fixes the scale.
  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        createPanGesture(skyCamera).enabled(isDragOnly),
        Gesture.Pinch()
          .runOnJS(true)
          .enabled(!hasPreview)
          .onChange(({ scaleChange }) => skyCamera.zoomBy(scaleChange)),
      ),
    [skyCamera, isDragOnly, hasPreview],
  );

  return (
    <Column isFlexible justify="space-between">
      {isVisible && <KeepAwake />}
      {isVisible && hasPreview && (
        <CameraPreview skyCamera={skyCamera} onError={background.reportError} />
      )}
      <SkyView
        label={isDragOnly ? "The sky. Drag to look around." : "The sky where your phone points."}
        camera={skyCamera}
        snapshot={snapshot}
        hasDaylight={false}
        isTransparent={hasPreview}
        obstacles={obstacles}
        gesture={gesture}
        onSelectTarget={onSelectTarget}
      >
        {!hasPreview && <AtmosphereLayer />}
        {!hasPreview && <MilkyWayLayer />}
        <StarLayer />
        <SolarSystemLayer />
        {layers}
      </SkyView>
      <Crosshair />
      {targetPosition && <TargetArrow skyCamera={skyCamera} position={targetPosition} />}

      <Row
        gap="sm"
        justify="space-between"
        onLayout={trackObstacle("top")}
        style={[styles.edge, { paddingTop: top + SPACING.md }]}
      >
        <BackButton />
        <DirectionReadout pointing={pointing} />
        <IconButton
          icon={hasPreview ? "camera" : "camera-outline"}
          label="Camera background"
          isSelected={hasPreview}
          disabled={isDragOnly}
          onPress={hasPreview ? background.stopCamera : background.startCamera}
        />
      </Row>
      <Column
        gap="sm"
        onLayout={trackObstacle("bottom")}
        style={[styles.edge, { paddingBottom: Math.max(bottom, SPACING.md) }]}
      >
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  edge: { paddingHorizontal: SPACING.md, pointerEvents: "box-none" },
});
