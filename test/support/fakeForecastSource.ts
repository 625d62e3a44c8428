import type { Clock } from "@/services/clock";
import type {
  ForecastAttribution,
  ForecastReading,
  ForecastSource,
} from "@/services/forecastSource";

import { createSampleReadings, type SampleWeather } from "./sampleForecast";

const SAMPLE_ATTRIBUTION: ForecastAttribution = {
  prefix: "Sample weather,",
  name: "not a forecast",
  url: null,
};

export type FakeForecastState = SampleWeather | "offline" | "empty" | "live";

export interface FakeForecastSource extends ForecastSource {
  getState(): FakeForecastState;
  setState(state: FakeForecastState): void;
  /** Returns `readings` in place of the generated weather, until called with `null`. */
  setFixedReadings(readings: ForecastReading[] | null): void;
  /** Delays the outcome of later requests. */
  setDelayMs(delayMs: number): void;
}

/** True for the states in which a request gives no hours, so that the cache stays as it is. */
export function isFailureState(state: FakeForecastState): boolean {
  return state === "offline" || state === "empty";
}

/** Calls `liveSource` only in the "live" state. */
export function createFakeForecastSource(
  clock: Pick<Clock, "getNowMs">,
  liveSource: ForecastSource,
): FakeForecastSource {
  let state: FakeForecastState = "sample";
  let attribution = SAMPLE_ATTRIBUTION;
  let fixedReadings: ForecastReading[] | null = null;
  let delayMs = 0;

  return {
    getState: () => state,
    setState(nextState) {
      state = nextState;
    },
    setFixedReadings(readings) {
      fixedReadings = readings;
    },
    setDelayMs(nextDelayMs) {
      delayMs = nextDelayMs;
    },
    // The credit follows the last delivered hours, not the state: those are the ones in the cache.
    getAttribution: () => attribution,
    async fetchForecast(site, dayCount) {
      const requestState = state;
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (requestState === "offline") throw new TypeError("Network request failed");
      if (requestState === "empty") return [];
      if (requestState === "live") {
        const readings = await liveSource.fetchForecast(site, dayCount);
        attribution = liveSource.getAttribution();
        return readings;
      }
      attribution = SAMPLE_ATTRIBUTION;
      return fixedReadings ?? createSampleReadings(requestState, site, dayCount, clock.getNowMs());
    },
  };
}
