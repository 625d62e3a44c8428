import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { computeTargetPath, findPeakMs, getPathAltitudeDeg } from "@/astronomy/targetPath";
import { AppText, Strong } from "@/components/AppText";
import { ObjectImage } from "@/components/ObjectImage";
import { Column, Row } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { getObjectTitle } from "@/formats/objectText";
import { formatFrameSummary } from "@/formats/projectText";
import { formatDegrees } from "@/formats/quantities";
import { formatExactHours } from "@/formats/time";
import { findMeridianCrossingMs } from "@/planning/nightSchedule";
import { useNight } from "@/state/NightContext";
import { useTimeFormat } from "@/state/useTimeFormat";
import { SPACING } from "@/theme/metrics";
import { sumDurationHours } from "@/utils/intervals";

import type { PlannedBlock } from "./plannedTarget";

const THUMBNAIL_SIZE = 56;

interface BlockRowProps {
  block: PlannedBlock;
  /** Edit controls. They take the room of the thumbnail. */
  control?: ReactNode;
}

export function BlockRow({ block, control }: BlockRowProps): ReactNode {
  const navigation = useNavigation();
  const { night } = useNight();
  const { formatTime, formatInterval } = useTimeFormat();

  function describePath(): string {
    const path = computeTargetPath(block, night);
    const formatAltitude = (timeMs: number): string =>
      formatDegrees(getPathAltitudeDeg(path, timeMs));
    const crossingMs = findMeridianCrossingMs(block, night);
    if (crossingMs !== null)
      return `Meridian ${formatTime(crossingMs)} at ${formatAltitude(crossingMs)}`;
    const verb = findPeakMs(path, block) === block.endMs ? "Rising" : "Sinking";
    return `${verb} from ${formatAltitude(block.startMs)} to ${formatAltitude(block.endMs)}`;
  }

  return (
    <Row>
      <Touchable
        onPress={() => navigation.navigate("ObjectDetail", { dsoId: block.dsoId })}
        style={styles.row}
      >
        {!control && <ObjectImage dso={block.dso} width={THUMBNAIL_SIZE} />}
        <Column isFlexible>
          <AppText variant="caption">
            <Strong color={block.color}>{formatInterval(block)}</Strong> ·{" "}
            {formatExactHours(sumDurationHours([block]))}
          </AppText>
          <AppText variant="heading">{getObjectTitle(block.dso)}</AppText>
          <AppText variant="caption">{describePath()}</AppText>
          {block.frame && <AppText variant="caption">{formatFrameSummary(block.frame)}</AppText>}
        </Column>
      </Touchable>
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
