import { loadCatalog } from "../../test/support/loadCatalog";
import { createCrowdedPlanRows } from "../../test/support/planScenarios";
import { test } from "../support/fixtures";
import { waitForTargets } from "../support/navigation";
import { reportResponseTime } from "../support/timing";

const PROPOSAL_TEXT = /That leaves out/;

for (const scale of [1, 10]) {
  test(`Plan with ${200 * scale} favourites and ${50 * scale} projects`, async ({ app, page }) => {
    const reportPress = (stepName: string, name: string, expectedText: RegExp) =>
      reportResponseTime(page, stepName, () => app.pressButton(name), expectedText);

    const dsoIds = (await loadCatalog()).map(({ id }) => id);
    await app.launch({
      rows: createCrowdedPlanRows(dsoIds, scale),
      states: { billing: "active", forecast: "clear" },
    });
    await waitForTargets(app);
    await reportResponseTime(page, "Open Plan", () => app.openTab("Plan"), PROPOSAL_TEXT);
    await reportPress("Keep the schedule", "Schedule tonight", /Night schedule ·/);
    await reportPress("Edit", "Edit", /Change at/);
    await app.pressButton("Delete this schedule");
    await reportPress("Delete and suggest again", "Delete schedule", PROPOSAL_TEXT);
  });
}
