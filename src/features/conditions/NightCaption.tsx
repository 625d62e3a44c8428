import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Column, Row } from "@/components/Stack";
import { ZoneCaption } from "@/components/ZoneCaption";
import { formatAge, formatDate, formatDateWithYear } from "@/formats/time";
import { useForecast } from "@/state/ForecastContext";
import { useNight } from "@/state/NightContext";
import { useForecastStatus } from "@/state/useForecastStatus";
import { SPACING } from "@/theme/metrics";

/** Names the selected night, the age of its forecast, and the site's zone if the phone's differs. */
export function NightCaption(): ReactNode {
  const { night, isTonight } = useNight();
  const { isRefreshing } = useForecast();
  const { ageMs } = useForecastStatus();
  return (
    <Column>
      <Row justify="space-between" canWrap style={styles.row}>
        <AppText variant="detailStrong">
          {isTonight ? `Tonight, ${formatDate(night.date)}` : formatDateWithYear(night.date)}
        </AppText>
        {ageMs !== null && (
          <AppText variant="caption">
            {isRefreshing ? "Updating…" : `Updated ${formatAge(ageMs)}`}
          </AppText>
        )}
      </Row>
      <ZoneCaption timeMs={night.solarMidnightMs} />
    </Column>
  );
}

const styles = StyleSheet.create({ row: { columnGap: SPACING.sm } });
