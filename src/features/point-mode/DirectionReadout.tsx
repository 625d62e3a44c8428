import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { GlassPanel } from "@/components/GlassPanel";
import { Icon, type IconName } from "@/components/Icon";
import { Row } from "@/components/Stack";
import { formatCompassPoint } from "@/formats/compass";
import { formatDegrees } from "@/formats/quantities";
import type { HorizontalPosition } from "@/models/coordinates";
import { SPACING, TOUCH_TARGET } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { normalizeDegrees } from "@/utils/math";

import type { Pointing } from "./usePointing";
import { useViewValue } from "./useViewValue";

interface StatusLine {
  text: string;
  icon: IconName;
  color: ColorName;
}

function describeStatus({
  failure,
  hasHeading,
  isIgnoringCompass,
  isAligned,
}: Pointing): StatusLine {
  if (failure) return { text: "Drag only", icon: "hand-left-outline", color: "secondary" };
  if (isIgnoringCompass) {
    return { text: "Ignoring compass", icon: "magnet-outline", color: "caution" };
  }
  if (hasHeading) {
    return { text: isAligned ? "Aligned" : "North found", icon: "compass-outline", color: "good" };
  }
  return { text: "Finding north…", icon: "compass-outline", color: "secondary" };
}

/** Formats as "SW 214° · Alt 32°". */
function formatDirection({ azDeg, altDeg }: HorizontalPosition): string {
  const wholeAzDeg = normalizeDegrees(Math.round(azDeg));
  return `${formatCompassPoint(azDeg)} ${formatDegrees(wholeAzDeg)} · Alt ${formatDegrees(altDeg)}`;
}

export function DirectionReadout({ pointing }: { pointing: Pointing }): ReactNode {
  const directionText = useViewValue(pointing.skyCamera, formatDirection);
  const { text, icon, color } = describeStatus(pointing);
  return (
    <GlassPanel style={styles.panel}>
      <AppText variant="bodyStrong" color="value" align="center">
        {directionText}
      </AppText>
      <Row gap="xs">
        <Icon name={icon} size={13} color={color} />
        <AppText variant="caption" color={color} aria-live="polite">
          {text}
        </AppText>
      </Row>
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    maxWidth: 230,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    gap: 0,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
});
