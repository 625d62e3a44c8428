import { InvalidForecastRequestError } from "@/services/forecastSource";
import { createOpenMeteoSource, type OpenMeteoOptions } from "@/services/openMeteo";

import {
  createJsonHandler,
  createResponseBody,
  startForecastServer,
  type ForecastServer,
} from "../support/forecastServer";
import { createSite } from "../support/sites";

const SITE = createSite();
const SUCCESS_HANDLER = createJsonHandler(createResponseBody("2027-10-07T22:00", 2, -21_600));
const ERROR_BODY = { error: true, reason: "Refused" };

let server: ForecastServer;

function createSource(options: OpenMeteoOptions = {}) {
  return createOpenMeteoSource({ baseUrl: server.baseUrl, ...options });
}

beforeEach(async () => {
  server = await startForecastServer(SUCCESS_HANDLER);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

describe("request", () => {
  test("sends the coordinates, variables and days, and nothing else about the site", async () => {
    await createSource().fetchForecast(SITE, 2);

    const [url] = server.requestUrls;
    expect(url.pathname).toBe("/v1/forecast");
    expect(Object.fromEntries(url.searchParams)).toEqual({
      latitude: "40.0150",
      longitude: "-105.2705",
      hourly:
        "cloud_cover,cloud_cover_low,cloud_cover_mid,cloud_cover_high,precipitation_probability," +
        "temperature_2m,dew_point_2m,relative_humidity_2m,wind_gusts_10m,visibility",
      timezone: "auto",
      past_days: "1",
      forecast_days: "2",
    });
  });

  test("sends a configured API key", async () => {
    await createSource({ apiKey: "a&b" }).fetchForecast(SITE, 2);

    expect(server.requestUrls[0].searchParams.get("apikey")).toBe("a&b");
  });
});

describe("errors", () => {
  test.each([400, 401, 403])("reports HTTP %i as an invalid request", async (status) => {
    server.handler = createJsonHandler(ERROR_BODY, status);

    await expect(createSource().fetchForecast(SITE, 2)).rejects.toThrow(
      InvalidForecastRequestError,
    );
  });

  test("times out when the server does not respond", async () => {
    server.handler = () => undefined;

    await expect(createSource({ timeoutMs: 50 }).fetchForecast(SITE, 2)).rejects.toThrow(
      "timed out after 50 ms",
    );
  });

  test("times out when the body read ignores the abort signal, as it does on Android", async () => {
    const response = { ok: true, json: () => new Promise(() => undefined) };
    jest.spyOn(globalThis, "fetch").mockResolvedValue(response as Response);

    await expect(createSource({ timeoutMs: 50 }).fetchForecast(SITE, 2)).rejects.toThrow(
      "timed out after 50 ms",
    );
  });
});

describe("Retry-After", () => {
  async function createRateLimitedSource(elapsedMs: number) {
    const source = createSource();
    const nowMs = Date.now();
    const getNow = jest.spyOn(Date, "now").mockReturnValue(nowMs);
    server.handler = createJsonHandler(ERROR_BODY, 429, { "Retry-After": "600" });
    await expect(source.fetchForecast(SITE, 2)).rejects.toThrow("HTTP status 429");
    server.handler = SUCCESS_HANDLER;
    getNow.mockReturnValue(nowMs + elapsedMs);
    return source;
  }

  test("blocks requests for every site until the delay has elapsed", async () => {
    const source = await createRateLimitedSource(599_000);

    await expect(source.fetchForecast(createSite({ id: "other" }), 2)).rejects.toThrow(
      "Retry-After",
    );
    expect(server.requestUrls).toHaveLength(1);
  });

  test("allows requests once the delay has elapsed", async () => {
    const source = await createRateLimitedSource(600_000);

    expect(await source.fetchForecast(SITE, 2)).toHaveLength(2);
  });
});
