import path from "node:path";

import type { Database } from "sql.js";

import { COORDINATE_UNITS_PER_DEGREE } from "@/storage/placeRepository";

import { insertRows, writeSqliteAsset } from "../sqliteAsset";
import { readGeoNamesPlaces, readRegionNames, type GeoNamesPlace } from "./geonames";
import { createRegionKey, listAlternateNameKeys, listDisplayNameKeys } from "./searchKeys";

const OUTPUT_PATH = path.join(__dirname, "../../../assets/data/places-v1.db");

/** City districts, and historical, abandoned and destroyed places. */
const NON_SETTLEMENT_FEATURE_CODES = ["PPLX", "PPLH", "PPLQ", "PPLW"];

const SCHEMA = `
  CREATE TABLE regions (id INTEGER PRIMARY KEY, name TEXT, country TEXT, searchKey TEXT);
  CREATE TABLE timeZones (id INTEGER PRIMARY KEY, name TEXT);
  CREATE TABLE places (
    id INTEGER PRIMARY KEY, -- rank by population
    scaledLat INTEGER,
    scaledLon INTEGER,
    isSettlement INTEGER,
    population INTEGER,
    elevationM INTEGER,
    regionId INTEGER,
    timeZoneId INTEGER,
    name TEXT
  );
  CREATE TABLE placeNames (
    searchKey TEXT,
    placeId INTEGER,
    isAlternate INTEGER,
    PRIMARY KEY (searchKey, placeId)
  ) WITHOUT ROWID;`;

type IdByValue = Record<string, number>;

function assignIds(values: string[]): IdByValue {
  return Object.fromEntries([...new Set(values)].map((value, index) => [value, index]));
}

function insertRegions(
  database: Database,
  places: GeoNamesPlace[],
  regionNames: Map<string, string>,
): IdByValue {
  const countryNames = new Intl.DisplayNames("en-GB", { type: "region" });
  const regionIds = assignIds(places.map((place) => place.regionCode));
  const rows = Object.entries(regionIds).map(([regionCode, id]) => {
    const [countryCode] = regionCode.split(".");
    const name = regionNames.get(regionCode) ?? null;
    const country = countryNames.of(countryCode) ?? countryCode;
    return { id, name, country, searchKey: createRegionKey(regionCode, name ?? "", country) };
  });
  insertRows(database, "regions", rows);
  return regionIds;
}

function insertTimeZones(database: Database, places: GeoNamesPlace[]): IdByValue {
  const timeZoneIds = assignIds(places.map((place) => place.tz));
  const rows = Object.entries(timeZoneIds).map(([name, id]) => ({ id, name }));
  insertRows(database, "timeZones", rows);
  return timeZoneIds;
}

function insertPlaces(
  database: Database,
  places: GeoNamesPlace[],
  regionIds: IdByValue,
  timeZoneIds: IdByValue,
): void {
  const rows = places.map((place, id) => ({
    id,
    scaledLat: Math.round(place.lat * COORDINATE_UNITS_PER_DEGREE),
    scaledLon: Math.round(place.lon * COORDINATE_UNITS_PER_DEGREE),
    isSettlement: Number(!NON_SETTLEMENT_FEATURE_CODES.includes(place.featureCode)),
    population: place.population,
    elevationM: place.elevationM,
    regionId: regionIds[place.regionCode],
    timeZoneId: timeZoneIds[place.tz],
    name: place.name,
  }));
  insertRows(database, "places", rows);
}

function insertPlaceNames(database: Database, places: GeoNamesPlace[]): void {
  const rows = places.flatMap((place, placeId) => {
    const displayNameKeys = listDisplayNameKeys(place);
    return [...new Set([...displayNameKeys, ...listAlternateNameKeys(place)])].map((searchKey) => ({
      searchKey,
      placeId,
      isAlternate: Number(!displayNameKeys.has(searchKey)),
    }));
  });
  insertRows(database, "placeNames", rows);
}

export function buildPlaces(sourceDirectory: string): Promise<void> {
  const places = readGeoNamesPlaces(sourceDirectory).sort(
    (first, second) => second.population - first.population,
  );
  return writeSqliteAsset(OUTPUT_PATH, (database) => {
    database.run(SCHEMA);
    const regionIds = insertRegions(database, places, readRegionNames(sourceDirectory));
    const timeZoneIds = insertTimeZones(database, places);
    insertPlaces(database, places, regionIds, timeZoneIds);
    insertPlaceNames(database, places);
  });
}
