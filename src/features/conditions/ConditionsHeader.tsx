import type { ReactNode } from "react";

import { ForecastCredit } from "@/components/ForecastCredit";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useForecast } from "@/state/ForecastContext";
import { useActiveSite } from "@/state/NightContext";

export function ConditionsHeader(): ReactNode {
  const { site } = useActiveSite();
  const hasForecast = useForecast().hours.length > 0;
  return (
    <ScreenHeader
      eyebrow={site.name}
      title="Conditions"
      trailing={hasForecast && <ForecastCredit isStacked />}
    />
  );
}
