import NativeSlider, {
  type SliderProps as NativeSliderProps,
} from "@react-native-community/slider";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING, TOUCH_TARGET } from "@/theme/metrics";
import { createStylesHook, usePalette } from "@/theme/usePalette";

import { Row } from "./Stack";

const RULER_TICK_COUNT = 49;
const TICKS_PER_MAJOR_TICK = 4;

interface SliderProps extends Omit<NativeSliderProps, "ref"> {
  /** The accessible name. */
  label: string;
  /** Draws graduations in place of the track, for a time or an angle. */
  hasRuler?: boolean;
}

export function Slider({ label, hasRuler, style, ...sliderProps }: SliderProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <View style={style}>
      {hasRuler && (
        <Row justify="space-between" style={[StyleSheet.absoluteFill, styles.ruler]}>
          {Array.from({ length: RULER_TICK_COUNT }, (_, index) => (
            <View
              key={index}
              style={[styles.tick, index % TICKS_PER_MAJOR_TICK === 0 && styles.majorTick]}
            />
          ))}
        </Row>
      )}
      <NativeSlider
        accessibilityLabel={label}
        tapToSeek
        thumbTintColor={palette.accent}
        minimumTrackTintColor={hasRuler ? "transparent" : palette.accent}
        maximumTrackTintColor={hasRuler ? "transparent" : palette.muted}
        style={styles.slider}
        {...sliderProps}
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  slider: { height: TOUCH_TARGET },
  ruler: { marginHorizontal: SPACING.md },
  tick: { width: 1, height: 8, backgroundColor: palette.muted },
  majorTick: { height: 14, backgroundColor: palette.cloud },
}));
