import { CameraView } from "expo-camera";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { SkyCamera } from "@/renderer/skyCamera";
import { applyOpacity } from "@/theme/palettes";
import { useIsRedMode, usePalette } from "@/theme/usePalette";

import { computePreviewFovDeg } from "./previewScale";

interface CameraPreviewProps {
  skyCamera: SkyCamera;
  onError(): void;
}

/** The rear camera's picture. While it is mounted, the sky is drawn at the picture's scale. */
export function CameraPreview({ skyCamera, onError }: CameraPreviewProps): ReactNode {
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  // The tint keeps labels legible. A native preview takes no colour filter, so red mode tints more.
  const tint = useIsRedMode()
    ? applyOpacity(palette.daySky, 0.85)
    : applyOpacity(palette.nightSky, 0.4);

  useEffect(() => {
    const previousFovDeg = skyCamera.getFieldOfView();
    skyCamera.setFieldOfView(computePreviewFovDeg({ width, height }));
    return () => skyCamera.setFieldOfView(previousFovDeg);
  }, [skyCamera, width, height]);

  return (
    <View testID="camera-preview" style={StyleSheet.absoluteFill}>
      <CameraView facing="back" onMountError={onError} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: tint }]} />
    </View>
  );
}
