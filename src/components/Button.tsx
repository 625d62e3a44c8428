import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { RADIUS, SPACING } from "@/theme/metrics";
import { applyOpacity, type ColorName } from "@/theme/palettes";
import { createStylesHook, usePalette } from "@/theme/usePalette";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const LABEL_COLORS = {
  primary: "onAccent",
  secondary: "title",
  destructive: "bad",
  plain: "accent",
} satisfies Record<string, ColorName>;

export interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isBusy?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  variant = "primary",
  icon = variant === "destructive" ? "trash-outline" : undefined,
  isBusy,
  isFlexible,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const variantStyles = useVariantStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, variantStyles[variant], isFlexible && styles.flexible, style]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText variant="bodyStrong" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  flexible: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});

const useVariantStyles = createStylesHook((palette) => ({
  primary: { backgroundColor: palette.accent, borderColor: palette.accent },
  secondary: {
    backgroundColor: applyOpacity(palette.accent, 0.12),
    borderColor: palette.accentBorder,
  },
  // Red mode has one hue, so the heavy outline and the icon carry the warning.
  destructive: { borderWidth: 2, borderColor: palette.bad },
  plain: { borderColor: "transparent" },
}));
