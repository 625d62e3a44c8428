import { estimateBortle } from "@/planning/bortleEstimate";

const KM_PER_DEGREE = 111.195;
const SITE = { lat: 0, lon: 0 };

function createTown(population, distanceKm) {
  return { population, lat: distanceKm / KM_PER_DEGREE, lon: 0 };
}

test("returns class 1 without any population", () => {
  expect(estimateBortle(SITE, [])).toBe(1);
});

test.each([
  { population: 1_000_000, distanceKm: 100, expectedBortle: 2 },
  { population: 1_000_000, distanceKm: 50, expectedBortle: 3 },
  { population: 10_000, distanceKm: 0, expectedBortle: 4 },
  { population: 50_000, distanceKm: 0, expectedBortle: 5 },
  { population: 120_000, distanceKm: 0, expectedBortle: 6 },
  { population: 250_000, distanceKm: 0, expectedBortle: 7 },
  { population: 400_000, distanceKm: 0, expectedBortle: 8 },
])(
  "returns class $expectedBortle at $distanceKm km from $population inhabitants",
  ({ population, distanceKm, expectedBortle }) => {
    expect(estimateBortle(SITE, [createTown(population, distanceKm)])).toBe(expectedBortle);
  },
);

test("sums the glow of several towns", () => {
  expect(estimateBortle(SITE, [createTown(400_000, 0), createTown(400_000, 1)])).toBe(9);
});

test("ignores population beyond 300 km", () => {
  expect(estimateBortle(SITE, [createTown(20_000_000, 299)])).toBe(2);
  expect(estimateBortle(SITE, [createTown(20_000_000, 301)])).toBe(1);
});
