import type { PropsWithChildren, ReactNode } from "react";
import { View, type TextStyle } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { FontScaleLimit, useFontScale } from "@/components/FontScaleLimit";
import { Column, Row } from "@/components/Stack";
import { formatTemperature, TEMPERATURE_UNITS } from "@/formats/units";
import type { ForecastHour } from "@/models/forecast";
import type { UnitSystem } from "@/models/settings";
import { CLEAR_CLOUD_LIMIT_PCT, CLEAR_RAIN_LIMIT_PCT, getClearState } from "@/planning/clearSky";
import type { HourSlot } from "@/planning/hourSlots";
import { isRainPossible } from "@/planning/weatherWarnings";
import { useSettings } from "@/state/SettingsContext";
import { useClockValue } from "@/state/useClock";
import { useTimeFormat } from "@/state/useTimeFormat";
import { RADIUS, SPACING } from "@/theme/metrics";
import { applyOpacity, type ColorName } from "@/theme/palettes";
import type { TextVariant } from "@/theme/typography";
import { createStylesHook, useIsRedMode, usePalette } from "@/theme/usePalette";
import { interpolateLinear } from "@/utils/math";

import { useHourSlots } from "./useHourSlots";

const UNKNOWN_TEXT = "–";
const HEADINGS = ["Cloud", "Low", "Mid", "High", "Rain", "Temp"];
const CLOUD_FIELDS = ["cloudTotal", "cloudLow", "cloudMid", "cloudHigh"] as const;
const CLEAR_STATE_TEXTS = { clear: "clear", notClear: "not clear", unknown: "sky unknown" };

function describeHour(hour: ForecastHour | undefined, units: UnitSystem): string {
  if (!hour) return "no forecast";
  const describePercent = (percent: number | null): string =>
    percent === null ? "unknown" : `${Math.round(percent)}%`;
  return [
    CLEAR_STATE_TEXTS[getClearState(hour)],
    `cloud ${describePercent(hour.cloudTotal)}`,
    `low ${describePercent(hour.cloudLow)}`,
    `mid ${describePercent(hour.cloudMid)}`,
    `high ${describePercent(hour.cloudHigh)}`,
    `rain ${describePercent(hour.precipProb)}`,
    `temperature ${hour.tempC === null ? "unknown" : formatTemperature(hour.tempC, units)}`,
  ].join(", ");
}

interface CellTextProps {
  text: string;
  variant?: TextVariant;
  color?: ColorName;
  style?: TextStyle;
}

function CellText({ text, variant = "detail", color, style }: CellTextProps): ReactNode {
  const styles = useStyles();
  return (
    <AppText
      variant={variant}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={style ?? styles.cellText}
    >
      {text}
    </AppText>
  );
}

const TIME_CELL_WIDTHS = { hour24: 54, hour12: 68 };

function TimeCell({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { is24HourClock } = useSettings().settings;
  const width = TIME_CELL_WIDTHS[is24HourClock ? "hour24" : "hour12"] * useFontScale();
  return <Row style={[styles.timeCell, { width }]}>{children}</Row>;
}

function CloudCell({ cloudPct }: { cloudPct: number | null }): ReactNode {
  const styles = useStyles();
  // Red text keeps 4.5:1 contrast only on a darker fill.
  const maxOpacity = useIsRedMode() ? 0.5 : 1;
  const opacity = cloudPct === null ? 0 : interpolateLinear(0.1, maxOpacity, cloudPct / 100);
  return (
    <View style={[styles.cell, { backgroundColor: applyOpacity(usePalette().muted, opacity) }]}>
      <CellText
        text={cloudPct === null ? UNKNOWN_TEXT : String(Math.round(cloudPct))}
        color={cloudPct ? "title" : "secondary"}
      />
    </View>
  );
}

function HourRow({ slot: { startMs, endMs, hour } }: { slot: HourSlot }): ReactNode {
  const styles = useStyles();
  const { units } = useSettings().settings;
  const timeText = useTimeFormat().formatHour(startMs);
  const isCurrent = useClockValue((nowMs) => nowMs >= startMs && nowMs < endMs);
  const isClear = hour !== undefined && getClearState(hour) === "clear";
  const { precipProb = null, tempC = null } = hour ?? {};

  return (
    <Row
      accessible
      aria-label={`${timeText}: ${describeHour(hour, units)}`}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <TimeCell>
        <View style={[styles.marker, isClear && styles.clearMarker]} />
        <CellText
          text={timeText}
          style={styles.timeText}
          variant={isClear ? "detailStrong" : "detail"}
          color={isClear ? "value" : "secondary"}
        />
      </TimeCell>
      {CLOUD_FIELDS.map((field) => (
        <CloudCell key={field} cloudPct={hour?.[field] ?? null} />
      ))}
      <View style={styles.cell}>
        <CellText
          text={precipProb === null ? UNKNOWN_TEXT : `${Math.round(precipProb)}%`}
          color={hour && isRainPossible(hour) ? "caution" : "secondary"}
        />
      </View>
      <View style={styles.cell}>
        <CellText text={tempC === null ? UNKNOWN_TEXT : formatTemperature(tempC, units)} />
      </View>
    </Row>
  );
}

export function HourlyTable(): ReactNode {
  const styles = useStyles();
  const { units } = useSettings().settings;
  const { slots } = useHourSlots();
  return (
    <Card style={styles.card}>
      <FontScaleLimit>
        <Column>
          <Row aria-hidden style={styles.row}>
            <TimeCell />
            {HEADINGS.map((heading) => (
              <View key={heading} style={styles.cell}>
                <CellText text={heading} variant="caption" />
              </View>
            ))}
          </Row>
          {/* Index keys keep the rows mounted when another night is selected. */}
          {slots.map((slot, index) => (
            <HourRow key={index} slot={slot} />
          ))}
        </Column>
      </FontScaleLimit>
      <Row gap="sm" style={styles.legend}>
        <View style={[styles.marker, styles.clearMarker]} />
        <Column isFlexible>
          <AppText variant="caption">
            Clear hour: cloud under {CLEAR_CLOUD_LIMIT_PCT}% and rain chance under{" "}
            {CLEAR_RAIN_LIMIT_PCT}%. Cloud in % of the sky, temperature in{" "}
            {TEMPERATURE_UNITS[units]}.
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { paddingTop: SPACING.sm, paddingHorizontal: 6 },
  row: {
    gap: 2,
    paddingVertical: 0.5,
    paddingLeft: SPACING.xs,
    borderRadius: RADIUS.cell,
    borderWidth: 1,
    borderColor: "transparent",
  },
  currentRow: { borderColor: palette.accentBorder, backgroundColor: palette.leadCard },
  timeCell: { gap: 5 },
  cell: { flex: 1, minHeight: 27, alignItems: "center", justifyContent: "center", borderRadius: 6 },
  timeText: { flex: 1 },
  // Can be wider than its cell, so that "Cloud" and "100%" are not truncated at any font scale.
  cellText: { minWidth: 52, textAlign: "center" },
  marker: { width: 3, height: 24, borderRadius: RADIUS.pill },
  clearMarker: { backgroundColor: palette.good },
  legend: { paddingHorizontal: 5 },
}));
