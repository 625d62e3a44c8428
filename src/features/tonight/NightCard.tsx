import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { AppText, Strong } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Column, Row } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { useIsCompact } from "@/components/useIsCompact";
import { formatMoonTimes } from "@/formats/moonText";
import { formatPercent } from "@/formats/quantities";
import type { Interval } from "@/models/interval";
import { useNight } from "@/state/NightContext";
import { useWindowProgressMs } from "@/state/useScoringConditions";
import { useTimeFormat } from "@/state/useTimeFormat";

import { NightDial } from "./NightDial";
import { createNightHeadline, NO_DARKNESS_HEADLINE } from "./nightHeadline";
import type { ScoredOutlook } from "./useScoredOutlook";

/** The lead card: the verdict on the night beside its dial. Opens Conditions. */
export function NightCard({ outlook }: { outlook: ScoredOutlook | null }): ReactNode {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { night } = useNight();
  const progressMs = useWindowProgressMs();
  const { formatTime, formatInterval, formatForeignZone } = useTimeFormat();
  const { verdict, color, headline } = outlook
    ? createNightHeadline(night, outlook.range, outlook)
    : NO_DARKNESS_HEADLINE;
  const zoneName = formatForeignZone(night.solarMidnightMs);

  function formatClearWindow(interval: Interval): string {
    return interval.startMs === progressMs
      ? `until ${formatTime(interval.endMs)}`
      : formatInterval(interval);
  }

  return (
    <Touchable
      accessibilityHint="Opens Conditions"
      onPress={() => navigation.navigate("Tabs", { screen: "Conditions" })}
    >
      <Card isLead>
        <Row gap={isCompact ? "md" : "lg"}>
          <NightDial
            night={night}
            clearIntervals={outlook?.clearIntervals ?? []}
            size={isCompact ? 88 : 116}
          />
          <Column isFlexible gap="xs">
            <Column>
              <AppText variant="label" color={color}>
                {verdict}
              </AppText>
              <AppText variant="heading">{headline}</AppText>
            </Column>
            <Column>
              {night.window && (
                <AppText variant="detail">
                  Dark <Strong>{formatInterval(night.window)}</Strong>
                </AppText>
              )}
              {outlook?.clearWindow && (
                <AppText variant="detail">
                  Clear <Strong>{formatClearWindow(outlook.clearWindow)}</Strong>
                </AppText>
              )}
              <AppText variant="detail">
                Moon <Strong>{formatPercent(night.moonIlluminatedFraction)}</Strong>,{" "}
                {formatMoonTimes(night, formatTime, progressMs)}
              </AppText>
              {zoneName && <AppText variant="caption">{zoneName}</AppText>}
            </Column>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}
