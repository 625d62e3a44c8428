import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Fact } from "@/components/Fact";
import { ObjectImage } from "@/components/ObjectImage";
import { ProgressBar } from "@/components/ProgressBar";
import { Column, Row } from "@/components/Stack";
import { useIsCompact } from "@/components/useIsCompact";
import { formatProjectStatus } from "@/formats/projectText";
import { formatDayAndMonth, formatExactHours } from "@/formats/time";
import type { Dso } from "@/models/dso";
import type { ProjectWithLog } from "@/models/project";
import { computeProjectProgress, listLogEntries } from "@/planning/projectProgress";

export function ProjectLeadCard({
  project,
  dso,
}: {
  project: ProjectWithLog;
  dso: Dso;
}): ReactNode {
  const imageSize = useIsCompact() ? 64 : 96;
  const { fraction, loggedHours, remainingHours } = computeProjectProgress(project);
  const entries = listLogEntries(project);
  const color = remainingHours === 0 || project.finishedAt ? "good" : "accent";
  // Rounding must not show 100% while hours remain.
  const percent = Math.min(Math.round(fraction * 100), remainingHours > 0 ? 99 : 100);

  return (
    <Card isLead>
      <Row gap="lg">
        <ObjectImage dso={dso} width={imageSize} />
        <Column isFlexible gap="sm">
          <Column>
            <AppText variant="label" color={color}>
              {percent}% of the goal
            </AppText>
            <AppText variant="title" role="heading" aria-live="polite">
              {formatProjectStatus(project)}
            </AppText>
          </Column>
          <ProgressBar fraction={fraction} color={color} />
        </Column>
      </Row>
      <Row justify="space-between" gap="sm" canWrap>
        <Fact label="Logged" value={formatExactHours(loggedHours)} />
        <Fact label="Goal" value={formatExactHours(project.goalHours)} />
        <Fact label="Nights" value={String(entries.length)} />
        <Fact
          label="Latest"
          value={entries.length > 0 ? formatDayAndMonth(entries[0].date) : "None"}
        />
      </Row>
    </Card>
  );
}
