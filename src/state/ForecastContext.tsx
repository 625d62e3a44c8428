import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from "react";

import type { ForecastHour } from "@/models/forecast";
import {
  getForecastDayCount,
  isForecastExpired,
  listFetchTimesMs,
  MAX_FORECAST_DAY_COUNT,
} from "@/planning/forecastCoverage";
import type { ForecastAttribution } from "@/services/forecastSource";
import { getCivilDate } from "@/utils/civilDate";

import { createRequiredContext } from "./createRequiredContext";
import { useDatabases } from "./DatabasesContext";
import {
  createForecastStoreRegistry,
  INITIAL_FORECAST_SNAPSHOT,
  type ForecastSnapshot,
  type ForecastStore,
} from "./forecastStore";
import { useNight } from "./NightContext";
import { useServices } from "./ServicesContext";
import { useSites } from "./SitesContext";
import { useClockValue } from "./useClock";

interface ForecastState extends ForecastSnapshot {
  /** The `hours` under 24 h old. Its identity changes only with its content. */
  scoringHours: readonly ForecastHour[];
  /** The latest successful fetch; `null` with an empty cache. */
  fetchedAtMs: number | null;
  attribution: ForecastAttribution;
  /** Requests the forecast whatever its age. Never rejects: a failure sets `hasFailed`. */
  refreshForecast(): Promise<void>;
  /** Extends requests from the selected night to seven nights. Returns the removal function. */
  addWeekConsumer(): () => void;
}

/** Applies until the first site is saved. */
const NULL_STORE: ForecastStore = {
  getSnapshot: () => INITIAL_FORECAST_SNAPSHOT,
  onChange: () => () => undefined,
  refreshForecast: () => Promise.resolve(),
  refreshStaleForecast: () => Promise.resolve(),
};

const [ForecastContext, useForecast] = createRequiredContext<ForecastState>("Forecast");
export { ForecastContext, useForecast };

function useActiveStore(): ForecastStore {
  const { forecast: source, clock } = useServices();
  const { userDatabase: database } = useDatabases();
  const { activeSite } = useSites();
  const getStore = useMemo(
    () => createForecastStoreRegistry({ source, database, clock }),
    [source, database, clock],
  );
  return activeSite ? getStore(activeSite) : NULL_STORE;
}

/** Reports the selected date. It is a component because `useNight` requires a site. */
function SelectedDateObserver({ onChange }: { onChange(date: string): void }): ReactNode {
  const { date } = useNight().night;
  useEffect(() => onChange(date), [date, onChange]);
  return null;
}

export function ForecastProvider({ children }: PropsWithChildren): ReactNode {
  const { forecast: source, clock } = useServices();
  const { activeSite } = useSites();
  const store = useActiveStore();
  const snapshot = useSyncExternalStore(store.onChange, store.getSnapshot);
  const [weekConsumerCount, setWeekConsumerCount] = useState(0);
  const [selectedDate, setSelectedDate] = useState<string>();

  const addWeekConsumer = useCallback(() => {
    setWeekConsumerCount((count) => count + 1);
    return () => setWeekConsumerCount((count) => count - 1);
  }, []);

  const todayDate = useClockValue((nowMs) => getCivilDate(nowMs, activeSite?.tz ?? "UTC"));
  const dayCount =
    weekConsumerCount > 0
      ? MAX_FORECAST_DAY_COUNT
      : getForecastDayCount(todayDate, selectedDate ?? todayDate);

  useEffect(() => {
    const refreshStaleForecast = (): void => void store.refreshStaleForecast(dayCount);
    refreshStaleForecast();
    return clock.onTick(refreshStaleForecast);
  }, [store, dayCount, clock]);

  const { hours } = snapshot;
  const fetchTimesMs = useMemo(() => listFetchTimesMs(hours), [hours]);
  const oldestUnexpiredMs = useClockValue(
    (nowMs) => fetchTimesMs.find((timeMs) => !isForecastExpired(timeMs, nowMs)) ?? Infinity,
  );
  const scoringHours = useMemo(
    () => hours.filter(({ fetchedAt }) => Date.parse(fetchedAt) >= oldestUnexpiredMs),
    [hours, oldestUnexpiredMs],
  );

  const state = useMemo<ForecastState>(
    () => ({
      ...snapshot,
      scoringHours,
      fetchedAtMs: fetchTimesMs.at(-1) ?? null,
      attribution: source.getAttribution(),
      refreshForecast: () => store.refreshForecast(dayCount),
      addWeekConsumer,
    }),
    [snapshot, scoringHours, fetchTimesMs, source, store, dayCount, addWeekConsumer],
  );

  return (
    <ForecastContext value={state}>
      {activeSite && <SelectedDateObserver onChange={setSelectedDate} />}
      {children}
    </ForecastContext>
  );
}
