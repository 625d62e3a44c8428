import { useMemo, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { computeNight } from "@/astronomy/night";
import { AppText } from "@/components/AppText";
import { FontScaleLimit } from "@/components/FontScaleLimit";
import { MoonDisc } from "@/components/MoonDisc";
import { Row } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { formatDate, formatWeekday } from "@/formats/time";
import { FORECAST_NIGHT_COUNT } from "@/planning/forecastCoverage";
import { computeNightOutlook } from "@/planning/nightOutlook";
import { getScoredRange } from "@/planning/ranking";
import { useForecast } from "@/state/ForecastContext";
import { useActiveSite, useNight } from "@/state/NightContext";
import { useNowMs } from "@/state/useClock";
import { useWeekForecast } from "@/state/useWeekForecast";
import { GUTTER, RADIUS, SPACING, TOUCH_TARGET } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";
import { addDays } from "@/utils/civilDate";

import { OUTLOOK_COLORS } from "./outlookColors";
import { describeClearHours } from "./outlookText";

const MIN_STRIP_WIDTH = FORECAST_NIGHT_COUNT * (TOUCH_TARGET + SPACING.xs);

function NightCell({ date }: { date: string }): ReactNode {
  const styles = useStyles();
  const { site } = useActiveSite();
  const { night: selectedNight, isWholeNight, selectDate } = useNight();
  const { hours } = useForecast();
  const night = useMemo(() => computeNight(site, date), [site, date]);
  const nowMs = useNowMs();
  const outlook = useMemo(() => {
    const range = getScoredRange(night, isWholeNight ? undefined : nowMs);
    return range && computeNightOutlook(range, hours);
  }, [night, hours, isWholeNight, nowMs]);
  const { shortText, spokenText } = describeClearHours(outlook);
  const isSelected = date === selectedNight.date;

  return (
    <Touchable
      aria-label={`${formatDate(date)}: ${spokenText}`}
      aria-selected={isSelected}
      hasHaptic
      onPress={() => selectDate(date)}
      style={[styles.cell, isSelected && styles.selectedCell]}
    >
      <AppText variant="captionStrong" color={isSelected ? "value" : "secondary"}>
        {formatWeekday(date)}
      </AppText>
      <MoonDisc moon={night} size={14} />
      <AppText
        variant="detailStrong"
        color={OUTLOOK_COLORS[outlook?.rating ?? "unknown"]}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {shortText}
      </AppText>
    </Touchable>
  );
}

/** The clear dark hours of each coming night. Pressing one selects it for the whole app. */
export function WeekStrip(): ReactNode {
  const styles = useStyles();
  const isFullBleed = useWindowDimensions().width - 2 * GUTTER < MIN_STRIP_WIDTH;
  const { tonightDate } = useNight();
  useWeekForecast();

  const dates = Array.from({ length: FORECAST_NIGHT_COUNT }, (_, index) =>
    addDays(tonightDate, index),
  );
  return (
    <FontScaleLimit>
      <Row gap="xs" style={isFullBleed && styles.fullBleedStrip}>
        {dates.map((date) => (
          <NightCell key={date} date={date} />
        ))}
      </Row>
    </FontScaleLimit>
  );
}

const useStyles = createStylesHook((palette) => ({
  cell: {
    flex: 1,
    alignItems: "center",
    gap: 3,
    paddingVertical: 7,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  // On a narrow phone, seven touch targets need the gutters too.
  fullBleedStrip: { gap: 1, marginHorizontal: 3 - GUTTER },
  selectedCell: { borderColor: palette.accent, backgroundColor: palette.accentFill },
}));
