import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, type ComposedGesture, type GestureType } from "react-native-gesture-handler";

import type { ScreenRect } from "@/astronomy/projection";
import type { SkySnapshot } from "@/astronomy/solarSystem";
import type { SkyTarget } from "@/models/skyTarget";
import { usePalette } from "@/theme/usePalette";

import { GlCanvas } from "./GlCanvas";
import type { SkyCamera } from "./skyCamera";
import { createPanGesture, createPinchGesture, TOUCH_SLOP } from "./skyGestures";
import { SkyScene } from "./skyScene";
import { SkySceneContext } from "./useSkyLayer";

interface SkyViewProps {
  camera: SkyCamera;
  /** What a screen reader says in place of the drawing. */
  label: string;
  /** With a snapshot the camera works in the horizontal frame, and without one in J2000. */
  snapshot?: SkySnapshot;
  /** Whether the snapshot's Sun colours the sky and dims the stars. True by default. */
  hasDaylight?: boolean;
  /** Shows stars this many magnitudes fainter than the zoom alone would. */
  extraDepthMag?: number;
  /** Shows the views behind wherever no layer draws. */
  isTransparent?: boolean;
  /** The controls that labels avoid, from `useObstacles`. */
  obstacles?: readonly ScreenRect[];
  /** Replaces the default drag and pinch. */
  gesture?: ComposedGesture | GestureType;
  /** Called on a tap, with `null` if no target is near it. */
  onSelectTarget?(target: SkyTarget | null): void;
  /** Lets a screen hide the panels that would cover the error message. */
  onFailureChange?(hasFailed: boolean): void;
}

const NO_OBSTACLES: readonly ScreenRect[] = [];

/** Fills its parent with the sky. `children` are the layers to draw, in any order. */
export function SkyView({
  camera,
  label,
  snapshot,
  hasDaylight = true,
  extraDepthMag = 0,
  isTransparent,
  obstacles = NO_OBSTACLES,
  gesture,
  onSelectTarget,
  onFailureChange,
  children,
}: PropsWithChildren<SkyViewProps>): ReactNode {
  const palette = usePalette();
  const scene = useMemo(() => new SkyScene(camera), [camera]);

  useEffect(() => camera.subscribe(scene.requestRender), [camera, scene]);
  useEffect(
    () => scene.setSettings({ snapshot: snapshot ?? null, hasDaylight, extraDepthMag, obstacles }),
    [scene, snapshot, hasDaylight, extraDepthMag, obstacles],
  );

  const combinedGesture = useMemo(
    () =>
      Gesture.Race(
        gesture ?? Gesture.Simultaneous(createPanGesture(camera), createPinchGesture(camera)),
        Gesture.Tap()
          .runOnJS(true)
          .maxDistance(TOUCH_SLOP)
          .enabled(onSelectTarget !== undefined)
          .onStart((point) => onSelectTarget?.(scene.findTarget(point))),
      ),
    [camera, gesture, onSelectTarget, scene],
  );

  return (
    <View
      style={[StyleSheet.absoluteFill, !isTransparent && { backgroundColor: palette.background }]}
    >
      <GlCanvas
        scene={scene}
        label={label}
        gesture={combinedGesture}
        onFailureChange={onFailureChange}
      />
      <SkySceneContext value={scene}>{children}</SkySceneContext>
    </View>
  );
}
