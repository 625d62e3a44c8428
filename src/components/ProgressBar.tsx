import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { usePalette } from "@/theme/usePalette";
import { clamp } from "@/utils/math";

interface ProgressBarProps {
  /** 0 to 1. Text beside the bar must state the same value for screen readers. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ fraction, color = "accent" }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: palette.track }]}>
      <View
        style={[
          styles.bar,
          { width: `${clamp(fraction, 0, 1) * 100}%`, backgroundColor: palette[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: RADIUS.pill } });
