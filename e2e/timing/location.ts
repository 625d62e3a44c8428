import { test } from "../support/fixtures";
import { reportResponseTime } from "../support/timing";

const SEARCH_LABEL = "Town, city or coordinates";

test("response times from first launch to a rig", async ({ app, page }) => {
  const reportTyping = (label: string, text: string, expectedText: RegExp) =>
    reportResponseTime(page, `Type "${text}"`, () => app.typeText(label, text), expectedText);
  const reportPress = (name: string | RegExp, expectedText: RegExp) =>
    reportResponseTime(page, `Press ${name}`, () => app.pressButton(name), expectedText);

  await app.launch({ rows: { sites: [] } });
  await app.pressButton("Search for a place");
  await reportTyping(SEARCH_LABEL, "tromso", /Norway/);
  await reportTyping(SEARCH_LABEL, "s", /Shanghai/);
  await reportTyping(SEARCH_LABEL, "stuttgart", /Germany/);
  await reportPress(/^Stuttgart/, /Confirm your site/);
  await reportPress("Save site", /Peak \d/);

  await app.openTab("Menu");
  await app.pressButton(/^Gear/);
  await reportPress("Add a rig", /Seestar S50/);
  await reportPress("Seestar S50", /2\.39″\/px/);
  await reportTyping("Focal length", "500", /1\.20″\/px/);
});
