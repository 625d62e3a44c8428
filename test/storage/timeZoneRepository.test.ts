import type { Database } from "@/services/database";
import { listTimeZones, searchTimeZones, type TimeZoneEntry } from "@/storage/timeZoneRepository";

import { openPlacesDatabase } from "../support/placesDatabase";

let database: Database;
let entries: TimeZoneEntry[];

beforeAll(async () => {
  database = await openPlacesDatabase();
  entries = await listTimeZones(database);
});

test("labels a zone with its country", () => {
  expect(entries.find(({ tz }) => tz === "Asia/Kolkata")?.country).toBe("India");
});

test("returns every zone for an empty query", async () => {
  expect(await searchTimeZones(database, entries, "")).toEqual(entries);
});

test.each([
  ["identifier", "America/New_York", "America/New_York"],
  ["city of the identifier", "são paulo", "America/Sao_Paulo"],
  ["country", "poland", "Europe/Warsaw"],
  ["country before a longer word", "india", "Asia/Kolkata"],
  ["gazetteer place", "Mumbai", "Asia/Kolkata"],
  ["country that shares a zone", "kosovo", "Europe/Belgrade"],
  ["name UTC", "utc", "UTC"],
])("finds a zone by %s", async (_, query, expectedTz) => {
  const [firstMatch] = await searchTimeZones(database, entries, query);

  expect(firstMatch.tz).toBe(expectedTz);
});
