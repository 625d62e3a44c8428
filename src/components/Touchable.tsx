import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { TOUCH_TARGET } from "@/theme/metrics";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress(): void;
  /** Adds the light haptic that marks a change of selection. */
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, the minimum touch size, pressed and disabled looks. */
export function Touchable({
  onPress,
  hasHaptic,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  function handlePress(): void {
    if (hasHaptic) void selectionAsync();
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && !pressableProps["aria-busy"] && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: "center" },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
