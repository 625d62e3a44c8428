import type { ReactNode } from "react";
import { Rect } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Column, Row } from "@/components/Stack";
import { useIsCompact } from "@/components/useIsCompact";
import { RATING_STYLES } from "@/components/VerdictRows";
import type { HourSlot } from "@/planning/hourSlots";
import { estimateTransparency, type Transparency } from "@/planning/transparency";
import { useTimeFormat } from "@/state/useTimeFormat";
import type { ColorName } from "@/theme/palettes";
import { usePalette } from "@/theme/usePalette";
import { mergeIntervals } from "@/utils/intervals";

import { getBarExtent, NightChart, type GetX } from "./NightChart";
import { useHourSlots } from "./useHourSlots";

const SEGMENT_HEIGHT = 9;
const SEGMENT_PITCH = 12;
const CHART_PADDING = 5;
const CHART_HEIGHT = 48;

interface Level {
  transparency: Transparency;
  label: string;
  color: ColorName;
  /** The height of an hour's bar, which carries the rating where colour cannot. */
  segmentCount: number;
}

interface LevelGroup extends Level {
  slots: HourSlot[];
}

const LEVELS: readonly Level[] = [
  { transparency: "good", ...RATING_STYLES.good, segmentCount: 3 },
  { transparency: "fair", ...RATING_STYLES.fair, segmentCount: 2 },
  { transparency: "poor", ...RATING_STYLES.poor, segmentCount: 1 },
  { transparency: "overcast", label: "Overcast", color: "secondary", segmentCount: 0 },
  { transparency: "unknown", label: "Unknown", color: "secondary", segmentCount: 0 },
];

/** Returns the levels that occur, best first, each with its hours. */
function groupSlotsByLevel(slots: readonly HourSlot[]): LevelGroup[] {
  const estimates = slots.map(({ hour }) => (hour ? estimateTransparency(hour) : "unknown"));
  return LEVELS.map((level) => ({
    ...level,
    slots: slots.filter((_, index) => estimates[index] === level.transparency),
  })).filter((group) => group.slots.length > 0);
}

function LevelRow({ label, color, slots }: LevelGroup): ReactNode {
  const { formatHour } = useTimeFormat();
  const isCompact = useIsCompact();
  const rangeTexts = mergeIntervals(slots).map(
    ({ startMs, endMs }) => `${formatHour(startMs)}–${formatHour(endMs)}`,
  );
  return (
    <Row accessible aria-label={`${label}: ${rangeTexts.join(", ")}`} align="flex-start" gap="lg">
      <AppText variant="detailStrong" color={color}>
        {label}
      </AppText>
      <Column isFlexible>
        <AppText variant="detail" align="right">
          {rangeTexts.join(isCompact ? "\n" : ", ")}
        </AppText>
      </Column>
    </Row>
  );
}

export function TransparencyCard(): ReactNode {
  const palette = usePalette();
  const { range, slots } = useHourSlots();
  const groups = groupSlotsByLevel(slots);
  const hasBars = groups.some(({ segmentCount }) => segmentCount > 0);

  function renderBars(getX: GetX): ReactNode {
    return groups.flatMap((group) =>
      group.slots.flatMap((slot) =>
        Array.from({ length: group.segmentCount }, (_, index) => (
          <Rect
            key={`${slot.startMs} ${index}`}
            {...getBarExtent(slot, getX)}
            y={CHART_HEIGHT - CHART_PADDING - SEGMENT_HEIGHT - index * SEGMENT_PITCH}
            height={SEGMENT_HEIGHT}
            rx={3}
            fill={palette[group.color]}
          />
        )),
      ),
    );
  }

  return (
    <Card>
      {hasBars && (
        <NightChart
          label="Estimated transparency by hour, as listed below"
          range={range}
          height={CHART_HEIGHT}
          renderMarks={renderBars}
        />
      )}
      <Column gap="xs">
        {groups.map((group) => (
          <LevelRow key={group.transparency} {...group} />
        ))}
      </Column>
      <AppText variant="caption">
        An estimate from humidity, visibility and high cloud. It cannot see smoke or dust aloft.
      </AppText>
    </Card>
  );
}
