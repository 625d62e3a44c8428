import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { IconButton } from "@/components/IconButton";
import { Column, Row } from "@/components/Stack";
import { getTargetTitle } from "@/formats/skyTargetText";
import type { HorizontalPosition } from "@/models/coordinates";
import type { SkyTarget } from "@/models/skyTarget";
import { computeClearanceDeg } from "@/planning/targetPass";
import type { SkyCamera } from "@/renderer/skyCamera";
import { useActiveSite } from "@/state/NightContext";
import { SPACING } from "@/theme/metrics";

import { formatGuidance, isOnTarget } from "./guidance";
import { useViewValue } from "./useViewValue";

interface TargetSummaryProps {
  skyCamera: SkyCamera;
  target: SkyTarget;
  position: HorizontalPosition;
  onClear(): void;
}

export function TargetSummary({
  skyCamera,
  target,
  position,
  onClear,
}: TargetSummaryProps): ReactNode {
  const navigation = useNavigation();
  const { horizonAltitudesDeg } = useActiveSite();
  const guidance = useViewValue(skyCamera, (view) => formatGuidance(view, position));
  const hasArrived = useViewValue(skyCamera, (view) => isOnTarget(view, position));

  return (
    <Row style={styles.row}>
      <Column isFlexible>
        <AppText variant="heading" role="heading" numberOfLines={2}>
          {getTargetTitle(target)}
        </AppText>
        <AppText variant="detailStrong" color={hasArrived ? "good" : "accent"}>
          {guidance}
        </AppText>
        {computeClearanceDeg(position, horizonAltitudesDeg) < 0 && (
          <AppText variant="caption">Below your horizon now</AppText>
        )}
      </Column>
      {target.kind === "dso" && (
        <Chip
          label="Details"
          onPress={() => navigation.navigate("ObjectDetail", { dsoId: target.dso.id })}
        />
      )}
      <IconButton icon="close" label="Clear target" variant="plain" onPress={onClear} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginLeft: SPACING.xs, marginRight: -SPACING.sm } });
