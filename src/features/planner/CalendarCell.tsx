import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { isUsableNight } from "@/planning/yearSummary";
import { useNight } from "@/state/NightContext";
import { RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { applyOpacity } from "@/theme/palettes";
import { createStylesHook, useIsRedMode, usePalette } from "@/theme/usePalette";

import type { CalendarDay } from "./calendarWeeks";
import { describeNight } from "./plannerText";

/** The strongest fills on which the text keeps 4.5:1 contrast. */
const MAX_FILL_OPACITY = { navy: 0.46, red: 0.18 };

interface CalendarCellProps extends CalendarDay {
  /** The Moon-free hours that get the strongest fill. */
  fullScaleHours: number;
  onOpenNight(date: string): void;
}

export function CalendarCell({
  dayOfMonth,
  night,
  fullScaleHours,
  onOpenNight,
}: CalendarCellProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const maxOpacity = useIsRedMode() ? MAX_FILL_OPACITY.red : MAX_FILL_OPACITY.navy;
  const tonightStyle = useNight().tonightDate === night?.date && styles.tonight;

  if (!night || !isUsableNight(night)) {
    return (
      <View
        accessible
        aria-hidden={!night}
        aria-label={night && describeNight(night)}
        style={[styles.tile, tonightStyle]}
      >
        <AppText variant="detail" color="secondary">
          {dayOfMonth}
        </AppText>
        {night && <AppText variant="caption">–</AppText>}
      </View>
    );
  }

  const fillOpacity = (maxOpacity * night.moonFreeHours) / fullScaleHours;
  return (
    <Touchable aria-label={describeNight(night)} hasHaptic onPress={() => onOpenNight(night.date)}>
      <View
        style={[
          styles.tile,
          styles.usable,
          { backgroundColor: applyOpacity(palette.accent, fillOpacity) },
          tonightStyle,
        ]}
      >
        <AppText variant="detailStrong">{dayOfMonth}</AppText>
        <AppText variant="caption" color="value" numberOfLines={1} adjustsFontSizeToFit>
          {night.usableHours < 0.1 ? "<0.1" : night.usableHours.toFixed(1)}
        </AppText>
        {night.isNauticalOnly && <View style={styles.nauticalMark} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  tile: {
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    margin: 1.5,
    paddingVertical: 4,
    borderRadius: RADIUS.cell,
    borderWidth: 1,
    borderColor: "transparent",
  },
  usable: { borderColor: palette.border },
  tonight: { borderColor: palette.value },
  nauticalMark: {
    position: "absolute",
    bottom: 2,
    width: 14,
    height: 1.5,
    backgroundColor: palette.deepSky,
  },
}));
