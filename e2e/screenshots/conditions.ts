import type { Scenario } from "../../dev/scenario";
import { createSite } from "../../test/support/sites";
import { test, type AppDriver } from "../support/fixtures";
import { scrollBy } from "../support/navigation";

const TROMSO = createSite({ name: "Tromsø", lat: 69.66, lon: 18.82, tz: "Europe/Oslo" });
const FRANKFURT = createSite({
  name: "Frankfurt am Main",
  lat: 50.1,
  lon: 8.7,
  tz: "Europe/Berlin",
});
const ADELAIDE = createSite({
  name: "The paddock behind the old observatory, Adelaide",
  lat: -34.93,
  lon: 138.6,
  tz: "Australia/Adelaide",
});

const SCENARIOS: Record<string, Scenario> = {
  cloudy: { states: { forecast: "cloudy", billing: "active" } },
  "in-progress": { now: "2027-10-16T01:30:00-06:00", states: { billing: "active" } },
  nautical: { now: "2027-06-16T17:00:00+02:00", rows: { sites: [FRANKFURT] } },
  "no-darkness": { now: "2027-07-16T17:00:00+02:00", rows: { sites: [TROMSO] } },
  "polar-night": { now: "2027-12-14T15:00:00+01:00", rows: { sites: [TROMSO] } },
  "southern-imperial": {
    rows: { sites: [ADELAIDE] },
    settings: { units: "imperial", is24HourClock: false },
    states: { billing: "active" },
  },
};

async function scrollToSection(app: AppDriver, name: string) {
  const getHeadingBounds = (headingName: string) =>
    app.page
      .getByRole("heading", { name: headingName, exact: true })
      .evaluate((heading) => heading.getBoundingClientRect());
  const titleBounds = await getHeadingBounds("Conditions");
  await scrollBy(app, (await getHeadingBounds(name)).top - titleBounds.bottom - 16);
}

async function saveWholeScreen(app: AppDriver, name: string) {
  await app.getText("Updated just now").waitFor();
  await app.saveScreenshot(name);
  await scrollBy(app, 380);
  await app.saveScreenshot(`${name}-hours`);
  await scrollToSection(app, "Moon");
  await app.saveScreenshot(`${name}-moon`);
  await scrollToSection(app, "Twilight");
  await app.saveScreenshot(`${name}-twilight`);
}

test("conditions sample", async ({ app }) => {
  await app.launch();
  await app.openTab("Conditions");
  await saveWholeScreen(app, "conditions");
  await app.getButton(/locked/).scrollIntoViewIfNeeded();
  await app.saveScreenshot("conditions-locked");
  await app.page.evaluate(() => devServices.billing.setState("active"));
  await scrollToSection(app, "Verdicts");
  await app.saveScreenshot("conditions-subscriber");
});

test("conditions failures", async ({ app }) => {
  await app.launch({ states: { forecast: "offline" } });
  await app.openTab("Conditions");
  await app.saveScreenshot("conditions-no-cache");

  await app.page.evaluate(() => {
    devServices.forecast.setState("sample");
    devServices.forecast.setDelayMs(4000);
  });
  await app.pressButton("Retry");
  await app.saveScreenshot("conditions-loading");
  await app.getText("Updated just now").waitFor();

  await app.page.evaluate(() => {
    devServices.forecast.setState("offline");
    devServices.forecast.setDelayMs(0);
    devServices.clock.setNow("2027-10-07T20:00:00-06:00");
  });
  await app.saveScreenshot("conditions-offline");
  await app.page.evaluate(() => devServices.clock.setNow("2027-10-09T18:00:00-06:00"));
  await app.saveScreenshot("conditions-expired");
});

test("conditions beyond the forecast", async ({ app }) => {
  await app.launch();
  for (let index = 0; index < 8; index++) await app.pressButton("Next night");
  await app.openTab("Conditions");
  await app.saveScreenshot("conditions-beyond-forecast");
});

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(`conditions ${name}`, async ({ app }) => {
    await app.launch(scenario);
    await app.openTab("Conditions");
    await saveWholeScreen(app, `conditions-${name}`);
  });
}
