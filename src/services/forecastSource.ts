import type { ForecastHour } from "@/models/forecast";
import type { Site } from "@/models/site";

/** One hour as a source reports it, before it is cached for a site. */
export type ForecastReading = Omit<ForecastHour, "siteId" | "fetchedAt">;

export interface ForecastAttribution {
  /** The words before `name`, such as "Weather data by". */
  prefix: string;
  name: string;
  url: string | null;
}

export interface ForecastSource {
  /** Returns the credit that must appear wherever this source's data does. */
  getAttribution(): ForecastAttribution;
  /** Fetches yesterday and `dayCount` days from today, in the site's zone. */
  fetchForecast(site: Site, dayCount: number): Promise<ForecastReading[]>;
}

/** The source rejected the request's parameters or key, so an automatic retry cannot succeed. */
export class InvalidForecastRequestError extends Error {}
