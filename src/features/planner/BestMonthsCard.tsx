import type { ReactNode } from "react";

import { ChartLegend } from "@/components/ChartLegend";
import { LeadCard } from "@/components/LeadCard";
import { Column } from "@/components/Stack";
import { formatCount } from "@/formats/quantities";
import { isUsableNauticalNight } from "@/planning/yearSummary";
import { useActiveSite } from "@/state/NightContext";

import { HOURS_LEGEND, NAUTICAL_LEGEND } from "./legendEntries";
import { formatBestMonths, formatTotalHours } from "./plannerText";
import { YearChart, type YearChartProps } from "./YearChart";

export function BestMonthsCard(props: YearChartProps): ReactNode {
  const { site } = useActiveSite();
  const { bestMonthRanges, usableHours, usableNightCount, nights } = props.summary;
  const hasNauticalNights = nights.some(isUsableNauticalNight);
  return (
    <LeadCard
      label="Best months"
      title={formatBestMonths(bestMonthRanges)}
      message={`${formatTotalHours(usableHours)} on ${formatCount(usableNightCount, "night")} a year at ${site.name}`}
    >
      <Column gap="sm">
        <YearChart {...props} />
        <ChartLegend
          entries={hasNauticalNights ? [...HOURS_LEGEND, ...NAUTICAL_LEGEND] : HOURS_LEGEND}
        />
      </Column>
    </LeadCard>
  );
}
