import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { SkySnapshot } from "@/astronomy/solarSystem";
import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { Fact } from "@/components/Fact";
import { GlassPanel } from "@/components/GlassPanel";
import { IconButton } from "@/components/IconButton";
import { Column, Row } from "@/components/Stack";
import { useIsCompact } from "@/components/useIsCompact";
import { formatDegrees } from "@/formats/quantities";
import { formatSkyPosition, formatTargetSubtitle, getTargetTitle } from "@/formats/skyTargetText";
import type { Peak } from "@/planning/targetPass";
import { useTimeFormat } from "@/state/useTimeFormat";
import { SPACING } from "@/theme/metrics";

import type { SkySelection } from "./useSkySelection";

interface SelectionCardProps {
  selection: SkySelection;
  timeMs: number;
  snapshot: SkySnapshot;
  onCenter(): void;
  onClose(): void;
}

export function SelectionCard({
  selection,
  timeMs,
  snapshot,
  onCenter,
  onClose,
}: SelectionCardProps): ReactNode {
  const { formatTime } = useTimeFormat();
  const { target, position, isBelowHorizon, pass } = selection;
  const { transit, darkPeak, isTransitDark } = pass;
  const separateDarkPeak = !isTransitDark && darkPeak && darkPeak.altDeg > 0 ? darkPeak : null;
  const riseMs = pass.riseTimesMs.find((riseTimeMs) => riseTimeMs >= timeMs);
  const formatPeak = (peak: Peak): string =>
    `${formatTime(peak.timeMs)} · ${formatDegrees(peak.altDeg)}`;

  return (
    <GlassPanel style={styles.card}>
      <Row>
        <Column isFlexible>
          <AppText variant="heading" role="heading" numberOfLines={2}>
            {getTargetTitle(target)}
          </AppText>
          <AppText variant="caption">{formatTargetSubtitle(target, snapshot)}</AppText>
        </Column>
        {target.kind === "dso" && <DetailsButton dsoId={target.dso.id} />}
        <IconButton
          icon="locate-outline"
          label="Centre and zoom"
          variant="plain"
          onPress={onCenter}
        />
        <IconButton
          icon="close"
          label="Clear selection"
          variant="plain"
          onPress={onClose}
          style={styles.close}
        />
      </Row>
      <Row canWrap style={styles.facts}>
        <Fact label="Altitude" value={formatSkyPosition(position)} />
        <Fact label="Highest" value={formatPeak(transit)} />
        {separateDarkPeak && <Fact label="Best in the dark" value={formatPeak(separateDarkPeak)} />}
      </Row>
      {isBelowHorizon && (
        <AppText variant="detail" color="caution">
          {riseMs === undefined
            ? "Stays below your horizon for the next 24 hours"
            : `Below your horizon. Rises at ${formatTime(riseMs)}`}
        </AppText>
      )}
    </GlassPanel>
  );
}

/** An icon on a narrow screen, where a wrapped title would make the card cover its target. */
function DetailsButton({ dsoId }: { dsoId: string }): ReactNode {
  const navigation = useNavigation();
  const openDetail = (): void => navigation.navigate("ObjectDetail", { dsoId });
  return useIsCompact() ? (
    <IconButton
      icon="information-circle-outline"
      label="Details"
      variant="plain"
      onPress={openDetail}
    />
  ) : (
    <Chip label="Details" onPress={openDetail} />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg },
  close: { marginRight: -SPACING.md },
  facts: { columnGap: SPACING.lg, rowGap: SPACING.xs },
});
