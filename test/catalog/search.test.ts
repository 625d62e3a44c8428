import * as fc from "fast-check";

import {
  createSearchIndex,
  MAX_QUERY_LENGTH,
  MAX_RESULT_COUNT,
  searchObjects,
} from "@/catalog/search";
import { runInChunks } from "@/utils/runInChunks";

import { loadCatalog } from "../support/loadCatalog";

let objects;
let index;

beforeAll(async () => {
  objects = await loadCatalog();
  index = createSearchIndex(objects);
});

function searchIds(query) {
  return searchObjects(index, query).map((dso) => dso.id);
}

describe("designations", () => {
  test.each([
    ["m31", "M 31"],
    ["Messier 31", "M 31"],
    ["NGC0224", "M 31"],
    ["NGC 457", "NGC 457"],
    ["NGC457", "NGC 457"],
    ["NGC0457", "NGC 457"],
    ["sh2 155", "Sh2-155"],
    ["caldwell 20", "NGC 7000"],
    ["b33", "IC 434"],
    ["7000", "NGC 7000"],
    ["lmc", "LMC"],
  ])("%j returns %s first", (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  test("an exact designation precedes featured objects that only start with it", () => {
    expect(searchIds("ngc 700").slice(0, 2)).toEqual(["NGC 700", "NGC 7000"]);
  });

  test("a prefix does not pair with the number of another designation", () => {
    expect(searchIds("sh2 155")).toEqual(["Sh2-155"]);
  });

  test("an object with two matching designations appears once", () => {
    expect(searchIds("ngc 65").filter((id) => id === "M 76")).toHaveLength(1);
  });
});

describe("names", () => {
  test.each([
    ["andromeda", "M 31"],
    ["elephants trunk", "IC 1396"],
    ["Elephant’s Trunk", "IC 1396"],
    ["elephant trunk", "IC 1396"],
    ["horse head", "IC 434"],
    ["The Pleiades", "M 45"],
    ["Plêiades", "M 45"],
    ["seven sisters", "M 45"],
    ["simeis 147", "Sh2-240"],
    ["30 doradus", "NGC 2070"],
    ["47 tuc", "NGC 104"],
    ["M 42 Orion Nebula", "M 42"],
    ["pinwheel", "M 101"],
  ])("%j returns %s first", (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  test("a featured item precedes an earlier item that matches equally well", () => {
    const obscure = { designations: [], commonName: "Owl Cluster" };
    const featured = { designations: [], commonName: "Owl Nebula", isFeatured: true };

    expect(searchObjects(createSearchIndex([obscure, featured]), "owl")).toEqual([
      featured,
      obscure,
    ]);
  });

  test("the exact name of a star precedes a featured object that starts with it", () => {
    const star = { designations: [], commonName: "Sadr" };

    const results = searchObjects([...index, ...createSearchIndex([star])], "sadr");

    expect(results.map((item) => item.commonName)).toEqual(["Sadr", "Sadr Region"]);
  });
});

describe("limits", () => {
  test.each(["", "   ", "|", ".*", "%", "ngc 99999", "constructor"])(
    "%j matches nothing",
    (query) => {
      expect(searchIds(query)).toEqual([]);
    },
  );

  test("a query longer than MAX_QUERY_LENGTH matches nothing", () => {
    expect(searchIds("nebula ".repeat(MAX_QUERY_LENGTH))).toEqual([]);
  });

  test("a broad query returns MAX_RESULT_COUNT objects", () => {
    expect(searchIds("ngc")).toHaveLength(MAX_RESULT_COUNT);
  });
});

test("an index built in chunks equals one built in a single call", async () => {
  expect(await runInChunks(objects, createSearchIndex)).toEqual(index);
});

describe("seeded inputs", () => {
  test("arbitrary text returns distinct objects within the limit", () => {
    const fragment = fc.oneof(
      fc.constantFrom("m", "ngc", "sh2", "neb", "the ", " ", "-"),
      fc.nat(9999).map(String),
      fc.string({ unit: "binary" }),
    );
    const property = fc.property(fc.array(fragment, { maxLength: 4 }), (fragments) => {
      const ids = searchIds(fragments.join(""));
      expect(new Set(ids).size).toBe(ids.length);
      expect(ids.length).toBeLessThanOrEqual(MAX_RESULT_COUNT);
    });

    fc.assert(property, { seed: 1, numRuns: 10_000 });
  });

  test("any designation in any letter case and spacing returns its object first", () => {
    const cases = objects.flatMap(({ id, designations }) =>
      designations.map((designation) => ({ id, designation })),
    );
    const property = fc.property(
      fc.nat(cases.length - 1).map((caseIndex) => cases[caseIndex]),
      fc.constantFrom("", " ", "  ", "-", "_", "0", " 00"),
      fc.boolean(),
      ({ id, designation }, separator, isUpperCase) => {
        const query = designation.replace(/[ -](?=\d)/, separator);
        expect(searchIds(isUpperCase ? query.toUpperCase() : query.toLowerCase())[0]).toBe(id);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
