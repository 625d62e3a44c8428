import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg, { G, Rect } from "react-native-svg";

import { ChartLabel } from "@/components/ChartLabel";
import { createScrubGesture } from "@/components/createScrubGesture";
import { useLayoutWidth } from "@/components/useLayoutWidth";
import { formatMonth } from "@/formats/time";
import type { MonthSummary, YearSummary } from "@/planning/yearSummary";
import { FONT_FAMILY } from "@/theme/typography";
import { usePalette } from "@/theme/usePalette";
import { countDaysBetween } from "@/utils/civilDate";

import { formatBestMonths } from "./plannerText";
import { BASELINE_Y, YearBars } from "./YearBars";

const AXIS_WIDTH = 32;
const CHART_HEIGHT = BASELINE_Y + 26;
const MIN_LABELLED_WIDTH = 10;

export interface YearChartProps {
  summary: YearSummary;
  selectedMonth: MonthSummary;
  onSelectMonth(month: MonthSummary): void;
}

/** The usable hours of every night. A tap or a sideways drag selects a month. */
export function YearChart({ summary, selectedMonth, onSelectMonth }: YearChartProps): ReactNode {
  const palette = usePalette();
  const [width, handleLayout] = useLayoutWidth();
  const { nights, months } = summary;
  // The last point is for the outline of the selected month.
  const plotWidth = width - AXIS_WIDTH - 1;
  const nightWidth = plotWidth / nights.length;
  const getMonthX = (month: MonthSummary): number =>
    countDaysBetween(nights[0].date, month.startDate) * nightWidth;
  const getMonthWidth = (month: MonthSummary): number => month.nights.length * nightWidth;

  function selectMonthAt({ x }: { x: number }): void {
    const month =
      months.findLast((candidate) => getMonthX(candidate) <= x - AXIS_WIDTH) ?? months[0];
    if (month === selectedMonth) return;
    void selectionAsync();
    onSelectMonth(month);
  }

  return (
    <GestureDetector gesture={createScrubGesture(selectMonthAt)} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={`Usable hours on each of the next ${nights.length} nights. Best months: ${formatBestMonths(summary.bestMonthRanges)}.`}
        onLayout={handleLayout}
        style={styles.chart}
      >
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            <G transform={`translate(${AXIS_WIDTH} 0)`}>
              <YearBars nights={nights} width={plotWidth} />
              <Rect
                x={getMonthX(selectedMonth)}
                y={1}
                width={getMonthWidth(selectedMonth)}
                height={CHART_HEIGHT - 2}
                rx={5}
                fill={palette.card}
                stroke={palette.value}
                strokeWidth={1.25}
              />
              {months
                .filter((month) => getMonthWidth(month) >= MIN_LABELLED_WIDTH)
                .map((month) => (
                  <ChartLabel
                    key={month.startDate}
                    x={getMonthX(month) + getMonthWidth(month) / 2}
                    y={BASELINE_Y + 18}
                    textAnchor="middle"
                    color={month.isBest ? "accent" : "secondary"}
                    fontFamily={month.isBest ? FONT_FAMILY.strong : FONT_FAMILY.regular}
                  >
                    {formatMonth(month.startDate)[0]}
                  </ChartLabel>
                ))}
            </G>
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
