import { BlurView } from "expo-blur";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";

import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook, useIsRedMode } from "@/theme/usePalette";

import { FontScaleLimit } from "./FontScaleLimit";

/** A translucent panel over the sky or a picture. */
export function GlassPanel({ style, children, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  // Only iOS blurs a GL surface. Its material adds grey, which red mode must not show.
  const hasBlur = !useIsRedMode() && Platform.OS === "ios";
  return (
    <View style={[styles.panel, style]} {...viewProps}>
      {hasBlur && <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />}
      <View style={[StyleSheet.absoluteFill, styles.tint]} />
      <FontScaleLimit>{children}</FontScaleLimit>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  panel: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.accentBorder,
    overflow: "hidden",
  },
  tint: { backgroundColor: palette.glass },
}));
