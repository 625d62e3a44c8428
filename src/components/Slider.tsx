import NativeSlider, {
  type SliderProps as NativeSliderProps,
} from "@react-native-community/slider";
import type { ReactNode } from "react";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";

import { SPACING, TOUCH_TARGET } from "@/theme/metrics";
import { createStylesHook, usePalette } from "@/theme/usePalette";
import { clamp } from "@/utils/math";

import { Row } from "./Stack";

const RULER_TICK_COUNT = 49;
const TICKS_PER_MAJOR_TICK = 4;

interface SliderProps extends Omit<NativeSliderProps, "ref"> {
  /** The accessible name. */
  label: string;
  /** Draws graduations in place of the track, for a time or an angle. */
  hasRuler?: boolean;
  /** What a screen reader says for the value. Defaults to the number. */
  valueText?: string;
}

export function Slider({
  label,
  hasRuler,
  valueText,
  style,
  ...sliderProps
}: SliderProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const { value = 0, minimumValue = 0, maximumValue = 1, step = 0 } = sliderProps;

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    if (sliderProps.disabled) return;
    const stepSize = step || (maximumValue - minimumValue) / (RULER_TICK_COUNT - 1);
    const change = nativeEvent.actionName === "increment" ? stepSize : -stepSize;
    const nextValue = clamp(value + change, minimumValue, maximumValue);
    sliderProps.onValueChange?.(nextValue);
    sliderProps.onSlidingComplete?.(nextValue);
  }

  // The library's native view cannot be adjusted with VoiceOver, so this wrapper is the control.
  return (
    <View
      accessible
      // iOS gives the adjustable trait to this role, but not to `role="slider"`.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText ?? String(Math.round(value))}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={adjustValue}
      style={style}
    >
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
      <View aria-hidden>
        <NativeSlider
          tapToSeek
          thumbTintColor={palette.accent}
          minimumTrackTintColor={hasRuler ? "transparent" : palette.accent}
          maximumTrackTintColor={hasRuler ? "transparent" : palette.muted}
          style={styles.slider}
          {...sliderProps}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  slider: { height: TOUCH_TARGET },
  ruler: { marginHorizontal: SPACING.md },
  tick: { width: 1, height: 8, backgroundColor: palette.muted },
  majorTick: { height: 14, backgroundColor: palette.cloud },
}));
