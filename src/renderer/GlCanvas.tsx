import { GLView, type ExpoWebGLRenderingContext } from "expo-gl";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  type ComposedGesture,
  type GestureType,
} from "react-native-gesture-handler";

import type { Viewport } from "@/astronomy/projection";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { useServices } from "@/state/ServicesContext";
import { GUTTER } from "@/theme/metrics";
import { createStylesHook, useIsRedMode } from "@/theme/usePalette";

import type { GlScene } from "./glScene";
import { createRenderLoop, type RenderLoop } from "./renderLoop";
import { useAppState, useIsScreenVisible } from "./useIsScreenVisible";

interface GlCanvasProps {
  scene: GlScene;
  /** What a screen reader says in place of the drawing. */
  label: string;
  gesture: ComposedGesture | GestureType;
  /** Lets a screen hide the panels that would cover the error message. */
  onFailureChange?(hasFailed: boolean): void;
}

/** Fills its parent with `scene`. It draws only while its screen is focused and in the foreground. */
export function GlCanvas({ onFailureChange, ...props }: GlCanvasProps): ReactNode {
  const styles = useStyles();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => onFailureChange?.(hasFailed), [hasFailed, onFailureChange]);
  if (!hasFailed) return <GlSurface {...props} setHasFailed={setHasFailed} />;
  return (
    <View style={[StyleSheet.absoluteFill, styles.failure]}>
      <Card isLead>
        <AppText variant="heading" role="heading" align="center">
          The view could not be drawn
        </AppText>
        <Button label="Try again" icon="refresh-outline" onPress={() => setHasFailed(false)} />
      </Card>
    </View>
  );
}

function GlSurface({
  scene,
  label,
  gesture,
  setHasFailed,
}: GlCanvasProps & { setHasFailed(hasFailed: boolean): void }): ReactNode {
  const isRedMode = useIsRedMode();
  const { textureImages } = useServices();
  const appState = useAppState();
  // expo-gl stops flushing while iOS is inactive, so a GL query would block the JavaScript thread.
  const canDraw = useIsScreenVisible() && appState !== "inactive";
  // Android destroys the context when the screen is detached and supplies a new one on return.
  const [gl, setGl] = useState<ExpoWebGLRenderingContext>();
  const [{ width, height }, setViewport] = useState<Viewport>({ width: 0, height: 0 });
  const loopRef = useRef<RenderLoop>(null);

  useEffect(() => {
    if (!gl) return;
    loopRef.current = createRenderLoop(gl, scene, textureImages, (error) => {
      console.warn("Rendering failed", error);
      setHasFailed(true);
    });
    return loopRef.current.dispose;
  }, [gl, scene, textureImages, setHasFailed]);

  useEffect(() => {
    if (!canDraw || width === 0 || height === 0) return;
    loopRef.current?.resume({ viewport: { width, height }, isRedMode });
    return loopRef.current?.pause;
  }, [gl, scene, textureImages, canDraw, width, height, isRedMode]);

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
        <GLView
          // The shaders antialias their own edges.
          msaaSamples={0}
          onContextCreate={setGl}
          onLayout={(event) => setViewport(event.nativeEvent.layout)}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((palette) => ({
  // The bottom padding keeps the button clear of the panels that screens draw over the canvas.
  failure: {
    justifyContent: "center",
    padding: GUTTER,
    paddingBottom: 220,
    backgroundColor: palette.background,
  },
}));
