import { estimateBortle } from "@/planning/bortleEstimate";
import { estimateBortleAt, findNearestPlace, searchPlaces } from "@/storage/placeRepository";

import { openPlacesDatabase } from "../support/placesDatabase";

let database;

beforeAll(async () => {
  database = await openPlacesDatabase();
});

describe("searchPlaces", () => {
  test("returns the region, country, position, elevation and time zone", async () => {
    const [place] = await searchPlaces(database, "Boulder");

    expect(place).toMatchObject({
      name: "Boulder",
      region: "Colorado",
      country: "United States",
      lat: 40.015,
      lon: -105.2705,
      elevationM: 1624,
      tz: "America/Denver",
    });
  });

  test.each([
    ["a prefix", "flagst", "Flagstaff, Arizona"],
    ["upper case without accents", "SAO PAULO", "São Paulo, São Paulo"],
    ["surrounding whitespace", "  sydney ", "Sydney, New South Wales"],
    ["a region after a comma", "Paris, Texas", "Paris, Texas"],
    ["a region prefix after a comma", "Boulder, C", "Boulder, Colorado"],
    ["a state code", "portland me", "Portland, Maine"],
    ["a province abbreviation", "victoria bc", "Victoria, British Columbia"],
    ["a country abbreviation", "perth uk", "Perth, Scotland"],
    ["a region and a country", "London, Ontario, Canada", "London, Ontario"],
    ["an abbreviation without its point", "St Louis", "St. Louis, Missouri"],
    ["an expanded abbreviation", "Saint Louis", "St. Louis, Missouri"],
    ["an abbreviated word", "Mt Isa", "Mount Isa, Queensland"],
    ["a local spelling", "München", "Munich, Bavaria"],
    ["a short form of the name", "New York", "New York City, New York"],
  ])("matches %s: %j", async (_description, query, expectedPlace) => {
    const [place] = await searchPlaces(database, query);

    expect(`${place.name}, ${place.region}`).toBe(expectedPlace);
  });

  test("ranks an exact name above a more populous prefix match", async () => {
    const names = (await searchPlaces(database, "Moab")).map((place) => place.name);

    expect(names.slice(0, 2)).toEqual(["Moab", "Moabit"]);
  });

  test("ranks places of the same name by population", async () => {
    const places = (await searchPlaces(database, "Springfield")).slice(0, 3);

    expect(places.map((place) => place.region)).toEqual(["Missouri", "Massachusetts", "Illinois"]);
  });

  test("ranks a town's name above a city's former name", async () => {
    const [place] = await searchPlaces(database, "Salisbury");

    expect(place.country).toBe("United Kingdom");
  });

  test("lists a place once when several of its names match", async () => {
    const places = await searchPlaces(database, "muni");

    expect(places.filter((place) => place.name === "Munich")).toHaveLength(1);
  });

  test("limits a one-letter query to 30 results", async () => {
    expect(await searchPlaces(database, "s")).toHaveLength(30);
  });

  test.each(["", " , ", "%", "zzzzqq", "'; DROP TABLE places; --"])(
    "returns no results for %j",
    async (query) => {
      expect(await searchPlaces(database, query)).toEqual([]);
    },
  );

  test("returns no results for a query over 100 characters", async () => {
    expect(await searchPlaces(database, `Paris, ${"France ".repeat(2000)}`)).toEqual([]);
  });
});

describe("findNearestPlace", () => {
  test("returns the nearest settlement", async () => {
    const place = await findNearestPlace(database, { lat: 40.02, lon: -105.28 });

    expect(place.name).toBe("Boulder");
  });

  test("skips city districts", async () => {
    const [district] = await searchPlaces(database, "Moabit");

    const place = await findNearestPlace(database, district);

    expect(place.name).toBe("Berlin");
  });

  test("searches across the antimeridian", async () => {
    const place = await findNearestPlace(database, { lat: 66.32, lon: 179.95 });

    expect(place.name).toBe("Egvekinot");
  });

  test.each([
    ["in the Pacific", { lat: -48.9, lon: -123.4 }],
    ["at the North Pole", { lat: 90, lon: 0 }],
  ])("returns null %s", async (_description, position) => {
    expect(await findNearestPlace(database, position)).toBeNull();
  });
});

describe("estimateBortleAt", () => {
  test.each([
    ["central London", 9, { lat: 51.5, lon: -0.12 }],
    ["Boulder", 6, { lat: 40.015, lon: -105.27 }],
    ["Cerro Paranal", 2, { lat: -24.63, lon: -70.4 }],
    ["the South Pole", 1, { lat: -90, lon: 0 }],
  ])("estimates %s as class %i", async (_description, expectedBortle, position) => {
    expect(await estimateBortleAt(database, position)).toBe(expectedBortle);
  });

  test("counts towns across the antimeridian", async () => {
    const editedDatabase = await openPlacesDatabase();
    await editedDatabase.runStatement(
      `INSERT INTO places (scaledLat, scaledLon, isSettlement, population)
       VALUES (0, 1799900, 1, 1000000)`,
    );

    expect(await estimateBortleAt(editedDatabase, { lat: 0, lon: -179.99 })).toBe(8);
  });

  test("equals the estimate from ungrouped settlements along a line through Europe", async () => {
    const settlements = await database.queryRows(
      `SELECT scaledLat / 1e4 AS lat, scaledLon / 1e4 AS lon, population FROM places
       WHERE isSettlement AND lat BETWEEN 41 AND 57 AND lon BETWEEN 4 AND 15`,
    );
    const positions = [44.5, 45.5, 46.5, 48.5, 50.5, 53.5].map((lat) => ({ lat, lon: 9.3 }));

    const estimates = await Promise.all(
      positions.map((position) => estimateBortleAt(database, position)),
    );

    expect(estimates).toEqual(positions.map((position) => estimateBortle(position, settlements)));
  });
});
