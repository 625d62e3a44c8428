import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { AppText, Strong } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ChartLegend } from "@/components/ChartLegend";
import { FontScaleLimit } from "@/components/FontScaleLimit";
import { IconButton } from "@/components/IconButton";
import { Column, Row } from "@/components/Stack";
import type { MonthSummary } from "@/planning/yearSummary";
import { GUTTER, SPACING, TOUCH_TARGET } from "@/theme/metrics";

import { CalendarCell } from "./CalendarCell";
import { DAYS_PER_WEEK, listCalendarWeeks } from "./calendarWeeks";
import { NAUTICAL_LEGEND } from "./legendEntries";
import { formatMonthAndYear, formatTotalHours } from "./plannerText";

const WEEKDAY_INITIALS = ["M", "T", "W", "T", "F", "S", "S"];
const MIN_GRID_WIDTH = DAYS_PER_WEEK * TOUCH_TARGET;

interface MonthCalendarProps {
  months: readonly MonthSummary[];
  month: MonthSummary;
  onSelectMonth(month: MonthSummary): void;
  onOpenNight(date: string): void;
}

export function MonthCalendar({ onOpenNight, ...headerProps }: MonthCalendarProps): ReactNode {
  const { month } = headerProps;
  // On the narrowest phones, seven touch targets fit only if the card takes the gutters too.
  const isFullBleed = useWindowDimensions().width - 2 * (GUTTER + SPACING.xs) < MIN_GRID_WIDTH;
  const fullScaleHours = Math.max(...month.nights.map(({ usableHours }) => usableHours));

  return (
    <Card style={isFullBleed && styles.fullBleed}>
      <CalendarHeader {...headerProps} />
      <FontScaleLimit>
        <Column style={styles.grid}>
          <Row aria-hidden style={styles.weekdays}>
            {WEEKDAY_INITIALS.map((initial, weekdayIndex) => (
              <Column key={weekdayIndex} isFlexible align="center">
                <AppText variant="caption">{initial}</AppText>
              </Column>
            ))}
          </Row>
          {listCalendarWeeks(month).map((week, weekIndex) => (
            <Row key={weekIndex} align="flex-start">
              {week.map((day, weekdayIndex) => (
                <Column key={weekdayIndex} isFlexible>
                  {day && (
                    <CalendarCell
                      {...day}
                      fullScaleHours={fullScaleHours}
                      onOpenNight={onOpenNight}
                    />
                  )}
                </Column>
              ))}
            </Row>
          ))}
        </Column>
      </FontScaleLimit>
      {month.usableNightCount > 0 && (
        <Column gap="xs">
          <AppText variant="caption">Usable hours, tinted by Moon-free time</AppText>
          {month.nauticalNightCount > 0 && <ChartLegend entries={NAUTICAL_LEGEND} />}
        </Column>
      )}
    </Card>
  );
}

function CalendarHeader({
  months,
  month,
  onSelectMonth,
}: Omit<MonthCalendarProps, "onOpenNight">): ReactNode {
  const monthIndex = months.indexOf(month);
  return (
    <Row style={styles.header}>
      <Column isFlexible aria-live="polite">
        <AppText variant="heading" role="heading">
          {formatMonthAndYear(month.startDate)}
        </AppText>
        {month.usableNightCount > 0 ? (
          <AppText variant="caption">
            <Strong>{formatTotalHours(month.usableHours)}</Strong> usable ·{" "}
            <Strong>{formatTotalHours(month.moonFreeHours)}</Strong> Moon-free
          </AppText>
        ) : (
          <AppText variant="caption">No usable time this month</AppText>
        )}
      </Column>
      <IconButton
        icon="chevron-back"
        label="Previous month"
        variant="plain"
        hasHaptic
        disabled={monthIndex === 0}
        onPress={() => onSelectMonth(months[monthIndex - 1])}
      />
      <IconButton
        icon="chevron-forward"
        label="Next month"
        variant="plain"
        hasHaptic
        disabled={monthIndex === months.length - 1}
        onPress={() => onSelectMonth(months[monthIndex + 1])}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  fullBleed: {
    marginHorizontal: -GUTTER,
    paddingHorizontal: GUTTER,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  header: { marginRight: -SPACING.sm },
  grid: { width: "100%", minWidth: MIN_GRID_WIDTH, alignSelf: "center" },
  weekdays: { marginBottom: SPACING.xs },
});
