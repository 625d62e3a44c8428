import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { ObjectImage } from "@/components/ObjectImage";
import { Column, Row } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { getObjectTitle } from "@/formats/objectText";
import { formatMosaicGrid } from "@/formats/rigText";
import { formatDate, formatDayAndMonth } from "@/formats/time";
import type { Dso } from "@/models/dso";
import type { ProjectWithLog } from "@/models/project";
import { isMosaic } from "@/planning/mosaic";
import { RADIUS, SPACING, TOUCH_TARGET } from "@/theme/metrics";

import { ProjectProgressBar } from "./ProjectProgressBar";
import { useSeason, useUnloggedDate } from "./useProjectOutlook";

interface ProjectRowProps {
  project: ProjectWithLog;
  dso: Dso;
  trailing: ReactNode;
  onLog(): void;
}

/** A project's progress in a list, with its season warning and the offer to log a scheduled night. */
export function ProjectRow({ project, dso, trailing, onLog }: ProjectRowProps): ReactNode {
  const navigation = useNavigation();
  const season = useSeason(dso);
  const unloggedDate = useUnloggedDate(project);
  const gridText = isMosaic(project) ? ` · ${formatMosaicGrid(project)}` : "";

  return (
    <>
      <Touchable
        onPress={() => navigation.navigate("Project", { projectId: project.id })}
        style={styles.row}
      >
        <ObjectImage dso={dso} width={TOUCH_TARGET} borderRadius={RADIUS.cell} />
        <Column isFlexible gap="xs">
          <AppText variant="bodyStrong">{getObjectTitle(dso) + gridText}</AppText>
          <ProjectProgressBar project={project} />
          {season?.kind === "ending" && !project.finishedAt && (
            <Row gap="xs">
              <Icon name="hourglass-outline" size={13} color="caution" />
              <AppText variant="caption" color="caution" style={styles.warning}>
                Season ends {formatDayAndMonth(season.lastDate)}
              </AppText>
            </Row>
          )}
        </Column>
        {trailing}
      </Touchable>
      {unloggedDate && (
        <Button
          label={`Log ${formatDate(unloggedDate)}`}
          aria-label={`Log ${formatDate(unloggedDate)} for ${getObjectTitle(dso)}`}
          icon="add"
          variant="secondary"
          onPress={onLog}
          style={styles.logButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.md },
  warning: { flexShrink: 1 },
  logButton: { marginBottom: SPACING.md },
});
