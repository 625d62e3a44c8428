import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ForecastCredit } from "@/components/ForecastCredit";
import { ForecastNotice } from "@/components/ForecastNotice";
import { NauticalNotice } from "@/components/NauticalNotice";
import { Notice } from "@/components/Notice";
import { Column } from "@/components/Stack";
import { formatDateWithYear } from "@/formats/time";
import { useNight } from "@/state/NightContext";
import { useWindowProgressMs } from "@/state/useScoringConditions";
import { SPACING, TOUCH_TARGET } from "@/theme/metrics";
import { sumDurationHours } from "@/utils/intervals";

import { NightCard } from "./NightCard";
import { useScoredOutlook } from "./useScoredOutlook";

function RankedTimeNotice(): ReactNode {
  const { night, tonightDate, isTonight, isWholeNight, selectDate, setIsWholeNight } = useNight();
  const isInProgress = useWindowProgressMs() !== undefined;

  if (!isTonight) {
    return (
      <Notice
        icon="calendar-outline"
        message={`Night of ${formatDateWithYear(night.date)}`}
        action={{ label: "Back to tonight", onPress: () => selectDate(tonightDate) }}
      />
    );
  }
  return (
    isInProgress && (
      <Notice
        icon="time-outline"
        message={isWholeNight ? "Ranked for the whole night" : "Ranked for the time that is left"}
        action={{
          label: isWholeNight ? "From now" : "Whole night",
          onPress: () => setIsWholeNight(!isWholeNight),
        }}
      />
    )
  );
}

/** The lead card, and a notice for each thing that changes how the list is ranked. */
export const NightSummary = memo(function NightSummary(): ReactNode {
  const { night } = useNight();
  const outlook = useScoredOutlook();
  return (
    <>
      <NightCard outlook={outlook} />
      {outlook && outlook.unknownHours < sumDurationHours([outlook.range]) && (
        <Column justify="center" style={styles.credit}>
          <ForecastCredit />
        </Column>
      )}
      <NauticalNotice night={night} />
      <RankedTimeNotice />
      {outlook && <ForecastNotice />}
    </>
  );
});

const styles = StyleSheet.create({
  // The link's touch area takes the place of the gaps above and below it.
  credit: { minHeight: TOUCH_TARGET, marginVertical: -SPACING.lg },
});
