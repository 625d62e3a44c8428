import type { GeographicPosition } from "@/models/coordinates";
import type { Place, PopulationCenter } from "@/models/place";
import { estimateBortle, SKY_GLOW_RANGE_KM } from "@/planning/bortleEstimate";
import { computeCoordinateRange, computeDistanceKm } from "@/planning/geography";
import type { SqlExecutor } from "@/services/database";
import { RADIANS_PER_DEGREE } from "@/utils/math";
import { normalizeSearchText } from "@/utils/text";

/** Coordinates are stored as integers, which take 3 bytes instead of 8. One unit is 11 m. */
export const COORDINATE_UNITS_PER_DEGREE = 10_000;

const MAX_RESULT_COUNT = 30;
/** A place can match by several of its names. */
const MAX_NAME_MATCH_COUNT = 3 * MAX_RESULT_COUNT;
const MAX_QUERY_LENGTH = 100;
const MAX_QUALIFIER_WORD_COUNT = 6;
const NEAREST_PLACE_RANGE_KM = 50;

/**
 * Ranks a city that matches by an alternate name like a town of about 15,000 inhabitants, so that
 * "Salisbury" lists Salisbury before Harare.
 */
const ALTERNATE_NAME_RANK_PENALTY = 25_000;

/** Settlements further than this from a site are summed in grid cells of this size. */
const POPULATION_CELL_DEG = 0.3;

const COORDINATE_COLUMNS = `
  CAST(scaledLat AS REAL) / ${COORDINATE_UNITS_PER_DEGREE} AS lat,
  CAST(scaledLon AS REAL) / ${COORDINATE_UNITS_PER_DEGREE} AS lon`;

/** Expands the `placeId` column of a preceding `matches` table to `Place` rows. */
const SELECT_MATCHED_PLACES = `
  SELECT places.id, places.name, regions.name AS region, country, ${COORDINATE_COLUMNS},
    elevationM, timeZones.name AS tz, population
  FROM matches
  JOIN places ON places.id = placeId
  JOIN regions ON regions.id = regionId
  JOIN timeZones ON timeZones.id = timeZoneId`;

/** Normalised search text: the start of a place name, and starts of region or country words. */
interface PlaceQuery {
  name: string;
  qualifiers: string[];
}

function splitWords(text: string): string[] {
  return normalizeSearchText(text).split(" ").filter(Boolean);
}

/** Returns each way to split `text` into a name and qualifiers, the most probable first. */
function parsePlaceQueries(text: string): PlaceQuery[] {
  const words = splitWords(text);
  const wordCountBeforeComma = splitWords(text.split(",")[0]).length;
  const nameWordCounts = new Set([wordCountBeforeComma]);
  for (let qualifierCount = 0; qualifierCount <= MAX_QUALIFIER_WORD_COUNT; qualifierCount++) {
    nameWordCounts.add(words.length - qualifierCount);
  }
  return [...nameWordCounts]
    .filter((count) => count > 0)
    .map((count) => ({ name: words.slice(0, count).join(" "), qualifiers: words.slice(count) }));
}

function queryPlaces(database: SqlExecutor, { name, qualifiers }: PlaceQuery): Promise<Place[]> {
  const qualifierConditions = qualifiers.map(
    () => `AND EXISTS (
      SELECT 1 FROM places JOIN regions ON regions.id = regionId
      WHERE places.id = placeId AND instr(' ' || regions.searchKey, ' ' || ?))`,
  );
  return database.queryRows<Place>(
    `WITH matches AS (
       SELECT placeId, searchKey = ?1 AS isExact,
         placeId + isAlternate * ${ALTERNATE_NAME_RANK_PENALTY} AS rank
       FROM placeNames
       WHERE searchKey BETWEEN ?1 AND ?1 || char(0x10FFFF) ${qualifierConditions.join(" ")}
       ORDER BY isExact DESC, rank LIMIT ${MAX_NAME_MATCH_COUNT})
     ${SELECT_MATCHED_PLACES} ORDER BY isExact DESC, rank`,
    [name, ...qualifiers],
  );
}

/**
 * Finds places whose name starts with `query`, which may end in a region or country ("Paris,
 * Texas", "boulder co"). Exact names come first, then the most populous places.
 */
export async function searchPlaces(database: SqlExecutor, query: string): Promise<Place[]> {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const matches = await Promise.all(
    parsePlaceQueries(query).map((placeQuery) => queryPlaces(database, placeQuery)),
  );
  const placesById = new Map(matches.flat().map((place) => [place.id, place]));
  return [...placesById.values()].slice(0, MAX_RESULT_COUNT);
}

/**
 * Runs `sql` after a `nearby` table of the settlements in the bounding box of a circle. Its
 * `latOffset` and `lonOffset` columns are degrees from `center`, across the antimeridian if shorter.
 */
function queryNearbySettlements<Row>(
  database: SqlExecutor,
  center: GeographicPosition,
  radiusKm: number,
  sql: string,
): Promise<Row[]> {
  const { latRangeDeg, lonRangeDeg } = computeCoordinateRange(center, radiusKm);
  const minScaledLat = (center.lat - latRangeDeg) * COORDINATE_UNITS_PER_DEGREE;
  const maxScaledLat = (center.lat + latRangeDeg) * COORDINATE_UNITS_PER_DEGREE;
  return database.queryRows<Row>(
    `WITH latitudeBand AS (
       SELECT id AS placeId, population, ${COORDINATE_COLUMNS} FROM places
       WHERE scaledLat BETWEEN ?1 AND ?2 AND isSettlement),
     nearby AS (
       SELECT *, abs(lat - ?3) AS latOffset, min(abs(lon - ?4), 360 - abs(lon - ?4)) AS lonOffset
       FROM latitudeBand WHERE lonOffset <= ?5)
     SELECT * FROM (${sql})`,
    [minScaledLat, maxScaledLat, center.lat, center.lon, lonRangeDeg],
  );
}

/** Returns the settlement nearest to `position`, or `null` if there is none within 50 km. */
export async function findNearestPlace(
  database: SqlExecutor,
  position: GeographicPosition,
): Promise<Place | null> {
  const lonScale = Math.cos(position.lat * RADIANS_PER_DEGREE);
  const [place] = await queryNearbySettlements<Place | undefined>(
    database,
    position,
    NEAREST_PLACE_RANGE_KM,
    `WITH matches AS (
       SELECT placeId FROM nearby
       ORDER BY latOffset * latOffset + lonOffset * lonOffset * ${lonScale ** 2} LIMIT 1)
     ${SELECT_MATCHED_PLACES}`,
  );
  return place && computeDistanceKm(position, place) <= NEAREST_PLACE_RANGE_KM ? place : null;
}

/**
 * Estimates the Bortle class at `position`. Central Europe has over 10,000 settlements in range, so
 * SQLite, which runs off the JavaScript thread, reduces the distant ones to one row per grid cell.
 */
export async function estimateBortleAt(
  database: SqlExecutor,
  position: GeographicPosition,
): Promise<number> {
  const centers = await queryNearbySettlements<PopulationCenter>(
    database,
    position,
    SKY_GLOW_RANGE_KM,
    `SELECT sum(population) AS population,
       sum(lat * population) / sum(population) AS lat,
       sum(lon * population) / sum(population) AS lon
     FROM nearby WHERE population > 0
     GROUP BY
       CAST((lat + 90) / ${POPULATION_CELL_DEG} AS INTEGER),
       CAST((lon + 180) / ${POPULATION_CELL_DEG} AS INTEGER),
       CASE WHEN max(latOffset, lonOffset) < ${POPULATION_CELL_DEG} THEN placeId END`,
  );
  return estimateBortle(position, centers);
}
