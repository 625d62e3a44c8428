import type { ReactNode } from "react";

import { formatAge } from "@/formats/time";
import { useForecast } from "@/state/ForecastContext";
import { useForecastStatus } from "@/state/useForecastStatus";

import { Notice } from "./Notice";

const GEOMETRY_TEXT = "targets are ranked on geometry alone";

/** Says when the selected night's forecast is missing or old. Renders nothing otherwise. */
export function ForecastNotice(): ReactNode {
  const { isRefreshing, refreshForecast } = useForecast();
  const { kind, ageMs } = useForecastStatus();

  function renderWarning(message: string): ReactNode {
    const action = { label: isRefreshing ? "Retrying…" : "Retry", onPress: refreshForecast };
    return (
      <Notice icon="cloud-offline-outline" color="caution" message={message} action={action} />
    );
  }

  switch (kind) {
    case "current":
    case "loading":
      return null;
    case "past":
      return <Notice message={`This night has passed, so ${GEOMETRY_TEXT}.`} />;
    case "beyondForecast":
      return <Notice message={`This date is beyond the forecast, so ${GEOMETRY_TEXT}.`} />;
    case "unavailable":
      return renderWarning(`No forecast could be loaded, so ${GEOMETRY_TEXT}.`);
    case "refreshFailed":
      return renderWarning(
        `Could not update. Showing the saved forecast from ${formatAge(ageMs)}.`,
      );
    case "expired":
      return renderWarning(`The forecast is from ${formatAge(ageMs)}, so ${GEOMETRY_TEXT}.`);
  }
}
