import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card, Section } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ProgressBar } from "@/components/ProgressBar";
import { Row } from "@/components/Stack";
import { formatExactHours } from "@/formats/time";
import type { ProjectWithLog } from "@/models/project";
import { computeProjectProgress } from "@/planning/projectProgress";
import { RADIUS, SPACING } from "@/theme/metrics";

import { PanelGrid } from "./PanelGrid";

/** Each panel of a mosaic against its share of the goal. */
export function PanelProgress({ project }: { project: ProjectWithLog }): ReactNode {
  const { panelHours, panelGoalHours } = computeProjectProgress(project);
  const goalText = formatExactHours(panelGoalHours);

  function renderPanel(panelIndex: number): ReactNode {
    const hours = panelHours[panelIndex];
    const isComplete = hours >= panelGoalHours;
    return (
      <Card
        accessible
        aria-label={`Panel ${panelIndex + 1}: ${hours} of ${goalText}`}
        style={[styles.panel, project.mosaicCols > 3 && styles.narrowPanel]}
      >
        <Row justify="space-between" gap="xs" canWrap>
          <Row gap="xs">
            <AppText variant="heading" color="accent">
              {panelIndex + 1}
            </AppText>
            {isComplete && <Icon name="checkmark-circle" size={14} color="good" />}
          </Row>
          <AppText variant="captionStrong" style={project.mosaicCols > 2 && styles.fullLine}>
            {formatExactHours(hours)}
          </AppText>
        </Row>
        <ProgressBar fraction={hours / panelGoalHours} color={isComplete ? "good" : "accent"} />
      </Card>
    );
  }

  return (
    <Section title="Panels" trailing={<AppText variant="caption">Goal {goalText} each</AppText>}>
      <PanelGrid grid={project} renderPanel={renderPanel} />
    </Section>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  narrowPanel: { padding: SPACING.sm },
  fullLine: { width: "100%" },
});
