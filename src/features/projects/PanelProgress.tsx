import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Section } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Column, Row } from "@/components/Stack";
import { formatExactHours } from "@/formats/projectText";
import type { ProjectWithLog } from "@/models/project";
import { computeProjectProgress } from "@/planning/projectProgress";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";

/** A mosaic's panels in their grid, each filled to its share of the goal. */
export function PanelProgress({ project }: { project: ProjectWithLog }): ReactNode {
  const { panelHours, panelGoalHours } = computeProjectProgress(project);
  const { mosaicCols, mosaicRows } = project;
  const cells = panelHours.map((hours, index) => (
    <PanelCell key={index} panelNumber={index + 1} hours={hours} goalHours={panelGoalHours} />
  ));
  return (
    <Section
      title="Panels"
      trailing={<AppText variant="caption">Goal {formatExactHours(panelGoalHours)} each</AppText>}
    >
      <Column gap="xs">
        {Array.from({ length: mosaicRows }, (_, rowIndex) => (
          <Row key={rowIndex} gap="xs" align="stretch">
            {cells.slice(rowIndex * mosaicCols, (rowIndex + 1) * mosaicCols)}
          </Row>
        ))}
      </Column>
    </Section>
  );
}

interface PanelCellProps {
  panelNumber: number;
  hours: number;
  goalHours: number;
}

function PanelCell({ panelNumber, hours, goalHours }: PanelCellProps): ReactNode {
  const styles = useStyles();
  const isComplete = hours >= goalHours;
  return (
    <View
      accessible
      aria-label={`Panel ${panelNumber}: ${hours} of ${formatExactHours(goalHours)}`}
      style={[styles.cell, isComplete && styles.complete]}
    >
      <View style={[styles.fill, { width: `${Math.min(1, hours / goalHours) * 100}%` }]} />
      <Row gap="xs">
        <AppText variant="heading" color="accent">
          {panelNumber}
        </AppText>
        {isComplete && <Icon name="checkmark-circle" size={14} color="good" />}
      </Row>
      <AppText variant="captionStrong" align="center">
        {formatExactHours(hours)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  cell: {
    flex: 1,
    alignItems: "center",
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.card,
    overflow: "hidden",
  },
  complete: { borderColor: palette.accent },
  fill: { position: "absolute", top: 0, bottom: 0, left: 0, backgroundColor: palette.accentFill },
}));
