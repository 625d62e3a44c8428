import type { ReactNode } from "react";

import { ForecastCredit } from "@/components/ForecastCredit";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useForecast } from "@/state/ForecastContext";
import { useActiveSite } from "@/state/NightContext";

export function ConditionsHeader(): ReactNode {
  const { site } = useActiveSite();
  const { hours } = useForecast();
  return (
    <ScreenHeader
      eyebrow={site.name}
      title="Conditions"
      trailing={hours.length > 0 && <ForecastCredit isStacked />}
    />
  );
}
