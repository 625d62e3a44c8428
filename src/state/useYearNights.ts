import { useSyncExternalStore } from "react";

import type { Night } from "@/astronomy/night";
import type { Site } from "@/models/site";
import { computeYearNights } from "@/planning/yearPlan";
import { createEmitter } from "@/utils/emitter";
import { isAbortError } from "@/utils/runInChunks";

import { useActiveSite, useNight } from "./NightContext";

export interface YearNights {
  /** `undefined` until all of them are computed. */
  nights?: readonly Night[];
  error?: unknown;
}

interface YearNightsStore {
  key: string;
  getSnapshot(): YearNights;
  getProgress(): number;
  onChange(listener: () => void): () => void;
}

/** One for the active site, and one for the earlier site that the frozen Plan tab may still show. */
const MAX_STORE_COUNT = 2;

let recentStores: YearNightsStore[] = [];

/** The computation starts with the first listener, and is cancelled if the last one leaves early. */
function createStore(key: string, site: Site, startDate: string): YearNightsStore {
  const { subscribe, notifyListeners } = createEmitter();
  let listenerCount = 0;
  let snapshot: YearNights = {};
  let progress = 0;
  let controller: AbortController | undefined;

  function publishSnapshot(nextSnapshot: YearNights): void {
    snapshot = nextSnapshot;
    notifyListeners();
  }

  function publishProgress(fraction: number): void {
    progress = fraction;
    notifyListeners();
  }

  function startComputation(): void {
    controller = new AbortController();
    progress = 0;
    computeYearNights(site, startDate, {
      signal: controller.signal,
      onProgress: publishProgress,
    }).then(
      (nights) => publishSnapshot({ nights }),
      (error: unknown) => {
        if (!isAbortError(error)) publishSnapshot({ error });
      },
    );
  }

  return {
    key,
    getSnapshot: () => snapshot,
    getProgress: () => progress,
    onChange(listener) {
      if (listenerCount === 0 && !snapshot.nights) startComputation();
      listenerCount++;
      const unsubscribe = subscribe(listener);
      return () => {
        unsubscribe();
        listenerCount--;
        if (listenerCount === 0) controller?.abort();
      };
    },
  };
}

function getStore(site: Site, startDate: string): YearNightsStore {
  const key = [site.lat, site.lon, site.elevationM, site.tz, startDate].join();
  const store =
    recentStores.find((other) => other.key === key) ?? createStore(key, site, startDate);
  recentStores = [...new Set([store, ...recentStores])].slice(0, MAX_STORE_COUNT);
  return store;
}

function useStore(): YearNightsStore {
  return getStore(useActiveSite().site, useNight().tonightDate);
}

/** Returns the active site's 365 nights from tonight. All callers share one chunked computation. */
export function useYearNights(): YearNights {
  const store = useStore();
  const snapshot = useSyncExternalStore(store.onChange, store.getSnapshot);
  if (snapshot.error) throw snapshot.error;
  return snapshot;
}

/** Returns the computed fraction of the nights, 0 to 1. The caller renders after every chunk. */
export function useYearNightsProgress(): number {
  const store = useStore();
  return useSyncExternalStore(store.onChange, store.getProgress);
}
