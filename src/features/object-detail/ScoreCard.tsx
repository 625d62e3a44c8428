import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ForecastCredit } from "@/components/ForecastCredit";
import { ProgressBar } from "@/components/ProgressBar";
import { Column, Row } from "@/components/Stack";
import { useIsCompact } from "@/components/useIsCompact";
import { formatFactorReadings, formatScoreSummary, hasCloudLoss } from "@/formats/scoreText";
import type { Dso } from "@/models/dso";
import type { ScoreFactors, TargetScore } from "@/models/targetScore";
import { useScoringConditions } from "@/state/useScoringConditions";
import { useTimeFormat } from "@/state/useTimeFormat";
import { SPACING } from "@/theme/metrics";

const FACTORS: readonly { name: keyof ScoreFactors; label: string }[] = [
  { name: "alt", label: "Altitude" },
  { name: "windowHours", label: "Time in window" },
  { name: "moonSep", label: "Moon distance" },
  { name: "moonIllum", label: "Moonlight" },
  { name: "skyBright", label: "Sky brightness" },
  { name: "season", label: "Season" },
];

/** Explains `score`: one sentence, then a bar and a reading for each factor. */
export function ScoreCard({ dso, score }: { dso: Dso; score: TargetScore }): ReactNode {
  const { night, bortle, startMs } = useScoringConditions();
  const isCompact = useIsCompact();
  const { formatTime } = useTimeFormat();
  const readings = formatFactorReadings(score, { dso, night, bortle, startMs, formatTime });
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="label" role="heading">
          {score.status === "belowHorizon"
            ? "Why it is not listed"
            : `Why it scores ${score.score}`}
        </AppText>
        <AppText color="title">{formatScoreSummary(score, { dso, night, startMs })}</AppText>
      </Column>
      {FACTORS.map(({ name, label }) => (
        <Column
          key={name}
          accessible
          aria-label={`${label}: ${readings[name]}`}
          testID="score-factor"
          gap="xs"
        >
          <Row justify="space-between" canWrap style={styles.reading}>
            <AppText variant="detailStrong">{label}</AppText>
            <AppText variant="caption" style={isCompact && styles.fullWidth}>
              {readings[name]}
            </AppText>
          </Row>
          <ProgressBar fraction={score.factors[name]} />
        </Column>
      ))}
      {hasCloudLoss(score) && <ForecastCredit />}
    </Card>
  );
}

const styles = StyleSheet.create({
  reading: { columnGap: SPACING.sm },
  fullWidth: { width: "100%" },
});
