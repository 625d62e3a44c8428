import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook, usePalette } from "@/theme/usePalette";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Stack";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  /** Shows a spinner instead of the label, at the same width. */
  isBusy?: boolean;
}

export function Chip({
  label,
  icon,
  isSelected,
  isBusy = false,
  style,
  ...touchableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const color = isSelected ? "value" : "body";
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      aria-busy={isBusy}
      hasHaptic
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText
        variant="detailStrong"
        color={color}
        numberOfLines={1}
        style={[styles.label, isBusy && styles.transparent]}
      >
        {label}
      </AppText>
      {isBusy && <ActivityIndicator color={palette[color]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Stretches the chips across the row, as a segmented control. */
  isSegmented?: boolean;
}

/** A single choice among chips. */
export function ChipGroup<Value>({
  options,
  value,
  onChange,
  isSegmented,
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm" canWrap>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={isSegmented && styles.segment}
        />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accentFill },
  segment: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
  transparent: { opacity: 0 },
}));
