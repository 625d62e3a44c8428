import type { ReactNode } from "react";

import { AppText, Strong } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ChartLegend } from "@/components/ChartLegend";
import { Column } from "@/components/Stack";
import { useIsCompact } from "@/components/useIsCompact";
import { formatCount } from "@/formats/quantities";
import { isUsableNauticalNight } from "@/planning/yearSummary";
import { useActiveSite } from "@/state/NightContext";

import { HOURS_LEGEND, NAUTICAL_LEGEND } from "./legendEntries";
import { formatBestMonths, formatTotalHours } from "./plannerText";
import { YearChart, type YearChartProps } from "./YearChart";

export function BestMonthsCard(props: YearChartProps): ReactNode {
  const isCompact = useIsCompact();
  const { site } = useActiveSite();
  const { bestMonthRanges, usableHours, usableNightCount, nights } = props.summary;
  const hasNauticalNights = nights.some(isUsableNauticalNight);
  return (
    <Card isLead>
      <Column gap="xs">
        <AppText variant="label">Best months</AppText>
        <AppText variant={isCompact ? "heading" : "title"} role="heading">
          {formatBestMonths(bestMonthRanges)}
        </AppText>
        <AppText variant="detail">
          <Strong>{formatTotalHours(usableHours)}</Strong> on{" "}
          <Strong>{formatCount(usableNightCount, "night")}</Strong> a year at {site.name}
        </AppText>
      </Column>
      <Column gap="sm">
        <YearChart {...props} />
        <ChartLegend
          entries={hasNauticalNights ? [...HOURS_LEGEND, ...NAUTICAL_LEGEND] : HOURS_LEGEND}
        />
      </Column>
    </Card>
  );
}
