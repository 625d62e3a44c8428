import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Chip, type ChipOption } from "@/components/Chip";
import { GlassPanel } from "@/components/GlassPanel";
import { IconButton } from "@/components/IconButton";
import { Slider } from "@/components/Slider";
import { Column, Row } from "@/components/Stack";
import { formatDateWithYear } from "@/formats/time";
import { useActiveSite } from "@/state/NightContext";
import { useTimeFormat } from "@/state/useTimeFormat";
import { SPACING } from "@/theme/metrics";
import { TEXT_STYLES } from "@/theme/typography";
import { getCivilDate } from "@/utils/civilDate";

import { getSliderPosition, scrubTime, stepTime, type TimeUnit } from "./skyTime";

interface TimePanelProps {
  timeMs: number;
  /** True while the sky follows the clock. */
  isNow: boolean;
  /** Hides the controls behind a button, which leaves room for the selection card. */
  isCollapsible: boolean;
  /** `null` returns to the clock. */
  onChange(timeMs: number | null): void;
}

interface TimeControlsProps extends Pick<TimePanelProps, "timeMs" | "onChange"> {
  unit: TimeUnit;
  onChangeUnit(unit: TimeUnit): void;
}

const UNIT_OPTIONS: readonly ChipOption<TimeUnit>[] = [
  { value: "minute", label: "Min" },
  { value: "hour", label: "Hour" },
  { value: "day", label: "Day" },
  { value: "year", label: "Year" },
];

export function TimePanel({ timeMs, isNow, isCollapsible, onChange }: TimePanelProps): ReactNode {
  const { tz } = useActiveSite().site;
  const { formatTime, formatForeignZone } = useTimeFormat();
  const [unit, setUnit] = useState<TimeUnit>("hour");
  const [isExpanded, setIsExpanded] = useState(false);
  const zoneText = formatForeignZone(timeMs);

  return (
    <GlassPanel style={styles.panel}>
      <Row style={styles.header}>
        <AppText variant="readout" color="accent" style={styles.time}>
          {formatTime(timeMs)}
        </AppText>
        <Column isFlexible>
          <AppText variant="detail">{formatDateWithYear(getCivilDate(timeMs, tz))}</AppText>
          {zoneText && <AppText variant="caption">{zoneText}</AppText>}
        </Column>
        <Chip label="Now" isSelected={isNow} onPress={() => onChange(null)} />
        {isCollapsible && (
          <IconButton
            icon={isExpanded ? "chevron-down" : "chevron-up"}
            label="Time controls"
            aria-expanded={isExpanded}
            variant="plain"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Row>
      {(isExpanded || !isCollapsible) && (
        <TimeControls timeMs={timeMs} unit={unit} onChange={onChange} onChangeUnit={setUnit} />
      )}
    </GlassPanel>
  );
}

function TimeControls({ timeMs, unit, onChange, onChangeUnit }: TimeControlsProps): ReactNode {
  const { tz } = useActiveSite().site;
  const { formatTime } = useTimeFormat();
  const position = getSliderPosition(timeMs, unit, tz);
  return (
    <>
      <Slider
        // A native slider clamps a new value to its old range, so each unit has its own.
        key={unit}
        label="Time"
        valueText={`${formatTime(timeMs)}, ${formatDateWithYear(getCivilDate(timeMs, tz))}`}
        hasRuler
        step={1}
        minimumValue={0}
        maximumValue={position.maximum}
        value={position.value}
        onValueChange={(value) => {
          if (value !== position.value) onChange(scrubTime(timeMs, unit, value, tz));
        }}
      />
      <Row gap="xs">
        <IconButton
          icon="remove"
          label={`Back one ${unit}`}
          variant="plain"
          onPress={() => onChange(stepTime(timeMs, unit, -1, tz))}
        />
        {UNIT_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === unit}
            onPress={() => onChangeUnit(value)}
            style={styles.unit}
          />
        ))}
        <IconButton
          icon="add"
          label={`Forward one ${unit}`}
          variant="plain"
          onPress={() => onChange(stepTime(timeMs, unit, 1, tz))}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  header: { paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  time: {
    marginRight: SPACING.md,
    fontSize: TEXT_STYLES.title.fontSize,
    lineHeight: TEXT_STYLES.title.lineHeight,
  },
  unit: { flex: 1, paddingHorizontal: 0 },
});
