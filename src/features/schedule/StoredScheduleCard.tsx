import { Fragment, useState, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { LeadCard } from "@/components/LeadCard";
import { Divider } from "@/components/ListRow";
import { SendSheet } from "@/components/SendSheet";
import { Column, Row } from "@/components/Stack";
import { formatScheduleSummary } from "@/formats/scheduleText";
import { formatExactHours } from "@/formats/time";
import type { Schedule } from "@/models/schedule";
import { hasBlockEnded } from "@/planning/nightSchedule";
import { useNight } from "@/state/NightContext";
import { useRigs } from "@/state/RigsContext";
import { useTimeFormat } from "@/state/useTimeFormat";
import { sumDurationHours } from "@/utils/intervals";

import { BlockRow } from "./BlockRow";
import { OutdatedNotice } from "./OutdatedNotice";
import { createExportTarget } from "./plannedTarget";
import { ScheduleEditPanel } from "./ScheduleEditPanel";
import { ScheduleFootnote } from "./ScheduleFootnote";
import { ScheduleTimeline } from "./ScheduleTimeline";
import { useScheduleConditions } from "./useScheduleConditions";
import { useScheduleEditor } from "./useScheduleEditor";

export function StoredScheduleCard({ schedule }: { schedule: Schedule }): ReactNode {
  const { tonightDate } = useNight();
  const { activeRig } = useRigs();
  const { formatTime, formatInterval } = useTimeFormat();
  const conditions = useScheduleConditions(schedule);
  const editor = useScheduleEditor(schedule, conditions);
  const [isEditing, setIsEditing] = useState(false);
  const [isSending, setIsSending] = useState(false);
  const { blocks } = editor;
  const remainingBlocks = blocks.filter((block) => !hasBlockEnded(block, conditions.nowMs));
  const exportedBlocks = remainingBlocks.length > 0 ? remainingBlocks : blocks;

  return (
    <LeadCard
      label={`Night schedule · ${formatExactHours(sumDurationHours(blocks))}`}
      title={formatScheduleSummary(blocks, formatTime)}
    >
      <ScheduleTimeline blocks={blocks} conditions={conditions} />
      <OutdatedNotice editor={editor} conditions={conditions} />
      {isEditing ? (
        <ScheduleEditPanel
          editor={editor}
          conditions={conditions}
          onDone={() => setIsEditing(false)}
        />
      ) : (
        <>
          <Column>
            {blocks.map((block) => (
              <Fragment key={block.startMs}>
                <Divider />
                <BlockRow block={block} />
              </Fragment>
            ))}
          </Column>
          <Row gap="sm" align="stretch">
            {schedule.date >= tonightDate && (
              <Button
                label="Edit"
                icon="create-outline"
                variant="secondary"
                isFlexible
                onPress={() => setIsEditing(true)}
              />
            )}
            <Button
              label="Send"
              icon="share-outline"
              isFlexible
              onPress={() => setIsSending(true)}
            />
          </Row>
        </>
      )}
      <ScheduleFootnote />
      {isSending && (
        <SendSheet
          title={`Schedule ${schedule.date}`}
          targets={exportedBlocks.map((block) => ({
            ...createExportTarget(block, activeRig),
            timeRange: formatInterval(block),
          }))}
          onClose={() => setIsSending(false)}
        />
      )}
    </LeadCard>
  );
}
