import { useState, type ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { Slider } from "@/components/Slider";
import { Column, Row } from "@/components/Stack";
import { useAsyncAction } from "@/components/useAsyncAction";
import { formatDroppedTargets } from "@/formats/scheduleText";
import type { Interval } from "@/models/interval";
import { getSlotRange, type ScheduleConditions } from "@/planning/nightSchedule";
import { SLOT_MS } from "@/planning/schedule";
import { useTimeFormat } from "@/state/useTimeFormat";

import { ScheduleTimeline } from "./ScheduleTimeline";
import type { ScheduleEditor } from "./useScheduleEditor";

interface LimitsSheetProps {
  editor: ScheduleEditor;
  conditions: ScheduleConditions;
  onClose(): void;
}

/** Sets the start and end time, with a live preview of the blocks that result. */
export function LimitsSheet({ editor, conditions, onClose }: LimitsSheetProps): ReactNode {
  const range = getSlotRange(conditions.night);
  const [startMs, setStartMs] = useState(conditions.earliestStartMs ?? range.startMs);
  const [endMs, setEndMs] = useState(conditions.latestEndMs ?? range.endMs);
  const revision = editor.previewLimits({
    earliestStartMs: startMs > range.startMs ? startMs : null,
    latestEndMs: endMs < range.endMs ? endMs : null,
  });
  const isEmpty = revision.blocks.length === 0;
  const [saveLimits, isSaving] = useAsyncAction(async () => {
    await editor.storeRevision(revision);
    onClose();
  });

  return (
    <Sheet
      title="Start and end"
      onClose={onClose}
      footer={
        <Button label="Save times" disabled={isEmpty} isBusy={isSaving} onPress={saveLimits} />
      }
    >
      {/* The sheet grows upwards, so a notice at its top does not move a slider during a drag. */}
      {revision.droppedObjects.length > 0 && (
        <Notice
          icon="alert-circle-outline"
          color="caution"
          message={
            isEmpty
              ? "Leave at least one usable hour between the start and the end."
              : formatDroppedTargets(revision.droppedObjects)
          }
        />
      )}
      <ScheduleTimeline blocks={revision.blocks} conditions={conditions} />
      <TimeSlider
        label="Start no earlier than"
        range={range}
        timeMs={startMs}
        onChange={setStartMs}
      />
      <TimeSlider label="End no later than" range={range} timeMs={endMs} onChange={setEndMs} />
    </Sheet>
  );
}

interface TimeSliderProps {
  label: string;
  range: Interval;
  timeMs: number;
  onChange(timeMs: number): void;
}

/** The native slider holds a 32-bit float, so its value is a slot index and not an instant. */
function TimeSlider({ label, range, timeMs, onChange }: TimeSliderProps): ReactNode {
  const timeText = useTimeFormat().formatTime(timeMs);
  return (
    <Column>
      <Row justify="space-between" aria-hidden>
        <AppText variant="detail" color="secondary">
          {label}
        </AppText>
        <AppText variant="readout">{timeText}</AppText>
      </Row>
      <Slider
        label={label}
        valueText={timeText}
        hasRuler
        step={1}
        maximumValue={(range.endMs - range.startMs) / SLOT_MS}
        value={(timeMs - range.startMs) / SLOT_MS}
        onValueChange={(slotIndex) => onChange(range.startMs + Math.round(slotIndex) * SLOT_MS)}
      />
    </Column>
  );
}
