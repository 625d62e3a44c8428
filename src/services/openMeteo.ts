import type { Site } from "@/models/site";
import { getZoneOffsetMs } from "@/utils/civilDate";
import { runWithTimeout } from "@/utils/runWithTimeout";
import { MS_PER_SECOND } from "@/utils/time";

import {
  InvalidForecastRequestError,
  type ForecastAttribution,
  type ForecastSource,
} from "./forecastSource";
import { HOURLY_VARIABLES, parseForecastResponse } from "./openMeteoResponse";

const ATTRIBUTION: ForecastAttribution = {
  prefix: "Weather data by",
  name: "Open-Meteo.com",
  url: "https://open-meteo.com/",
};
const INVALID_REQUEST_STATUSES = [400, 401, 403];
/** About 11 m on the ground. */
const COORDINATE_DECIMALS = 4;

export interface OpenMeteoOptions {
  /** The server's address, without `/v1/forecast`. */
  baseUrl?: string;
  apiKey?: string;
  /** Covers the whole request, including the body. */
  timeoutMs?: number;
}

function createQuery(site: Site, dayCount: number, apiKey: string | undefined): string {
  const query = new URLSearchParams({
    latitude: site.lat.toFixed(COORDINATE_DECIMALS),
    longitude: site.lon.toFixed(COORDINATE_DECIMALS),
    hourly: HOURLY_VARIABLES.join(),
    timezone: "auto",
    // After midnight, the evening of the night in progress is yesterday's.
    past_days: "1",
    forecast_days: String(dayCount),
  });
  if (apiKey) query.set("apikey", apiKey);
  return query.toString();
}

function createStatusError(status: number): Error {
  const message = `Forecast request failed with HTTP status ${status}`;
  return INVALID_REQUEST_STATUSES.includes(status)
    ? new InvalidForecastRequestError(message)
    : new Error(message);
}

export function createOpenMeteoSource({
  baseUrl = "https://api.open-meteo.com",
  apiKey,
  timeoutMs = 10 * MS_PER_SECOND,
}: OpenMeteoOptions): ForecastSource {
  /** From `Retry-After`. The rate limit is per client, so it holds for every site. */
  let blockedUntilMs = 0;

  async function fetchJson(url: string, signal: AbortSignal): Promise<unknown> {
    const response = await fetch(url, { signal });
    if (response.ok) return response.json();
    const retryAfterSeconds = Number(response.headers.get("Retry-After"));
    if (retryAfterSeconds > 0) blockedUntilMs = Date.now() + retryAfterSeconds * MS_PER_SECOND;
    throw createStatusError(response.status);
  }

  return {
    getAttribution: () => ATTRIBUTION,
    async fetchForecast(site, dayCount) {
      const nowMs = Date.now();
      if (nowMs < blockedUntilMs) {
        throw new Error(`Retry-After blocks forecast requests for ${blockedUntilMs - nowMs} ms`);
      }
      const url = `${baseUrl}/v1/forecast?${createQuery(site, dayCount, apiKey)}`;
      // An abort alone is not enough: on Android, `response.json()` never settles after one.
      const body = await runWithTimeout((signal) => fetchJson(url, signal), timeoutMs);
      return parseForecastResponse(body, getZoneOffsetMs(nowMs, site.tz));
    },
  };
}
