import { useCallback, useRef, useState, type ReactNode, type RefObject } from "react";
import { View, type ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { AppText } from "@/components/AppText";
import { ZoneCaption } from "@/components/ZoneCaption";
import { MIN_USABLE_ALT_DEG } from "@/planning/horizon";
import { isUsableNight, type MonthSummary } from "@/planning/yearSummary";

import { BestMonthsCard } from "./BestMonthsCard";
import { BestNights } from "./BestNights";
import { MonthCalendar } from "./MonthCalendar";
import { MonthList } from "./MonthList";
import { NightSheet } from "./NightSheet";
import { RigSection } from "./RigSection";
import type { TargetYear } from "./useTargetYear";

interface YearOverviewProps {
  /** Must have a usable night. */
  year: TargetYear;
  /** The scroll view whose direct child this is. */
  scrollRef: RefObject<ScrollView | null>;
}

export function YearOverview({ year, scrollRef }: YearOverviewProps): ReactNode {
  const { summary } = year;
  const { months, nights } = summary;
  const isMotionReduced = useReducedMotion();
  const calendarYRef = useRef(0);
  // The date selects the calendar's month, and the sheet's night while that is open.
  const [date, setDate] = useState((nights.find(isUsableNight) ?? nights[0]).date);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const month = months.findLast(({ startDate }) => startDate <= date) ?? months[0];
  // -1 once the clock has moved the plan past that night.
  const nightIndex = nights.findIndex((night) => night.date === date);

  const selectMonth = ({ startDate }: MonthSummary): void => setDate(startDate);
  const showMonthCalendar = useCallback(
    ({ startDate }: MonthSummary) => {
      setDate(startDate);
      scrollRef.current?.scrollTo({ y: calendarYRef.current, animated: !isMotionReduced });
    },
    [scrollRef, isMotionReduced],
  );
  const openNight = useCallback((nightDate: string) => {
    setDate(nightDate);
    setIsSheetOpen(true);
  }, []);

  return (
    <>
      <BestMonthsCard summary={summary} selectedMonth={month} onSelectMonth={selectMonth} />
      <View onLayout={({ nativeEvent }) => (calendarYRef.current = nativeEvent.layout.y)}>
        <MonthCalendar
          months={months}
          month={month}
          onSelectMonth={selectMonth}
          onOpenNight={openNight}
        />
      </View>
      <BestNights year={year} onOpenNight={openNight} />
      <RigSection year={year} month={month} />
      <MonthList months={months} onSelectMonth={showMonthCalendar} />
      <AppText variant="caption">
        Usable hours are dark, with the target above your horizon and {MIN_USABLE_ALT_DEG}°. The
        plan ignores weather.
      </AppText>
      <ZoneCaption timeMs={year.nights[0].solarMidnightMs} />
      {isSheetOpen && nightIndex >= 0 && (
        <NightSheet
          year={year}
          nightIndex={nightIndex}
          onOpenNight={openNight}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
