import { useMemo, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { LeadCard } from "@/components/LeadCard";
import { formatDate, formatHours } from "@/formats/time";
import { findNextClearNight } from "@/planning/nextClearNight";
import { findNextSchedulableDate, type ScheduleConditions } from "@/planning/nightSchedule";
import { useForecast } from "@/state/ForecastContext";
import { useActiveSite, useNight } from "@/state/NightContext";
import { useWeekForecast } from "@/state/useWeekForecast";
import { addDays } from "@/utils/civilDate";

import { ScheduleFootnote } from "./ScheduleFootnote";
import { ScheduleTimeline } from "./ScheduleTimeline";

function PlanDateButton({ date }: { date: string }): ReactNode {
  const { tonightDate, selectDate } = useNight();
  return (
    <Button
      label={`Plan ${date === tonightDate ? "tonight" : formatDate(date)}`}
      icon="arrow-forward"
      onPress={() => selectDate(date)}
    />
  );
}

export function NoDarknessCard(): ReactNode {
  const { site } = useActiveSite();
  const { date, window } = useNight().night;
  const nextDate = useMemo(() => findNextSchedulableDate(site, date), [site, date]);
  const causeText = window
    ? "It is dark for less than the full hour that a block needs."
    : "The Sun stays too close to the horizon all night.";
  return (
    <LeadCard
      label="No darkness"
      labelColor="caution"
      title="It stays too light to image"
      message={`${causeText} The next night with a full dark hour is ${formatDate(nextDate)}.`}
    >
      <PlanDateButton date={nextDate} />
    </LeadCard>
  );
}

export function ElapsedNightCard(): ReactNode {
  const { tonightDate, isTonight } = useNight();
  return (
    <LeadCard
      label="Night schedule"
      title={isTonight ? "The night is nearly over" : "This night has passed"}
      message={
        isTonight ? "Less than a full hour of darkness is left." : "Nothing was scheduled for it."
      }
    >
      <PlanDateButton date={isTonight ? addDays(tonightDate, 1) : tonightDate} />
    </LeadCard>
  );
}

export function CloudyNightCard({ conditions }: { conditions: ScheduleConditions }): ReactNode {
  const { site } = useActiveSite();
  const { night, isTonight } = useNight();
  const { scoringHours, isRefreshing } = useForecast();
  useWeekForecast();
  const clearNight = useMemo(
    () => findNextClearNight(site, night.date, scoringHours),
    [site, night.date, scoringHours],
  );

  function describeClearNight(): string {
    if (clearNight)
      return `The next clear night is ${formatDate(clearNight.date)}, with ${formatHours(clearNight.clearHours)} of clear darkness.`;
    return isRefreshing
      ? "Looking for the next clear night…"
      : "No later night in the forecast is clear either.";
  }

  return (
    <LeadCard
      label="Cloudy night"
      labelColor="caution"
      title={isTonight ? "No clear hour tonight" : "No clear hour on this night"}
      message={describeClearNight()}
    >
      <ScheduleTimeline blocks={[]} conditions={conditions} />
      {clearNight && <PlanDateButton date={clearNight.date} />}
      <ScheduleFootnote />
    </LeadCard>
  );
}
