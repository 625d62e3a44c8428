import { loadCatalog } from "../../test/support/loadCatalog";
import { createCrowdedPlanRows } from "../../test/support/planScenarios";
import { createSite, SYDNEY } from "../../test/support/sites";
import { test, type AppDriver } from "../support/fixtures";
import { GARDEN_HORIZON_TEXT, setPickedHorizonFile } from "../support/horizon";
import { scrollBy, waitForTargets } from "../support/navigation";
import { reportListUpdateTimes } from "../support/timing";

const SITES = [createSite(), createSite({ ...SYDNEY, id: "sydney", isActive: false })];

const LIST_SETUPS: Record<string, (app: AppDriver) => Promise<void>> = {
  "top targets": async () => {},
  "scrolled list": (app) => scrollBy(app, 4000),
  "all objects": (app) => app.pressButton("All"),
};

for (const [listName, setUpList] of Object.entries(LIST_SETUPS)) {
  test(`update times of Tonight: ${listName}`, async ({ app, page }) => {
    const reportPress = (stepName: string, name: string | RegExp) =>
      reportListUpdateTimes(page, `${stepName}, ${listName}`, () => app.pressButton(name));

    const dsoIds = (await loadCatalog()).map(({ id }) => id);
    await app.launch({
      rows: { sites: SITES, ...createCrowdedPlanRows(dsoIds, 1) },
      states: { billing: "active" },
    });
    await waitForTargets(app);
    await setUpList(app);
    for (const tabName of ["Conditions", "Plan", "Menu"]) await app.openTab(tabName);

    await app.pressButton(/^Horizon/);
    await setPickedHorizonFile(app, GARDEN_HORIZON_TEXT);
    await app.pressButton("Import");
    await app.pressButton("Use this horizon");
    await reportPress("Save a horizon", "Save horizon");

    await app.pressButton(/^Sites/);
    await reportPress("Switch site", /^Sydney/);

    await app.openTab("Tonight");
    await app.pressButton("Site: Sydney");
    await reportPress("Switch back from Tonight", /^Boulder/);
  });
}
