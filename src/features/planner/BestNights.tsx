import { memo, type ReactNode } from "react";

import { Section } from "@/components/Card";
import { ListRow, RowGroup } from "@/components/ListRow";
import { MoonDisc } from "@/components/MoonDisc";
import { formatDateWithYear, formatHours } from "@/formats/time";
import { computeVisibility } from "@/planning/visibility";
import type { YearPlanNight } from "@/planning/yearPlan";
import { findBestNights } from "@/planning/yearSummary";
import { useActiveSite } from "@/state/NightContext";
import { useTimeFormat } from "@/state/useTimeFormat";
import { subtractIntervals } from "@/utils/intervals";

import type { TargetYear } from "./useTargetYear";

interface BestNightsProps {
  year: TargetYear;
  onOpenNight(date: string): void;
}

export const BestNights = memo(function BestNights({
  year: { dso, nights, summary },
  onOpenNight,
}: BestNightsProps): ReactNode {
  const { horizon } = useActiveSite();
  const { formatInterval } = useTimeFormat();
  const { nextNights, yearBestNight } = findBestNights(summary.nights);

  function renderNight(planNight: YearPlanNight): ReactNode {
    const nightIndex = summary.nights.indexOf(planNight);
    const night = nights[nightIndex];
    const { usableIntervals } = computeVisibility(dso, night, horizon);
    const details = [
      `${formatHours(planNight.moonFreeHours)} Moon-free`,
      ...subtractIntervals(usableIntervals, night.moonUpIntervals).map(formatInterval),
    ];
    if (planNight.isNauticalOnly) details.push("twilight only");
    if (planNight === yearBestNight) details.push("year’s best");
    return (
      <ListRow
        key={night.date}
        title={nightIndex === 0 ? "Tonight" : formatDateWithYear(night.date)}
        detail={details.join(" · ")}
        leading={<MoonDisc moon={night} size={28} />}
        onPress={() => onOpenNight(night.date)}
      />
    );
  }

  return (
    <Section title="Next best nights">
      <RowGroup>
        {nextNights.map(renderNight)}
        {!nextNights.includes(yearBestNight) && renderNight(yearBestNight)}
      </RowGroup>
    </Section>
  );
});
