import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

import { MS_PER_HOUR } from "@/utils/time";

export type ResponseHandler = (response: ServerResponse) => void;

/** Returns a response body in Open-Meteo's shape, with hourly labels from `firstLabel` on. */
export function createResponseBody(
  firstLabel: string,
  hourCount: number,
  offsetSeconds: number,
  hourlyOverrides: Record<string, unknown> = {},
) {
  const createSeries = (value: number) => Array<number>(hourCount).fill(value);
  const time = Array.from({ length: hourCount }, (_, index) =>
    new Date(Date.parse(`${firstLabel}Z`) + index * MS_PER_HOUR).toISOString().slice(0, 16),
  );
  return {
    utc_offset_seconds: offsetSeconds,
    hourly: {
      time,
      cloud_cover: createSeries(12),
      cloud_cover_low: createSeries(5),
      cloud_cover_mid: createSeries(8),
      cloud_cover_high: createSeries(10),
      precipitation_probability: createSeries(3),
      temperature_2m: createSeries(4.5),
      dew_point_2m: createSeries(-1.5),
      relative_humidity_2m: createSeries(65),
      wind_gusts_10m: createSeries(14),
      visibility: createSeries(24_000),
      ...hourlyOverrides,
    },
  };
}

export function createJsonHandler(
  body: unknown,
  status = 200,
  headers: Record<string, string> = {},
): ResponseHandler {
  return (response) =>
    response
      .writeHead(status, { "Content-Type": "application/json", ...headers })
      .end(JSON.stringify(body));
}

/** Starts an HTTP server on a free loopback port. Each request goes to the current `handler`. */
export async function startForecastServer(initialHandler: ResponseHandler) {
  const httpServer = createServer().listen(0, "127.0.0.1");
  await once(httpServer, "listening");
  const server = {
    baseUrl: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    handler: initialHandler,
    requestUrls: [] as URL[],
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, "close");
    },
  };
  httpServer.on("request", (request, response) => {
    server.requestUrls.push(new URL(request.url ?? "", server.baseUrl));
    server.handler(response);
  });
  return server;
}

export type ForecastServer = Awaited<ReturnType<typeof startForecastServer>>;
