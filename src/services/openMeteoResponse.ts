import { z } from "zod";

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_SECOND } from "@/utils/time";

import type { ForecastReading } from "./forecastSource";

const MAX_OFFSET_SECONDS = MS_PER_DAY / MS_PER_SECOND;

/** A value outside its physical range is unknown, like `null`. */
function createSeriesSchema(minimum: number, maximum: number): z.ZodType<(number | null)[]> {
  return z.array(z.number().min(minimum).max(maximum).nullable().catch(null));
}

const PERCENT_SERIES = createSeriesSchema(0, 100);
const CELSIUS_SERIES = createSeriesSchema(-120, 70);

/** Reads a label such as "2027-10-07T22:00" as UTC, giving epoch milliseconds. */
const LABEL_SCHEMA = z
  .string()
  .transform((label) => `${label}Z`)
  .pipe(z.iso.datetime({ precision: z.TimePrecision.Minute }))
  .transform((instant) => Date.parse(instant));

const VARIABLE_SCHEMAS = {
  cloud_cover: PERCENT_SERIES,
  cloud_cover_low: PERCENT_SERIES,
  cloud_cover_mid: PERCENT_SERIES,
  cloud_cover_high: PERCENT_SERIES,
  precipitation_probability: PERCENT_SERIES,
  temperature_2m: CELSIUS_SERIES,
  dew_point_2m: CELSIUS_SERIES.optional(),
  relative_humidity_2m: PERCENT_SERIES.optional(),
  wind_gusts_10m: createSeriesSchema(0, 500).optional(),
  visibility: createSeriesSchema(0, 1_000_000).optional(),
};

export const HOURLY_VARIABLES = Object.keys(VARIABLE_SCHEMAS);

const RESPONSE_SCHEMA = z.object({
  utc_offset_seconds: z.number().min(-MAX_OFFSET_SECONDS).max(MAX_OFFSET_SECONDS).optional(),
  hourly: z.object({ time: z.array(LABEL_SCHEMA), ...VARIABLE_SCHEMAS }),
});

function createResponseError(cause: string): Error {
  return new Error(`Invalid forecast response: ${cause}`);
}

function validateResponse(body: unknown): z.output<typeof RESPONSE_SCHEMA> {
  const { data: response, error } = RESPONSE_SCHEMA.safeParse(body);
  if (error) {
    const [{ path, message }] = error.issues;
    throw createResponseError(`${["body", ...path].join(".")}: ${message}`);
  }

  const { time, ...variables } = response.hourly;
  for (const [name, values] of Object.entries(variables)) {
    if (values.length !== time.length) {
      throw createResponseError(`${name} has ${values.length} values, expected ${time.length}`);
    }
  }
  const firstHourMs = Math.floor(time[0] / MS_PER_HOUR) * MS_PER_HOUR;
  if (time.some((labelMs, index) => labelMs !== firstHourMs + index * MS_PER_HOUR)) {
    throw createResponseError("time must list consecutive whole hours");
  }
  if (variables.cloud_cover.every((value) => value === null)) {
    throw createResponseError("cloud_cover has no known value");
  }
  return response;
}

/**
 * Converts a decoded response to readings, or throws an error that names the invalid field.
 * `defaultOffsetMs` applies when the response has no `utc_offset_seconds`.
 */
export function parseForecastResponse(body: unknown, defaultOffsetMs: number): ForecastReading[] {
  const { hourly, utc_offset_seconds: offsetSeconds } = validateResponse(body);
  const offsetMs = offsetSeconds === undefined ? defaultOffsetMs : offsetSeconds * MS_PER_SECOND;
  // One offset labels the whole response, across clock changes too, and it is truncated to whole
  // hours: in India the element labelled 22:00 holds the value for 22:30.
  const labelOffsetMs = Math.trunc(offsetMs / MS_PER_HOUR) * MS_PER_HOUR;

  return hourly.time.map((labelMs, index) => ({
    time: new Date(labelMs - labelOffsetMs).toISOString(),
    cloudTotal: hourly.cloud_cover[index],
    cloudLow: hourly.cloud_cover_low[index],
    cloudMid: hourly.cloud_cover_mid[index],
    cloudHigh: hourly.cloud_cover_high[index],
    tempC: hourly.temperature_2m[index],
    dewPointC: hourly.dew_point_2m?.[index] ?? null,
    humidityPct: hourly.relative_humidity_2m?.[index] ?? null,
    visibilityM: hourly.visibility?.[index] ?? null,
    // These two describe the hour before their label.
    precipProb: hourly.precipitation_probability[index + 1] ?? null,
    gustKmh: hourly.wind_gusts_10m?.[index + 1] ?? null,
  }));
}
