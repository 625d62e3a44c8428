import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { LoadingState } from "@/components/EmptyState";
import { LeadCard } from "@/components/LeadCard";
import { useForecast } from "@/state/ForecastContext";
import { useNight } from "@/state/NightContext";
import type { MissingForecastKind } from "@/state/useForecastStatus";

/** Takes the place of the clear window when the cache has no hours for the selected night. */
export function MissingForecastCard({ kind }: { kind: MissingForecastKind }): ReactNode {
  const { refreshForecast } = useForecast();
  const { tonightDate, selectDate } = useNight();

  if (kind === "loading") {
    return (
      <Card isLead>
        <LoadingState message="Loading the forecast" />
      </Card>
    );
  }

  if (kind === "unavailable") {
    return (
      <LeadCard
        label="No forecast"
        labelColor="caution"
        title="The forecast did not load"
        message="Check your connection and try again. The Moon and twilight times below work offline."
      >
        <Button label="Retry" icon="refresh" variant="secondary" onPress={refreshForecast} />
      </LeadCard>
    );
  }

  return (
    <LeadCard
      label="No forecast"
      title={kind === "past" ? "This night has passed" : "Too far ahead"}
      message="The forecast covers the next seven nights. The Moon and twilight times below hold for any date."
    >
      <Button label="Show tonight" variant="secondary" onPress={() => selectDate(tonightDate)} />
    </LeadCard>
  );
}
