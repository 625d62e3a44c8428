import type { ReactNode } from "react";

import { Section } from "@/components/Card";
import { ForecastNotice } from "@/components/ForecastNotice";
import { ForecastRefreshControl } from "@/components/ForecastRefreshControl";
import { ScrollScreen } from "@/components/Screen";
import { SubscriberGate } from "@/components/SubscriberGate";
import { ClearWindowCard } from "@/features/conditions/ClearWindowCard";
import { ConditionsHeader } from "@/features/conditions/ConditionsHeader";
import { DarknessNotice } from "@/features/conditions/DarknessNotice";
import { HourlyTable } from "@/features/conditions/HourlyTable";
import { MissingForecastCard } from "@/features/conditions/MissingForecastCard";
import { MoonCard } from "@/features/conditions/MoonCard";
import { NightCaption } from "@/features/conditions/NightCaption";
import { NightVerdictsCard } from "@/features/conditions/NightVerdictsCard";
import { TransparencyCard } from "@/features/conditions/TransparencyCard";
import { TwilightCard } from "@/features/conditions/TwilightCard";
import { WeekStrip } from "@/features/conditions/WeekStrip";
import { useForecastStatus } from "@/state/useForecastStatus";

export function ConditionsScreen(): ReactNode {
  const { kind, ageMs } = useForecastStatus();
  const hasForecast = ageMs !== null;
  return (
    <ScrollScreen header={<ConditionsHeader />} refreshControl={<ForecastRefreshControl />}>
      <WeekStrip />
      <NightCaption />
      {hasForecast && <ForecastNotice />}
      {hasForecast ? <ClearWindowCard /> : <MissingForecastCard kind={kind} />}
      <DarknessNotice />
      {hasForecast && <HourlyTable />}
      <Section title="Moon">
        <MoonCard />
      </Section>
      <Section title="Twilight">
        <TwilightCard />
      </Section>
      <SubscriberGate
        label="Verdicts and transparency"
        description="Which filters to use, and haze by the hour"
      >
        <Section title="Verdicts">
          <NightVerdictsCard />
        </Section>
        {hasForecast && (
          <Section title="Transparency (estimate)">
            <TransparencyCard />
          </Section>
        )}
      </SubscriberGate>
    </ScrollScreen>
  );
}
