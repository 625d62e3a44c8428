import { loadCatalog } from "../../test/support/loadCatalog";
import { createCrowdedPlanRows } from "../../test/support/planScenarios";
import { test } from "../support/fixtures";
import { waitForTargets } from "../support/navigation";
import { installCounters, waitUntilIdle } from "../support/sky";
import { reportFrameTimes, reportLaunchTime, reportResponseTime } from "../support/timing";

const SEARCH_LABEL = "Name or catalogue number";

for (const scale of [0.1, 1]) {
  test(`response times with ${200 * scale} favourites and ${50 * scale} projects`, async ({
    app,
    page,
  }) => {
    const reportPress = (stepName: string, name: string | RegExp, expectedText: RegExp) =>
      reportResponseTime(page, stepName, () => app.pressButton(name), expectedText);
    const reportSearch = (stepName: string, query: string, expectedText: RegExp) =>
      reportResponseTime(page, stepName, () => app.typeText(SEARCH_LABEL, query), expectedText);
    const reportTab = (name: string, expectedText: RegExp) =>
      reportResponseTime(page, `Open ${name}`, () => app.openTab(name), expectedText);

    const dsoIds = (await loadCatalog()).map(({ id }) => id);
    await page.addInitScript(installCounters);
    await app.launch({
      rows: createCrowdedPlanRows(dsoIds, scale),
      states: { billing: "active" },
    });
    await waitForTargets(app);
    await reportLaunchTime(page);

    await reportPress("Next night", "Next night", /Peak 89°([\d.]+ of )?9\.6 h/);
    await reportPress("Previous night", "Previous night", /Peak 89°([\d.]+ of )?9\.5 h/);
    await reportPress("List all objects", "All", /M 32/);
    await reportPress("Open filters", "Filters", /Minimum size/);
    await reportPress("Filter all objects", "Planetary nebulae", /Little Dumbbell/);
    await app.pressButton("Reset");
    await app.pressButton("Close");
    await app.pressButton("Top targets");

    await app.pressButton("Search");
    await reportSearch("Search by name", "horse", /Horsehead/);
    await reportSearch("Search by number", "ngc 45", /NGC 4565/);
    await reportPress("Open Object detail", /NGC 4565/, /Transit/);
    await reportPress("Open Planner", "Plan year", /Next best nights/);
    await app.pressButton("Back");
    await reportPress("Open Planner again", "Plan year", /Next best nights/);
    await app.pressButton("Back");
    await app.pressButton("Back");

    await reportTab("Conditions", /Clear window/);
    await reportTab("Plan", /Schedule tonight/);

    await reportFrameTimes("Open Sky", page.getByLabel("Sky tab"));
    await app.pressButton(/^Search/);
    await reportSearch("Search the sky", "betel", /Betelgeuse/);
    await app.pressButton("Close");
    await waitUntilIdle(page);
    await reportFrameTimes("Open Universe view", app.getButton("Open Universe view"));
  });
}
