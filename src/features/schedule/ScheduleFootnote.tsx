import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { ForecastCredit } from "@/components/ForecastCredit";
import { NauticalNotice } from "@/components/NauticalNotice";
import { Notice } from "@/components/Notice";
import { formatAge } from "@/formats/time";
import { useForecast } from "@/state/ForecastContext";
import { useNight } from "@/state/NightContext";
import { useForecastStatus } from "@/state/useForecastStatus";

/** States the darkness and forecast behind a schedule. */
export function ScheduleFootnote(): ReactNode {
  const { night } = useNight();
  return (
    <>
      <NauticalNotice night={night} />
      <ForecastBasis />
    </>
  );
}

function ForecastBasis(): ReactNode {
  const { isRefreshing, refreshForecast } = useForecast();
  const { kind, ageMs } = useForecastStatus();
  const action = { label: isRefreshing ? "Retrying…" : "Retry", onPress: refreshForecast };

  switch (kind) {
    case "current":
      return <ForecastCredit />;
    case "refreshFailed":
      return (
        <>
          <Notice
            icon="cloud-offline-outline"
            message={`The forecast is from ${formatAge(ageMs)}.`}
            action={action}
          />
          <ForecastCredit />
        </>
      );
    case "unavailable":
    case "expired":
      return (
        <Notice
          icon="cloud-offline-outline"
          color="caution"
          message="No recent forecast, so this assumes a clear sky."
          action={action}
        />
      );
    case "beyondForecast":
      return <Notice message="Too far ahead for a forecast, so this assumes a clear sky." />;
    case "loading":
      return (
        <AppText variant="caption" align="center">
          Checking the forecast…
        </AppText>
      );
    case "past":
      return null;
  }
}
