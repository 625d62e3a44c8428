import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { ListRow, RowGroup } from "@/components/ListRow";
import { Column, Row } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { formatProjectKind } from "@/formats/projectText";
import type { Dso } from "@/models/dso";
import { useProjects } from "@/state/ProjectsContext";
import { SPACING } from "@/theme/metrics";

import { NewProjectSheet } from "./NewProjectSheet";
import { ProjectProgressBar } from "./ProjectProgressBar";

/** The progress of each project of `dso`, and the way to start one. */
export function ObjectProjectCard({ dso }: { dso: Dso }): ReactNode {
  const navigation = useNavigation();
  const projects = useProjects().projects.filter((project) => project.dsoId === dso.id);
  const [isStarting, setIsStarting] = useState(false);

  return (
    <>
      <RowGroup>
        {projects.map((project) => (
          <Touchable
            key={project.id}
            onPress={() => navigation.navigate("Project", { projectId: project.id })}
          >
            <Column gap="sm" style={styles.project}>
              <Row justify="space-between">
                <AppText variant="label">{formatProjectKind(project)}</AppText>
                <Icon name="chevron-forward" size={18} color="accent" />
              </Row>
              <ProjectProgressBar project={project} />
            </Column>
          </Touchable>
        ))}
        <ListRow
          icon="flag-outline"
          title={projects.length > 0 ? "Start another project" : "Start a project"}
          detail={projects.length > 0 ? undefined : "Set a goal and log your hours"}
          onPress={() => setIsStarting(true)}
        />
      </RowGroup>
      {isStarting && <NewProjectSheet dso={dso} onClose={() => setIsStarting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ project: { paddingVertical: SPACING.md } });
