import type { ServerResponse } from "node:http";

import type { Database } from "@/services/database";
import { createOpenMeteoSource } from "@/services/openMeteo";
import { createForecastStoreRegistry } from "@/state/forecastStore";
import { listForecastHours } from "@/storage/forecastRepository";
import { deleteSite, saveSite } from "@/storage/siteRepository";
import { addDays, getCivilDate } from "@/utils/civilDate";
import { MS_PER_DAY, MS_PER_MINUTE } from "@/utils/time";

import {
  createJsonHandler,
  createResponseBody,
  startForecastServer,
  type ForecastServer,
  type ResponseHandler,
} from "../support/forecastServer";
import { createSite } from "../support/sites";
import { createUserDatabase } from "../support/userDatabase";

const SITE = createSite();
const MOVED_SITE = createSite({ lat: 35 });
const ERROR_BODY = { error: true, reason: "Refused" };
const SHORT_TIMEOUT_MS = 100;

let server: ForecastServer;
let database: Database;
let nowMs: number;

/** Returns the hours that the latest request asked for. */
function createRequestedBody(hourlyOverrides?: Record<string, unknown>) {
  const dayCount = Number(listRequestedDayCounts().at(-1));
  const firstLabel = `${addDays(getCivilDate(nowMs, SITE.tz), -1)}T00:00`;
  return createResponseBody(firstLabel, 24 * (dayCount + 1), -21_600, hourlyOverrides);
}

function sendForecast(response: ServerResponse, hourlyOverrides?: Record<string, unknown>) {
  response.end(JSON.stringify(createRequestedBody(hourlyOverrides)));
}

function listRequestedDayCounts() {
  return server.requestUrls.map((url) => Number(url.searchParams.get("forecast_days")));
}

/** Resolves with the next request's response, which stays open. */
function interceptRequest() {
  return new Promise<ServerResponse>((resolve) => (server.handler = resolve));
}

/** Creates the stores of one app launch, on the real client. */
function createRegistry(timeoutMs?: number) {
  const source = createOpenMeteoSource({ baseUrl: server.baseUrl, timeoutMs });
  return createForecastStoreRegistry({ source, database, clock: { getNowMs: () => nowMs } });
}

async function createRefreshedStore(dayCount = 2) {
  const store = createRegistry()(SITE);
  await store.refreshStaleForecast(dayCount);
  return store;
}

beforeEach(async () => {
  nowMs = Date.parse("2027-10-07T17:00:00-06:00");
  server = await startForecastServer(sendForecast);
  database = await createUserDatabase();
  await saveSite(database, SITE);
});

afterEach(() => server.close());

describe("failures", () => {
  test.each<{ name: string; handler: ResponseHandler; timeoutMs?: number }>([
    { name: "a timeout", handler: () => undefined, timeoutMs: SHORT_TIMEOUT_MS },
    {
      name: "a stalled body",
      handler: (response) => response.write("{"),
      timeoutMs: SHORT_TIMEOUT_MS,
    },
    { name: "a dropped connection", handler: (response) => response.destroy() },
    { name: "HTTP 400", handler: createJsonHandler(ERROR_BODY, 400) },
    { name: "HTTP 429", handler: createJsonHandler(ERROR_BODY, 429) },
    { name: "HTTP 500", handler: createJsonHandler(ERROR_BODY, 500) },
    { name: "an empty body", handler: (response) => response.end() },
    {
      name: "truncated JSON",
      handler: (response) => response.end(JSON.stringify(createRequestedBody()).slice(0, 900)),
    },
    { name: "an HTML page", handler: (response) => response.end("<h1>Sign in to Wi-Fi</h1>") },
    {
      name: "null in every hour",
      handler: (response) => sendForecast(response, { cloud_cover: Array(72).fill(null) }),
    },
    {
      name: "arrays of unequal length",
      handler: (response) => sendForecast(response, { cloud_cover: [90] }),
    },
    {
      name: "hours of another date",
      handler: createJsonHandler(createResponseBody("2020-01-01T00:00", 72, 0)),
    },
  ])("keeps the cache after $name", async ({ handler, timeoutMs }) => {
    const expectedHours = (await createRefreshedStore()).getSnapshot().hours;
    const store = createRegistry(timeoutMs)(SITE);
    server.handler = handler;
    nowMs += 90 * MS_PER_MINUTE;

    await store.refreshStaleForecast(2);

    expect(expectedHours).toHaveLength(71);
    expect(store.getSnapshot()).toEqual({
      hours: expectedHours,
      isRefreshing: false,
      hasFailed: true,
    });
    expect(await listForecastHours(database, SITE.id)).toEqual(expectedHours);
  });

  test("keeps the whole cache when a write fails partway", async () => {
    const store = await createRefreshedStore();
    const expectedHours = store.getSnapshot().hours;
    await database.executeScript(`
      CREATE TRIGGER failWrite BEFORE INSERT ON forecastHours WHEN new.time > '2027-10-08'
      BEGIN SELECT RAISE(ABORT, 'disk full'); END`);
    nowMs += MS_PER_MINUTE;

    await store.refreshForecast(2);

    expect(store.getSnapshot().hasFailed).toBe(true);
    expect(await listForecastHours(database, SITE.id)).toEqual(expectedHours);
  });

  test.each([
    { status: 500, elapsedMinutes: 1, expectedCount: 1 },
    { status: 500, elapsedMinutes: 2, expectedCount: 2 },
    { status: 400, elapsedMinutes: 120, expectedCount: 1 },
  ])(
    "has made $expectedCount automatic requests $elapsedMinutes min after HTTP $status",
    async ({ status, elapsedMinutes, expectedCount }) => {
      server.handler = createJsonHandler(ERROR_BODY, status);
      const store = await createRefreshedStore();
      nowMs += elapsedMinutes * MS_PER_MINUTE;

      await store.refreshStaleForecast(2);

      expect(server.requestUrls).toHaveLength(expectedCount);
    },
  );

  test("clears the failure when a manual retry succeeds", async () => {
    server.handler = createJsonHandler(ERROR_BODY, 400);
    const store = await createRefreshedStore();
    server.handler = sendForecast;

    await store.refreshForecast(2);

    expect(store.getSnapshot().hasFailed).toBe(false);
  });
});

describe("freshness", () => {
  test.each([
    { ageMinutes: 59, expectedCount: 1 },
    { ageMinutes: 60, expectedCount: 2 },
    { ageMinutes: -5, expectedCount: 2 },
  ])(
    "has made $expectedCount requests after a launch with a cache $ageMinutes min old",
    async ({ ageMinutes, expectedCount }) => {
      await createRefreshedStore();
      nowMs += ageMinutes * MS_PER_MINUTE;

      await createRefreshedStore();

      expect(server.requestUrls).toHaveLength(expectedCount);
    },
  );

  test("ends the initial refresh when the stored cache is fresh", async () => {
    await createRefreshedStore();

    expect((await createRefreshedStore()).getSnapshot().isRefreshing).toBe(false);
  });

  test("requests the days that a recent cache lacks", async () => {
    const store = await createRefreshedStore(2);

    await store.refreshStaleForecast(8);

    expect(listRequestedDayCounts()).toEqual([2, 8]);
  });

  test("requests a fresh forecast again on a manual refresh", async () => {
    const store = await createRefreshedStore();

    await store.refreshForecast(2);

    expect(server.requestUrls).toHaveLength(2);
  });
});

describe("replacement", () => {
  test("leaves the later hours intact after a shorter request, boundary hour included", async () => {
    const store = await createRefreshedStore(8);
    const expectedHours = store.getSnapshot().hours.slice(71);
    nowMs += MS_PER_MINUTE;

    await store.refreshForecast(2);

    const { hours } = store.getSnapshot();
    expect(hours[70].fetchedAt).toBe(new Date(nowMs).toISOString());
    expect(hours.slice(71)).toEqual(expectedHours);
  });

  test("stores a null element as unknown and keeps the other hours", async () => {
    server.handler = (response) =>
      sendForecast(response, { cloud_cover: [null, ...Array(71).fill(40)] });

    const { hours } = (await createRefreshedStore()).getSnapshot();

    expect(hours.map(({ cloudTotal }) => cloudTotal)).toEqual([null, ...Array(70).fill(40)]);
  });

  test("deletes the hours before yesterday", async () => {
    const store = await createRefreshedStore();
    nowMs += 2 * MS_PER_DAY;

    await store.refreshStaleForecast(2);

    expect(store.getSnapshot().hours[0].time).toBe("2027-10-08T06:00:00.000Z");
  });
});

describe("concurrency", () => {
  test("answers overlapping refreshes with one request", async () => {
    const store = createRegistry()(SITE);

    await Promise.all([
      store.refreshStaleForecast(2),
      store.refreshForecast(2),
      store.refreshForecast(2),
    ]);

    expect(server.requestUrls).toHaveLength(1);
  });

  test("keeps a slow response for one site out of another site's store", async () => {
    const otherSite = createSite({ id: "other", lat: 35 });
    await saveSite(database, otherSite);
    const getStore = createRegistry();
    const slowRefresh = getStore(SITE).refreshForecast(2);
    const slowResponse = await interceptRequest();
    server.handler = sendForecast;
    await getStore(otherSite).refreshForecast(2);
    const expectedSnapshot = getStore(otherSite).getSnapshot();

    sendForecast(slowResponse, { cloud_cover: Array(72).fill(99) });
    await slowRefresh;

    expect(getStore(otherSite).getSnapshot()).toBe(expectedSnapshot);
    expect(await listForecastHours(database, otherSite.id)).toEqual(expectedSnapshot.hours);
  });

  test.each([
    ["moved", () => saveSite(database, MOVED_SITE)],
    ["deleted", () => deleteSite(database, SITE.id)],
  ])("discards the response for a site that was %s meanwhile", async (_, changeSite) => {
    const refresh = createRegistry()(SITE).refreshForecast(2);
    const response = await interceptRequest();

    await changeSite();
    sendForecast(response);
    await refresh;

    expect(await listForecastHours(database, SITE.id)).toEqual([]);
  });
});

describe("site changes", () => {
  test("has no hours for a site that has moved", async () => {
    const getStore = createRegistry();
    await getStore(SITE).refreshForecast(2);
    server.handler = createJsonHandler(ERROR_BODY, 500);

    await saveSite(database, MOVED_SITE);
    await getStore(MOVED_SITE).refreshStaleForecast(2);

    expect(getStore(MOVED_SITE).getSnapshot().hours).toEqual([]);
  });

  test("keeps the store of a renamed site", () => {
    const getStore = createRegistry();

    expect(getStore(createSite({ name: "Home" }))).toBe(getStore(SITE));
  });
});
