import { siteFormSchema } from "@/formats/siteForm";

import { createSite } from "../support/sites";

test("trims the name", () => {
  expect(siteFormSchema.parse(createSite({ name: " Roof " })).name).toBe("Roof");
});

test.each([
  ["a name of 81 characters", { name: "x".repeat(81) }, "Keep the name to 80 characters"],
  ["a zone that the runtime lacks", { tz: "Mars/Olympus" }, "does not know this time zone"],
])("rejects %s", (_, overrides, expectedMessage) => {
  expect(() => siteFormSchema.parse(createSite(overrides))).toThrow(expectedMessage);
});
