import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { ForecastCredit } from "@/components/ForecastCredit";
import { Notice } from "@/components/Notice";
import { formatAge } from "@/formats/time";
import { useForecast } from "@/state/ForecastContext";
import { useNight } from "@/state/NightContext";
import { useForecastStatus } from "@/state/useForecastStatus";
import { useTimeFormat } from "@/state/useTimeFormat";

/** States the darkness and forecast behind a schedule, and its zone if the phone's differs. */
export function ScheduleFootnote(): ReactNode {
  const { night } = useNight();
  const zoneText = useTimeFormat().formatForeignZone(night.solarMidnightMs);
  return (
    <>
      {night.window?.kind === "nautical" && (
        <Notice
          icon="partly-sunny-outline"
          color="caution"
          message="It never gets fully dark, so this uses nautical twilight."
        />
      )}
      {zoneText && (
        <AppText variant="caption" align="center">
          Times are in {zoneText}
        </AppText>
      )}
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
