import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { SPACING } from "@/theme/metrics";

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: StackProps): ReactNode {
  const layout = [
    gap && gapStyles[gap],
    align && { alignItems: align },
    justify && { justifyContent: justify },
    isFlexible && styles.flexible,
  ];
  return <View style={[layout, style]} {...viewProps} />;
}

export function Row({
  align,
  canWrap,
  style,
  ...stackProps
}: StackProps & { canWrap?: boolean }): ReactNode {
  const layout = [styles.row, !align && styles.centered, canWrap && styles.wrapping];
  return <Column align={align} style={[layout, style]} {...stackProps} />;
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACING).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: "row" },
  centered: { alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
});
