import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Section } from "@/components/Card";
import { FontScaleLimit, useFontScale } from "@/components/FontScaleLimit";
import { Icon } from "@/components/Icon";
import { RowGroup } from "@/components/ListRow";
import { Column, Row } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { formatCount } from "@/formats/quantities";
import { formatMonth } from "@/formats/time";
import type { MonthSummary } from "@/planning/yearSummary";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";

import { describeMonth, formatTotalHours } from "./plannerText";

const HOURS_COLUMN_WIDTH = 64;

interface MonthListProps {
  months: readonly MonthSummary[];
  onSelectMonth(month: MonthSummary): void;
}

export const MonthList = memo(function MonthList(props: MonthListProps): ReactNode {
  return (
    <Section title="Month by month">
      <FontScaleLimit>
        <MonthTable {...props} />
      </FontScaleLimit>
    </Section>
  );
});

function MonthTable({ months, onSelectMonth }: MonthListProps): ReactNode {
  const styles = useStyles();
  const columnStyle = { width: HOURS_COLUMN_WIDTH * useFontScale() };
  const maxHours = Math.max(...months.map(({ usableHours }) => usableHours));

  return (
    <RowGroup>
      <Row aria-hidden style={styles.row}>
        <Row isFlexible gap="xs">
          <Icon name="star" size={12} color="accent" />
          <AppText variant="caption">Best</AppText>
        </Row>
        <AppText variant="caption" align="right" style={columnStyle}>
          Moon-free
        </AppText>
        <AppText variant="caption" align="right" style={columnStyle}>
          Usable
        </AppText>
      </Row>
      {months.map((month) => (
        <Touchable
          key={month.startDate}
          aria-label={describeMonth(month)}
          hasHaptic
          onPress={() => onSelectMonth(month)}
          style={styles.row}
        >
          <MonthBar month={month} maxHours={maxHours} />
          <AppText
            variant="detailStrong"
            color={month.usableHours > 0 ? "value" : "secondary"}
            align="right"
            style={columnStyle}
          >
            {month.usableHours > 0 ? formatTotalHours(month.moonFreeHours) : "–"}
          </AppText>
          <AppText variant="detail" color="secondary" align="right" style={columnStyle}>
            {month.usableHours > 0 ? formatTotalHours(month.usableHours) : "–"}
          </AppText>
        </Touchable>
      ))}
    </RowGroup>
  );
}

function MonthBar({ month, maxHours }: { month: MonthSummary; maxHours: number }): ReactNode {
  const styles = useStyles();
  const { startDate, usableHours, moonFreeHours, usableNightCount, nauticalNightCount } = month;
  return (
    <Column isFlexible gap="xs">
      <Row canWrap style={styles.title}>
        <AppText variant="detailStrong" color={usableHours > 0 ? "title" : "secondary"}>
          {formatMonth(startDate).slice(0, 3)} {startDate.slice(0, 4)}
        </AppText>
        {month.isBest && <Icon name="star" size={12} color="accent" />}
        {usableHours > 0 && (
          <AppText variant="caption">
            {formatCount(usableNightCount, "night")}
            {nauticalNightCount > 0 && `, ${nauticalNightCount} in twilight`}
          </AppText>
        )}
      </Row>
      {usableHours > 0 && (
        <View style={[styles.usableBar, { width: `${(100 * usableHours) / maxHours}%` }]}>
          <View
            style={[styles.moonFreeBar, { width: `${(100 * moonFreeHours) / usableHours}%` }]}
          />
        </View>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.sm },
  title: { columnGap: 6 },
  usableBar: { borderRadius: RADIUS.pill, backgroundColor: palette.muted, overflow: "hidden" },
  moonFreeBar: { height: 5, backgroundColor: palette.accent },
}));
