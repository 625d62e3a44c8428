import { createDraftFromPosition } from "@/features/location/siteDrafts";
import { createLazyDatabase } from "@/services/database";

import { openPlacesDatabase } from "../../support/placesDatabase";

const placesDatabase = createLazyDatabase(openPlacesDatabase);
const SYDNEY = { lat: -33.87, lon: 151.21 };

test("takes the time zone from the position", async () => {
  expect((await createDraftFromPosition(placesDatabase, SYDNEY)).tz).toBe("Australia/Sydney");
});

test("uses the default name far from any place", async () => {
  const draft = await createDraftFromPosition(placesDatabase, { lat: -24, lon: 124 });

  expect(draft).toMatchObject({ name: "My site", bortle: 1 });
});

test("creates a draft when the gazetteer fails to open", async () => {
  const failingDatabase = createLazyDatabase(() => Promise.reject(new Error("disk is full")));

  expect(await createDraftFromPosition(failingDatabase, SYDNEY)).toEqual({
    ...SYDNEY,
    name: "My site",
    elevationM: 0,
    bortle: 6,
    tz: "Australia/Sydney",
  });
});
