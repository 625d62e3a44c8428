import { filterObjectsByTier } from "@/catalog/tiers";

const freeObject = { id: "M 31", tier: "free" };
const proObject = { id: "NGC 1", tier: "pro" };

test("omits pro objects for a free user", () => {
  expect(filterObjectsByTier([freeObject, proObject], false)).toEqual([freeObject]);
});

test("keeps every object for a subscriber", () => {
  expect(filterObjectsByTier([freeObject, proObject], true)).toEqual([freeObject, proObject]);
});
