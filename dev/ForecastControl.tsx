import type { ReactNode } from "react";

import { MS_PER_HOUR } from "@/utils/time";

import type { FakeServices } from "./fakeServices";
import { StateControl } from "./PanelControls";
import { isFailureState, type FakeForecastState } from "../test/support/fakeForecastSource";

const STALE_CACHE_AGE_MS = 3 * MS_PER_HOUR;

/** Backdates the cache for a failure state, and otherwise deletes it, so that sources never mix. */
async function invalidateCache(services: FakeServices, state: FakeForecastState): Promise<void> {
  const database = await services.databaseFiles.openUserDatabase();
  if (!isFailureState(state)) return database.runStatement("DELETE FROM forecastHours");
  const fetchedAt = new Date(services.clock.getNowMs() - STALE_CACHE_AGE_MS).toISOString();
  return database.runStatement("UPDATE forecastHours SET fetchedAt = min(fetchedAt, ?)", [
    fetchedAt,
  ]);
}

interface ForecastControlProps {
  services: FakeServices;
  /** Mounts the app again, so that it reads the changed cache. */
  onRestartApp(): void;
}

export function ForecastControl({ services, onRestartApp }: ForecastControlProps): ReactNode {
  function setState(state: FakeForecastState): void {
    services.forecast.setState(state);
    void invalidateCache(services, state).then(onRestartApp);
  }

  return (
    <StateControl
      title="Forecast"
      fake={{ getState: services.forecast.getState, setState }}
      states={["sample", "clear", "cloudy", "offline", "empty", "live"]}
    />
  );
}
