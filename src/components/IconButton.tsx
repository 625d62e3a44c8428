import type { ReactNode } from "react";

import { RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";

import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** "glass" stays legible over pictures and the sky; "plain" has no surface. */
  variant?: "glass" | "plain";
  isSelected?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = "glass",
  isSelected,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const idleColor = variant === "glass" ? "value" : "body";
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[
        styles.button,
        variant === "glass" && styles.glass,
        isSelected && styles.selected,
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} color={isSelected ? "accent" : idleColor} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    borderRadius: RADIUS.pill,
  },
  glass: { backgroundColor: palette.glass, borderWidth: 1, borderColor: palette.accentBorder },
  selected: { borderColor: palette.accent },
}));
