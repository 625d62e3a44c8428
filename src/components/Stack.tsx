import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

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
  const layout: ViewStyle = {
    gap: gap && SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  };
  return <View style={[layout, style]} {...viewProps} />;
}

export function Row({
  align = "center",
  canWrap,
  style,
  ...stackProps
}: StackProps & { canWrap?: boolean }): ReactNode {
  const layout: ViewStyle = { flexDirection: "row", flexWrap: canWrap ? "wrap" : "nowrap" };
  return <Column align={align} style={[layout, style]} {...stackProps} />;
}
