import type { ForecastHour } from "@/models/forecast";
import type { Site } from "@/models/site";
import { filterHoursInRange, getRequestRange, isCacheFresh } from "@/planning/forecastCoverage";
import type { Clock } from "@/services/clock";
import type { Database } from "@/services/database";
import { InvalidForecastRequestError, type ForecastSource } from "@/services/forecastSource";
import { listForecastHours, saveForecastHours } from "@/storage/forecastRepository";
import { createEmitter } from "@/utils/emitter";
import { MS_PER_MINUTE } from "@/utils/time";

/** The least time before a request that left the cache stale is repeated automatically. */
const RETRY_DELAY_MS = 2 * MS_PER_MINUTE;

export interface ForecastSnapshot {
  /** The site's whole cache, in time order. */
  hours: readonly ForecastHour[];
  /** True while a request is in flight, and until the cache has been read and checked. */
  isRefreshing: boolean;
  /** True if the last completed request failed. */
  hasFailed: boolean;
}

/** One site's forecast. Its promises never reject: a failure sets `hasFailed`. */
export interface ForecastStore {
  getSnapshot(): ForecastSnapshot;
  /** Returns the unsubscribe function. */
  onChange(listener: () => void): () => void;
  /** Requests `dayCount` days, whatever the age of the cache. */
  refreshForecast(dayCount: number): Promise<void>;
  /** Requests `dayCount` days unless the cache is fresh or a retry is not yet due. */
  refreshStaleForecast(dayCount: number): Promise<void>;
}

interface ForecastDependencies {
  source: ForecastSource;
  database: Database;
  clock: Pick<Clock, "getNowMs">;
}

interface CompletedRequest {
  dayCount: number;
  completedAtMs: number;
  isInvalid: boolean;
}

export const INITIAL_FORECAST_SNAPSHOT: ForecastSnapshot = {
  hours: [],
  isRefreshing: true,
  hasFailed: false,
};

async function updateCache(
  site: Site,
  dayCount: number,
  { source, database, clock }: ForecastDependencies,
): Promise<void> {
  const nowMs = clock.getNowMs();
  const fetchedAt = new Date(nowMs).toISOString();
  const readings = await source.fetchForecast(site, dayCount);
  const hours = filterHoursInRange(readings, getRequestRange(site.tz, dayCount, nowMs)).map(
    (reading) => ({ ...reading, siteId: site.id, fetchedAt }),
  );
  if (hours.length === 0) throw new Error(`Forecast has no hours near ${fetchedAt}`);
  await saveForecastHours(database, site, hours);
}

function isRetryDue(lastRequest: CompletedRequest, dayCount: number, nowMs: number): boolean {
  if (lastRequest.isInvalid) return false;
  // The absolute value covers a clock that was set back.
  const elapsedMs = Math.abs(nowMs - lastRequest.completedAtMs);
  return dayCount > lastRequest.dayCount || elapsedMs >= RETRY_DELAY_MS;
}

function createForecastStore(site: Site, dependencies: ForecastDependencies): ForecastStore {
  const { database, clock } = dependencies;
  const emitter = createEmitter();
  let snapshot = INITIAL_FORECAST_SNAPSHOT;
  let lastRequest: CompletedRequest | undefined;
  // Tasks run one after another, starting with the cache read, so one request is in flight at most.
  let queueTail = listForecastHours(database, site.id).then(
    (hours) => {
      // A new empty array would rank the targets again for nothing.
      if (hours.length > 0) updateSnapshot({ hours });
    },
    () => updateSnapshot({ hasFailed: true }),
  );

  function updateSnapshot(changes: Partial<ForecastSnapshot>): void {
    snapshot = { ...snapshot, ...changes };
    emitter.notifyListeners();
  }

  async function runRequest(dayCount: number): Promise<void> {
    let isInvalid = false;
    updateSnapshot({ isRefreshing: true });
    try {
      await updateCache(site, dayCount, dependencies);
      const hours = await listForecastHours(database, site.id);
      updateSnapshot({ hours, isRefreshing: false, hasFailed: false });
    } catch (error) {
      isInvalid = error instanceof InvalidForecastRequestError;
      updateSnapshot({ isRefreshing: false, hasFailed: true });
    }
    lastRequest = { dayCount, completedAtMs: clock.getNowMs(), isInvalid };
  }

  function enqueueRequest(dayCount: number, isRequired: () => boolean): Promise<void> {
    queueTail = queueTail.then(async () => {
      if (isRequired()) await runRequest(dayCount);
      else if (snapshot.isRefreshing) updateSnapshot({ isRefreshing: false });
    });
    return queueTail;
  }

  return {
    getSnapshot: () => snapshot,
    onChange: emitter.subscribe,
    refreshForecast(dayCount) {
      const requestAtCall = lastRequest;
      // A request that completes while this one is queued answers it too, if it is as long.
      return enqueueRequest(
        dayCount,
        () => !lastRequest || lastRequest === requestAtCall || dayCount > lastRequest.dayCount,
      );
    },
    refreshStaleForecast: (dayCount) =>
      enqueueRequest(dayCount, () => {
        const nowMs = clock.getNowMs();
        if (lastRequest && !isRetryDue(lastRequest, dayCount, nowMs)) return false;
        return !isCacheFresh(snapshot.hours, getRequestRange(site.tz, dayCount, nowMs), nowMs);
      }),
  };
}

/** Returns a function that gives each site its own store, and a new one once the site has moved. */
export function createForecastStoreRegistry(
  dependencies: ForecastDependencies,
): (site: Site) => ForecastStore {
  const entriesBySiteId = new Map<string, { locationKey: string; store: ForecastStore }>();

  return function getForecastStore(site) {
    const locationKey = [site.lat, site.lon, site.tz].join();
    const entry = entriesBySiteId.get(site.id);
    if (entry?.locationKey === locationKey) return entry.store;
    const store = createForecastStore(site, dependencies);
    entriesBySiteId.set(site.id, { locationKey, store });
    return store;
  };
}
