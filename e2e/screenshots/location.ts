import { createSite } from "../../test/support/sites";
import { test } from "../support/fixtures";

const LOCATION_FAILURES = ["denied", "blocked", "servicesOff", "timeout", "unavailable"] as const;
const SEARCH_LABEL = "Town, city or coordinates";

const SITES = [
  createSite(),
  createSite({
    id: "pawnee",
    name: "Pawnee National Grassland",
    lat: 40.81,
    lon: -104,
    bortle: 2,
    isActive: false,
  }),
  createSite({ id: "denver", name: "Denver balcony", lat: 39.74, bortle: 8, isActive: false }),
];

test("first run", async ({ app, page }) => {
  await app.launch({ rows: { sites: [] } });
  await app.saveScreenshot("welcome");

  for (const failure of LOCATION_FAILURES) {
    await page.evaluate((state) => globalThis.devServices.location.setState(state), failure);
    await app.pressButton("Use my location");
    await app.saveScreenshot(`welcome-${failure}`);
  }

  await app.pressButton("Search for a place");
  await app.saveScreenshot("place-search-empty");
  await app.typeText(SEARCH_LABEL, "santiago");
  await app.getText(/Chile/).waitFor();
  await app.saveScreenshot("place-search");
  await app.typeText(SEARCH_LABEL, "40.015, -105.27");
  await app.saveScreenshot("place-search-coordinates");
  await app.typeText(SEARCH_LABEL, "xyzzy");
  await app.getText("No place found").waitFor();
  await app.saveScreenshot("place-search-no-match");

  await app.pressButton("Close");
  await app.pressButton("Enter coordinates");
  await app.typeText("Latitude", "95");
  await app.pressButton("Continue");
  await app.saveScreenshot("coordinates-errors");
  await app.typeText("Latitude", "-30.17");
  await app.typeText("Longitude", "70.8");
  await app.pressButton("West");
  await app.getText(/^Near/).waitFor();
  await app.saveScreenshot("coordinates");

  await app.pressButton("Continue");
  await app.getText("Confirm your site").waitFor();
  await app.saveScreenshot("site-confirm");
  await app.pressButton(/Time zone/);
  await app.typeText("City or country", "chile");
  await app.getText(/Punta Arenas/).waitFor();
  await app.saveScreenshot("site-time-zone");
});

test("sites", async ({ app }) => {
  await app.launch({ rows: { sites: SITES } });
  await app.openTab("Menu");
  await app.saveScreenshot("menu");
  await app.pressButton(/^Sites/);
  await app.saveScreenshot("sites");
  await app.pressButton("Add a site");
  await app.saveScreenshot("site-add");
  await app.pressButton("Back");

  await app.pressButton("Edit Denver balcony");
  await app.saveScreenshot("site-edit");
  await app.pressButton("Back");
  await app.pressButton("Edit Boulder");
  await app.pressButton("Delete site");
  await app.saveScreenshot("site-delete");
});

test("only site", async ({ app, page }) => {
  await app.launch();
  await app.pressButton("Site: Boulder");
  await app.saveScreenshot("sites-single");
  await app.pressButton("Edit Boulder");
  await app.typeText("Name", "");
  await app.pressButton("Save site");
  await app.saveScreenshot("site-name-error");
  await app.pressButton("Delete site");
  await app.saveScreenshot("site-delete-only");
  await app.pressButton("Delete");

  await page.evaluate(() => {
    globalThis.devServices.location.requestPosition = () => new Promise(() => undefined);
  });
  await app.pressButton("Use my location");
  await app.saveScreenshot("welcome-pending");
});
