import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { EmptyState } from "@/components/EmptyState";
import { ProgressBar } from "@/components/ProgressBar";
import { Column } from "@/components/Stack";
import { YEAR_NIGHT_COUNT } from "@/planning/yearPlan";
import { useActiveSite } from "@/state/NightContext";
import { useYearNightsProgress } from "@/state/useYearNights";

export function PlannerProgress(): ReactNode {
  const { site } = useActiveSite();
  return (
    <EmptyState
      isFullScreen
      icon="calendar-outline"
      title="Planning your year"
      message={`Following the Sun and the Moon over ${site.name}. Only the first target takes this long.`}
    >
      <NightCounter />
    </EmptyState>
  );
}

function NightCounter(): ReactNode {
  const fraction = useYearNightsProgress();
  const nightCount = Math.round(fraction * YEAR_NIGHT_COUNT);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label="Nights planned"
      aria-valuemin={0}
      aria-valuemax={YEAR_NIGHT_COUNT}
      aria-valuenow={nightCount}
      gap="sm"
    >
      <ProgressBar fraction={fraction} />
      <AppText variant="caption" align="center">
        {nightCount} of {YEAR_NIGHT_COUNT} nights
      </AppText>
    </Column>
  );
}
