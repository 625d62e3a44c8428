import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText, Strong } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ObjectImage } from "@/components/ObjectImage";
import { ScoreRing } from "@/components/ScoreRing";
import { Column, Row } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { useIsCompact } from "@/components/useIsCompact";
import { VerdictBadges } from "@/components/VerdictRows";
import { formatObjectSubtitle, getObjectTitle } from "@/formats/objectText";
import { formatDegrees } from "@/formats/quantities";
import { hasCloudLoss } from "@/formats/scoreText";
import { formatHours, formatHoursWithoutUnit } from "@/formats/time";
import type { TargetScore } from "@/models/targetScore";
import { MIN_USABLE_ALT_DEG } from "@/planning/horizon";
import { computeTargetVerdicts } from "@/planning/verdicts";
import { useEntitlement } from "@/state/EntitlementContext";
import { SPACING } from "@/theme/metrics";

import { AltitudeSparkline } from "./AltitudeSparkline";
import type { ListedTarget } from "./useTargetList";

function HoursText({ score }: { score: TargetScore }): ReactNode {
  if (score.status !== "usable") {
    return (
      <AppText variant="caption" color="caution">
        Only below {MIN_USABLE_ALT_DEG}°
      </AppText>
    );
  }
  const hours = <Strong>{formatHours(score.hoursInWindow)}</Strong>;
  return hasCloudLoss(score) ? (
    <AppText variant="caption">
      <Strong>{formatHoursWithoutUnit(score.clearHours)}</Strong> of {hours} clear
    </AppText>
  ) : (
    <AppText variant="caption">{hours} usable</AppText>
  );
}

/** One ranked target. `children` are extra lines under its figures. */
export function TargetCard({
  target,
  children,
}: PropsWithChildren<{ target: ListedTarget }>): ReactNode {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { isSubscriber } = useEntitlement();
  const { dso, score, verdictContext } = target;

  const figures = (
    <Column style={styles.figures}>
      <AltitudeSparkline target={target} />
      <Row justify="space-between" canWrap style={styles.figureRow}>
        <AppText variant="caption">
          Peak <Strong>{formatDegrees(score.peakAltDeg)}</Strong>
        </AppText>
        <HoursText score={score} />
        <AppText variant="caption">
          Moon <Strong>{formatDegrees(score.moonSeparationDeg)}</Strong>
        </AppText>
      </Row>
      {isSubscriber && (
        <VerdictBadges verdicts={computeTargetVerdicts(dso, score, verdictContext)} />
      )}
      {children}
    </Column>
  );

  return (
    <Touchable
      testID="target-card"
      onPress={() => navigation.navigate("ObjectDetail", { dsoId: dso.id })}
      style={styles.touchable}
    >
      <Card style={styles.card}>
        <Row gap="md">
          <ObjectImage dso={dso} width={isCompact ? 56 : 84} />
          <Column isFlexible>
            <Row gap="sm">
              <Column isFlexible>
                <AppText variant="heading">{getObjectTitle(dso)}</AppText>
                <AppText variant="caption">{formatObjectSubtitle(dso)}</AppText>
              </Column>
              <ScoreRing score={score.score} />
            </Row>
            {!isCompact && figures}
          </Column>
        </Row>
        {isCompact && figures}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { marginBottom: 10 },
  card: { gap: SPACING.xs, padding: 10, paddingRight: SPACING.md },
  figures: { gap: 3 },
  figureRow: { columnGap: SPACING.xs },
});
