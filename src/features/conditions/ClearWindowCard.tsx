import type { ReactNode } from "react";

import { LeadCard } from "@/components/LeadCard";
import { computeNightOutlook } from "@/planning/nightOutlook";
import { getScoredRange } from "@/planning/ranking";
import { useForecast } from "@/state/ForecastContext";
import { useScoringConditions } from "@/state/useScoringConditions";
import { useTimeFormat } from "@/state/useTimeFormat";

import { CloudStrip } from "./CloudStrip";
import { OUTLOOK_COLORS } from "./outlookColors";
import { describeOutlook } from "./outlookText";
import { WarningRows } from "./WarningRows";

/** The longest clear window in the time that Tonight ranks: the imaging window, or what is left. */
export function ClearWindowCard(): ReactNode {
  const { night, startMs } = useScoringConditions();
  const { hours } = useForecast();
  const { formatTime } = useTimeFormat();
  const range = getScoredRange(night, startMs);

  if (!range) {
    return (
      <LeadCard
        label="No imaging window"
        title="Too light all night"
        message="Clear hours still suit the Moon and planets."
      >
        <CloudStrip />
      </LeadCard>
    );
  }

  const outlook = computeNightOutlook(range, hours);
  return (
    <LeadCard
      {...describeOutlook(outlook, range, startMs, formatTime)}
      labelColor={OUTLOOK_COLORS[outlook.rating]}
    >
      <CloudStrip />
      <WarningRows range={range} />
    </LeadCard>
  );
}
