import { listCreditItems } from "@/features/credits/creditItems";

test("gives every credit a licence and a link", () => {
  const credits = listCreditItems().filter((item) => typeof item !== "string");

  expect(credits.length).toBeGreaterThan(300);
  expect(credits.filter(({ licence, url }) => !licence || !url)).toEqual([]);
});
